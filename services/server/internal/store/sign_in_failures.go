package store

import (
	"context"
	"time"
)

// SignInFailures is the lockout state of one phone number.
type SignInFailures struct {
	PhoneE164    string
	FailureTimes []time.Time
	LockedUntil  *time.Time
}

// LockSignInFailures returns the state of phoneE164, creating it if necessary, and holds its row
// lock until the transaction ends.
func (tx *Tx) LockSignInFailures(ctx context.Context, phoneE164 string) (SignInFailures, error) {
	failures, err := queryRow[SignInFailures](ctx, tx.db, `
		INSERT INTO sign_in_failures (phone_e164) VALUES ($1)
		ON CONFLICT (phone_e164) DO UPDATE SET phone_e164 = excluded.phone_e164
		RETURNING phone_e164, failure_times, locked_until`,
		phoneE164)
	return failures, wrapError(err, "lock sign-in failures")
}

// UpdateSignInFailures stores failures.
func (q Queries) UpdateSignInFailures(ctx context.Context, failures SignInFailures) error {
	err := execOnRow(ctx, q.db,
		`UPDATE sign_in_failures SET failure_times = $2, locked_until = $3 WHERE phone_e164 = $1`,
		failures.PhoneE164, failures.FailureTimes, failures.LockedUntil)
	return wrapError(err, "update sign-in failures")
}

// DeleteSignInFailures clears the failures and the lock of phoneE164.
func (q Queries) DeleteSignInFailures(ctx context.Context, phoneE164 string) error {
	_, err := q.db.Exec(ctx, `DELETE FROM sign_in_failures WHERE phone_e164 = $1`, phoneE164)
	return wrapError(err, "delete sign-in failures")
}

// DeleteStaleSignInFailures removes the states that have no failure and no lock after cutoff.
func (q Queries) DeleteStaleSignInFailures(ctx context.Context, cutoff time.Time) error {
	_, err := q.db.Exec(ctx, `
		DELETE FROM sign_in_failures
		WHERE $1 > ALL (failure_times) AND (locked_until IS NULL OR locked_until < $1)`,
		cutoff)
	return wrapError(err, "delete stale sign-in failures: cutoff=%s", cutoff)
}
