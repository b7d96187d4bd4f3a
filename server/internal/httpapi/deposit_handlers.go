package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) GetAppointmentBilling(ctx context.Context, request apiserver.GetAppointmentBillingRequestObject) (apiserver.GetAppointmentBillingResponseObject, error) {
	result, err := h.Register.GetAppointmentBilling(ctx, getActor(ctx), request.ID)
	return apiserver.GetAppointmentBilling200JSONResponse(result), err
}

func (h handlers) RequestDeposit(ctx context.Context, request apiserver.RequestDepositRequestObject) (apiserver.RequestDepositResponseObject, error) {
	return apiserver.RequestDeposit204Response{}, h.Register.RequestDeposit(ctx, getActor(ctx), request.ID, request.Body.AmountAgorot)
}

func (h handlers) WaiveDeposit(ctx context.Context, request apiserver.WaiveDepositRequestObject) (apiserver.WaiveDepositResponseObject, error) {
	return apiserver.WaiveDeposit204Response{}, h.Register.WaiveDeposit(ctx, getActor(ctx), request.ID)
}

func (h handlers) RecordDeposit(ctx context.Context, request apiserver.RecordDepositRequestObject) (apiserver.RecordDepositResponseObject, error) {
	result, err := h.Register.RecordDeposit(ctx, getActor(ctx), request.ID, request.Params.IdempotencyKey, *request.Body)
	return apiserver.RecordDeposit201JSONResponse(result), err
}

func (h handlers) RestoreBooking(ctx context.Context, request apiserver.RestoreBookingRequestObject) (apiserver.RestoreBookingResponseObject, error) {
	result, err := h.Booking.RestoreBooking(ctx, getActor(ctx), request.ID, request.Params.IdempotencyKey, *request.Body)
	return apiserver.RestoreBooking201JSONResponse(result), err
}

func (h handlers) RefundDeposit(ctx context.Context, request apiserver.RefundDepositRequestObject) (apiserver.RefundDepositResponseObject, error) {
	result, err := h.Register.RefundDeposit(ctx, getActor(ctx), request.ID, request.Params.IdempotencyKey, *request.Body)
	return apiserver.RefundDeposit201JSONResponse(result), err
}

func (h handlers) RejectDepositClaim(ctx context.Context, request apiserver.RejectDepositClaimRequestObject) (apiserver.RejectDepositClaimResponseObject, error) {
	return apiserver.RejectDepositClaim204Response{}, h.Register.RejectDepositClaim(ctx, getActor(ctx), request.ID)
}

func (h handlers) ListDepositTasks(ctx context.Context, _ apiserver.ListDepositTasksRequestObject) (apiserver.ListDepositTasksResponseObject, error) {
	result, err := h.Register.ListDepositTasks(ctx, getActor(ctx))
	return apiserver.ListDepositTasks200JSONResponse(result), err
}

func (h handlers) GetLinkedDeposit(ctx context.Context, request apiserver.GetLinkedDepositRequestObject) (apiserver.GetLinkedDepositResponseObject, error) {
	result, err := h.Register.GetLinkedDeposit(ctx, request.Token)
	return apiserver.GetLinkedDeposit200JSONResponse(result), err
}

func (h handlers) ClaimDepositPaid(ctx context.Context, request apiserver.ClaimDepositPaidRequestObject) (apiserver.ClaimDepositPaidResponseObject, error) {
	result, err := h.Register.ClaimDepositPaid(ctx, request.Token)
	return apiserver.ClaimDepositPaid200JSONResponse(result), err
}
