package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) ListRoles(ctx context.Context, _ apiserver.ListRolesRequestObject) (apiserver.ListRolesResponseObject, error) {
	result, err := h.Staff.ListRoles(ctx, getActor(ctx))
	return apiserver.ListRoles200JSONResponse(result), err
}

func (h handlers) CreateRole(ctx context.Context, request apiserver.CreateRoleRequestObject) (apiserver.CreateRoleResponseObject, error) {
	result, err := h.Staff.CreateRole(ctx, getActor(ctx), *request.Body)
	return apiserver.CreateRole201JSONResponse(result), err
}

func (h handlers) UpdateRole(ctx context.Context, request apiserver.UpdateRoleRequestObject) (apiserver.UpdateRoleResponseObject, error) {
	result, err := h.Staff.UpdateRole(ctx, getActor(ctx), request.ID, *request.Body)
	return apiserver.UpdateRole200JSONResponse(result), err
}

func (h handlers) DeleteRole(ctx context.Context, request apiserver.DeleteRoleRequestObject) (apiserver.DeleteRoleResponseObject, error) {
	return apiserver.DeleteRole204Response{}, h.Staff.DeleteRole(ctx, getActor(ctx), request.ID)
}
