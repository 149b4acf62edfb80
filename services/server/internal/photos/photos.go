// Package photos implements upload batches, the gallery and the couple's selection.
package photos

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/clock"
	"duvak/server/internal/media"
	"duvak/server/internal/mediacleanup"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
)

// Service manages photos. Every write holds the couple's row lock.
type Service struct {
	Store         *store.Store
	Clock         clock.Clock
	Library       *media.Library
	MediaCleanup  *mediacleanup.Service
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

// discardMedia deletes files that were stored for a row that was not written.
func (s *Service) discardMedia(ctx context.Context, coupleID, mediaID uuid.UUID) {
	s.MediaCleanup.DeleteFiles(ctx, mediacleanup.Deletion{OwnerID: coupleID, MediaIDs: []uuid.UUID{mediaID}})
}
