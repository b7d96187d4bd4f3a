package i18n

import (
	"encoding/json"
	"io/fs"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kavua/server/api"
)

func listMessageIDs(t *testing.T, language api.Language) []string {
	t.Helper()
	var messageIDs []string
	for _, path := range lo.Must(fs.Glob(localeFiles, "locales/*."+string(language)+".json")) {
		var messages map[string]any
		require.NoError(t, json.Unmarshal(lo.Must(localeFiles.ReadFile(path)), &messages))
		messageIDs = append(messageIDs, lo.Keys(messages)...)
	}
	return messageIDs
}

func TestEveryMessageExistsInBothLanguages(t *testing.T) {
	assert.ElementsMatch(t, listMessageIDs(t, api.LanguageEn), listMessageIDs(t, api.LanguageHe))
}

func TestMessageIDsAreUnique(t *testing.T) {
	assert.Empty(t, lo.FindDuplicates(listMessageIDs(t, api.LanguageEn)))
}

func TestMatchLanguageAcceptsRegionalHebrew(t *testing.T) {
	assert.Equal(t, api.LanguageHe, MatchLanguage("he-IL,he;q=0.9,en;q=0.8"))
}

func TestMatchLanguageDefaultsToEnglish(t *testing.T) {
	assert.Equal(t, api.LanguageEn, MatchLanguage(""))
}
