package auth

import (
	"context"
	"errors"
	"strings"

	"golang.org/x/text/unicode/norm"

	"duvak/server/internal/apperror"
	"duvak/server/internal/phone"
	"duvak/server/internal/store"
)

var errStaffNotFound = apperror.New(apperror.KindNotFound, "not_found",
	"no staff account has this phone number")

// ResetPassword replaces an account's password, revokes its sessions and clears its lockout.
func (s *Service) ResetPassword(ctx context.Context, tx *store.Tx, account store.Account, password Password) error {
	// The order of row locks matches SignIn: sign_in_failures, then accounts.
	if err := tx.DeleteSignInFailures(ctx, account.PhoneE164); err != nil {
		return err
	}
	if err := tx.ResetAccountPassword(ctx, account.ID, password.Hash, s.Clock.Now()); err != nil {
		return err
	}
	return tx.DeleteAccountSessions(ctx, account.ID)
}

// CreateStaff creates a staff account.
func (s *Service) CreateStaff(ctx context.Context, phoneInput, name string, password Password) error {
	phoneE164, err := phone.ParseE164(phoneInput)
	if err != nil {
		return err
	}
	name = norm.NFC.String(strings.TrimSpace(name))
	if name == "" {
		return apperror.NewInvalid("name", "validation_failed", "name is empty")
	}
	return s.Store.InsertAccount(ctx, store.Account{
		ID:               store.NewID(),
		Role:             store.RoleStaff,
		StaffName:        &name,
		PhoneE164:        phoneE164,
		PasswordHash:     password.Hash,
		PasswordIssuedAt: s.Clock.Now(),
	})
}

// ResetStaff replaces a staff account's password, revokes its sessions and enables it.
func (s *Service) ResetStaff(ctx context.Context, phoneInput string, password Password) error {
	account, err := s.getStaffAccount(ctx, phoneInput)
	if err != nil {
		return err
	}
	return s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		return s.ResetPassword(ctx, tx, account, password)
	})
}

// DisableStaff revokes a staff account's sessions and prevents new ones.
func (s *Service) DisableStaff(ctx context.Context, phoneInput string) error {
	account, err := s.getStaffAccount(ctx, phoneInput)
	if err != nil {
		return err
	}
	return s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		if err := tx.DisableAccount(ctx, account.ID); err != nil {
			return err
		}
		return tx.DeleteAccountSessions(ctx, account.ID)
	})
}

func (s *Service) getStaffAccount(ctx context.Context, phoneInput string) (store.Account, error) {
	phoneE164, err := phone.ParseE164(phoneInput)
	if err != nil {
		return store.Account{}, err
	}
	account, err := s.Store.GetAccountByPhone(ctx, phoneE164)
	if errors.Is(err, apperror.ErrNotFound) || (err == nil && account.Role != store.RoleStaff) {
		return store.Account{}, errStaffNotFound
	}
	return account, err
}
