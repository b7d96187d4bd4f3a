// Package idempotency makes a write safe to retry after its response was lost.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

const keyLifetime = 7 * 24 * time.Hour

var ErrKeyReused = apperror.New(apperror.KindInvalid, "idempotency_key_reused")

// Request identifies one attempt at a write.
type Request struct {
	// Caller scopes Key, so that one caller cannot read another's result.
	Caller string
	Key    string
	// Payload holds every parameter of the write. Only its hash is stored.
	Payload any
}

// RunOnce runs write in a transaction and stores its result with the key. A retry gets the stored
// result, another payload gets ErrKeyReused, and a failed write consumes no key. The result outlives a
// client's data deletion request, so it should hold IDs and no personal data or token.
func RunOnce[T any](ctx context.Context, db *database.DB, request Request, write func(tx *database.Tx) (T, error)) (T, error) {
	return database.QueryInTx(ctx, db, func(tx *database.Tx) (result T, err error) {
		storedResult, err := claimKey(ctx, tx, request)
		if err != nil {
			return result, err
		}
		if storedResult != nil {
			err = json.Unmarshal(storedResult, &result)
			return result, err
		}
		if result, err = write(tx); err != nil {
			return result, err
		}
		encodedResult, err := json.Marshal(result)
		if err != nil {
			return result, fmt.Errorf("encode idempotent result: %w", err)
		}
		return result, tx.SetIdempotentResult(ctx, store.SetIdempotentResultParams{Caller: request.Caller, Key: request.Key, Result: encodedResult})
	})
}

// claimKey returns the result stored for the request's key, or nil if the key is new.
func claimKey(ctx context.Context, tx *database.Tx, request Request) ([]byte, error) {
	payload, err := json.Marshal(request.Payload)
	if err != nil {
		return nil, fmt.Errorf("encode idempotent payload: %w", err)
	}
	requestHash := sha256.Sum256(payload)
	claim, err := tx.ClaimIdempotencyKey(ctx, store.ClaimIdempotencyKeyParams{
		Caller: request.Caller, Key: request.Key, RequestHash: requestHash[:], ExpiresAt: tx.Now.Add(keyLifetime),
	})
	if err != nil {
		return nil, fmt.Errorf("claim idempotency key: %w", err)
	}
	if !bytes.Equal(claim.RequestHash, requestHash[:]) {
		return nil, ErrKeyReused
	}
	return claim.Result, nil
}
