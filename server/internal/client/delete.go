package client

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/media"
)

// ListDeletedClients returns the deleted clients whose data a deletion request can still erase.
func (s *Service) ListDeletedClients(ctx context.Context, actor auth.Actor, params api.ListDeletedClientsParams) (api.ClientPage, error) {
	rows, err := s.db.ListDeletedClients(ctx, store.ListDeletedClientsParams{
		BusinessID: actor.Business.ID, StaffID: actor.GetStaffFilter(), Cursor: params.Cursor, RowLimit: database.GetRowLimit(params.Limit),
	})
	return toClientPage(rows, params.Limit), err
}

// MarkDeleted soft-deletes a client whom actor can access. It accepts one who is already deleted.
func MarkDeleted(ctx context.Context, tx *database.Tx, actor auth.Actor, clientID uuid.UUID) error {
	if _, err := tx.MarkClientDeleted(ctx, store.MarkClientDeletedParams{BusinessID: actor.Business.ID, ID: clientID, Now: tx.Now}); err != nil {
		return fmt.Errorf("mark client %s deleted: %w", clientID, err)
	}
	if err := actor.CheckClientAccess(ctx, tx.Queries, clientID); err != nil {
		return err
	}
	return PublishChange(ctx, tx, actor.Business.ID)
}

// PurgeFile erases a deleted client's photos, forms and notes, files included, and their birthday
// and phone, the latter also from the booking page's codes and verifications.
func PurgeFile(ctx context.Context, tx *database.Tx, mediaStore *media.Store, businessID, clientID uuid.UUID) error {
	if err := tx.PurgeClientRows(ctx, store.PurgeClientRowsParams{BusinessID: businessID, ID: clientID, Now: tx.Now}); err != nil {
		return fmt.Errorf("purge rows of client %s: %w", clientID, err)
	}
	keys, err := tx.ListClientMediaKeys(ctx, store.ListClientMediaKeysParams{BusinessID: businessID, ClientID: clientID})
	if err != nil {
		return fmt.Errorf("list files of client %s: %w", clientID, err)
	}
	return mediaStore.DeleteFiles(ctx, tx, businessID, keys...)
}
