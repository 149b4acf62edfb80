package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// AlbumDesignStatus is the state of a couple's album design.
type AlbumDesignStatus string

// The states of an album design.
const (
	AlbumDesignDraft     AlbumDesignStatus = "draft"
	AlbumDesignSubmitted AlbumDesignStatus = "submitted"
	AlbumDesignAccepted  AlbumDesignStatus = "accepted"
)

// AlbumChoices holds the columns of album_designs that a couple enters.
type AlbumChoices struct {
	ModelID      uuid.UUID
	CoverColorID uuid.UUID
	CoverText    string
}

// AlbumDesign is a row of album_designs with its options.
type AlbumDesign struct {
	AlbumChoices
	ID         uuid.UUID
	Model      AlbumOption
	CoverColor AlbumOption
	Status     AlbumDesignStatus
	Version    int
	UpdatedAt  time.Time
}

// GetAlbumDesign returns a couple's design, or apperror.ErrNotFound if it has none.
func (q Queries) GetAlbumDesign(ctx context.Context, coupleID uuid.UUID) (AlbumDesign, error) {
	design, err := queryRow[AlbumDesign](ctx, q.db, `
		SELECT album_designs.id, model_id, cover_color_id, cover_text, status, version, updated_at,
			to_json(model) AS model, to_json(color) AS cover_color
		FROM album_designs
			JOIN album_options AS model ON model.id = model_id
			JOIN album_options AS color ON color.id = cover_color_id
		WHERE couple_id = $1`,
		coupleID)
	return design, wrapError(err, "get album design: couple_id=%s", coupleID)
}

// SaveAlbumChoices creates a locked couple's design as a draft, or replaces its choices and
// increases its version.
func (tx *Tx) SaveAlbumChoices(ctx context.Context, coupleID uuid.UUID, choices AlbumChoices, savedAt time.Time) error {
	_, err := tx.db.Exec(ctx, `
		INSERT INTO album_designs (id, couple_id, model_id, cover_color_id, cover_text, updated_at)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (couple_id) DO UPDATE
		SET model_id = $3, cover_color_id = $4, cover_text = $5, updated_at = $6,
			version = album_designs.version + 1`,
		NewID(), coupleID, choices.ModelID, choices.CoverColorID, choices.CoverText, savedAt)
	return wrapError(err, "save album design: couple_id=%s", coupleID)
}

// UpdateAlbumDesignStatus sets the status of a locked couple's design.
func (tx *Tx) UpdateAlbumDesignStatus(ctx context.Context, coupleID uuid.UUID, status AlbumDesignStatus, changedAt time.Time) error {
	err := execOnRow(ctx, tx.db, `UPDATE album_designs SET status = $2, updated_at = $3 WHERE couple_id = $1`,
		coupleID, status, changedAt)
	return wrapError(err, "update album design status: couple_id=%s, status=%s", coupleID, status)
}
