package messaging

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kavua/server/api"
)

func TestDefaultTemplatesAreValid(t *testing.T) {
	t.Parallel()
	for _, messageType := range editableTypes {
		for _, language := range []api.Language{api.LanguageEn, api.LanguageHe} {
			input := api.MessageTemplateInput{Type: messageType, Language: language, Body: getDefaultTemplate(messageType, language)}
			assert.NoError(t, validateTemplate(input), "%s in %s", messageType, language)
		}
	}
}

func TestFillTemplateKeepsPlaceholderInValueAsText(t *testing.T) {
	t.Parallel()
	parameters := map[string]string{parameterName: "{link}", parameterLink: "https://kavua.test/m/TOKEN"}

	assert.Equal(t, "Hi {link}", fillTemplate("Hi {name}", api.MessageTypeReminder, api.LanguageEn, parameters))
}

func FuzzValidTemplateRendersWithoutBraces(f *testing.F) {
	for _, body := range []string{"Hi {name} {link}", "{{name}} {link}", "{name {link}", "name} {link}", "{} {link}", "{\n} {link}"} {
		f.Add(body)
	}
	f.Fuzz(func(t *testing.T, body string) {
		if validateTemplate(api.MessageTemplateInput{Type: api.MessageTypeReminder, Language: api.LanguageEn, Body: body}) == nil {
			assert.NotRegexp(t, `[{}]`, fillTemplate(body, api.MessageTypeReminder, api.LanguageEn, nil))
		}
	})
}

func TestEveryDefaultTemplateFillsAllPlaceholders(t *testing.T) {
	t.Parallel()
	for _, messageType := range append([]api.MessageType{api.MessageTypeOtp, api.MessageTypeInvitation}, editableTypes...) {
		for _, language := range []api.Language{api.LanguageEn, api.LanguageHe} {
			assert.NotContains(t, fillTemplate(getDefaultTemplate(messageType, language), messageType, language, nil), "{")
		}
	}
}
