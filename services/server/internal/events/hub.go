package events

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"sync"
	"time"

	"duvak/server/internal/auth"
	"duvak/server/internal/store"
)

const (
	// queueCapacity is the number of undelivered events at which a subscriber is dropped.
	queueCapacity  = 256
	reconnectDelay = time.Second
)

// The causes with which a subscription ends, besides auth.ErrUnauthenticated.
var (
	errQueueFull    = errors.New("client does not read its events")
	errNotListening = errors.New("server is not listening for events")
)

// Hub passes the events of all instances to the subscribers of this one.
type Hub struct {
	store  *store.Store
	logger *slog.Logger

	mutex       sync.Mutex
	subscribers map[*subscriber]struct{}
	// listening is closed while the hub has a LISTEN connection.
	listening   chan struct{}
	isListening bool
	consumers   sync.WaitGroup
}

type subscriber struct {
	identity auth.Identity
	queue    chan Event
	cancel   context.CancelCauseFunc
}

// Subscription is the events that one identity may see.
type Subscription struct {
	Events <-chan Event
	// Context is cancelled, with a cause, when the session is revoked or events may have been lost.
	Context context.Context
	// Close must be called once, after the client has been disconnected.
	Close func()
}

// NewHub returns a hub that accepts subscribers while Run is running.
func NewHub(db *store.Store, logger *slog.Logger) *Hub {
	return &Hub{store: db, logger: logger, subscribers: map[*subscriber]struct{}{}, listening: make(chan struct{})}
}

// Run listens, and reconnects after a failure, until ctx is cancelled. It returns when every
// subscription is closed.
func (h *Hub) Run(ctx context.Context) {
	defer h.consumers.Wait()
	for {
		err := h.store.Listen(ctx, h.startListening, h.dispatchPayload)
		h.stopListening()
		if ctx.Err() != nil {
			return
		}
		h.logger.WarnContext(ctx, "event listener failed", "retry_delay", reconnectDelay.String(), "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

// Subscribe waits until the hub is listening, or ctx is done. The subscription outlives ctx.
func (h *Hub) Subscribe(ctx context.Context, identity auth.Identity) (Subscription, error) {
	h.mutex.Lock()
	listening := h.listening
	h.mutex.Unlock()
	select {
	case <-listening:
	case <-ctx.Done():
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return Subscription{}, errNotListening
	}
	subscriptionCtx, cancel := context.WithCancelCause(context.WithoutCancel(ctx))
	added := &subscriber{identity: identity, queue: make(chan Event, queueCapacity), cancel: cancel}
	h.subscribers[added] = struct{}{}
	h.consumers.Add(1)
	return Subscription{Events: added.queue, Context: subscriptionCtx, Close: func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.dropSubscriber(added, nil)
		h.consumers.Done()
	}}, nil
}

func (h *Hub) startListening() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
	close(h.listening)
}

// stopListening drops every subscriber, because events and revocations are lost without a
// connection. A client that subscribes again is authenticated again and refetches its data.
func (h *Hub) stopListening() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isListening {
		h.isListening, h.listening = false, make(chan struct{})
	}
	for dropped := range h.subscribers {
		h.dropSubscriber(dropped, errNotListening)
	}
}

func (h *Hub) dispatchPayload(channel, payload string) {
	if channel == store.ChannelRevokedSessions {
		h.dropSession(payload)
		return
	}
	var event Event
	if err := json.Unmarshal([]byte(payload), &event); err != nil {
		h.logger.Error("event not decoded", "error", err)
		return
	}
	h.dispatchEvent(event)
}

// dispatchEvent never waits for a subscriber.
func (h *Hub) dispatchEvent(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for recipient := range h.subscribers {
		if !event.isVisibleTo(recipient.identity) {
			continue
		}
		select {
		case recipient.queue <- event:
		default:
			h.dropSubscriber(recipient, errQueueFull)
		}
	}
}

func (h *Hub) dropSession(sessionID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for candidate := range h.subscribers {
		if candidate.identity.SessionID.String() == sessionID {
			h.dropSubscriber(candidate, auth.ErrUnauthenticated)
		}
	}
}

// dropSubscriber requires the mutex.
func (h *Hub) dropSubscriber(dropped *subscriber, cause error) {
	delete(h.subscribers, dropped)
	dropped.cancel(cause)
}
