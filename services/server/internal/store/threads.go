package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// ThreadStatus is whose turn it is in a thread.
type ThreadStatus string

// The states of a thread.
const (
	ThreadOpen     ThreadStatus = "open"
	ThreadAnswered ThreadStatus = "answered"
	ThreadClosed   ThreadStatus = "closed"
)

// Thread is a row of threads with its couple's names and its latest message.
type Thread struct {
	ID            uuid.UUID
	CoupleID      uuid.UUID
	Category      string
	Status        ThreadStatus
	LastMessageAt time.Time
	// WaitingSince is nil unless the thread is open.
	WaitingSince *time.Time
	// UnreadReplyCount is the number of staff replies that the couple has not read.
	UnreadReplyCount int

	PartnerNames   []string
	LastAuthorRole Role
	// LastTextPreview holds at most 200 characters.
	LastTextPreview string
	LastPhotoCount  int
}

const selectThreads = `
	SELECT threads.id, couple_id, category, status, last_message_at, waiting_since,
		unread_reply_count, partner_names, last_message.*
	FROM threads JOIN couples ON couples.id = threads.couple_id,
	LATERAL (
		SELECT author_role AS last_author_role, left(text, 200) AS last_text_preview,
			cardinality(photo_ids) AS last_photo_count
		FROM messages WHERE thread_id = threads.id ORDER BY sequence_number DESC LIMIT 1
	) AS last_message`

// latestThreadsFirst completes a WHERE clause. $2 and $3 are the cursor, and $4 is the limit.
const latestThreadsFirst = `
	AND (last_message_at, threads.id) < (coalesce($2::timestamptz, 'infinity'), $3)
	ORDER BY last_message_at DESC, threads.id DESC LIMIT $4`

// SaveThread inserts a thread of a locked couple, or replaces the state of the thread with its id.
func (tx *Tx) SaveThread(ctx context.Context, thread Thread) error {
	_, err := tx.db.Exec(ctx, `
		INSERT INTO threads
			(id, couple_id, category, status, last_message_at, waiting_since, unread_reply_count)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (id) DO UPDATE
		SET status = $4, last_message_at = $5, waiting_since = $6, unread_reply_count = $7`,
		thread.ID, thread.CoupleID, thread.Category, thread.Status, thread.LastMessageAt,
		thread.WaitingSince, thread.UnreadReplyCount)
	return wrapError(err, "save thread: thread_id=%s", thread.ID)
}

// GetThread returns one thread that is visible in scope.
func (q Queries) GetThread(ctx context.Context, scope Scope, threadID uuid.UUID) (Thread, error) {
	thread, err := queryRow[Thread](ctx, q.db, selectThreads+`
		WHERE threads.id = $1 AND couple_id = coalesce($2, couple_id)`,
		threadID, scope.CoupleID)
	return thread, wrapError(err, "get thread: thread_id=%s", threadID)
}

// LockThread locks the couple that owns a thread in scope, and returns the thread as of that lock.
func (tx *Tx) LockThread(ctx context.Context, scope Scope, threadID uuid.UUID) (Thread, error) {
	err := execOnRow(ctx, tx.db, `
		SELECT FROM couples
		WHERE id = (SELECT couple_id FROM threads WHERE id = $1) AND id = coalesce($2, id)
		FOR NO KEY UPDATE`,
		threadID, scope.CoupleID)
	if err != nil {
		return Thread{}, wrapError(err, "lock thread: thread_id=%s", threadID)
	}
	return tx.GetThread(ctx, scope, threadID)
}

// ListCoupleThreads returns a couple's threads, latest message first.
func (q Queries) ListCoupleThreads(ctx context.Context, coupleID uuid.UUID, request PageRequest) (Page[Thread], error) {
	return q.listThreads(ctx, ` WHERE couple_id = $1`+latestThreadsFirst, coupleID, request, getLastMessageKey)
}

// ListThreadsByStatus returns open threads longest waiting first, and others latest message first.
func (q Queries) ListThreadsByStatus(ctx context.Context, status ThreadStatus, request PageRequest) (Page[Thread], error) {
	if status != ThreadOpen {
		return q.listThreads(ctx, ` WHERE status = $1`+latestThreadsFirst, status, request, getLastMessageKey)
	}
	return q.listThreads(ctx, `
		WHERE status = $1 AND (waiting_since, threads.id) > (coalesce($2::timestamptz, '-infinity'), $3)
		ORDER BY waiting_since, threads.id LIMIT $4`,
		status, request, func(thread Thread) timeSortKey { return timeSortKey{thread.WaitingSince, thread.ID} })
}

func (q Queries) listThreads(ctx context.Context, clauses string, filterValue any, request PageRequest, getKey func(Thread) timeSortKey) (Page[Thread], error) {
	key, err := decodeCursor[timeSortKey](request.Cursor)
	if err != nil {
		return Page[Thread]{}, err
	}
	threads, err := queryRows[Thread](ctx, q.db, selectThreads+clauses, filterValue, key.Time, key.ID, request.Limit+1)
	if err != nil {
		return Page[Thread]{}, wrapError(err, "list threads: filter=%v", filterValue)
	}
	return buildPage(threads, request.Limit, getKey)
}

func getLastMessageKey(thread Thread) timeSortKey {
	return timeSortKey{&thread.LastMessageAt, thread.ID}
}
