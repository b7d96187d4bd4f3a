package httpapi

import (
	"context"

	"kavua/server/api/apiserver"
)

func (h handlers) UploadLogo(ctx context.Context, request apiserver.UploadLogoRequestObject) (apiserver.UploadLogoResponseObject, error) {
	content, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Business.ReplaceLogo(ctx, getActor(ctx), content)
	return apiserver.UploadLogo200JSONResponse(result), err
}

func (h handlers) DeleteLogo(ctx context.Context, _ apiserver.DeleteLogoRequestObject) (apiserver.DeleteLogoResponseObject, error) {
	result, err := h.Business.DeleteLogo(ctx, getActor(ctx))
	return apiserver.DeleteLogo200JSONResponse(result), err
}

func (h handlers) GetPublicLogo(ctx context.Context, request apiserver.GetPublicLogoRequestObject) (apiserver.GetPublicLogoResponseObject, error) {
	file, err := h.Business.OpenLogo(ctx, request.Slug)
	return apiserver.GetPublicLogo200ImageJpegResponse{
		Body: file.Body, ContentLength: file.ContentLength,
		Headers: apiserver.GetPublicLogo200ResponseHeaders{CacheControl: "public, max-age=604800"},
	}, err
}
