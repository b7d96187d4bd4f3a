package booking

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// seriesResult is what a change did to the occurrences after the one that the user chose.
type seriesResult struct {
	OccurrenceCount int
	SkippedDates    []api.SkippedDate
	freedItems      []availability.Item
	isAnyMoved      bool
}

// startSeries makes first the first occurrence of a new series, in the database and in *first, and books
// the others up to the horizon.
func startSeries(ctx context.Context, tx *database.Tx, business store.Business, first *appointment.Appointment, recurrence api.Recurrence) (seriesResult, error) {
	series, err := defineSeries(business, tx.Now, first.StartsAt, toItemInputs(first.ScheduledItems), recurrence)
	if err != nil {
		return seriesResult{}, err
	}
	series, err = tx.CreateSeries(ctx, store.CreateSeriesParams{
		BusinessID: business.ID, ClientID: first.ClientID, AnchorDate: series.AnchorDate, StartMinute: series.StartMinute,
		IntervalWeeks: series.IntervalWeeks, OccurrenceCount: series.OccurrenceCount, Items: series.Items, Note: first.Note,
	})
	if err != nil {
		return seriesResult{}, fmt.Errorf("create series: %w", err)
	}
	if err := tx.SetFirstOccurrence(ctx, store.SetFirstOccurrenceParams{BusinessID: business.ID, ID: first.ID, SeriesID: series.ID}); err != nil {
		return seriesResult{}, fmt.Errorf("attach appointment %s to series %s: %w", first.ID, series.ID, err)
	}
	first.SeriesID, first.SeriesIndex, first.IntervalWeeks = &series.ID, new(0), &series.IntervalWeeks
	return extendSeries(ctx, tx, business, series)
}

// extendSeries books or skips each occurrence that has come within the horizon.
func extendSeries(ctx context.Context, tx *database.Tx, business store.Business, series store.RecurrenceSeries) (seriesResult, error) {
	occurrences, err := planOccurrences(ctx, tx.Queries, business, series, tx.Now, nil)
	if err != nil {
		return seriesResult{}, err
	}
	var result seriesResult
	for _, planned := range occurrences {
		if planned.skipReason != "" {
			result.SkippedDates = append(result.SkippedDates, api.SkippedDate{Date: planned.date, Reason: planned.skipReason})
			continue
		}
		_, err := appointment.Create(ctx, tx, business, appointment.CreateParams{
			ClientID: series.ClientID, Items: planned.items, Source: api.AppointmentSourceStaff, Note: series.Note,
			DepositAgorot: planned.depositAgorot, SeriesID: &series.ID, SeriesIndex: &planned.index,
		})
		if err != nil {
			return seriesResult{}, err
		}
		result.OccurrenceCount++
	}
	return result, tx.UpdateSeriesNextIndex(ctx, store.UpdateSeriesNextIndexParams{BusinessID: business.ID, ID: series.ID, NextIndex: series.NextIndex + len(occurrences)})
}

// extendAllSeries finds work just after each business's midnight, when its horizon moves by a day.
func (s *Service) extendAllSeries(ctx context.Context) error {
	dueSeries, err := s.db.ListSeriesToExtend(ctx, store.ListSeriesToExtendParams{Now: s.db.Now(), HorizonDays: seriesHorizonDays})
	for _, due := range dueSeries {
		err = errors.Join(err, s.runForBusiness(ctx, due.BusinessID, func(tx *database.Tx, business store.Business) error {
			return extendAndRecordSkips(ctx, tx, business, due.ID)
		}))
	}
	return err
}

func extendAndRecordSkips(ctx context.Context, tx *database.Tx, business store.Business, seriesID uuid.UUID) error {
	series, err := tx.GetSeries(ctx, store.GetSeriesParams{BusinessID: business.ID, ID: seriesID})
	if err != nil {
		return fmt.Errorf("get series %s: %w", seriesID, err)
	}
	result, err := extendSeries(ctx, tx, business, series)
	if err != nil {
		return fmt.Errorf("extend series %s: %w", seriesID, err)
	}
	for _, skipped := range result.SkippedDates {
		params := store.CreateSkippedOccurrenceParams{BusinessID: business.ID, SeriesID: seriesID, Date: skipped.Date, Reason: string(skipped.Reason), CreatedAt: tx.Now}
		if err := tx.CreateSkippedOccurrence(ctx, params); err != nil {
			return fmt.Errorf("record skipped occurrence of series %s: %w", seriesID, err)
		}
	}
	return finishChange(ctx, tx, business, calendarChange{})
}

func toItemInputs(items []availability.Item) []api.AppointmentItemInput {
	return lo.Map(items, func(item availability.Item, _ int) api.AppointmentItemInput {
		return api.AppointmentItemInput{ServiceID: item.ServiceID, StaffID: item.StaffID, DurationMinutes: &item.DurationMinutes}
	})
}
