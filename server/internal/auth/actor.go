// Package auth identifies callers: sessions, one-time codes, verified phones and rate limits.
package auth

import (
	"slices"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/database/store"
)

// Actor is a signed-in user. Business, StaffID and Permissions are zero while the session is in no
// business, which only operations with the access level "user" accept.
type Actor struct {
	UserID      uuid.UUID
	TokenHash   []byte
	Business    store.Business
	StaffID     uuid.UUID
	Permissions []api.Permission
}

func (a Actor) IsMember() bool {
	return a.StaffID != uuid.Nil
}

func (a Actor) HasPermission(permission api.Permission) bool {
	return slices.Contains(a.Permissions, permission)
}

// GetStaffFilter returns nil if the actor sees every calendar and client, else their own staff ID.
func (a Actor) GetStaffFilter() *uuid.UUID {
	if a.HasPermission(api.PermissionCalendarAll) {
		return nil
	}
	return &a.StaffID
}

// CanAccessCalendar reports whether the actor can read and change the calendar of staffID.
func (a Actor) CanAccessCalendar(staffID uuid.UUID) bool {
	return staffID == a.StaffID || a.HasPermission(api.PermissionCalendarAll)
}

// Requester describes the sender of a request, signed in or not.
type Requester struct {
	IPAddress string
	Language  api.Language
}
