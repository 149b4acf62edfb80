// Package idempotency makes a request that creates a record safe to repeat.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/store"
)

var errKeyReused = apperror.NewConflict("idempotency_key_reused",
	"Idempotency-Key was already used for a different request")

// Request is one attempt to create a record.
type Request struct {
	AccountID uuid.UUID
	// Key is the Idempotency-Key header. Without one, every attempt creates a record.
	Key *string
	// Content is the operation's name and its input. Attempts are compared by its JSON encoding.
	Content []any
}

// CreateOnce calls create with a new id and returns that id. If an equal request has committed, it
// returns the id of that request instead. The key is stored in tx, so a rollback releases it.
func CreateOnce(ctx context.Context, tx *store.Tx, request Request, create func(recordID uuid.UUID) error) (uuid.UUID, error) {
	recordID := store.NewID()
	if request.Key == nil {
		return recordID, create(recordID)
	}
	encodedContent, err := json.Marshal(request.Content)
	if err != nil {
		return uuid.Nil, fmt.Errorf("encode request content: %w", err)
	}
	checksum := sha256.Sum256(encodedContent)

	claim, err := tx.ClaimIdempotencyKey(ctx, request.AccountID, *request.Key,
		store.IdempotencyClaim{RequestSHA256: checksum[:], RecordID: recordID})
	switch {
	case err != nil:
		return uuid.Nil, err
	case claim.RecordID == recordID:
		return recordID, create(recordID)
	case !bytes.Equal(claim.RequestSHA256, checksum[:]):
		return uuid.Nil, errKeyReused
	}
	return claim.RecordID, nil
}
