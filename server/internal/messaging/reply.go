package messaging

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// ReplyIntent is the action that the text of a reply requests.
type ReplyIntent int

const (
	IntentNone ReplyIntent = iota
	IntentConfirm
	IntentOptOut
)

// Reply is a client's verified response to a message.
type Reply struct {
	ProviderID       string
	QuotedProviderID string
	Phone            string
	Intent           ReplyIntent
}

// DecodeReply verifies a reply callback. Package booking applies the result.
func (s *Service) DecodeReply(callback Callback) (Reply, error) {
	var payload api.GatewayReply
	if err := s.decodeCallback(callback, &payload); err != nil {
		return Reply{}, err
	}
	if !IsValidProviderID(payload.ProviderID) {
		return Reply{}, apperror.NewFieldError("providerId", "invalid", nil)
	}
	phone, err := contact.ParsePhone("from", payload.From)
	return Reply{ProviderID: payload.ProviderID, QuotedProviderID: lo.FromPtr(payload.QuotedProviderID), Phone: phone, Intent: parseIntent(payload.Text)}, err
}

// FindRepliedMessage returns the client message that reply quotes. Without a quote, it returns the latest
// reminder to the phone. An opt-out, even with an unknown quote, gets the latest reminder or marketing message.
func FindRepliedMessage(ctx context.Context, queries *store.Queries, reply Reply) (message store.Message, isFound bool, err error) {
	if reply.QuotedProviderID != "" {
		message, err = queries.GetQuotedMessage(ctx, store.GetQuotedMessageParams{Phone: reply.Phone, ProviderID: &reply.QuotedProviderID})
	}
	if reply.QuotedProviderID == "" || (reply.Intent == IntentOptOut && database.IsNotFound(err)) {
		types := []string{string(api.MessageTypeReminder)}
		if reply.Intent == IntentOptOut {
			types = append(types, string(api.MessageTypeBirthday), string(api.MessageTypeRebooking))
		}
		message, err = queries.GetLatestSentMessage(ctx, store.GetLatestSentMessageParams{Phone: reply.Phone, Types: types})
	}
	if err == nil && reply.Intent == IntentConfirm {
		err = validateNotSuperseded(ctx, queries, message) // The client confirms the time that the message states.
	}
	if database.IsNotFound(err) || errors.Is(err, ErrOutdated) {
		return store.Message{}, false, nil
	}
	if err != nil {
		return store.Message{}, false, fmt.Errorf("find message of reply %q: %w", reply.ProviderID, err)
	}
	return message, true, nil
}

// parseIntent accepts a keyword alone, ignoring letter case and the punctuation or emoji around it.
func parseIntent(text string) ReplyIntent {
	keyword := strings.TrimFunc(text, func(character rune) bool { return !unicode.IsLetter(character) && !unicode.IsDigit(character) })
	switch strings.ToLower(keyword) {
	case "1", "yes", "כן":
		return IntentConfirm
	case "stop", "הסר":
		return IntentOptOut
	default:
		return IntentNone
	}
}
