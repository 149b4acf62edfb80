package store

import (
	"context"
	"slices"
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

// Stages lists every stage in order.
var Stages = []Stage{
	StageAgreement, StageShootScheduled, StageShot, StageEditing, StageSelection,
	StageAlbumProduction, StageDelivered,
}

// IsBefore reports whether stage precedes other.
func (stage Stage) IsBefore(other Stage) bool {
	return slices.Index(Stages, stage) < slices.Index(Stages, other)
}

// UpdateStage moves a locked couple to stage and removes the later stages from its timeline. A stage
// that is already on the timeline keeps its time.
func (tx *Tx) UpdateStage(ctx context.Context, coupleID uuid.UUID, stage Stage, reachedAt time.Time) error {
	laterStages := Stages[slices.Index(Stages, stage)+1:]
	_, err := tx.db.Exec(ctx, `
		WITH couple AS (UPDATE couples SET stage = $2 WHERE id = $1),
		rolled_back AS (DELETE FROM timeline_entries WHERE couple_id = $1 AND stage = ANY ($4))
		INSERT INTO timeline_entries (couple_id, stage, reached_at) VALUES ($1, $2, $3)
		ON CONFLICT DO NOTHING`,
		coupleID, stage, reachedAt, laterStages)
	return wrapError(err, "update stage: couple_id=%s, stage=%s", coupleID, stage)
}
