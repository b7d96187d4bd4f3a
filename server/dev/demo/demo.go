// Package demo fills a database with two believable salons, one in English and one in Hebrew.
package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"kavua/server/api"
	"kavua/server/dev/fake"
	"kavua/server/internal/app"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
)

// salon is the state that the seeding steps share.
type salon struct {
	*app.App
	// clock is set to now before each step. A step moves it to write history.
	clock    *fake.Clock
	now      time.Time
	random   *rand.Rand
	slug     string
	language api.Language

	owner        auth.Actor
	staff        map[string]api.ID
	services     map[string]api.Service
	clients      []api.Client
	appointments []appointment.Appointment
}

// text is a string in both languages. The English one is also the key in salon's maps.
type text struct{ en, he string }

// SeedSalons adds each demo salon that the database lacks.
func SeedSalons(ctx context.Context, config app.Config) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return seedSalon(ctx, config, "demo", api.LanguageEn) })
	group.Go(func() error { return seedSalon(ctx, config, "demo-he", api.LanguageHe) })
	return group.Wait()
}

func seedSalon(ctx context.Context, config app.Config, slug string, language api.Language) (err error) {
	now := config.Clock.Now()
	s := &salon{clock: fake.NewClock(now), now: now, random: rand.New(rand.NewPCG(1, 2)), slug: slug, language: language}
	config.Clock = s.clock
	if s.App, err = app.New(ctx, config); err != nil {
		return err
	}
	defer s.Close()
	if _, err := s.DB.GetBusinessBySlug(ctx, slug); !database.IsNotFound(err) {
		return err
	}
	steps := []func(context.Context) error{
		s.seedBusiness, s.seedStaff, s.seedServices, s.seedClients, s.seedCalendar,
		s.seedClientFiles, s.seedRegister, s.seedWaitlist, s.seedMessages,
	}
	for index, step := range steps {
		s.clock.Set(now)
		if err := step(ctx); err != nil {
			return fmt.Errorf("salon %s, step %d: %w", slug, index, err)
		}
	}
	return nil
}

func (s *salon) translateText(value text) string {
	return lo.Ternary(s.language == api.LanguageHe, value.he, value.en)
}
