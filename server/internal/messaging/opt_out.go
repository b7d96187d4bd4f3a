package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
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
	isOptedIn, err := s.db.IsPhoneOptedIn(ctx, store.IsPhoneOptedInParams{BusinessID: resolved.Business.ID, ClientID: resolved.ClientID})
	return api.MarketingConsent{MarketingOptIn: isOptedIn}, err
}

func (s *Service) OptOutByLink(ctx context.Context, token string) (api.MarketingConsent, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindOptOut)
	if err != nil {
		return api.MarketingConsent{}, err
	}
	err = s.db.RunInTx(ctx, func(tx *database.Tx) error { return OptPhoneOut(ctx, tx, resolved.Business.ID, resolved.ClientID) })
	return api.MarketingConsent{MarketingOptIn: false}, err
}

// OptPhoneOut clears the marketing opt-in of a client and of the business's clients who share their phone.
func OptPhoneOut(ctx context.Context, tx *database.Tx, businessID, clientID uuid.UUID) error {
	if err := tx.OptPhoneOutOfMarketing(ctx, store.OptPhoneOutOfMarketingParams{BusinessID: businessID, ClientID: clientID}); err != nil {
		return fmt.Errorf("opt client %s out of marketing: %w", clientID, err)
	}
	return realtime.Broadcast(ctx, tx, businessID, api.RealtimeEventTypeClientChanged)
}
