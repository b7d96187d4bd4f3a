package waitlist

import (
	"context"
	"fmt"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
)

var ErrOfferEnded = apperror.New(apperror.KindConflict, "offer_ended")

// Offer is an offer with its client, service and staff member.
type Offer = store.GetWaitlistOfferRow

// GetPublicOffer changes nothing. It reports an offer as expired even before the scan has ended it.
func (s *Service) GetPublicOffer(ctx context.Context, token string) (api.PublicOffer, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindWaitlistOffer)
	if err != nil {
		return api.PublicOffer{}, err
	}
	offer, err := getLinkedOffer(ctx, s.db.Queries, resolved)
	if err != nil {
		return api.PublicOffer{}, err
	}
	recipient, err := client.Get(ctx, s.db.Queries, offer.BusinessID, offer.ClientID)
	if err != nil {
		return api.PublicOffer{}, err
	}
	now, status := s.db.Now(), api.OfferStatus(offer.Status)
	if status == api.OfferStatusPending && !now.Before(offer.ExpiresAt) {
		status = api.OfferStatusExpired
	}
	return api.PublicOffer{
		Status: status, ClientName: recipient.Name, StartsAt: offer.StartsAt.UTC(),
		Item: api.ManagedItem{
			ServiceID: offer.Service.ID, ServiceName: offer.Service.Name, StaffName: offer.StaffName,
			DurationMinutes: offer.DurationMinutes, PriceAgorot: offer.PriceAgorot,
		},
		DepositAgorot:  min(offer.Service.DepositAgorot, offer.PriceAgorot),
		IsFormRequired: offer.Service.RequiresHealthForm && !recipient.HasCurrentForm(resolved.Business),
		CreatedAt:      offer.CreatedAt.UTC(), ExpiresAt: offer.ExpiresAt.UTC(), ServerTime: now,
	}, nil
}

// DeclineOffer passes a pending offer to the next entry. The entry keeps its position for other slots.
func (s *Service) DeclineOffer(ctx context.Context, token string) (api.PublicOffer, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindWaitlistOffer)
	if err != nil {
		return api.PublicOffer{}, err
	}
	err = s.changeWaitlist(ctx, resolved.Business, func(tx *database.Tx) error {
		offer, err := getLinkedOffer(ctx, tx.Queries, resolved)
		if err != nil || api.OfferStatus(offer.Status) != api.OfferStatusPending {
			return err
		}
		return applyOutcome(ctx, tx, offer.BusinessID, offer.EntryID, outcome{entryStatus: api.WaitlistEntryStatusWaiting, offerStatus: api.OfferStatusDeclined})
	})
	if err != nil {
		return api.PublicOffer{}, err
	}
	return s.GetPublicOffer(ctx, token)
}

// GetOfferForUpdate locks the calendar and reconciles it, so an offer that is still pending can be booked.
// Booking its slot for its client is what accepts it.
func GetOfferForUpdate(ctx context.Context, tx *database.Tx, resolved link.Link) (Offer, error) {
	if err := appointment.LockCalendar(ctx, tx, resolved.Business.ID); err != nil {
		return Offer{}, err
	}
	if err := ReconcileOffers(ctx, tx, resolved.Business, nil); err != nil {
		return Offer{}, err
	}
	return getLinkedOffer(ctx, tx.Queries, resolved)
}

func getLinkedOffer(ctx context.Context, queries *store.Queries, resolved link.Link) (Offer, error) {
	offer, err := queries.GetWaitlistOffer(ctx, store.GetWaitlistOfferParams{BusinessID: resolved.Business.ID, ID: resolved.ObjectID})
	if err != nil {
		return Offer{}, fmt.Errorf("get offer %s: %w", resolved.ObjectID, err)
	}
	return offer, nil
}
