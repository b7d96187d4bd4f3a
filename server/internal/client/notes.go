package client

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/idempotency"
)

func (s *Service) ListNotes(ctx context.Context, actor auth.Actor, clientID uuid.UUID, params api.ListTreatmentNotesParams) (api.TreatmentNotePage, error) {
	notes, err := s.listNotes(ctx, actor, store.ListTreatmentNotesParams{ClientID: clientID, Cursor: params.Cursor, RowLimit: database.GetRowLimit(params.Limit)})
	notes, nextCursor := database.SplitPage(notes, params.Limit, func(note api.TreatmentNote) uuid.UUID { return note.ID })
	return api.TreatmentNotePage{Notes: notes, NextCursor: nextCursor}, err
}

func (s *Service) CreateNote(ctx context.Context, actor auth.Actor, clientID uuid.UUID, idempotencyKey string, input api.NewTreatmentNoteInput) (api.TreatmentNote, error) {
	request := idempotency.Request{Caller: actor.StaffID.String(), Key: idempotencyKey, Payload: []any{clientID, input}}
	noteID, err := idempotency.RunOnce(ctx, s.db, request, func(tx *database.Tx) (uuid.UUID, error) {
		if _, err := LockAccessible(ctx, tx, actor, clientID); err != nil {
			return uuid.Nil, err
		}
		noteID, err := tx.CreateTreatmentNote(ctx, store.CreateTreatmentNoteParams{
			BusinessID: actor.Business.ID, ClientID: clientID, AppointmentID: input.AppointmentID,
			AuthorStaffID: actor.StaffID, Body: strings.TrimSpace(input.Body), CreatedAt: tx.Now,
		})
		if err != nil {
			return uuid.Nil, fmt.Errorf("create note for client %s: %w", clientID, err)
		}
		return noteID, publishFileChange(ctx, tx, actor.Business.ID)
	})
	if err != nil {
		return api.TreatmentNote{}, err
	}
	return s.getNote(ctx, actor, clientID, noteID)
}

// UpdateNote changes the text of one of the actor's own notes.
func (s *Service) UpdateNote(ctx context.Context, actor auth.Actor, noteID uuid.UUID, body string) (api.TreatmentNote, error) {
	row, err := s.changeNote(ctx, actor, noteID, func(tx *database.Tx, isAuthor bool) error {
		if !isAuthor {
			return apperror.ErrForbidden
		}
		return tx.UpdateTreatmentNote(ctx, store.UpdateTreatmentNoteParams{BusinessID: actor.Business.ID, ID: noteID, Body: strings.TrimSpace(body)})
	})
	if err != nil {
		return api.TreatmentNote{}, err
	}
	return s.getNote(ctx, actor, row.ClientID, noteID)
}

// DeleteNote needs clients.delete for another author's note.
func (s *Service) DeleteNote(ctx context.Context, actor auth.Actor, noteID uuid.UUID) error {
	_, err := s.changeNote(ctx, actor, noteID, func(tx *database.Tx, isAuthor bool) error {
		if !isAuthor && !actor.HasPermission(api.PermissionClientsDelete) {
			return apperror.ErrForbidden
		}
		return tx.DeleteTreatmentNote(ctx, store.DeleteTreatmentNoteParams{BusinessID: actor.Business.ID, ID: noteID})
	})
	return err
}

// changeNote runs change on a note of a client whom actor can access, and returns the note as it was.
func (s *Service) changeNote(ctx context.Context, actor auth.Actor, noteID uuid.UUID, change func(tx *database.Tx, isAuthor bool) error) (store.TreatmentNote, error) {
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (store.TreatmentNote, error) {
		row, err := tx.GetTreatmentNote(ctx, store.GetTreatmentNoteParams{BusinessID: actor.Business.ID, ID: noteID})
		if err != nil {
			return row, fmt.Errorf("get note %s: %w", noteID, err)
		}
		if _, err := LockAccessible(ctx, tx, actor, row.ClientID); err != nil {
			return row, err
		}
		if err := change(tx, row.AuthorStaffID == actor.StaffID); err != nil {
			return row, fmt.Errorf("change note %s: %w", noteID, err)
		}
		return row, publishFileChange(ctx, tx, actor.Business.ID)
	})
}

func (s *Service) getNote(ctx context.Context, actor auth.Actor, clientID, noteID uuid.UUID) (api.TreatmentNote, error) {
	notes, err := s.listNotes(ctx, actor, store.ListTreatmentNotesParams{ClientID: clientID, NoteID: &noteID, RowLimit: 1})
	if err != nil {
		return api.TreatmentNote{}, err
	}
	if len(notes) == 0 {
		return api.TreatmentNote{}, apperror.ErrNotFound
	}
	return notes[0], nil
}

func (s *Service) listNotes(ctx context.Context, actor auth.Actor, params store.ListTreatmentNotesParams) ([]api.TreatmentNote, error) {
	if _, err := GetAccessible(ctx, s.db.Queries, actor, params.ClientID); err != nil {
		return nil, err
	}
	params.BusinessID = actor.Business.ID
	rows, err := s.db.ListTreatmentNotes(ctx, params)
	return database.MapRows(rows, func(row store.ListTreatmentNotesRow) api.TreatmentNote {
		return api.TreatmentNote{
			ID: row.ID, Body: row.Body, AuthorStaffID: row.AuthorStaffID, AuthorName: row.AuthorName, Date: actor.Business.GetDate(row.CreatedAt),
			Appointment: toAppointmentLabel(actor.Business, row.AppointmentID, row.AppointmentStartsAt, row.ServiceNames),
		}
	}), err
}

// toAppointmentLabel returns nil if appointmentID is nil.
func toAppointmentLabel(business store.Business, appointmentID *uuid.UUID, startsAt *time.Time, serviceNames []string) *api.AppointmentLabel {
	if appointmentID == nil {
		return nil
	}
	return &api.AppointmentLabel{ID: *appointmentID, Date: business.GetDate(*startsAt), ServiceNames: serviceNames}
}
