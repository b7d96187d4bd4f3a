package business

import (
	"context"
	"time"

	"kavua/server/api"
	"kavua/server/internal/account"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/schedule"
	"kavua/server/internal/staff"
)

// CreateBusiness makes the actor the owner of a new business and moves their session into it.
func (s *Service) CreateBusiness(ctx context.Context, actor auth.Actor, input api.NewBusinessInput) (api.Business, error) {
	const fieldPrefix = "profile."
	profile, err := normalizeProfile(fieldPrefix, input.Profile)
	if err != nil {
		return api.Business{}, err
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.Business, error) {
		row, err := tx.CreateBusiness(ctx, store.CreateBusinessParams{
			Name: profile.Name, Slug: profile.Slug, Kind: string(input.Kind), TimeZone: profile.TimeZone,
			Language: profile.Language, Phone: profile.Phone, Address: profile.Address, CreatedAt: tx.Now,
		})
		if err != nil {
			return api.Business{}, mapProfileError(fieldPrefix, err)
		}
		if err := schedule.ReplaceWeeklyHours(ctx, tx, row.ID, nil, getDefaultHours()); err != nil {
			return api.Business{}, err
		}
		if _, err := staff.CreateOwner(ctx, tx, row, actor.UserID, input.OwnerName); err != nil {
			return api.Business{}, err
		}
		if err := account.MoveSession(ctx, tx, actor, row.ID); err != nil {
			return api.Business{}, err
		}
		return s.describeBusiness(ctx, tx.Queries, row)
	})
}

// getDefaultHours returns 09:00–19:00 from Sunday to Thursday, and 09:00–14:00 on Friday.
func getDefaultHours() api.WeeklyHours {
	var hours api.WeeklyHours
	for weekday := time.Sunday; weekday <= time.Friday; weekday++ {
		hours.Days = append(hours.Days, api.WorkingDay{Weekday: int(weekday), StartMinute: 9 * 60, EndMinute: 19 * 60})
	}
	hours.Days[time.Friday].EndMinute = 14 * 60
	return hours
}
