package business

import (
	"context"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/realtime"
	"kavua/server/internal/schedule"
)

func (s *Service) UpdateProfile(ctx context.Context, actor auth.Actor, input api.BusinessProfile) (api.Business, error) {
	profile, err := normalizeProfile("", input)
	if err != nil {
		return api.Business{}, err
	}
	return s.applyUpdate(ctx, func(tx *database.Tx) (store.Business, error) {
		row, err := tx.UpdateBusinessProfile(ctx, store.UpdateBusinessProfileParams{
			ID: actor.Business.ID, Name: profile.Name, Slug: profile.Slug, TimeZone: profile.TimeZone,
			Language: profile.Language, Phone: profile.Phone, Address: profile.Address,
		})
		return row, mapProfileError("", err)
	})
}

func (s *Service) UpdateHours(ctx context.Context, actor auth.Actor, hours api.WeeklyHours) (api.Business, error) {
	return s.applyUpdate(ctx, func(tx *database.Tx) (store.Business, error) {
		return actor.Business, schedule.ReplaceWeeklyHours(ctx, tx, actor.Business.ID, nil, hours)
	})
}

func (s *Service) UpdateBookingRules(ctx context.Context, actor auth.Actor, rules api.BookingRules) (api.Business, error) {
	return s.applyUpdate(ctx, func(tx *database.Tx) (store.Business, error) {
		return tx.UpdateBookingRules(ctx, store.UpdateBookingRulesParams{
			ID: actor.Business.ID, MinLeadMinutes: rules.MinLeadMinutes, MaxAdvanceDays: rules.MaxAdvanceDays, CancelWindowHours: rules.CancelWindowHours,
		})
	})
}

func (s *Service) UpdateSetupStep(ctx context.Context, actor auth.Actor, step api.SetupStep) (api.Business, error) {
	return s.applyUpdate(ctx, func(tx *database.Tx) (store.Business, error) {
		return tx.UpdateSetupStep(ctx, store.UpdateSetupStepParams{ID: actor.Business.ID, SetupStep: string(step)})
	})
}

// applyUpdate runs update in a transaction, publishes the change and returns the updated business.
func (s *Service) applyUpdate(ctx context.Context, update func(tx *database.Tx) (store.Business, error)) (api.Business, error) {
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.Business, error) {
		row, err := update(tx)
		if err != nil {
			return api.Business{}, err
		}
		if err := realtime.Broadcast(ctx, tx, row.ID, api.RealtimeEventTypeBusinessChanged); err != nil {
			return api.Business{}, err
		}
		return s.describeBusiness(ctx, tx.Queries, row)
	})
}

func normalizeProfile(fieldPrefix string, profile api.BusinessProfile) (api.BusinessProfile, error) {
	if _, err := localtime.LoadLocation(profile.TimeZone); err != nil {
		return profile, apperror.NewFieldError(fieldPrefix+"timeZone", "invalid_time_zone", nil)
	}
	phone, err := contact.ParsePhone(fieldPrefix+"phone", profile.Phone)
	profile.Phone, profile.Name, profile.Address = phone, contact.CleanText(profile.Name), contact.CleanText(profile.Address)
	return profile, err
}

func mapProfileError(fieldPrefix string, err error) error {
	switch {
	case database.IsUniqueViolation(err):
		return apperror.NewFieldError(fieldPrefix+"slug", "slug_taken", nil)
	case database.IsInvalidParameter(err):
		return apperror.NewFieldError(fieldPrefix+"timeZone", "invalid_time_zone", nil)
	default:
		return err
	}
}
