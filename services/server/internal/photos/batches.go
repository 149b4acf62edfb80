package photos

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/events"
	"duvak/server/internal/mediacleanup"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
)

var errBatchPublished = apperror.NewConflict("batch_published", "batch is published and cannot change")

// OpenBatch returns the couple's open batch, creating it if there is none.
func (s *Service) OpenBatch(ctx context.Context, coupleID uuid.UUID) (store.PhotoBatchSummary, error) {
	var batch store.PhotoBatchSummary
	err := s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		couple, err := tx.LockCouple(ctx, coupleID)
		if err != nil {
			return err
		}
		if couple.OpenBatch != nil {
			batch = *couple.OpenBatch
			return nil
		}
		batch.ID = store.NewID()
		if err := tx.InsertPhotoBatch(ctx, batch.ID, coupleID, s.Clock.Now()); err != nil {
			return err
		}
		return publishOpenBatchChange(ctx, tx, coupleID)
	})
	return batch, err
}

// PublishBatch shows a batch to its couple and, unless it is empty, notifies them. Publishing it
// again has no effect.
func (s *Service) PublishBatch(ctx context.Context, batchID uuid.UUID) (store.PhotoBatchSummary, error) {
	var batch store.PhotoBatch
	err := s.Store.RunInTransaction(ctx, func(tx *store.Tx) (err error) {
		if batch, err = tx.LockPhotoBatch(ctx, batchID); err != nil || batch.IsPublished {
			return err
		}
		if err := tx.PublishPhotoBatch(ctx, batch, s.Clock.Now()); err != nil {
			return err
		}
		if batch.PhotoCount == 0 {
			return publishOpenBatchChange(ctx, tx, batch.CoupleID)
		}
		if err := events.PublishForCouple(ctx, tx, batch.CoupleID, events.TypePhotos, events.TypeCouple); err != nil {
			return err
		}
		return s.Notifications.NotifyCouple(ctx, tx, notifications.Event{
			Type: store.NotificationPhotosReady, CoupleID: batch.CoupleID, RefID: batch.ID,
		})
	})
	return batch.PhotoBatchSummary, err
}

// DiscardBatch deletes an open batch with its photos and their files.
func (s *Service) DiscardBatch(ctx context.Context, batchID uuid.UUID) error {
	return s.deleteFromOpenBatch(ctx, batchID, func(tx *store.Tx) ([]uuid.UUID, error) {
		return tx.DeletePhotoBatch(ctx, batchID)
	})
}

// deleteFromOpenBatch runs deleteRows, which returns media ids, and deletes those files.
func (s *Service) deleteFromOpenBatch(ctx context.Context, batchID uuid.UUID, deleteRows func(*store.Tx) ([]uuid.UUID, error)) error {
	return s.MediaCleanup.RunInTransaction(ctx, func(tx *store.Tx, deletion *mediacleanup.Deletion) error {
		batch, err := requireOpen(tx.LockPhotoBatch(ctx, batchID))
		if err != nil {
			return err
		}
		deletion.OwnerID = batch.CoupleID
		if deletion.MediaIDs, err = deleteRows(tx); err != nil {
			return err
		}
		return publishOpenBatchChange(ctx, tx, batch.CoupleID)
	})
}

// publishOpenBatchChange reaches only staff, who see the open batch as part of the couple.
func publishOpenBatchChange(ctx context.Context, tx *store.Tx, coupleID uuid.UUID) error {
	return events.Publish(ctx, tx, events.Subject{CoupleID: &coupleID, IsStaffOnly: true}, events.TypeCouple)
}

// requireOpen passes on the result of a batch query, with an error if the batch is published.
func requireOpen(batch store.PhotoBatch, err error) (store.PhotoBatch, error) {
	if err == nil && batch.IsPublished {
		err = errBatchPublished
	}
	return batch, err
}
