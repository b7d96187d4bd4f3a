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
	stored, err := idempotency.RunOnce(ctx, s.db, request, func(tx *database.Tx) (storedBooking, error) {
		return createStaffBooking(ctx, tx, actor.Business, input)
	})
	if err != nil {
		return api.BookingResult{}, err
	}
	created, err := appointment.Get(ctx, s.db.Queries, actor.Business, stored.AppointmentID)
	return toBookingResult(created, stored.Series), err
}

func createStaffBooking(ctx context.Context, tx *database.Tx, business store.Business, input api.NewAppointmentInput) (storedBooking, error) {
	if err := appointment.LockCalendar(ctx, tx, business.ID); err != nil {
		return storedBooking{}, err
	}
	if _, err := client.Get(ctx, tx.Queries, business.ID, input.ClientID); err != nil {
		return storedBooking{}, err
	}
	catalog, err := servicecatalog.Load(ctx, tx.Queries, business.ID)
	if err != nil {
		return storedBooking{}, err
	}
	items, err := scheduleItems(catalog, appointment.Appointment{}, input.StartsAt, input.Items)
	if err != nil {
		return storedBooking{}, err
	}
	created, err := appointment.Create(ctx, tx, business, appointment.CreateParams{
		ClientID: input.ClientID, Items: items, Source: api.AppointmentSourceStaff, Note: lo.FromPtr(input.Note),
		DepositAgorot: catalog.GetDepositAgorot(items), RequestsDeposit: lo.FromPtr(input.RequestDeposit),
	})
	if err != nil {
		return storedBooking{}, err
	}
	if created.Status == api.AppointmentStatusRequested && !created.CanSendDepositRequest(tx.Now) {
		return storedBooking{}, ErrDepositNotRequestable
	}
	if !lo.FromPtr(input.AllowOutsideHours) {
		if err := validateWorkingHours(ctx, tx, business, catalog, created); err != nil {
			return storedBooking{}, err
		}
	}
	stored := storedBooking{AppointmentID: created.ID}
	if input.Recurrence != nil {
		if stored.Series, err = startSeries(ctx, tx, business, created, *input.Recurrence); err != nil {
			return storedBooking{}, err
		}
	}
	change := calendarChange{appointment: created, messageType: getBookingMessageType(created), isForSeries: input.Recurrence != nil}
	return stored, finishChange(ctx, tx, business, change)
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
