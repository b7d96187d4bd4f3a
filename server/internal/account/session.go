package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
)

func (s *Service) GetSession(ctx context.Context, actor auth.Actor) (api.Session, error) {
	user, err := s.db.GetUser(ctx, actor.UserID)
	if err != nil {
		return api.Session{}, fmt.Errorf("get user %s: %w", actor.UserID, err)
	}
	memberships, err := s.db.ListMemberships(ctx, user.ID)
	return toAPISession(user, memberships, actor.StaffID), err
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

// grantSession opens a session in the user's last business, or else in their first.
func grantSession(ctx context.Context, tx *database.Tx, user store.User) (api.SessionGrant, error) {
	memberships, err := tx.ListMemberships(ctx, user.ID)
	if err != nil {
		return api.SessionGrant{}, fmt.Errorf("list memberships of user %s: %w", user.ID, err)
	}
	var staffID *uuid.UUID
	for _, membership := range memberships {
		if staffID == nil || membership.BusinessID == lo.FromPtr(user.LastBusinessID) {
			staffID = &membership.StaffID
		}
	}
	token, err := auth.CreateSession(ctx, tx, user.ID, staffID)
	return api.SessionGrant{Token: token, Session: toAPISession(user, memberships, lo.FromPtr(staffID))}, err
}

// revokeSessions ends every session of the user, and closes their sockets.
func revokeSessions(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	memberships, err := tx.ListMemberships(ctx, userID)
	if err != nil {
		return fmt.Errorf("list memberships of user %s: %w", userID, err)
	}
	for _, membership := range memberships {
		if err := realtime.Broadcast(ctx, tx, membership.BusinessID, api.RealtimeEventTypeAccessChanged); err != nil {
			return err
		}
	}
	return tx.DeleteUserSessions(ctx, userID)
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
