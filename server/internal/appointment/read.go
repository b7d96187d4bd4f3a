// Package appointment reads and writes appointments and their items. The workflows that add messages,
// deposits and waitlist offers to these writes are in package booking.
package appointment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/availability"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/servicecatalog"
)

// Appointment is the API's appointment, and its items as package availability needs them.
type Appointment struct {
	api.Appointment
	ScheduledItems []availability.Item
}

// Get returns apperror.ErrNotFound unless business has the appointment.
func Get(ctx context.Context, queries *store.Queries, business store.Business, appointmentID uuid.UUID) (Appointment, error) {
	rows, err := queries.GetAppointmentDetails(ctx, store.GetAppointmentDetailsParams{BusinessID: business.ID, ID: appointmentID})
	if err != nil {
		return Appointment{}, fmt.Errorf("get appointment %s: %w", appointmentID, err)
	}
	if len(rows) == 0 {
		return Appointment{}, apperror.ErrNotFound
	}
	return GroupRows(business, rows)[0], nil
}

// ListOverlapping returns the appointments that overlap interval and are not cancelled, by start time.
func ListOverlapping(ctx context.Context, queries *store.Queries, business store.Business, interval availability.Interval) ([]Appointment, error) {
	rows, err := queries.ListAppointmentDetailsInRange(ctx, store.ListAppointmentDetailsInRangeParams{
		BusinessID: business.ID, RangeStart: interval.Start, RangeEnd: interval.End,
	})
	if err != nil {
		return nil, fmt.Errorf("list appointments: %w", err)
	}
	return GroupRows(business, rows), nil
}

// GroupRows builds appointments from rows of the view appointment_details. The rows of one appointment
// must be adjacent and ordered by item_starts_at.
func GroupRows(business store.Business, rows []store.AppointmentDetail) []Appointment {
	location := business.Location()
	appointments := make([]Appointment, 0, len(rows))
	for index := range rows {
		row := &rows[index]
		if index == 0 || row.ID != rows[index-1].ID {
			appointments = append(appointments, Appointment{Appointment: toAPIAppointment(row, business)})
		}
		current := &appointments[len(appointments)-1]
		if row.RequiresHealthForm && row.SignedFormVersion != business.FormVersion && current.IsEditable {
			current.IsFormMissing = true
		}
		current.ScheduledItems = append(current.ScheduledItems, toScheduledItem(row))
		current.Items = append(current.Items, api.AppointmentItem{
			ID: row.ItemID, ServiceID: row.ServiceID, ServiceName: row.ServiceName, StaffID: row.StaffID,
			StartMinute:     localtime.GetMinuteFrom(current.Date, row.ItemStartsAt, location),
			DurationMinutes: row.DurationMinutes, BufferMinutes: row.BufferMinutes, PriceAgorot: row.PriceAgorot,
			ProcessingTime: servicecatalog.ToAPIProcessingTime(row.ProcessingOffsetMinutes, row.ProcessingMinutes),
		})
	}
	return appointments
}

// ListStaffIDs returns the staff member of each item.
func (a Appointment) ListStaffIDs() []uuid.UUID {
	return lo.Map(a.Items, func(item api.AppointmentItem, _ int) uuid.UUID { return item.StaffID })
}

// ListOfferings returns the terms on which each item was booked.
func (a Appointment) ListOfferings() []availability.Offering {
	return lo.Map(a.ScheduledItems, func(item availability.Item, _ int) availability.Offering { return item.Offering })
}

func toAPIAppointment(row *store.AppointmentDetail, business store.Business) api.Appointment {
	return api.Appointment{
		ID: row.ID, Version: row.Version,
		ClientID: row.ClientID, ClientName: row.ClientName, ClientPhone: row.ClientPhone,
		Date: business.GetDate(row.StartsAt), StartsAt: row.StartsAt.UTC(), EndsAt: row.EndsAt.UTC(),
		Status: row.Status, AllowedStatuses: allowedStatuses[row.Status], IsEditable: isEditable(row.Status),
		Source: row.Source, CancellationReason: row.CancellationReason, Note: row.Note,
		DepositStatus: row.DepositStatus, DepositAgorot: row.DepositAgorot, HoldExpiresAt: row.HoldExpiresAt,
		SeriesID: row.SeriesID, SeriesIndex: row.SeriesIndex, IntervalWeeks: lo.EmptyableToPtr(row.IntervalWeeks),
		IsFirstVisit: row.IsFirstVisit, HasHealthAlert: row.HasHealthAlert,
	}
}

func toScheduledItem(row *store.AppointmentDetail) availability.Item {
	timing := availability.Timing{
		DurationMinutes: row.DurationMinutes, BufferMinutes: row.BufferMinutes,
		ProcessingOffsetMinutes: row.ProcessingOffsetMinutes, ProcessingMinutes: row.ProcessingMinutes,
	}
	offering := availability.Offering{ServiceID: row.ServiceID, StaffID: row.StaffID, PriceAgorot: row.PriceAgorot, Timing: timing}
	return availability.Item{Offering: offering, Start: row.ItemStartsAt}
}
