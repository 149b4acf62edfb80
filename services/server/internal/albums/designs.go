package albums

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/events"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
)

var (
	errDesignLocked  = apperror.NewConflict("album_design_locked", "design is accepted; only staff can reopen it")
	errDesignMissing = apperror.NewConflict("album_design_missing", "couple has not saved a design")
)

// GetDesign returns a couple's design, or nil if it has not saved one.
func (s *Service) GetDesign(ctx context.Context, coupleID uuid.UUID) (*store.AlbumDesign, error) {
	couple, err := s.Store.GetCouple(ctx, coupleID)
	if err != nil || couple.AlbumDesignStatus == nil {
		return nil, err
	}
	design, err := s.Store.GetAlbumDesign(ctx, coupleID)
	return &design, err
}

// SaveDesign stores the couple's choices. A new design is a draft; an existing one keeps its status.
func (s *Service) SaveDesign(ctx context.Context, coupleID uuid.UUID, choices store.AlbumChoices) (store.AlbumDesign, error) {
	return s.changeDesign(ctx, coupleID, func(tx *store.Tx, design store.AlbumDesign) error {
		if design.Status == store.AlbumDesignAccepted {
			return errDesignLocked
		}
		if choices == design.AlbumChoices {
			return nil
		}
		if err := checkOption(ctx, tx, "modelId", store.AlbumModel, choices.ModelID, design.ModelID); err != nil {
			return err
		}
		if err := checkOption(ctx, tx, "coverColorId", store.AlbumColor, choices.CoverColorID, design.CoverColorID); err != nil {
			return err
		}
		return tx.SaveAlbumChoices(ctx, coupleID, choices, s.Clock.Now())
	})
}

// SubmitDesign sends the saved design to the studio.
func (s *Service) SubmitDesign(ctx context.Context, coupleID uuid.UUID) (store.AlbumDesign, error) {
	return s.changeDesign(ctx, coupleID, func(tx *store.Tx, design store.AlbumDesign) error {
		if design.Status == store.AlbumDesignAccepted {
			return errDesignLocked
		}
		return s.setStatus(ctx, tx, coupleID, design, store.AlbumDesignSubmitted)
	})
}

// AcceptDesign locks a submitted design, if it is still at reviewedVersion.
func (s *Service) AcceptDesign(ctx context.Context, coupleID uuid.UUID, reviewedVersion int) (store.AlbumDesign, error) {
	return s.changeDesign(ctx, coupleID, func(tx *store.Tx, design store.AlbumDesign) error {
		switch {
		case design.ID == uuid.Nil:
			return errDesignMissing
		case design.Status == store.AlbumDesignDraft:
			return apperror.NewConflict("album_design_not_submitted", "design is a draft")
		case design.Version != reviewedVersion:
			return apperror.NewConflict("album_design_changed", "version=%d is outdated; the design has version=%d",
				reviewedVersion, design.Version)
		}
		return s.setStatus(ctx, tx, coupleID, design, store.AlbumDesignAccepted)
	})
}

// ReopenDesign makes the design a draft.
func (s *Service) ReopenDesign(ctx context.Context, coupleID uuid.UUID) (store.AlbumDesign, error) {
	return s.changeDesign(ctx, coupleID, func(tx *store.Tx, design store.AlbumDesign) error {
		return s.setStatus(ctx, tx, coupleID, design, store.AlbumDesignDraft)
	})
}

// setStatus notifies staff of a submission and the couple of a review, if the status changes.
func (s *Service) setStatus(ctx context.Context, tx *store.Tx, coupleID uuid.UUID, design store.AlbumDesign, status store.AlbumDesignStatus) error {
	if design.ID == uuid.Nil {
		return errDesignMissing
	}
	if design.Status == status {
		return nil
	}
	if err := tx.UpdateAlbumDesignStatus(ctx, coupleID, status, s.Clock.Now()); err != nil {
		return err
	}
	if status == store.AlbumDesignSubmitted {
		return s.Notifications.NotifyStaff(ctx, tx, notifications.Event{
			Type: store.NotificationAlbumDesignSubmitted, CoupleID: coupleID, RefID: design.ID,
		})
	}
	return s.Notifications.NotifyCouple(ctx, tx, notifications.Event{
		Type: store.NotificationAlbumDesignReviewed, CoupleID: coupleID, RefID: design.ID,
	})
}

// changeDesign runs change under the couple's lock and returns the design that it produced. change
// receives the zero design if the couple has none.
func (s *Service) changeDesign(ctx context.Context, coupleID uuid.UUID, change func(*store.Tx, store.AlbumDesign) error) (store.AlbumDesign, error) {
	return store.ChangeCouple(ctx, s.Store, coupleID, func(tx *store.Tx, _ store.Couple) (store.AlbumDesign, error) {
		design, err := tx.GetAlbumDesign(ctx, coupleID)
		if err != nil && !errors.Is(err, apperror.ErrNotFound) {
			return store.AlbumDesign{}, err
		}
		if err := change(tx, design); err != nil {
			return store.AlbumDesign{}, err
		}
		if err := events.PublishForCouple(ctx, tx, coupleID, events.TypeAlbumDesign, events.TypeCouple); err != nil {
			return store.AlbumDesign{}, err
		}
		return tx.GetAlbumDesign(ctx, coupleID)
	})
}

// checkOption requires chosenID to be an option of kind that is active or already on the design.
func checkOption(ctx context.Context, tx *store.Tx, field string, kind store.AlbumOptionKind, chosenID, currentID uuid.UUID) error {
	option, err := tx.GetAlbumOption(ctx, chosenID)
	if err != nil && !errors.Is(err, apperror.ErrNotFound) {
		return err
	}
	if option.Kind != kind || (!option.IsActive && chosenID != currentID) {
		return apperror.NewInvalid(field, "album_option_unavailable", "%s=%s is not an active %s", field, chosenID, kind)
	}
	return nil
}
