package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// ListSkippedOccurrences returns the future dates that the nightly extension could not book, and for
// which the client has no substitute appointment.
func (s *Service) ListSkippedOccurrences(ctx context.Context, actor auth.Actor) ([]api.SkippedOccurrence, error) {
	rows, err := s.db.ListSkippedOccurrences(ctx, store.ListSkippedOccurrencesParams{
		BusinessID: actor.Business.ID, TimeZone: actor.Business.TimeZone, Today: actor.Business.GetDate(s.db.Now()), StaffID: actor.GetStaffFilter(),
	})
	return database.MapRows(rows, func(row store.ListSkippedOccurrencesRow) api.SkippedOccurrence {
		return api.SkippedOccurrence{ID: row.ID, ClientID: row.ClientID, ClientName: row.ClientName, Date: row.Date, Reason: api.SkipReason(row.Reason)}
	}), err
}

func (s *Service) DismissSkippedOccurrence(ctx context.Context, actor auth.Actor, occurrenceID uuid.UUID) error {
	visible, err := s.ListSkippedOccurrences(ctx, actor)
	if err != nil {
		return err
	}
	if !lo.ContainsBy(visible, func(skipped api.SkippedOccurrence) bool { return skipped.ID == occurrenceID }) {
		return apperror.ErrNotFound
	}
	return s.db.DeleteSkippedOccurrence(ctx, store.DeleteSkippedOccurrenceParams{BusinessID: actor.Business.ID, ID: occurrenceID})
}
