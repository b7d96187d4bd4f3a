// Package apperror defines the one error type that reaches users. Any other error is internal.
package apperror

import (
	"kavua/server/api"
	"kavua/server/internal/i18n"
)

// Kind classifies an error. The HTTP layer maps each kind to one status code.
type Kind int

const (
	KindInternal Kind = iota
	KindInvalid
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindExpired
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Data holds the values of a message's placeholders.
type Data = i18n.Data

var (
	ErrInternal        = New(KindInternal, "internal")
	ErrInvalidInput    = New(KindInvalid, "invalid_input")
	ErrUnauthenticated = New(KindUnauthenticated, "unauthenticated")
	ErrForbidden       = New(KindForbidden, "forbidden")
	ErrNotFound        = New(KindNotFound, "not_found")
	// ErrTooLarge needs Data with "Limit" in megabytes.
	ErrTooLarge = New(KindTooLarge, "too_large")
)

// Error has its user text in the locale files, under "error." + Code.
type Error struct {
	Kind   Kind
	Code   string
	Data   Data
	Fields []FieldError
	// Appointment is the current state, sent with the code "outdated_version".
	Appointment *api.Appointment
}

// FieldError has its user text in the locale files, under "field." + Code.
type FieldError struct {
	// Path locates the field in the request, such as "items.0.serviceId".
	Path string
	Code string
	Data Data
}

func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code}
}

// NewFieldError returns ErrInvalidInput for one field.
func NewFieldError(path, code string, data Data) *Error {
	return ErrInvalidInput.WithFields(FieldError{Path: path, Code: code, Data: data})
}

func (e *Error) Error() string {
	if len(e.Fields) > 0 {
		return e.Code + ": " + e.Fields[0].Path + ": " + e.Fields[0].Code
	}
	return e.Code
}

// Is makes errors.Is compare codes, so that a copy with data matches its sentinel.
func (e *Error) Is(target error) bool {
	targetError, ok := target.(*Error)
	return ok && targetError.Code == e.Code
}

// WithData returns a copy of e with the values of its message's placeholders.
func (e *Error) WithData(data Data) *Error {
	result := *e
	result.Data = data
	return &result
}

// WithFields returns a copy of e with field errors.
func (e *Error) WithFields(fields ...FieldError) *Error {
	result := *e
	result.Fields = fields
	return &result
}

// ToBody returns the response body in language. A lone field error is also the body's message.
func (e *Error) ToBody(language api.Language) api.ErrorBody {
	body := api.ErrorBody{Code: e.Code, Message: i18n.Translate(language, "error."+e.Code, e.Data), Appointment: e.Appointment}
	if len(e.Fields) == 0 {
		return body
	}
	messagesByPath := make(map[string]string, len(e.Fields))
	for _, field := range e.Fields {
		messagesByPath[field.Path] = i18n.Translate(language, "field."+field.Code, field.Data)
	}
	if len(messagesByPath) == 1 {
		body.Message = messagesByPath[e.Fields[0].Path]
	}
	body.Fields = &messagesByPath
	return body
}
