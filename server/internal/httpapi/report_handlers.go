package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
	"kavua/server/internal/report"
)

func (h handlers) GetReport(ctx context.Context, request apiserver.GetReportRequestObject) (apiserver.GetReportResponseObject, error) {
	result, err := h.Report.GetReport(ctx, getActor(ctx), getRequester(ctx).Language, report.Period(request.Params))
	return apiserver.GetReport200JSONResponse(result), err
}

func (h handlers) ExportPayments(ctx context.Context, request apiserver.ExportPaymentsRequestObject) (apiserver.ExportPaymentsResponseObject, error) {
	workbook, err := h.Report.ExportPayments(ctx, getActor(ctx), getRequester(ctx).Language, report.Period(request.Params))
	return apiserver.ExportPayments200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, err
}
