package booking

import (
	"context"
	"errors"
	"fmt"

	"kavua/server/internal/database"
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
			return s.purgeClientData(ctx, tx, row.BusinessID, row.ID)
		}))
	}
	return err
}
