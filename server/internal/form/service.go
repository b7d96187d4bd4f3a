// Package form manages the health declaration's questions and its signed copies.
package form

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/idempotency"
	"kavua/server/internal/media"
)

type Service struct {
	db         *database.DB
	mediaStore *media.Store
}

func NewService(db *database.DB, mediaStore *media.Store) *Service {
	return &Service{db: db, mediaStore: mediaStore}
}

// SignForm stores a form that the client has signed on the business's own device.
func (s *Service) SignForm(ctx context.Context, actor auth.Actor, clientID uuid.UUID, params api.SignFormParams, submission api.FormSubmission) error {
	request := idempotency.Request{Caller: actor.StaffID.String(), Key: params.IdempotencyKey, Payload: []any{clientID, params.Language, submission}}
	_, err := idempotency.RunOnce(ctx, s.db, request, func(tx *database.Tx) (struct{}, error) {
		signer, err := client.LockAccessible(ctx, tx, actor, clientID)
		if err != nil {
			return struct{}{}, err
		}
		return struct{}{}, StoreSignedForm(ctx, tx, s.mediaStore, Signing{Business: actor.Business, Client: signer, Submission: submission, Language: params.Language})
	})
	return err
}

func (s *Service) ListSignedForms(ctx context.Context, actor auth.Actor, clientID uuid.UUID, params api.ListSignedFormsParams) (api.SignedFormPage, error) {
	if _, err := client.GetAccessible(ctx, s.db.Queries, actor, clientID); err != nil {
		return api.SignedFormPage{}, err
	}
	rows, err := s.db.ListSignedForms(ctx, store.ListSignedFormsParams{BusinessID: actor.Business.ID, ClientID: clientID, Cursor: params.Cursor, RowLimit: database.GetRowLimit(params.Limit)})
	if err != nil {
		return api.SignedFormPage{}, fmt.Errorf("list signed forms of client %s: %w", clientID, err)
	}
	rows, nextCursor := database.SplitPage(rows, params.Limit, func(row store.SignedForm) uuid.UUID { return row.ID })
	forms, err := lo.MapErr(rows, func(row store.SignedForm, _ int) (api.SignedForm, error) {
		signed := api.SignedForm{ID: row.ID, TemplateVersion: row.TemplateVersion, PdfKey: row.PdfKey, SignatureKey: row.SignatureKey, SignedAt: row.SignedAt.UTC()}
		err := json.Unmarshal(row.Answers, &signed.Answers)
		return signed, err
	})
	return api.SignedFormPage{Forms: forms, NextCursor: nextCursor}, err
}
