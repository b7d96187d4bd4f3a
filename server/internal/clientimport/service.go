// Package clientimport reads clients from the files that other systems export.
package clientimport

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
)

const (
	sampleSize = 5
	// maxNoteLength matches the API's TreatmentNoteBody schema.
	maxNoteLength = 4000
)

var ErrAmbiguousDates = apperror.New(apperror.KindInvalid, "ambiguous_dates")

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// AnalyzeFile returns what ImportFile would do, and stores nothing.
func (s *Service) AnalyzeFile(ctx context.Context, actor auth.Actor, file File) (api.ImportAnalysis, error) {
	parsed, err := ParseFile(file, actor.Business.GetDate(s.db.Now()))
	if err != nil {
		return api.ImportAnalysis{}, err
	}
	newClients, result, err := selectNewClients(ctx, s.db.Queries, actor.Business.ID, parsed.Rows)
	return api.ImportAnalysis{
		Columns: parsed.Columns, AmbiguousDate: parsed.AmbiguousDate, SampleClients: lo.Slice(newClients, 0, sampleSize), Result: result,
	}, err
}

// ImportFile adds the file's new clients in one transaction. Nobody is opted in to marketing.
func (s *Service) ImportFile(ctx context.Context, actor auth.Actor, file File) (api.ImportResult, error) {
	parsed, err := ParseFile(file, actor.Business.GetDate(s.db.Now()))
	if err != nil {
		return api.ImportResult{}, err
	}
	if parsed.AmbiguousDate != nil && file.DateOrder == nil {
		return api.ImportResult{}, ErrAmbiguousDates.WithData(apperror.Data{"Date": *parsed.AmbiguousDate})
	}
	return s.importRows(ctx, actor, parsed.Rows)
}

func (s *Service) ImportContacts(ctx context.Context, actor auth.Actor, contacts []api.ContactInput) (api.ImportResult, error) {
	return s.importRows(ctx, actor, lo.Map(contacts, func(contact api.ContactInput, index int) Row {
		return parseRecord(record{rowNumber: index + 1, name: contact.Name, phones: contact.Phones}, dateReader{})
	}))
}

func (s *Service) importRows(ctx context.Context, actor auth.Actor, rows []Row) (api.ImportResult, error) {
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.ImportResult, error) {
		// A concurrent import of the same file waits here, and then finds its clients.
		if err := tx.LockBusiness(ctx, actor.Business.ID); err != nil {
			return api.ImportResult{}, fmt.Errorf("lock business %s: %w", actor.Business.ID, err)
		}
		newClients, result, err := selectNewClients(ctx, tx.Queries, actor.Business.ID, rows)
		if err != nil {
			return api.ImportResult{}, err
		}
		if err := insertClients(ctx, tx, actor, newClients); err != nil {
			return api.ImportResult{}, err
		}
		return result, realtime.Broadcast(ctx, tx, actor.Business.ID, api.RealtimeEventTypeClientChanged)
	})
}

func insertClients(ctx context.Context, tx *database.Tx, actor auth.Actor, clients []api.ImportedClient) error {
	clientRows := make([]store.CopyClientsParams, 0, len(clients))
	var noteRows []store.CopyTreatmentNotesParams
	for _, client := range clients {
		clientID := uuid.New()
		clientRows = append(clientRows, store.CopyClientsParams{
			ID: clientID, BusinessID: actor.Business.ID, Name: client.Name, Phone: client.Phone, Birthday: client.Birthday,
			Language: actor.Business.Language, CreatedByStaffID: &actor.StaffID, CreatedAt: tx.Now,
		})
		// Notes are listed from the latest, so the parts of a long one are stored from the last.
		for _, body := range slices.Backward(lo.Compact(lo.ChunkString(lo.FromPtr(client.Note), maxNoteLength))) {
			noteRows = append(noteRows, store.CopyTreatmentNotesParams{
				BusinessID: actor.Business.ID, ClientID: clientID, AuthorStaffID: actor.StaffID, Body: body, CreatedAt: tx.Now,
			})
		}
	}
	if _, err := tx.CopyClients(ctx, clientRows); err != nil {
		return fmt.Errorf("copy %d clients: %w", len(clientRows), err)
	}
	if _, err := tx.CopyTreatmentNotes(ctx, noteRows); err != nil {
		return fmt.Errorf("copy %d notes: %w", len(noteRows), err)
	}
	return nil
}
