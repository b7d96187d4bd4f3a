package httpapi_test

import (
	"testing"

	"kavua/server/api"
)

func init() {
	registerIsolationCases(map[string]isolationCase{
		"listStaff": func(t *testing.T, own, other testBusiness) {
			assertOmits(t, own.get(t, "/staff"), other.staffID.String())
		},
		"createStaffMember": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.post(t, "/staff", newStaffProfileInput(other.getRoleID(t, api.RoleKindStaff))))
		},
		"updateStaffMember": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.putStaffRole(t, other.staffID, own.getRoleID(t, api.RoleKindOwner)))
			assertNotFound(t, own.putStaffRole(t, own.staffID, other.getRoleID(t, api.RoleKindOwner)))
		},
		"updateStaffStatus": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.putStaffStatus(t, other.staffID, false))
		},
		"inviteStaffMember": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.postInvitation(t, other.createStaffMember(t, "Maya").ID, testInvitedPhone))
		},
		"revokeStaffAccess": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.deleteStaffAccess(t, other.staffID))
		},
		"getStaffHours": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.get(t, getStaffPath(other.staffID)+"/hours"))
		},
		"updateStaffHours": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.putStaffHours(t, other.staffID, newTuesdayHours()))
		},
		"updateStaffServices": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.putStaffService(t, other.staffID, own.service.ID, true))
			assertUnchanged(t, other, "/services", func() apiResponse { return own.putStaffService(t, own.staffID, other.service.ID, false) })
		},
		"listStaffAppointments": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.get(t, getStaffPath(other.staffID)+"/appointments"))
		},
		"listRoles": func(t *testing.T, own, other testBusiness) {
			assertOmits(t, own.get(t, "/roles"), other.getRoleID(t, api.RoleKindOwner).String())
		},
		"createRole": func(t *testing.T, own, other testBusiness) {
			assertUnchanged(t, other, "/roles", func() apiResponse { return own.post(t, "/roles", newRoleInput()) })
		},
		"updateRole": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.put(t, getRolePath(other.createCustomRole(t).ID), newRoleInput()))
		},
		"deleteRole": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.delete(t, getRolePath(other.createCustomRole(t).ID)))
		},
	})
}
