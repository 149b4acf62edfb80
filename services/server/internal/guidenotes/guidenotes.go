// Package guidenotes implements the shoot guide, which all couples share.
package guidenotes

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/events"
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
	return events.ChangeSharedContent(ctx, s.Store, events.TypeGuideNotes, func(tx *store.Tx) (store.GuideNote, error) {
		return tx.InsertGuideNote(ctx, details)
	})
}

// UpdateNote replaces a note's title and text.
func (s *Service) UpdateNote(ctx context.Context, noteID uuid.UUID, details store.GuideNoteDetails) (store.GuideNote, error) {
	return events.ChangeSharedContent(ctx, s.Store, events.TypeGuideNotes, func(tx *store.Tx) (store.GuideNote, error) {
		return tx.UpdateGuideNote(ctx, noteID, details)
	})
}

// DeleteNote deletes one note.
func (s *Service) DeleteNote(ctx context.Context, noteID uuid.UUID) error {
	_, err := events.ChangeSharedContent(ctx, s.Store, events.TypeGuideNotes, func(tx *store.Tx) (struct{}, error) {
		return struct{}{}, tx.DeleteGuideNote(ctx, noteID)
	})
	return err
}

// ReorderNotes puts the notes in the order of noteIDs and returns them. It returns
// guide_notes_changed unless noteIDs names every note once.
func (s *Service) ReorderNotes(ctx context.Context, noteIDs []uuid.UUID) ([]store.GuideNote, error) {
	return events.ChangeSharedContent(ctx, s.Store, events.TypeGuideNotes, func(tx *store.Tx) ([]store.GuideNote, error) {
		notes, err := tx.LockGuideNotes(ctx)
		if err != nil {
			return nil, err
		}
		isOmitted := func(note store.GuideNote) bool { return !slices.Contains(noteIDs, note.ID) }
		if len(noteIDs) != len(notes) || slices.ContainsFunc(notes, isOmitted) {
			return nil, apperror.NewConflict("guide_notes_changed", "noteIds must name each of the %d notes once", len(notes))
		}
		if err := tx.UpdateGuideNotePositions(ctx, noteIDs); err != nil {
			return nil, err
		}
		return tx.ListGuideNotes(ctx)
	})
}
