package auth

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"

	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeFailures = 5
)

// CodeTarget binds a one-time code to a normalized address and to one purpose.
type CodeTarget struct {
	Address string
	Purpose string
}

// RequestCode applies the rate limits, invalidates the target's earlier code and calls queueMessage in
// the same transaction. The code itself is created at send time, by IssueCode.
func RequestCode(ctx context.Context, db *database.DB, requester Requester, target CodeTarget, queueMessage func(tx *database.Tx, codeID uuid.UUID) error) error {
	if err := codesPerIPAddress.Consume(ctx, db, requester.IPAddress); err != nil {
		return err
	}
	if err := codesPerAddress.Consume(ctx, db, target.Address); err != nil {
		return err
	}
	return db.RunInTx(ctx, func(tx *database.Tx) error {
		codeID, err := tx.ReplaceCode(ctx, store.ReplaceCodeParams{Address: target.Address, Purpose: target.Purpose, ExpiresAt: tx.Now.Add(codeLifetime)})
		if err != nil {
			return fmt.Errorf("replace %s code: %w", target.Purpose, err)
		}
		return queueMessage(tx, codeID)
	})
}

// IssueCode creates the digits of a requested code and stores their hash. The error satisfies
// database.IsNotFound if the request has expired or was replaced.
func IssueCode(ctx context.Context, db *database.DB, codeID uuid.UUID) (code, address string, err error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", "", fmt.Errorf("generate code: %w", err)
	}
	code = fmt.Sprintf("%06d", number)
	address, err = db.SetCodeHash(ctx, store.SetCodeHashParams{ID: codeID, CodeHash: hashCode(codeID, code), Now: db.Now()})
	return code, address, err
}

// RedeemCode consumes a correct code and calls onSuccess in the same transaction. A wrong, expired or
// locked code gets an error at the field "code", and a wrong one counts toward the lock.
func RedeemCode[T any](ctx context.Context, db *database.DB, target CodeTarget, code string, onSuccess func(tx *database.Tx) (T, error)) (T, error) {
	var fieldErrorCode string
	result, err := database.QueryInTx(ctx, db, func(tx *database.Tx) (result T, err error) {
		fieldErrorCode, err = consumeCode(ctx, tx, target, code)
		if err != nil || fieldErrorCode != "" {
			return result, err // A rejected code still commits, to store its failure count.
		}
		return onSuccess(tx)
	})
	if err == nil && fieldErrorCode != "" {
		return result, apperror.NewFieldError("code", fieldErrorCode, nil)
	}
	return result, err
}

func consumeCode(ctx context.Context, tx *database.Tx, target CodeTarget, code string) (fieldErrorCode string, err error) {
	stored, err := tx.LockCode(ctx, store.LockCodeParams(target))
	switch {
	case database.IsNotFound(err):
		return "expired_code", nil
	case err != nil:
		return "", fmt.Errorf("lock %s code: %w", target.Purpose, err)
	case !tx.Now.Before(stored.ExpiresAt):
		return "expired_code", nil
	case stored.FailureCount >= maxCodeFailures:
		return "locked_code", nil
	case subtle.ConstantTimeCompare(stored.CodeHash, hashCode(stored.ID, code)) != 1:
		return "wrong_code", tx.IncrementCodeFailures(ctx, stored.ID)
	default:
		return "", tx.DeleteCode(ctx, stored.ID)
	}
}

func hashCode(codeID uuid.UUID, code string) []byte {
	return HashToken(codeID.String() + code)
}
