// Package staff manages staff members, their invitations and their roles.
package staff

import (
	"context"
	"fmt"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/messaging"
	"kavua/server/internal/realtime"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

func (s *Service) ListStaff(ctx context.Context, actor auth.Actor) ([]api.StaffMember, error) {
	rows, err := s.db.ListStaffMembers(ctx, actor.Business.ID)
	return database.MapRows(rows, func(row store.StaffMember) api.StaffMember { return toAPIStaffMember(actor, row) }), err
}

// CreateStaffMember adds a member, and queues an invitation if input has an address.
func (s *Service) CreateStaffMember(ctx context.Context, actor auth.Actor, input api.StaffMemberInput) (api.StaffMember, error) {
	if input.InvitedAddress != nil {
		address, err := contact.ParseAddress("invitedAddress", *input.InvitedAddress)
		if err != nil {
			return api.StaffMember{}, err
		}
		input.InvitedAddress = &address
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.StaffMember, error) {
		if err := authorizeRoleGrant(ctx, tx, actor, input.RoleID); err != nil {
			return api.StaffMember{}, err
		}
		row, err := tx.CreateStaffMember(ctx, store.CreateStaffMemberParams{
			BusinessID: actor.Business.ID, RoleID: input.RoleID, Name: contact.CleanText(input.Name),
			Color: string(input.Color), IsBookable: input.IsBookable, InvitedAddress: input.InvitedAddress,
		})
		if database.IsUniqueViolation(err) {
			return api.StaffMember{}, apperror.NewFieldError("invitedAddress", "already_invited", nil)
		}
		if err != nil {
			return api.StaffMember{}, fmt.Errorf("create staff member: %w", err)
		}
		if row.InvitedAddress != nil {
			if err := messaging.QueueInvitation(ctx, tx, actor.Business, *row.InvitedAddress); err != nil {
				return api.StaffMember{}, err
			}
		}
		return toAPIStaffMember(actor, row), realtime.Broadcast(ctx, tx, actor.Business.ID, api.RealtimeEventTypeAccessChanged)
	})
}

func toAPIStaffMember(actor auth.Actor, row store.StaffMember) api.StaffMember {
	member := api.StaffMember{
		ID: row.ID, Name: row.Name, RoleID: row.RoleID, Color: api.StaffColor(row.Color),
		IsBookable: row.IsBookable, IsActive: row.IsActive, HasLogin: row.UserID != nil,
	}
	if actor.HasPermission(api.PermissionSettings) {
		member.InvitedAddress = row.InvitedAddress
	}
	return member
}
