// Command dev runs the server with fake senders, demo data and test logins. It is never deployed.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"golang.org/x/crypto/bcrypt"

	"duvak/server/dev/fakes"
	"duvak/server/dev/seed"
	"duvak/server/internal/app"
	"duvak/server/internal/clock"
	"duvak/server/internal/config"
	"duvak/server/internal/push"
)

type options struct {
	listenAddr  string
	previewDir  string
	isTemporary bool
	isEmpty     bool
	isReset     bool
}

func main() {
	var opts options
	flag.StringVar(&opts.listenAddr, "listen", "127.0.0.1:8080", "address to listen on; port 0 selects a free port")
	flag.StringVar(&opts.previewDir, "preview-dir", "", "directory of an exported app preview to serve at /")
	flag.BoolVar(&opts.isTemporary, "temporary", false, "use a database and media directory that are deleted on exit")
	flag.BoolVar(&opts.isEmpty, "empty", false, "seed only the staff login")
	flag.BoolVar(&opts.isReset, "reset", false, "delete the development database and media, and seed them again")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, opts)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, opts options) (err error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", opts.listenAddr)
	if err != nil {
		return err
	}
	data, err := openStorage(ctx, opts)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, data.close(context.WithoutCancel(ctx))) }()

	settings, err := config.Load(map[string]string{
		"DATABASE_URL": data.databaseURL,
		"MEDIA_DIR":    data.mediaDir,
		"JWT_SECRET":   "development-only-secret-0123456789",
		"STUDIO_NAME":  "Stüdyo Lale",
		"STUDIO_PHONE": "+905550000099",
	})
	if err != nil {
		return err
	}
	messageSender, pushSender := &fakes.MessageSender{}, &fakes.PushSender{}
	deps := app.Dependencies{
		Store:            data.store,
		Logger:           slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Clock:            clock.System{},
		MessageSender:    messageSender,
		PushSender:       pushSender,
		PasswordHashCost: bcrypt.MinCost,
	}

	if data.isNew {
		seedOptions := seed.Options{
			IsEmpty: opts.isEmpty, PhotosDir: getPhotosDir(), Language: os.Getenv("DEV_SEED_LANGUAGE"),
		}
		if err := seed.Run(ctx, settings, deps, seedOptions); err != nil {
			data.isDisposable = true // Keeping it would skip the seed on the next start.
			return fmt.Errorf("seed demo data: %w", err)
		}
	}
	server, err := app.New(ctx, settings, deps)
	if err != nil {
		return err
	}

	messageSender.OnSend = func(message fakes.Message) {
		fmt.Printf("SMS to %s:\n%s\n", message.PhoneE164, message.Text)
	}
	pushSender.OnSend = func(message push.Message) {
		fmt.Printf("Push to %s: %s. %s\n", message.Token, message.Title, message.Body)
	}
	seed.PrintLogins(seed.Options{IsEmpty: opts.isEmpty})
	fmt.Printf("API listening on http://%s\n", listener.Addr())
	return server.Serve(ctx, listener, newHandler(server, messageSender, pushSender, opts.previewDir))
}

// getPhotosDir resolves DEV_PHOTOS_DIR against INIT_CWD, the directory in which npm was started,
// because this process runs in services/server.
func getPhotosDir() string {
	photosDir := os.Getenv("DEV_PHOTOS_DIR")
	if photosDir == "" || filepath.IsAbs(photosDir) {
		return photosDir
	}
	return filepath.Join(os.Getenv("INIT_CWD"), photosDir)
}
