// Package testdb gives each test its own database on the PostgreSQL server at DATABASE_URL.
package testdb

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"duvak/server/dev/devdb"
	"duvak/server/internal/store"
)

// CreateMigrated returns the URL of a migrated database that is dropped when the test ends.
func CreateMigrated(t testing.TB) string {
	t.Helper()
	return createDatabase(t, func(server *devdb.Server, name string) error {
		return server.CreateMigratedDatabase(t.Context(), name)
	})
}

// CreateEmpty returns the URL of a database without tables that is dropped when the test ends.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return createDatabase(t, func(server *devdb.Server, name string) error {
		return server.CreateDatabase(t.Context(), name, "template0")
	})
}

// OpenStore returns a connection to databaseURL that is closed when the test ends.
func OpenStore(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	db, err := store.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

func createDatabase(t testing.TB, create func(server *devdb.Server, name string) error) string {
	t.Helper()
	server, err := devdb.Connect(t.Context())
	require.NoError(t, err)
	t.Cleanup(server.Close)

	name := devdb.NewTemporaryName()
	require.NoError(t, create(server, name))
	t.Cleanup(func() { require.NoError(t, server.DropDatabase(context.Background(), name)) })
	return server.GetDatabaseURL(name)
}
