package shop

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"duvak/server/internal/mediacleanup"
	"duvak/server/internal/store"
)

// unusedImageLifetime is how long an image is kept after its upload while nothing uses it.
const unusedImageLifetime = 24 * time.Hour

// ImageCleanupArgs is the job that deletes the images that no cart line, order or product uses.
type ImageCleanupArgs struct{}

// Kind implements river.JobArgs.
func (ImageCleanupArgs) Kind() string { return "shop_image_cleanup" }

// RunImageCleanupJob works an ImageCleanupArgs job. A failure for one owner does not stop the others.
func (s *Service) RunImageCleanupJob(ctx context.Context, _ *river.Job[ImageCleanupArgs]) error {
	uploadedBefore := s.Clock.Now().Add(-unusedImageLifetime)
	coupleIDs, err := s.Store.ListUnusedShopImageOwners(ctx, uploadedBefore)
	for _, coupleID := range coupleIDs {
		err = errors.Join(err, s.deleteUnusedImages(ctx, coupleID, uploadedBefore))
	}
	return err
}

func (s *Service) deleteUnusedImages(ctx context.Context, coupleID *uuid.UUID, uploadedBefore time.Time) error {
	return s.MediaCleanup.RunInTransaction(ctx, func(tx *store.Tx, deletion *mediacleanup.Deletion) (err error) {
		// Without the lock, the deletion would cascade to a cart line that is being added.
		if coupleID != nil {
			if _, err := tx.LockCouple(ctx, *coupleID); err != nil {
				return err
			}
		}
		deletion.OwnerID = getOwnerID(coupleID)
		deletion.MediaIDs, err = tx.DeleteUnusedShopImages(ctx, coupleID, uploadedBefore)
		return err
	})
}
