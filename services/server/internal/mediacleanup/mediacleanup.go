// Package mediacleanup deletes the files of deleted rows, also if the process crashes after the
// commit.
package mediacleanup

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"duvak/server/internal/media"
	"duvak/server/internal/store"
)

// Deletion is the job that deletes files of one owner. The zero value deletes nothing.
type Deletion struct {
	OwnerID  uuid.UUID   `json:"owner_id"`
	MediaIDs []uuid.UUID `json:"media_ids,omitempty"`
	// IncludesAllMedia deletes every file of the owner.
	IncludesAllMedia bool `json:"includes_all_media,omitempty"`
}

// Kind implements river.JobArgs.
func (Deletion) Kind() string { return "media_deletion" }

// Service deletes files from the media library.
type Service struct {
	Store   *store.Store
	Logger  *slog.Logger
	Library *media.Library
	Jobs    *river.Client[pgx.Tx]
}

// RunInTransaction runs change, which records in deletion the files that it leaves without a row.
// They are deleted after the commit and before the call returns. A job in the same transaction
// repeats the deletion, which covers a crash or an I/O failure.
func (s *Service) RunInTransaction(ctx context.Context, change func(tx *store.Tx, deletion *Deletion) error) error {
	var deletion Deletion
	err := s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		if err := change(tx, &deletion); err != nil {
			return err
		}
		if len(deletion.MediaIDs) == 0 && !deletion.IncludesAllMedia {
			return nil
		}
		if _, err := s.Jobs.InsertTx(ctx, tx.Conn, deletion, nil); err != nil {
			return fmt.Errorf("insert media deletion job: owner_id=%s: %w", deletion.OwnerID, err)
		}
		return nil
	})
	if err == nil {
		s.DeleteFiles(ctx, deletion)
	}
	return err
}

// DeleteFiles makes one attempt at deletion. No row references the files, so a failure is logged
// and not returned.
func (s *Service) DeleteFiles(ctx context.Context, deletion Deletion) {
	if err := s.applyDeletion(deletion); err != nil {
		s.Logger.ErrorContext(ctx, "media not deleted", "owner_id", deletion.OwnerID, "error", err)
	}
}

// RunDeletionJob works a Deletion job.
func (s *Service) RunDeletionJob(_ context.Context, job *river.Job[Deletion]) error {
	return s.applyDeletion(job.Args)
}

func (s *Service) applyDeletion(deletion Deletion) (err error) {
	if deletion.IncludesAllMedia {
		return s.Library.DeleteOwner(deletion.OwnerID)
	}
	for _, mediaID := range deletion.MediaIDs {
		err = errors.Join(err, s.Library.Delete(media.Key{OwnerID: deletion.OwnerID, MediaID: mediaID}))
	}
	return err
}
