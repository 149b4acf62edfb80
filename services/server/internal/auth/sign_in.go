package auth

import (
	"context"
	"errors"
	"slices"
	"time"

	"duvak/server/internal/apperror"
	"duvak/server/internal/phone"
	"duvak/server/internal/store"
)

const (
	maxFailureCount = 5
	failureWindow   = 10 * time.Minute
	lockDuration    = 10 * time.Minute
)

var errInvalidCredentials = apperror.New(apperror.KindUnauthenticated, "invalid_credentials",
	"phone or password is incorrect")

// SignIn verifies the credentials and creates a session. It returns invalid_credentials, or
// sign_in_locked from the fifth failure of a number within 10 minutes until the lock expires.
func (s *Service) SignIn(ctx context.Context, phoneInput, password string) (Session, error) {
	phoneE164, err := phone.ParseE164(phoneInput)
	if err != nil {
		return Session{}, errInvalidCredentials
	}
	var session Session
	err = s.runWithPassword(ctx, phoneE164, password, func(tx *store.Tx, account store.Account) (err error) {
		session, err = s.completeSignIn(ctx, tx, account)
		return err
	})
	return session, err
}

// runWithPassword counts one attempt toward the lockout of phoneE164. If the password is correct and
// the number is not locked, it clears the failures and calls run in the same transaction.
func (s *Service) runWithPassword(ctx context.Context, phoneE164, password string, run func(*store.Tx, store.Account) error) error {
	// bcrypt runs before the transaction so that it holds no connection. The row lock below then
	// serializes the outcomes, so concurrent requests get no additional guesses.
	account, isVerified, err := s.verifyPassword(ctx, phoneE164, password)
	if err != nil {
		return err
	}

	// A refusal is not returned from the transaction, because the recorded failure must commit.
	var refusal error
	err = s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		failures, err := tx.LockSignInFailures(ctx, phoneE164)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		if isLocked(failures, now) {
			refusal = newLockError(failures, now)
			return nil
		}
		if isVerified {
			if err := tx.DeleteSignInFailures(ctx, phoneE164); err != nil {
				return err
			}
			return run(tx, account)
		}

		failures = addFailure(failures, now)
		refusal = errInvalidCredentials
		if isLocked(failures, now) {
			refusal = newLockError(failures, now)
		}
		return tx.UpdateSignInFailures(ctx, failures)
	})
	if err != nil {
		return err
	}
	return refusal
}

func (s *Service) verifyPassword(ctx context.Context, phoneE164, password string) (store.Account, bool, error) {
	account, err := s.Store.GetAccountByPhone(ctx, phoneE164)
	if errors.Is(err, apperror.ErrNotFound) {
		// Hashing takes as long as comparing, so the response time does not reveal unknown numbers.
		_, err := s.GeneratePassword()
		return store.Account{}, false, err
	}
	if err != nil {
		return store.Account{}, false, err
	}
	return account, matchesHash(password, account.PasswordHash) && !account.IsDisabled, nil
}

func (s *Service) completeSignIn(ctx context.Context, tx *store.Tx, account store.Account) (Session, error) {
	err := tx.MarkAccountSignedIn(ctx, account.ID, account.PasswordHash)
	if errors.Is(err, apperror.ErrNotFound) {
		return Session{}, errInvalidCredentials
	}
	if err != nil {
		return Session{}, err
	}
	return s.createSession(ctx, tx, account)
}

func addFailure(failures store.SignInFailures, now time.Time) store.SignInFailures {
	recentTimes := slices.DeleteFunc(failures.FailureTimes, func(failedAt time.Time) bool {
		return now.Sub(failedAt) >= failureWindow
	})
	failures.FailureTimes = slices.Concat(recentTimes, []time.Time{now})
	if len(failures.FailureTimes) >= maxFailureCount {
		failures.LockedUntil = new(now.Add(lockDuration))
	}
	return failures
}

func isLocked(failures store.SignInFailures, now time.Time) bool {
	return failures.LockedUntil != nil && failures.LockedUntil.After(now)
}

func newLockError(failures store.SignInFailures, now time.Time) error {
	err := apperror.New(apperror.KindRateLimited, "sign_in_locked",
		"sign-in is locked after %d failures within %s", maxFailureCount, failureWindow)
	err.RetryAfter = failures.LockedUntil.Sub(now)
	return err
}
