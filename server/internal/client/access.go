package client

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// GetAccessible returns a client who is not deleted, or apperror.ErrForbidden if actor cannot access them.
func GetAccessible(ctx context.Context, queries *store.Queries, actor auth.Actor, clientID uuid.UUID) (store.Client, error) {
	row, err := queries.GetClient(ctx, store.GetClientParams{BusinessID: actor.Business.ID, ID: clientID})
	if err != nil {
		return row, fmt.Errorf("get client %s: %w", clientID, err)
	}
	return row, actor.CheckClientAccess(ctx, queries, clientID)
}

// LockAccessible is GetAccessible for a write, with the guarantee of Lock.
func LockAccessible(ctx context.Context, tx *database.Tx, actor auth.Actor, clientID uuid.UUID) (store.Client, error) {
	row, err := Lock(ctx, tx, actor.Business.ID, clientID)
	if err != nil {
		return row, err
	}
	return row, actor.CheckClientAccess(ctx, tx.Queries, clientID)
}

// Lock returns a client who is not deleted. A deletion waits for tx, so it also covers what tx adds.
func Lock(ctx context.Context, tx *database.Tx, businessID, clientID uuid.UUID) (store.Client, error) {
	row, err := tx.LockClient(ctx, store.LockClientParams{BusinessID: businessID, ID: clientID})
	if err != nil {
		return row, fmt.Errorf("lock client %s: %w", clientID, err)
	}
	return row, nil
}
