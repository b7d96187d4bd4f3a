package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) ListPhotos(ctx context.Context, request apiserver.ListPhotosRequestObject) (apiserver.ListPhotosResponseObject, error) {
	result, err := h.Client.ListPhotos(ctx, getActor(ctx), request.ID, request.Params)
	return apiserver.ListPhotos200JSONResponse(result), err
}

func (h handlers) DeletePhoto(ctx context.Context, request apiserver.DeletePhotoRequestObject) (apiserver.DeletePhotoResponseObject, error) {
	return apiserver.DeletePhoto204Response{}, h.Client.DeletePhoto(ctx, getActor(ctx), request.ID)
}

func (h handlers) UploadPhoto(ctx context.Context, request apiserver.UploadPhotoRequestObject) (apiserver.UploadPhotoResponseObject, error) {
	content, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Client.UploadPhoto(ctx, getActor(ctx), request.Params, content)
	return apiserver.UploadPhoto201JSONResponse(result), err
}

func (h handlers) GetMedia(ctx context.Context, request apiserver.GetMediaRequestObject) (apiserver.GetMediaResponseObject, error) {
	file, err := h.Media.GetFile(ctx, getActor(ctx), request.Key)
	return apiserver.GetMedia200AsteriskResponse{Body: file.Body, ContentType: file.ContentType, ContentLength: file.ContentLength}, err
}
