package demo

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/database"
	"kavua/server/internal/waitlist"
)

// waitingClient waits from spareDays before the cancelled date until spareDays after it.
type waitingClient struct {
	name          string
	spareDays     int
	requiresStaff bool
}

// cancellation frees a slot near startMinute, at least dayOffset days from today, minutesAgo before now.
type cancellation struct {
	service, staff         string
	dayOffset, startMinute int
	minutesAgo             time.Duration
	waiting                []waitingClient
	// isRefilled lets each offer expire except the last, whose client takes the slot.
	isRefilled bool
}

var cancellations = []cancellation{
	{"Pedicure", "Maya", 5, 10 * 60, 170, []waitingClient{{name: "Lior Azulay"}}, true},
	{"Skin fade", "Yossi", 3, 11*60 + 30, 155, []waitingClient{{name: "Tom Harel"}, {name: "Ido Segal"}}, true},
	{"Gel manicure", "Maya", 2, 15 * 60, 18, []waitingClient{{name: "Gili Shani"}, {name: "Adi Ron", spareDays: 1}, {name: "Shir Amar", requiresStaff: true}}, false},
}

func (s *salon) seedWaitlist(ctx context.Context) error {
	for _, script := range cancellations {
		booking, err := s.findFreeBooking(ctx, script)
		if err != nil {
			return err
		}
		if err := s.cancelAwaitedBooking(ctx, script, booking); err != nil {
			return err
		}
		if script.isRefilled {
			if err := s.refillBooking(ctx, script, booking); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *salon) findFreeBooking(ctx context.Context, script cancellation) (api.NewAppointmentInput, error) {
	items := []api.AppointmentItemInput{{ServiceID: s.services[script.service].ID, StaffID: s.staff[script.staff]}}
	getDistance := func(slot api.Slot) int {
		return max(slot.StartMinute-script.startMinute, script.startMinute-slot.StartMinute)
	}
	for dayOffset := script.dayOffset; ; dayOffset++ {
		slots, err := s.Services.Booking.ListStaffSlots(ctx, s.owner, api.StaffSlotQuery{Date: s.getDate(dayOffset), Items: items})
		if err != nil || len(slots) > 0 {
			nearest := lo.MinBy(slots, func(a, b api.Slot) bool { return getDistance(a) < getDistance(b) })
			return api.NewAppointmentInput{ClientID: s.pickClient(script.staff == "Yossi").ID, StartsAt: nearest.StartsAt, Items: items}, err
		}
	}
}

func (s *salon) cancelAwaitedBooking(ctx context.Context, script cancellation, booking api.NewAppointmentInput) error {
	cancelledAt := s.now.Add(-script.minutesAgo * time.Minute)
	s.clock.Set(cancelledAt.Add(-40 * time.Hour))
	booked, err := s.bookAndConfirm(ctx, booking)
	if err != nil {
		return err
	}
	for _, client := range script.waiting {
		request := api.WaitlistRequest{
			ServiceID: booking.Items[0].ServiceID, StaffID: lo.Ternary(client.requiresStaff, &booking.Items[0].StaffID, nil),
			DateFrom: booked.Date.AddDays(-client.spareDays), DateTo: booked.Date.AddDays(client.spareDays),
		}
		if err := s.Services.Waitlist.CreateEntry(ctx, s.owner, api.WaitlistEntryInput{ClientID: s.getClient(client.name).ID, Request: request}); err != nil {
			return err
		}
	}
	s.clock.Set(cancelledAt)
	if _, err := s.Services.Booking.CancelAppointment(ctx, s.owner, booked.ID, api.CancellationInput{Reason: "client", Scope: api.SeriesScopeSingle}); err != nil {
		return err
	}
	return s.sendQueuedMessages(ctx)
}

func (s *salon) refillBooking(ctx context.Context, script cancellation, booking api.NewAppointmentInput) error {
	for range len(script.waiting) - 1 {
		s.clock.Set(s.clock.Now().Add(time.Hour))
		if err := s.DB.RunInTx(ctx, func(tx *database.Tx) error { return waitlist.ReconcileOffers(ctx, tx, s.owner.Business, nil) }); err != nil {
			return err
		}
		if err := s.sendQueuedMessages(ctx); err != nil {
			return err
		}
	}
	s.clock.Set(s.clock.Now().Add(11 * time.Minute))
	booking.ClientID = s.getClient(lo.LastOrEmpty(script.waiting).name).ID
	_, err := s.bookAndConfirm(ctx, booking)
	return err
}

func (s *salon) bookAndConfirm(ctx context.Context, booking api.NewAppointmentInput) (api.Appointment, error) {
	result, err := s.Services.Booking.CreateAppointment(ctx, s.owner, uuid.NewString(), booking)
	if err != nil {
		return api.Appointment{}, err
	}
	return result.Appointment, s.sendQueuedMessages(ctx)
}
