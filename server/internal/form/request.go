package form

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
	"kavua/server/internal/messaging"
)

var (
	ErrAlreadySigned = apperror.New(apperror.KindConflict, "form_already_signed")
	ErrPhoneRequired = apperror.New(apperror.KindInvalid, "form_request_needs_phone")
)

// SendRequest queues a message with a link on which the client can sign once, even over a current form.
func (s *Service) SendRequest(ctx context.Context, actor auth.Actor, clientID uuid.UUID) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		recipient, err := client.LockAccessible(ctx, tx, actor, clientID)
		if err != nil {
			return err
		}
		if recipient.Phone == nil {
			return ErrPhoneRequired
		}
		if err := tx.MarkFormRequested(ctx, store.MarkFormRequestedParams{BusinessID: actor.Business.ID, ID: clientID}); err != nil {
			return fmt.Errorf("mark form of client %s requested: %w", clientID, err)
		}
		return messaging.QueueClientMessage(ctx, tx, actor.Business, messaging.ClientMessage{Type: api.MessageTypeFormRequest, ClientID: clientID, ObjectID: clientID})
	})
}

// GetLinkForm returns the blank form of a link, and never the client's earlier answers.
func (s *Service) GetLinkForm(ctx context.Context, token string, language api.Language) (api.LinkForm, error) {
	formLink, err := link.Resolve(ctx, s.db, token, api.LinkKindForm)
	if err != nil {
		return api.LinkForm{}, err
	}
	signer, err := client.Get(ctx, s.db.Queries, formLink.Business.ID, formLink.ClientID)
	if err != nil {
		return api.LinkForm{}, err
	}
	blankForm, err := s.GetBlankForm(ctx, formLink.Business, language)
	return api.LinkForm{ClientName: signer.Name, IsSigned: isSigned(formLink.Business, signer), Form: blankForm}, err
}

func (s *Service) SignLinkForm(ctx context.Context, token string, language api.Language, submission api.FormSubmission) error {
	formLink, err := link.Resolve(ctx, s.db, token, api.LinkKindForm)
	if err != nil {
		return err
	}
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		signer, err := client.Lock(ctx, tx, formLink.Business.ID, formLink.ClientID)
		if err != nil {
			return err
		}
		if isSigned(formLink.Business, signer) {
			return ErrAlreadySigned
		}
		return StoreSignedForm(ctx, tx, s.mediaStore, Signing{Business: formLink.Business, Client: signer, Submission: submission, Language: language})
	})
}

func isSigned(business store.Business, signer store.Client) bool {
	return signer.HasCurrentForm(business) && !signer.IsFormRequested
}
