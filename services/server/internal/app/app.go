// Package app wires the server. The production entry, the development entry and the tests all run
// this wiring, and differ only in the Dependencies that they pass.
package app

import (
	"context"
	"errors"
	"log/slog"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"duvak/server/internal/albums"
	"duvak/server/internal/api"
	"duvak/server/internal/auth"
	"duvak/server/internal/clock"
	"duvak/server/internal/config"
	"duvak/server/internal/couples"
	"duvak/server/internal/deliverylinks"
	"duvak/server/internal/events"
	"duvak/server/internal/guidenotes"
	"duvak/server/internal/media"
	"duvak/server/internal/mediacleanup"
	"duvak/server/internal/notifications"
	"duvak/server/internal/photos"
	"duvak/server/internal/push"
	"duvak/server/internal/shop"
	"duvak/server/internal/sms"
	"duvak/server/internal/songs"
	"duvak/server/internal/store"
	"duvak/server/internal/threads"
)

// Dependencies holds what differs between production, development and tests.
type Dependencies struct {
	Store            *store.Store
	Logger           *slog.Logger
	Clock            clock.Clock
	MessageSender    sms.MessageSender
	PasswordHashCost int
	// PushSender is nil if notifications are in-app only.
	PushSender push.Sender
}

// App is a wired server.
type App struct {
	Services *api.Server
	Router   chi.Router

	logger    *slog.Logger
	jobRunner *river.Client[pgx.Tx]
}

// New wires the server. It refuses a database whose schema is not this build's.
func New(ctx context.Context, settings config.Config, deps Dependencies) (*App, error) {
	if err := deps.Store.CheckSchema(ctx); err != nil {
		return nil, err
	}
	library, err := media.NewLibrary(settings.MediaDir, settings.Studio.TimeZone)
	if err != nil {
		return nil, err
	}

	mediaCleanup := &mediacleanup.Service{Store: deps.Store, Logger: deps.Logger, Library: library}
	services := newServices(settings, deps, library, mediaCleanup)
	router, err := api.NewRouter(services)
	if err != nil {
		return nil, err
	}
	jobRunner, err := newJobRunner(settings.Studio, deps, services, mediaCleanup)
	if err != nil {
		return nil, err
	}
	// The runner needs the services as workers, so it cannot be passed to their constructor.
	services.Notifications.Jobs = jobRunner
	mediaCleanup.Jobs = jobRunner
	return &App{Services: services, Router: router, logger: deps.Logger, jobRunner: jobRunner}, nil
}

func newServices(settings config.Config, deps Dependencies, library *media.Library, mediaCleanup *mediacleanup.Service) *api.Server {
	authService := &auth.Service{
		Store:     deps.Store,
		Clock:     deps.Clock,
		JWTSecret: []byte(settings.JWTSecret),
		HashCost:  deps.PasswordHashCost,
	}
	notificationService := &notifications.Service{Store: deps.Store, Clock: deps.Clock, PushSender: deps.PushSender}

	return &api.Server{
		Logger: deps.Logger,
		Clock:  deps.Clock,
		Studio: settings.Studio,
		CheckHealth: func(ctx context.Context) error {
			return errors.Join(deps.Store.Pool.Ping(ctx), library.CheckWritable())
		},
		Auth:          authService,
		Notifications: notificationService,
		Events:        events.NewHub(deps.Store, deps.Logger),
		Threads:       &threads.Service{Store: deps.Store, Clock: deps.Clock, Notifications: notificationService},
		Couples: &couples.Service{
			Store:         deps.Store,
			Clock:         deps.Clock,
			Logger:        deps.Logger,
			Studio:        settings.Studio,
			Auth:          authService,
			MessageSender: deps.MessageSender,
			MediaCleanup:  mediaCleanup,
			Notifications: notificationService,
		},
		Albums:     &albums.Service{Store: deps.Store, Clock: deps.Clock, Notifications: notificationService},
		Songs:      &songs.Service{Store: deps.Store},
		GuideNotes: &guidenotes.Service{Store: deps.Store},
		DeliveryLinks: &deliverylinks.Service{
			Store:         deps.Store,
			Clock:         deps.Clock,
			TimeZone:      settings.Studio.TimeZone,
			Notifications: notificationService,
		},
		Shop: &shop.Service{
			Store:         deps.Store,
			Clock:         deps.Clock,
			Logger:        deps.Logger,
			Library:       library,
			MediaCleanup:  mediaCleanup,
			Notifications: notificationService,
		},
		Photos: &photos.Service{
			Store:         deps.Store,
			Clock:         deps.Clock,
			Library:       library,
			MediaCleanup:  mediaCleanup,
			Notifications: notificationService,
		},
	}
}
