// Package couples implements the studio's client records.
package couples

import (
	"context"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/auth"
	"duvak/server/internal/clock"
	"duvak/server/internal/config"
	"duvak/server/internal/events"
	"duvak/server/internal/mediacleanup"
	"duvak/server/internal/notifications"
	"duvak/server/internal/phone"
	"duvak/server/internal/sms"
	"duvak/server/internal/store"
)

// Service manages couples and their credentials.
type Service struct {
	Store         *store.Store
	Clock         clock.Clock
	Logger        *slog.Logger
	Studio        config.Studio
	Auth          *auth.Service
	MessageSender sms.MessageSender
	MediaCleanup  *mediacleanup.Service
	Notifications *notifications.Service
}

// Input holds the fields of a couple that staff enter.
type Input struct {
	PartnerNames []string
	// Phone is the number as typed.
	Phone          string
	WeddingDate    time.Time
	FavouriteLimit int
}

func (input Input) toDetails() store.CoupleDetails {
	return store.CoupleDetails{
		PartnerNames:   input.PartnerNames,
		SearchText:     foldText(strings.Join(input.PartnerNames, " ")),
		WeddingDate:    input.WeddingDate,
		FavouriteLimit: input.FavouriteLimit,
	}
}

// CreateCouple creates a couple with its account, and sends the credentials. A failed send is
// reported in the couple's AreCredentialsSent and does not roll the couple back.
func (s *Service) CreateCouple(ctx context.Context, input Input) (Credentials, error) {
	phoneE164, err := phone.ParseE164(input.Phone)
	if err != nil {
		return Credentials{}, err
	}
	password, err := s.Auth.GeneratePassword()
	if err != nil {
		return Credentials{}, err
	}

	coupleID, now := store.NewID(), s.Clock.Now()
	account := store.Account{
		ID:               store.NewID(),
		Role:             store.RoleCouple,
		CoupleID:         &coupleID,
		PhoneE164:        phoneE164,
		PasswordHash:     password.Hash,
		PasswordIssuedAt: now,
	}
	err = s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		if err := tx.InsertCouple(ctx, coupleID, input.toDetails(), now); err != nil {
			return err
		}
		if err := tx.InsertAccount(ctx, account); err != nil {
			return err
		}
		return events.PublishForCouple(ctx, tx, coupleID, events.TypeCouple)
	})
	if err != nil {
		return Credentials{}, err
	}
	return s.sendCredentials(ctx, account, password)
}

// GetCouple returns one couple.
func (s *Service) GetCouple(ctx context.Context, coupleID uuid.UUID) (store.Couple, error) {
	return s.Store.GetCouple(ctx, coupleID)
}

// ListCouples returns the couples that match search, which holds names or a phone number.
// A nil hasPendingActions matches every couple.
func (s *Service) ListCouples(ctx context.Context, search string, hasPendingActions *bool, request store.PageRequest) (store.Page[store.Couple], error) {
	filter := parseSearch(search)
	filter.HasPendingActions = hasPendingActions
	return s.Store.ListCouples(ctx, filter, request)
}
