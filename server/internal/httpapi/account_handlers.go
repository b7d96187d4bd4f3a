package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) SwitchBusiness(ctx context.Context, request apiserver.SwitchBusinessRequestObject) (apiserver.SwitchBusinessResponseObject, error) {
	return apiserver.SwitchBusiness204Response{}, h.Account.SwitchBusiness(ctx, getActor(ctx), request.Body.BusinessID)
}

func (h handlers) AcceptInvitation(ctx context.Context, request apiserver.AcceptInvitationRequestObject) (apiserver.AcceptInvitationResponseObject, error) {
	return apiserver.AcceptInvitation204Response{}, h.Account.AcceptInvitation(ctx, getActor(ctx), *request.Body)
}

func (h handlers) VerifyEmail(ctx context.Context, request apiserver.VerifyEmailRequestObject) (apiserver.VerifyEmailResponseObject, error) {
	return apiserver.VerifyEmail204Response{}, h.Account.VerifyEmail(ctx, getActor(ctx), request.Body.Code)
}

func (h handlers) ChangePassword(ctx context.Context, request apiserver.ChangePasswordRequestObject) (apiserver.ChangePasswordResponseObject, error) {
	return apiserver.ChangePassword204Response{}, h.Account.ChangePassword(ctx, getActor(ctx), getRequester(ctx), *request.Body)
}

func (h handlers) PreviewAccountDeletion(ctx context.Context, _ apiserver.PreviewAccountDeletionRequestObject) (apiserver.PreviewAccountDeletionResponseObject, error) {
	result, err := h.Account.PreviewDeletion(ctx, getActor(ctx))
	return apiserver.PreviewAccountDeletion200JSONResponse(result), err
}

func (h handlers) DeleteAccount(ctx context.Context, request apiserver.DeleteAccountRequestObject) (apiserver.DeleteAccountResponseObject, error) {
	return apiserver.DeleteAccount204Response{}, h.Account.DeleteAccount(ctx, getActor(ctx), getRequester(ctx), *request.Body)
}
