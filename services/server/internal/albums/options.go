package albums

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/events"
	"duvak/server/internal/store"
)

// OptionInput holds the fields of an option that staff enter.
type OptionInput struct {
	Kind store.AlbumOptionKind
	Name string
	// SwatchHex is six hexadecimal digits with an optional "#". It is ignored for a model.
	SwatchHex string
	IsActive  bool
}

// ListOptions returns models and colours in order of creation.
func (s *Service) ListOptions(ctx context.Context, includesInactive bool) ([]store.AlbumOption, error) {
	return s.Store.ListAlbumOptions(ctx, includesInactive)
}

// CreateOption adds a model or a colour.
func (s *Service) CreateOption(ctx context.Context, input OptionInput) (store.AlbumOption, error) {
	return s.saveOption(ctx, store.NewID(), input)
}

// UpdateOption replaces an option's details. Its kind cannot change, because designs refer to it.
func (s *Service) UpdateOption(ctx context.Context, optionID uuid.UUID, input OptionInput) (store.AlbumOption, error) {
	option, err := s.Store.GetAlbumOption(ctx, optionID)
	if err != nil {
		return store.AlbumOption{}, err
	}
	if input.Kind != option.Kind {
		return store.AlbumOption{}, apperror.NewInvalid("kind", "validation_failed", "kind must remain %s", option.Kind)
	}
	return s.saveOption(ctx, optionID, input)
}

func (s *Service) saveOption(ctx context.Context, optionID uuid.UUID, input OptionInput) (store.AlbumOption, error) {
	option := store.AlbumOption{ID: optionID, Kind: input.Kind, Name: input.Name, IsActive: input.IsActive}
	if input.Kind == store.AlbumColor {
		if input.SwatchHex == "" {
			return store.AlbumOption{}, apperror.NewInvalid("swatchHex", "validation_failed",
				"swatchHex is required for kind=%s", input.Kind)
		}
		option.SwatchHex = new("#" + strings.ToLower(strings.TrimPrefix(input.SwatchHex, "#")))
	}
	return events.ChangeSharedContent(ctx, s.Store, events.TypeAlbumOptions, func(tx *store.Tx) (store.AlbumOption, error) {
		return option, tx.SaveAlbumOption(ctx, option)
	})
}
