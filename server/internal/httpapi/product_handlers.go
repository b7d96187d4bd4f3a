package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) ListProducts(ctx context.Context, _ apiserver.ListProductsRequestObject) (apiserver.ListProductsResponseObject, error) {
	result, err := h.Register.ListProducts(ctx, getActor(ctx))
	return apiserver.ListProducts200JSONResponse(result), err
}

func (h handlers) CreateProduct(ctx context.Context, request apiserver.CreateProductRequestObject) (apiserver.CreateProductResponseObject, error) {
	result, err := h.Register.CreateProduct(ctx, getActor(ctx), *request.Body)
	return apiserver.CreateProduct201JSONResponse(result), err
}

func (h handlers) UpdateProduct(ctx context.Context, request apiserver.UpdateProductRequestObject) (apiserver.UpdateProductResponseObject, error) {
	result, err := h.Register.UpdateProduct(ctx, getActor(ctx), request.ID, *request.Body)
	return apiserver.UpdateProduct200JSONResponse(result), err
}

func (h handlers) DeleteProduct(ctx context.Context, request apiserver.DeleteProductRequestObject) (apiserver.DeleteProductResponseObject, error) {
	return apiserver.DeleteProduct204Response{}, h.Register.DeleteProduct(ctx, getActor(ctx), request.ID)
}

func (h handlers) ListPunchCardPackages(ctx context.Context, _ apiserver.ListPunchCardPackagesRequestObject) (apiserver.ListPunchCardPackagesResponseObject, error) {
	result, err := h.Register.ListPackages(ctx, getActor(ctx))
	return apiserver.ListPunchCardPackages200JSONResponse(result), err
}

func (h handlers) CreatePunchCardPackage(ctx context.Context, request apiserver.CreatePunchCardPackageRequestObject) (apiserver.CreatePunchCardPackageResponseObject, error) {
	result, err := h.Register.CreatePackage(ctx, getActor(ctx), *request.Body)
	return apiserver.CreatePunchCardPackage201JSONResponse(result), err
}

func (h handlers) UpdatePunchCardPackage(ctx context.Context, request apiserver.UpdatePunchCardPackageRequestObject) (apiserver.UpdatePunchCardPackageResponseObject, error) {
	result, err := h.Register.UpdatePackage(ctx, getActor(ctx), request.ID, *request.Body)
	return apiserver.UpdatePunchCardPackage200JSONResponse(result), err
}

func (h handlers) DeletePunchCardPackage(ctx context.Context, request apiserver.DeletePunchCardPackageRequestObject) (apiserver.DeletePunchCardPackageResponseObject, error) {
	return apiserver.DeletePunchCardPackage204Response{}, h.Register.DeletePackage(ctx, getActor(ctx), request.ID)
}
