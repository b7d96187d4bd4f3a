package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
	"kavua/server/internal/realtime"
)

func (s *Service) GetMarketingConsent(ctx context.Context, token string) (api.MarketingConsent, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindOptOut)
	if err != nil {
		return api.MarketingConsent{}, err
	}
	isOptedIn, err := s.db.IsPhoneOptedIn(ctx, store.IsPhoneOptedInParams{BusinessID: resolved.Business.ID, Phone: lo.FromPtr(resolved.ClientPhone)})
	return api.MarketingConsent{MarketingOptIn: isOptedIn}, err
}

func (s *Service) OptOutByLink(ctx context.Context, token string) (api.MarketingConsent, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindOptOut)
	if err != nil {
		return api.MarketingConsent{}, err
	}
	err = s.db.RunInTx(ctx, func(tx *database.Tx) error {
		return OptPhoneOut(ctx, tx, resolved.Business.ID, lo.FromPtr(resolved.ClientPhone))
	})
	return api.MarketingConsent{MarketingOptIn: false}, err
}

// OptPhoneOut clears the marketing opt-in of each of the business's clients who has phone.
func OptPhoneOut(ctx context.Context, tx *database.Tx, businessID uuid.UUID, phone string) error {
	// A merge also locks several clients of one phone, in no fixed order.
	if err := appointment.LockCalendar(ctx, tx, businessID); err != nil {
		return err
	}
	if err := tx.OptPhoneOutOfMarketing(ctx, store.OptPhoneOutOfMarketingParams{BusinessID: businessID, Phone: phone}); err != nil {
		return fmt.Errorf("opt phone out of marketing of business %s: %w", businessID, err)
	}
	return realtime.Broadcast(ctx, tx, businessID, api.RealtimeEventTypeClientChanged)
}
