package servicecatalog

import (
	"context"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/availability"
	"kavua/server/internal/database/store"
)

// Catalog is a snapshot of a business's services and staff.
type Catalog struct {
	// Services includes archived ones.
	Services []store.Service
	// Staff holds the active members who have a calendar.
	Staff []store.StaffMember

	staffTermsByServiceID map[uuid.UUID][]api.ServiceStaff
}

// Load reads a business's catalog with three queries.
func Load(ctx context.Context, queries *store.Queries, businessID uuid.UUID) (Catalog, error) {
	services, err := queries.ListServices(ctx, businessID)
	if err != nil {
		return Catalog{}, fmt.Errorf("list services: %w", err)
	}
	staff, err := queries.ListBookableStaff(ctx, businessID)
	if err != nil {
		return Catalog{}, fmt.Errorf("list bookable staff: %w", err)
	}
	staffTerms, err := queries.ListServiceStaff(ctx, businessID)
	if err != nil {
		return Catalog{}, fmt.Errorf("list service staff: %w", err)
	}
	staffTermsByServiceID := lo.GroupByMap(staffTerms, func(row store.ServiceStaff) (uuid.UUID, api.ServiceStaff) {
		return row.ServiceID, api.ServiceStaff{StaffID: row.StaffID, PriceAgorot: row.PriceAgorot, DurationMinutes: row.DurationMinutes}
	})
	return Catalog{Services: services, Staff: staff, staffTermsByServiceID: staffTermsByServiceID}, nil
}

func (c Catalog) FindService(serviceID uuid.UUID) (store.Service, bool) {
	return lo.Find(c.Services, func(service store.Service) bool { return service.ID == serviceID })
}

// ListOfferings returns the service's terms for each staff member who performs it.
func (c Catalog) ListOfferings(service store.Service) []availability.Offering {
	if service.IsArchived {
		return nil
	}
	offerings := make([]availability.Offering, 0, len(c.Staff))
	for _, member := range c.Staff {
		terms, isListed := c.findStaffTerms(service.ID, member.ID)
		if !isListed && !service.IsForAllStaff {
			continue
		}
		timing := availability.Timing{
			BufferMinutes: service.BufferMinutes, ProcessingOffsetMinutes: service.ProcessingOffsetMinutes, ProcessingMinutes: service.ProcessingMinutes,
		}
		offerings = append(offerings, availability.Offering{
			ServiceID:   service.ID,
			StaffID:     member.ID,
			PriceAgorot: lo.FromPtrOr(terms.PriceAgorot, service.PriceAgorot),
			Timing:      timing.WithDuration(lo.FromPtrOr(terms.DurationMinutes, service.DurationMinutes)),
		})
	}
	return offerings
}

// HaveSameTerms reports whether two staff members have the same own price and duration, or none.
func (c Catalog) HaveSameTerms(serviceID, firstStaffID, secondStaffID uuid.UUID) bool {
	first, _ := c.findStaffTerms(serviceID, firstStaffID)
	second, _ := c.findStaffTerms(serviceID, secondStaffID)
	return reflect.DeepEqual(first.PriceAgorot, second.PriceAgorot) && reflect.DeepEqual(first.DurationMinutes, second.DurationMinutes)
}

func (c Catalog) findStaffTerms(serviceID, staffID uuid.UUID) (api.ServiceStaff, bool) {
	return lo.Find(c.staffTermsByServiceID[serviceID], func(terms api.ServiceStaff) bool { return terms.StaffID == staffID })
}

// ResolveChoice returns the offerings that satisfy choice, or an error at the request's item itemIndex.
func (c Catalog) ResolveChoice(itemIndex int, choice api.ServiceChoice) ([]availability.Offering, error) {
	service, ok := c.FindService(choice.ServiceID)
	if !ok || service.IsArchived {
		return nil, apperror.NewFieldError(fmt.Sprintf("items.%d.serviceId", itemIndex), "service_unavailable", nil)
	}
	offerings := slices.DeleteFunc(c.ListOfferings(service), func(offering availability.Offering) bool {
		return choice.StaffID != nil && offering.StaffID != *choice.StaffID
	})
	if len(offerings) == 0 {
		return nil, apperror.NewFieldError(fmt.Sprintf("items.%d.staffId", itemIndex), "staff_unavailable", nil)
	}
	return offerings, nil
}

// ResolveChoices returns the candidate offerings of each choice.
func (c Catalog) ResolveChoices(choices []api.ServiceChoice) ([][]availability.Offering, error) {
	return lo.MapErr(choices, func(choice api.ServiceChoice, index int) ([]availability.Offering, error) {
		return c.ResolveChoice(index, choice)
	})
}

// GetDepositAgorot returns the sum of the services' deposits, each capped at its item's price.
func (c Catalog) GetDepositAgorot(items []availability.Item) int {
	return lo.SumBy(items, func(item availability.Item) int {
		service, _ := c.FindService(item.ServiceID)
		return min(service.DepositAgorot, item.PriceAgorot)
	})
}

func (c Catalog) RequiresHealthForm(items []availability.Item) bool {
	return slices.ContainsFunc(items, func(item availability.Item) bool {
		service, _ := c.FindService(item.ServiceID)
		return service.RequiresHealthForm
	})
}

// GetMinSellableMinutes returns, by staff ID, the shortest gap that fits one of the member's services.
func (c Catalog) GetMinSellableMinutes() map[uuid.UUID]int {
	minutesByStaffID := make(map[uuid.UUID]int, len(c.Staff))
	for _, service := range c.Services {
		for _, offering := range c.ListOfferings(service) {
			minutes := offering.DurationMinutes + offering.BufferMinutes
			if shortest, ok := minutesByStaffID[offering.StaffID]; !ok || minutes < shortest {
				minutesByStaffID[offering.StaffID] = minutes
			}
		}
	}
	return minutesByStaffID
}
