package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) GetFormTemplate(ctx context.Context, _ apiserver.GetFormTemplateRequestObject) (apiserver.GetFormTemplateResponseObject, error) {
	result, err := h.Form.GetTemplate(ctx, getActor(ctx))
	return apiserver.GetFormTemplate200JSONResponse(result), err
}

func (h handlers) UpdateFormTemplate(ctx context.Context, request apiserver.UpdateFormTemplateRequestObject) (apiserver.UpdateFormTemplateResponseObject, error) {
	result, err := h.Form.UpdateTemplate(ctx, getActor(ctx), request.Body.Questions)
	return apiserver.UpdateFormTemplate200JSONResponse(result), err
}

func (h handlers) GetBlankForm(ctx context.Context, request apiserver.GetBlankFormRequestObject) (apiserver.GetBlankFormResponseObject, error) {
	result, err := h.Form.GetBlankForm(ctx, getActor(ctx).Business, request.Params.Language)
	return apiserver.GetBlankForm200JSONResponse(result), err
}

func (h handlers) ListSignedForms(ctx context.Context, request apiserver.ListSignedFormsRequestObject) (apiserver.ListSignedFormsResponseObject, error) {
	result, err := h.Form.ListSignedForms(ctx, getActor(ctx), request.ID, request.Params)
	return apiserver.ListSignedForms200JSONResponse(result), err
}

func (h handlers) SignForm(ctx context.Context, request apiserver.SignFormRequestObject) (apiserver.SignFormResponseObject, error) {
	return apiserver.SignForm204Response{}, h.Form.SignForm(ctx, getActor(ctx), request.ID, request.Params, *request.Body)
}

func (h handlers) SendFormRequest(ctx context.Context, request apiserver.SendFormRequestRequestObject) (apiserver.SendFormRequestResponseObject, error) {
	return apiserver.SendFormRequest204Response{}, h.Form.SendRequest(ctx, getActor(ctx), request.ID)
}

func (h handlers) GetPublicForm(ctx context.Context, request apiserver.GetPublicFormRequestObject) (apiserver.GetPublicFormResponseObject, error) {
	result, err := h.Form.GetPublicForm(ctx, request.Slug, getRequester(ctx).Language)
	return apiserver.GetPublicForm200JSONResponse(result), err
}

func (h handlers) GetLinkForm(ctx context.Context, request apiserver.GetLinkFormRequestObject) (apiserver.GetLinkFormResponseObject, error) {
	result, err := h.Form.GetLinkForm(ctx, request.Token, getRequester(ctx).Language)
	return apiserver.GetLinkForm200JSONResponse(result), err
}

func (h handlers) SignLinkForm(ctx context.Context, request apiserver.SignLinkFormRequestObject) (apiserver.SignLinkFormResponseObject, error) {
	return apiserver.SignLinkForm204Response{}, h.Form.SignLinkForm(ctx, request.Token, getRequester(ctx).Language, *request.Body)
}
