package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/database/store"
)

// CheckClientAccess returns apperror.ErrForbidden unless the actor has calendar.all, or the client was
// created by them or booked with them. The caller has found the client in the actor's business.
func (a Actor) CheckClientAccess(ctx context.Context, queries *store.Queries, clientID uuid.UUID) error {
	if a.HasPermission(api.PermissionCalendarAll) {
		return nil
	}
	isOwnClient, err := queries.IsOwnClient(ctx, store.IsOwnClientParams{ClientID: clientID, StaffID: a.StaffID})
	if err != nil {
		return fmt.Errorf("check access to client %s: %w", clientID, err)
	}
	if !isOwnClient {
		return apperror.ErrForbidden
	}
	return nil
}
