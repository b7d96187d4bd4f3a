package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kavua/server/internal/config"
)

func newEnvironment(t *testing.T) map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres:///kavua",
		"PUBLIC_URL":      "https://kavua.example/",
		"MEDIA_DIRECTORY": t.TempDir(),
		"GATEWAY_URL":     "https://gateway.example/send",
		"GATEWAY_SECRET":  strings.Repeat("s", 32),
		"SMTP_HOST":       "smtp.example",
		"SMTP_FROM":       "Kavua <no-reply@kavua.example>",
	}
}

func TestLoadRemovesTrailingSlashFromPublicURL(t *testing.T) {
	loaded, err := config.Load(newEnvironment(t))

	require.NoError(t, err)
	assert.Equal(t, "https://kavua.example", loaded.PublicURL)
}

func TestLoadNamesMissingVariable(t *testing.T) {
	for variable := range newEnvironment(t) {
		environment := newEnvironment(t)
		delete(environment, variable)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadNamesUnsafeVariable(t *testing.T) {
	for _, assignment := range []string{
		"PUBLIC_URL=http://kavua.example", "PUBLIC_URL=https://kavua.example/app", "GATEWAY_URL=http://gateway.example",
		"GATEWAY_SECRET=short", "MEDIA_DIRECTORY=missing", "TRUSTED_PROXIES=0.0.0.0/0", "TRUSTED_PROXIES=proxy",
		"SMTP_PORT=smtp",
	} {
		variable, value, _ := strings.Cut(assignment, "=")
		environment := newEnvironment(t)
		environment[variable] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, variable, assignment)
	}
}
