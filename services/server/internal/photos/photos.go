// Package photos implements upload batches, the gallery and the couple's selection.
package photos

import (
	"context"
	"log/slog"

	"github.com/google/uuid"

	"duvak/server/internal/clock"
	"duvak/server/internal/media"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
)

// Service manages photos. Every write holds the couple's row lock.
type Service struct {
	Store         *store.Store
	Clock         clock.Clock
	Logger        *slog.Logger
	Library       *media.Library
	Notifications *notifications.Service

	contentLocks keyedMutex[contentKey]
}

// ListPhotos returns a couple's photos in gallery order.
func (s *Service) ListPhotos(ctx context.Context, filter store.PhotoFilter, request store.PageRequest) (store.Page[store.Photo], error) {
	// An unknown couple is an error, not an empty gallery.
	if _, err := s.Store.GetCouple(ctx, filter.CoupleID); err != nil {
		return store.Page[store.Photo]{}, err
	}
	return s.Store.ListPhotos(ctx, filter, request)
}

// OpenImage opens one variant of a photo that is visible in scope. The caller closes the file.
func (s *Service) OpenImage(ctx context.Context, scope store.Scope, photoID uuid.UUID, variant media.Variant) (*media.File, error) {
	photo, err := s.Store.GetPhoto(ctx, scope, photoID)
	if err != nil {
		return nil, err
	}
	return s.Library.Open(ctx, media.Key{OwnerID: photo.CoupleID, MediaID: photo.MediaID}, variant)
}

// deleteMedia deletes files that no row references. A failure only wastes disk space, so it is
// logged and not returned.
func (s *Service) deleteMedia(ctx context.Context, coupleID uuid.UUID, mediaIDs ...uuid.UUID) {
	for _, mediaID := range mediaIDs {
		if err := s.Library.Delete(media.Key{OwnerID: coupleID, MediaID: mediaID}); err != nil {
			s.Logger.ErrorContext(ctx, "media not deleted", "couple_id", coupleID, "media_id", mediaID, "error", err)
		}
	}
}
