package auth

import (
	"context"
	"errors"

	"duvak/server/internal/apperror"
	"duvak/server/internal/store"
)

// maxPasswordBytes is the longest input that bcrypt accepts.
const maxPasswordBytes = 72

// errIncorrectPassword is not a 401, which would tell the app that its session has ended.
var errIncorrectPassword = apperror.NewInvalid("currentPassword", "incorrect_password",
	"currentPassword is incorrect")

// ChangePassword replaces the caller's password and revokes the account's other sessions. A wrong
// currentPassword counts toward the sign-in lockout.
func (s *Service) ChangePassword(ctx context.Context, identity Identity, currentPassword, newPassword string) error {
	if len(newPassword) > maxPasswordBytes {
		return apperror.NewInvalid("newPassword", "password_too_long", "newPassword exceeds %d bytes", maxPasswordBytes)
	}
	password, err := s.HashPassword(newPassword)
	if err != nil {
		return err
	}
	err = s.runWithPassword(ctx, identity.PhoneE164, currentPassword, func(tx *store.Tx, account store.Account) error {
		if err := tx.ReplaceAccountPassword(ctx, account, password.Hash); err != nil {
			return err
		}
		return tx.DeleteOtherSessions(ctx, account.ID, identity.SessionID)
	})
	// ErrNotFound means that a concurrent request replaced the password after it was verified.
	if errors.Is(err, errInvalidCredentials) || errors.Is(err, apperror.ErrNotFound) {
		return errIncorrectPassword
	}
	return err
}
