package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) ListServices(ctx context.Context, _ apiserver.ListServicesRequestObject) (apiserver.ListServicesResponseObject, error) {
	result, err := h.ServiceCatalog.ListServices(ctx, getActor(ctx))
	return apiserver.ListServices200JSONResponse(result), err
}

func (h handlers) CreateService(ctx context.Context, request apiserver.CreateServiceRequestObject) (apiserver.CreateServiceResponseObject, error) {
	result, err := h.ServiceCatalog.CreateService(ctx, getActor(ctx), *request.Body)
	return apiserver.CreateService201JSONResponse(result), err
}

func (h handlers) UpdateService(ctx context.Context, request apiserver.UpdateServiceRequestObject) (apiserver.UpdateServiceResponseObject, error) {
	result, err := h.ServiceCatalog.UpdateService(ctx, getActor(ctx), request.ID, *request.Body)
	return apiserver.UpdateService200JSONResponse(result), err
}

func (h handlers) DeleteService(ctx context.Context, request apiserver.DeleteServiceRequestObject) (apiserver.DeleteServiceResponseObject, error) {
	return apiserver.DeleteService204Response{}, h.ServiceCatalog.DeleteService(ctx, getActor(ctx), request.ID)
}
