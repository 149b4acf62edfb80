// Package devdb creates and drops the databases of the development entry and the tests, on a
// PostgreSQL server that is already running.
package devdb

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5"

	"duvak/server/internal/store"
)

// defaultServerURL is the local server on port 5432, as the current user.
const defaultServerURL = "postgres:///postgres"

// Server is an administrative connection to the PostgreSQL server at DATABASE_URL.
type Server struct {
	*store.Store
	url *url.URL
}

// Connect connects to the server at DATABASE_URL, or to the local one if that is unset.
func Connect(ctx context.Context) (*Server, error) {
	serverURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
	parsedURL, err := url.Parse(serverURL)
	if err != nil || parsedURL.Scheme == "" {
		return nil, fmt.Errorf("DATABASE_URL is not a URL of the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	db, err := store.Open(ctx, serverURL)
	if err != nil {
		return nil, err
	}
	return &Server{Store: db, url: parsedURL}, nil
}

// GetDatabaseURL returns the URL of the named database on this server.
func (s *Server) GetDatabaseURL(name string) string {
	databaseURL := *s.url
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// HasDatabase reports whether the named database exists.
func (s *Server) HasDatabase(ctx context.Context, name string) (bool, error) {
	var exists bool
	err := s.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists)
	if err != nil {
		return false, fmt.Errorf("look up database: name=%s: %w", name, err)
	}
	return exists, nil
}

// CreateDatabase creates the named database as a copy of templateName.
func (s *Server) CreateDatabase(ctx context.Context, name, templateName string) error {
	statement := fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s ENCODING 'UTF8'",
		pgx.Identifier{name}.Sanitize(), pgx.Identifier{templateName}.Sanitize())
	if _, err := s.Pool.Exec(ctx, statement); err != nil {
		return fmt.Errorf("create database; the role needs CREATEDB: name=%s: %w", name, err)
	}
	return nil
}

// DropDatabase drops the named database if it exists, and closes its connections.
func (s *Server) DropDatabase(ctx context.Context, name string) error {
	if _, err := s.Pool.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)"); err != nil {
		return fmt.Errorf("drop database: name=%s: %w", name, err)
	}
	return nil
}
