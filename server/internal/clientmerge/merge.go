package clientmerge

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
)

// MergeClients moves every record of duplicateID to targetID and deletes the duplicate.
func (s *Service) MergeClients(ctx context.Context, actor auth.Actor, targetID, duplicateID uuid.UUID) error {
	if targetID == duplicateID {
		return apperror.NewFieldError("duplicateId", "same_client", nil)
	}
	businessID := actor.Business.ID
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		clients, err := lockClients(ctx, tx, actor, []uuid.UUID{targetID, duplicateID})
		if err != nil {
			return err
		}
		if err := tx.MoveClientRecords(ctx, store.MoveClientRecordsParams{BusinessID: businessID, SourceID: duplicateID, TargetID: targetID}); err != nil {
			return fmt.Errorf("move records of client %s: %w", duplicateID, err)
		}
		if err := tx.RefreshClientFormStatus(ctx, store.RefreshClientFormStatusParams{BusinessID: businessID, ID: targetID}); err != nil {
			return fmt.Errorf("refresh form status of client %s: %w", targetID, err)
		}
		if err := mergeDetails(ctx, tx, actor, clients[0], clients[1]); err != nil {
			return err
		}
		if err := tx.DeleteMergedClient(ctx, store.DeleteMergedClientParams{BusinessID: businessID, ID: duplicateID}); err != nil {
			return fmt.Errorf("delete client %s: %w", duplicateID, err)
		}
		return client.PublishChange(ctx, tx, businessID)
	})
}

// lockClients returns the clients in the order of clientIDs. No record can be added to them until commit.
func lockClients(ctx context.Context, tx *database.Tx, actor auth.Actor, clientIDs []uuid.UUID) ([]store.Client, error) {
	if err := appointment.LockCalendar(ctx, tx, actor.Business.ID); err != nil {
		return nil, err
	}
	if err := tx.LockClientsForMerge(ctx, store.LockClientsForMergeParams{BusinessID: actor.Business.ID, Ids: clientIDs}); err != nil {
		return nil, fmt.Errorf("lock clients %v: %w", clientIDs, err)
	}
	return lo.MapErr(clientIDs, func(clientID uuid.UUID, _ int) (store.Client, error) {
		return client.GetAccessible(ctx, tx.Queries, actor, clientID)
	})
}

// mergeDetails fills the target's empty fields, and keeps the duplicate's differing ones in a note. A
// marketing opt-in stays with the phone that gave it.
func mergeDetails(ctx context.Context, tx *database.Tx, actor auth.Actor, target, duplicate store.Client) error {
	if target.Phone == nil {
		target.Phone, target.MarketingOptIn = duplicate.Phone, duplicate.MarketingOptIn
	}
	target.Birthday = cmp.Or(target.Birthday, duplicate.Birthday)
	err := tx.UpdateMergedClient(ctx, store.UpdateMergedClientParams{
		BusinessID: target.BusinessID, ID: target.ID, Phone: target.Phone, Birthday: target.Birthday, MarketingOptIn: target.MarketingOptIn,
		IsBlocked: target.IsBlocked || duplicate.IsBlocked, CreatedAt: lo.Earliest(target.CreatedAt, duplicate.CreatedAt),
		IsFormRequested: target.IsFormRequested || duplicate.IsFormRequested,
	})
	if err != nil {
		return fmt.Errorf("update client %s: %w", target.ID, err)
	}
	duplicateDetails := listDetails(duplicate)
	if lo.Every(listDetails(target), duplicateDetails) {
		return nil
	}
	body := i18n.Translate(actor.Business.Language, "merge.note", i18n.Data{"Details": strings.Join(duplicateDetails, ", ")})
	_, err = tx.CopyTreatmentNotes(ctx, []store.CopyTreatmentNotesParams{
		{BusinessID: target.BusinessID, ClientID: target.ID, AuthorStaffID: actor.StaffID, Body: body, CreatedAt: tx.Now},
	})
	return err
}

func listDetails(row store.Client) []string {
	details := lo.Compact([]string{row.Name, lo.FromPtr(row.Phone)})
	if row.Birthday != nil {
		details = append(details, row.Birthday.String())
	}
	return details
}
