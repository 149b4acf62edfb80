// Package seed fills a new development database with demo data, through the real services.
package seed

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"duvak/server/dev/fakes"
	"duvak/server/internal/api"
	"duvak/server/internal/app"
	"duvak/server/internal/auth"
	"duvak/server/internal/config"
	"duvak/server/internal/store"
)

const (
	staffPhone = "0555 000 00 00"
	staffName  = "Lale Aydın"
	// loginPassword is the password of every seeded account.
	loginPassword = "duvak-demo"
)

// Options selects what is seeded.
type Options struct {
	// IsEmpty seeds only the staff login.
	IsEmpty bool
	// PhotosDir, if set, holds the photos that replace the drawn scenes.
	PhotosDir string
	// Language is that of the demo content: "tr", or "en" if empty.
	Language string
}

type seeder struct {
	services *api.Server
	store    *store.Store
	password auth.Password
	// clock is moved into the past so that the demo records have a history.
	clock        *fakes.Clock
	now          time.Time
	photoSources []photoSource
	language     string
	// optionIDByName is keyed by the English name of an album option.
	optionIDByName map[string]uuid.UUID
	// products has the order of demoProducts.
	products []store.Product
}

// Run seeds the database of deps. It wires its own server, with a clock that it can move.
func Run(ctx context.Context, settings config.Config, deps app.Dependencies, options Options) error {
	now := deps.Clock.Now().In(settings.Studio.TimeZone)
	clock := fakes.NewClock(now)
	deps.Clock, deps.MessageSender = clock, &fakes.MessageSender{}
	server, err := app.New(ctx, settings, deps)
	if err != nil {
		return err
	}
	password, err := server.Services.Auth.HashPassword(loginPassword)
	if err != nil {
		return err
	}
	if err := server.Services.Auth.CreateStaff(ctx, staffPhone, staffName, password); err != nil {
		return err
	}
	if options.IsEmpty {
		return nil
	}

	s := &seeder{
		services: server.Services, store: deps.Store, password: password, clock: clock, now: now,
		language: cmp.Or(options.Language, "en"),
	}
	if err := s.seedGuideNotes(ctx); err != nil {
		return err
	}
	if err := s.seedAlbumOptions(ctx); err != nil {
		return err
	}
	if s.photoSources, err = loadPhotoSources(options.PhotosDir); err != nil {
		return err
	}
	if err := s.seedProducts(ctx); err != nil {
		return err
	}
	for _, demo := range demoCouples {
		if err := s.seedCouple(ctx, demo); err != nil {
			return fmt.Errorf("seed couple: partner_names=%v: %w", demo.partnerNames, err)
		}
	}
	return nil
}

// PrintLogins prints the seeded logins on standard output.
func PrintLogins(options Options) {
	fmt.Printf("Test logins, all with the password %s\n  %s  Staff\n", loginPassword, staffPhone)
	if options.IsEmpty {
		return
	}
	for _, demo := range demoCouples {
		fmt.Printf("  %s  %-14s %s\n", demo.phone, strings.Join(demo.partnerNames, " & "), demo.stage)
	}
}
