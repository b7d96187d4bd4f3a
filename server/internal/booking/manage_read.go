package booking

import (
	"context"
	"fmt"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/business"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
	"kavua/server/internal/register"
	"kavua/server/internal/schedule"
)

// GetLink returns the kind, language and business of the page at /m/{token}.
func (s *Service) GetLink(ctx context.Context, token string) (api.Link, error) {
	resolved, err := link.ResolveAnyKind(ctx, s.db, token)
	if err != nil {
		return api.Link{}, err
	}
	return api.Link{Kind: resolved.Kind, Language: resolved.ClientLanguage, Business: business.ToPublicProfile(resolved.Business, s.db.Now())}, nil
}

func (s *Service) GetManagedAppointment(ctx context.Context, token string) (api.ManagedAppointment, error) {
	linkedBusiness, current, err := s.getLinkedAppointment(ctx, token)
	if err != nil {
		return api.ManagedAppointment{}, err
	}
	return describeForClient(ctx, s.db.Queries, linkedBusiness, current, s.db.Now())
}

// GetCalendarFile returns the appointment as an iCalendar event. Importing it again updates the event.
func (s *Service) GetCalendarFile(ctx context.Context, token string) (string, error) {
	linkedBusiness, current, err := s.getLinkedAppointment(ctx, token)
	if err != nil {
		return "", err
	}
	serviceNames := lo.Map(current.Items, func(item api.AppointmentItem, _ int) string { return item.ServiceName })
	calendar := ics.NewCalendarFor("Kavua")
	calendar.SetMethod(ics.MethodPublish)
	event := calendar.AddEvent(current.ID.String())
	event.SetSequence(current.Version)
	event.SetDtStampTime(s.db.Now())
	event.SetStartAt(current.StartsAt)
	event.SetEndAt(current.EndsAt)
	event.SetSummary(strings.Join(serviceNames, " + ") + " · " + linkedBusiness.Name)
	event.SetLocation(linkedBusiness.Address)
	if current.Status == api.AppointmentStatusCancelled {
		event.SetStatus(ics.ObjectStatusCancelled)
	}
	return calendar.Serialize(ics.WithNewLineWindows), nil
}

func (s *Service) ListRescheduleDates(ctx context.Context, token string, from, to civil.Date) ([]civil.Date, error) {
	finder, err := s.newLinkFinder(ctx, token)
	if err != nil {
		return nil, err
	}
	return finder.listDates(ctx, from, to)
}

func (s *Service) ListRescheduleSlots(ctx context.Context, token string, date civil.Date) ([]api.Slot, error) {
	finder, err := s.newLinkFinder(ctx, token)
	if err != nil {
		return nil, err
	}
	return finder.listSlots(ctx, date)
}

func (s *Service) newLinkFinder(ctx context.Context, token string) (slotFinder, error) {
	linkedBusiness, current, err := s.getLinkedAppointment(ctx, token)
	if err != nil {
		return slotFinder{}, err
	}
	return newRescheduleFinder(ctx, s.db.Queries, linkedBusiness, s.db.Now(), current)
}

func (s *Service) getLinkedAppointment(ctx context.Context, token string) (store.Business, appointment.Appointment, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindAppointment)
	if err != nil {
		return store.Business{}, appointment.Appointment{}, err
	}
	current, err := appointment.Get(ctx, s.db.Queries, resolved.Business, resolved.ObjectID)
	return resolved.Business, current, err
}

// describeForClient leaves out what only staff may see, such as the note.
func describeForClient(ctx context.Context, queries *store.Queries, linkedBusiness store.Business, current appointment.Appointment, now time.Time) (api.ManagedAppointment, error) {
	staff, err := queries.ListStaffMembers(ctx, linkedBusiness.ID)
	if err != nil {
		return api.ManagedAppointment{}, fmt.Errorf("list staff: %w", err)
	}
	isClaimed, err := register.HasClaim(ctx, queries, linkedBusiness.ID, current.ID)
	if err != nil {
		return api.ManagedAppointment{}, err
	}
	staffByID := lo.KeyBy(staff, func(member store.StaffMember) uuid.UUID { return member.ID })
	items := lo.Map(current.Items, func(item api.AppointmentItem, _ int) api.ManagedItem {
		return api.ManagedItem{
			ServiceID: item.ServiceID, ServiceName: item.ServiceName, StaffName: staffByID[item.StaffID].Name,
			DurationMinutes: item.DurationMinutes, PriceAgorot: item.PriceAgorot,
		}
	})
	return api.ManagedAppointment{
		ClientName: current.ClientName, StartsAt: current.StartsAt, EndsAt: current.EndsAt, Items: items,
		Status: current.Status, CancellationReason: current.CancellationReason, IsPast: !now.Before(current.EndsAt),
		DepositStatus: current.DepositStatus, DepositAgorot: current.DepositAgorot, HoldExpiresAt: current.HoldExpiresAt,
		CanConfirm:     canClientConfirm(current, now),
		CanReschedule:  validateClientReschedule(linkedBusiness, current, now) == nil,
		CanCancel:      validateClientCancellation(linkedBusiness, current, isClaimed, now) == nil,
		ChangeDeadline: schedule.GetChangeDeadline(linkedBusiness, current.StartsAt),
		ServerTime:     now,
	}, nil
}
