package staff

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
)

var defaultRoles = []api.Role{
	{Kind: api.RoleKindOwner, Permissions: []api.Permission{
		api.PermissionCalendarAll, api.PermissionRegister, api.PermissionReports, api.PermissionClientsDelete, api.PermissionSettings,
	}},
	{Kind: api.RoleKindReceptionist, Permissions: []api.Permission{api.PermissionCalendarAll, api.PermissionRegister}},
	{Kind: api.RoleKindStaff, Permissions: []api.Permission{}},
}

// CreateOwner gives a new business its default roles, and userID as its first staff member.
func CreateOwner(ctx context.Context, tx *database.Tx, business store.Business, userID uuid.UUID, name string) (store.StaffMember, error) {
	roleIDsByKind := map[api.RoleKind]uuid.UUID{}
	for _, role := range defaultRoles {
		row, err := tx.CreateRole(ctx, store.CreateRoleParams{
			BusinessID: business.ID, Name: i18n.Translate(business.Language, "role."+string(role.Kind), nil),
			Kind: string(role.Kind), Permissions: role.Permissions,
		})
		if err != nil {
			return store.StaffMember{}, fmt.Errorf("create role %s: %w", role.Kind, err)
		}
		roleIDsByKind[role.Kind] = row.ID
	}
	return tx.CreateStaffMember(ctx, store.CreateStaffMemberParams{
		BusinessID: business.ID, UserID: &userID, RoleID: roleIDsByKind[api.RoleKindOwner],
		Name: contact.CleanText(name), Color: string(api.StaffColorViolet), IsBookable: true,
	})
}

func (s *Service) ListRoles(ctx context.Context, actor auth.Actor) ([]api.Role, error) {
	rows, err := s.db.ListRoles(ctx, actor.Business.ID)
	return database.MapRows(rows, toAPIRole), err
}

// authorizeRoleGrant enforces that nobody grants a permission they lack.
func authorizeRoleGrant(ctx context.Context, tx *database.Tx, actor auth.Actor, roleID uuid.UUID) error {
	role, err := tx.GetRole(ctx, store.GetRoleParams{BusinessID: actor.Business.ID, ID: roleID})
	if err != nil {
		return fmt.Errorf("get role %s: %w", roleID, err)
	}
	if !lo.Every(actor.Permissions, role.Permissions) {
		return apperror.ErrForbidden
	}
	return nil
}

func toAPIRole(row store.Role) api.Role {
	return api.Role{ID: row.ID, Name: row.Name, Kind: api.RoleKind(row.Kind), Permissions: row.Permissions}
}
