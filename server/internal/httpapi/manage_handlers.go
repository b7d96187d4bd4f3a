package httpapi

import (
	"context"
	"strings"

	"kavua/server/api/apiserver"
)

func (h handlers) GetLink(ctx context.Context, request apiserver.GetLinkRequestObject) (apiserver.GetLinkResponseObject, error) {
	result, err := h.Booking.GetLink(ctx, request.Token)
	return apiserver.GetLink200JSONResponse(result), err
}

func (h handlers) GetManagedAppointment(ctx context.Context, request apiserver.GetManagedAppointmentRequestObject) (apiserver.GetManagedAppointmentResponseObject, error) {
	result, err := h.Booking.GetManagedAppointment(ctx, request.Token)
	return apiserver.GetManagedAppointment200JSONResponse(result), err
}

func (h handlers) GetCalendarFile(ctx context.Context, request apiserver.GetCalendarFileRequestObject) (apiserver.GetCalendarFileResponseObject, error) {
	result, err := h.Booking.GetCalendarFile(ctx, request.Token)
	return apiserver.GetCalendarFile200TextCalendarResponse{Body: strings.NewReader(result)}, err
}

func (h handlers) ConfirmArrival(ctx context.Context, request apiserver.ConfirmArrivalRequestObject) (apiserver.ConfirmArrivalResponseObject, error) {
	result, err := h.Booking.ConfirmArrival(ctx, request.Token)
	return apiserver.ConfirmArrival200JSONResponse(result), err
}

func (h handlers) CancelManagedAppointment(ctx context.Context, request apiserver.CancelManagedAppointmentRequestObject) (apiserver.CancelManagedAppointmentResponseObject, error) {
	result, err := h.Booking.CancelManagedAppointment(ctx, request.Token)
	return apiserver.CancelManagedAppointment200JSONResponse(result), err
}

func (h handlers) ListRescheduleDates(ctx context.Context, request apiserver.ListRescheduleDatesRequestObject) (apiserver.ListRescheduleDatesResponseObject, error) {
	result, err := h.Booking.ListRescheduleDates(ctx, request.Token, request.Params.From, request.Params.To)
	return apiserver.ListRescheduleDates200JSONResponse(result), err
}

func (h handlers) ListRescheduleSlots(ctx context.Context, request apiserver.ListRescheduleSlotsRequestObject) (apiserver.ListRescheduleSlotsResponseObject, error) {
	result, err := h.Booking.ListRescheduleSlots(ctx, request.Token, request.Params.Date)
	return apiserver.ListRescheduleSlots200JSONResponse(result), err
}

func (h handlers) RescheduleAppointment(ctx context.Context, request apiserver.RescheduleAppointmentRequestObject) (apiserver.RescheduleAppointmentResponseObject, error) {
	result, err := h.Booking.RescheduleAppointment(ctx, request.Token, request.Body.StartsAt)
	return apiserver.RescheduleAppointment200JSONResponse(result), err
}
