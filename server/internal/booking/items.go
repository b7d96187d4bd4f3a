package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/availability"
	"kavua/server/internal/database/store"
	"kavua/server/internal/servicecatalog"
)

// ListUsualItems returns the still bookable items of the client's latest appointment that actor can see.
func (s *Service) ListUsualItems(ctx context.Context, actor auth.Actor, clientID uuid.UUID) ([]api.AppointmentItemInput, error) {
	catalog, err := servicecatalog.Load(ctx, s.db.Queries, actor.Business.ID)
	if err != nil {
		return nil, err
	}
	params := store.ListUsualItemsParams{BusinessID: actor.Business.ID, ClientID: clientID, StaffID: actor.GetStaffFilter()}
	choices, err := s.listUsualChoices(ctx, catalog, params)
	return lo.FilterMap(choices, func(choice api.ServiceChoice, _ int) (api.AppointmentItemInput, bool) {
		return api.AppointmentItemInput{ServiceID: choice.ServiceID, StaffID: *choice.StaffID}, actor.CanAccessCalendar(*choice.StaffID)
	}), err
}

func (s *Service) listUsualChoices(ctx context.Context, catalog servicecatalog.Catalog, params store.ListUsualItemsParams) ([]api.ServiceChoice, error) {
	rows, err := s.db.ListUsualItems(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list usual items of client %s: %w", params.ClientID, err)
	}
	return lo.FilterMap(rows, func(row store.ListUsualItemsRow, index int) (api.ServiceChoice, bool) {
		choice := api.ServiceChoice{ServiceID: row.ServiceID, StaffID: &row.StaffID}
		_, err := catalog.ResolveChoice(index, choice)
		return choice, err == nil
	}), nil
}

// authorizeItems returns apperror.ErrForbidden if an item is on a calendar that actor cannot access.
func authorizeItems(actor auth.Actor, inputs []api.AppointmentItemInput) error {
	if !lo.EveryBy(inputs, func(input api.AppointmentItemInput) bool { return actor.CanAccessCalendar(input.StaffID) }) {
		return apperror.ErrForbidden
	}
	return nil
}

// scheduleItems resolves inputs and sequences them from start. current is zero for a new appointment.
func scheduleItems(catalog servicecatalog.Catalog, current appointment.Appointment, start time.Time, inputs []api.AppointmentItemInput) ([]availability.Item, error) {
	offerings, err := resolveItems(catalog, current, inputs)
	if err != nil {
		return nil, err
	}
	return availability.SequenceItems(start.Truncate(time.Minute), offerings), nil
}

func resolveItems(catalog servicecatalog.Catalog, current appointment.Appointment, inputs []api.AppointmentItemInput) ([]availability.Offering, error) {
	return lo.MapErr(inputs, func(input api.AppointmentItemInput, index int) (availability.Offering, error) {
		offering, err := resolveTerms(catalog, current.ListOfferings(), index, input)
		if input.DurationMinutes != nil {
			offering.Timing = offering.WithDuration(*input.DurationMinutes)
		}
		return offering, err
	})
}

// resolveTerms keeps the terms on which a service was booked, even after the catalog has changed. A new
// staff member brings their own terms only if the catalog gives the two members different ones.
func resolveTerms(catalog servicecatalog.Catalog, bookedOfferings []availability.Offering, index int, input api.AppointmentItemInput) (availability.Offering, error) {
	sameService := lo.Filter(bookedOfferings, func(booked availability.Offering, _ int) bool { return booked.ServiceID == input.ServiceID })
	if booked, ok := lo.Find(sameService, func(booked availability.Offering) bool { return booked.StaffID == input.StaffID }); ok {
		return booked, nil
	}
	newTerms, err := catalog.ResolveChoice(index, api.ServiceChoice{ServiceID: input.ServiceID, StaffID: &input.StaffID})
	if err != nil {
		return availability.Offering{}, err
	}
	if len(sameService) == 0 {
		return newTerms[0], nil
	}
	booked := sameService[0]
	if !catalog.HaveSameTerms(input.ServiceID, booked.StaffID, input.StaffID) {
		return newTerms[0], nil
	}
	booked.StaffID = input.StaffID
	return booked, nil
}
