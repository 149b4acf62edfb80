package api

import (
	"context"
	"net/http"

	"github.com/gorilla/websocket"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apperror"
)

func (s *Server) StreamEvents(ctx context.Context, _ openapi.StreamEventsRequestObject) (openapi.StreamEventsResponseObject, error) {
	return eventStreamResponse{server: s, request: getHTTPRequest(ctx)}, nil
}

// eventStreamResponse upgrades the connection and serves it until it closes.
type eventStreamResponse struct {
	server  *Server
	request *http.Request
}

func (response eventStreamResponse) VisitStreamEventsResponse(w http.ResponseWriter) error {
	upgrader := websocket.Upgrader{
		// A browser adds no credential by itself, so another site's page gains nothing by connecting.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
			response.server.writeError(w, r, apperror.New(apperror.KindMalformed, "malformed_request", "%v", reason))
		},
	}
	// After a failure, Upgrade has already responded or closed the connection.
	if conn, err := upgrader.Upgrade(w, response.request, nil); err == nil {
		response.server.serveEventSocket(response.request.Context(), conn)
	}
	return nil
}
