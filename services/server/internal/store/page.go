package store

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
)

// PageRequest selects at most Limit records after Cursor. An empty Cursor selects the first page.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// timeSortKey is the cursor of a list that is ordered by a time and an id. Time is nil at the start.
type timeSortKey struct {
	Time *time.Time
	ID   uuid.UUID
}

// decodeCursor returns the sort key in cursor, or the zero Key if cursor is empty.
func decodeCursor[Key any](cursor string) (Key, error) {
	var key Key
	if cursor == "" {
		return key, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err == nil {
		err = json.Unmarshal(encodedKey, &key)
	}
	if err != nil {
		return key, apperror.NewInvalid("cursor", "validation_failed",
			"cursor is not a nextCursor value of this list")
	}
	return key, nil
}

// buildPage makes a page from records that were queried with LIMIT limit + 1. The extra record
// shows that another page exists.
func buildPage[T, Key any](records []T, limit int, getKey func(T) Key) (Page[T], error) {
	if len(records) <= limit {
		return Page[T]{Items: records}, nil
	}
	encodedKey, err := json.Marshal(getKey(records[limit-1]))
	if err != nil {
		return Page[T]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[T]{
		Items:      records[:limit],
		NextCursor: new(base64.RawURLEncoding.EncodeToString(encodedKey)),
	}, nil
}
