// Package clientmerge merges duplicate clients and blocks clients from online booking.
package clientmerge

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

func (s *Service) UpdateBlock(ctx context.Context, actor auth.Actor, clientID uuid.UUID, isBlocked bool) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		if _, err := client.LockAccessible(ctx, tx, actor, clientID); err != nil {
			return err
		}
		if err := tx.UpdateClientBlock(ctx, store.UpdateClientBlockParams{BusinessID: actor.Business.ID, ID: clientID, IsBlocked: isBlocked}); err != nil {
			return fmt.Errorf("update block of client %s: %w", clientID, err)
		}
		return realtime.Broadcast(ctx, tx, actor.Business.ID, api.RealtimeEventTypeClientChanged)
	})
}
