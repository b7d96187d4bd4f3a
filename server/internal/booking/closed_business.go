package booking

import (
	"context"
	"errors"
	"fmt"

	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/messaging"
)

// purgeClosedBusinesses erases one batch of the client files of closed businesses, where nobody is left
// to carry out a data deletion request.
func (s *Service) purgeClosedBusinesses(ctx context.Context) error {
	rows, err := s.db.ListClientsOfClosedBusinesses(ctx)
	if err != nil {
		return fmt.Errorf("list clients of closed businesses: %w", err)
	}
	for _, row := range rows {
		err = errors.Join(err, s.db.RunInTx(ctx, func(tx *database.Tx) error {
			if err := messaging.PurgeClientMessages(ctx, tx, row.BusinessID, row.ID); err != nil {
				return err
			}
			return client.PurgeFile(ctx, tx, s.mediaStore, row.BusinessID, row.ID)
		}))
	}
	return err
}
