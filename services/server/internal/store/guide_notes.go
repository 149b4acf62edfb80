package store

import (
	"context"

	"github.com/google/uuid"
)

// GuideNoteDetails holds the columns of guide_notes that staff enter.
type GuideNoteDetails struct {
	Title        string
	BodyMarkdown string
}

// GuideNote is a row of guide_notes.
type GuideNote struct {
	GuideNoteDetails
	ID       uuid.UUID
	Position int
}

const guideNoteColumns = `id, title, body_markdown, position`

// ListGuideNotes returns every note in order.
func (q Queries) ListGuideNotes(ctx context.Context) ([]GuideNote, error) {
	notes, err := queryRows[GuideNote](ctx, q.db, `SELECT `+guideNoteColumns+` FROM guide_notes ORDER BY position, id`)
	return notes, wrapError(err, "list guide notes")
}

// InsertGuideNote stores a note after the others.
func (q Queries) InsertGuideNote(ctx context.Context, details GuideNoteDetails) (GuideNote, error) {
	note, err := queryRow[GuideNote](ctx, q.db, `
		INSERT INTO guide_notes (id, title, body_markdown, position)
		VALUES ($1, $2, $3, (SELECT coalesce(max(position), 0) + 1 FROM guide_notes))
		RETURNING `+guideNoteColumns,
		NewID(), details.Title, details.BodyMarkdown)
	return note, wrapError(err, "insert guide note")
}

// UpdateGuideNote replaces a note's details.
func (q Queries) UpdateGuideNote(ctx context.Context, noteID uuid.UUID, details GuideNoteDetails) (GuideNote, error) {
	note, err := queryRow[GuideNote](ctx, q.db,
		`UPDATE guide_notes SET title = $2, body_markdown = $3 WHERE id = $1 RETURNING `+guideNoteColumns,
		noteID, details.Title, details.BodyMarkdown)
	return note, wrapError(err, "update guide note: note_id=%s", noteID)
}

// DeleteGuideNote deletes one note.
func (q Queries) DeleteGuideNote(ctx context.Context, noteID uuid.UUID) error {
	err := execOnRow(ctx, q.db, `DELETE FROM guide_notes WHERE id = $1`, noteID)
	return wrapError(err, "delete guide note: note_id=%s", noteID)
}

// LockGuideNotes returns every note, and blocks other writes to them until the transaction ends.
func (tx *Tx) LockGuideNotes(ctx context.Context) ([]GuideNote, error) {
	if _, err := tx.db.Exec(ctx, `LOCK TABLE guide_notes IN SHARE ROW EXCLUSIVE MODE`); err != nil {
		return nil, wrapError(err, "lock guide notes")
	}
	return tx.ListGuideNotes(ctx)
}

// UpdateGuideNotePositions numbers the locked notes in the order of noteIDs, which must name all.
func (tx *Tx) UpdateGuideNotePositions(ctx context.Context, noteIDs []uuid.UUID) error {
	_, err := tx.db.Exec(ctx, `UPDATE guide_notes SET position = array_position($1::uuid[], id)`, noteIDs)
	return wrapError(err, "update guide note positions: note_count=%d", len(noteIDs))
}
