package couples

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"duvak/server/internal/auth"
	"duvak/server/internal/events"
	"duvak/server/internal/store"
)

// Credentials is a couple with its newly generated password.
type Credentials struct {
	Couple      store.Couple
	Password    string
	MessageText string
}

// maxStudioNameLength keeps the credentials message within one SMS: 150 characters, with
// ç ğ ı ş Ğ İ Ş counted twice.
const maxStudioNameLength = 32

// credentialsFormats maps STUDIO_LANGUAGE to a format of studio name, username and password. The
// password is last, so that no punctuation is copied with it.
var credentialsFormats = map[string]string{
	"tr": "%s: Duvak giriş bilgileriniz\nTelefon: %s\nŞifre: %s",
	"en": "%s: your Duvak sign-in details\nPhone: %s\nPassword: %s",
}

// ResetCredentials generates and sends a new password, and revokes the couple's sessions.
func (s *Service) ResetCredentials(ctx context.Context, coupleID uuid.UUID) (Credentials, error) {
	account, err := s.Store.GetAccountByCouple(ctx, coupleID)
	if err != nil {
		return Credentials{}, err
	}
	password, err := s.Auth.GeneratePassword()
	if err != nil {
		return Credentials{}, err
	}

	err = s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		if err := setCredentialsSent(ctx, tx, coupleID, false); err != nil {
			return err
		}
		return s.Auth.ResetPassword(ctx, tx, account, password)
	})
	if err != nil {
		return Credentials{}, err
	}
	return s.sendCredentials(ctx, account, password)
}

// sendCredentials sends during the request, because a job would have to store the password.
func (s *Service) sendCredentials(ctx context.Context, account store.Account, password auth.Password) (Credentials, error) {
	// The password is already committed, so the send proceeds even if the caller disconnects.
	ctx = context.WithoutCancel(ctx)
	coupleID := *account.CoupleID
	text := formatCredentialsMessage(s.Studio.Language, s.Studio.Name, account.PhoneE164, password.PlainText)

	if err := s.MessageSender.Send(ctx, account.PhoneE164, text); err != nil {
		s.Logger.WarnContext(ctx, "credentials message not sent", "couple_id", coupleID, "error", err)
	} else {
		err := s.Store.RunInTransaction(ctx, func(tx *store.Tx) error { return setCredentialsSent(ctx, tx, coupleID, true) })
		if err != nil {
			return Credentials{}, err
		}
	}

	couple, err := s.Store.GetCouple(ctx, coupleID)
	if err != nil {
		return Credentials{}, err
	}
	return Credentials{Couple: couple, Password: password.PlainText, MessageText: text}, nil
}

func setCredentialsSent(ctx context.Context, tx *store.Tx, coupleID uuid.UUID, isSent bool) error {
	if err := tx.UpdateCredentialsSent(ctx, coupleID, isSent); err != nil {
		return err
	}
	return events.PublishForCouple(ctx, tx, coupleID, events.TypeCouple)
}

func formatCredentialsMessage(language, studioName, username, password string) string {
	shortName := fmt.Sprintf("%.*s", maxStudioNameLength, studioName)
	return fmt.Sprintf(credentialsFormats[language], shortName, username, password)
}
