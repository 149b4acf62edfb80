package photos

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/events"
	"duvak/server/internal/mediacleanup"
	"duvak/server/internal/store"
)

var (
	errPhotoInSelection = apperror.NewConflict("photo_in_selection", "filenames are in a submitted selection")
	errPhotoInOrder     = apperror.NewConflict("photo_in_order", "filenames are in an unfinished order")
)

// imageReferenceTypes is the data outside the gallery that shows a photo's image.
var imageReferenceTypes = []events.Type{events.TypeCart, events.TypeOrders, events.TypeThreads}

// DeletePhotos deletes photos of a couple with their files. If one cannot be deleted, none is.
func (s *Service) DeletePhotos(ctx context.Context, coupleID uuid.UUID, photoIDs []uuid.UUID) error {
	return s.MediaCleanup.RunInTransaction(ctx, func(tx *store.Tx, deletion *mediacleanup.Deletion) error {
		couple, err := tx.LockCouple(ctx, coupleID)
		if err != nil {
			return err
		}
		if err := checkDeletable(ctx, tx, couple, photoIDs); err != nil {
			return err
		}
		deletion.OwnerID = coupleID
		if deletion.MediaIDs, err = tx.DeletePhotos(ctx, coupleID, photoIDs); err != nil {
			return err
		}
		return refreshGallery(ctx, tx, coupleID, imageReferenceTypes...)
	})
}

func checkDeletable(ctx context.Context, tx *store.Tx, couple store.Couple, photoIDs []uuid.UUID) error {
	photos, err := requirePhotos(ctx, tx, couple.ID, photoIDs)
	if err != nil {
		return err
	}
	orderedIDs, err := tx.ListUnfinishedOrderPhotoIDs(ctx, couple.ID)
	if err != nil {
		return err
	}

	var submittedFilenames, orderedFilenames []string
	for _, photo := range photos {
		if photo.IsFavourite && couple.SelectionStatus == store.SelectionSubmitted {
			submittedFilenames = append(submittedFilenames, photo.Filename)
		}
		if slices.Contains(orderedIDs, photo.ID) {
			orderedFilenames = append(orderedFilenames, photo.Filename)
		}
	}
	switch {
	case len(submittedFilenames) > 0:
		return errPhotoInSelection.WithFilenames(submittedFilenames...)
	case len(orderedFilenames) > 0:
		return errPhotoInOrder.WithFilenames(orderedFilenames...)
	}
	return nil
}

// requirePhotos returns the photos of photoIDs, which may repeat an id. It returns
// apperror.ErrNotFound unless all of them are the couple's.
func requirePhotos(ctx context.Context, tx *store.Tx, coupleID uuid.UUID, photoIDs []uuid.UUID) ([]store.Photo, error) {
	distinctIDs := make(map[uuid.UUID]struct{}, len(photoIDs))
	for _, photoID := range photoIDs {
		distinctIDs[photoID] = struct{}{}
	}
	photos, err := tx.ListPhotosByID(ctx, coupleID, photoIDs)
	if err == nil && len(photos) < len(distinctIDs) {
		err = apperror.ErrNotFound
	}
	return photos, err
}
