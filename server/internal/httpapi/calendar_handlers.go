package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) GetCalendar(ctx context.Context, request apiserver.GetCalendarRequestObject) (apiserver.GetCalendarResponseObject, error) {
	result, err := h.Calendar.GetCalendar(ctx, getActor(ctx), request.Params.From, request.Params.To)
	return apiserver.GetCalendar200JSONResponse(result), err
}

func (h handlers) ListTimeOff(ctx context.Context, _ apiserver.ListTimeOffRequestObject) (apiserver.ListTimeOffResponseObject, error) {
	result, err := h.Calendar.ListTimeOff(ctx, getActor(ctx))
	return apiserver.ListTimeOff200JSONResponse(result), err
}

func (h handlers) CreateTimeOff(ctx context.Context, request apiserver.CreateTimeOffRequestObject) (apiserver.CreateTimeOffResponseObject, error) {
	result, err := h.Calendar.CreateTimeOff(ctx, getActor(ctx), *request.Body)
	return apiserver.CreateTimeOff201JSONResponse(result), err
}

func (h handlers) DeleteTimeOff(ctx context.Context, request apiserver.DeleteTimeOffRequestObject) (apiserver.DeleteTimeOffResponseObject, error) {
	return apiserver.DeleteTimeOff204Response{}, h.Calendar.DeleteTimeOff(ctx, getActor(ctx), request.ID)
}

func (h handlers) ListDateHours(ctx context.Context, _ apiserver.ListDateHoursRequestObject) (apiserver.ListDateHoursResponseObject, error) {
	result, err := h.Calendar.ListDateHours(ctx, getActor(ctx))
	return apiserver.ListDateHours200JSONResponse(result), err
}

func (h handlers) SetDateHours(ctx context.Context, request apiserver.SetDateHoursRequestObject) (apiserver.SetDateHoursResponseObject, error) {
	result, err := h.Calendar.SetDateHours(ctx, getActor(ctx), *request.Body)
	return apiserver.SetDateHours200JSONResponse(result), err
}

func (h handlers) DeleteDateHours(ctx context.Context, request apiserver.DeleteDateHoursRequestObject) (apiserver.DeleteDateHoursResponseObject, error) {
	return apiserver.DeleteDateHours204Response{}, h.Calendar.DeleteDateHours(ctx, getActor(ctx), request.ID)
}
