package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) SignUp(ctx context.Context, request apiserver.SignUpRequestObject) (apiserver.SignUpResponseObject, error) {
	result, err := h.Account.SignUp(ctx, getRequester(ctx), *request.Body)
	return apiserver.SignUp201JSONResponse(result), err
}

func (h handlers) SignIn(ctx context.Context, request apiserver.SignInRequestObject) (apiserver.SignInResponseObject, error) {
	result, err := h.Account.SignIn(ctx, getRequester(ctx), *request.Body)
	return apiserver.SignIn200JSONResponse(result), err
}

func (h handlers) RequestCode(ctx context.Context, request apiserver.RequestCodeRequestObject) (apiserver.RequestCodeResponseObject, error) {
	return apiserver.RequestCode204Response{}, h.Account.RequestCode(ctx, getRequester(ctx), *request.Body)
}

func (h handlers) VerifyCode(ctx context.Context, request apiserver.VerifyCodeRequestObject) (apiserver.VerifyCodeResponseObject, error) {
	result, err := h.Account.VerifyCode(ctx, *request.Body)
	return apiserver.VerifyCode200JSONResponse(result), err
}

func (h handlers) ResetPassword(ctx context.Context, request apiserver.ResetPasswordRequestObject) (apiserver.ResetPasswordResponseObject, error) {
	result, err := h.Account.ResetPassword(ctx, *request.Body)
	return apiserver.ResetPassword200JSONResponse(result), err
}

func (h handlers) SignOut(ctx context.Context, _ apiserver.SignOutRequestObject) (apiserver.SignOutResponseObject, error) {
	return apiserver.SignOut204Response{}, h.Account.SignOut(ctx, getActor(ctx))
}

func (h handlers) GetSession(ctx context.Context, _ apiserver.GetSessionRequestObject) (apiserver.GetSessionResponseObject, error) {
	result, err := h.Account.GetSession(ctx, getActor(ctx))
	return apiserver.GetSession200JSONResponse(result), err
}
