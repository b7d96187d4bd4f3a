package appointment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
	"kavua/server/internal/realtime"
)

const (
	// HoldDuration is how long an unpaid deposit holds its slot.
	HoldDuration = 30 * time.Minute
	// maxSpanMinutes matches the CHECK constraint on appointments.ends_at.
	maxSpanMinutes = 22 * 60
)

var ErrSlotConflict = apperror.New(apperror.KindConflict, "slot_conflict")

// LockCalendar serializes the transactions that write a business's appointments, offers or payments.
// Take it before any row lock: one lock per business has no order to get wrong, so it cannot deadlock.
func LockCalendar(ctx context.Context, tx *database.Tx, businessID uuid.UUID) error {
	if err := tx.LockCalendar(ctx, businessID); err != nil {
		return fmt.Errorf("lock calendar of business %s: %w", businessID, err)
	}
	return nil
}

// GetForUpdate locks the calendar and then reads the appointment.
func GetForUpdate(ctx context.Context, tx *database.Tx, business store.Business, appointmentID uuid.UUID) (Appointment, error) {
	if err := LockCalendar(ctx, tx, business.ID); err != nil {
		return Appointment{}, err
	}
	return Get(ctx, tx.Queries, business, appointmentID)
}

type CreateParams struct {
	ClientID      uuid.UUID
	Items         []availability.Item
	Source        api.AppointmentSource
	Note          string
	DepositAgorot int
	// RequestsDeposit makes the appointment a hold, if DepositAgorot is above 0.
	RequestsDeposit bool
	SeriesID        *uuid.UUID
	SeriesIndex     *int
}

// Create stores an appointment, or returns ErrSlotConflict. The caller holds LockCalendar.
func Create(ctx context.Context, tx *database.Tx, business store.Business, params CreateParams) (Appointment, error) {
	span, err := validateSpan(params.Items)
	if err != nil {
		return Appointment{}, err
	}
	row := store.CreateAppointmentParams{
		BusinessID: business.ID, ClientID: params.ClientID, StartsAt: span.Start, EndsAt: span.End,
		Status: booked, Source: params.Source, Note: params.Note, SeriesID: params.SeriesID, SeriesIndex: params.SeriesIndex,
		DepositStatus: api.DepositStatusNone, DepositAgorot: params.DepositAgorot, CreatedAt: tx.Now,
	}
	if params.RequestsDeposit && params.DepositAgorot > 0 {
		row.Status, row.DepositStatus, row.HoldExpiresAt = requested, api.DepositStatusRequested, new(tx.Now.Add(HoldDuration))
	}
	appointmentID, err := tx.CreateAppointment(ctx, row)
	if err != nil {
		return Appointment{}, fmt.Errorf("create appointment: %w", err)
	}
	if err := insertItems(ctx, tx, business.ID, appointmentID, row.Status, params.Items); err != nil {
		return Appointment{}, err
	}
	return publishChange(ctx, tx, business, appointmentID, nil)
}

type UpdateParams struct {
	Items         []availability.Item
	Note          string
	DepositAgorot int
}

// Update replaces the items and note of an appointment from GetForUpdate, or returns ErrSlotConflict.
// A deposit that was requested or paid keeps its amount.
func Update(ctx context.Context, tx *database.Tx, business store.Business, current Appointment, params UpdateParams) (Appointment, error) {
	span, err := validateSpan(params.Items)
	if err != nil {
		return Appointment{}, err
	}
	if current.DepositStatus != api.DepositStatusNone {
		params.DepositAgorot = current.DepositAgorot
	}
	status := getStatusAfterMove(business, current, span.Start)
	if err := tx.DeleteAppointmentItems(ctx, store.DeleteAppointmentItemsParams{BusinessID: business.ID, AppointmentID: current.ID}); err != nil {
		return Appointment{}, fmt.Errorf("delete items of appointment %s: %w", current.ID, err)
	}
	err = tx.UpdateAppointment(ctx, store.UpdateAppointmentParams{
		BusinessID: business.ID, ID: current.ID, StartsAt: span.Start, EndsAt: span.End,
		Status: status, Note: params.Note, DepositAgorot: params.DepositAgorot, Now: tx.Now,
	})
	if err != nil {
		return Appointment{}, fmt.Errorf("update appointment %s: %w", current.ID, err)
	}
	if err := insertItems(ctx, tx, business.ID, current.ID, status, params.Items); err != nil {
		return Appointment{}, err
	}
	err = tx.UpdateLinkExpiry(ctx, store.UpdateLinkExpiryParams{
		BusinessID: business.ID, ClientID: current.ClientID, ObjectID: current.ID, ExpiresAt: link.GetAppointmentExpiry(span.End), Now: tx.Now,
	})
	if err != nil {
		return Appointment{}, fmt.Errorf("update links of appointment %s: %w", current.ID, err)
	}
	return publishChange(ctx, tx, business, current.ID, current.ListStaffIDs())
}

