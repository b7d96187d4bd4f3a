package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) CreateBusiness(ctx context.Context, request apiserver.CreateBusinessRequestObject) (apiserver.CreateBusinessResponseObject, error) {
	result, err := h.Business.CreateBusiness(ctx, getActor(ctx), *request.Body)
	return apiserver.CreateBusiness201JSONResponse(result), err
}

func (h handlers) SuggestSlug(ctx context.Context, request apiserver.SuggestSlugRequestObject) (apiserver.SuggestSlugResponseObject, error) {
	result, err := h.Business.SuggestSlug(ctx, request.Params.Name)
	return apiserver.SuggestSlug200JSONResponse{Slug: result}, err
}

func (h handlers) GetBusiness(ctx context.Context, _ apiserver.GetBusinessRequestObject) (apiserver.GetBusinessResponseObject, error) {
	result, err := h.Business.GetBusiness(ctx, getActor(ctx))
	return apiserver.GetBusiness200JSONResponse(result), err
}

func (h handlers) UpdateBusinessProfile(ctx context.Context, request apiserver.UpdateBusinessProfileRequestObject) (apiserver.UpdateBusinessProfileResponseObject, error) {
	result, err := h.Business.UpdateProfile(ctx, getActor(ctx), *request.Body)
	return apiserver.UpdateBusinessProfile200JSONResponse(result), err
}

func (h handlers) UpdateBusinessHours(ctx context.Context, request apiserver.UpdateBusinessHoursRequestObject) (apiserver.UpdateBusinessHoursResponseObject, error) {
	result, err := h.Business.UpdateHours(ctx, getActor(ctx), *request.Body)
	return apiserver.UpdateBusinessHours200JSONResponse(result), err
}

func (h handlers) UpdateBookingRules(ctx context.Context, request apiserver.UpdateBookingRulesRequestObject) (apiserver.UpdateBookingRulesResponseObject, error) {
	result, err := h.Business.UpdateBookingRules(ctx, getActor(ctx), *request.Body)
	return apiserver.UpdateBookingRules200JSONResponse(result), err
}

func (h handlers) UpdateSetupStep(ctx context.Context, request apiserver.UpdateSetupStepRequestObject) (apiserver.UpdateSetupStepResponseObject, error) {
	result, err := h.Business.UpdateSetupStep(ctx, getActor(ctx), request.Body.SetupStep)
	return apiserver.UpdateSetupStep200JSONResponse(result), err
}
