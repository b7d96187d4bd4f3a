package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kavua/server/api"
)

func init() {
	registerIsolationCases(map[string]isolationCase{
		"listMessages": func(t *testing.T, own, other testBusiness) {
			message := other.createFailedMessage(t)
			assert.Empty(t, own.listMessageHistory(t, ""))
			assert.Empty(t, own.listMessageHistory(t, "?status=failed"))
			assertNotFound(t, own.get(t, "/messages?cursor="+message.ID.String()))
		},
		"retryMessage":          newMessageIsolationCase("retry"),
		"createMessageDraft":    newMessageIsolationCase("draft"),
		"dismissMessage":        newMessageIsolationCase("dismissal"),
		"getMessageSettings":    assertMessageSettingsIsolated,
		"updateMessageSettings": assertMessageSettingsIsolated,
		"listMessageTemplates":  assertMessageTemplatesIsolated,
		"updateMessageTemplate": assertMessageTemplatesIsolated,
		"getMarketingConsent":   assertOptOutIsolated,
		"optOutOfMarketing":     assertOptOutIsolated,
		"previewMessageTemplate": func(t *testing.T, own, _ testBusiness) {
			input := api.MessageTemplateInput{Type: api.MessageTypeRebooking, Language: api.LanguageEn, Body: "{link}"}
			assert.Contains(t, decodeResponse[api.MessagePreview](t, own.post(t, "/message-templates/preview", input)).Text, own.slug)
		},
		"reportMessageStatus": func(t *testing.T, own, other testBusiness) {
			message := own.sendConfirmation(t)
			other.createAppointment(t, getTuesdayTime("10:00"))
			own.server.reportStatus(t, message, api.MessageStatusDelivered)
			assert.Equal(t, api.MessageStatusSent, other.listMessageHistory(t, "")[0].Status)
		},
		"reportMessageReply": func(t *testing.T, own, other testBusiness) {
			other.createBirthdayClient(t, "1990-06-01")
			own.sendGreeting(t)
			own.server.reportReply(t, newReply("stop"))
			assert.Equal(t, 1, other.countOptedInClients(t))
		},
	})
}

func newMessageIsolationCase(action string) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		assertNotFound(t, own.postMessageAction(t, other.createFailedMessage(t), action))
	}
}

func assertMessageSettingsIsolated(t *testing.T, own, other testBusiness) {
	assertUnchanged(t, other, "/message-settings", func() apiResponse { return own.put(t, "/message-settings", api.MessageSettings{ReminderHours: 3}) })
}

func assertMessageTemplatesIsolated(t *testing.T, own, other testBusiness) {
	assertUnchanged(t, other, "/message-templates", func() apiResponse { return own.put(t, "/message-templates", newTemplateInput("Booked: {link}")) })
}

func assertOptOutIsolated(t *testing.T, own, other testBusiness) {
	other.createBirthdayClient(t, "1990-06-01")
	optOutPath := readMessageLinkPath(t, own.sendGreeting(t).Body) + "/opt-out"
	assertUnchanged(t, other, "/clients", func() apiResponse { return own.post(t, optOutPath, nil) })
	assert.False(t, decodeResponse[api.MarketingConsent](t, own.get(t, optOutPath)).MarketingOptIn)
}
