package notifications

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"duvak/server/internal/apperror"
	"duvak/server/internal/push"
	"duvak/server/internal/store"
)

// maxPushAttemptCount spans about 11 hours, because River waits n^4 seconds after attempt n.
const maxPushAttemptCount = 12

// PushArgs is the job that pushes one notification to one device. It names the session and not the
// token, so that a retry never reaches a phone that has signed out or changed accounts.
type PushArgs struct {
	AccountID      uuid.UUID `json:"account_id"`
	NotificationID uuid.UUID `json:"notification_id"`
	SessionID      uuid.UUID `json:"session_id"`
}

// Kind implements river.JobArgs.
func (PushArgs) Kind() string { return "push" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (PushArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: maxPushAttemptCount}
}

// RunPushJob works a PushArgs job.
func (s *Service) RunPushJob(ctx context.Context, job *river.Job[PushArgs]) error {
	if s.PushSender == nil {
		return river.JobCancel(errors.New("no push gateway is configured"))
	}
	message, isRead, err := s.buildPush(ctx, job.Args)
	if errors.Is(err, apperror.ErrNotFound) {
		// The device no longer accepts pushes, or the notification is deleted.
		return nil
	}
	if err != nil {
		return err
	}
	// A first attempt is always sent, so that one partner's reading does not silence the other phone.
	if isRead && job.Attempt > 1 {
		return nil
	}
	err = s.PushSender.Send(ctx, message)
	if errors.Is(err, push.ErrUnregistered) {
		return s.Store.DeleteDeviceByToken(ctx, message.Token)
	}
	return err
}

func (s *Service) enqueuePushes(ctx context.Context, tx *store.Tx, notification store.Notification) error {
	if s.PushSender == nil {
		return nil
	}
	devices, err := tx.ListPushDevices(ctx, notification.AccountID, s.Clock.Now())
	if err != nil || len(devices) == 0 {
		return err
	}
	jobs := make([]river.InsertManyParams, len(devices))
	for index, device := range devices {
		jobs[index].Args = PushArgs{
			AccountID: notification.AccountID, NotificationID: notification.ID, SessionID: device.SessionID,
		}
	}
	if _, err := s.Jobs.InsertManyTx(ctx, tx.Conn, jobs); err != nil {
		return fmt.Errorf("insert push jobs: notification_id=%s: %w", notification.ID, err)
	}
	return nil
}

func (s *Service) buildPush(ctx context.Context, args PushArgs) (message push.Message, isRead bool, err error) {
	device, err := s.Store.GetPushDevice(ctx, args.SessionID, s.Clock.Now())
	if err != nil {
		return push.Message{}, false, err
	}
	notification, err := s.Store.GetNotification(ctx, args.AccountID, args.NotificationID)
	if err != nil {
		return push.Message{}, false, err
	}
	badges, err := s.Store.GetBadges(ctx, args.AccountID)
	if err != nil {
		return push.Message{}, false, err
	}
	text := formatPushText(notification, device.Language)
	return push.Message{
		Token:    device.Token,
		Platform: push.Platform(device.Platform),
		Title:    text.title,
		Body:     text.body,
		Badge:    badges.UnreadNotificationCount,
		Data: push.Data{
			NotificationID: notification.ID,
			Type:           string(notification.Type),
			RefID:          notification.RefID,
			CoupleID:       notification.CoupleID,
			AccountID:      notification.AccountID,
		},
	}, notification.IsRead, nil
}
