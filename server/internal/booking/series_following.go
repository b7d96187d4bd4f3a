package booking

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/schedule"
	"kavua/server/internal/servicecatalog"
)

// listFollowingOccurrences returns the open occurrences after current in its series, if it has one. It
// returns apperror.ErrForbidden if one of them is on a calendar that actor cannot access.
func listFollowingOccurrences(ctx context.Context, queries *store.Queries, actor auth.Actor, current appointment.Appointment) ([]appointment.Appointment, error) {
	if current.SeriesID == nil {
		return nil, nil
	}
	rows, err := queries.ListFollowingOccurrenceDetails(ctx, store.ListFollowingOccurrenceDetailsParams{
		BusinessID: actor.Business.ID, SeriesID: current.SeriesID, SeriesIndex: current.SeriesIndex,
	})
	if err != nil {
		return nil, fmt.Errorf("list occurrences of series %s: %w", current.SeriesID, err)
	}
	following := appointment.GroupRows(actor.Business, rows)
	if slices.ContainsFunc(following, func(next appointment.Appointment) bool { return !next.IsEditableBy(actor) }) {
		return nil, apperror.ErrForbidden
	}
	return following, nil
}

// cancelFollowingOccurrences ends current's series, if it has one, and returns the occurrences after it
// that it has cancelled.
func cancelFollowingOccurrences(ctx context.Context, tx *database.Tx, actor auth.Actor, current appointment.Appointment, reason api.CancellationReason) ([]appointment.Appointment, error) {
	following, err := listFollowingOccurrences(ctx, tx.Queries, actor, current)
	if err != nil || current.SeriesID == nil {
		return nil, err
	}
	err = tx.EndSeries(ctx, store.EndSeriesParams{
		BusinessID: actor.Business.ID, ID: *current.SeriesID, OccurrenceCount: *current.SeriesIndex, FirstRemovedDate: current.Date,
	})
	if err != nil {
		return nil, fmt.Errorf("end series %s: %w", current.SeriesID, err)
	}
	return following, markAllCancelled(ctx, tx, actor.Business, following, reason)
}

// replaceFollowingOccurrences frees the occurrences after current for a new recurrence. Their deposits
// and links behave as after a cancellation by the business, but no list or report counts them as one.
func replaceFollowingOccurrences(ctx context.Context, tx *database.Tx, actor auth.Actor, current appointment.Appointment) (seriesResult, error) {
	replaced, err := cancelFollowingOccurrences(ctx, tx, actor, current, api.CancellationReasonBusiness)
	if err != nil {
		return seriesResult{}, err
	}
	if err := tx.MarkOccurrencesReplaced(ctx, store.MarkOccurrencesReplacedParams{BusinessID: actor.Business.ID, Ids: listIDs(replaced)}); err != nil {
		return seriesResult{}, fmt.Errorf("mark occurrences after appointment %s as replaced: %w", current.ID, err)
	}
	return seriesResult{freedItems: listScheduledItems(replaced)}, nil
}

// moveFollowingOccurrences gives the rest of the series the weekday, time and items of edit. An
// occurrence that cannot move stays where it is, and its new date is listed as skipped.
func moveFollowingOccurrences(ctx context.Context, tx *database.Tx, actor auth.Actor, catalog servicecatalog.Catalog, edited appointment.Appointment, edit appointment.UpdateParams) (seriesResult, error) {
	business := actor.Business
	series, err := updateSeriesTemplate(ctx, tx, business, edited, edit)
	if err != nil {
		return seriesResult{}, err
	}
	following, err := listFollowingOccurrences(ctx, tx.Queries, actor, edited)
	if err != nil || len(following) == 0 {
		return seriesResult{}, err
	}
	// The caller writes the edited occurrence's new items. Its old time is free for the next one.
	if err := tx.DeleteAppointmentItems(ctx, store.DeleteAppointmentItemsParams{BusinessID: business.ID, AppointmentID: edited.ID}); err != nil {
		return seriesResult{}, fmt.Errorf("delete items of appointment %s: %w", edited.ID, err)
	}
	newDate := business.GetDate(edit.Items[0].Start)
	seriesSchedule, err := schedule.Load(ctx, tx.Queries, schedule.Query{
		Business: business, Staff: catalog.Staff, ExcludedAppointmentIDs: listIDs(following),
		From: newDate, To: getOccurrenceDate(series, *following[len(following)-1].SeriesIndex).AddDays(1),
	})
	if err != nil {
		return seriesResult{}, err
	}
	// An occurrence can take the old time of the next one, so a move to later dates starts with the last.
	if newDate.After(edited.Date) {
		slices.Reverse(following)
	}

	var result seriesResult
	for _, current := range following {
		planned := planOccurrence(catalog, seriesSchedule, series, *current.SeriesIndex, current)
		if edit.Note != edited.Note {
			current.Note = edit.Note
		}
		skipReason, err := moveOccurrence(ctx, tx, business, current, planned)
		if err != nil {
			return seriesResult{}, err
		}
		if skipReason != "" {
			result.SkippedDates = append(result.SkippedDates, api.SkippedDate{Date: planned.date, Reason: skipReason})
			continue
		}
		result.OccurrenceCount++
		result.isAnyMoved = result.isAnyMoved || isMoved(current, planned.items)
		result.freedItems = append(result.freedItems, current.ScheduledItems...)
	}
	slices.SortFunc(result.SkippedDates, func(a, b api.SkippedDate) int { return a.Date.Compare(b.Date) })
	return result, nil
}

// moveOccurrence returns why current cannot take its planned time, or "" once it has moved.
func moveOccurrence(ctx context.Context, tx *database.Tx, business store.Business, current appointment.Appointment, planned occurrence) (api.SkipReason, error) {
	if planned.skipReason != "" {
		return planned.skipReason, nil
	}
	err := tx.RunInSavepoint(ctx, func() error {
		_, err := appointment.Update(ctx, tx, business, current, appointment.UpdateParams{Items: planned.items, Note: current.Note, DepositAgorot: planned.depositAgorot})
		return err
	})
	if errors.Is(err, appointment.ErrSlotConflict) {
		return api.SkipReasonConflict, nil
	}
	return "", err
}

func updateSeriesTemplate(ctx context.Context, tx *database.Tx, business store.Business, edited appointment.Appointment, edit appointment.UpdateParams) (store.RecurrenceSeries, error) {
	series, err := tx.GetSeries(ctx, store.GetSeriesParams{BusinessID: business.ID, ID: *edited.SeriesID})
	if err != nil {
		return series, fmt.Errorf("get series %s: %w", edited.SeriesID, err)
	}
	newStart := edit.Items[0].Start
	if err := validateSeriesStart(tx.Now, newStart); err != nil {
		return series, err
	}
	series.AnchorDate = business.GetDate(newStart).AddDays(-*edited.SeriesIndex * series.IntervalWeeks * 7)
	series.StartMinute, series.Items = localtime.GetMinute(newStart, business.Location()), toItemInputs(edit.Items)
	if edit.Note != edited.Note {
		series.Note = edit.Note
	}
	return series, tx.UpdateSeriesTemplate(ctx, store.UpdateSeriesTemplateParams{
		BusinessID: business.ID, ID: series.ID, AnchorDate: series.AnchorDate, StartMinute: series.StartMinute, Items: series.Items, Note: series.Note,
	})
}
