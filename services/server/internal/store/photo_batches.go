package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// PhotoBatchSummary is the part of a batch that a Couple carries.
type PhotoBatchSummary struct {
	ID         uuid.UUID
	PhotoCount int
}

// PhotoBatch is a set of photos that become visible to a couple together.
type PhotoBatch struct {
	PhotoBatchSummary
	CoupleID    uuid.UUID
	IsPublished bool
}

// InsertPhotoBatch stores an empty open batch.
func (q Queries) InsertPhotoBatch(ctx context.Context, batchID, coupleID uuid.UUID, createdAt time.Time) error {
	_, err := q.db.Exec(ctx, `INSERT INTO photo_batches (id, couple_id, created_at) VALUES ($1, $2, $3)`,
		batchID, coupleID, createdAt)
	return wrapError(err, "insert photo batch: couple_id=%s", coupleID)
}

// GetPhotoBatch returns one batch.
func (q Queries) GetPhotoBatch(ctx context.Context, batchID uuid.UUID) (PhotoBatch, error) {
	batch, err := queryRow[PhotoBatch](ctx, q.db, `
		SELECT id, photo_count, couple_id, published_at IS NOT NULL AS is_published
		FROM photo_batches WHERE id = $1`,
		batchID)
	return batch, wrapError(err, "get photo batch: batch_id=%s", batchID)
}

// LockPhotoBatch locks the couple that owns a batch, and returns the batch as of that lock.
func (tx *Tx) LockPhotoBatch(ctx context.Context, batchID uuid.UUID) (PhotoBatch, error) {
	err := execOnRow(ctx, tx.db, `
		SELECT FROM couples WHERE id = (SELECT couple_id FROM photo_batches WHERE id = $1)
		FOR NO KEY UPDATE`,
		batchID)
	if err != nil {
		return PhotoBatch{}, wrapError(err, "lock photo batch: batch_id=%s", batchID)
	}
	return tx.GetPhotoBatch(ctx, batchID)
}

// PublishPhotoBatch publishes a locked batch, and updates the values that derive from its couple's
// published photos: the order of scenes, the photo count and the cover.
func (tx *Tx) PublishPhotoBatch(ctx context.Context, batch PhotoBatch, publishedAt time.Time) error {
	// The couple has no other open batch, so every unpublished photo belongs to this one.
	_, err := tx.db.Exec(ctx, `
		WITH batch AS (UPDATE photo_batches SET published_at = $3 WHERE id = $2),
		scenes AS MATERIALIZED (
			SELECT scene, min(sort_time) AS sort_time FROM photos WHERE couple_id = $1 GROUP BY scene
		)
		UPDATE photos SET is_published = true, scene_sort_time = scenes.sort_time
		FROM scenes
		WHERE couple_id = $1 AND photos.scene = scenes.scene
			AND (NOT is_published OR scene_sort_time <> scenes.sort_time)`,
		batch.CoupleID, batch.ID, publishedAt)
	if err != nil {
		return wrapError(err, "publish photos: batch_id=%s", batch.ID)
	}
	return tx.refreshCountsAndCover(ctx, batch.CoupleID)
}

// DeletePhotoBatch deletes a locked batch with its photos, and returns their media ids.
func (tx *Tx) DeletePhotoBatch(ctx context.Context, batchID uuid.UUID) ([]uuid.UUID, error) {
	mediaIDs, err := queryValues[uuid.UUID](ctx, tx.db, `
		WITH batch AS (DELETE FROM photo_batches WHERE id = $1)
		DELETE FROM photos WHERE batch_id = $1 RETURNING media_id`,
		batchID)
	return mediaIDs, wrapError(err, "delete photo batch: batch_id=%s", batchID)
}
