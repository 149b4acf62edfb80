package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
)

// SelectionStatus is the state of a couple's favourites.
type SelectionStatus string

// The states of a selection.
const (
	SelectionOpen      SelectionStatus = "open"
	SelectionSubmitted SelectionStatus = "submitted"
	SelectionReopened  SelectionStatus = "reopened"
)

// Couple is a row of couples with the sign-in details of its account.
type Couple struct {
	ID           uuid.UUID
	PartnerNames []string
	// WeddingDate is a calendar date. Converting it to another time zone changes the day.
	WeddingDate        time.Time
	Stage              Stage
	FavouriteLimit     int
	SelectionStatus    SelectionStatus
	AreCredentialsSent bool
	CreatedAt          time.Time
	PhoneE164          string
	PasswordIssuedAt   time.Time
	HasSignedIn        bool
	FavouriteCount     int
	SelectionVersion   int
	// PhotoCount is the number of published photos.
	PhotoCount int
	CoverPhoto *PhotoSummary
	OpenBatch  *PhotoBatchSummary
	// ReachedAtByStage has no entry for a skipped stage or one after Stage.
	ReachedAtByStage map[Stage]time.Time
	// AlbumDesignStatus is nil until the couple saves a design.
	AlbumDesignStatus *AlbumDesignStatus
	// PendingActions holds values of the PendingAction schema in the OpenAPI document.
	PendingActions []string
}

// CoupleDetails holds the columns of couples that staff enter.
type CoupleDetails struct {
	PartnerNames   []string
	SearchText     string
	WeddingDate    time.Time
	FavouriteLimit int
}

// CoupleFilter selects the couples that match all of its non-empty fields.
type CoupleFilter struct {
	// NameTerms are substrings of search_text.
	NameTerms []string
	// PhoneDigits is a substring of the E.164 number.
	PhoneDigits       string
	HasPendingActions *bool
}

// pendingActions is an array of what waits for staff, over the tables of selectCouples.
const pendingActions = `array_remove(ARRAY[
	CASE WHEN selection_status = 'submitted' AND stage NOT IN ('album_production', 'delivered')
		THEN 'review_selection' END,
	CASE WHEN album_designs.status = 'submitted' THEN 'review_album_design' END
], NULL)`

const selectCouples = `
	SELECT couples.id, partner_names, wedding_date, stage, favourite_limit, selection_status,
		are_credentials_sent, created_at, phone_e164, password_issued_at, has_signed_in,
		favourite_count, selection_version, photo_count, album_designs.status AS album_design_status,
		` + pendingActions + ` AS pending_actions,
		(SELECT json_object_agg(entries.stage, reached_at) FROM timeline_entries AS entries
			WHERE entries.couple_id = couples.id) AS reached_at_by_stage,
		(SELECT to_json(cover) FROM (
			SELECT ` + photoSummaryColumns + ` FROM photos
			WHERE photos.id = coalesce(couples.chosen_cover_photo_id, couples.cover_photo_id)
		) AS cover) AS cover_photo,
		(SELECT json_build_object('id', batches.id, 'photoCount', batches.photo_count)
			FROM photo_batches AS batches
			WHERE batches.couple_id = couples.id AND published_at IS NULL) AS open_batch
	FROM couples JOIN accounts ON accounts.couple_id = couples.id
		LEFT JOIN album_designs ON album_designs.couple_id = couples.id`

// InsertCouple stores a couple at the first stage.
func (q Queries) InsertCouple(ctx context.Context, coupleID uuid.UUID, details CoupleDetails, createdAt time.Time) error {
	_, err := q.db.Exec(ctx, `
		WITH timeline AS (
			INSERT INTO timeline_entries (couple_id, stage, reached_at) VALUES ($1, 'agreement', $6)
		)
		INSERT INTO couples (id, partner_names, search_text, wedding_date, favourite_limit, created_at)
		VALUES ($1, $2, $3, $4, $5, $6)`,
		coupleID, details.PartnerNames, details.SearchText, details.WeddingDate,
		details.FavouriteLimit, createdAt)
	return wrapError(err, "insert couple: couple_id=%s", coupleID)
}

// GetCouple returns one couple.
func (q Queries) GetCouple(ctx context.Context, coupleID uuid.UUID) (Couple, error) {
	couple, err := queryRow[Couple](ctx, q.db, selectCouples+` WHERE couples.id = $1`, coupleID)
	return couple, wrapError(err, "get couple: couple_id=%s", coupleID)
}

