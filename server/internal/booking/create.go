package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/idempotency"
	"kavua/server/internal/schedule"
	"kavua/server/internal/servicecatalog"
)

var (
	ErrOutsideWorkingHours   = apperror.New(apperror.KindConflict, "outside_working_hours")
	ErrDepositNotRequestable = apperror.New(apperror.KindInvalid, "deposit_not_requestable")
)

// storedBooking is the result kept with an idempotency key.
type storedBooking struct {
	AppointmentID uuid.UUID
	Series        seriesResult
}

// CreateAppointment books for a client on the staff's behalf, and queues one confirmation or deposit
// request. It returns appointment.ErrSlotConflict if the (first) appointment overlaps another.
func (s *Service) CreateAppointment(ctx context.Context, actor auth.Actor, idempotencyKey string, input api.NewAppointmentInput) (api.BookingResult, error) {
	if err := authorizeItems(actor, input.Items); err != nil {
		return api.BookingResult{}, err
	}
	request := idempotency.Request{Caller: actor.StaffID.String(), Key: idempotencyKey, Payload: input}
	var created appointment.Appointment
	stored, err := idempotency.RunOnce(ctx, s.db, request, func(tx *database.Tx) (stored storedBooking, err error) {
		created, stored.Series, err = createStaffBooking(ctx, tx, actor.Business, input)
		stored.AppointmentID = created.ID
		return stored, err
	})
	if err != nil {
		return api.BookingResult{}, err
	}
	booked, err := s.getBookedAppointment(ctx, actor.Business, stored.AppointmentID, created)
	return toBookingResult(booked, stored.Series), err
}

// getBookedAppointment returns created, which is zero if the request is a retry. A retry reads the
// appointment, because it can have changed since the first request.
func (s *Service) getBookedAppointment(ctx context.Context, business store.Business, appointmentID uuid.UUID, created appointment.Appointment) (appointment.Appointment, error) {
	if created.ID == appointmentID {
		return created, nil
	}
	return appointment.Get(ctx, s.db.Queries, business, appointmentID)
}

func createStaffBooking(ctx context.Context, tx *database.Tx, business store.Business, input api.NewAppointmentInput) (created appointment.Appointment, series seriesResult, err error) {
	if created, err = createFirstAppointment(ctx, tx, business, input); err != nil {
		return created, series, err
	}
	if input.Recurrence != nil {
		if series, err = startSeries(ctx, tx, business, &created, *input.Recurrence); err != nil {
			return created, series, err
		}
	}
	change := calendarChange{appointment: created, messageType: getBookingMessageType(created), isForSeries: input.Recurrence != nil}
	return created, series, finishChange(ctx, tx, business, change)
}

func createFirstAppointment(ctx context.Context, tx *database.Tx, business store.Business, input api.NewAppointmentInput) (appointment.Appointment, error) {
	if err := appointment.LockCalendar(ctx, tx, business.ID); err != nil {
		return appointment.Appointment{}, err
	}
	if _, err := client.Get(ctx, tx.Queries, business.ID, input.ClientID); err != nil {
		return appointment.Appointment{}, err
	}
	catalog, err := servicecatalog.Load(ctx, tx.Queries, business.ID)
	if err != nil {
		return appointment.Appointment{}, err
	}
	items, err := scheduleItems(catalog, appointment.Appointment{}, input.StartsAt, input.Items)
	if err != nil {
		return appointment.Appointment{}, err
	}
	created, err := appointment.Create(ctx, tx, business, appointment.CreateParams{
		ClientID: input.ClientID, Items: items, Source: api.AppointmentSourceStaff, Note: lo.FromPtr(input.Note),
		DepositAgorot: catalog.GetDepositAgorot(items), RequestsDeposit: lo.FromPtr(input.RequestDeposit),
	})
	if err != nil {
		return appointment.Appointment{}, err
	}
	if created.Status == api.AppointmentStatusRequested && !created.CanSendDepositRequest(tx.Now) {
		return appointment.Appointment{}, ErrDepositNotRequestable
	}
	if lo.FromPtr(input.AllowOutsideHours) {
		return created, nil
	}
	return created, validateWorkingHours(ctx, tx, business, catalog, created)
}

// validateWorkingHours runs after the write, so that an overlap, which no confirmation can allow, is
// reported first.
func validateWorkingHours(ctx context.Context, tx *database.Tx, business store.Business, catalog servicecatalog.Catalog, written appointment.Appointment) error {
	daySchedule, err := schedule.LoadHours(ctx, tx.Queries, schedule.Query{Business: business, Staff: catalog.Staff, From: written.Date, To: written.Date})
	if err != nil {
		return err
	}
	if !lo.EveryBy(written.ScheduledItems, daySchedule.GetDay(written.Date).IsOpen) {
		return ErrOutsideWorkingHours
	}
	return nil
}

func getBookingMessageType(created appointment.Appointment) api.MessageType {
	if created.Status == api.AppointmentStatusRequested {
		return api.MessageTypeDepositRequest
	}
	return api.MessageTypeConfirmation
}

func toBookingResult(first appointment.Appointment, series seriesResult) api.BookingResult {
	return api.BookingResult{
		Appointment:      first.Appointment,
		AppointmentCount: 1 + series.OccurrenceCount,
		SkippedDates:     append([]api.SkippedDate{}, series.SkippedDates...),
	}
}
