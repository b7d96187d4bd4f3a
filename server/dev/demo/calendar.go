package demo

import (
	"context"
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/localtime"
	"kavua/server/internal/schedule"
	"kavua/server/internal/servicecatalog"
)

const (
	historyDays = 42
	futureDays  = 14
)

// seedCalendar books the scripted visits, then random ones around them. It leaves s.appointments in
// time order, with the past ones not charged yet.
func (s *salon) seedCalendar(ctx context.Context) error {
	catalog, err := servicecatalog.Load(ctx, s.DB.Queries, s.owner.Business.ID)
	if err != nil {
		return err
	}
	for _, scripted := range scriptedVisits {
		candidates, err := catalog.ResolveChoices(lo.Map(scripted.services, func(name string, _ int) api.ServiceChoice {
			return api.ServiceChoice{ServiceID: s.services[name].ID, StaffID: new(s.staff[scripted.staff])}
		}))
		if err != nil {
			return err
		}
		items := availability.SequenceItems(s.getInstant(scripted.dayOffset, scripted.startMinute), lo.Flatten(candidates))
		params := appointment.CreateParams{ClientID: s.getClient(scripted.client).ID, Items: items, Source: scripted.source, RequestsDeposit: scripted.source == byClient}
		if err := s.bookVisit(ctx, catalog, params); err != nil {
			return err
		}
	}
	if err := s.seedSeriesAndTimeOff(ctx); err != nil {
		return err
	}
	for dayOffset := -historyDays; dayOffset <= futureDays; dayOffset++ {
		if err := s.fillDay(ctx, catalog, dayOffset); err != nil {
			return err
		}
	}
	slices.SortFunc(s.appointments, func(a, b appointment.Appointment) int { return a.StartsAt.Compare(b.StartsAt) })
	return nil
}

func (s *salon) seedSeriesAndTimeOff(ctx context.Context) error {
	s.clock.Set(s.now)
	_, err := s.Services.Booking.CreateAppointment(ctx, s.owner, uuid.NewString(), api.NewAppointmentInput{
		ClientID: s.getClient("Shira Levi").ID, StartsAt: s.getInstant(0, 13*60+45), AllowOutsideHours: new(true),
		Items:      []api.AppointmentItemInput{{ServiceID: s.services["Cut & style"].ID, StaffID: s.staff["Dana"]}},
		Recurrence: &api.Recurrence{IntervalWeeks: 4, Count: new(6)},
	})
	if err != nil {
		return err
	}
	_, err = s.Services.Calendar.CreateTimeOff(ctx, s.owner, api.TimeOffInput{
		StaffID: new(s.staff["Yossi"]), StartsAt: s.getInstant(0, 14*60), EndsAt: s.getInstant(0, 15*60+30),
		Reason: s.translateText(text{"Dentist", "רופא שיניים"}),
	})
	return err
}

// fillDay books random services into free time, most densely in the days around today.
func (s *salon) fillDay(ctx context.Context, catalog servicecatalog.Catalog, dayOffset int) error {
	date := s.getDate(dayOffset)
	daySchedule, err := schedule.Load(ctx, s.DB.Queries, schedule.Query{Business: s.owner.Business, Staff: catalog.Staff, From: date, To: date})
	if err != nil {
		return err
	}
	day := daySchedule.GetDay(date)
	// Today's morning and early afternoon are scripted.
	startWindow := availability.Interval{Start: s.getInstant(dayOffset, lo.Ternary(dayOffset == 0, 15*60+30, 0)), End: s.getInstant(dayOffset+1, 0)}
	for range max(3+s.random.IntN(4), 20-max(dayOffset, -dayOffset)*3/2) {
		index := s.random.IntN(len(services))
		query := availability.Query{Candidates: [][]availability.Offering{catalog.ListOfferings(catalog.Services[index])}, StartWindow: startWindow}
		slots := availability.ListSlots(day, query)
		if len(slots) < 3 {
			continue // Leave something to book.
		}
		item := slots[s.random.IntN(len(slots))/2].Items[0]
		client := s.pickClient(services[index].category == barberCategory)
		params := appointment.CreateParams{ClientID: client.ID, Items: []availability.Item{item}, Source: lo.Ternary(s.random.IntN(3) == 0, byClient, byStaff)}
		if err := s.bookVisit(ctx, catalog, params); err != nil {
			return err
		}
		staffDay := day.Staff[item.StaffID]
		staffDay.Busy = item.AppendOccupiedIntervals(staffDay.Busy)
		day.Staff[item.StaffID] = staffDay
	}
	return nil
}

// bookVisit stores an appointment as if it was booked some days ago, and without sending messages.
func (s *salon) bookVisit(ctx context.Context, catalog servicecatalog.Catalog, params appointment.CreateParams) error {
	span := availability.GetSpan(params.Items)
	params.DepositAgorot = catalog.GetDepositAgorot(params.Items)
	s.clock.Set(lo.Earliest(span.Start, s.now).Add(-time.Duration(1+s.random.IntN(240)) * time.Hour))
	if params.RequestsDeposit && params.DepositAgorot > 0 {
		s.clock.Set(s.now)
	}
	return s.DB.RunInTx(ctx, func(tx *database.Tx) error {
		created, err := appointment.Create(ctx, tx, s.owner.Business, params)
		if status := s.getStatusAtNow(span); err == nil && created.CanChangeTo(status) {
			created, err = appointment.SetStatus(ctx, tx, s.owner.Business, created, appointment.StatusChange{Status: status})
		}
		s.appointments = append(s.appointments, created)
		return err
	})
}

func (s *salon) getStatusAtNow(span availability.Interval) api.AppointmentStatus {
	switch {
	case span.Contains(s.now):
		return api.AppointmentStatusArrived
	case span.Start.After(s.now) && span.Start.Before(s.now.Add(time.Hour)):
		return api.AppointmentStatusConfirmed
	default:
		return api.AppointmentStatusBooked
	}
}

func (s *salon) getDate(dayOffset int) civil.Date {
	return s.owner.Business.GetDate(s.now).AddDays(dayOffset)
}

func (s *salon) getInstant(dayOffset, minute int) time.Time {
	return localtime.ToInstant(s.getDate(dayOffset), minute, s.owner.Business.Location())
}
