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
	"kavua/server/internal/messaging"
)

const (
	addressFieldPath = "invitedAddress"
	// invitationLifetime is also stated in the text "message.template.invitation".
	invitationLifetime = 14 * 24 * time.Hour
)

var ErrNotInvitable = apperror.New(apperror.KindConflict, "not_invitable")

var (
	invitationsPerAddress   = auth.RateLimit{Name: "invitation_address", MaxCount: 3, Window: time.Hour}
	invitationsPerBusiness  = auth.RateLimit{Name: "invitation_business", MaxCount: 30, Window: time.Hour}
	invitationsPerIPAddress = auth.RateLimit{Name: "invitation_ip", MaxCount: 60, Window: time.Hour}
)

// InviteStaffMember sends an invitation, which replaces the member's earlier one, expired or not. It
// returns ErrNotInvitable for a member who is deactivated or has a login.
func (s *Service) InviteStaffMember(ctx context.Context, actor auth.Actor, requester auth.Requester, staffID uuid.UUID, input api.InvitationInput) (api.StaffMember, error) {
	address, err := s.reserveInvitation(ctx, actor, requester, input.InvitedAddress)
	if err != nil {
		return api.StaffMember{}, err
	}
	return s.editMember(ctx, actor, staffID, func(tx *database.Tx, member *store.StaffMember) error {
		if !member.IsActive || member.UserID != nil {
			return ErrNotInvitable
		}
		member.InvitedAddress, member.InvitationExpiresAt = &address, new(tx.Now.Add(invitationLifetime))
		return queueInvitation(ctx, tx, actor.Business, staffID, address)
	})
}

// RevokeAccess removes the member's invitation, or their login and its sessions.
func (s *Service) RevokeAccess(ctx context.Context, actor auth.Actor, staffID uuid.UUID) (api.StaffMember, error) {
	return s.editMember(ctx, actor, staffID, func(tx *database.Tx, member *store.StaffMember) error {
		member.InvitedAddress, member.InvitationExpiresAt, member.UserID = nil, nil, nil
		return tx.DeleteStaffSessions(ctx, staffID)
	})
}

// reserveInvitation counts one invitation toward the rate limits, and returns the normalized address.
func (s *Service) reserveInvitation(ctx context.Context, actor auth.Actor, requester auth.Requester, addressText string) (string, error) {
	address, err := contact.ParseAddress(addressFieldPath, addressText)
	if err != nil {
		return "", err
	}
	if err := invitationsPerIPAddress.Consume(ctx, s.db, requester.IPAddress); err != nil {
		return "", err
	}
	if err := invitationsPerBusiness.Consume(ctx, s.db, actor.Business.ID.String()); err != nil {
		return "", err
	}
	return address, invitationsPerAddress.Consume(ctx, s.db, address)
}

func queueInvitation(ctx context.Context, tx *database.Tx, business store.Business, staffID uuid.UUID, address string) error {
	isMember, err := tx.HasMemberWithAddress(ctx, store.HasMemberWithAddressParams{BusinessID: business.ID, Address: address})
	if err != nil {
		return fmt.Errorf("find member by address: %w", err)
	}
	if isMember {
		return apperror.NewFieldError(addressFieldPath, "already_member", nil)
	}
	return messaging.QueueInvitation(ctx, tx, business, staffID, address)
}

func mapDuplicateInvitationError(err error) error {
	if database.IsUniqueViolation(err) {
		return apperror.NewFieldError(addressFieldPath, "already_invited", nil)
	}
	return err
}
