package staff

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
)

var ErrLastOwner = apperror.New(apperror.KindConflict, "last_owner")

func (s *Service) ListStaff(ctx context.Context, actor auth.Actor) ([]api.StaffMember, error) {
	rows, err := s.db.ListStaffMembers(ctx, actor.Business.ID)
	now := s.db.Now()
	return database.MapRows(rows, func(row store.StaffMember) api.StaffMember { return toAPIStaffMember(actor, row, now) }), err
}

// CreateStaffMember adds a member, and queues an invitation if input has an address.
func (s *Service) CreateStaffMember(ctx context.Context, actor auth.Actor, requester auth.Requester, input api.StaffMemberInput) (api.StaffMember, error) {
	if input.InvitedAddress != nil {
		address, err := s.reserveInvitation(ctx, actor, requester, *input.InvitedAddress)
		if err != nil {
			return api.StaffMember{}, err
		}
		input.InvitedAddress = &address
	}
	return changeAccess(ctx, s.db, actor, func(tx *database.Tx) (api.StaffMember, error) {
		if _, err := getGrantableRole(ctx, tx, actor, input.RoleID); err != nil {
			return api.StaffMember{}, err
		}
		params := store.CreateStaffMemberParams{
			BusinessID: actor.Business.ID, RoleID: input.RoleID, Name: contact.CleanText(input.Name),
			Color: string(input.Color), IsBookable: input.IsBookable,
		}
		if input.InvitedAddress != nil {
			params.InvitedAddress, params.InvitationExpiresAt = input.InvitedAddress, new(tx.Now.Add(invitationLifetime))
		}
		row, err := tx.CreateStaffMember(ctx, params)
		if err != nil {
			return api.StaffMember{}, mapDuplicateInvitationError(fmt.Errorf("create staff member: %w", err))
		}
		if row.InvitedAddress != nil {
			err = queueInvitation(ctx, tx, actor.Business, row.ID, *row.InvitedAddress)
		}
		return toAPIStaffMember(actor, row, tx.Now), err
	})
}

// UpdateStaffMember keeps the calendar column of an active member who has upcoming appointments.
func (s *Service) UpdateStaffMember(ctx context.Context, actor auth.Actor, staffID uuid.UUID, input api.StaffProfileInput) (api.StaffMember, error) {
	return s.editMember(ctx, actor, staffID, func(tx *database.Tx, member *store.StaffMember) error {
		if _, err := getGrantableRole(ctx, tx, actor, input.RoleID); err != nil {
			return err
		}
		if member.IsActive && member.IsBookable && !input.IsBookable {
			if err := requireEmptyCalendar(ctx, tx, *member); err != nil {
				return err
			}
		}
		member.Name, member.RoleID = contact.CleanText(input.Name), input.RoleID
		member.Color, member.IsBookable = string(input.Color), input.IsBookable
		return nil
	})
}

// UpdateStatus deactivates or reactivates a member. A reactivated member signs in again with the
// login that they had.
func (s *Service) UpdateStatus(ctx context.Context, actor auth.Actor, staffID uuid.UUID, isActive bool) (api.StaffMember, error) {
	return s.editMember(ctx, actor, staffID, func(tx *database.Tx, member *store.StaffMember) error {
		member.IsActive = isActive
		if isActive {
			return nil
		}
		member.InvitedAddress, member.InvitationExpiresAt = nil, nil
		return tx.DeleteStaffSessions(ctx, staffID)
	})
}

// editMember stores what edit changes in a member. It returns apperror.ErrForbidden if the member has a
// permission that actor lacks, and ErrLastOwner if no active owner with a login would remain.
func (s *Service) editMember(ctx context.Context, actor auth.Actor, staffID uuid.UUID, edit func(tx *database.Tx, member *store.StaffMember) error) (api.StaffMember, error) {
	return changeAccess(ctx, s.db, actor, func(tx *database.Tx) (api.StaffMember, error) {
		// Accepting an invitation changes the row without the business's lock.
		if err := tx.LockStaffMember(ctx, store.LockStaffMemberParams{BusinessID: actor.Business.ID, ID: staffID}); err != nil {
			return api.StaffMember{}, fmt.Errorf("lock staff member %s: %w", staffID, err)
		}
		row, err := getMember(ctx, tx.Queries, actor, staffID)
		if err != nil {
			return api.StaffMember{}, err
		}
		if err := requirePermissions(actor, row.Permissions); err != nil {
			return api.StaffMember{}, err
		}
		if err := edit(tx, &row.StaffMember); err != nil {
			return api.StaffMember{}, err
		}
		return toAPIStaffMember(actor, row.StaffMember, tx.Now), saveMember(ctx, tx, row.StaffMember)
	})
}

func getMember(ctx context.Context, queries *store.Queries, actor auth.Actor, staffID uuid.UUID) (store.GetStaffMemberWithPermissionsRow, error) {
	row, err := queries.GetStaffMemberWithPermissions(ctx, store.GetStaffMemberWithPermissionsParams{BusinessID: actor.Business.ID, ID: staffID})
	if err != nil {
		return row, fmt.Errorf("get staff member %s: %w", staffID, err)
	}
	return row, nil
}

func saveMember(ctx context.Context, tx *database.Tx, member store.StaffMember) error {
	err := tx.UpdateStaffMember(ctx, store.UpdateStaffMemberParams{
		BusinessID: member.BusinessID, ID: member.ID, UserID: member.UserID, RoleID: member.RoleID, Name: member.Name, Color: member.Color,
		IsActive: member.IsActive, IsBookable: member.IsBookable, HasOwnHours: member.HasOwnHours,
		InvitedAddress: member.InvitedAddress, InvitationExpiresAt: member.InvitationExpiresAt,
	})
	if err != nil {
		return mapDuplicateInvitationError(fmt.Errorf("update staff member %s: %w", member.ID, err))
	}
	hasOwner, err := tx.HasOwnerWithLogin(ctx, member.BusinessID)
	if err != nil {
		return fmt.Errorf("find an owner of business %s: %w", member.BusinessID, err)
	}
	if !hasOwner {
		return ErrLastOwner
	}
	return nil
}

func toAPIStaffMember(actor auth.Actor, row store.StaffMember, now time.Time) api.StaffMember {
	member := api.StaffMember{
		ID: row.ID, Name: row.Name, RoleID: row.RoleID, Color: api.StaffColor(row.Color),
		IsBookable: row.IsBookable, IsActive: row.IsActive, HasLogin: row.UserID != nil,
	}
	if row.InvitedAddress != nil && actor.HasPermission(api.PermissionSettings) {
		member.InvitedAddress, member.IsInvitationExpired = row.InvitedAddress, new(!now.Before(*row.InvitationExpiresAt))
	}
	return member
}
