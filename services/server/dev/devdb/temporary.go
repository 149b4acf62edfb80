package devdb

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"strings"

	"github.com/jackc/pgx/v5"

	"duvak/server/internal/store"
)

// NewTemporaryName returns a random database name.
func NewTemporaryName() string {
	return "duvak_test_" + strings.ToLower(rand.Text())
}

// CreateMigratedDatabase creates the named database as a copy of a migrated template, which is
// faster than migrating it. The template is created on first use and kept.
func (s *Server) CreateMigratedDatabase(ctx context.Context, name string) error {
	templateName, err := getTemplateName()
	if err != nil {
		return err
	}
	// The advisory lock serializes processes that would create the same template.
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext($1))`, templateName); err != nil {
			return err
		}
		return s.ensureTemplate(ctx, templateName)
	})
	if err != nil {
		return fmt.Errorf("prepare template database: name=%s: %w", templateName, err)
	}
	return s.CreateDatabase(ctx, name, templateName)
}

func (s *Server) ensureTemplate(ctx context.Context, templateName string) error {
	if exists, err := s.HasDatabase(ctx, templateName); exists || err != nil {
		return err
	}
	// Renaming after the migration keeps an interrupted run from leaving a partial template.
	draftName := NewTemporaryName()
	if err := s.CreateDatabase(ctx, draftName, "template0"); err != nil {
		return err
	}
	db, err := store.Open(ctx, s.GetDatabaseURL(draftName))
	if err != nil {
		return err
	}
	err = db.Migrate(ctx)
	db.Close()
	if err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx, "ALTER DATABASE "+draftName+" RENAME TO "+templateName)
	return err
}

// getTemplateName derives the name from the migrations, so a changed schema gets a new template.
func getTemplateName() (string, error) {
	paths, err := fs.Glob(store.Migrations, "migrations/*.up.sql")
	if err != nil {
		return "", fmt.Errorf("list migrations: %w", err)
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := store.Migrations.ReadFile(path)
		if err != nil {
			return "", fmt.Errorf("read migration: path=%s: %w", path, err)
		}
		hash.Write(content)
	}
	return fmt.Sprintf("duvak_template_%x", hash.Sum(nil)[:8]), nil
}
