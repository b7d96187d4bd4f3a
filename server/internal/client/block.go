package client

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// UpdateBlock blocks the client's phone from online booking and the waitlist, or unblocks it.
func (s *Service) UpdateBlock(ctx context.Context, actor auth.Actor, clientID uuid.UUID, isBlocked bool) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		if _, err := LockAccessible(ctx, tx, actor, clientID); err != nil {
			return err
		}
		if err := tx.UpdateClientBlock(ctx, store.UpdateClientBlockParams{BusinessID: actor.Business.ID, ID: clientID, IsBlocked: isBlocked}); err != nil {
			return fmt.Errorf("update block of client %s: %w", clientID, err)
		}
		return publishFileChange(ctx, tx, actor.Business.ID)
	})
}
