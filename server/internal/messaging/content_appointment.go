package messaging

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
	"kavua/server/internal/link"
	"kavua/server/internal/money"
)

func (l *contentLoader) addAppointment(ctx context.Context) error {
	items, err := l.queries.GetAppointmentDetails(ctx, store.GetAppointmentDetailsParams{BusinessID: l.business.ID, ID: l.message.ObjectID})
	if err != nil {
		return fmt.Errorf("get appointment of message %s: %w", l.message.ID, err)
	}
	if len(items) == 0 || !l.matchesAppointment(items[0]) {
		return ErrOutdated
	}
	if err := validateNotSuperseded(ctx, l.queries, l.message); err != nil {
		return err
	}
	staff, err := l.queries.ListStaffMembers(ctx, l.business.ID)
	if err != nil {
		return fmt.Errorf("list staff: %w", err)
	}
	staffByID := lo.KeyBy(staff, func(member store.StaffMember) uuid.UUID { return member.ID })
	serviceNames := lo.Map(items, func(item store.AppointmentDetail, _ int) string { return item.ServiceName })
	staffNames := lo.UniqMap(items, func(item store.AppointmentDetail, _ int) string { return staffByID[item.StaffID].Name })

	appointment := items[0]
	l.link.Kind, l.link.ExpiresAt = api.LinkKindAppointment, link.GetAppointmentExpiry(lo.Latest(appointment.EndsAt, l.now))
	l.setStartTime(appointment.StartsAt, l.business)
	l.parameters[parameterService] = strings.Join(serviceNames, " + ")
	l.parameters[parameterStaff] = strings.Join(staffNames, " + ")
	if appointment.HoldExpiresAt != nil {
		l.parameters[parameterAmount] = money.Format(appointment.DepositAgorot)
		l.parameters[parameterDeadline] = formatClockTime(*appointment.HoldExpiresAt, l.business)
	}
	if noteID := l.selectNoteID(appointment); noteID != "" {
		l.parameters[parameterNote] = i18n.Translate(l.language, noteID, nil)
	}
	return nil
}

// selectNoteID returns the locale key of the sentence that follows the template, or "" if none does.
func (l *contentLoader) selectNoteID(appointment store.AppointmentDetail) string {
	isNewBooking := l.messageType == api.MessageTypeConfirmation || l.messageType == api.MessageTypeDepositRequest
	switch {
	case l.message.IsForSeries && isNewBooking:
		return "message.note.new_series"
	case l.message.IsForSeries:
		return "message.note.series"
	case lo.FromPtr(appointment.CancellationReason) == api.CancellationReasonHoldExpired:
		return "message.note.hold_expired"
	default:
		return ""
	}
}

// matchesAppointment reports whether the message is still true of the appointment. A message about a
// series outlives the start of its first occurrence.
func (l *contentLoader) matchesAppointment(appointment store.AppointmentDetail) bool {
	if !l.message.IsForSeries && !l.now.Before(appointment.StartsAt) {
		return false
	}
	switch l.messageType {
	case api.MessageTypeCancelled:
		return appointment.Status == api.AppointmentStatusCancelled
	case api.MessageTypeDepositRequest:
		return appointment.Status == api.AppointmentStatusRequested && l.now.Before(lo.FromPtr(appointment.HoldExpiresAt))
	case api.MessageTypeReminder:
		return appointment.Status == api.AppointmentStatusBooked || appointment.Status == api.AppointmentStatusConfirmed
	default:
		return appointment.Status != api.AppointmentStatusCancelled
	}
}

// validateNotSuperseded returns ErrOutdated for a reminder of a previous start time, and for a "moved"
// message that a later one replaces.
func validateNotSuperseded(ctx context.Context, queries *store.Queries, message store.Message) (err error) {
	var isSuperseded bool
	switch api.MessageType(message.Type) {
	case api.MessageTypeReminder:
		isSuperseded, err = queries.IsMovedSinceReminder(ctx, store.IsMovedSinceReminderParams{
			BusinessID: *message.BusinessID, ID: message.ObjectID, RemindedAt: message.CreatedAt,
		})
	case api.MessageTypeMoved:
		isSuperseded, err = queries.HasLaterMovedMessage(ctx, store.HasLaterMovedMessageParams{
			ClientID: message.ClientID, ObjectID: message.ObjectID, SortIndex: message.SortIndex, IsForSeries: message.IsForSeries,
		})
	}
	if err != nil {
		return fmt.Errorf("find move after message %s: %w", message.ID, err)
	}
	if isSuperseded {
		return ErrOutdated
	}
	return nil
}
