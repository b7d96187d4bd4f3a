package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) CreateAppointment(ctx context.Context, request apiserver.CreateAppointmentRequestObject) (apiserver.CreateAppointmentResponseObject, error) {
	result, err := h.Booking.CreateAppointment(ctx, getActor(ctx), request.Params.IdempotencyKey, *request.Body)
	return apiserver.CreateAppointment201JSONResponse(result), err
}

func (h handlers) GetAppointment(ctx context.Context, request apiserver.GetAppointmentRequestObject) (apiserver.GetAppointmentResponseObject, error) {
	result, err := h.Calendar.GetAppointment(ctx, getActor(ctx), request.ID)
	return apiserver.GetAppointment200JSONResponse(result), err
}

func (h handlers) UpdateAppointment(ctx context.Context, request apiserver.UpdateAppointmentRequestObject) (apiserver.UpdateAppointmentResponseObject, error) {
	result, err := h.Booking.UpdateAppointment(ctx, getActor(ctx), request.ID, *request.Body)
	return apiserver.UpdateAppointment200JSONResponse(result), err
}

func (h handlers) UpdateAppointmentStatus(ctx context.Context, request apiserver.UpdateAppointmentStatusRequestObject) (apiserver.UpdateAppointmentStatusResponseObject, error) {
	result, err := h.Booking.UpdateStatus(ctx, getActor(ctx), request.ID, request.Body.Status)
	return apiserver.UpdateAppointmentStatus200JSONResponse(result), err
}

func (h handlers) CancelAppointment(ctx context.Context, request apiserver.CancelAppointmentRequestObject) (apiserver.CancelAppointmentResponseObject, error) {
	result, err := h.Booking.CancelAppointment(ctx, getActor(ctx), request.ID, *request.Body)
	return apiserver.CancelAppointment200JSONResponse(result), err
}

func (h handlers) ReleaseRemainingTime(ctx context.Context, request apiserver.ReleaseRemainingTimeRequestObject) (apiserver.ReleaseRemainingTimeResponseObject, error) {
	result, err := h.Booking.ReleaseRemainingTime(ctx, getActor(ctx), request.ID)
	return apiserver.ReleaseRemainingTime200JSONResponse(result), err
}

func (h handlers) PreviewSeries(ctx context.Context, request apiserver.PreviewSeriesRequestObject) (apiserver.PreviewSeriesResponseObject, error) {
	result, err := h.Booking.PreviewSeries(ctx, getActor(ctx), *request.Body)
	return apiserver.PreviewSeries200JSONResponse(result), err
}

func (h handlers) ListSkippedOccurrences(ctx context.Context, _ apiserver.ListSkippedOccurrencesRequestObject) (apiserver.ListSkippedOccurrencesResponseObject, error) {
	result, err := h.Booking.ListSkippedOccurrences(ctx, getActor(ctx))
	return apiserver.ListSkippedOccurrences200JSONResponse(result), err
}

func (h handlers) DismissSkippedOccurrence(ctx context.Context, request apiserver.DismissSkippedOccurrenceRequestObject) (apiserver.DismissSkippedOccurrenceResponseObject, error) {
	return apiserver.DismissSkippedOccurrence204Response{}, h.Booking.DismissSkippedOccurrence(ctx, getActor(ctx), request.ID)
}

func (h handlers) ListUsualItems(ctx context.Context, request apiserver.ListUsualItemsRequestObject) (apiserver.ListUsualItemsResponseObject, error) {
	result, err := h.Booking.ListUsualItems(ctx, getActor(ctx), request.ID)
	return apiserver.ListUsualItems200JSONResponse(result), err
}

func (h handlers) ListSlots(ctx context.Context, request apiserver.ListSlotsRequestObject) (apiserver.ListSlotsResponseObject, error) {
	result, err := h.Booking.ListStaffSlots(ctx, getActor(ctx), *request.Body)
	return apiserver.ListSlots200JSONResponse(result), err
}
