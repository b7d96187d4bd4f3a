package gateway_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kavua/server/api"
	"kavua/server/dev/fake"
	"kavua/server/internal/gateway"
	"kavua/server/internal/messaging"
)

const testSecret = "example-secret"

var testNotification = messaging.Notification{
	MessageID: uuid.MustParse("7d1f6c0a-3b52-4c8e-9a41-2f6e5d8b0c17"), Channel: api.MessageChannelWhatsapp, To: "+972502345678",
	Type: api.MessageTypeOtp, Language: api.LanguageEn, Body: "123456 is your code.", Parameters: map[string]string{"code": "123456"},
}

func newTestNotifier(t *testing.T, handler http.HandlerFunc) *gateway.Notifier {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return gateway.NewNotifier(server.URL, testSecret, fake.NewClock(time.Unix(1799560800, 0)))
}

func TestSendPostsSignedJSON(t *testing.T) {
	t.Parallel()
	notifier := newTestNotifier(t, func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		assert.JSONEq(t, `{"messageId": "7d1f6c0a-3b52-4c8e-9a41-2f6e5d8b0c17", "channel": "whatsapp", "to": "+972502345678",
			"type": "otp", "language": "en", "body": "123456 is your code.", "parameters": {"code": "123456"}}`, string(body))
		assert.Equal(t, "1799560800", r.Header.Get("Kavua-Timestamp"))
		assert.Equal(t, messaging.SignPayload(testSecret, "1799560800", body), r.Header.Get("Kavua-Signature"))
		_, _ = io.WriteString(w, `{"providerId": "wa-1", "status": "sent"}`)
	})

	result, err := notifier.Send(t.Context(), testNotification)

	require.NoError(t, err)
	assert.Equal(t, messaging.SendResult{ProviderID: "wa-1", Status: api.MessageStatusSent}, result)
}

func TestSendRejectsInvalidResponse(t *testing.T) {
	t.Parallel()
	for _, body := range []string{``, `OK`, `{}`, `{"status": "queued"}`, `{"status": "sent", "providerId": "\u0000"}`} {
		notifier := newTestNotifier(t, func(w http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(w, body) })

		_, err := notifier.Send(t.Context(), testNotification)

		assert.ErrorContains(t, err, "gateway response", "body: %s", body)
	}
}

func TestSendOmitsResponseBodyFromError(t *testing.T) {
	t.Parallel()
	notifier := newTestNotifier(t, func(w http.ResponseWriter, _ *http.Request) {
		http.Error(w, "cannot send "+testNotification.Body, http.StatusBadGateway)
	})

	_, err := notifier.Send(t.Context(), testNotification)

	assert.EqualError(t, err, "gateway responded with status 502")
}

func TestSendFollowsNoRedirect(t *testing.T) {
	t.Parallel()
	notifier := newTestNotifier(t, http.RedirectHandler("/other", http.StatusTemporaryRedirect).ServeHTTP)

	_, err := notifier.Send(t.Context(), testNotification)

	assert.EqualError(t, err, "gateway responded with status 307")
}

func TestSendReturnsWhenContextEnds(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	notifier := newTestNotifier(t, func(http.ResponseWriter, *http.Request) {
		cancel()
		<-t.Context().Done()
	})

	_, err := notifier.Send(ctx, testNotification)

	assert.ErrorIs(t, err, context.Canceled)
}
