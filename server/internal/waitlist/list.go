package waitlist

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
)

// historyDays is how long after its last date an entry stays listed.
const historyDays = 7

// GetWaitlist returns the entries in FIFO order, each with its offers.
func (s *Service) GetWaitlist(ctx context.Context, actor auth.Actor) (api.Waitlist, error) {
	business := actor.Business
	rows, err := s.db.ListWaitlistEntries(ctx, store.ListWaitlistEntriesParams{BusinessID: business.ID, FirstDate: business.GetDate(s.db.Now()).AddDays(-historyDays)})
	if err != nil {
		return api.Waitlist{}, fmt.Errorf("list waitlist entries: %w", err)
	}
	entryIDs := lo.Map(rows, func(row store.ListWaitlistEntriesRow, _ int) uuid.UUID { return row.WaitlistEntry.ID })
	offers, err := s.db.ListEntryOffers(ctx, store.ListEntryOffersParams{BusinessID: business.ID, EntryIds: entryIDs})
	if err != nil {
		return api.Waitlist{}, fmt.Errorf("list waitlist offers: %w", err)
	}
	offersByEntryID := lo.GroupBy(offers, func(offer store.ListEntryOffersRow) uuid.UUID { return offer.EntryID })

	return api.Waitlist{Entries: database.MapRows(rows, func(row store.ListWaitlistEntriesRow) api.WaitlistEntry {
		entry := row.WaitlistEntry
		return api.WaitlistEntry{
			ID: entry.ID, ClientID: entry.ClientID, ClientName: row.ClientName, ServiceID: entry.ServiceID, ServiceName: row.ServiceName,
			StaffID: entry.StaffID, StaffName: row.StaffName, DateFrom: entry.DateFrom, DateTo: entry.DateTo, Status: api.WaitlistEntryStatus(entry.Status),
			Offers: database.MapRows(offersByEntryID[entry.ID], func(offer store.ListEntryOffersRow) api.WaitlistOffer { return toAPIOffer(business, offer) }),
		}
	})}, nil
}

func toAPIOffer(business store.Business, offer store.ListEntryOffersRow) api.WaitlistOffer {
	return api.WaitlistOffer{
		ID: offer.ID, Status: api.OfferStatus(offer.Status), StaffName: offer.StaffName, AppointmentID: offer.AppointmentID,
		Date: business.GetDate(offer.StartsAt), StartMinute: localtime.GetMinute(offer.StartsAt, business.Location()),
		CreatedAt: offer.CreatedAt.UTC(), ExpiresAt: offer.ExpiresAt.UTC(),
	}
}
