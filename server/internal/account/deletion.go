package account

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

var ErrClosureNotConfirmed = apperror.New(apperror.KindConflict, "closure_not_confirmed")

// PreviewDeletion returns the businesses that DeleteAccount would close.
func (s *Service) PreviewDeletion(ctx context.Context, actor auth.Actor) ([]api.ClosingBusiness, error) {
	rows, err := s.db.ListSolelyOwnedBusinesses(ctx, store.ListSolelyOwnedBusinessesParams{UserID: actor.UserID, Now: s.db.Now()})
	return database.MapRows(rows, func(row store.ListSolelyOwnedBusinessesRow) api.ClosingBusiness {
		return api.ClosingBusiness(row)
	}), err
}

// DeleteAccount deletes the user and closes each business whose only owner they are. In their other
// businesses they remain a staff member without a login.
func (s *Service) DeleteAccount(ctx context.Context, actor auth.Actor, requester auth.Requester, input api.AccountDeletionInput) error {
	user, err := s.getUser(ctx, actor)
	if err != nil {
		return err
	}
	runDeletion := func(tx *database.Tx) error { return deleteUser(ctx, tx, actor, input.ClosingBusinessIDs) }
	if input.Code != nil {
		return s.runWithCode(ctx, user.Address, api.CodePurposeAccountDeletion, *input.Code, runDeletion)
	}
	if err := s.confirmPassword(ctx, requester, user, "password", lo.FromPtr(input.Password)); err != nil {
		return err
	}
	return s.db.RunInTx(ctx, runDeletion)
}

func deleteUser(ctx context.Context, tx *database.Tx, actor auth.Actor, confirmedBusinessIDs []uuid.UUID) error {
	if err := lockSessionUser(ctx, tx, actor); err != nil {
		return err
	}
	if err := lockBusinesses(ctx, tx, actor.UserID); err != nil {
		return err
	}
	if err := refreshSockets(ctx, tx, actor.UserID); err != nil {
		return err
	}
	businesses, err := tx.ListSolelyOwnedBusinesses(ctx, store.ListSolelyOwnedBusinessesParams{UserID: actor.UserID, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("list businesses of user %s: %w", actor.UserID, err)
	}
	for _, business := range businesses {
		if !slices.Contains(confirmedBusinessIDs, business.ID) {
			return ErrClosureNotConfirmed.WithData(apperror.Data{"Business": business.Name})
		}
		// A running import commits first, so that its clients are deleted too.
		if err := tx.LockBusiness(ctx, business.ID); err != nil {
			return fmt.Errorf("lock business %s: %w", business.ID, err)
		}
		if err := tx.CloseBusiness(ctx, store.CloseBusinessParams{BusinessID: business.ID, Now: tx.Now}); err != nil {
			return fmt.Errorf("close business %s: %w", business.ID, err)
		}
	}
	return tx.DeleteUser(ctx, actor.UserID)
}

// lockBusinesses takes the lock that staff changes take, in ID order, so that of two owners who leave
// at once the second sees that they are the last.
func lockBusinesses(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	memberships, err := listMemberships(ctx, tx.Queries, userID)
	if err != nil {
		return err
	}
	slices.SortFunc(memberships, func(a, b store.ListMembershipsRow) int { return bytes.Compare(a.BusinessID[:], b.BusinessID[:]) })
	for _, membership := range memberships {
		if err := appointment.LockCalendar(ctx, tx, membership.BusinessID); err != nil {
			return err
		}
	}
	return nil
}
