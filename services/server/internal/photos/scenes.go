package photos

import (
	"context"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"duvak/server/internal/events"
	"duvak/server/internal/store"
)

// ListScenes returns a couple's scenes in gallery order.
func (s *Service) ListScenes(ctx context.Context, coupleID uuid.UUID, includesUnpublished bool) ([]store.Scene, error) {
	// An unknown couple is an error, not an empty list.
	if _, err := s.Store.GetCouple(ctx, coupleID); err != nil {
		return nil, err
	}
	return s.Store.ListScenes(ctx, coupleID, includesUnpublished)
}

// RenameScene renames a scene, or merges it into another scene that matches newName.
func (s *Service) RenameScene(ctx context.Context, coupleID uuid.UUID, name, newName string) ([]store.Scene, error) {
	return s.changeScenes(ctx, coupleID, func(tx *store.Tx) error {
		names, err := tx.ListSceneNames(ctx, coupleID)
		if err != nil {
			return err
		}
		storedName := matchSceneName(names, name)
		// Excluding the scene itself lets a rename change only its case.
		otherNames := slices.DeleteFunc(names, func(other string) bool { return other == storedName })
		return tx.RenameScene(ctx, coupleID, storedName, matchSceneName(otherNames, newName))
	})
}

// MovePhotos moves a couple's photos to scene, or out of every scene if it is empty.
func (s *Service) MovePhotos(ctx context.Context, coupleID uuid.UUID, photoIDs []uuid.UUID, scene string) ([]store.Scene, error) {
	return s.changeScenes(ctx, coupleID, func(tx *store.Tx) error {
		if _, err := requirePhotos(ctx, tx, coupleID, photoIDs); err != nil {
			return err
		}
		storedName, err := resolveScene(ctx, tx, coupleID, scene)
		if err != nil {
			return err
		}
		return tx.MovePhotos(ctx, coupleID, photoIDs, storedName)
	})
}

// changeScenes runs change under the couple's lock and returns the scenes that it produced.
func (s *Service) changeScenes(ctx context.Context, coupleID uuid.UUID, change func(*store.Tx) error) ([]store.Scene, error) {
	return store.ChangeCouple(ctx, s.Store, coupleID, func(tx *store.Tx, _ store.Couple) ([]store.Scene, error) {
		if err := change(tx); err != nil {
			return nil, err
		}
		if err := refreshGallery(ctx, tx, coupleID); err != nil {
			return nil, err
		}
		return tx.ListScenes(ctx, coupleID, true)
	})
}

// refreshGallery updates what derives from a locked couple's photos, and publishes the change
// together with extraTypes. The selection lists its favourites in gallery order.
func refreshGallery(ctx context.Context, tx *store.Tx, coupleID uuid.UUID, extraTypes ...events.Type) error {
	if err := tx.RefreshGallery(ctx, coupleID); err != nil {
		return err
	}
	types := append([]events.Type{events.TypePhotos, events.TypeSelection, events.TypeCouple}, extraTypes...)
	return events.PublishForCouple(ctx, tx, coupleID, types...)
}

// resolveScene returns the spelling that a locked couple already uses for name, or else name.
func resolveScene(ctx context.Context, tx *store.Tx, coupleID uuid.UUID, name string) (string, error) {
	if name == "" {
		return "", nil
	}
	names, err := tx.ListSceneNames(ctx, coupleID)
	return matchSceneName(names, name), err
}

// matchSceneName returns the element of names that equals name ignoring case, or else name. Both
// Turkish and English case rules apply, so KINA matches Kına and PORTRAITS matches Portraits.
func matchSceneName(names []string, name string) string {
	if slices.Contains(names, name) {
		return name
	}
	turkishName := strings.ToLowerSpecial(unicode.TurkishCase, name)
	for _, candidate := range names {
		if strings.ToLowerSpecial(unicode.TurkishCase, candidate) == turkishName || strings.EqualFold(candidate, name) {
			return candidate
		}
	}
	return name
}
