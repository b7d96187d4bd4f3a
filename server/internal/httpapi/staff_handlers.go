package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) ListStaff(ctx context.Context, _ apiserver.ListStaffRequestObject) (apiserver.ListStaffResponseObject, error) {
	result, err := h.Staff.ListStaff(ctx, getActor(ctx))
	return apiserver.ListStaff200JSONResponse(result), err
}

func (h handlers) CreateStaffMember(ctx context.Context, request apiserver.CreateStaffMemberRequestObject) (apiserver.CreateStaffMemberResponseObject, error) {
	result, err := h.Staff.CreateStaffMember(ctx, getActor(ctx), getRequester(ctx), *request.Body)
	return apiserver.CreateStaffMember201JSONResponse(result), err
}

func (h handlers) UpdateStaffMember(ctx context.Context, request apiserver.UpdateStaffMemberRequestObject) (apiserver.UpdateStaffMemberResponseObject, error) {
	result, err := h.Staff.UpdateStaffMember(ctx, getActor(ctx), request.ID, *request.Body)
	return apiserver.UpdateStaffMember200JSONResponse(result), err
}

func (h handlers) UpdateStaffStatus(ctx context.Context, request apiserver.UpdateStaffStatusRequestObject) (apiserver.UpdateStaffStatusResponseObject, error) {
	result, err := h.Staff.UpdateStatus(ctx, getActor(ctx), request.ID, request.Body.IsActive)
	return apiserver.UpdateStaffStatus200JSONResponse(result), err
}

func (h handlers) InviteStaffMember(ctx context.Context, request apiserver.InviteStaffMemberRequestObject) (apiserver.InviteStaffMemberResponseObject, error) {
	result, err := h.Staff.InviteStaffMember(ctx, getActor(ctx), getRequester(ctx), request.ID, *request.Body)
	return apiserver.InviteStaffMember200JSONResponse(result), err
}

func (h handlers) RevokeStaffAccess(ctx context.Context, request apiserver.RevokeStaffAccessRequestObject) (apiserver.RevokeStaffAccessResponseObject, error) {
	result, err := h.Staff.RevokeAccess(ctx, getActor(ctx), request.ID)
	return apiserver.RevokeStaffAccess200JSONResponse(result), err
}

func (h handlers) GetStaffHours(ctx context.Context, request apiserver.GetStaffHoursRequestObject) (apiserver.GetStaffHoursResponseObject, error) {
	result, err := h.Staff.GetHours(ctx, getActor(ctx), request.ID)
	return apiserver.GetStaffHours200JSONResponse(result), err
}

func (h handlers) UpdateStaffHours(ctx context.Context, request apiserver.UpdateStaffHoursRequestObject) (apiserver.UpdateStaffHoursResponseObject, error) {
	return apiserver.UpdateStaffHours204Response{}, h.Staff.UpdateHours(ctx, getActor(ctx), request.ID, *request.Body)
}

func (h handlers) UpdateStaffServices(ctx context.Context, request apiserver.UpdateStaffServicesRequestObject) (apiserver.UpdateStaffServicesResponseObject, error) {
	return apiserver.UpdateStaffServices204Response{}, h.Staff.UpdateServices(ctx, getActor(ctx), request.ID, *request.Body)
}

func (h handlers) ListStaffAppointments(ctx context.Context, request apiserver.ListStaffAppointmentsRequestObject) (apiserver.ListStaffAppointmentsResponseObject, error) {
	result, err := h.Staff.ListAppointments(ctx, getActor(ctx), request.ID, request.Params.Limit)
	return apiserver.ListStaffAppointments200JSONResponse(result), err
}
