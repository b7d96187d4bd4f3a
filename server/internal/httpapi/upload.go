package httpapi

import (
	"errors"
	"io"
	"mime/multipart"

	"kavua/server/internal/apperror"
)

var errIncompleteUpload = apperror.NewFieldError("file", "incomplete_upload", nil)

// readUpload returns the content of an upload's one part, "file". The guard has limited its size.
func readUpload(body *multipart.Reader) ([]byte, error) {
	part, err := body.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, errors.Join(errIncompleteUpload, err)
	}
	content, err := io.ReadAll(part)
	if err != nil {
		return nil, errors.Join(errIncompleteUpload, err)
	}
	return content, nil
}
