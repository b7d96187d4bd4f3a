package httpapi_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kavua/server/api"
)

func requireSuccess(t *testing.T, response apiResponse) {
	t.Helper()
	require.Less(t, response.status, http.StatusMultipleChoices, "body: %s", response.body)
}

// decodeResponse requires a 2xx status and returns the JSON body.
func decodeResponse[T any](t *testing.T, response apiResponse) T {
	t.Helper()
	requireSuccess(t, response)
	var body T
	require.NoError(t, json.Unmarshal(response.body, &body))
	return body
}

func decodeError(t *testing.T, response apiResponse, expectedStatus int) api.ErrorBody {
	t.Helper()
	require.Equal(t, expectedStatus, response.status, "body: %s", response.body)
	var body api.ErrorBody
	require.NoError(t, json.Unmarshal(response.body, &body))
	return body
}

func assertErrorCode(t *testing.T, response apiResponse, expectedStatus int, expectedCode string) {
	t.Helper()
	assert.Equal(t, expectedCode, decodeError(t, response, expectedStatus).Code)
}

func assertErrorMessage(t *testing.T, response apiResponse, expectedStatus int, expectedMessage string) {
	t.Helper()
	assert.Equal(t, expectedMessage, decodeError(t, response, expectedStatus).Message)
}

func assertFieldError(t *testing.T, response apiResponse, fieldPath string) {
	t.Helper()
	assert.Contains(t, lo.FromPtr(decodeError(t, response, http.StatusUnprocessableEntity).Fields), fieldPath)
}

func assertNotFound(t *testing.T, response apiResponse) {
	t.Helper()
	assertErrorCode(t, response, http.StatusNotFound, "not_found")
}

func assertForbidden(t *testing.T, response apiResponse) {
	t.Helper()
	assertErrorCode(t, response, http.StatusForbidden, "forbidden")
}

// assertOmits requires a 2xx response whose body does not contain text.
func assertOmits(t *testing.T, response apiResponse, text string) {
	t.Helper()
	requireSuccess(t, response)
	assert.NotContains(t, string(response.body), text)
}

func parseTime(t *testing.T, text string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant.UTC()
}

func parseDate(t *testing.T, text string) civil.Date {
	t.Helper()
	date, err := civil.ParseDate(text)
	require.NoError(t, err)
	return date
}
