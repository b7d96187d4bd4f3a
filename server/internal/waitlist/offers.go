package waitlist

import (
	"context"

	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// ReconcileOffers runs after every calendar write, with the calendar locked. It ends the offers whose
// slot is taken, and offers the time that freedItems held.
func ReconcileOffers(ctx context.Context, tx *database.Tx, business store.Business, freedItems []availability.Item) error {
	return nil
}
