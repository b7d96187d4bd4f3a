// Package link issues and resolves the tokens of the short links, /m/{token}, that clients receive.
package link

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

var ErrExpired = apperror.New(apperror.KindExpired, "link_expired")

// Target is the one object that a link gives one client access to.
type Target struct {
	BusinessID uuid.UUID
	ClientID   uuid.UUID
	Kind       api.LinkKind
	ObjectID   uuid.UUID
	ExpiresAt  time.Time
}

// Link is a resolved token.
type Link = store.GetLinkRow

// GetAppointmentExpiry returns when the manage links of an appointment that ends at endsAt expire.
func GetAppointmentExpiry(endsAt time.Time) time.Time {
	return endsAt.Add(14 * 24 * time.Hour)
}

// Issue returns a new token for target. Only its hash is stored.
func Issue(ctx context.Context, queries *store.Queries, target Target) (string, error) {
	token, tokenHash := auth.GenerateToken()
	err := queries.CreateLink(ctx, store.CreateLinkParams{
		TokenHash: tokenHash, BusinessID: target.BusinessID, ClientID: target.ClientID,
		Kind: target.Kind, ObjectID: target.ObjectID, ExpiresAt: target.ExpiresAt,
	})
	if err != nil {
		return "", fmt.Errorf("create %s link to %s: %w", target.Kind, target.ObjectID, err)
	}
	return token, nil
}

// ResolveAnyKind returns the link of token, or ErrExpired. A deleted client's links are not found.
func ResolveAnyKind(ctx context.Context, db *database.DB, token string) (Link, error) {
	link, err := db.GetLink(ctx, auth.HashToken(token))
	if err != nil {
		return Link{}, fmt.Errorf("get link: %w", err)
	}
	if !db.Now().Before(link.ExpiresAt) {
		return Link{}, ErrExpired
	}
	return link, nil
}

// Resolve is ResolveAnyKind, except that a link of another kind is not found.
func Resolve(ctx context.Context, db *database.DB, token string, kind api.LinkKind) (Link, error) {
	link, err := ResolveAnyKind(ctx, db, token)
	if err == nil && link.Kind != kind {
		return Link{}, apperror.ErrNotFound
	}
	return link, err
}
