package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 30 * time.Second
)

// Serve runs the jobs and serves handler, which is a.Router or a wrapper of it. When ctx is
// cancelled, it stops accepting connections, closes the event sockets, and waits for running
// requests and jobs.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	// Cancelling River's start context would abort running jobs instead of awaiting them.
	if err := a.jobRunner.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start job runner: %w", err)
	}

	// http.Server.Shutdown neither closes WebSockets nor waits for them; the hub does both.
	hubCtx, stopHub := context.WithCancel(ctx)
	var hub sync.WaitGroup
	hub.Go(func() { a.Services.Events.Run(hubCtx) })
	defer hub.Wait()
	defer stopHub()

	// Body and response timeouts are set per operation, by the router.
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	a.logger.InfoContext(ctx, "server started", "address", listener.Addr().String())

	var serveErr error
	select {
	case serveErr = <-serveResult:
	case <-ctx.Done():
	}

	a.logger.InfoContext(ctx, "server stopping", "timeout", shutdownTimeout.String())
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return errors.Join(serveErr, server.Shutdown(shutdownCtx), a.jobRunner.Stop(shutdownCtx))
}
