package fakes

import (
	"context"
	"sync"

	"duvak/server/internal/push"
)

// PushSender is a push.Sender that records pushes instead of sending them.
type PushSender struct {
	// OnSend, if set, is called with each accepted push.
	OnSend func(push.Message)

	mutex   sync.Mutex
	pushes  []push.Message
	failure error
}

// Send records the push, or returns the error of SetFailure.
func (s *PushSender) Send(_ context.Context, message push.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.failure != nil {
		return s.failure
	}
	s.pushes = append(s.pushes, message)
	if s.OnSend != nil {
		s.OnSend(message)
	}
	return nil
}

// SetFailure sets the error that Send returns. Nil makes it succeed again.
func (s *PushSender) SetFailure(failure error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = failure
}

// ListPushes returns the accepted pushes, oldest first.
func (s *PushSender) ListPushes() []push.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]push.Message{}, s.pushes...)
}
