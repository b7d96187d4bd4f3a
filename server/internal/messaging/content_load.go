package messaging

import (
	"context"
	"fmt"
	"strings"
	"time"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
)

const (
	formLinkLifetime    = 30 * 24 * time.Hour
	optOutLinkLifetime  = 365 * 24 * time.Hour
	receiptLinkLifetime = 2 * 365 * 24 * time.Hour
)

// ErrOutdated means that the content of a message is no longer true, or that its recipient must not get it.
var ErrOutdated = apperror.New(apperror.KindConflict, "message_outdated")

// loadContent builds the content of message from current data, or returns ErrOutdated.
func (s *Service) loadContent(ctx context.Context, queries *store.Queries, message store.Message) (content, error) {
	messageType := api.MessageType(message.Type)
	if messageType == api.MessageTypeOtp {
		return newCodeContent(message.Phone, message.Language), nil
	}
	if messageType == api.MessageTypeInvitation {
		queued := invitation{BusinessID: *message.BusinessID, StaffID: message.ObjectID, AddressHash: auth.HashToken(message.Phone)}
		return loadInvitationContent(ctx, queries, queued, s.db.Now())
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
