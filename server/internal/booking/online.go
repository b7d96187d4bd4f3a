package booking

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/form"
	"kavua/server/internal/idempotency"
	"kavua/server/internal/link"
)

// CreateOnlineBooking books a listed slot for the visitor and returns a new manage link.
func (s *Service) CreateOnlineBooking(ctx context.Context, visitor auth.VerifiedPhone, language api.Language, idempotencyKey string, input api.PublicBookingInput) (api.PublicBookingResult, error) {
	request := idempotency.Request{Caller: visitor.GetCallerID(), Key: idempotencyKey, Payload: input}
	var created appointment.Appointment
	appointmentID, err := idempotency.RunOnce(ctx, s.db, request, func(tx *database.Tx) (uuid.UUID, error) {
		if err := appointment.LockCalendar(ctx, tx, visitor.Business.ID); err != nil {
			return uuid.Nil, err
		}
		client, err := resolveOnlineClient(ctx, tx, visitor, input.Client, language)
		if err != nil {
			return uuid.Nil, err
		}
		created, err = s.bookOnline(ctx, tx, visitor.Business, onlineBooking{
			client: client, choices: input.Items, start: input.StartsAt, form: input.Form, language: language,
		})
		return created.ID, err
	})
	if err != nil {
		return api.PublicBookingResult{}, err
	}
	booked, err := s.getBookedAppointment(ctx, visitor.Business, appointmentID, created)
	if err != nil {
		return api.PublicBookingResult{}, err
	}
	return s.issueManageLink(ctx, visitor.Business, booked)
}

type onlineBooking struct {
	client   store.Client
	choices  []api.ServiceChoice
	start    time.Time
	form     *api.FormSubmission
	language api.Language
}

// bookOnline applies the rules for a client's own booking: a listed slot, the health form and the
// deposit. The caller holds the calendar lock.
func (s *Service) bookOnline(ctx context.Context, tx *database.Tx, business store.Business, request onlineBooking) (appointment.Appointment, error) {
	if err := validateBookingCount(ctx, tx, request.client); err != nil {
		return appointment.Appointment{}, err
	}
	finder, err := newChoiceFinder(ctx, tx.Queries, business, tx.Now, request.choices)
	if err != nil {
		return appointment.Appointment{}, err
	}
	items, err := finder.findItems(ctx, request.start)
	if err != nil {
		return appointment.Appointment{}, err
	}
	if request.form == nil && finder.catalog.RequiresHealthForm(items) && !request.client.HasCurrentForm(business) {
		return appointment.Appointment{}, form.ErrFormRequired
	}
	if request.form != nil {
		signing := form.Signing{Business: business, Client: request.client, Submission: *request.form, Language: request.language}
		if err := form.StoreSignedForm(ctx, tx, s.mediaStore, signing); err != nil {
			return appointment.Appointment{}, err
		}
	}
	created, err := appointment.Create(ctx, tx, business, appointment.CreateParams{
		ClientID: request.client.ID, Items: items, Source: api.AppointmentSourceOnline,
		DepositAgorot: finder.catalog.GetDepositAgorot(items), RequestsDeposit: true,
	})
	if err != nil {
		return appointment.Appointment{}, err
	}
	return created, finishChange(ctx, tx, business, calendarChange{appointment: created, messageType: getBookingMessageType(created)})
}

func (s *Service) issueManageLink(ctx context.Context, business store.Business, booked appointment.Appointment) (api.PublicBookingResult, error) {
	token, err := link.Issue(ctx, s.db.Queries, link.Target{
		BusinessID: business.ID, ClientID: booked.ClientID, Kind: api.LinkKindAppointment,
		ObjectID: booked.ID, ExpiresAt: link.GetAppointmentExpiry(booked.EndsAt),
	})
	return api.PublicBookingResult{LinkToken: token}, err
}
