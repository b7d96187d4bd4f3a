package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) GetWaitlist(ctx context.Context, _ apiserver.GetWaitlistRequestObject) (apiserver.GetWaitlistResponseObject, error) {
	result, err := h.Waitlist.GetWaitlist(ctx, getActor(ctx))
	return apiserver.GetWaitlist200JSONResponse(result), err
}

func (h handlers) CreateWaitlistEntry(ctx context.Context, request apiserver.CreateWaitlistEntryRequestObject) (apiserver.CreateWaitlistEntryResponseObject, error) {
	return apiserver.CreateWaitlistEntry204Response{}, h.Waitlist.CreateEntry(ctx, getActor(ctx), *request.Body)
}

func (h handlers) RemoveWaitlistEntry(ctx context.Context, request apiserver.RemoveWaitlistEntryRequestObject) (apiserver.RemoveWaitlistEntryResponseObject, error) {
	return apiserver.RemoveWaitlistEntry204Response{}, h.Waitlist.RemoveEntry(ctx, getActor(ctx), request.ID)
}

func (h handlers) JoinWaitlist(ctx context.Context, request apiserver.JoinWaitlistRequestObject) (apiserver.JoinWaitlistResponseObject, error) {
	return apiserver.JoinWaitlist204Response{}, h.Booking.JoinWaitlist(ctx, getVerifiedPhone(ctx), getRequester(ctx).Language, *request.Body)
}

func (h handlers) GetOffer(ctx context.Context, request apiserver.GetOfferRequestObject) (apiserver.GetOfferResponseObject, error) {
	result, err := h.Waitlist.GetPublicOffer(ctx, request.Token)
	return apiserver.GetOffer200JSONResponse(result), err
}

func (h handlers) AcceptOffer(ctx context.Context, request apiserver.AcceptOfferRequestObject) (apiserver.AcceptOfferResponseObject, error) {
	result, err := h.Booking.AcceptOffer(ctx, request.Token, getRequester(ctx).Language, *request.Body)
	return apiserver.AcceptOffer201JSONResponse(result), err
}

func (h handlers) DeclineOffer(ctx context.Context, request apiserver.DeclineOfferRequestObject) (apiserver.DeclineOfferResponseObject, error) {
	result, err := h.Waitlist.DeclineOffer(ctx, request.Token)
	return apiserver.DeclineOffer200JSONResponse(result), err
}
