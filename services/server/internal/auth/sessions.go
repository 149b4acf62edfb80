package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/store"
)

const sessionLifetime = 30 * 24 * time.Hour

// ErrUnauthenticated reports a token without a valid session.
var ErrUnauthenticated = apperror.New(apperror.KindUnauthenticated, "unauthenticated",
	"bearer token is missing, invalid, expired or revoked")

// Session is the result of a sign-in.
type Session struct {
	Token     string
	ExpiresAt time.Time
	Account   store.Account
}

// Authenticate returns the identity of a token whose session is neither expired nor revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Identity{}, ErrUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Identity{}, ErrUnauthenticated
	}

	account, err := s.Store.GetAccountBySession(ctx, sessionID, s.Clock.Now())
	if errors.Is(err, apperror.ErrNotFound) {
		return Identity{}, ErrUnauthenticated
	}
	if err != nil {
		return Identity{}, err
	}
	return Identity{
		SessionID: sessionID,
		AccountID: account.ID,
		PhoneE164: account.PhoneE164,
		Role:      account.Role,
		StaffName: account.StaffName,
		ExpiresAt: claims.ExpiresAt.Time,
		Scope:     store.Scope{CoupleID: account.CoupleID},
	}, nil
}

// SignOut revokes one session.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.Store.DeleteSession(ctx, sessionID)
}

func (s *Service) createSession(ctx context.Context, tx *store.Tx, account store.Account) (Session, error) {
	sessionID := uuid.New()
	expiresAt := s.Clock.Now().Add(sessionLifetime).Truncate(time.Second)
	if err := tx.InsertSession(ctx, sessionID, account.ID, expiresAt); err != nil {
		return Session{}, err
	}

	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Subject:   account.ID.String(),
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.JWTSecret)
	if err != nil {
		return Session{}, fmt.Errorf("sign token: account_id=%s: %w", account.ID, err)
	}
	return Session{Token: token, ExpiresAt: expiresAt, Account: account}, nil
}
