package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"

	"github.com/spf13/cobra"

	"duvak/server/internal/app"
	"duvak/server/internal/auth"
	"duvak/server/internal/clock"
	"duvak/server/internal/config"
	"duvak/server/internal/push"
	"duvak/server/internal/sms"
	"duvak/server/internal/store"
)

func newServeCommand(environment map[string]string) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run background jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load(environment)
			if err != nil {
				return err
			}
			logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil))
			return runWithStore(command.Context(), environment, func(db *store.Store) error {
				return runServer(command.Context(), settings, db, logger)
			})
		},
	}
}

func runServer(ctx context.Context, settings config.Config, db *store.Store, logger *slog.Logger) error {
	messageSender, err := sms.NewSender(settings.SMSGateway)
	if err != nil {
		return err
	}
	var pushSender push.Sender
	if settings.PushGateway.URL != "" {
		pushSender = push.GorushSender{Settings: settings.PushGateway}
	}

	server, err := app.New(ctx, settings, app.Dependencies{
		Store:            db,
		Logger:           logger,
		Clock:            clock.System{},
		MessageSender:    messageSender,
		PushSender:       pushSender,
		PasswordHashCost: auth.ProductionHashCost,
	})
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddr)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDR: %w", err)
	}
	return server.Serve(ctx, listener, server.Router)
}
