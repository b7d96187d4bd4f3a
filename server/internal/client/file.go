package client

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// GetClientFile returns the client with their totals and the alerts of their latest signed form.
func (s *Service) GetClientFile(ctx context.Context, actor auth.Actor, clientID uuid.UUID) (api.ClientFile, error) {
	row, err := GetAccessible(ctx, s.db.Queries, actor, clientID)
	if err != nil {
		return api.ClientFile{}, err
	}
	totals, err := s.db.GetClientTotals(ctx, store.GetClientTotalsParams{BusinessID: actor.Business.ID, ClientID: clientID, Now: s.db.Now()})
	if err != nil {
		return api.ClientFile{}, fmt.Errorf("get totals of client %s: %w", clientID, err)
	}
	file := api.ClientFile{
		Client: toAPIClient(row), VisitCount: totals.VisitCount, NoShowCount: totals.NoShowCount, UpcomingCount: totals.UpcomingCount,
		FormStatus: api.FormStatusMissing, HealthAlerts: []api.HealthAlert{},
	}
	if totals.LastVisitAt != nil {
		file.LastVisitDate = new(actor.Business.GetDate(*totals.LastVisitAt))
	}
	if actor.HasPermission(api.PermissionRegister) {
		file.SpentAgorot = &totals.SpentAgorot
	}
	if totals.SignedAt != nil {
		file.FormStatus = lo.Ternary(row.SignedFormVersion == actor.Business.FormVersion, api.FormStatusCurrent, api.FormStatusOutdated)
		file.FormSignedDate = new(actor.Business.GetDate(*totals.SignedAt))
		err = json.Unmarshal(totals.HealthAlerts, &file.HealthAlerts)
	}
	return file, err
}

// ListHistory returns the client's appointments that actor can see, except for expired holds and
// replaced occurrences.
func (s *Service) ListHistory(ctx context.Context, actor auth.Actor, clientID uuid.UUID, params api.ListClientHistoryParams) (api.HistoryPage, error) {
	if _, err := GetAccessible(ctx, s.db.Queries, actor, clientID); err != nil {
		return api.HistoryPage{}, err
	}
	rows, err := s.db.ListClientHistory(ctx, store.ListClientHistoryParams{
		BusinessID: actor.Business.ID, ClientID: clientID, StaffID: actor.GetStaffFilter(), Cursor: params.Cursor, RowLimit: database.GetRowLimit(params.Limit),
	})
	if err != nil {
		return api.HistoryPage{}, fmt.Errorf("list history of client %s: %w", clientID, err)
	}
	getRowID := func(row store.ListClientHistoryRow) uuid.UUID { return row.ID }
	rows, nextCursor := database.SplitPage(rows, params.Limit, getRowID)
	rowsByID := lo.KeyBy(rows, getRowID)
	details, err := s.db.ListHistoryAppointmentDetails(ctx, store.ListHistoryAppointmentDetailsParams{BusinessID: actor.Business.ID, Ids: lo.Keys(rowsByID)})
	entries := database.MapRows(appointment.GroupRows(actor.Business, details), func(visit appointment.Appointment) api.HistoryEntry {
		row := rowsByID[visit.ID]
		return api.HistoryEntry{Appointment: visit.Appointment, PhotoCount: row.PhotoCount, Sale: getVisibleSale(actor, row)}
	})
	return api.HistoryPage{Entries: entries, NextCursor: nextCursor}, err
}

func getVisibleSale(actor auth.Actor, row store.ListClientHistoryRow) *api.HistorySale {
	if row.TotalAgorot == nil || !actor.HasPermission(api.PermissionRegister) {
		return nil
	}
	return &api.HistorySale{
		TotalAgorot: *row.TotalAgorot, PunchCardVisit: lo.EmptyableToPtr(row.PunchCardVisit),
		Methods: database.MapRows(lo.Uniq(row.Methods), func(method string) api.PaymentMethod { return api.PaymentMethod(method) }),
	}
}
