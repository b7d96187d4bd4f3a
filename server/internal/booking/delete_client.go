package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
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

// cancelClientAppointments ends a client's series and cancels their future appointments on the
// business's behalf, without messages. The caller holds the calendar lock.
func cancelClientAppointments(ctx context.Context, tx *database.Tx, business store.Business, clientID uuid.UUID) error {
	if err := tx.EndClientSeries(ctx, store.EndClientSeriesParams{BusinessID: business.ID, ClientID: clientID}); err != nil {
		return fmt.Errorf("end series of client %s: %w", clientID, err)
	}
	rows, err := tx.ListUpcomingClientAppointmentDetails(ctx, store.ListUpcomingClientAppointmentDetailsParams{BusinessID: business.ID, ClientID: clientID, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("list upcoming appointments of client %s: %w", clientID, err)
	}
	upcoming := appointment.GroupRows(business, rows)
	if err := markAllCancelled(ctx, tx, business, upcoming, api.CancellationReasonBusiness); err != nil {
		return err
	}
	return finishChange(ctx, tx, business, calendarChange{freedItems: listScheduledItems(upcoming)})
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
