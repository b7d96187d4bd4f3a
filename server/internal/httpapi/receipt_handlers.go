package httpapi

import (
	"bytes"
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) SendReceipt(ctx context.Context, request apiserver.SendReceiptRequestObject) (apiserver.SendReceiptResponseObject, error) {
	return apiserver.SendReceipt204Response{}, h.Register.SendReceipt(ctx, getActor(ctx), request.ID)
}

func (h handlers) IssueReceiptFile(ctx context.Context, request apiserver.IssueReceiptFileRequestObject) (apiserver.IssueReceiptFileResponseObject, error) {
	result, err := h.Register.IssueReceiptFile(ctx, getActor(ctx), request.ID)
	return apiserver.IssueReceiptFile200JSONResponse(result), err
}

func (h handlers) GetLinkedReceipt(ctx context.Context, request apiserver.GetLinkedReceiptRequestObject) (apiserver.GetLinkedReceiptResponseObject, error) {
	result, err := h.Register.GetLinkedReceipt(ctx, request.Token)
	return apiserver.GetLinkedReceipt200JSONResponse(result), err
}

func (h handlers) GetReceiptCopy(ctx context.Context, request apiserver.GetReceiptCopyRequestObject) (apiserver.GetReceiptCopyResponseObject, error) {
	content, err := h.Register.RenderReceiptCopy(ctx, getActor(ctx), request.ID)
	return apiserver.GetReceiptCopy200ApplicationPdfResponse{ReceiptDocumentApplicationPdfResponse: toReceiptResponse(content)}, err
}

func (h handlers) GetLinkedReceiptFile(ctx context.Context, request apiserver.GetLinkedReceiptFileRequestObject) (apiserver.GetLinkedReceiptFileResponseObject, error) {
	content, err := h.Register.RenderLinkedReceipt(ctx, request.Token)
	return apiserver.GetLinkedReceiptFile200ApplicationPdfResponse{ReceiptDocumentApplicationPdfResponse: toReceiptResponse(content)}, err
}

func toReceiptResponse(content []byte) apiserver.ReceiptDocumentApplicationPdfResponse {
	return apiserver.ReceiptDocumentApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}
}
