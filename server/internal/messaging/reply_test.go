package messaging

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseIntent(t *testing.T) {
	t.Parallel()
	expectedIntents := map[string]ReplyIntent{
		"1": IntentConfirm, " Yes! ": IntentConfirm, "\u200fכן 👍": IntentConfirm,
		"STOP": IntentOptOut, `"הסר"`: IntentOptOut,
		"": IntentNone, "11": IntentNone, "yes, but an hour later": IntentNone, "לא": IntentNone,
	}
	for text, expectedIntent := range expectedIntents {
		assert.Equal(t, expectedIntent, parseIntent(text), "text: %q", text)
	}
}
