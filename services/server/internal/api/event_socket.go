package api

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/auth"
	"duvak/server/internal/events"
)

const (
	maxClientFrameBytes = 2 << 10
	frameWriteTimeout   = 10 * time.Second
	// pingInterval is below the 60-second idle timeout that proxies commonly have.
	pingInterval = 25 * time.Second
	pongTimeout  = 60 * time.Second
	// closeUnauthenticated tells the client not to reconnect with the same token.
	closeUnauthenticated = 4401
)

// serveEventSocket runs the protocol of GET /events. The deadline of ctx bounds only the handshake.
func (s *Server) serveEventSocket(ctx context.Context, conn *websocket.Conn) {
	conn.SetReadLimit(maxClientFrameBytes)
	token, err := readToken(ctx, conn)
	if err != nil {
		s.closeSocket(ctx, conn, err)
		return
	}
	identity, err := s.Auth.Authenticate(ctx, token)
	if err != nil {
		s.closeSocket(ctx, conn, err)
		return
	}
	subscription, err := s.Events.Subscribe(ctx, identity)
	if err != nil {
		s.closeSocket(ctx, conn, err)
		return
	}
	defer subscription.Close()

	// The hub does not report a revocation that preceded the subscription.
	if _, err = s.Auth.Authenticate(ctx, token); err == nil {
		err = s.writeEvents(conn, identity, subscription)
	}
	s.closeSocket(ctx, conn, err)
}

func readToken(ctx context.Context, conn *websocket.Conn) (string, error) {
	deadline, _ := ctx.Deadline()
	if err := conn.SetReadDeadline(deadline); err != nil {
		return "", err
	}
	_, frame, err := conn.ReadMessage()
	if err != nil {
		return "", err
	}
	var body struct{ Token string }
	if json.Unmarshal(frame, &body) != nil {
		return "", auth.ErrUnauthenticated
	}
	return body.Token, nil
}

// writeEvents sends ready, and then events and pings until it returns the cause of the end.
func (s *Server) writeEvents(conn *websocket.Conn, identity auth.Identity, subscription events.Subscription) error {
	ctx, cancel := context.WithCancelCause(subscription.Context)
	defer cancel(nil)
	go func() { cancel(readUntilClosed(conn)) }()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	err := writeEvent(conn, openapi.LiveEvent{Type: openapi.LiveEventTypeReady})
	for err == nil {
		var event events.Event
		var isEvent bool
		select {
		case <-ctx.Done():
			return context.Cause(ctx)
		case event, isEvent = <-subscription.Events:
		case <-pings.C:
		}

		switch {
		case !s.Clock.Now().Before(identity.ExpiresAt):
			err = auth.ErrUnauthenticated
		case isEvent:
			err = writeEvent(conn, openapi.LiveEvent{
				Type: openapi.LiveEventType(event.Type), CoupleID: event.CoupleID, RefID: event.RefID,
			})
		default:
			err = conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(frameWriteTimeout))
		}
	}
	return err
}

func writeEvent(conn *websocket.Conn, event openapi.LiveEvent) error {
	if err := conn.SetWriteDeadline(time.Now().Add(frameWriteTimeout)); err != nil {
		return err
	}
	return conn.WriteJSON(event)
}

// readUntilClosed processes pongs and the client's close frame, and discards other frames.
func readUntilClosed(conn *websocket.Conn) error {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = conn.NextReader()
	}
	return err
}

func (s *Server) closeSocket(ctx context.Context, conn *websocket.Conn, cause error) {
	code := websocket.CloseTryAgainLater
	if errors.Is(cause, auth.ErrUnauthenticated) {
		code = closeUnauthenticated
	}
	frame := websocket.FormatCloseMessage(code, "")
	err := errors.Join(conn.WriteControl(websocket.CloseMessage, frame, time.Now().Add(frameWriteTimeout)), conn.Close())
	s.Logger.DebugContext(ctx, "event socket closed", "close_code", code, "cause", cause, "error", err)
}
