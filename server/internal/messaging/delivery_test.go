package messaging

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"kavua/server/api"
)

func TestSMSRetryDelaysDoubleUntilWindowEnds(t *testing.T) {
	t.Parallel()
	now := time.Date(2027, time.January, 10, 8, 0, 0, 0, time.UTC)
	state := delivery{channel: api.MessageChannelSms, status: api.MessageStatusQueued}.applyError(api.MessageChannelSms, now)

	var delaySeconds []float64
	for state.status == api.MessageStatusQueued {
		delaySeconds = append(delaySeconds, state.retryAt.Sub(now).Seconds())
		now = state.retryAt
		state = state.applyError(api.MessageChannelSms, now)
	}

	assert.Equal(t, []float64{10, 10, 20, 40, 80, 160, 320, 260}, delaySeconds)
	assert.Equal(t, api.MessageStatusFailed, state.status)
}

func TestReportsInAnyOrderQueueAtMostOneSMSAndKeepDelivery(t *testing.T) {
	t.Parallel()
	channels := rapid.SampledFrom([]api.MessageChannel{api.MessageChannelWhatsapp, api.MessageChannelSms})
	statuses := rapid.SampledFrom([]api.MessageStatus{api.MessageStatusSent, api.MessageStatusDelivered, api.MessageStatusFailed})
	rapid.Check(t, func(t *rapid.T) {
		state := delivery{channel: api.MessageChannelWhatsapp, status: api.MessageStatusQueued}
		fallbackCount, isDelivered := 0, false
		for _, status := range rapid.SliceOf(statuses).Draw(t, "statuses") {
			next := state.applyStatus(channels.Draw(t, "channel"), status)
			if next.isQueuedOn(api.MessageChannelSms) && !state.isQueuedOn(api.MessageChannelSms) {
				fallbackCount++
			}
			state, isDelivered = next, isDelivered || status == api.MessageStatusDelivered
		}
		assert.LessOrEqual(t, fallbackCount, 1)
		assert.Equal(t, isDelivered, state.status == api.MessageStatusDelivered)
	})
}
