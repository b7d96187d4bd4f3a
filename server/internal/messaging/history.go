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
			return toAPIMessage(store.ListMessagesRow(row))
		}), err
	}
	rows, err := s.db.ListMessages(ctx, params)
	return database.MapRows(rows, toAPIMessage), err
}

func toAPIMessage(row store.ListMessagesRow) api.Message {
	message := row.Message
	return api.Message{
		ID: message.ID, ClientID: *message.ClientID, ClientName: row.ClientName, Phone: message.Phone,
		AppointmentID: row.AppointmentID, AppointmentStartsAt: row.StartsAt,
		Type: api.MessageType(message.Type), Language: message.Language, Body: message.Body, CreatedAt: message.CreatedAt.UTC(),
		Channel: api.MessageChannel(message.Channel), Status: api.MessageStatus(message.Status), Resolution: (*api.MessageResolution)(message.Resolution),
	}
}
