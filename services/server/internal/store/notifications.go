package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// NotificationType is the event that a notification reports.
type NotificationType string

// The types of notification.
const (
	NotificationAlbumDesignReviewed  NotificationType = "album_design_reviewed"
	NotificationAlbumDesignSubmitted NotificationType = "album_design_submitted"
	NotificationLinksOpen            NotificationType = "links_open"
	NotificationPhotosReady          NotificationType = "photos_ready"
	NotificationSelectionReopened    NotificationType = "selection_reopened"
	NotificationSelectionSubmitted   NotificationType = "selection_submitted"
	NotificationStageChanged         NotificationType = "stage_changed"
)

// Notification tells one account about an event of one couple.
type Notification struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	CoupleID  uuid.UUID
	Type      NotificationType
	RefID     uuid.UUID
	SentAt    time.Time
	IsRead    bool
}

// InsertNotification stores notification as unread.
func (q Queries) InsertNotification(ctx context.Context, notification Notification) error {
	_, err := q.db.Exec(ctx, `
		INSERT INTO notifications (id, account_id, couple_id, type, ref_id, sent_at)
		VALUES ($1, $2, $3, $4, $5, $6)`,
		notification.ID, notification.AccountID, notification.CoupleID, notification.Type,
		notification.RefID, notification.SentAt)
	return wrapError(err, "insert notification: account_id=%s, type=%s",
		notification.AccountID, notification.Type)
}

type notificationSortKey struct {
	SentAt *time.Time
	ID     uuid.UUID
}

// ListNotifications returns an account's notifications, newest first.
func (q Queries) ListNotifications(ctx context.Context, accountID uuid.UUID, request PageRequest) (Page[Notification], error) {
	before, err := decodeCursor[notificationSortKey](request.Cursor)
	if err != nil {
		return Page[Notification]{}, err
	}
	notifications, err := queryRows[Notification](ctx, q.db, `
		SELECT id, account_id, couple_id, type, ref_id, sent_at, is_read
		FROM notifications
		WHERE account_id = $1 AND (sent_at, id) < (coalesce($2::timestamptz, 'infinity'), $3)
		ORDER BY sent_at DESC, id DESC
		LIMIT $4`,
		accountID, before.SentAt, before.ID, request.Limit+1)
	if err != nil {
		return Page[Notification]{}, wrapError(err, "list notifications: account_id=%s", accountID)
	}
	return buildPage(notifications, request.Limit, func(notification Notification) notificationSortKey {
		return notificationSortKey{&notification.SentAt, notification.ID}
	})
}
