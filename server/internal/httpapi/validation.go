package httpapi

import (
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"kavua/server/internal/apperror"
)

// validateRequest checks r against its operation's schemas. The validator's own error text quotes the
// rejected value, which can be a password, so only its structure is used.
func validateRequest(r *http.Request, route *routers.Route) error {
	pathParams := map[string]string{}
	for _, name := range chi.RouteContext(r.Context()).URLParams.Keys {
		pathParams[name] = chi.URLParam(r, name)
	}
	_, isUpload := getUploadLimit(route.Operation)
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParams,
		Route:      route,
		Options: &openapi3filter.Options{
			MultiError:              true,
			SkipSettingDefaults:     true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{requestFormats},
			// The validator would hold several copies of an upload in memory.
			ExcludeRequestBody: isUpload,
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		},
	})
	if err == nil {
		return nil
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	return apperror.ErrInvalidInput.WithFields(collectFieldErrors(err, nil)...)
}

// collectFieldErrors walks the validator's error tree. path holds the parameter's name, if err is about one.
func collectFieldErrors(err error, path []string) []apperror.FieldError {
	switch err := err.(type) { //nolint:errorlint // The walk unwraps one level at a time.
	case openapi3.MultiError:
		var fields []apperror.FieldError
		for _, child := range err {
			fields = append(fields, collectFieldErrors(child, path)...)
		}
		return fields
	case *openapi3filter.RequestError:
		if err.Parameter != nil {
			path = []string{err.Parameter.Name}
		}
		return collectFieldErrors(err.Err, path)
	case *openapi3.SchemaError:
		code, limit := describeSchemaError(err)
		return []apperror.FieldError{{Path: strings.Join(append(path, err.JSONPointer()...), "."), Code: code, Data: apperror.Data{"Limit": limit}}}
	}
	if path == nil {
		return nil
	}
	return []apperror.FieldError{{Path: path[0], Code: "invalid"}}
}

func describeSchemaError(err *openapi3.SchemaError) (code string, limit any) {
	switch schema := err.Schema; {
	case err.SchemaField == "required" || err.SchemaField == "minItems" || err.Value == "" || errors.Is(err.Origin, errBlankText):
		return "required", nil
	case errors.Is(err.Origin, errUnsupportedYear):
		return "unsupported_year", nil
	case err.SchemaField == "minLength":
		return "too_short", schema.MinLength
	case err.SchemaField == "maxLength":
		return "too_long", *schema.MaxLength
	case err.SchemaField == "minimum":
		return "too_small", int(*schema.Min)
	case err.SchemaField == "maximum":
		return "too_large", int(*schema.Max)
	case err.SchemaField == "maxItems":
		return "too_large", *schema.MaxItems
	default:
		return "invalid", nil
	}
}
