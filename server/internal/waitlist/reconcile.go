package waitlist

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/messaging"
)

const offerDuration = 60 * time.Minute

// ReconcileOffers runs after every calendar write, with the calendar locked. It ends the offers whose
// slot is taken, and offers the time that freedItems held. If the write concerns no entry, it costs one query.
func ReconcileOffers(ctx context.Context, tx *database.Tx, business store.Business, freedItems []availability.Item) error {
	entries, err := listActiveEntries(ctx, tx, business.ID)
	if err != nil {
		return err
	}
	awaitedItems := lo.Filter(freedItems, func(item availability.Item, _ int) bool {
		return item.End().After(tx.Now) && slices.ContainsFunc(entries, func(entry activeEntry) bool { return acceptsTime(entry, item.StaffID, item.Start) })
	})
	isAffected := func(entry activeEntry) bool {
		return api.WaitlistEntryStatus(entry.Status) == api.WaitlistEntryStatusOffered || entry.BookedAppointmentID != uuid.Nil
	}
	if len(awaitedItems) == 0 && !slices.ContainsFunc(entries, isAffected) {
		return nil
	}
	for _, item := range awaitedItems {
		for _, interval := range item.AppendOccupiedIntervals(nil) {
			err := tx.CreateFreedInterval(ctx, store.CreateFreedIntervalParams{BusinessID: business.ID, StaffID: item.StaffID, StartsAt: interval.Start, EndsAt: interval.End})
			if err != nil {
				return fmt.Errorf("create freed interval of staff %s: %w", item.StaffID, err)
			}
		}
	}
	return reconcileEntries(ctx, tx, business, entries)
}

// reconciler brings one business's entries and offers in line with its calendar and the clock.
type reconciler struct {
	matcher
	tx *database.Tx
}

func reconcileEntries(ctx context.Context, tx *database.Tx, business store.Business, entries []activeEntry) error {
	intervals, err := tx.ListFreedIntervals(ctx, business.ID)
	if err != nil {
		return fmt.Errorf("list freed intervals: %w", err)
	}
	matcher, err := loadMatcher(ctx, tx, business, entries, intervals)
	if err != nil {
		return err
	}
	r := reconciler{matcher: matcher, tx: tx}
	entries, err = lo.FilterErr(entries, func(entry activeEntry, _ int) (bool, error) { return r.reconcileEntry(ctx, entry) })
	if err != nil {
		return err
	}
	for _, interval := range intervals {
		if err := r.offerInterval(ctx, interval, entries); err != nil {
			return err
		}
	}
	return nil
}

// reconcileEntry ends the entry or its pending offer if either is no longer valid.
func (r reconciler) reconcileEntry(ctx context.Context, entry activeEntry) (isActive bool, err error) {
	offer, hasOffer := r.pendingOffers[entry.ID]
	next := outcome{entryStatus: api.WaitlistEntryStatusWaiting, offerStatus: api.OfferStatusWithdrawn}
	if hasOffer && !r.now.Before(offer.ExpiresAt) {
		next.offerStatus = api.OfferStatusExpired
	}
	switch {
	case entry.IsClientDeleted:
		next.entryStatus = statusRemoved
	case entry.BookedAppointmentID != uuid.Nil:
		next.entryStatus = api.WaitlistEntryStatusBooked
		booked, err := appointment.Get(ctx, r.tx.Queries, r.business, entry.BookedAppointmentID)
		if err != nil {
			return false, err
		}
		if booked.StartsAt.Equal(offer.StartsAt) {
			next.offerStatus, next.appointmentID = api.OfferStatusAccepted, &booked.ID
		}
	case !r.now.Before(entry.ExpiresAt):
		next.entryStatus = api.WaitlistEntryStatusExpired
	case !hasOffer || r.isOfferOpen(entry, offer):
		return true, nil
	}
	delete(r.pendingOffers, entry.ID)
	return next.entryStatus == api.WaitlistEntryStatusWaiting, applyOutcome(ctx, r.tx, r.business.ID, entry.ID, next)
}

// offerInterval offers interval to the first matching entry that has no pending offer. It keeps the
// interval for as long as a matching entry or a pending offer remains, and else deletes it.
func (r reconciler) offerInterval(ctx context.Context, interval store.FreedInterval, entries []activeEntry) error {
	if r.isOffered(interval.StaffID, availability.Interval{Start: interval.StartsAt, End: interval.EndsAt}) {
		return r.setDeferred(ctx, interval, false)
	}
	hasMatch := false
	for _, entry := range entries {
		items := r.listMatchingItems(entry, interval)
		hasMatch = hasMatch || len(items) > 0
		item, isAvailable := r.chooseItem(items, interval)
		if _, hasOffer := r.pendingOffers[entry.ID]; hasOffer || !isAvailable {
			continue
		}
		isQuiet := messaging.IsQuietTime(r.business, r.now)
		if err := r.setDeferred(ctx, interval, isQuiet); err != nil || isQuiet {
			return err
		}
		return r.createOffer(ctx, entry, item)
	}
	if hasMatch {
		return r.setDeferred(ctx, interval, false)
	}
	return r.tx.DeleteFreedInterval(ctx, store.DeleteFreedIntervalParams{BusinessID: r.business.ID, ID: interval.ID})
}

func (r reconciler) setDeferred(ctx context.Context, interval store.FreedInterval, isDeferred bool) error {
	if interval.IsDeferred == isDeferred {
		return nil
	}
	return r.tx.UpdateFreedInterval(ctx, store.UpdateFreedIntervalParams{BusinessID: r.business.ID, ID: interval.ID, IsDeferred: isDeferred})
}

func (r reconciler) createOffer(ctx context.Context, entry activeEntry, item availability.Item) error {
	bookingDeadline := item.Start.Add(-time.Duration(r.business.MinLeadMinutes) * time.Minute)
	offer, err := r.tx.CreateWaitlistOffer(ctx, store.CreateWaitlistOfferParams{
		BusinessID: r.business.ID, EntryID: entry.ID, StaffID: item.StaffID, StartsAt: item.Start, EndsAt: item.BufferEnd(),
		DurationMinutes: item.DurationMinutes, PriceAgorot: item.PriceAgorot,
		ExpiresAt: lo.Earliest(r.now.Add(offerDuration), bookingDeadline), CreatedAt: r.now,
	})
	if err != nil {
		return fmt.Errorf("create offer to waitlist entry %s: %w", entry.ID, err)
	}
	r.pendingOffers[entry.ID] = offer
	if err := setEntryStatus(ctx, r.tx, r.business.ID, entry.ID, api.WaitlistEntryStatusOffered); err != nil {
		return err
	}
	return messaging.QueueClientMessage(ctx, r.tx, r.business, messaging.ClientMessage{Type: api.MessageTypeWaitlistOffer, ClientID: entry.ClientID, ObjectID: offer.ID})
}
