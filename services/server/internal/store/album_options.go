package store

import (
	"context"

	"github.com/google/uuid"
)

// AlbumOptionKind is the part of an album design that an option is for.
type AlbumOptionKind string

// The kinds of album option.
const (
	AlbumModel AlbumOptionKind = "model"
	AlbumColor AlbumOptionKind = "color"
)

// AlbumOption is a model or a cover colour. The JSON names are its column names.
type AlbumOption struct {
	ID   uuid.UUID       `json:"id"`
	Kind AlbumOptionKind `json:"kind"`
	Name string          `json:"name"`
	// SwatchHex is nil for a model.
	SwatchHex *string `json:"swatch_hex"`
	IsActive  bool    `json:"is_active"`
}

const selectAlbumOptions = `SELECT id, kind, name, swatch_hex, is_active FROM album_options`

// SaveAlbumOption inserts option, or replaces the details of the option with its id.
func (q Queries) SaveAlbumOption(ctx context.Context, option AlbumOption) error {
	_, err := q.db.Exec(ctx, `
		INSERT INTO album_options (id, kind, name, swatch_hex, is_active) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (id) DO UPDATE SET name = $3, swatch_hex = $4, is_active = $5`,
		option.ID, option.Kind, option.Name, option.SwatchHex, option.IsActive)
	return wrapError(err, "save album option: option_id=%s", option.ID)
}

// GetAlbumOption returns one option.
func (q Queries) GetAlbumOption(ctx context.Context, optionID uuid.UUID) (AlbumOption, error) {
	option, err := queryRow[AlbumOption](ctx, q.db, selectAlbumOptions+` WHERE id = $1`, optionID)
	return option, wrapError(err, "get album option: option_id=%s", optionID)
}

// ListAlbumOptions returns options in order of creation.
func (q Queries) ListAlbumOptions(ctx context.Context, includesInactive bool) ([]AlbumOption, error) {
	options, err := queryRows[AlbumOption](ctx, q.db, selectAlbumOptions+` WHERE is_active OR $1 ORDER BY id`,
		includesInactive)
	return options, wrapError(err, "list album options")
}
