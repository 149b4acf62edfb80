package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Stage is the progress of a couple's photos and film.
type Stage string

// The stages, in order.
const (
	StageAgreement       Stage = "agreement"
	StageShootScheduled  Stage = "shoot_scheduled"
	StageShot            Stage = "shot"
	StageEditing         Stage = "editing"
	StageSelection       Stage = "selection"
	StageAlbumProduction Stage = "album_production"
	StageDelivered       Stage = "delivered"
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
	PhoneDigits string
}

const selectCouples = `
	SELECT couples.id, partner_names, wedding_date, stage, favourite_limit, selection_status,
		are_credentials_sent, created_at, phone_e164, password_issued_at, has_signed_in,
		favourite_count, selection_version, photo_count,
		(SELECT to_json(cover) FROM (
			SELECT ` + photoSummaryColumns + ` FROM photos WHERE photos.id = couples.cover_photo_id
		) AS cover) AS cover_photo,
		(SELECT json_build_object('id', batches.id, 'photoCount', batches.photo_count)
			FROM photo_batches AS batches
			WHERE batches.couple_id = couples.id AND published_at IS NULL) AS open_batch
	FROM couples JOIN accounts ON accounts.couple_id = couples.id`

// InsertCouple stores a couple at the first stage.
func (q Queries) InsertCouple(ctx context.Context, coupleID uuid.UUID, details CoupleDetails, createdAt time.Time) error {
	_, err := q.db.Exec(ctx, `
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
			AND (stage = 'delivered', wedding_date, couples.id) > ($3, $4, $5)
		ORDER BY stage = 'delivered', wedding_date, couples.id
		LIMIT $6`,
		filter.NameTerms, filter.PhoneDigits, after.IsDelivered, after.WeddingDate, after.ID,
		request.Limit+1)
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
