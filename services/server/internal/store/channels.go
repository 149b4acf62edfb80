package store

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// The LISTEN/NOTIFY channels.
const (
	// ChannelEvents carries the payloads of NotifyEvents.
	ChannelEvents = "events"
	// ChannelRevokedSessions carries session ids, from the trigger sessions_notify_revoked.
	ChannelRevokedSessions = "revoked_sessions"
)

// NotifyEvents sends payloads to every listener when the transaction commits.
func (tx *Tx) NotifyEvents(ctx context.Context, payloads []string) error {
	_, err := tx.db.Exec(ctx, `SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload`,
		ChannelEvents, payloads)
	return wrapError(err, "notify: channel=%s", ChannelEvents)
}

// Listen opens a connection outside the pool, calls onListening, and then calls onPayload for each
// payload of either channel. It returns when ctx is cancelled or the connection fails.
func (s *Store) Listen(ctx context.Context, onListening func(), onPayload func(channel, payload string)) error {
	conn, err := pgx.ConnectConfig(ctx, s.Pool.Config().ConnConfig)
	if err != nil {
		return wrapError(err, "connect listener")
	}
	defer func() { _ = conn.Close(ctx) }()

	if _, err := conn.Exec(ctx, `LISTEN `+ChannelEvents+`; LISTEN `+ChannelRevokedSessions); err != nil {
		return wrapError(err, "start listener")
	}
	onListening()
	for {
		notification, err := conn.WaitForNotification(ctx)
		if err != nil {
			return wrapError(err, "wait for notification")
		}
		onPayload(notification.Channel, notification.Payload)
	}
}
