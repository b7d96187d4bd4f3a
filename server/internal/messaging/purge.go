package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// PurgeClientMessages erases the text and phone of a client's messages, and stops the queued ones. It also
// erases their provider IDs, which can encode the phone.
func PurgeClientMessages(ctx context.Context, tx *database.Tx, businessID, clientID uuid.UUID) error {
	if err := tx.PurgeClientMessages(ctx, store.PurgeClientMessagesParams{BusinessID: businessID, ClientID: clientID}); err != nil {
		return fmt.Errorf("purge messages of client %s: %w", clientID, err)
	}
	return nil
}

// deleteOldPhoneMessages deletes the rows of codes and invitations, which no screen shows, after a week.
func (s *Service) deleteOldPhoneMessages(ctx context.Context) error {
	return s.db.DeleteOldPhoneMessages(ctx, s.db.Now().AddDate(0, 0, -7))
}
