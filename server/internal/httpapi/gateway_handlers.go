package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
	"kavua/server/internal/messaging"
)

func (h handlers) ReportMessageStatus(ctx context.Context, request apiserver.ReportMessageStatusRequestObject) (apiserver.ReportMessageStatusResponseObject, error) {
	callback := messaging.Callback{Timestamp: request.Params.KavuaTimestamp, Signature: request.Params.KavuaSignature, Body: request.Body}
	return apiserver.ReportMessageStatus204Response{}, h.Messaging.ApplyStatusCallback(ctx, callback)
}

func (h handlers) ReportMessageReply(ctx context.Context, request apiserver.ReportMessageReplyRequestObject) (apiserver.ReportMessageReplyResponseObject, error) {
	reply, err := h.Messaging.DecodeReply(messaging.Callback{Timestamp: request.Params.KavuaTimestamp, Signature: request.Params.KavuaSignature, Body: request.Body})
	if err != nil {
		return nil, err
	}
	return apiserver.ReportMessageReply204Response{}, h.Booking.ApplyReply(ctx, reply)
}
