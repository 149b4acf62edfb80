package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// InsertSession stores a session of an account.
func (q Queries) InsertSession(ctx context.Context, sessionID, accountID uuid.UUID, expiresAt time.Time) error {
	_, err := q.db.Exec(ctx, `INSERT INTO sessions (id, account_id, expires_at) VALUES ($1, $2, $3)`,
		sessionID, accountID, expiresAt)
	return wrapError(err, "insert session: account_id=%s", accountID)
}

// GetAccountBySession returns the account of a session that is valid at now.
func (q Queries) GetAccountBySession(ctx context.Context, sessionID uuid.UUID, now time.Time) (Account, error) {
	account, err := queryRow[Account](ctx, q.db, `
		SELECT `+accountColumns+`
		FROM sessions JOIN accounts ON accounts.id = sessions.account_id
		WHERE sessions.id = $1 AND sessions.expires_at > $2`,
		sessionID, now)
	return account, wrapError(err, "get account: session_id=%s", sessionID)
}

// DeleteSession revokes one session.
func (q Queries) DeleteSession(ctx context.Context, sessionID uuid.UUID) error {
	_, err := q.db.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, sessionID)
	return wrapError(err, "delete session: session_id=%s", sessionID)
}

// DeleteAccountSessions revokes every session of an account.
func (q Queries) DeleteAccountSessions(ctx context.Context, accountID uuid.UUID) error {
	_, err := q.db.Exec(ctx, `DELETE FROM sessions WHERE account_id = $1`, accountID)
	return wrapError(err, "delete sessions: account_id=%s", accountID)
}

// DeleteExpiredSessions removes the sessions that have expired at now.
func (q Queries) DeleteExpiredSessions(ctx context.Context, now time.Time) error {
	_, err := q.db.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= $1`, now)
	return wrapError(err, "delete expired sessions")
}

// DeleteOtherSessions revokes every session of an account except keptSessionID.
func (q Queries) DeleteOtherSessions(ctx context.Context, accountID, keptSessionID uuid.UUID) error {
	_, err := q.db.Exec(ctx, `DELETE FROM sessions WHERE account_id = $1 AND id <> $2`, accountID, keptSessionID)
	return wrapError(err, "delete other sessions: account_id=%s", accountID)
}
