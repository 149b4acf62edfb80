package fakes

import (
	"context"
	"errors"
	"sync"
)

// Message is a text message that MessageSender accepted.
type Message struct {
	PhoneE164 string `json:"phoneE164"`
	Text      string `json:"text"`
}

// MessageSender is an sms.MessageSender that records messages instead of sending them.
type MessageSender struct {
	// OnSend, if set, is called with each accepted message.
	OnSend func(Message)

	mutex     sync.Mutex
	messages  []Message
	isFailing bool
}

// Send records the message, or returns an error after SetFailing(true).
func (s *MessageSender) Send(_ context.Context, phoneE164, text string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isFailing {
		return errors.New("fake message sender is set to fail")
	}
	message := Message{PhoneE164: phoneE164, Text: text}
	s.messages = append(s.messages, message)
	if s.OnSend != nil {
		s.OnSend(message)
	}
	return nil
}

// SetFailing sets whether Send fails.
func (s *MessageSender) SetFailing(isFailing bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isFailing = isFailing
}

// ListMessages returns the accepted messages, oldest first.
func (s *MessageSender) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Message{}, s.messages...)
}
