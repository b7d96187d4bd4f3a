package messaging

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

func (s *Service) ListMessages(ctx context.Context, actor auth.Actor, params api.ListMessagesParams) (api.MessagePage, error) {
	beforeIndex, err := s.resolveCursor(ctx, actor, params.Cursor)
	if err != nil {
		return api.MessagePage{}, err
	}
	messages, err := s.listMessages(ctx, store.ListMessagesParams{
		BusinessID: actor.Business.ID, Status: (*string)(params.Status), BeforeIndex: beforeIndex, RowLimit: database.GetRowLimit(params.Limit),
	})
	if err != nil {
		return api.MessagePage{}, fmt.Errorf("list messages: %w", err)
	}
	page, nextCursor := database.SplitPage(messages, params.Limit, func(message api.Message) uuid.UUID { return message.ID })
	return api.MessagePage{Messages: page, NextCursor: nextCursor}, nil
}

func (s *Service) resolveCursor(ctx context.Context, actor auth.Actor, cursor *uuid.UUID) (sortIndex int, err error) {
	if cursor == nil {
		return math.MaxInt, nil
	}
	message, err := s.db.GetMessage(ctx, *cursor)
	if err == nil && lo.FromPtr(message.BusinessID) != actor.Business.ID {
		return 0, apperror.ErrNotFound
	}
	return message.SortIndex, err
}

// listMessages reads failures, which Today lists, with a query that has a partial index of its own.
func (s *Service) listMessages(ctx context.Context, params store.ListMessagesParams) ([]api.Message, error) {
	if lo.FromPtr(params.Status) == string(api.MessageStatusFailed) {
		rows, err := s.db.ListUnresolvedMessages(ctx, store.ListUnresolvedMessagesParams{BusinessID: params.BusinessID, BeforeIndex: params.BeforeIndex, RowLimit: params.RowLimit})
		return database.MapRows(rows, func(row store.ListUnresolvedMessagesRow) api.Message {
			return toAPIMessage(row.Message, row.ClientName)
		}), err
	}
	rows, err := s.db.ListMessages(ctx, params)
	return database.MapRows(rows, func(row store.ListMessagesRow) api.Message { return toAPIMessage(row.Message, row.ClientName) }), err
}

func toAPIMessage(row store.Message, clientName string) api.Message {
	message := api.Message{
		ID: row.ID, ClientID: *row.ClientID, ClientName: clientName, Phone: row.Phone, Type: api.MessageType(row.Type),
		Channel: api.MessageChannel(row.Channel), Status: api.MessageStatus(row.Status), Resolution: (*api.MessageResolution)(row.Resolution),
		Body: row.Body, CreatedAt: row.CreatedAt.UTC(),
	}
	switch message.Type {
	case api.MessageTypeConfirmation, api.MessageTypeReminder, api.MessageTypeMoved, api.MessageTypeCancelled, api.MessageTypeDepositRequest:
		message.AppointmentID = &row.ObjectID
	}
	return message
}
