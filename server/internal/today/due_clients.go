package today

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/messaging"
)

// A due client's last visit is between these numbers of days ago.
const (
	minAbsenceDays = 7
	maxAbsenceDays = 180
)

var ErrNotOptedIn = apperror.New(apperror.KindConflict, "not_opted_in")

// ListDueClients returns the clients who are past their usual interval and have no future booking.
func (s *Service) ListDueClients(ctx context.Context, actor auth.Actor, limit *int) (api.DueClientList, error) {
	params := newDueClientsParams(actor, s.db.Now())
	params.RowLimit = database.GetRowLimit(limit)
	rows, err := s.db.ListDueClients(ctx, params)
	if err != nil {
		return api.DueClientList{}, fmt.Errorf("list due clients: %w", err)
	}
	page, nextCursor := database.SplitPage(rows, limit, func(row store.ListDueClientsRow) uuid.UUID { return row.ID })
	clients := database.MapRows(page, func(row store.ListDueClientsRow) api.DueClient {
		return api.DueClient{
			ClientID: row.ID, ClientName: row.Name, LastVisitDate: actor.Business.GetDate(row.LastVisitAt),
			UsualIntervalDays: row.IntervalDays, LinkStatus: getLinkStatus(row),
		}
	})
	return api.DueClientList{Clients: lo.Uniq(clients), HasMore: nextCursor != nil}, nil
}

// SendRebookingLink queues at most one "rebooking" message per absence. It returns apperror.ErrNotFound
// if the client is not due, and ErrNotOptedIn if they do not accept marketing.
func (s *Service) SendRebookingLink(ctx context.Context, actor auth.Actor, clientID uuid.UUID) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		// The lock serializes concurrent sends, and a booking that would end the absence.
		if err := appointment.LockCalendar(ctx, tx, actor.Business.ID); err != nil {
			return err
		}
		params := newDueClientsParams(actor, tx.Now)
		params.ClientID, params.RowLimit = &clientID, 1
		rows, err := tx.ListDueClients(ctx, params)
		switch {
		case err != nil:
			return fmt.Errorf("get due client %s: %w", clientID, err)
		case len(rows) == 0:
			return apperror.ErrNotFound
		case !rows[0].AcceptsMarketing:
			return ErrNotOptedIn
		case rows[0].IsLinkSent:
			return nil
		}
		message := messaging.ClientMessage{Type: api.MessageTypeRebooking, ClientID: clientID, ObjectID: clientID}
		return messaging.QueueClientMessage(ctx, tx, actor.Business, message)
	})
}

func newDueClientsParams(actor auth.Actor, now time.Time) store.ListDueClientsParams {
	business := actor.Business
	today := business.GetDate(now)
	rangeStart, rangeEnd := localtime.GetBounds(today.AddDays(-maxAbsenceDays), today.AddDays(-minAbsenceDays), business.Location())
	return store.ListDueClientsParams{
		BusinessID: business.ID, StaffID: actor.GetStaffFilter(), TimeZone: business.TimeZone,
		Today: today, RangeStart: rangeStart, RangeEnd: rangeEnd,
	}
}

func getLinkStatus(row store.ListDueClientsRow) api.RebookingLinkStatus {
	switch {
	case row.IsLinkSent:
		return api.RebookingLinkStatusSent
	case row.AcceptsMarketing:
		return api.RebookingLinkStatusUnsent
	default:
		return api.RebookingLinkStatusUnavailable
	}
}