// getStatusAfterMove withdraws a confirmation of another time, and an arrival on another day.
func getStatusAfterMove(business store.Business, current Appointment, newStart time.Time) api.AppointmentStatus {
	if current.Status == confirmed && !newStart.Equal(current.StartsAt) {
		return booked
	}
	if current.Status == arrived && business.GetDate(newStart) != current.Date {
		return booked
	}
	return current.Status
}

func validateSpan(items []availability.Item) (availability.Interval, error) {
	span := availability.GetSpan(items)
	if span.Minutes() > maxSpanMinutes {
		return span, apperror.NewFieldError("items", "appointment_too_long", apperror.Data{"Limit": maxSpanMinutes / 60})
	}
	return span, nil
}

func insertItems(ctx context.Context, tx *database.Tx, businessID, appointmentID uuid.UUID, status api.AppointmentStatus, items []availability.Item) error {
	for _, item := range items {
		err := tx.CreateAppointmentItem(ctx, store.CreateAppointmentItemParams{
			BusinessID: businessID, AppointmentID: appointmentID, Status: status, ServiceID: item.ServiceID, StaffID: item.StaffID,
			StartsAt: item.Start, DurationMinutes: item.DurationMinutes, BufferMinutes: item.BufferMinutes,
			ProcessingOffsetMinutes: item.ProcessingOffsetMinutes, ProcessingMinutes: item.ProcessingMinutes,
			PriceAgorot: item.PriceAgorot, OccupiedIntervals: database.MapRows(item.AppendOccupiedIntervals(nil), toRange),
		})
		if err != nil {
			return mapConflictError(fmt.Errorf("create item of appointment %s: %w", appointmentID, err))
		}
	}
	return nil
}

func toRange(interval availability.Interval) pgtype.Range[pgtype.Timestamptz] {
	return pgtype.Range[pgtype.Timestamptz]{
		Lower: pgtype.Timestamptz{Time: interval.Start, Valid: true}, LowerType: pgtype.Inclusive,
		Upper: pgtype.Timestamptz{Time: interval.End, Valid: true}, UpperType: pgtype.Exclusive,
		Valid: true,
	}
}

// mapConflictError turns a violation of the double-booking constraint into ErrSlotConflict.
func mapConflictError(err error) error {
	if database.IsExclusionViolation(err) {
		return ErrSlotConflict
	}
	return err
}

// publishChange returns the appointment as it is now, and notifies its current and previous viewers.
func publishChange(ctx context.Context, tx *database.Tx, business store.Business, appointmentID uuid.UUID, previousStaffIDs []uuid.UUID) (Appointment, error) {
	changed, err := Get(ctx, tx.Queries, business, appointmentID)
	if err != nil {
		return Appointment{}, err
	}
	return changed, realtime.Publish(ctx, tx, realtime.Notification{
		BusinessID: business.ID,
		Event:      api.RealtimeEvent{Type: api.RealtimeEventTypeAppointmentChanged, ID: &appointmentID},
		Permission: api.PermissionCalendarAll,
		StaffIDs:   lo.Union(previousStaffIDs, changed.ListStaffIDs()),
	})
}
