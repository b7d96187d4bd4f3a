package messaging

import (
	"context"
	"fmt"
	"time"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/realtime"
)

func (s *Service) GetSettings(actor auth.Actor) api.MessageSettings {
	business := actor.Business
	return api.MessageSettings{ReminderHours: business.ReminderHours, BirthdayOn: business.BirthdayOn, QuietHours: getQuietHours(business)}
}

func (s *Service) UpdateSettings(ctx context.Context, actor auth.Actor, input api.MessageSettings) error {
	params := store.UpdateMessageSettingsParams{ID: actor.Business.ID, ReminderHours: input.ReminderHours, BirthdayOn: input.BirthdayOn}
	if hours := input.QuietHours; hours != nil {
		if hours.StartMinute%localtime.MinutesPerDay == hours.EndMinute%localtime.MinutesPerDay {
			return apperror.NewFieldError("quietHours.endMinute", "same_start_and_end", nil)
		}
		params.QuietStartMinute, params.QuietEndMinute = &hours.StartMinute, &hours.EndMinute
	}
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		if err := tx.UpdateMessageSettings(ctx, params); err != nil {
			return fmt.Errorf("update message settings: %w", err)
		}
		return realtime.Broadcast(ctx, tx, actor.Business.ID, api.RealtimeEventTypeBusinessChanged)
	})
}

// IsQuietTime reports whether instant is in the hours that defer reminders, greetings and offers.
func IsQuietTime(business store.Business, instant time.Time) bool {
	hours := getQuietHours(business)
	if hours == nil {
		return false
	}
	minute := localtime.GetMinute(instant, business.Location())
	if hours.StartMinute < hours.EndMinute {
		return minute >= hours.StartMinute && minute < hours.EndMinute
	}
	return minute >= hours.StartMinute || minute < hours.EndMinute
}

func getQuietHours(business store.Business) *api.MinuteRange {
	if business.QuietStartMinute == nil {
		return nil
	}
	return &api.MinuteRange{StartMinute: *business.QuietStartMinute, EndMinute: *business.QuietEndMinute}
}
