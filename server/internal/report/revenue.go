package report

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
)

type revenueRow = store.SumRevenueByDimensionRow

func (s *Service) sumRevenue(ctx context.Context, business store.Business, language api.Language, period Period) (api.Revenue, error) {
	rows, err := s.db.SumRevenueByDimension(ctx, store.SumRevenueByDimensionParams{
		BusinessID: business.ID, FirstDate: period.From, LastDate: period.To, ProductsLabel: i18n.Translate(language, "report.products", nil),
	})
	if err != nil {
		return api.Revenue{}, fmt.Errorf("sum revenue: %w", err)
	}
	rows = lo.Filter(rows, func(row revenueRow, _ int) bool { return row.ReceivedAgorot != 0 })
	rowsByDimension := lo.GroupBy(rows, func(row revenueRow) string { return row.Dimension })
	return api.Revenue{
		ReceivedAgorot: lo.SumBy(rowsByDimension["day"], func(row revenueRow) int { return row.ReceivedAgorot }),
		ByDay:          listDayRevenues(period, rowsByDimension["day"]),
		ByMethod:       database.MapRows(rowsByDimension["method"], toMethodTotal),
		ByStaff:        database.MapRows(rowsByDimension["staff"], toNamedRevenue),
		ByService:      database.MapRows(rowsByDimension["service"], toNamedRevenue),
	}, nil
}

func (s *Service) sumPreviousRevenue(ctx context.Context, business store.Business, period Period) (api.PeriodRevenue, error) {
	previous := period.getPrevious(business.GetDate(s.db.Now()))
	receivedAgorot, err := s.db.SumPeriodRevenue(ctx, store.SumPeriodRevenueParams{BusinessID: business.ID, FirstDate: previous.From, LastDate: previous.To})
	return api.PeriodRevenue{From: previous.From, To: previous.To, ReceivedAgorot: receivedAgorot}, err
}

// listDayRevenues returns every date of the period, with 0 for a date that has no row.
func listDayRevenues(period Period, rows []revenueRow) []api.DayRevenue {
	rowsByDate := lo.KeyBy(rows, func(row revenueRow) string { return row.Label })
	return lo.Times(period.countDays(), func(index int) api.DayRevenue {
		date := period.From.AddDays(index)
		return api.DayRevenue{Date: date, ReceivedAgorot: rowsByDate[date.String()].ReceivedAgorot}
	})
}

func toMethodTotal(row revenueRow) api.MethodTotal {
	return api.MethodTotal{Method: api.PaymentMethod(row.Label), ReceivedAgorot: row.ReceivedAgorot}
}

func toNamedRevenue(row revenueRow) api.NamedRevenue {
	return api.NamedRevenue{Name: row.Label, ReceivedAgorot: row.ReceivedAgorot}
}
