package waitlist

import (
	"context"
	"fmt"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/schedule"
	"kavua/server/internal/servicecatalog"
)

const (
	maxEntriesPerPhone    = 10
	maxEntriesPerBusiness = 500
	maxDaysAhead          = 2 * 365

	// statusRemoved hides an entry, and keeps its offers for the links that were sent.
	statusRemoved api.WaitlistEntryStatus = "removed"
)

var (
	ErrPhoneLimit = apperror.New(apperror.KindInvalid, "waitlist_limit")
	ErrFull       = apperror.New(apperror.KindInvalid, "waitlist_full")
)

// activeEntry is an entry that is waiting or has a pending offer.
type activeEntry = store.ListActiveWaitlistEntriesRow

// CreateEntry adds a client on the staff's behalf.
func (s *Service) CreateEntry(ctx context.Context, actor auth.Actor, input api.WaitlistEntryInput) error {
	return s.changeWaitlist(ctx, actor.Business, func(tx *database.Tx) error {
		waitingClient, err := client.Get(ctx, tx.Queries, actor.Business.ID, input.ClientID)
		switch {
		case err != nil:
			return err
		case waitingClient.Phone == nil:
			return apperror.NewFieldError("clientId", "waitlist_needs_phone", nil)
		case waitingClient.IsBlocked:
			return apperror.NewFieldError("clientId", "waitlist_client_blocked", nil)
		}
		return AddEntry(ctx, tx, actor.Business, waitingClient, input.Request)
	})
}

// RemoveEntry withdraws the entry's pending offer, which goes to the next entry.
func (s *Service) RemoveEntry(ctx context.Context, actor auth.Actor, entryID uuid.UUID) error {
	return s.changeWaitlist(ctx, actor.Business, func(tx *database.Tx) error {
		if _, err := tx.GetWaitlistEntry(ctx, store.GetWaitlistEntryParams{BusinessID: actor.Business.ID, ID: entryID}); err != nil {
			return fmt.Errorf("get waitlist entry %s: %w", entryID, err)
		}
		return applyOutcome(ctx, tx, actor.Business.ID, entryID, outcome{entryStatus: statusRemoved, offerStatus: api.OfferStatusWithdrawn})
	})
}

// AddEntry appends a client who has a phone to the waitlist, unless the same entry is active. The caller
// holds the calendar lock.
func AddEntry(ctx context.Context, tx *database.Tx, business store.Business, waitingClient store.Client, request api.WaitlistRequest) error {
	catalog, err := servicecatalog.Load(ctx, tx.Queries, business.ID)
	if err != nil {
		return err
	}
	if err := validateRequest(catalog, business.GetDate(tx.Now), request); err != nil {
		return err
	}
	entries, err := listActiveEntries(ctx, tx, business.ID)
	switch {
	case err != nil:
		return err
	case slices.ContainsFunc(entries, func(entry activeEntry) bool { return entry.ClientID == waitingClient.ID && hasRequest(entry, request) }):
		return nil
	case lo.CountBy(entries, func(entry activeEntry) bool { return lo.FromPtr(entry.ClientPhone) == *waitingClient.Phone }) >= maxEntriesPerPhone:
		return ErrPhoneLimit.WithData(apperror.Data{"Limit": maxEntriesPerPhone})
	case len(entries) >= maxEntriesPerBusiness:
		return ErrFull.WithData(apperror.Data{"Limit": maxEntriesPerBusiness})
	}
	startsAt, expiresAt := localtime.GetBounds(request.DateFrom, request.DateTo, business.Location())
	err = tx.CreateWaitlistEntry(ctx, store.CreateWaitlistEntryParams{
		BusinessID: business.ID, ClientID: waitingClient.ID, ServiceID: request.ServiceID, StaffID: request.StaffID,
		DateFrom: request.DateFrom, DateTo: request.DateTo, StartsAt: startsAt, ExpiresAt: expiresAt, CreatedAt: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("create waitlist entry of client %s: %w", waitingClient.ID, err)
	}
	return publishEntryChange(ctx, tx, business.ID)
}

func validateRequest(catalog servicecatalog.Catalog, today civil.Date, request api.WaitlistRequest) error {
	service, exists := catalog.FindService(request.ServiceID)
	_, choiceError := catalog.ResolveChoice(0, api.ServiceChoice{ServiceID: request.ServiceID, StaffID: request.StaffID})
	switch {
	case !exists || service.IsArchived:
		return apperror.NewFieldError("request.serviceId", "service_unavailable", nil)
	case choiceError != nil:
		return apperror.NewFieldError("request.staffId", "staff_unavailable", nil)
	case request.DateTo.Before(request.DateFrom):
		return apperror.NewFieldError("request.dateTo", "end_before_start", nil)
	case request.DateTo.Before(today):
		return apperror.NewFieldError("request.dateTo", "waitlist_date_passed", nil)
	case request.DateTo.DaysSince(request.DateFrom) >= schedule.MaxRangeDays:
		return apperror.NewFieldError("request.dateTo", "range_too_long", apperror.Data{"Limit": schedule.MaxRangeDays})
	case request.DateTo.DaysSince(today) > maxDaysAhead:
		return apperror.NewFieldError("request.dateTo", "too_far_ahead", nil)
	default:
		return nil
	}
}

func hasRequest(entry activeEntry, request api.WaitlistRequest) bool {
	return entry.ServiceID == request.ServiceID && lo.FromPtr(entry.StaffID) == lo.FromPtr(request.StaffID) &&
		entry.DateFrom == request.DateFrom && entry.DateTo == request.DateTo
}

func listActiveEntries(ctx context.Context, tx *database.Tx, businessID uuid.UUID) ([]activeEntry, error) {
	entries, err := tx.ListActiveWaitlistEntries(ctx, businessID)
	if err != nil {
		return nil, fmt.Errorf("list active waitlist entries of business %s: %w", businessID, err)
	}
	return entries, nil
}

// outcome is the next status of an entry, and of its pending offer if it has one.
type outcome struct {
	entryStatus api.WaitlistEntryStatus
	offerStatus api.OfferStatus
	// appointmentID goes with the offer status "accepted".
	appointmentID *uuid.UUID
}

func applyOutcome(ctx context.Context, tx *database.Tx, businessID, entryID uuid.UUID, next outcome) error {
	err := tx.EndPendingOffer(ctx, store.EndPendingOfferParams{
		BusinessID: businessID, EntryID: entryID, Status: string(next.offerStatus), AppointmentID: next.appointmentID, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("end offer of waitlist entry %s: %w", entryID, err)
	}
	return setEntryStatus(ctx, tx, businessID, entryID, next.entryStatus)
}

func setEntryStatus(ctx context.Context, tx *database.Tx, businessID, entryID uuid.UUID, status api.WaitlistEntryStatus) error {
	if err := tx.UpdateWaitlistEntryStatus(ctx, store.UpdateWaitlistEntryStatusParams{BusinessID: businessID, ID: entryID, Status: string(status)}); err != nil {
		return fmt.Errorf("set status of waitlist entry %s to %s: %w", entryID, status, err)
	}
	return publishEntryChange(ctx, tx, businessID)
}
