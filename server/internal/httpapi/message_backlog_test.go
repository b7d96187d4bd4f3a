package httpapi_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kavua/server/api"
	"kavua/server/internal/app"
	"kavua/server/internal/messaging"
)

// hangingNotifier reports each call on calls, and then blocks until the test ends.
type hangingNotifier struct {
	calls    chan messaging.Notification
	testDone <-chan struct{}
}

func (n hangingNotifier) Send(_ context.Context, notification messaging.Notification) (messaging.SendResult, error) {
	n.calls <- notification
	<-n.testDone
	return messaging.SendResult{Status: api.MessageStatusSent}, nil
}

func (n hangingNotifier) waitForCall(t *testing.T) messaging.Notification {
	t.Helper()
	select {
	case notification := <-n.calls:
		return notification
	case <-time.After(waitTimeout):
		t.Fatal("timeout waiting for a call to Notifier.Send")
		return messaging.Notification{}
	}
}

func createHangingBusiness(t *testing.T) (testBusiness, hangingNotifier) {
	t.Helper()
	notifier := hangingNotifier{calls: make(chan messaging.Notification, 100), testDone: t.Context().Done()}
	return newTestServer(t, func(config *app.Config) { config.Notifier = notifier }).createBusiness(t), notifier
}

func TestHangingNotifierDelaysNoResponse(t *testing.T) {
	t.Parallel()
	business, notifier := createHangingBusiness(t)
	appointment := business.createAppointment(t, getTuesdayTime("10:00"))
	notifier.waitForCall(t)

	assert.Equal(t, http.StatusOK, business.putMove(t, appointment, getTuesdayTime("12:00")).status)
	assert.Equal(t, http.StatusOK, business.get(t, "/messages").status)
}

func TestReminderBacklogDelaysNoCode(t *testing.T) {
	t.Parallel()
	const workerCount = 20
	business, notifier := createHangingBusiness(t)
	business = business.withService(t, func(input *api.ServiceInput) { input.DurationMinutes = 15 })
	for index := range workerCount {
		business.createAppointment(t, getTuesdayTime(fmt.Sprintf("%02d:%02d", 9+index/4, index%4*15)))
		notifier.waitForCall(t)
	}
	business.server.setClock(t, "2027-01-11T19:00:00+02:00")

	requireSuccess(t, business.server.newClient().post(t, business.getPublicPath()+"/codes", api.BookingCodeInput{Phone: testClientPhone}))

	assert.Equal(t, api.MessageTypeOtp, notifier.waitForCall(t).Type)
	assert.Equal(t, workerCount, business.server.countRows(t, "messages WHERE type = 'reminder' AND status = 'queued'"))
}
