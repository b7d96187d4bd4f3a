// Package client manages client records and their files: history, treatment notes and photos.
package client

import (
	"context"
	"fmt"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/media"
	"kavua/server/internal/realtime"
)

var wildcardEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

type Service struct {
	db         *database.DB
	mediaStore *media.Store
}

func NewService(db *database.DB, mediaStore *media.Store) *Service {
	return &Service{db: db, mediaStore: mediaStore}
}

// ListClients searches the clients that actor can access by name, or all clients by a full phone number.
func (s *Service) ListClients(ctx context.Context, actor auth.Actor, params api.ListClientsParams) (api.ClientPage, error) {
	search := contact.CleanText(lo.FromPtr(params.Search))
	if phone, err := contact.ParsePhone("search", search); err == nil {
		return s.listByPhone(ctx, actor, phone)
	}
	rows, err := s.db.ListClients(ctx, store.ListClientsParams{
		BusinessID: actor.Business.ID, NamePattern: "%" + wildcardEscaper.Replace(search) + "%", Cursor: lo.FromPtr(params.Cursor),
		StaffID: actor.GetStaffFilter(), RowLimit: database.GetRowLimit(params.Limit),
	})
	return toClientPage(rows, params.Limit), err
}

// listByPhone omits the birthday for a member without calendar.all, who needs no more than to book.
func (s *Service) listByPhone(ctx context.Context, actor auth.Actor, phone string) (api.ClientPage, error) {
	rows, err := s.db.ListClientsByPhone(ctx, store.ListClientsByPhoneParams{BusinessID: actor.Business.ID, Phone: phone})
	return api.ClientPage{Clients: database.MapRows(rows, func(row store.Client) api.Client {
		if !actor.HasPermission(api.PermissionCalendarAll) {
			row.Birthday = nil
		}
		return toAPIClient(row)
	})}, err
}

func (s *Service) CreateClient(ctx context.Context, actor auth.Actor, input api.ClientInput) (api.Client, error) {
	input, err := normalizeInput(input, actor.Business.GetDate(s.db.Now()))
	if err != nil {
		return api.Client{}, err
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.Client, error) {
		row, err := tx.CreateClient(ctx, store.CreateClientParams{
			BusinessID: actor.Business.ID, Name: input.Name, Phone: input.Phone, Birthday: input.Birthday,
			Language: input.Language, MarketingOptIn: input.MarketingOptIn, CreatedByStaffID: &actor.StaffID, CreatedAt: tx.Now,
		})
		if err != nil {
			return api.Client{}, fmt.Errorf("create client: %w", err)
		}
		return toAPIClient(row), publishFileChange(ctx, tx, row.BusinessID)
	})
}

// UpdateClient expires the client's links if their phone changes: the previous one may be someone else's.
func (s *Service) UpdateClient(ctx context.Context, actor auth.Actor, clientID uuid.UUID, input api.ClientInput) (api.Client, error) {
	input, err := normalizeInput(input, actor.Business.GetDate(s.db.Now()))
	if err != nil {
		return api.Client{}, err
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.Client, error) {
		previous, err := LockAccessible(ctx, tx, actor, clientID)
		if err != nil {
			return api.Client{}, err
		}
		if lo.FromPtr(previous.Phone) != lo.FromPtr(input.Phone) {
			if err := tx.ExpireClientLinks(ctx, store.ExpireClientLinksParams{BusinessID: actor.Business.ID, ClientID: clientID, Now: tx.Now}); err != nil {
				return api.Client{}, fmt.Errorf("expire links of client %s: %w", clientID, err)
			}
		}
		row, err := tx.UpdateClient(ctx, store.UpdateClientParams{
			BusinessID: actor.Business.ID, ID: clientID, Name: input.Name, Phone: input.Phone, Birthday: input.Birthday,
			Language: input.Language, MarketingOptIn: input.MarketingOptIn,
		})
		if err != nil {
			return api.Client{}, fmt.Errorf("update client %s: %w", clientID, err)
		}
		return toAPIClient(row), PublishChange(ctx, tx, row.BusinessID)
	})
}

// PublishChange announces a change that the client's appointments show too: a name or a health alert.
func PublishChange(ctx context.Context, tx *database.Tx, businessID uuid.UUID) error {
	if err := publishFileChange(ctx, tx, businessID); err != nil {
		return err
	}
	return realtime.Broadcast(ctx, tx, businessID, api.RealtimeEventTypeAppointmentChanged)
}

func publishFileChange(ctx context.Context, tx *database.Tx, businessID uuid.UUID) error {
	return realtime.Broadcast(ctx, tx, businessID, api.RealtimeEventTypeClientChanged)
}

// normalizeInput returns input with a clean name and an E.164 phone. An empty phone means none.
func normalizeInput(input api.ClientInput, today civil.Date) (api.ClientInput, error) {
	input.Name = contact.CleanText(input.Name)
	if input.Birthday != nil && input.Birthday.After(today) {
		return input, apperror.NewFieldError("birthday", "birthday_out_of_range", apperror.Data{"Limit": localtime.MinYear})
	}
	if contact.CleanText(lo.FromPtr(input.Phone)) == "" {
		input.Phone = nil
		return input, nil
	}
	phone, err := contact.ParsePhone("phone", *input.Phone)
	input.Phone = &phone
	return input, err
}

func toClientPage(rows []store.Client, pageSize *int) api.ClientPage {
	rows, nextCursor := database.SplitPage(rows, pageSize, func(row store.Client) uuid.UUID { return row.ID })
	return api.ClientPage{Clients: database.MapRows(rows, toAPIClient), NextCursor: nextCursor}
}

func toAPIClient(row store.Client) api.Client {
	return api.Client{
		ID: row.ID, Name: row.Name, Phone: row.Phone, Birthday: row.Birthday,
		Language: row.Language, MarketingOptIn: row.MarketingOptIn, IsBlocked: row.IsBlocked,
	}
}
