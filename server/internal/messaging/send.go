package messaging

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
)

// sendArgs is the job of one attempt on one channel.
type sendArgs struct {
	MessageID uuid.UUID          `json:"messageId"`
	Channel   api.MessageChannel `json:"channel"`
}

func (sendArgs) Kind() string { return "send_message" }

func (s *Service) runSendJob(ctx context.Context, job *river.Job[sendArgs]) error {
	return s.SendMessage(ctx, job.Args.MessageID, job.Args.Channel)
}

// SendMessage makes one attempt if the message is still queued on channel, and holds no database
// connection while it waits for the Notifier. It returns an error only if the outcome is not stored.
func (s *Service) SendMessage(ctx context.Context, messageID uuid.UUID, channel api.MessageChannel) error {
	message, err := s.db.GetMessage(ctx, messageID)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil || !getDelivery(message).isQueuedOn(channel) {
		return err
	}
	notification, err := s.prepareNotification(ctx, message)
	if errors.Is(err, ErrOutdated) {
		return s.updateDelivery(ctx, message.ID, delivery.applySkip)
	}
	if err != nil {
		return err
	}

	sendContext, cancel := context.WithTimeout(ctx, s.config.SendTimeout)
	defer cancel()
	result, err := s.config.Notifier.Send(sendContext, notification)
	if err != nil {
		s.config.Logger.WarnContext(ctx, "send failed", "messageId", message.ID, "channel", channel, "error", err)
		return s.updateDelivery(ctx, message.ID, func(current delivery) delivery { return current.applyError(channel, s.db.Now()) })
	}
	return s.updateDelivery(ctx, message.ID, func(current delivery) delivery { return current.applyResult(channel, result) })
}

// prepareNotification renders message from the current data with a new code or link, and stores the
// text without it. It returns ErrOutdated if the message must not be sent.
func (s *Service) prepareNotification(ctx context.Context, message store.Message) (Notification, error) {
	content, err := s.loadContent(ctx, s.db.Queries, message)
	if err != nil {
		return Notification{}, err
	}
	secret, maskedSecret, err := s.issueSecret(ctx, message, content)
	if err != nil {
		return Notification{}, err
	}
	maskedBody, _ := content.renderBody(maskedSecret)
	rowCount, err := s.db.UpdateMessageContent(ctx, store.UpdateMessageContentParams{ID: message.ID, Phone: content.address, Language: content.language, Body: maskedBody})
	if err != nil {
		return Notification{}, fmt.Errorf("update content of message %s: %w", message.ID, err)
	}
	if rowCount == 0 {
		return Notification{}, ErrOutdated
	}
	body, parameters := content.renderBody(secret)
	return Notification{
		MessageID: message.ID, Channel: api.MessageChannel(message.Channel), To: content.address,
		Type: content.messageType, Language: content.language, Body: body, Parameters: parameters,
	}, nil
}

func (s *Service) issueSecret(ctx context.Context, message store.Message, content content) (secret, maskedSecret string, err error) {
	switch content.messageType {
	case api.MessageTypeInvitation:
		return "", "", nil
	case api.MessageTypeOtp:
		code, _, err := auth.IssueCode(ctx, s.db, message.ObjectID)
		if database.IsNotFound(err) {
			return "", "", ErrOutdated
		}
		return code, "******", err
	default:
		token, err := link.Issue(ctx, s.db.Queries, content.link)
		return s.getLinkURL(token), s.getLinkURL("…"), err
	}
}

func (s *Service) getLinkURL(token string) string {
	return s.config.PublicURL + "/m/" + token
}

func (s *Service) getBookingURL(business store.Business) string {
	return s.config.PublicURL + "/book/" + business.Slug
}
