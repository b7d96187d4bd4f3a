package httpapi_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"kavua/server/api"
	"kavua/server/dev/fake"
	"kavua/server/internal/messaging"
)

var messageLinkPattern = regexp.MustCompile(`https://kavua\.test/m/(\w+)`)

func readMessageToken(t *testing.T, text string) string {
	t.Helper()
	match := messageLinkPattern.FindStringSubmatch(text)
	require.NotNil(t, match, "no link in %q", text)
	return match[1]
}

// readMessageLinkPath returns the API path of the link in text: "/public/links/{token}".
func readMessageLinkPath(t *testing.T, text string) string {
	t.Helper()
	return "/public/links/" + readMessageToken(t, text)
}

func maskMessageLink(text string) string {
	return messageLinkPattern.ReplaceAllString(text, "LINK")
}

func (s *testServer) getOnlySentMessage(t *testing.T, messageType api.MessageType) fake.Message {
	t.Helper()
	messages := s.listSentMessages(t, messageType)
	require.Len(t, messages, 1)
	return messages[0]
}

// setPhoneMode sets how WhatsApp and SMS respond, once the jobs that are due have run.
func (s *testServer) setPhoneMode(t *testing.T, mode fake.DeliveryMode) {
	t.Helper()
	s.waitForJobs(t)
	s.outbox.SetMode("whatsapp", mode)
	s.outbox.SetMode("sms", mode)
}

func (s *testServer) postSignedCallback(t *testing.T, path string, payload any, secret string, signedAt time.Time) apiResponse {
	t.Helper()
	body, timestamp := lo.Must(json.Marshal(payload)), strconv.FormatInt(signedAt.Unix(), 10)
	client := s.newClient().withHeader("Kavua-Timestamp", timestamp).withHeader("Kavua-Signature", messaging.SignPayload(secret, timestamp, body))
	return client.sendRequest(t, http.MethodPost, path, body)
}

func (s *testServer) postCallback(t *testing.T, path string, payload any) apiResponse {
	t.Helper()
	return s.postSignedCallback(t, path, payload, testGatewaySecret, s.clock.Now())
}

func (s *testServer) reportStatus(t *testing.T, message fake.Message, status api.MessageStatus) {
	t.Helper()
	report := api.GatewayStatus{MessageID: message.MessageID, Channel: api.MessageChannel(message.Channel), Status: status}
	requireSuccess(t, s.postCallback(t, "/gateway/statuses", report))
}

func (s *testServer) reportReply(t *testing.T, reply api.GatewayReply) {
	t.Helper()
	s.waitForJobs(t)
	requireSuccess(t, s.postCallback(t, "/gateway/replies", reply))
}

func newReply(text string) api.GatewayReply {
	return api.GatewayReply{ProviderID: uuid.NewString(), From: testClientPhone, Text: text}
}

// listMessageHistory waits until the job queue is idle.
func (b testBusiness) listMessageHistory(t *testing.T, query string) []api.Message {
	t.Helper()
	b.server.waitForJobs(t)
	return decodeResponse[api.MessagePage](t, b.get(t, "/messages"+query)).Messages
}

// createFailedMessage books Tuesday at 10:00 and lets the confirmation fail. Later messages are delivered.
func (b testBusiness) createFailedMessage(t *testing.T) api.Message {
	t.Helper()
	b.server.setPhoneMode(t, fake.ModeFail)
	b.createAppointment(t, getTuesdayTime("10:00"))
	return b.exhaustRetries(t)
}

// exhaustRetries lets the queued messages fail permanently, restores delivery and returns the latest one.
func (b testBusiness) exhaustRetries(t *testing.T) api.Message {
	t.Helper()
	b.server.waitForJobs(t)
	b.server.advanceClock(t, 15*time.Minute)
	b.server.setPhoneMode(t, fake.ModeDeliver)
	return b.listMessageHistory(t, "")[0]
}

func (b testBusiness) updateMessageSettings(t *testing.T, edit func(*api.MessageSettings)) {
	t.Helper()
	settings := decodeResponse[api.MessageSettings](t, b.get(t, "/message-settings"))
	edit(&settings)
	requireSuccess(t, b.put(t, "/message-settings", settings))
}

// enableQuietHours sets them to 21:00–07:30.
func (b testBusiness) enableQuietHours(t *testing.T) {
	t.Helper()
	b.updateMessageSettings(t, func(settings *api.MessageSettings) {
		settings.QuietHours = &api.MinuteRange{StartMinute: 21 * 60, EndMinute: 7*60 + 30}
	})
}

// createBirthdayClient adds Lea Cohen, who shares testClientPhone and has opted in to marketing.
func (b testBusiness) createBirthdayClient(t *testing.T, birthday string) api.Client {
	t.Helper()
	input := api.ClientInput{Name: "Lea Cohen", Phone: new(testClientPhone), Birthday: new(parseDate(t, birthday)), Language: api.LanguageEn, MarketingOptIn: true}
	return decodeResponse[api.Client](t, b.post(t, "/clients", input))
}

// sendGreeting moves the clock to 09:00, when a new client gets a birthday greeting.
func (b testBusiness) sendGreeting(t *testing.T) fake.Message {
	t.Helper()
	b.createBirthdayClient(t, "1990-01-10")
	b.server.setClock(t, "2027-01-10T09:00:00+02:00")
	return b.server.getOnlySentMessage(t, api.MessageTypeBirthday)
}

// createRemindedAppointment books Tuesday at 10:00 and moves the clock to its reminder on Monday.
func (b testBusiness) createRemindedAppointment(t *testing.T) api.Appointment {
	t.Helper()
	appointment := b.createAppointment(t, getTuesdayTime("10:00"))
	b.server.setClock(t, "2027-01-11T10:00:00+02:00")
	b.server.getOnlySentMessage(t, api.MessageTypeReminder)
	return appointment
}

func (b testBusiness) countOptedInClients(t *testing.T) int {
	t.Helper()
	return b.server.countRows(t, "clients WHERE business_id = $1 AND marketing_opt_in", b.id)
}
