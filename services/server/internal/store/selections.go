package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
)

// Selection is a couple's favourites and their state.
type Selection struct {
	Status         SelectionStatus
	Version        int
	FavouriteLimit int
	// FavouritePhotoIDs is in gallery order.
	FavouritePhotoIDs []uuid.UUID
	// SubmittedAt is the time of the latest submission.
	SubmittedAt *time.Time
}

// ExportPhoto holds the columns that the export of a selection reads.
type ExportPhoto struct {
	ID          uuid.UUID
	Filename    string
	Scene       string
	CapturedAt  *time.Time
	IsFavourite bool
}

var errFavouriteLimitReached = apperror.NewConflict("favourite_limit_reached",
	"favouriteCount has reached favouriteLimit")

// GetSelection reads in one statement, so that Version describes FavouritePhotoIDs.
func (q Queries) GetSelection(ctx context.Context, coupleID uuid.UUID) (Selection, error) {
	selection, err := queryRow[Selection](ctx, q.db, `
		SELECT selection_status AS status, selection_version AS version, favourite_limit,
			selection_submitted_at AS submitted_at,
			(SELECT coalesce(array_agg(id ORDER BY `+galleryOrder+`), '{}')
				FROM photos WHERE couple_id = $1 AND is_favourite) AS favourite_photo_ids
		FROM couples WHERE id = $1`,
		coupleID)
	return selection, wrapError(err, "get selection: couple_id=%s", coupleID)
}

// ListExportPhotos returns all of a couple's photos, published or not, in gallery order.
func (q Queries) ListExportPhotos(ctx context.Context, coupleID uuid.UUID) ([]ExportPhoto, error) {
	photos, err := queryRows[ExportPhoto](ctx, q.db, `
		SELECT id, filename, scene, captured_at, is_favourite FROM photos
		WHERE couple_id = $1 ORDER BY `+galleryOrder,
		coupleID)
	return photos, wrapError(err, "list export photos: couple_id=%s", coupleID)
}

// UpdateFavourite sets the flag of a locked couple's photo, or returns favourite_limit_reached. The
// couple's favourite count and selection version change only if the flag does.
func (tx *Tx) UpdateFavourite(ctx context.Context, photoID uuid.UUID, isFavourite bool) error {
	_, err := tx.db.Exec(ctx, `
		WITH changed AS (
			UPDATE photos SET is_favourite = $2 WHERE id = $1 AND is_favourite <> $2 RETURNING couple_id
		)
		UPDATE couples
		SET favourite_count = favourite_count + CASE WHEN $2 THEN 1 ELSE -1 END,
			selection_version = selection_version + 1
		WHERE id = (SELECT couple_id FROM changed)`,
		photoID, isFavourite)
	if ViolatesConstraint(err, "couples_favourite_count_within_limit") {
		return errFavouriteLimitReached
	}
	return wrapError(err, "update favourite: photo_id=%s", photoID)
}

// UpdateSelectionStatus sets the status of a locked couple's selection and increases its version.
func (tx *Tx) UpdateSelectionStatus(ctx context.Context, coupleID uuid.UUID, status SelectionStatus, changedAt time.Time) error {
	err := execOnRow(ctx, tx.db, `
		UPDATE couples
		SET selection_status = $2, selection_version = selection_version + 1,
			selection_submitted_at = CASE WHEN $2 = 'submitted' THEN $3 ELSE selection_submitted_at END
		WHERE id = $1`,
		coupleID, status, changedAt)
	return wrapError(err, "update selection status: couple_id=%s, status=%s", coupleID, status)
}
