package staff

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
)

var (
	ErrOwnerRoleFixed = apperror.New(apperror.KindConflict, "owner_role_fixed")
	ErrRoleInUse      = apperror.New(apperror.KindConflict, "role_in_use")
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

func (s *Service) CreateRole(ctx context.Context, actor auth.Actor, input api.RoleInput) (api.Role, error) {
	if err := requirePermissions(actor, input.Permissions); err != nil {
		return api.Role{}, err
	}
	return changeAccess(ctx, s.db, actor, func(tx *database.Tx) (api.Role, error) {
		row, err := tx.CreateRole(ctx, store.CreateRoleParams{
			BusinessID: actor.Business.ID, Name: contact.CleanText(input.Name), Kind: string(api.RoleKindCustom), Permissions: input.Permissions,
		})
		return toAPIRole(row), mapDuplicateRoleError(err)
	})
}

// UpdateRole takes effect with the next request and event of each member who has the role.
func (s *Service) UpdateRole(ctx context.Context, actor auth.Actor, roleID uuid.UUID, input api.RoleInput) (api.Role, error) {
	if err := requirePermissions(actor, input.Permissions); err != nil {
		return api.Role{}, err
	}
	return changeAccess(ctx, s.db, actor, func(tx *database.Tx) (api.Role, error) {
		if err := authorizeRoleEdit(ctx, tx, actor, roleID); err != nil {
			return api.Role{}, err
		}
		row, err := tx.UpdateRole(ctx, store.UpdateRoleParams{
			BusinessID: actor.Business.ID, ID: roleID, Name: contact.CleanText(input.Name), Permissions: input.Permissions,
		})
		return toAPIRole(row), mapDuplicateRoleError(err)
	})
}

// DeleteRole returns ErrRoleInUse if any member has the role, deactivated ones included.
func (s *Service) DeleteRole(ctx context.Context, actor auth.Actor, roleID uuid.UUID) error {
	_, err := changeAccess(ctx, s.db, actor, func(tx *database.Tx) (struct{}, error) {
		if err := authorizeRoleEdit(ctx, tx, actor, roleID); err != nil {
			return struct{}{}, err
		}
		return struct{}{}, tx.DeleteRole(ctx, store.DeleteRoleParams{BusinessID: actor.Business.ID, ID: roleID})
	})
	if database.IsForeignKeyViolation(err) {
		return ErrRoleInUse
	}
	return err
}

// getGrantableRole returns apperror.ErrForbidden if the role has a permission that actor lacks.
func getGrantableRole(ctx context.Context, tx *database.Tx, actor auth.Actor, roleID uuid.UUID) (store.Role, error) {
	role, err := tx.GetRole(ctx, store.GetRoleParams{BusinessID: actor.Business.ID, ID: roleID})
	if err != nil {
		return role, fmt.Errorf("get role %s: %w", roleID, err)
	}
	return role, requirePermissions(actor, role.Permissions)
}

func authorizeRoleEdit(ctx context.Context, tx *database.Tx, actor auth.Actor, roleID uuid.UUID) error {
	role, err := getGrantableRole(ctx, tx, actor, roleID)
	if err == nil && role.Kind == string(api.RoleKindOwner) {
		return ErrOwnerRoleFixed
	}
	return err
}

func mapDuplicateRoleError(err error) error {
	if database.IsUniqueViolation(err) {
		return apperror.NewFieldError("name", "role_name_taken", nil)
	}
	return err
}

func toAPIRole(row store.Role) api.Role {
	return api.Role{ID: row.ID, Name: row.Name, Kind: api.RoleKind(row.Kind), Permissions: row.Permissions}
}
