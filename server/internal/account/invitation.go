package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
)

var (
	ErrNoInvitation      = apperror.New(apperror.KindNotFound, "no_invitation")
	ErrInvitationExpired = apperror.New(apperror.KindExpired, "invitation_expired")
)

// AcceptInvitation joins the businesses that invited the address, which need not be the user's own, and
// moves the session to one of them. Only a correct code reveals whether the address is invited.
func (s *Service) AcceptInvitation(ctx context.Context, actor auth.Actor, input api.CodeVerificationInput) error {
	address, err := contact.ParseAddress("address", input.Address)
	if err != nil {
		return err
	}
	return s.runWithCode(ctx, address, api.CodePurposeInvitation, input.Code, func(tx *database.Tx) error {
		if err := tx.MarkUserVerified(ctx, store.MarkUserVerifiedParams{ID: actor.UserID, Address: address}); err != nil {
			return fmt.Errorf("verify user %s: %w", actor.UserID, err)
		}
		joinedBusinessIDs, err := acceptInvitations(ctx, tx, actor.UserID, address)
		if err != nil {
			return err
		}
		if len(joinedBusinessIDs) > 0 {
			return MoveSession(ctx, tx, actor, joinedBusinessIDs[0])
		}
		businessName, err := findExpiredInvitation(ctx, tx.Queries, address, tx.Now)
		if err != nil {
			return err
		}
		if businessName != nil {
			return ErrInvitationExpired.WithData(apperror.Data{"Business": *businessName})
		}
		return ErrNoInvitation
	})
}

// acceptInvitations must only follow a code sent to address.
func acceptInvitations(ctx context.Context, tx *database.Tx, userID uuid.UUID, address string) (businessIDs []uuid.UUID, err error) {
	businessIDs, err = tx.AcceptInvitations(ctx, store.AcceptInvitationsParams{UserID: userID, Address: address, Now: tx.Now})
	if err != nil {
		return nil, fmt.Errorf("accept invitations of user %s: %w", userID, err)
	}
	for _, businessID := range businessIDs {
		if err := realtime.Broadcast(ctx, tx, businessID, api.RealtimeEventTypeAccessChanged); err != nil {
			return nil, err
		}
	}
	return businessIDs, nil
}

// findExpiredInvitation returns the name of the business whose invitation to address expired last, or nil.
func findExpiredInvitation(ctx context.Context, queries *store.Queries, address string, now time.Time) (businessName *string, err error) {
	name, err := queries.GetExpiredInvitationBusinessName(ctx, store.GetExpiredInvitationBusinessNameParams{Address: address, Now: now})
	if database.IsNotFound(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find expired invitation: %w", err)
	}
	return &name, nil
}
