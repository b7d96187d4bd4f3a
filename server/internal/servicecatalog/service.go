// Package servicecatalog manages the services that a business sells, and who performs them on what terms.
package servicecatalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

func (s *Service) ListServices(ctx context.Context, actor auth.Actor) ([]api.Service, error) {
	catalog, err := Load(ctx, s.db.Queries, actor.Business.ID)
	return database.MapRows(catalog.Services, func(row store.Service) api.Service {
		return toAPIService(row, catalog.staffTermsByServiceID[row.ID])
	}), err
}

func (s *Service) CreateService(ctx context.Context, actor auth.Actor, input api.ServiceInput) (api.Service, error) {
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.Service, error) {
		return saveService(ctx, tx, actor.Business.ID, uuid.New(), input)
	})
}

// UpdateService also restores an archived service. Existing appointments keep their own terms.
func (s *Service) UpdateService(ctx context.Context, actor auth.Actor, serviceID uuid.UUID, input api.ServiceInput) (api.Service, error) {
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.Service, error) {
		if _, err := tx.LockService(ctx, store.LockServiceParams{BusinessID: actor.Business.ID, ID: serviceID}); err != nil {
			return api.Service{}, fmt.Errorf("lock service %s: %w", serviceID, err)
		}
		return saveService(ctx, tx, actor.Business.ID, serviceID, input)
	})
}

// DeleteService archives the service instead if any row refers to it.
func (s *Service) DeleteService(ctx context.Context, actor auth.Actor, serviceID uuid.UUID) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		err := tx.RunInSavepoint(ctx, func() error {
			_, err := tx.DeleteService(ctx, store.DeleteServiceParams{BusinessID: actor.Business.ID, ID: serviceID})
			return err
		})
		if database.IsForeignKeyViolation(err) {
			err = tx.ArchiveService(ctx, store.ArchiveServiceParams{BusinessID: actor.Business.ID, ID: serviceID})
		}
		if err != nil {
			return fmt.Errorf("delete service %s: %w", serviceID, err)
		}
		return realtime.Broadcast(ctx, tx, actor.Business.ID, api.RealtimeEventTypeBusinessChanged)
	})
}

func saveService(ctx context.Context, tx *database.Tx, businessID, serviceID uuid.UUID, input api.ServiceInput) (api.Service, error) {
	if err := validateService(input); err != nil {
		return api.Service{}, err
	}
	processingTime := lo.FromPtr(input.ProcessingTime)
	row, err := tx.UpsertService(ctx, store.UpsertServiceParams{
		BusinessID: businessID, ID: serviceID, Name: contact.CleanText(input.Name), Category: contact.CleanText(input.Category),
		DurationMinutes: input.DurationMinutes, BufferMinutes: input.BufferMinutes,
		ProcessingOffsetMinutes: processingTime.OffsetMinutes, ProcessingMinutes: processingTime.DurationMinutes,
		PriceAgorot: input.PriceAgorot, DepositAgorot: input.DepositAgorot,
		RequiresHealthForm: input.RequiresHealthForm, IsForAllStaff: input.IsForAllStaff,
	})
	if err != nil {
		return api.Service{}, fmt.Errorf("save service %s: %w", serviceID, err)
	}
	if err := replaceStaffTerms(ctx, tx, row, input.Staff); err != nil {
		return api.Service{}, err
	}
	return toAPIService(row, input.Staff), realtime.Broadcast(ctx, tx, businessID, api.RealtimeEventTypeBusinessChanged)
}

func validateService(input api.ServiceInput) error {
	if input.DepositAgorot > input.PriceAgorot {
		return apperror.NewFieldError("depositAgorot", "deposit_above_price", nil)
	}
	if processing := input.ProcessingTime; processing != nil && processing.OffsetMinutes+processing.DurationMinutes >= input.DurationMinutes {
		return apperror.NewFieldError("processingTime.durationMinutes", "processing_outside_service", nil)
	}
	if !input.IsForAllStaff && len(input.Staff) == 0 {
		return apperror.NewFieldError("staff", "required", nil)
	}
	return nil
}

func replaceStaffTerms(ctx context.Context, tx *database.Tx, service store.Service, staffTerms []api.ServiceStaff) error {
	if err := tx.DeleteServiceStaff(ctx, store.DeleteServiceStaffParams{BusinessID: service.BusinessID, ServiceID: service.ID}); err != nil {
		return fmt.Errorf("delete staff of service %s: %w", service.ID, err)
	}
	_, err := tx.CreateServiceStaff(ctx, lo.Map(staffTerms, func(terms api.ServiceStaff, _ int) store.CreateServiceStaffParams {
		return store.CreateServiceStaffParams{
			BusinessID: service.BusinessID, ServiceID: service.ID, StaffID: terms.StaffID,
			PriceAgorot: terms.PriceAgorot, DurationMinutes: terms.DurationMinutes,
		}
	}))
	if database.IsForeignKeyViolation(err) || database.IsUniqueViolation(err) {
		return apperror.NewFieldError("staff", "invalid", nil)
	}
	return err
}

func toAPIService(row store.Service, staffTerms []api.ServiceStaff) api.Service {
	return api.Service{
		ID: row.ID, Name: row.Name, Category: row.Category,
		DurationMinutes: row.DurationMinutes, BufferMinutes: row.BufferMinutes,
		ProcessingTime: ToAPIProcessingTime(row.ProcessingOffsetMinutes, row.ProcessingMinutes),
		PriceAgorot:    row.PriceAgorot, DepositAgorot: row.DepositAgorot, RequiresHealthForm: row.RequiresHealthForm,
		IsForAllStaff: row.IsForAllStaff, Staff: append([]api.ServiceStaff{}, staffTerms...), IsArchived: row.IsArchived,
	}
}

// ToAPIProcessingTime returns nil if durationMinutes is 0.
func ToAPIProcessingTime(offsetMinutes, durationMinutes int) *api.ProcessingTime {
	if durationMinutes == 0 {
		return nil
	}
	return &api.ProcessingTime{OffsetMinutes: offsetMinutes, DurationMinutes: durationMinutes}
}
