// Package business creates a business and edits its profile, hours and booking rules.
package business

import (
	"context"
	"time"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/media"
	"kavua/server/internal/schedule"
)

type Service struct {
	db         *database.DB
	mediaStore *media.Store
	publicURL  string
}

func NewService(db *database.DB, mediaStore *media.Store, publicURL string) *Service {
	return &Service{db: db, mediaStore: mediaStore, publicURL: publicURL}
}

func (s *Service) GetBusiness(ctx context.Context, actor auth.Actor) (api.Business, error) {
	return s.describeBusiness(ctx, s.db.Queries, actor.Business)
}

func (s *Service) describeBusiness(ctx context.Context, queries *store.Queries, row store.Business) (api.Business, error) {
	weeklyHours, err := schedule.GetWeeklyHours(ctx, queries, row.ID, nil)
	return api.Business{
		ID:           row.ID,
		Profile:      api.BusinessProfile{Name: row.Name, Slug: row.Slug, TimeZone: row.TimeZone, Phone: row.Phone, Address: row.Address, Language: row.Language},
		Kind:         api.BusinessKind(row.Kind),
		Currency:     row.Currency,
		BookingURL:   s.publicURL + "/book/" + row.Slug,
		LogoPath:     getLogoPath(row),
		BookingRules: api.BookingRules{MinLeadMinutes: row.MinLeadMinutes, MaxAdvanceDays: row.MaxAdvanceDays, CancelWindowHours: row.CancelWindowHours},
		WeeklyHours:  weeklyHours,
		SetupStep:    api.SetupStep(row.SetupStep),
	}, err
}

// ToPublicProfile returns the fields of a business that anyone may read.
func ToPublicProfile(row store.Business, now time.Time) api.PublicProfile {
	return api.PublicProfile{
		Name: row.Name, Slug: row.Slug, Phone: row.Phone, Address: row.Address, TimeZone: row.TimeZone, Language: row.Language,
		LogoPath:          getLogoPath(row),
		Today:             row.GetDate(now),
		LastBookableDate:  schedule.GetLastBookableDate(row, now),
		CancelWindowHours: row.CancelWindowHours,
	}
}

func getLogoPath(row store.Business) *string {
	if row.LogoKey == nil {
		return nil
	}
	return new("/public/businesses/" + row.Slug + "/logo?v=" + *row.LogoKey)
}
