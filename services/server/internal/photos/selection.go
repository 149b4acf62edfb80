package photos

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/events"
	"duvak/server/internal/notifications"
	"duvak/server/internal/selectionexport"
	"duvak/server/internal/store"
)

var errSelectionLocked = apperror.NewConflict("selection_locked", "selection is submitted; only staff can reopen it")

// GetSelection returns a couple's favourites.
func (s *Service) GetSelection(ctx context.Context, coupleID uuid.UUID) (store.Selection, error) {
	return s.Store.GetSelection(ctx, coupleID)
}

// ExportSelection returns a couple's favourites, submitted or not, for use in other programs.
func (s *Service) ExportSelection(ctx context.Context, coupleID uuid.UUID) (selectionexport.Export, error) {
	// An unknown couple is an error, not an empty export.
	if _, err := s.Store.GetCouple(ctx, coupleID); err != nil {
		return nil, err
	}
	photos, err := s.Store.ListExportPhotos(ctx, coupleID)
	if err != nil {
		return nil, err
	}
	return selectionexport.Build(photos), nil
}

// SetFavourite sets whether one of the couple's published photos is a favourite.
func (s *Service) SetFavourite(ctx context.Context, coupleID, photoID uuid.UUID, isFavourite bool) (store.Selection, error) {
	return s.changeSelection(ctx, coupleID, func(tx *store.Tx, couple store.Couple) error {
		if _, err := tx.GetPhoto(ctx, store.Scope{CoupleID: &coupleID}, photoID); err != nil {
			return err
		}
		if couple.SelectionStatus == store.SelectionSubmitted {
			return errSelectionLocked
		}
		return tx.UpdateFavourite(ctx, photoID, isFavourite)
	})
}

// SubmitSelection locks the selection and notifies staff, if it is still at reviewedVersion.
func (s *Service) SubmitSelection(ctx context.Context, coupleID uuid.UUID, reviewedVersion int) (store.Selection, error) {
	return s.changeSelection(ctx, coupleID, func(tx *store.Tx, couple store.Couple) error {
		switch {
		case couple.SelectionStatus == store.SelectionSubmitted:
			return errSelectionLocked
		case couple.SelectionVersion != reviewedVersion:
			return apperror.NewConflict("selection_changed", "version=%d is outdated; the selection has version=%d",
				reviewedVersion, couple.SelectionVersion)
		case couple.FavouriteCount == 0:
			return apperror.NewConflict("selection_empty", "selection needs at least 1 favourite")
		}
		if err := tx.UpdateSelectionStatus(ctx, coupleID, store.SelectionSubmitted, s.Clock.Now()); err != nil {
			return err
		}
		return s.Notifications.NotifyStaff(ctx, tx, notifications.Event{
			Type: store.NotificationSelectionSubmitted, CoupleID: coupleID, RefID: coupleID,
		})
	})
}

// ReopenSelection unlocks a submitted selection and notifies the couple. It has no effect on a
// selection that is not submitted.
func (s *Service) ReopenSelection(ctx context.Context, coupleID uuid.UUID) (store.Selection, error) {
	return s.changeSelection(ctx, coupleID, func(tx *store.Tx, couple store.Couple) error {
		if couple.SelectionStatus != store.SelectionSubmitted {
			return nil
		}
		if err := tx.UpdateSelectionStatus(ctx, coupleID, store.SelectionReopened, s.Clock.Now()); err != nil {
			return err
		}
		return s.Notifications.NotifyCouple(ctx, tx, notifications.Event{
			Type: store.NotificationSelectionReopened, CoupleID: coupleID, RefID: coupleID,
		})
	})
}

// changeSelection runs change under the couple's lock and returns the selection that it produced.
func (s *Service) changeSelection(ctx context.Context, coupleID uuid.UUID, change func(*store.Tx, store.Couple) error) (store.Selection, error) {
	return store.ChangeCouple(ctx, s.Store, coupleID, func(tx *store.Tx, couple store.Couple) (store.Selection, error) {
		if err := change(tx, couple); err != nil {
			return store.Selection{}, err
		}
		if err := events.PublishForCouple(ctx, tx, coupleID, events.TypeSelection, events.TypeCouple); err != nil {
			return store.Selection{}, err
		}
		return tx.GetSelection(ctx, coupleID)
	})
}
