package booking

import (
	"context"

	"github.com/google/uuid"

	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/messaging"
)

var ErrClientDeleted = apperror.New(apperror.KindConflict, "client_deleted")

// DeleteClient soft-deletes a client and cancels their future appointments.
func (s *Service) DeleteClient(ctx context.Context, actor auth.Actor, clientID uuid.UUID) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error { return deleteClient(ctx, tx, actor, clientID) })
}

// PurgeClient carries out a data deletion request. Payments and receipts remain, with the client's name.
func (s *Service) PurgeClient(ctx context.Context, actor auth.Actor, clientID uuid.UUID) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		if err := deleteClient(ctx, tx, actor, clientID); err != nil {
			return err
		}
		return s.purgeClientData(ctx, tx, actor.Business.ID, clientID)
	})
}

func deleteClient(ctx context.Context, tx *database.Tx, actor auth.Actor, clientID uuid.UUID) error {
	// An online booking also locks the calendar before the client.
	if err := appointment.LockCalendar(ctx, tx, actor.Business.ID); err != nil {
		return err
	}
	if err := client.MarkDeleted(ctx, tx, actor, clientID); err != nil {
		return err
	}
	return cancelClientAppointments(ctx, tx, actor.Business, clientID)
}

func (s *Service) purgeClientData(ctx context.Context, tx *database.Tx, businessID, clientID uuid.UUID) error {
	if err := messaging.PurgeClientMessages(ctx, tx, businessID, clientID); err != nil {
		return err
	}
	return client.PurgeFile(ctx, tx, s.mediaStore, businessID, clientID)
}

// validateClientNotDeleted keeps a deleted client's remaining appointments from getting a new time or note.
func validateClientNotDeleted(ctx context.Context, tx *database.Tx, businessID, clientID uuid.UUID) error {
	_, err := client.Get(ctx, tx.Queries, businessID, clientID)
	if database.IsNotFound(err) {
		return ErrClientDeleted
	}
	return err
}
