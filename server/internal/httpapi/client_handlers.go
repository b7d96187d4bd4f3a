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

func (h handlers) GetClientFile(ctx context.Context, request apiserver.GetClientFileRequestObject) (apiserver.GetClientFileResponseObject, error) {
	result, err := h.Client.GetClientFile(ctx, getActor(ctx), request.ID)
	return apiserver.GetClientFile200JSONResponse(result), err
}

func (h handlers) UpdateClient(ctx context.Context, request apiserver.UpdateClientRequestObject) (apiserver.UpdateClientResponseObject, error) {
	result, err := h.Client.UpdateClient(ctx, getActor(ctx), request.ID, *request.Body)
	return apiserver.UpdateClient200JSONResponse(result), err
}

func (h handlers) DeleteClient(ctx context.Context, request apiserver.DeleteClientRequestObject) (apiserver.DeleteClientResponseObject, error) {
	return apiserver.DeleteClient204Response{}, h.Booking.DeleteClient(ctx, getActor(ctx), request.ID)
}

func (h handlers) PurgeClient(ctx context.Context, request apiserver.PurgeClientRequestObject) (apiserver.PurgeClientResponseObject, error) {
	return apiserver.PurgeClient204Response{}, h.Booking.PurgeClient(ctx, getActor(ctx), request.ID)
}

func (h handlers) ListDeletedClients(ctx context.Context, request apiserver.ListDeletedClientsRequestObject) (apiserver.ListDeletedClientsResponseObject, error) {
	result, err := h.Client.ListDeletedClients(ctx, getActor(ctx), request.Params)
	return apiserver.ListDeletedClients200JSONResponse(result), err
}

func (h handlers) ListClientHistory(ctx context.Context, request apiserver.ListClientHistoryRequestObject) (apiserver.ListClientHistoryResponseObject, error) {
	result, err := h.Client.ListHistory(ctx, getActor(ctx), request.ID, request.Params)
	return apiserver.ListClientHistory200JSONResponse(result), err
}

func (h handlers) ListTreatmentNotes(ctx context.Context, request apiserver.ListTreatmentNotesRequestObject) (apiserver.ListTreatmentNotesResponseObject, error) {
	result, err := h.Client.ListNotes(ctx, getActor(ctx), request.ID, request.Params)
	return apiserver.ListTreatmentNotes200JSONResponse(result), err
}

func (h handlers) CreateTreatmentNote(ctx context.Context, request apiserver.CreateTreatmentNoteRequestObject) (apiserver.CreateTreatmentNoteResponseObject, error) {
	result, err := h.Client.CreateNote(ctx, getActor(ctx), request.ID, request.Params.IdempotencyKey, *request.Body)
	return apiserver.CreateTreatmentNote201JSONResponse(result), err
}

func (h handlers) UpdateTreatmentNote(ctx context.Context, request apiserver.UpdateTreatmentNoteRequestObject) (apiserver.UpdateTreatmentNoteResponseObject, error) {
	result, err := h.Client.UpdateNote(ctx, getActor(ctx), request.ID, request.Body.Body)
	return apiserver.UpdateTreatmentNote200JSONResponse(result), err
}

func (h handlers) DeleteTreatmentNote(ctx context.Context, request apiserver.DeleteTreatmentNoteRequestObject) (apiserver.DeleteTreatmentNoteResponseObject, error) {
	return apiserver.DeleteTreatmentNote204Response{}, h.Client.DeleteNote(ctx, getActor(ctx), request.ID)
}

func (h handlers) UpdateClientBlock(ctx context.Context, request apiserver.UpdateClientBlockRequestObject) (apiserver.UpdateClientBlockResponseObject, error) {
	return apiserver.UpdateClientBlock204Response{}, h.Client.UpdateBlock(ctx, getActor(ctx), request.ID, request.Body.IsBlocked)
}
