package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// MessagePhoto is a photo that a message refers to.
type MessagePhoto struct {
	PhotoSummary
	Filename string
}

// Message is a row of messages.
type Message struct {
	ID             uuid.UUID
	ThreadID       uuid.UUID
	AuthorRole     Role
	StaffName      *string
	Text           string
	PhotoIDs       []uuid.UUID
	SentAt         time.Time
	IdempotencyKey *string
	// Photos holds the photos of PhotoIDs that still exist, in that order.
	Photos []MessagePhoto
}

const selectMessages = `
	SELECT id, thread_id, author_role, staff_name, text, photo_ids, sent_at, idempotency_key,
		(SELECT json_agg(photo ORDER BY array_position(photo_ids, photo.id)) FROM (
			SELECT ` + photoSummaryColumns + `, filename FROM photos WHERE photos.id = ANY (photo_ids)
		) AS photo) AS photos
	FROM messages`

// InsertMessage appends message to a thread of a locked couple. It returns apperror.ErrNotFound
// unless message.PhotoIDs are distinct published photos of that couple.
func (tx *Tx) InsertMessage(ctx context.Context, coupleID uuid.UUID, message Message) error {
	err := execOnRow(ctx, tx.db, `
		INSERT INTO messages
			(id, thread_id, author_role, staff_name, text, photo_ids, sent_at, idempotency_key)
		SELECT $1, $2, $3, $4, $5, coalesce($6::uuid[], '{}'), $7, $8
		WHERE coalesce(cardinality($6), 0) =
			(SELECT count(*) FROM photos WHERE id = ANY ($6) AND couple_id = $9 AND is_published)`,
		message.ID, message.ThreadID, message.AuthorRole, message.StaffName, message.Text,
		message.PhotoIDs, message.SentAt, message.IdempotencyKey, coupleID)
	return wrapError(err, "insert message: thread_id=%s", message.ThreadID)
}

// GetMessage returns one message.
func (q Queries) GetMessage(ctx context.Context, messageID uuid.UUID) (Message, error) {
	message, err := queryRow[Message](ctx, q.db, selectMessages+` WHERE id = $1`, messageID)
	return message, wrapError(err, "get message: message_id=%s", messageID)
}

// ListMessages returns a thread's messages, oldest first.
func (q Queries) ListMessages(ctx context.Context, threadID uuid.UUID) ([]Message, error) {
	messages, err := queryRows[Message](ctx, q.db,
		selectMessages+` WHERE thread_id = $1 ORDER BY sequence_number`, threadID)
	return messages, wrapError(err, "list messages: thread_id=%s", threadID)
}
