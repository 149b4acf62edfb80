// Package sms sends text messages to couples.
package sms

import (
	"context"
	"errors"
)

// MessageSender delivers one text message. Text can contain a password, so an implementation must
// not store it, log it or include it in an error.
type MessageSender interface {
	Send(ctx context.Context, phoneE164, text string) error
}

// UnconfiguredSender is the MessageSender of an installation without an SMS gateway. Every send
// fails, which makes the app offer staff their own phone's composer.
type UnconfiguredSender struct{}

// Send returns an error.
func (UnconfiguredSender) Send(context.Context, string, string) error {
	return errors.New("no SMS gateway is configured")
}
