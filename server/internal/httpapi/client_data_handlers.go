package httpapi

import (
	"context"
	"mime/multipart"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/api/apiserver"
	"kavua/server/internal/clientimport"
)

func (h handlers) PreviewClientFile(ctx context.Context, request apiserver.PreviewClientFileRequestObject) (apiserver.PreviewClientFileResponseObject, error) {
	file, err := readImportFile(request.Body, api.ImportClientFileParams(request.Params))
	if err != nil {
		return nil, err
	}
	result, err := h.ClientImport.AnalyzeFile(ctx, getActor(ctx), file)
	return apiserver.PreviewClientFile200JSONResponse(result), err
}

func (h handlers) ImportClientFile(ctx context.Context, request apiserver.ImportClientFileRequestObject) (apiserver.ImportClientFileResponseObject, error) {
	file, err := readImportFile(request.Body, request.Params)
	if err != nil {
		return nil, err
	}
	result, err := h.ClientImport.ImportFile(ctx, getActor(ctx), file)
	return apiserver.ImportClientFile200JSONResponse(result), err
}

func readImportFile(body *multipart.Reader, params api.ImportClientFileParams) (clientimport.File, error) {
	content, err := readUpload(body)
	return clientimport.File{Name: params.FileName, Content: content, Fields: lo.FromPtr(params.Columns), DateOrder: params.DateOrder}, err
}

func (h handlers) GetClientsExport(ctx context.Context, _ apiserver.GetClientsExportRequestObject) (apiserver.GetClientsExportResponseObject, error) {
	workbook, err := h.Export.ExportClients(ctx, getActor(ctx), getRequester(ctx).Language)
	return apiserver.GetClientsExport200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, err
}

func (h handlers) GetAppointmentsExport(ctx context.Context, request apiserver.GetAppointmentsExportRequestObject) (apiserver.GetAppointmentsExportResponseObject, error) {
	workbook, err := h.Export.ExportAppointments(ctx, getActor(ctx), getRequester(ctx).Language, request.Params.From, request.Params.To)
	return apiserver.GetAppointmentsExport200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, err
}

func (h handlers) ImportContacts(ctx context.Context, request apiserver.ImportContactsRequestObject) (apiserver.ImportContactsResponseObject, error) {
	result, err := h.ClientImport.ImportContacts(ctx, getActor(ctx), request.Body.Contacts)
	return apiserver.ImportContacts200JSONResponse(result), err
}

func (h handlers) MergeClients(ctx context.Context, request apiserver.MergeClientsRequestObject) (apiserver.MergeClientsResponseObject, error) {
	return apiserver.MergeClients204Response{}, h.ClientMerge.MergeClients(ctx, getActor(ctx), request.ID, request.Body.DuplicateID)
}
