package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) ListMessages(ctx context.Context, request apiserver.ListMessagesRequestObject) (apiserver.ListMessagesResponseObject, error) {
	result, err := h.Messaging.ListMessages(ctx, getActor(ctx), request.Params)
	return apiserver.ListMessages200JSONResponse(result), err
}

func (h handlers) RetryMessage(ctx context.Context, request apiserver.RetryMessageRequestObject) (apiserver.RetryMessageResponseObject, error) {
	return apiserver.RetryMessage204Response{}, h.Messaging.RetryMessage(ctx, getActor(ctx), request.ID)
}

func (h handlers) CreateMessageDraft(ctx context.Context, request apiserver.CreateMessageDraftRequestObject) (apiserver.CreateMessageDraftResponseObject, error) {
	result, err := h.Messaging.CreateDraft(ctx, getActor(ctx), request.ID)
	return apiserver.CreateMessageDraft201JSONResponse(result), err
}

func (h handlers) DismissMessage(ctx context.Context, request apiserver.DismissMessageRequestObject) (apiserver.DismissMessageResponseObject, error) {
	return apiserver.DismissMessage204Response{}, h.Messaging.DismissMessage(ctx, getActor(ctx), request.ID)
}

func (h handlers) GetMarketingConsent(ctx context.Context, request apiserver.GetMarketingConsentRequestObject) (apiserver.GetMarketingConsentResponseObject, error) {
	result, err := h.Messaging.GetMarketingConsent(ctx, request.Token)
	return apiserver.GetMarketingConsent200JSONResponse(result), err
}

func (h handlers) OptOutOfMarketing(ctx context.Context, request apiserver.OptOutOfMarketingRequestObject) (apiserver.OptOutOfMarketingResponseObject, error) {
	result, err := h.Messaging.OptOutByLink(ctx, request.Token)
	return apiserver.OptOutOfMarketing200JSONResponse(result), err
}

func (h handlers) UpdateMessageSettings(ctx context.Context, request apiserver.UpdateMessageSettingsRequestObject) (apiserver.UpdateMessageSettingsResponseObject, error) {
	return apiserver.UpdateMessageSettings204Response{}, h.Messaging.UpdateSettings(ctx, getActor(ctx), *request.Body)
}

func (h handlers) ListMessageTemplates(ctx context.Context, _ apiserver.ListMessageTemplatesRequestObject) (apiserver.ListMessageTemplatesResponseObject, error) {
	result, err := h.Messaging.ListTemplates(ctx, getActor(ctx))
	return apiserver.ListMessageTemplates200JSONResponse(result), err
}

func (h handlers) UpdateMessageTemplate(ctx context.Context, request apiserver.UpdateMessageTemplateRequestObject) (apiserver.UpdateMessageTemplateResponseObject, error) {
	return apiserver.UpdateMessageTemplate204Response{}, h.Messaging.UpdateTemplate(ctx, getActor(ctx), *request.Body)
}

func (h handlers) GetMessageSettings(ctx context.Context, _ apiserver.GetMessageSettingsRequestObject) (apiserver.GetMessageSettingsResponseObject, error) {
	return apiserver.GetMessageSettings200JSONResponse(h.Messaging.GetSettings(getActor(ctx))), nil
}

func (h handlers) PreviewMessageTemplate(ctx context.Context, request apiserver.PreviewMessageTemplateRequestObject) (apiserver.PreviewMessageTemplateResponseObject, error) {
	result, err := h.Messaging.PreviewTemplate(getActor(ctx), *request.Body)
	return apiserver.PreviewMessageTemplate200JSONResponse(result), err
}
