package register

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
)

func (s *Service) ListProducts(ctx context.Context, actor auth.Actor) ([]api.Product, error) {
	rows, err := s.db.ListProducts(ctx, actor.Business.ID)
	return database.MapRows(rows, toAPIProduct), err
}

func (s *Service) CreateProduct(ctx context.Context, actor auth.Actor, input api.ProductInput) (api.Product, error) {
	params := store.CreateProductParams{BusinessID: actor.Business.ID, Name: contact.CleanText(input.Name), PriceAgorot: input.PriceAgorot}
	row, err := writeCatalog(ctx, s.db, actor, (*store.Queries).CreateProduct, params)
	return toAPIProduct(row), err
}

func (s *Service) UpdateProduct(ctx context.Context, actor auth.Actor, productID uuid.UUID, input api.ProductInput) (api.Product, error) {
	params := store.UpdateProductParams{BusinessID: actor.Business.ID, ID: productID, Name: contact.CleanText(input.Name), PriceAgorot: input.PriceAgorot}
	row, err := writeCatalog(ctx, s.db, actor, (*store.Queries).UpdateProduct, params)
	return toAPIProduct(row), err
}

func (s *Service) DeleteProduct(ctx context.Context, actor auth.Actor, productID uuid.UUID) error {
	_, err := writeCatalog(ctx, s.db, actor, (*store.Queries).DeleteProduct, store.DeleteProductParams{BusinessID: actor.Business.ID, ID: productID})
	return err
}

func (s *Service) ListPackages(ctx context.Context, actor auth.Actor) ([]api.PunchCardPackage, error) {
	rows, err := s.db.ListPunchCardPackages(ctx, actor.Business.ID)
	return database.MapRows(rows, toAPIPackage), err
}

func (s *Service) CreatePackage(ctx context.Context, actor auth.Actor, input api.PunchCardPackageInput) (api.PunchCardPackage, error) {
	row, err := writeCatalog(ctx, s.db, actor, (*store.Queries).CreatePunchCardPackage, toPackageParams(actor, uuid.New(), input))
	return toAPIPackage(row), err
}

func (s *Service) UpdatePackage(ctx context.Context, actor auth.Actor, packageID uuid.UUID, input api.PunchCardPackageInput) (api.PunchCardPackage, error) {
	params := store.UpdatePunchCardPackageParams(toPackageParams(actor, packageID, input))
	row, err := writeCatalog(ctx, s.db, actor, (*store.Queries).UpdatePunchCardPackage, params)
	return toAPIPackage(row), err
}

func (s *Service) DeletePackage(ctx context.Context, actor auth.Actor, packageID uuid.UUID) error {
	params := store.DeletePunchCardPackageParams{BusinessID: actor.Business.ID, ID: packageID}
	_, err := writeCatalog(ctx, s.db, actor, (*store.Queries).DeletePunchCardPackage, params)
	return err
}

// writeCatalog runs one query on products or packages and publishes the change. The only foreign key
// that input can violate is a package's service.
func writeCatalog[Params, Row any](ctx context.Context, db *database.DB, actor auth.Actor, runQuery func(*store.Queries, context.Context, Params) (Row, error), params Params) (Row, error) {
	return database.QueryInTx(ctx, db, func(tx *database.Tx) (Row, error) {
		row, err := runQuery(tx.Queries, ctx, params)
		if database.IsForeignKeyViolation(err) {
			return row, apperror.NewFieldError("serviceId", "invalid", nil)
		}
		if err != nil {
			return row, fmt.Errorf("write catalog with %T: %w", params, err)
		}
		return row, publishSettingsChange(ctx, tx, actor.Business.ID)
	})
}

func publishSettingsChange(ctx context.Context, tx *database.Tx, businessID uuid.UUID) error {
	return realtime.Broadcast(ctx, tx, businessID, api.RealtimeEventTypeBusinessChanged)
}

func toPackageParams(actor auth.Actor, packageID uuid.UUID, input api.PunchCardPackageInput) store.CreatePunchCardPackageParams {
	return store.CreatePunchCardPackageParams{
		BusinessID: actor.Business.ID, ID: packageID, ServiceID: input.ServiceID, Name: contact.CleanText(input.Name),
		VisitCount: input.VisitCount, PriceAgorot: input.PriceAgorot, ValidityMonths: input.ValidityMonths,
	}
}

func toAPIProduct(row store.Product) api.Product {
	return api.Product{ID: row.ID, Name: row.Name, PriceAgorot: row.PriceAgorot}
}

func toAPIPackage(row store.PunchCardPackage) api.PunchCardPackage {
	return api.PunchCardPackage{
		ID: row.ID, Name: row.Name, ServiceID: row.ServiceID, VisitCount: row.VisitCount, PriceAgorot: row.PriceAgorot, ValidityMonths: row.ValidityMonths,
	}
}
