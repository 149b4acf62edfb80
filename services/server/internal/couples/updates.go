package couples

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/events"
	"duvak/server/internal/notifications"
	"duvak/server/internal/phone"
	"duvak/server/internal/store"
)

// UpdateCouple replaces a couple's details. A new phone number becomes the account's username.
func (s *Service) UpdateCouple(ctx context.Context, coupleID uuid.UUID, input Input) (store.Couple, error) {
	phoneE164, err := phone.ParseE164(input.Phone)
	if err != nil {
		return store.Couple{}, err
	}
	return s.changeCouple(ctx, coupleID, func(tx *store.Tx, couple store.Couple) error {
		if err := tx.UpdateCouple(ctx, coupleID, input.toDetails()); err != nil {
			return err
		}
		// The selection holds the favourite limit.
		if err := events.PublishForCouple(ctx, tx, coupleID, events.TypeSelection); err != nil {
			return err
		}
		if phoneE164 == couple.PhoneE164 {
			return nil
		}
		if !couple.HasSignedIn {
			// The credentials went to the previous number, so staff are offered a resend.
			if err := tx.UpdateCredentialsSent(ctx, coupleID, false); err != nil {
				return err
			}
		}
		return tx.UpdateCouplePhone(ctx, coupleID, phoneE164)
	})
}

// SetStage moves a couple to any other stage and notifies it. An earlier stage requires
// isRollbackConfirmed.
func (s *Service) SetStage(ctx context.Context, coupleID uuid.UUID, stage store.Stage, isRollbackConfirmed bool) (store.Couple, error) {
	return s.changeCouple(ctx, coupleID, func(tx *store.Tx, couple store.Couple) error {
		if stage == couple.Stage {
			return nil
		}
		if stage.IsBefore(couple.Stage) && !isRollbackConfirmed {
			return apperror.NewConflict("rollback_not_confirmed",
				"moving from stage=%s back to stage=%s requires isRollbackConfirmed", couple.Stage, stage)
		}
		if err := tx.UpdateStage(ctx, coupleID, stage, s.Clock.Now()); err != nil {
			return err
		}
		// The stage determines whether the songs are locked.
		if err := events.PublishForCouple(ctx, tx, coupleID, events.TypeSongs); err != nil {
			return err
		}
		return s.Notifications.NotifyCouple(ctx, tx, notifications.Event{
			Type: store.NotificationStageChanged, CoupleID: coupleID, RefID: coupleID,
		})
	})
}

// SetCover makes one of the couple's published photos its cover.
func (s *Service) SetCover(ctx context.Context, coupleID, photoID uuid.UUID) (store.Couple, error) {
	return s.changeCouple(ctx, coupleID, func(tx *store.Tx, _ store.Couple) error {
		return tx.UpdateChosenCover(ctx, coupleID, photoID)
	})
}

// changeCouple runs change under the couple's lock and returns the couple that it produced.
func (s *Service) changeCouple(ctx context.Context, coupleID uuid.UUID, change func(*store.Tx, store.Couple) error) (store.Couple, error) {
	return store.ChangeCouple(ctx, s.Store, coupleID, func(tx *store.Tx, couple store.Couple) (store.Couple, error) {
		if err := change(tx, couple); err != nil {
			return store.Couple{}, err
		}
		if err := events.PublishForCouple(ctx, tx, coupleID, events.TypeCouple); err != nil {
			return store.Couple{}, err
		}
		return tx.GetCouple(ctx, coupleID)
	})
}
