package waitlist

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/schedule"
	"kavua/server/internal/servicecatalog"
)

// minOfferDuration is the least time that a client gets to respond.
const minOfferDuration = 10 * time.Minute

// matcher decides, without queries, which slots suit an entry.
type matcher struct {
	business   store.Business
	now        time.Time
	catalog    servicecatalog.Catalog
	schedule   schedule.Schedule
	exclusions []store.ListOfferExclusionsRow
	// pendingOffers is keyed by entry ID.
	pendingOffers map[uuid.UUID]store.WaitlistOffer
}

func loadMatcher(ctx context.Context, tx *database.Tx, business store.Business, entries []activeEntry, intervals []store.FreedInterval) (matcher, error) {
	offers, err := tx.ListPendingOffers(ctx, business.ID)
	if err != nil {
		return matcher{}, fmt.Errorf("list pending offers: %w", err)
	}
	m := matcher{business: business, now: tx.Now, pendingOffers: lo.KeyBy(offers, func(offer store.WaitlistOffer) uuid.UUID { return offer.EntryID })}
	startTimes := slices.Concat(
		lo.Map(offers, func(offer store.WaitlistOffer, _ int) time.Time { return offer.StartsAt }),
		lo.Map(intervals, func(interval store.FreedInterval, _ int) time.Time { return interval.StartsAt }),
	)
	if len(startTimes) == 0 {
		return m, nil
	}
	if m.catalog, err = servicecatalog.Load(ctx, tx.Queries, business.ID); err != nil {
		return matcher{}, err
	}
	firstDate, lastDate := business.GetDate(lo.Earliest(startTimes...)), business.GetDate(lo.Latest(startTimes...))
	if m.schedule, err = schedule.Load(ctx, tx.Queries, schedule.Query{Business: business, Staff: m.catalog.Staff, From: firstDate, To: lastDate}); err != nil {
		return matcher{}, err
	}
	m.exclusions, err = tx.ListOfferExclusions(ctx, store.ListOfferExclusionsParams{
		BusinessID: business.ID, RangeStart: firstDate.In(business.Location()), Now: tx.Now,
		ClientIds: lo.Map(entries, func(entry activeEntry, _ int) uuid.UUID { return entry.ClientID }),
	})
	if err != nil {
		return matcher{}, fmt.Errorf("list offer exclusions: %w", err)
	}
	return m, nil
}

// isOfferOpen reports whether the entry's client can still accept its pending offer.
func (m matcher) isOfferOpen(entry activeEntry, offer store.WaitlistOffer) bool {
	items := m.listBookableItems(entry, offer.StaffID, offer.StartsAt, m.now)
	return isReachable(entry) && m.now.Before(offer.ExpiresAt) &&
		slices.ContainsFunc(items, func(item availability.Item) bool { return item.Start.Equal(offer.StartsAt) })
}

// isOffered reports whether a pending offer covers any of a staff member's interval.
func (m matcher) isOffered(staffID uuid.UUID, interval availability.Interval) bool {
	return lo.SomeBy(lo.Values(m.pendingOffers), func(offer store.WaitlistOffer) bool {
		return offer.StaffID == staffID && interval.Overlaps(availability.Interval{Start: offer.StartsAt, End: offer.EndsAt})
	})
}

// listMatchingItems returns, in time order, the entry's slots that use some of the freed interval.
func (m matcher) listMatchingItems(entry activeEntry, freed store.FreedInterval) []availability.Item {
	interval := availability.Interval{Start: freed.StartsAt, End: freed.EndsAt}
	if !isReachable(entry) || !acceptsTime(entry, freed.StaffID, freed.StartsAt) || m.isExcluded(entry, freed.StaffID, interval) {
		return nil
	}
	items := m.listBookableItems(entry, freed.StaffID, freed.StartsAt, m.now.Add(minOfferDuration))
	return lo.Filter(items, func(item availability.Item, _ int) bool {
		visit := availability.Interval{Start: item.Start, End: item.End()}
		return interval.OverlapsAny(item.AppendOccupiedIntervals(nil)) && !m.isExcluded(entry, item.StaffID, visit)
	})
}

// chooseItem returns, of the items that no pending offer overlaps, the first that starts inside the freed
// interval, or else the last that starts before it.
func (m matcher) chooseItem(items []availability.Item, freed store.FreedInterval) (availability.Item, bool) {
	items = lo.Reject(items, func(item availability.Item, _ int) bool {
		return m.isOffered(item.StaffID, availability.Interval{Start: item.Start, End: item.BufferEnd()})
	})
	if item, ok := lo.Find(items, func(item availability.Item) bool { return !item.Start.Before(freed.StartsAt) }); ok {
		return item, true
	}
	return lo.Last(items)
}

// listBookableItems returns the slots, on the date of instant, that the booking page lists for the
// entry's service with one staff member from now until bookingTime.
func (m matcher) listBookableItems(entry activeEntry, staffID uuid.UUID, instant, bookingTime time.Time) []availability.Item {
	offerings, err := m.catalog.ResolveChoice(0, api.ServiceChoice{ServiceID: entry.ServiceID, StaffID: &staffID})
	if err != nil {
		return nil // The service is archived, or the staff member does not perform it.
	}
	query := availability.Query{Candidates: [][]availability.Offering{offerings}, StartWindow: schedule.GetOnlineStartWindow(m.business, m.now)}
	query.StartWindow.Start = schedule.GetOnlineStartWindow(m.business, bookingTime).Start
	slots := availability.ListSlots(m.schedule.GetDay(m.business.GetDate(instant)), query)
	return lo.Map(slots, func(slot availability.Slot, _ int) availability.Item { return slot.Items[0] })
}

func (m matcher) isExcluded(entry activeEntry, staffID uuid.UUID, interval availability.Interval) bool {
	return slices.ContainsFunc(m.exclusions, func(exclusion store.ListOfferExclusionsRow) bool {
		return exclusion.ClientID == entry.ClientID && (exclusion.IsForAllStaff || exclusion.StaffID == staffID) &&
			interval.Overlaps(availability.Interval{Start: exclusion.StartsAt, End: exclusion.EndsAt})
	})
}

// acceptsTime reports whether the entry's dates and staff member match.
func acceptsTime(entry activeEntry, staffID uuid.UUID, start time.Time) bool {
	dates := availability.Interval{Start: entry.StartsAt, End: entry.ExpiresAt}
	return dates.Contains(start) && lo.FromPtrOr(entry.StaffID, staffID) == staffID
}

func isReachable(entry activeEntry) bool {
	return entry.ClientPhone != nil && !entry.IsPhoneBlocked
}
