package store

import (
	"context"

	"github.com/google/uuid"
)

// DeletePhotos deletes photos of a locked couple, updates their batches' counts, and returns their
// media ids. Call RefreshGallery afterwards if any of them was published.
func (tx *Tx) DeletePhotos(ctx context.Context, coupleID uuid.UUID, photoIDs []uuid.UUID) ([]uuid.UUID, error) {
	mediaIDs, err := queryValues[uuid.UUID](ctx, tx.db, `
		WITH deleted AS (
			DELETE FROM photos WHERE couple_id = $1 AND id = ANY ($2) RETURNING batch_id, media_id
		), batches AS (
			UPDATE photo_batches SET photo_count = photo_count - deleted_count
			FROM (SELECT batch_id, count(*) AS deleted_count FROM deleted GROUP BY batch_id) AS counts
			WHERE id = batch_id
		)
		SELECT media_id FROM deleted`,
		coupleID, photoIDs)
	return mediaIDs, wrapError(err, "delete photos: couple_id=%s", coupleID)
}

// UpdatePhotoImage stores the media id, size and placeholder of a locked couple's photo, and
// increases its version. Call RefreshGallery afterwards.
func (tx *Tx) UpdatePhotoImage(ctx context.Context, photo Photo, sha256 []byte) error {
	err := execOnRow(ctx, tx.db, `
		UPDATE photos
		SET media_id = $2, sha256 = $3, width = $4, height = $5, placeholder = $6, version = version + 1
		WHERE id = $1`,
		photo.ID, photo.MediaID, sha256, photo.Width, photo.Height, photo.Placeholder)
	return wrapError(err, "update photo image: photo_id=%s", photo.ID)
}

// RefreshGallery recomputes what derives from a locked couple's published photos: the order of
// scenes, the photo and favourite counts, and the default cover.
func (tx *Tx) RefreshGallery(ctx context.Context, coupleID uuid.UUID) error {
	_, err := tx.db.Exec(ctx, `
		WITH scenes AS MATERIALIZED (
			SELECT scene, min(sort_time) AS sort_time FROM photos
			WHERE couple_id = $1 AND is_published GROUP BY scene
		)
		UPDATE photos SET scene_sort_time = scenes.sort_time
		FROM scenes
		WHERE couple_id = $1 AND is_published AND photos.scene = scenes.scene
			AND scene_sort_time <> scenes.sort_time`,
		coupleID)
	if err != nil {
		return wrapError(err, "refresh scene order: couple_id=%s", coupleID)
	}
	return tx.refreshCountsAndCover(ctx, coupleID)
}

// refreshCountsAndCover increases the selection version if a favourite was deleted.
func (tx *Tx) refreshCountsAndCover(ctx context.Context, coupleID uuid.UUID) error {
	err := execOnRow(ctx, tx.db, `
		UPDATE couples
		SET photo_count = counts.photo_count, favourite_count = counts.favourite_count,
			selection_version = selection_version + (couples.favourite_count <> counts.favourite_count)::integer,
			cover_photo_id = (
				SELECT id FROM photos WHERE couple_id = $1 AND is_published
				ORDER BY width > height DESC, `+galleryOrder+` LIMIT 1
			)
		FROM (
			SELECT count(*) AS photo_count, count(*) FILTER (WHERE is_favourite) AS favourite_count
			FROM photos WHERE couple_id = $1 AND is_published
		) AS counts
		WHERE id = $1`,
		coupleID)
	return wrapError(err, "refresh counts and cover: couple_id=%s", coupleID)
}
