package booking

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
	"kavua/server/internal/servicecatalog"
)

const maxUpcomingOnlineBookings = 10

var (
	ErrClientBlocked   = apperror.New(apperror.KindForbidden, "client_blocked")
	ErrTooManyBookings = apperror.New(apperror.KindRateLimited, "too_many_bookings")
)

// ListVerifiedClients returns the clients who share the visitor's phone, to ask who a booking is for.
func (s *Service) ListVerifiedClients(ctx context.Context, visitor auth.VerifiedPhone) ([]api.VerifiedClient, error) {
	clients, err := listPhoneClients(ctx, s.db.Queries, visitor)
	if err != nil {
		return nil, err
	}
	catalog, err := servicecatalog.Load(ctx, s.db.Queries, visitor.Business.ID)
	if err != nil {
		return nil, err
	}
	return lo.MapErr(clients, func(client store.Client, _ int) (api.VerifiedClient, error) {
		usualItems, err := s.listUsualChoices(ctx, catalog, store.ListUsualItemsParams{BusinessID: client.BusinessID, ClientID: client.ID})
		return api.VerifiedClient{
			ID: client.ID, Name: client.Name, MarketingOptIn: client.MarketingOptIn, UsualItems: usualItems,
			HasCurrentForm: client.HasCurrentForm(visitor.Business),
		}, err
	})
}

// resolveOnlineClient returns the phone's client with the given name, or creates one. It changes nothing
// about an existing client except to record a new marketing opt-in. A block covers the whole phone,
// because another name would otherwise bypass it. The caller holds the calendar lock.
func resolveOnlineClient(ctx context.Context, tx *database.Tx, visitor auth.VerifiedPhone, input api.PublicClientInput, language api.Language) (store.Client, error) {
	clients, err := listPhoneClients(ctx, tx.Queries, visitor)
	if err != nil {
		return store.Client{}, err
	}
	if slices.ContainsFunc(clients, func(client store.Client) bool { return client.IsBlocked }) {
		return store.Client{}, ErrClientBlocked
	}
	name := contact.CleanText(input.Name)
	client, exists := lo.Find(clients, func(client store.Client) bool { return strings.EqualFold(client.Name, name) })
	switch {
	case !exists:
		client, err = tx.CreateClient(ctx, store.CreateClientParams{
			BusinessID: visitor.Business.ID, Name: name, Phone: &visitor.Phone, Language: language, MarketingOptIn: input.MarketingOptIn, CreatedAt: tx.Now,
		})
	case input.MarketingOptIn && !client.MarketingOptIn:
		err = tx.OptClientInToMarketing(ctx, store.OptClientInToMarketingParams{BusinessID: client.BusinessID, ID: client.ID})
	default:
		return client, nil
	}
	if err != nil {
		return store.Client{}, fmt.Errorf("save online client: %w", err)
	}
	return client, realtime.Broadcast(ctx, tx, visitor.Business.ID, api.RealtimeEventTypeClientChanged)
}

// validateBookingCount keeps one phone from filling the calendar.
func validateBookingCount(ctx context.Context, tx *database.Tx, client store.Client) error {
	bookingCount, err := tx.CountUpcomingOnlineBookings(ctx, store.CountUpcomingOnlineBookingsParams{BusinessID: client.BusinessID, Phone: client.Phone, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("count bookings from the phone of client %s: %w", client.ID, err)
	}
	if bookingCount >= maxUpcomingOnlineBookings {
		return ErrTooManyBookings.WithData(apperror.Data{"Limit": maxUpcomingOnlineBookings})
	}
	return nil
}

func listPhoneClients(ctx context.Context, queries *store.Queries, visitor auth.VerifiedPhone) ([]store.Client, error) {
	clients, err := queries.ListClientsByPhone(ctx, store.ListClientsByPhoneParams{BusinessID: visitor.Business.ID, Phone: visitor.Phone})
	if err != nil {
		return nil, fmt.Errorf("list clients by phone: %w", err)
	}
	return clients, nil
}
