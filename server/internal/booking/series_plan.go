package booking

import (
	"context"
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/availability"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/schedule"
	"kavua/server/internal/servicecatalog"
)

// seriesHorizonDays is how far ahead the occurrences of a series exist as appointments.
const seriesHorizonDays = 26 * 7

// occurrence is one date of a series. It is booked unless it has a skipReason.
type occurrence struct {
	index         int
	date          civil.Date
	items         []availability.Item
	depositAgorot int
	skipReason    api.SkipReason
}

// PreviewSeries returns the dates that saving the series would book and skip.
func (s *Service) PreviewSeries(ctx context.Context, actor auth.Actor, input api.SeriesPreviewInput) (api.SeriesPreview, error) {
	if err := authorizeItems(actor, input.Items); err != nil {
		return api.SeriesPreview{}, err
	}
	series, err := defineSeries(actor.Business, s.db.Now(), input.StartsAt, input.Items, input.Recurrence)
	if err != nil {
		return api.SeriesPreview{}, err
	}
	edited, err := s.getEditedAppointment(ctx, actor, input.ExcludeAppointmentID)
	if err != nil {
		return api.SeriesPreview{}, err
	}
	replaced, err := listFollowingOccurrences(ctx, s.db.Queries, actor, edited)
	if err != nil {
		return api.SeriesPreview{}, err
	}
	occurrences, err := planOccurrences(ctx, s.db.Queries, actor.Business, series, s.db.Now(), append(replaced, edited))

	preview := api.SeriesPreview{Dates: []civil.Date{series.AnchorDate}, SkippedDates: []api.SkippedDate{}}
	for _, planned := range occurrences {
		if planned.skipReason == "" {
			preview.Dates = append(preview.Dates, planned.date)
		} else {
			preview.SkippedDates = append(preview.SkippedDates, api.SkippedDate{Date: planned.date, Reason: planned.skipReason})
		}
	}
	return preview, err
}

// defineSeries returns an unsaved series whose first occurrence is at start. An end date becomes a count.
func defineSeries(business store.Business, now, start time.Time, items []api.AppointmentItemInput, recurrence api.Recurrence) (store.RecurrenceSeries, error) {
	if err := validateSeriesStart(now, start); err != nil {
		return store.RecurrenceSeries{}, err
	}
	series := store.RecurrenceSeries{
		AnchorDate: business.GetDate(start), StartMinute: localtime.GetMinute(start, business.Location()),
		IntervalWeeks: recurrence.IntervalWeeks, OccurrenceCount: recurrence.Count, NextIndex: 1, Items: items,
	}
	switch {
	case recurrence.Until == nil:
		return series, nil
	case recurrence.Count != nil:
		return series, apperror.NewFieldError("recurrence.until", "count_and_until", nil)
	case recurrence.Until.Before(series.AnchorDate):
		return series, apperror.NewFieldError("recurrence.until", "end_before_start", nil)
	}
	series.OccurrenceCount = new(recurrence.Until.DaysSince(series.AnchorDate)/(7*series.IntervalWeeks) + 1)
	return series, nil
}

// validateSeriesStart bounds the number of past occurrences that an extension has to book.
func validateSeriesStart(now, start time.Time) error {
	if now.Sub(start) > seriesHorizonDays*24*time.Hour {
		return apperror.NewFieldError("startsAt", "series_in_past", nil)
	}
	return nil
}

func getOccurrenceDate(series store.RecurrenceSeries, index int) civil.Date {
	return series.AnchorDate.AddDays(index * series.IntervalWeeks * 7)
}

// planOccurrences returns the occurrences from series.NextIndex to the horizon, as if the appointments
// in ignored did not exist.
func planOccurrences(ctx context.Context, queries *store.Queries, business store.Business, series store.RecurrenceSeries, now time.Time, ignored []appointment.Appointment) ([]occurrence, error) {
	catalog, err := servicecatalog.Load(ctx, queries, business.ID)
	if err != nil {
		return nil, err
	}
	horizon := business.GetDate(now).AddDays(seriesHorizonDays)
	firstDate := getOccurrenceDate(series, series.NextIndex)
	seriesSchedule, err := schedule.Load(ctx, queries, schedule.Query{
		Business: business, Staff: catalog.Staff, From: firstDate, To: horizon.AddDays(1), ExcludedAppointmentIDs: listIDs(ignored),
	})
	if err != nil {
		return nil, err
	}

	var occurrences []occurrence
	for index := series.NextIndex; series.OccurrenceCount == nil || index < *series.OccurrenceCount; index++ {
		date := getOccurrenceDate(series, index)
		if date.After(horizon) {
			break
		}
		occurrences = append(occurrences, planOccurrence(catalog, seriesSchedule, series, index, appointment.Appointment{}))
	}
	return occurrences, nil
}

// planOccurrence keeps the series' local time. current is zero unless the occurrence is being moved.
// seriesSchedule includes the next date, because an occurrence can run past midnight.
func planOccurrence(catalog servicecatalog.Catalog, seriesSchedule schedule.Schedule, series store.RecurrenceSeries, index int, current appointment.Appointment) occurrence {
	date := getOccurrenceDate(series, index)
	day, nextDay := seriesSchedule.GetDay(date), seriesSchedule.GetDay(date.AddDays(1))
	items, err := scheduleItems(catalog, current, localtime.ToInstant(day.Date, series.StartMinute, day.Location), series.Items)
	planned := occurrence{index: index, date: day.Date, items: items, depositAgorot: catalog.GetDepositAgorot(items)}
	switch {
	case err != nil:
		planned.skipReason = api.SkipReasonUnavailable
	case slices.ContainsFunc(items, day.HasTimeOff):
		planned.skipReason = api.SkipReasonTimeOff
	case slices.ContainsFunc(items, day.HasConflict) || slices.ContainsFunc(items, nextDay.HasConflict):
		planned.skipReason = api.SkipReasonConflict
	}
	return planned
}

func listIDs(appointments []appointment.Appointment) []api.ID {
	return lo.Map(appointments, func(listed appointment.Appointment, _ int) api.ID { return listed.ID })
}
