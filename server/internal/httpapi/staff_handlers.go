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
	result, err := h.Staff.CreateStaffMember(ctx, getActor(ctx), *request.Body)
	return apiserver.CreateStaffMember201JSONResponse(result), err
}

func (h handlers) ListRoles(ctx context.Context, _ apiserver.ListRolesRequestObject) (apiserver.ListRolesResponseObject, error) {
	result, err := h.Staff.ListRoles(ctx, getActor(ctx))
	return apiserver.ListRoles200JSONResponse(result), err
}
