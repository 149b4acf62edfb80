package store

import (
	"context"

	"github.com/google/uuid"
)

// Scene is the photos of a couple that share a value of photos.scene.
type Scene struct {
	// Name is empty for the photos without a scene.
	Name                string
	PhotoCount          int
	PublishedPhotoCount int
}

// ListScenes returns a couple's scenes in gallery order. Scenes without a published photo are last.
func (q Queries) ListScenes(ctx context.Context, coupleID uuid.UUID, includesUnpublished bool) ([]Scene, error) {
	scenes, err := queryRows[Scene](ctx, q.db, `
		SELECT scene AS name, count(*) AS photo_count,
			count(*) FILTER (WHERE is_published) AS published_photo_count
		FROM photos WHERE couple_id = $1 AND (is_published OR $2)
		GROUP BY scene ORDER BY bool_or(is_published) DESC, min(scene_sort_time), scene`,
		coupleID, includesUnpublished)
	return scenes, wrapError(err, "list scenes: couple_id=%s", coupleID)
}

// ListSceneNames returns the names of a couple's scenes, published or not. It runs for each uploaded
// photo, so it reads one entry of the index photos_by_scene per scene instead of every photo.
func (q Queries) ListSceneNames(ctx context.Context, coupleID uuid.UUID) ([]string, error) {
	names, err := queryValues[string](ctx, q.db, `
		WITH RECURSIVE scenes (name) AS (
			SELECT min(scene) FROM photos WHERE couple_id = $1 AND scene > ''
			UNION ALL
			SELECT (SELECT min(scene) FROM photos WHERE couple_id = $1 AND scene > name)
			FROM scenes WHERE name IS NOT NULL
		)
		SELECT name FROM scenes WHERE name IS NOT NULL`,
		coupleID)
	return names, wrapError(err, "list scene names: couple_id=%s", coupleID)
}

// RenameScene moves all photos of a locked couple's scene to newName. Call RefreshGallery afterwards.
func (tx *Tx) RenameScene(ctx context.Context, coupleID uuid.UUID, name, newName string) error {
	err := execOnRow(ctx, tx.db, `UPDATE photos SET scene = $3 WHERE couple_id = $1 AND scene = $2`,
		coupleID, name, newName)
	return wrapError(err, "rename scene: couple_id=%s", coupleID)
}

// MovePhotos sets the scene of a locked couple's photos. Call RefreshGallery afterwards.
func (tx *Tx) MovePhotos(ctx context.Context, coupleID uuid.UUID, photoIDs []uuid.UUID, scene string) error {
	_, err := tx.db.Exec(ctx, `UPDATE photos SET scene = $3 WHERE couple_id = $1 AND id = ANY ($2)`,
		coupleID, photoIDs, scene)
	return wrapError(err, "move photos: couple_id=%s", coupleID)
}
