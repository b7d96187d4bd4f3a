package booking

import (
	"context"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
	"kavua/server/internal/waitlist"
)

// JoinWaitlist adds the visitor's client to the waitlist, and creates the client if the name is new.
func (s *Service) JoinWaitlist(ctx context.Context, visitor auth.VerifiedPhone, language api.Language, input api.PublicWaitlistInput) error {
	return s.runForBusiness(ctx, visitor.Business.ID, func(tx *database.Tx, business store.Business) error {
		client, err := resolveOnlineClient(ctx, tx, visitor, input.Client, language)
		if err != nil {
			return err
		}
		return waitlist.AddEntry(ctx, tx, business, client, input.Request)
	})
}

// AcceptOffer books the slot of a pending offer under the online booking rules, and returns a new manage
// link. A repeat returns another link to the same appointment.
func (s *Service) AcceptOffer(ctx context.Context, token string, language api.Language, input api.OfferAcceptanceInput) (api.PublicBookingResult, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindWaitlistOffer)
	if err != nil {
		return api.PublicBookingResult{}, err
	}
	var created appointment.Appointment
	appointmentID, err := database.QueryInTx(ctx, s.db, func(tx *database.Tx) (*uuid.UUID, error) {
		offer, err := waitlist.GetOfferForUpdate(ctx, tx, resolved)
		if err != nil || api.OfferStatus(offer.Status) != api.OfferStatusPending {
			return offer.AppointmentID, err // Commits, to store an end that the reconciliation has just found.
		}
		recipient, err := client.Get(ctx, tx.Queries, offer.BusinessID, offer.ClientID)
		if err != nil {
			return nil, err
		}
		created, err = s.bookOnline(ctx, tx, resolved.Business, onlineBooking{
			client: recipient, choices: []api.ServiceChoice{{ServiceID: offer.Service.ID, StaffID: &offer.StaffID}},
			start: offer.StartsAt, form: input.Form, language: language,
		})
		return &created.ID, err
	})
	if err != nil {
		return api.PublicBookingResult{}, err
	}
	if appointmentID == nil {
		return api.PublicBookingResult{}, waitlist.ErrOfferEnded
	}
	booked, err := s.getBookedAppointment(ctx, resolved.Business, *appointmentID, created)
	if err != nil {
		return api.PublicBookingResult{}, err
	}
	return s.issueManageLink(ctx, resolved.Business, booked)
}
