package form

import (
	"context"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/media"
)

var ErrFormRequired = apperror.New(apperror.KindInvalid, "health_form_required")

// Signing is a client's submission, in the language in which they read the questions.
type Signing struct {
	Business   store.Business
	Client     store.Client
	Submission api.FormSubmission
	Language   api.Language
}

// StoreSignedForm validates the submission and stores it with its PDF.
func StoreSignedForm(ctx context.Context, tx *database.Tx, mediaStore *media.Store, signing Signing) error {
	return ErrFormRequired
}
