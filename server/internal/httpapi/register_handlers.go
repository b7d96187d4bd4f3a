package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) PreviewSale(ctx context.Context, request apiserver.PreviewSaleRequestObject) (apiserver.PreviewSaleResponseObject, error) {
	result, err := h.Register.PreviewSale(ctx, getActor(ctx), *request.Body)
	return apiserver.PreviewSale200JSONResponse(result), err
}

func (h handlers) CreateSale(ctx context.Context, request apiserver.CreateSaleRequestObject) (apiserver.CreateSaleResponseObject, error) {
	result, err := h.Register.CreateSale(ctx, getActor(ctx), request.Params.IdempotencyKey, *request.Body)
	return apiserver.CreateSale201JSONResponse(result), err
}

func (h handlers) ListPayments(ctx context.Context, request apiserver.ListPaymentsRequestObject) (apiserver.ListPaymentsResponseObject, error) {
	result, err := h.Register.ListPayments(ctx, getActor(ctx), request.Params)
	return apiserver.ListPayments200JSONResponse(result), err
}

func (h handlers) GetPayment(ctx context.Context, request apiserver.GetPaymentRequestObject) (apiserver.GetPaymentResponseObject, error) {
	result, err := h.Register.GetPayment(ctx, getActor(ctx), request.ID)
	return apiserver.GetPayment200JSONResponse(result), err
}

func (h handlers) VoidPayment(ctx context.Context, request apiserver.VoidPaymentRequestObject) (apiserver.VoidPaymentResponseObject, error) {
	result, err := h.Register.VoidPayment(ctx, getActor(ctx), request.ID, request.Params.IdempotencyKey)
	return apiserver.VoidPayment200JSONResponse(result), err
}

func (h handlers) ListPunchCards(ctx context.Context, request apiserver.ListPunchCardsRequestObject) (apiserver.ListPunchCardsResponseObject, error) {
	result, err := h.Register.ListPunchCards(ctx, getActor(ctx), request.ID)
	return apiserver.ListPunchCards200JSONResponse(result), err
}

func (h handlers) GetPaymentSettings(ctx context.Context, _ apiserver.GetPaymentSettingsRequestObject) (apiserver.GetPaymentSettingsResponseObject, error) {
	result, err := h.Register.GetSettings(ctx, getActor(ctx))
	return apiserver.GetPaymentSettings200JSONResponse(result), err
}

func (h handlers) UpdatePaymentSettings(ctx context.Context, request apiserver.UpdatePaymentSettingsRequestObject) (apiserver.UpdatePaymentSettingsResponseObject, error) {
	result, err := h.Register.UpdateSettings(ctx, getActor(ctx), *request.Body)
	return apiserver.UpdatePaymentSettings200JSONResponse(result), err
}
