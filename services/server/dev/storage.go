package main

import (
	"context"
	"errors"
	"os"
	"path/filepath"

	"duvak/server/dev/devdb"
	"duvak/server/internal/store"
)

const (
	persistentDatabaseName = "duvak_dev"
	persistentMediaDir     = ".data/media"
)

// storage is the database and media directory of one development server.
type storage struct {
	server       *devdb.Server
	store        *store.Store
	databaseName string
	databaseURL  string
	mediaDir     string
	// isNew is true if the database was created by this run.
	isNew bool
	// isDisposable makes close delete the database and the media directory.
	isDisposable bool
}

func openStorage(ctx context.Context, opts options) (*storage, error) {
	server, err := devdb.Connect(ctx)
	if err != nil {
		return nil, err
	}
	data := &storage{server: server, databaseName: persistentDatabaseName, mediaDir: persistentMediaDir}
	if opts.isTemporary {
		data.databaseName = devdb.NewTemporaryName()
		data.mediaDir = filepath.Join(os.TempDir(), data.databaseName)
		data.isDisposable = true
	}
	data.databaseURL = server.GetDatabaseURL(data.databaseName)

	exists, err := server.HasDatabase(ctx, data.databaseName)
	if err != nil {
		return nil, err
	}
	if data.isNew = !exists || opts.isReset; data.isNew {
		if err := data.deleteAll(ctx); err != nil {
			return nil, err
		}
		if err := server.CreateMigratedDatabase(ctx, data.databaseName); err != nil {
			return nil, err
		}
	}

	if data.store, err = store.Open(ctx, data.databaseURL); err != nil {
		return nil, err
	}
	return data, data.store.Migrate(ctx)
}

func (s *storage) deleteAll(ctx context.Context) error {
	return errors.Join(s.server.DropDatabase(ctx, s.databaseName), os.RemoveAll(s.mediaDir))
}

func (s *storage) close(ctx context.Context) error {
	defer s.server.Close()
	s.store.Close()
	if s.isDisposable {
		return s.deleteAll(ctx)
	}
	return nil
}
