package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// lastUseResolution bounds how often a request writes the session's last use.
	lastUseResolution = time.Hour
)

// CreateSession returns the token of a new session. staffID is nil for a user in no business.
func CreateSession(ctx context.Context, tx *database.Tx, userID uuid.UUID, staffID *uuid.UUID) (string, error) {
	token, tokenHash := GenerateToken()
	if err := tx.CreateSession(ctx, store.CreateSessionParams{TokenHash: tokenHash, UserID: userID, StaffID: staffID, LastUsedAt: tx.Now}); err != nil {
		return "", fmt.Errorf("create session for user %s: %w", userID, err)
	}
	return token, nil
}

// Authenticate returns the actor of a session token with their current permissions. It returns
// apperror.ErrUnauthenticated for an unknown or idle session and for a deactivated staff member.
func Authenticate(ctx context.Context, db *database.DB, token string) (Actor, error) {
	now := db.Now()
	actor, lastUsedAt, err := findSession(ctx, db, HashToken(token), now.Add(-sessionIdleTimeout))
	if database.IsNotFound(err) {
		return Actor{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return Actor{}, fmt.Errorf("find session: %w", err)
	}
	if now.Sub(lastUsedAt) < lastUseResolution {
		return actor, nil
	}
	return actor, db.UpdateSessionLastUse(ctx, store.UpdateSessionLastUseParams{TokenHash: actor.TokenHash, LastUsedAt: now})
}

func findSession(ctx context.Context, db *database.DB, tokenHash []byte, usedAfter time.Time) (actor Actor, lastUsedAt time.Time, err error) {
	member, err := db.GetMemberSession(ctx, store.GetMemberSessionParams{TokenHash: tokenHash, UsedAfter: usedAfter})
	if database.IsNotFound(err) {
		session, err := db.GetSessionWithoutBusiness(ctx, store.GetSessionWithoutBusinessParams{TokenHash: tokenHash, UsedAfter: usedAfter})
		return Actor{UserID: session.UserID, TokenHash: tokenHash}, session.LastUsedAt, err
	}
	actor = Actor{UserID: member.UserID, TokenHash: tokenHash, Business: member.Business, StaffID: member.StaffID, Permissions: member.Permissions}
	return actor, member.LastUsedAt, err
}

// DeleteExpiredRows removes idle sessions and expired codes, tokens, counters and idempotency keys.
func DeleteExpiredRows(ctx context.Context, db *database.DB) error {
	now := db.Now()
	return db.DeleteExpiredRows(ctx, store.DeleteExpiredRowsParams{Now: now, UsedBefore: now.Add(-sessionIdleTimeout)})
}
