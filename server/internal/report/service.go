// Package report sums revenue, appointments and clients over a date range.
package report

import (
	"context"
	"fmt"

	"golang.org/x/sync/errgroup"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// GetReport runs four queries concurrently, whatever the length of the period.
func (s *Service) GetReport(ctx context.Context, actor auth.Actor, language api.Language, period Period) (api.Report, error) {
	if err := period.validateRange(); err != nil {
		return api.Report{}, err
	}
	business := actor.Business
	rangeStart, rangeEnd := localtime.GetBounds(period.From, period.To, business.Location())

	var report api.Report
	var previousRevenue api.PeriodRevenue
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		report.Revenue, err = s.sumRevenue(ctx, business, language, period)
		return err
	})
	group.Go(func() (err error) {
		previousRevenue, err = s.sumPreviousRevenue(ctx, business, period)
		return err
	})
	group.Go(func() error {
		rows, err := s.db.CountAppointmentsByStatus(ctx, store.CountAppointmentsByStatusParams{BusinessID: business.ID, RangeStart: rangeStart, RangeEnd: rangeEnd})
		report.AppointmentsByStatus = database.MapRows(rows, func(row store.CountAppointmentsByStatusRow) api.StatusCount {
			return api.StatusCount{Status: row.Status, Count: row.Count}
		})
		return err
	})
	group.Go(func() error {
		clients, err := s.db.CountVisitingClients(ctx, store.CountVisitingClientsParams{BusinessID: business.ID, RangeStart: rangeStart, RangeEnd: rangeEnd, Now: s.db.Now()})
		report.ReturningClientCount = clients.ReturningClientCount
		report.NewClientCount = clients.ClientCount - clients.ReturningClientCount
		return err
	})
	if err := group.Wait(); err != nil {
		return api.Report{}, fmt.Errorf("query report from %s to %s: %w", period.From, period.To, err)
	}
	report.Revenue.PreviousPeriod = previousRevenue
	return report, nil
}
