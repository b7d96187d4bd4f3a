package messaging

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
	"kavua/server/internal/link"
	"kavua/server/internal/money"
)

const (
	formLinkLifetime    = 30 * 24 * time.Hour
	optOutLinkLifetime  = 365 * 24 * time.Hour
	receiptLinkLifetime = 2 * 365 * 24 * time.Hour
)

// ErrOutdated means that what a message says is no longer true, or that its recipient must not get it.
var ErrOutdated = apperror.New(apperror.KindConflict, "message_outdated")

// loadContent reads what message says now, or returns ErrOutdated.
func (s *Service) loadContent(ctx context.Context, queries *store.Queries, message store.Message) (content, error) {
	messageType := api.MessageType(message.Type)
	if messageType == api.MessageTypeOtp {
		return newCodeContent(message.Phone, message.Language), nil
	}
	if messageType == api.MessageTypeInvitation {
		return loadInvitationContent(ctx, queries, invitation{BusinessID: *message.BusinessID, StaffID: message.ObjectID, AddressHash: auth.HashToken(message.Phone)})
	}
	business, err := queries.GetBusiness(ctx, *message.BusinessID)
	if err != nil {
		return content{}, fmt.Errorf("get business of message %s: %w", message.ID, err)
	}
	client, err := getRecipient(ctx, queries, message)
	if err != nil {
		return content{}, err
	}
	templates, err := loadTemplates(ctx, queries, business.ID)
	if err != nil {
		return content{}, err
	}
	loader := contentLoader{queries: queries, business: business, message: message, now: s.db.Now()}
	loader.content = content{
		messageType: messageType, address: *client.Phone, language: client.Language,
		template: templates.getBody(messageType, client.Language), parameters: s.getClientParameters(business, client.Name),
		link: link.Target{BusinessID: business.ID, ClientID: client.ID, ObjectID: message.ObjectID},
	}
	err = loader.addObject(ctx)
	return loader.content, err
}

func getRecipient(ctx context.Context, queries *store.Queries, message store.Message) (store.Client, error) {
	client, err := queries.GetClient(ctx, store.GetClientParams{BusinessID: *message.BusinessID, ID: *message.ClientID})
	switch {
	case database.IsNotFound(err):
		return client, ErrOutdated
	case err != nil:
		return client, fmt.Errorf("get client of message %s: %w", message.ID, err)
	case client.Phone == nil || (isMarketing(api.MessageType(message.Type)) && !client.MarketingOptIn):
		return client, ErrOutdated
	case api.MessageType(message.Type) == api.MessageTypeFormRequest && !client.IsFormRequested:
		return client, ErrOutdated
	default:
		return client, nil
	}
}

// getClientParameters sets the link to the booking page. Outside marketing, the secret replaces it.
func (s *Service) getClientParameters(business store.Business, clientName string) map[string]string {
	firstName, _, _ := strings.Cut(clientName, " ")
	return map[string]string{
		parameterName: firstName, parameterBusiness: business.Name, parameterAddress: business.Address, parameterLink: s.getBookingURL(business),
	}
}

// contentLoader completes the content of a client message from the object that it is about.
type contentLoader struct {
	content
	queries  *store.Queries
	business store.Business
	message  store.Message
	now      time.Time
}

func (l *contentLoader) addObject(ctx context.Context) error {
	switch l.messageType {
	case api.MessageTypeReceipt:
		l.link.Kind, l.link.ExpiresAt = api.LinkKindReceipt, l.now.Add(receiptLinkLifetime)
	case api.MessageTypeFormRequest:
		l.link.Kind, l.link.ExpiresAt = api.LinkKindForm, l.now.Add(formLinkLifetime)
	case api.MessageTypeBirthday, api.MessageTypeRebooking:
		l.link.Kind, l.link.ExpiresAt = api.LinkKindOptOut, l.now.Add(optOutLinkLifetime)
		if l.messageType == api.MessageTypeBirthday && l.business.GetDate(l.now) != l.business.GetDate(l.message.CreatedAt) {
			return ErrOutdated
		}
	case api.MessageTypeWaitlistOffer:
		return l.addOffer(ctx)
	default:
		return l.addAppointment(ctx)
	}
	return nil
}

func (l *contentLoader) addOffer(ctx context.Context) error {
	offer, err := l.queries.GetWaitlistOffer(ctx, store.GetWaitlistOfferParams{BusinessID: l.business.ID, ID: l.message.ObjectID})
	if err != nil {
		return fmt.Errorf("get offer of message %s: %w", l.message.ID, err)
	}
	if api.OfferStatus(offer.Status) != api.OfferStatusPending || !l.now.Before(offer.ExpiresAt) {
		return ErrOutdated
	}
	l.link.Kind, l.link.ExpiresAt = api.LinkKindWaitlistOffer, link.GetAppointmentExpiry(offer.EndsAt)
	l.setStartTime(offer.StartsAt, l.business)
	l.parameters[parameterService] = offer.Service.Name
	l.parameters[parameterStaff] = offer.StaffName
	l.parameters[parameterDeadline] = formatClockTime(offer.ExpiresAt, l.business)
	return nil
}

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
	if l.message.IsForSeries {
		l.parameters[parameterNote] = i18n.Translate(l.language, "message.note.series", nil)
	} else if lo.FromPtr(appointment.CancellationReason) == api.CancellationReasonHoldExpired {
		l.parameters[parameterNote] = i18n.Translate(l.language, "message.note.hold_expired", nil)
	}
	return nil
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
