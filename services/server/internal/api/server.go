// Package api translates between HTTP and the feature services. It holds no business rules.
package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"duvak/server/internal/albums"
	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apperror"
	"duvak/server/internal/auth"
	"duvak/server/internal/clock"
	"duvak/server/internal/config"
	"duvak/server/internal/couples"
	"duvak/server/internal/deliverylinks"
	"duvak/server/internal/events"
	"duvak/server/internal/guidenotes"
	"duvak/server/internal/notifications"
	"duvak/server/internal/photos"
	"duvak/server/internal/shop"
	"duvak/server/internal/songs"
	"duvak/server/internal/threads"
)

const compressionLevel = 5

// Server implements the operations of the OpenAPI document.
type Server struct {
	Logger        *slog.Logger
	Clock         clock.Clock
	Studio        config.Studio
	CheckHealth   func(context.Context) error
	Auth          *auth.Service
	Couples       *couples.Service
	Notifications *notifications.Service
	Photos        *photos.Service
	Albums        *albums.Service
	Songs         *songs.Service
	DeliveryLinks *deliverylinks.Service
	GuideNotes    *guidenotes.Service
	Threads       *threads.Service
	Shop          *shop.Service
	Events        *events.Hub
}

// NewRouter returns the handler of every route.
func NewRouter(server *Server) (chi.Router, error) {
	operations, err := LoadOperations()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}

	router := chi.NewRouter()
	router.Use(
		middleware.RequestID,
		server.logRequest,
		server.recoverPanic,
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		// Operations whose responses may be cached replace this header.
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.Compress(compressionLevel, "application/json"),
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		server.writeError(w, r, apperror.New(apperror.KindNotFound, "not_found", "no route has this path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		server.writeError(w, r, apperror.New(apperror.KindMethodNotAllowed, "method_not_allowed",
			"this path does not support method=%s", r.Method))
	})

	strictMiddlewares := []openapi.StrictMiddlewareFunc{attachHTTPRequest}
	handlers := openapi.NewStrictHandlerWithOptions(server, strictMiddlewares, openapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  server.writeDecodingError,
		ResponseErrorHandlerFunc: server.writeError,
	})
	openapi.HandlerWithOptions(handlers, openapi.ChiServerOptions{
		// With runs the middleware after routing, when the route pattern is known.
		BaseRouter:       router.With(server.enforceOperation(operations)),
		ErrorHandlerFunc: server.writeDecodingError,
	})
	return router, nil
}
