package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
)

// Role is what an account may do.
type Role string

// The roles of an account.
const (
	RoleCouple Role = "couple"
	RoleStaff  Role = "staff"
)

// Account is a login. Both partners of a couple share one.
type Account struct {
	ID               uuid.UUID
	Role             Role
	CoupleID         *uuid.UUID
	StaffName        *string
	PhoneE164        string
	PasswordHash     string
	PasswordIssuedAt time.Time
	IsDisabled       bool
}

const accountColumns = `accounts.id, role, couple_id, staff_name, phone_e164, password_hash,
	password_issued_at, is_disabled`

var errPhoneInUse = apperror.NewConflict("phone_in_use", "phone belongs to another account").
	WithField("phone")

// InsertAccount stores account, or returns phone_in_use.
func (q Queries) InsertAccount(ctx context.Context, account Account) error {
	_, err := q.db.Exec(ctx, `
		INSERT INTO accounts
			(id, role, couple_id, staff_name, phone_e164, password_hash, password_issued_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		account.ID, account.Role, account.CoupleID, account.StaffName, account.PhoneE164,
		account.PasswordHash, account.PasswordIssuedAt)
	if ViolatesConstraint(err, "accounts_phone_unique") {
		return errPhoneInUse
	}
	return wrapError(err, "insert account: role=%s", account.Role)
}

// GetAccountByPhone returns the account whose username is phoneE164.
func (q Queries) GetAccountByPhone(ctx context.Context, phoneE164 string) (Account, error) {
	account, err := queryRow[Account](ctx, q.db,
		`SELECT `+accountColumns+` FROM accounts WHERE phone_e164 = $1`, phoneE164)
	return account, wrapError(err, "get account by phone")
}

// GetAccountByCouple returns the account of a couple.
func (q Queries) GetAccountByCouple(ctx context.Context, coupleID uuid.UUID) (Account, error) {
	account, err := queryRow[Account](ctx, q.db,
		`SELECT `+accountColumns+` FROM accounts WHERE couple_id = $1`, coupleID)
	return account, wrapError(err, "get account: couple_id=%s", coupleID)
}

// ListStaffAccountIDs returns the ids of the enabled staff accounts.
func (q Queries) ListStaffAccountIDs(ctx context.Context) ([]uuid.UUID, error) {
	ids, err := queryValues[uuid.UUID](ctx, q.db,
		`SELECT id FROM accounts WHERE role = 'staff' AND NOT is_disabled`)
	return ids, wrapError(err, "list staff accounts")
}

// ResetAccountPassword stores the hash of a generated password and enables the account.
func (q Queries) ResetAccountPassword(ctx context.Context, accountID uuid.UUID, passwordHash string, issuedAt time.Time) error {
	err := execOnRow(ctx, q.db, `
		UPDATE accounts
		SET password_hash = $2, password_issued_at = $3, has_signed_in = false, is_disabled = false
		WHERE id = $1`,
		accountID, passwordHash, issuedAt)
	return wrapError(err, "reset password: account_id=%s", accountID)
}

// MarkAccountSignedIn records a sign-in that was verified against passwordHash. It returns
// apperror.ErrNotFound if the account is disabled or has another password by now.
func (q Queries) MarkAccountSignedIn(ctx context.Context, accountID uuid.UUID, passwordHash string) error {
	err := execOnRow(ctx, q.db, `
		UPDATE accounts SET has_signed_in = true
		WHERE id = $1 AND password_hash = $2 AND NOT is_disabled`,
		accountID, passwordHash)
	return wrapError(err, "mark account signed in: account_id=%s", accountID)
}

// DisableAccount prevents new sessions of an account.
func (q Queries) DisableAccount(ctx context.Context, accountID uuid.UUID) error {
	err := execOnRow(ctx, q.db, `UPDATE accounts SET is_disabled = true WHERE id = $1`, accountID)
	return wrapError(err, "disable account: account_id=%s", accountID)
}

// UpdateCouplePhone changes the username of a couple's account, or returns phone_in_use.
func (q Queries) UpdateCouplePhone(ctx context.Context, coupleID uuid.UUID, phoneE164 string) error {
	err := execOnRow(ctx, q.db, `UPDATE accounts SET phone_e164 = $2 WHERE couple_id = $1`, coupleID, phoneE164)
	if ViolatesConstraint(err, "accounts_phone_unique") {
		return errPhoneInUse
	}
	return wrapError(err, "update phone: couple_id=%s", coupleID)
}

// ReplaceAccountPassword stores the hash of a chosen password. It returns apperror.ErrNotFound if
// the account no longer has account.PasswordHash.
func (q Queries) ReplaceAccountPassword(ctx context.Context, account Account, passwordHash string) error {
	err := execOnRow(ctx, q.db, `UPDATE accounts SET password_hash = $3 WHERE id = $1 AND password_hash = $2`,
		account.ID, account.PasswordHash, passwordHash)
	return wrapError(err, "replace password: account_id=%s", account.ID)
}
