package httpapi

import (
	"errors"
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"kavua/server/internal/contact"
	"kavua/server/internal/localtime"
)

// maxYear keeps each date that is derived from a request's date encodable in JSON and in PostgreSQL.
const maxYear = 2199

var (
	errUnsupportedYear = fmt.Errorf("year is outside %d to %d", localtime.MinYear, maxYear)
	errBlankText       = errors.New("text has no visible character")
)

// requestFormats defines the string formats of the OpenAPI file for requests.
var requestFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
	"non-blank": openapi3.NewCallbackValidator(validateNonBlank),
})

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if err == nil && (parsed.Year() < localtime.MinYear || parsed.Year() > maxYear) {
			return errUnsupportedYear
		}
		return err
	})
}

func validateNonBlank(text string) error {
	if contact.CleanText(text) == "" {
		return errBlankText
	}
	return nil
}
