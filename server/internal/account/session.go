package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
)

func (s *Service) GetSession(ctx context.Context, actor auth.Actor) (api.Session, error) {
	user, err := s.getUser(ctx, actor)
	if err != nil {
		return api.Session{}, err
	}
	memberships, err := listMemberships(ctx, s.db.Queries, user.ID)
	if err != nil {
		return api.Session{}, err
	}
	return describeSession(ctx, s.db.Queries, user, memberships, actor.StaffID, s.db.Now())
}

// SignOut revokes the actor's session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, actor auth.Actor) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		if err := tx.DeleteSession(ctx, actor.TokenHash); err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return realtime.Broadcast(ctx, tx, actor.Business.ID, api.RealtimeEventTypeAccessChanged)
	})
}

// SwitchBusiness moves the actor's session, and none of the user's others, to one of their businesses.
func (s *Service) SwitchBusiness(ctx context.Context, actor auth.Actor, businessID uuid.UUID) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error { return MoveSession(ctx, tx, actor, businessID) })
}

func (s *Service) getUser(ctx context.Context, actor auth.Actor) (store.User, error) {
	user, err := s.db.GetUser(ctx, actor.UserID)
	if err != nil {
		return user, fmt.Errorf("get user %s: %w", actor.UserID, err)
	}
	return user, nil
}

// grantSession opens a session in the user's last business, or else in their first.
func grantSession(ctx context.Context, tx *database.Tx, user store.User) (api.SessionGrant, error) {
	memberships, err := listMemberships(ctx, tx.Queries, user.ID)
	if err != nil {
		return api.SessionGrant{}, err
	}
	var staffID *uuid.UUID
	for _, membership := range memberships {
		if staffID == nil || membership.BusinessID == lo.FromPtr(user.LastBusinessID) {
			staffID = &membership.StaffID
		}
	}
	token, err := auth.CreateSession(ctx, tx, user.ID, staffID)
	if err != nil {
		return api.SessionGrant{}, err
	}
	session, err := describeSession(ctx, tx.Queries, user, memberships, lo.FromPtr(staffID), tx.Now)
	return api.SessionGrant{Token: token, Session: session}, err
}

// MoveSession returns apperror.ErrNotFound unless the user is an active member of the business. It
// closes the session's sockets in the business that it leaves.
func MoveSession(ctx context.Context, tx *database.Tx, actor auth.Actor, businessID uuid.UUID) error {
	memberships, err := listMemberships(ctx, tx.Queries, actor.UserID)
	if err != nil {
		return err
	}
	membership, ok := lo.Find(memberships, func(row store.ListMembershipsRow) bool { return row.BusinessID == businessID })
	if !ok {
		return apperror.ErrNotFound
	}
	if err := tx.UpdateSessionBusiness(ctx, store.UpdateSessionBusinessParams{TokenHash: actor.TokenHash, StaffID: membership.StaffID, BusinessID: businessID}); err != nil {
		return fmt.Errorf("move session to business %s: %w", businessID, err)
	}
	return realtime.Broadcast(ctx, tx, actor.Business.ID, api.RealtimeEventTypeAccessChanged)
}

// lockSessionUser serializes changes to the actor's user. It returns apperror.ErrUnauthenticated if an
// earlier holder of the lock, such as a password reset, has revoked the actor's session.
func lockSessionUser(ctx context.Context, tx *database.Tx, actor auth.Actor) error {
	if _, err := tx.LockUser(ctx, actor.UserID); err != nil {
		return fmt.Errorf("lock user %s: %w", actor.UserID, err)
	}
	hasSession, err := tx.HasSession(ctx, actor.TokenHash)
	if err == nil && !hasSession {
		return apperror.ErrUnauthenticated
	}
	return err
}

// refreshSockets makes the sockets in each of the user's businesses authenticate again when tx commits.
func refreshSockets(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	memberships, err := listMemberships(ctx, tx.Queries, userID)
	if err != nil {
		return err
	}
	for _, membership := range memberships {
		if err := realtime.Broadcast(ctx, tx, membership.BusinessID, api.RealtimeEventTypeAccessChanged); err != nil {
			return err
		}
	}
	return nil
}

func listMemberships(ctx context.Context, queries *store.Queries, userID uuid.UUID) ([]store.ListMembershipsRow, error) {
	memberships, err := queries.ListMemberships(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list memberships of user %s: %w", userID, err)
	}
	return memberships, nil
}

// describeSession names an expired invitation, which explains why signing in joined no business. An
// unverified user may not own their address, so their session names none.
func describeSession(ctx context.Context, queries *store.Queries, user store.User, memberships []store.ListMembershipsRow, currentStaffID uuid.UUID, now time.Time) (session api.Session, err error) {
	session = toAPISession(user, memberships, currentStaffID)
	if user.IsVerified && len(memberships) == 0 {
		session.ExpiredInvitationBusinessName, err = findExpiredInvitation(ctx, queries, user.Address, now)
	}
	return session, err
}

func toAPISession(user store.User, memberships []store.ListMembershipsRow, currentStaffID uuid.UUID) api.Session {
	session := api.Session{
		User:       api.User{ID: user.ID, IsVerified: user.IsVerified, HasPassword: user.PasswordHash != nil},
		Businesses: []api.BusinessSummary{},
	}
	if contact.IsEmail(user.Address) {
		session.User.Email = &user.Address
	} else {
		session.User.Phone = &user.Address
	}
	for _, row := range memberships {
		session.Businesses = append(session.Businesses, api.BusinessSummary{ID: row.BusinessID, Name: row.BusinessName})
		if row.StaffID == currentStaffID {
			session.Membership = &api.Membership{
				BusinessID: row.BusinessID, StaffID: row.StaffID, StaffName: row.StaffName, RoleID: row.RoleID, Permissions: row.Permissions,
			}
		}
	}
	return session
}
