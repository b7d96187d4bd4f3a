package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) GetToday(ctx context.Context, _ apiserver.GetTodayRequestObject) (apiserver.GetTodayResponseObject, error) {
	result, err := h.Today.GetToday(ctx, getActor(ctx))
	return apiserver.GetToday200JSONResponse(result), err
}

func (h handlers) ListDueClients(ctx context.Context, request apiserver.ListDueClientsRequestObject) (apiserver.ListDueClientsResponseObject, error) {
	result, err := h.Today.ListDueClients(ctx, getActor(ctx), request.Params.Limit)
	return apiserver.ListDueClients200JSONResponse(result), err
}

func (h handlers) SendRebookingLink(ctx context.Context, request apiserver.SendRebookingLinkRequestObject) (apiserver.SendRebookingLinkResponseObject, error) {
	return apiserver.SendRebookingLink204Response{}, h.Today.SendRebookingLink(ctx, getActor(ctx), request.ID)
}
