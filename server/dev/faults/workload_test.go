//go:build faults

package faults_test

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/dev/loadtest"
	"kavua/server/internal/localtime"
)

// worker is one user of the salon. It remembers each write that the server acknowledged.
type worker struct {
	*cluster
	random *rand.Rand

	// appointments holds the last acknowledged state of each one. Only this worker changes them.
	appointments  []api.Appointment
	paymentIDs    []uuid.UUID
	moveCount     int
	conflictCount int
}

// sendWrite reads a day of the calendar, then sends one random write.
func (w *worker) sendWrite(t *testing.T) error {
	date := w.salon.Business.GetDate(w.pickStart())
	if _, err := w.sendAndDecode(t, w.salon.NewRequest(http.MethodGet, fmt.Sprintf("/calendar?from=%s&to=%[1]s", date), nil), &api.Calendar{}); err != nil {
		return err
	}
	switch choice := w.random.IntN(10); {
	case choice < 5 || len(w.appointments) == 0:
		return w.bookAppointment(t)
	case choice < 7:
		return w.moveAppointment(t, &w.appointments[w.random.IntN(len(w.appointments))])
	case choice < 8:
		return w.cancelAppointment(t, &w.appointments[w.random.IntN(len(w.appointments))])
	default:
		return w.createSale(t)
	}
}

func (w *worker) bookAppointment(t *testing.T) error {
	item := api.AppointmentItemInput{ServiceID: loadtest.PickRandom(w.random, w.salon.Services).ID, StaffID: loadtest.PickRandom(w.random, w.salon.StaffIDs)}
	input := api.NewAppointmentInput{
		ClientID: loadtest.PickRandom(w.random, w.salon.ClientIDs), StartsAt: w.pickStart(), Items: []api.AppointmentItemInput{item}, AllowOutsideHours: new(true),
	}
	var result api.BookingResult
	isAccepted, err := w.sendAndDecode(t, w.salon.NewRequest(http.MethodPost, "/appointments", input), &result)
	if isAccepted {
		w.appointments = append(w.appointments, result.Appointment)
	}
	return err
}

func (w *worker) moveAppointment(t *testing.T, appointment *api.Appointment) error {
	previous := *appointment
	input := api.AppointmentUpdateInput{
		Version: previous.Version, StartsAt: w.pickStart(), Scope: api.SeriesScopeSingle, AllowOutsideHours: new(true),
		Items: []api.AppointmentItemInput{{ServiceID: previous.Items[0].ServiceID, StaffID: previous.Items[0].StaffID}},
	}
	var result api.BookingResult
	isAccepted, err := w.sendAndDecode(t, w.salon.NewRequest(http.MethodPut, "/appointments/"+previous.ID.String(), input), &result)
	if isAccepted {
		*appointment = result.Appointment
	} else if err == nil {
		err = w.reloadAppointment(t, appointment)
	}
	if !appointment.StartsAt.Equal(previous.StartsAt) {
		w.moveCount++
	}
	return err
}

func (w *worker) cancelAppointment(t *testing.T, appointment *api.Appointment) error {
	input := api.CancellationInput{Reason: api.CancellationInputReasonClient, Scope: api.SeriesScopeSingle}
	isAccepted, err := w.sendAndDecode(t, w.salon.NewRequest(http.MethodPost, "/appointments/"+appointment.ID.String()+"/cancellation", input), appointment)
	if isAccepted || err != nil {
		return err
	}
	return w.reloadAppointment(t, appointment)
}

// reloadAppointment follows a 409, which a retry also gets when its first attempt was stored.
func (w *worker) reloadAppointment(t *testing.T, appointment *api.Appointment) error {
	acknowledgedVersion := appointment.Version
	_, err := w.sendAndDecode(t, w.salon.NewRequest(http.MethodGet, "/appointments/"+appointment.ID.String(), nil), appointment)
	if err == nil && appointment.Version < acknowledgedVersion {
		return fmt.Errorf("appointment %s has version %d after version %d was acknowledged", appointment.ID, appointment.Version, acknowledgedVersion)
	}
	return err
}

func (w *worker) createSale(t *testing.T) error {
	var payment api.Payment
	isAccepted, err := w.sendAndDecode(t, w.salon.NewSaleRequest(api.SaleDraft{ClientID: new(loadtest.PickRandom(w.random, w.salon.ClientIDs))}), &payment)
	if isAccepted {
		w.paymentIDs = append(w.paymentIDs, payment.ID)
	}
	return err
}

// sendAndDecode treats 409 as a lost race, and any other rejection as an error.
func (w *worker) sendAndDecode(t *testing.T, request loadtest.Request, result any) (isAccepted bool, err error) {
	response, err := w.sendWithRetries(t, request)
	switch {
	case err != nil:
		return false, fmt.Errorf("%s %s: %w", request.Method, request.Path, err)
	case response.Status == http.StatusConflict:
		w.conflictCount++
		return false, nil
	case response.Status >= http.StatusMultipleChoices:
		return false, fmt.Errorf("%s %s: status %d: %s", request.Method, request.Path, response.Status, response.Body)
	default:
		return true, json.Unmarshal(response.Body, result)
	}
}

// pickStart draws from three weeks that every worker competes for, too far ahead for reminders.
func (w *worker) pickStart() time.Time {
	return localtime.ToInstant(w.salon.Today.AddDays(7+w.random.IntN(21)), 9*60+15*w.random.IntN(40), w.salon.Business.Location())
}
