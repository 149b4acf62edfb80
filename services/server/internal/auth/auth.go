// Package auth implements accounts, sign-in and sessions.
package auth

import (
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/clock"
	"duvak/server/internal/store"
)

// Service manages accounts and their sessions.
type Service struct {
	Store     *store.Store
	Clock     clock.Clock
	JWTSecret []byte
	// HashCost is the bcrypt cost of new password hashes.
	HashCost int
}

// Identity is the authenticated caller of a request.
type Identity struct {
	SessionID uuid.UUID
	AccountID uuid.UUID
	PhoneE164 string
	Role      store.Role
	// StaffName is nil for a couple.
	StaffName *string
	// ExpiresAt is the end of the session.
	ExpiresAt time.Time
	// Scope holds the caller's couple id, if the caller is a couple.
	Scope store.Scope
}

// IsStaff reports whether the caller has the staff role.
func (identity Identity) IsStaff() bool {
	return identity.Role == store.RoleStaff
}
