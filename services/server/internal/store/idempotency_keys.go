package store

import (
	"context"

	"github.com/google/uuid"
)

// IdempotencyClaim is the first request that used a key, and the record that it created.
type IdempotencyClaim struct {
	RequestSHA256 []byte
	RecordID      uuid.UUID
}

// ClaimIdempotencyKey stores claim unless the account has used key, and returns the stored claim.
// It waits for a concurrent transaction that has claimed the same key.
func (tx *Tx) ClaimIdempotencyKey(ctx context.Context, accountID uuid.UUID, key string, claim IdempotencyClaim) (IdempotencyClaim, error) {
	// DO NOTHING would return no row for a used key.
	stored, err := queryRow[IdempotencyClaim](ctx, tx.db, `
		INSERT INTO idempotency_keys (account_id, key, request_sha256, record_id) VALUES ($1, $2, $3, $4)
		ON CONFLICT (account_id, key) DO UPDATE SET key = $2
		RETURNING request_sha256, record_id`,
		accountID, key, claim.RequestSHA256, claim.RecordID)
	return stored, wrapError(err, "claim idempotency key: account_id=%s", accountID)
}
