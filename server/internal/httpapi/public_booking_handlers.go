package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) GetPublicBusiness(ctx context.Context, request apiserver.GetPublicBusinessRequestObject) (apiserver.GetPublicBusinessResponseObject, error) {
	result, err := h.Booking.GetPublicBusiness(ctx, request.Slug)
	return apiserver.GetPublicBusiness200JSONResponse(result), err
}

func (h handlers) ListPublicDates(ctx context.Context, request apiserver.ListPublicDatesRequestObject) (apiserver.ListPublicDatesResponseObject, error) {
	result, err := h.Booking.ListPublicDates(ctx, request.Slug, *request.Body)
	return apiserver.ListPublicDates200JSONResponse(result), err
}

func (h handlers) ListPublicSlots(ctx context.Context, request apiserver.ListPublicSlotsRequestObject) (apiserver.ListPublicSlotsResponseObject, error) {
	result, err := h.Booking.ListPublicSlots(ctx, request.Slug, *request.Body)
	return apiserver.ListPublicSlots200JSONResponse(result), err
}

func (h handlers) RequestBookingCode(ctx context.Context, request apiserver.RequestBookingCodeRequestObject) (apiserver.RequestBookingCodeResponseObject, error) {
	return apiserver.RequestBookingCode204Response{}, h.Booking.RequestBookingCode(ctx, getRequester(ctx), request.Slug, *request.Body)
}

func (h handlers) VerifyBookingCode(ctx context.Context, request apiserver.VerifyBookingCodeRequestObject) (apiserver.VerifyBookingCodeResponseObject, error) {
	result, err := h.Booking.VerifyBookingCode(ctx, request.Slug, *request.Body)
	return apiserver.VerifyBookingCode201JSONResponse(result), err
}

func (h handlers) ListVerifiedClients(ctx context.Context, _ apiserver.ListVerifiedClientsRequestObject) (apiserver.ListVerifiedClientsResponseObject, error) {
	result, err := h.Booking.ListVerifiedClients(ctx, getVerifiedPhone(ctx))
	return apiserver.ListVerifiedClients200JSONResponse(result), err
}

func (h handlers) CreatePublicBooking(ctx context.Context, request apiserver.CreatePublicBookingRequestObject) (apiserver.CreatePublicBookingResponseObject, error) {
	result, err := h.Booking.CreateOnlineBooking(ctx, getVerifiedPhone(ctx), getRequester(ctx).Language, request.Params.IdempotencyKey, *request.Body)
	return apiserver.CreatePublicBooking201JSONResponse(result), err
}
