// Package guidenotes implements the shoot guide, which all couples share.
package guidenotes

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/store"
)

// Service manages guide notes.
type Service struct {
	Store *store.Store
}

// ListNotes returns every note in order.
func (s *Service) ListNotes(ctx context.Context) ([]store.GuideNote, error) {
	return s.Store.ListGuideNotes(ctx)
}

// CreateNote adds a note at the end.
func (s *Service) CreateNote(ctx context.Context, details store.GuideNoteDetails) (store.GuideNote, error) {
	return s.Store.InsertGuideNote(ctx, details)
}

// UpdateNote replaces a note's title and text.
func (s *Service) UpdateNote(ctx context.Context, noteID uuid.UUID, details store.GuideNoteDetails) (store.GuideNote, error) {
	return s.Store.UpdateGuideNote(ctx, noteID, details)
}

// DeleteNote deletes one note.
func (s *Service) DeleteNote(ctx context.Context, noteID uuid.UUID) error {
	return s.Store.DeleteGuideNote(ctx, noteID)
}

// ReorderNotes puts the notes in the order of noteIDs and returns them. It returns
// guide_notes_changed unless noteIDs names every note once.
func (s *Service) ReorderNotes(ctx context.Context, noteIDs []uuid.UUID) ([]store.GuideNote, error) {
	err := s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		notes, err := tx.LockGuideNotes(ctx)
		if err != nil {
			return err
		}
		isOmitted := func(note store.GuideNote) bool { return !slices.Contains(noteIDs, note.ID) }
		if len(noteIDs) != len(notes) || slices.ContainsFunc(notes, isOmitted) {
			return apperror.NewConflict("guide_notes_changed", "noteIds must name each of the %d notes once", len(notes))
		}
		return tx.UpdateGuideNotePositions(ctx, noteIDs)
	})
	if err != nil {
		return nil, err
	}
	return s.ListNotes(ctx)
}
