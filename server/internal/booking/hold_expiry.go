package booking

import (
	"context"
	"errors"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// expireHolds releases the slots whose deposit was not paid in time.
func (s *Service) expireHolds(ctx context.Context) error {
	holds, err := s.db.ListExpiredHolds(ctx, s.db.Now())
	for _, hold := range holds {
		err = errors.Join(err, s.runForBusiness(ctx, hold.BusinessID, func(tx *database.Tx, business store.Business) error {
			current, err := appointment.Get(ctx, tx.Queries, business, hold.ID)
			if err != nil || current.HoldExpiresAt == nil || current.HoldExpiresAt.After(tx.Now) {
				return err // Paid, extended or expired since it was listed.
			}
			_, err = cancelAndNotify(ctx, tx, business, current, api.CancellationReasonHoldExpired, nil)
			return err
		}))
	}
	return err
}
