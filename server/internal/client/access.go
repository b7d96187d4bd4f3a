package client

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// Get returns a client who is not deleted.
func Get(ctx context.Context, queries *store.Queries, businessID, clientID uuid.UUID) (store.Client, error) {
	row, err := queries.GetClient(ctx, store.GetClientParams{BusinessID: businessID, ID: clientID})
	if err != nil {
		return store.Client{}, fmt.Errorf("get client %s: %w", clientID, err)
	}
	return row, nil
}

// GetAccessible is Get, except that it returns apperror.ErrForbidden if actor cannot access the client.
func GetAccessible(ctx context.Context, queries *store.Queries, actor auth.Actor, clientID uuid.UUID) (store.Client, error) {
	row, err := Get(ctx, queries, actor.Business.ID, clientID)
	if err != nil {
		return store.Client{}, err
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
