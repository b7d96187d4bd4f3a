// Package i18n translates the text that the server shows to users.
package i18n

import (
	"embed"
	"io/fs"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/samber/lo"
	"golang.org/x/text/language"

	"kavua/server/api"
)

// Data holds the values of a message's {{.Placeholders}}.
type Data = map[string]any

// Each feature has locales/<feature>.en.json and locales/<feature>.he.json.
//
//go:embed locales/*.json
var localeFiles embed.FS

var (
	bundle          = loadBundle()
	languages       = []api.Language{api.LanguageEn, api.LanguageHe}
	languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Hebrew})
)

func loadBundle() *goi18n.Bundle {
	bundle := goi18n.NewBundle(language.English)
	for _, path := range lo.Must(fs.Glob(localeFiles, "locales/*.json")) {
		lo.Must(bundle.LoadMessageFileFS(localeFiles, path))
	}
	return bundle
}

// Translate returns the text of messageID. It panics if the locale files lack messageID.
func Translate(language api.Language, messageID string, data Data) string {
	config := &goi18n.LocalizeConfig{MessageID: messageID, TemplateData: data}
	return goi18n.NewLocalizer(bundle, string(language)).MustLocalize(config)
}

// MatchLanguage returns the supported language that best fits an Accept-Language header.
func MatchLanguage(acceptLanguage string) api.Language {
	_, index := language.MatchStrings(languageMatcher, acceptLanguage)
	return languages[index]
}
