package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) ListClients(ctx context.Context, request apiserver.ListClientsRequestObject) (apiserver.ListClientsResponseObject, error) {
	result, err := h.Client.ListClients(ctx, getActor(ctx), request.Params)
	return apiserver.ListClients200JSONResponse(result), err
}

func (h handlers) CreateClient(ctx context.Context, request apiserver.CreateClientRequestObject) (apiserver.CreateClientResponseObject, error) {
	result, err := h.Client.CreateClient(ctx, getActor(ctx), *request.Body)
	return apiserver.CreateClient201JSONResponse(result), err
}
