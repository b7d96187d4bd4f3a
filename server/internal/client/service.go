// Package client manages client records and their files.
package client

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/media"
	"kavua/server/internal/realtime"
)

type Service struct {
	db         *database.DB
	mediaStore *media.Store
}

func NewService(db *database.DB, mediaStore *media.Store) *Service {
	return &Service{db: db, mediaStore: mediaStore}
}

func (s *Service) ListClients(ctx context.Context, actor auth.Actor, params api.ListClientsParams) (api.ClientPage, error) {
	search := contact.CleanText(lo.FromPtr(params.Search))
	if phone, err := contact.ParsePhone("search", search); err == nil {
		rows, err := s.db.ListClientsByPhone(ctx, store.ListClientsByPhoneParams{BusinessID: actor.Business.ID, Phone: phone})
		return api.ClientPage{Clients: database.MapRows(rows, toAPIClient)}, err
	}
	rows, err := s.db.ListClients(ctx, store.ListClientsParams{
		BusinessID: actor.Business.ID, Search: search, Cursor: params.Cursor, StaffID: actor.GetStaffFilter(), RowLimit: database.GetRowLimit(params.Limit),
	})
	rows, nextCursor := database.SplitPage(rows, params.Limit, func(row store.Client) uuid.UUID { return row.ID })
	return api.ClientPage{Clients: database.MapRows(rows, toAPIClient), NextCursor: nextCursor}, err
}

func (s *Service) CreateClient(ctx context.Context, actor auth.Actor, input api.ClientInput) (api.Client, error) {
	if input.Phone != nil {
		phone, err := contact.ParsePhone("phone", *input.Phone)
		if err != nil {
			return api.Client{}, err
		}
		input.Phone = &phone
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.Client, error) {
		row, err := tx.CreateClient(ctx, store.CreateClientParams{
			BusinessID: actor.Business.ID, Name: contact.CleanText(input.Name), Phone: input.Phone, Birthday: input.Birthday,
			Language: input.Language, MarketingOptIn: input.MarketingOptIn, CreatedByStaffID: &actor.StaffID, CreatedAt: tx.Now,
		})
		if err != nil {
			return api.Client{}, fmt.Errorf("create client: %w", err)
		}
		return toAPIClient(row), realtime.Broadcast(ctx, tx, row.BusinessID, api.RealtimeEventTypeClientChanged)
	})
}

func toAPIClient(row store.Client) api.Client {
	return api.Client{
		ID: row.ID, Name: row.Name, Phone: row.Phone, Birthday: row.Birthday,
		Language: row.Language, MarketingOptIn: row.MarketingOptIn, IsBlocked: row.IsBlocked,
	}
}
