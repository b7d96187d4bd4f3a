package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// GetWeeklyHours returns the own hours of staffID, or the business's hours if staffID is nil.
func GetWeeklyHours(ctx context.Context, queries *store.Queries, businessID uuid.UUID, staffID *uuid.UUID) (api.WeeklyHours, error) {
	rows, err := queries.ListWorkingHours(ctx, businessID)
	if err != nil {
		return api.WeeklyHours{}, fmt.Errorf("list working hours: %w", err)
	}
	return toWeeklyHours(groupWorkingDays(rows)[lo.FromPtr(staffID)]), nil
}

// GetBusinessHours returns the business's weekly hours, whatever the loaded range.
func (s Schedule) GetBusinessHours() api.WeeklyHours {
	return toWeeklyHours(s.workingDays[uuid.Nil])
}

// toWeeklyHours never returns nil days, which JSON would encode as null.
func toWeeklyHours(days []api.WorkingDay) api.WeeklyHours {
	return api.WeeklyHours{Days: append([]api.WorkingDay{}, days...)}
}

// ReplaceWeeklyHours validates and stores the hours of staffID, or of the business if staffID is nil.
// Field errors have paths such as "days.0.endMinute".
func ReplaceWeeklyHours(ctx context.Context, tx *database.Tx, businessID uuid.UUID, staffID *uuid.UUID, hours api.WeeklyHours) error {
	if err := validateWeeklyHours(hours); err != nil {
		return err
	}
	var rows []store.CreateWorkingHoursParams
	for _, day := range hours.Days {
		row := store.CreateWorkingHoursParams{BusinessID: businessID, StaffID: staffID, Weekday: day.Weekday, StartMinute: day.StartMinute, EndMinute: day.EndMinute}
		rows = append(rows, row)
		for _, breakRange := range day.Breaks {
			row.IsBreak, row.StartMinute, row.EndMinute = true, breakRange.StartMinute, breakRange.EndMinute
			rows = append(rows, row)
		}
	}
	// Without the lock, two concurrent replacements would leave the rows of both.
	if err := tx.LockBusiness(ctx, businessID); err != nil {
		return fmt.Errorf("lock business %s: %w", businessID, err)
	}
	if err := tx.DeleteWorkingHours(ctx, store.DeleteWorkingHoursParams{BusinessID: businessID, StaffID: staffID}); err != nil {
		return fmt.Errorf("delete working hours: %w", err)
	}
	_, err := tx.CreateWorkingHours(ctx, rows)
	return err
}

func validateWeeklyHours(hours api.WeeklyHours) error {
	seenWeekdays := map[int]bool{}
	for dayIndex, day := range hours.Days {
		if seenWeekdays[day.Weekday] {
			return apperror.NewFieldError(fmt.Sprintf("days.%d.weekday", dayIndex), "invalid", nil)
		}
		seenWeekdays[day.Weekday] = true
		if day.EndMinute <= day.StartMinute {
			return apperror.NewFieldError(fmt.Sprintf("days.%d.endMinute", dayIndex), "end_before_start", nil)
		}
		for breakIndex, breakRange := range day.Breaks {
			fieldPath := fmt.Sprintf("days.%d.breaks.%d.endMinute", dayIndex, breakIndex)
			if breakRange.EndMinute <= breakRange.StartMinute {
				return apperror.NewFieldError(fieldPath, "end_before_start", nil)
			}
			if breakRange.StartMinute < day.StartMinute || breakRange.EndMinute > day.EndMinute {
				return apperror.NewFieldError(fieldPath, "break_outside_hours", nil)
			}
		}
	}
	return nil
}

// groupWorkingDays indexes rows by staff ID, with the business's hours under uuid.Nil. It relies on
// the query's order: a weekday's hours come before its breaks.
func groupWorkingDays(rows []store.WorkingHour) map[uuid.UUID][]api.WorkingDay {
	daysByStaffID := map[uuid.UUID][]api.WorkingDay{}
	for _, row := range rows {
		staffID := lo.FromPtr(row.StaffID)
		days := daysByStaffID[staffID]
		if row.IsBreak {
			day := &days[len(days)-1]
			day.Breaks = append(day.Breaks, api.MinuteRange{StartMinute: row.StartMinute, EndMinute: row.EndMinute})
			continue
		}
		daysByStaffID[staffID] = append(days, api.WorkingDay{Weekday: row.Weekday, StartMinute: row.StartMinute, EndMinute: row.EndMinute, Breaks: []api.MinuteRange{}})
	}
	return daysByStaffID
}
