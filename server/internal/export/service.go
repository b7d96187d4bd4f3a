// Package export writes clients and appointments to spreadsheets.
package export

import (
	"context"
	"fmt"
	"io"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
	"kavua/server/internal/localtime"
	"kavua/server/internal/spreadsheet"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

func (s *Service) ExportClients(ctx context.Context, actor auth.Actor, language api.Language) (io.Reader, error) {
	clients, err := s.db.ListAllClients(ctx, actor.Business.ID)
	if err != nil {
		return nil, fmt.Errorf("list clients: %w", err)
	}
	rows := database.MapRows(clients, func(client store.Client) []any {
		var birthday any
		if client.Birthday != nil {
			birthday = *client.Birthday
		}
		return []any{
			client.Name, lo.FromPtr(client.Phone), birthday, translateValue(language, client.Language),
			translateValue(language, client.MarketingOptIn), translateValue(language, client.IsBlocked), actor.Business.GetDate(client.CreatedAt),
		}
	})
	return encodeTable(language, rows, "name", "phone", "birthday", "language", "marketing", "blocked", "added")
}

func (s *Service) ExportAppointments(ctx context.Context, actor auth.Actor, language api.Language, from, to civil.Date) (io.Reader, error) {
	if err := localtime.ValidateRange(from, to, localtime.MaxReportDays); err != nil {
		return nil, err
	}
	location := actor.Business.Location()
	rangeStart, rangeEnd := localtime.GetBounds(from, to, location)
	items, err := s.db.ListExportedItems(ctx, store.ListExportedItemsParams{BusinessID: actor.Business.ID, RangeStart: rangeStart, RangeEnd: rangeEnd})
	if err != nil {
		return nil, fmt.Errorf("list items from %s to %s: %w", from, to, err)
	}
	rows := database.MapRows(items, func(item store.ListExportedItemsRow) []any {
		start := item.StartsAt.In(location)
		return []any{
			civil.DateOf(start), start.Format("15:04"), item.DurationMinutes, item.ClientName, lo.FromPtr(item.ClientPhone),
			item.ServiceName, item.StaffName, spreadsheet.Agorot(item.PriceAgorot),
			translateValue(language, item.Status), translateValue(language, item.Source), item.Note,
		}
	})
	return encodeTable(language, rows, "date", "time", "minutes", "name", "phone", "service", "staff", "price", "status", "source", "note")
}

func encodeTable(language api.Language, rows [][]any, columnNames ...string) (io.Reader, error) {
	headerIDs := lo.Map(columnNames, func(name string, _ int) string { return "data_export." + name })
	return spreadsheet.EncodeXLSX(spreadsheet.Table{Language: language, HeaderIDs: headerIDs, Rows: rows})
}

func translateValue(language api.Language, value any) string {
	return i18n.Translate(language, fmt.Sprintf("data_export.value.%v", value), nil)
}
