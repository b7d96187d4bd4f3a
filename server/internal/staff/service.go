// Package staff manages staff members, their invitations and their roles.
package staff

import (
	"context"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/realtime"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// changeAccess runs change under the business's lock, so that no concurrent change invalidates its
// checks. The event that it publishes makes sockets authenticate again and apps refetch.
func changeAccess[T any](ctx context.Context, db *database.DB, actor auth.Actor, change func(tx *database.Tx) (T, error)) (T, error) {
	return database.QueryInTx(ctx, db, func(tx *database.Tx) (result T, err error) {
		if err := appointment.LockCalendar(ctx, tx, actor.Business.ID); err != nil {
			return result, err
		}
		if result, err = change(tx); err != nil {
			return result, err
		}
		return result, realtime.Broadcast(ctx, tx, actor.Business.ID, api.RealtimeEventTypeAccessChanged)
	})
}

// requirePermissions enforces that nobody grants a permission they lack, or changes a holder of one.
func requirePermissions(actor auth.Actor, permissions []api.Permission) error {
	if !lo.Every(actor.Permissions, permissions) {
		return apperror.ErrForbidden
	}
	return nil
}
