// Package push sends notifications to phones.
package push

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// Platform is the operating system of a phone.
type Platform string

// The platforms.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// ErrUnregistered reports a token that will never be valid again.
var ErrUnregistered = errors.New("device token is unregistered")

// Data is what the app needs to open the subject of a push.
type Data struct {
	NotificationID uuid.UUID `json:"notificationId"`
	Type           string    `json:"type"`
	RefID          uuid.UUID `json:"refId"`
	CoupleID       uuid.UUID `json:"coupleId"`
	AccountID      uuid.UUID `json:"accountId"`
}

// Message is one push to one phone.
type Message struct {
	Token    string   `json:"token"`
	Platform Platform `json:"platform"`
	Title    string   `json:"title"`
	Body     string   `json:"body"`
	// Badge is the number on the app's icon.
	Badge int  `json:"badge"`
	Data  Data `json:"data"`
}

// Sender delivers one push. The caller retries every error except ErrUnregistered.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
