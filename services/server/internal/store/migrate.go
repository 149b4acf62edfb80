package store

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
)

// Migrations holds the project's migration files under "migrations".
//
//go:embed migrations/*.sql
var Migrations embed.FS

// Migrate applies River's and the project's pending migrations.
func (s *Store) Migrate(ctx context.Context) error {
	riverMigrator, err := s.newRiverMigrator()
	if err != nil {
		return err
	}
	if _, err := riverMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}

	return s.runMigrator(func(migrator *migrate.Migrate) error {
		if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
			return wrapError(err, "apply migrations")
		}
		return nil
	})
}

// CheckSchema returns an error unless exactly this build's migrations are applied.
func (s *Store) CheckSchema(ctx context.Context) error {
	expectedVersion, err := getLatestSchemaVersion()
	if err != nil {
		return err
	}
	err = s.runMigrator(func(migrator *migrate.Migrate) error {
		version, isDirty, err := migrator.Version()
		switch {
		case err != nil && !errors.Is(err, migrate.ErrNilVersion):
			return fmt.Errorf("read schema version: %w", err)
		case version > expectedVersion:
			return fmt.Errorf("database schema is newer than this build: version=%d, expected=%d",
				version, expectedVersion)
		case version < expectedVersion || isDirty:
			return fmt.Errorf("database schema is outdated: version=%d, dirty=%t, expected=%d; run `duvak migrate`",
				version, isDirty, expectedVersion)
		}
		return nil
	})
	if err != nil {
		return err
	}

	riverMigrator, err := s.newRiverMigrator()
	if err != nil {
		return err
	}
	result, err := riverMigrator.Validate(ctx, nil)
	if err != nil {
		return fmt.Errorf("validate River schema: %w", err)
	}
	if !result.OK {
		return fmt.Errorf("job schema is outdated: %v; run `duvak migrate`", result.Messages)
	}
	return nil
}

func (s *Store) runMigrator(run func(*migrate.Migrate) error) error {
	sourceDriver, err := iofs.New(Migrations, "migrations")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	databaseDriver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(s.Pool), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open migration connection: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", sourceDriver, "pgx5", databaseDriver)
	if err != nil {
		return errors.Join(fmt.Errorf("create migrator: %w", err), databaseDriver.Close())
	}
	return errors.Join(run(migrator), databaseDriver.Close())
}

func (s *Store) newRiverMigrator() (*rivermigrate.Migrator[pgx.Tx], error) {
	migrator, err := rivermigrate.New(riverpgxv5.New(s.Pool),
		&rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	return migrator, wrapError(err, "create River migrator")
}

func getLatestSchemaVersion() (uint, error) {
	entries, err := fs.ReadDir(Migrations, "migrations")
	if err != nil {
		return 0, fmt.Errorf("list migrations: %w", err)
	}
	filename := entries[len(entries)-1].Name()
	migration, err := source.Parse(filename)
	if err != nil {
		return 0, fmt.Errorf("parse migration name: filename=%s: %w", filename, err)
	}
	return migration.Version, nil
}
