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
	NotificationOrderPlaced          NotificationType = "order_placed"
	NotificationOrderStatus          NotificationType = "order_status"
	NotificationPhotosReady          NotificationType = "photos_ready"
	NotificationRequestReceived      NotificationType = "request_received"
	NotificationRequestReply         NotificationType = "request_reply"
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
	// PartnerNames is read from the couple.
	PartnerNames []string
}

// NotificationFilter selects the notifications of an account that match all of its non-nil fields.
type NotificationFilter struct {
	AccountID uuid.UUID
	ID        *uuid.UUID
	RefID     *uuid.UUID
}

// Badges counts what waits for an account.
type Badges struct {
	UnreadNotificationCount int
	// UnreadReplyCount is 0 for staff.
	UnreadReplyCount int
	// OpenThreadCount and PlacedOrderCount are 0 for a couple.
	OpenThreadCount  int
	PlacedOrderCount int
}

const selectNotifications = `
	SELECT id, account_id, couple_id, type, ref_id, sent_at, is_read,
		(SELECT partner_names FROM couples WHERE couples.id = couple_id)
	FROM notifications`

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

// GetNotification returns one notification of an account.
func (q Queries) GetNotification(ctx context.Context, accountID, notificationID uuid.UUID) (Notification, error) {
	notification, err := queryRow[Notification](ctx, q.db,
		selectNotifications+` WHERE account_id = $1 AND id = $2`, accountID, notificationID)
	return notification, wrapError(err, "get notification: notification_id=%s", notificationID)
}

// ListNotifications returns an account's notifications, newest first.
func (q Queries) ListNotifications(ctx context.Context, accountID uuid.UUID, request PageRequest) (Page[Notification], error) {
	before, err := decodeCursor[timeSortKey](request.Cursor)
	if err != nil {
		return Page[Notification]{}, err
	}
	notifications, err := queryRows[Notification](ctx, q.db, selectNotifications+`
		WHERE account_id = $1 AND (sent_at, id) < (coalesce($2::timestamptz, 'infinity'), $3)
		ORDER BY sent_at DESC, id DESC
		LIMIT $4`,
		accountID, before.Time, before.ID, request.Limit+1)
	if err != nil {
		return Page[Notification]{}, wrapError(err, "list notifications: account_id=%s", accountID)
	}
	return buildPage(notifications, request.Limit, func(notification Notification) timeSortKey {
		return timeSortKey{&notification.SentAt, notification.ID}
	})
}

// MarkNotificationsRead marks the unread notifications that match filter, and returns their number.
func (q Queries) MarkNotificationsRead(ctx context.Context, filter NotificationFilter) (int64, error) {
	tag, err := q.db.Exec(ctx, `
		UPDATE notifications SET is_read = true
		WHERE account_id = $1 AND NOT is_read AND id = coalesce($2, id) AND ref_id = coalesce($3, ref_id)`,
		filter.AccountID, filter.ID, filter.RefID)
	return tag.RowsAffected(), wrapError(err, "mark notifications read: account_id=%s", filter.AccountID)
}

// GetBadges returns the counts of one account.
func (q Queries) GetBadges(ctx context.Context, accountID uuid.UUID) (Badges, error) {
	badges, err := queryRow[Badges](ctx, q.db, `
		SELECT
			(SELECT count(*) FROM notifications WHERE account_id = accounts.id AND NOT is_read)
				AS unread_notification_count,
			(SELECT coalesce(sum(unread_reply_count), 0) FROM threads WHERE couple_id = accounts.couple_id)
				AS unread_reply_count,
			(SELECT count(*) FROM threads WHERE status = 'open' AND accounts.role = 'staff')
				AS open_thread_count,
			(SELECT count(*) FROM orders WHERE status = 'placed' AND accounts.role = 'staff')
				AS placed_order_count
		FROM accounts WHERE id = $1`,
		accountID)
	return badges, wrapError(err, "get badges: account_id=%s", accountID)
}