// LockCouple returns one couple and holds its row lock until the transaction ends. A rule that
// spans several of a couple's records takes this lock first.
func (tx *Tx) LockCouple(ctx context.Context, coupleID uuid.UUID) (Couple, error) {
	// Reading in a second statement also sees what the previous lock holder wrote to other tables.
	err := execOnRow(ctx, tx.db, `SELECT FROM couples WHERE id = $1 FOR NO KEY UPDATE`, coupleID)
	if err != nil {
		return Couple{}, wrapError(err, "lock couple: couple_id=%s", coupleID)
	}
	return tx.GetCouple(ctx, coupleID)
}

type coupleSortKey struct {
	IsDelivered bool
	WeddingDate time.Time
	ID          uuid.UUID
}

// ListCouples returns couples by wedding date, with delivered couples last.
func (q Queries) ListCouples(ctx context.Context, filter CoupleFilter, request PageRequest) (Page[Couple], error) {
	after, err := decodeCursor[coupleSortKey](request.Cursor)
	if err != nil {
		return Page[Couple]{}, err
	}
	couples, err := queryRows[Couple](ctx, q.db, selectCouples+`
		WHERE NOT EXISTS (SELECT FROM unnest($1::text[]) AS term WHERE strpos(search_text, term) = 0)
			AND strpos(phone_e164, $2) > 0
			AND ($7::boolean IS NULL OR $7 = (cardinality(`+pendingActions+`) > 0))
			AND (stage = 'delivered', wedding_date, couples.id) > ($3, $4, $5)
		ORDER BY stage = 'delivered', wedding_date, couples.id
		LIMIT $6`,
		filter.NameTerms, filter.PhoneDigits, after.IsDelivered, after.WeddingDate, after.ID,
		request.Limit+1, filter.HasPendingActions)
	if err != nil {
		return Page[Couple]{}, wrapError(err, "list couples")
	}
	return buildPage(couples, request.Limit, func(couple Couple) coupleSortKey {
		return coupleSortKey{couple.Stage == StageDelivered, couple.WeddingDate, couple.ID}
	})
}

// UpdateCredentialsSent records whether the message with the current password was sent.
func (q Queries) UpdateCredentialsSent(ctx context.Context, coupleID uuid.UUID, isSent bool) error {
	err := execOnRow(ctx, q.db, `UPDATE couples SET are_credentials_sent = $2 WHERE id = $1`,
		coupleID, isSent)
	return wrapError(err, "update credentials delivery: couple_id=%s", coupleID)
}

// UpdateCouple replaces a locked couple's details, or returns favourite_limit_below_count. A new
// favourite limit increases the selection version.
func (tx *Tx) UpdateCouple(ctx context.Context, coupleID uuid.UUID, details CoupleDetails) error {
	err := execOnRow(ctx, tx.db, `
		UPDATE couples
		SET partner_names = $2, search_text = $3, wedding_date = $4, favourite_limit = $5,
			selection_version = selection_version + (favourite_limit <> $5)::integer
		WHERE id = $1`,
		coupleID, details.PartnerNames, details.SearchText, details.WeddingDate, details.FavouriteLimit)
	if ViolatesConstraint(err, "couples_favourite_count_within_limit") {
		return apperror.NewConflict("favourite_limit_below_count", "favouriteLimit=%d is below favouriteCount",
			details.FavouriteLimit).WithField("favouriteLimit")
	}
	return wrapError(err, "update couple: couple_id=%s", coupleID)
}

// UpdateChosenCover sets a locked couple's cover. It returns apperror.ErrNotFound unless photoID is
// one of the couple's published photos.
func (tx *Tx) UpdateChosenCover(ctx context.Context, coupleID, photoID uuid.UUID) error {
	err := execOnRow(ctx, tx.db, `
		UPDATE couples SET chosen_cover_photo_id = $2
		WHERE id = $1 AND EXISTS (SELECT FROM photos WHERE id = $2 AND couple_id = $1 AND is_published)`,
		coupleID, photoID)
	return wrapError(err, "update cover: couple_id=%s, photo_id=%s", coupleID, photoID)
}

// DeleteCouple deletes a locked couple. Foreign keys delete its records and detach its orders.
func (tx *Tx) DeleteCouple(ctx context.Context, coupleID uuid.UUID) error {
	err := execOnRow(ctx, tx.db, `DELETE FROM couples WHERE id = $1`, coupleID)
	return wrapError(err, "delete couple: couple_id=%s", coupleID)
}

// ChangeCouple runs change in a transaction that holds the couple's lock, and returns its result.
func ChangeCouple[T any](ctx context.Context, s *Store, coupleID uuid.UUID, change func(*Tx, Couple) (T, error)) (T, error) {
	var result T
	err := s.RunInTransaction(ctx, func(tx *Tx) error {
		couple, err := tx.LockCouple(ctx, coupleID)
		if err != nil {
			return err
		}
		result, err = change(tx, couple)
		return err
	})
	return result, err
}
