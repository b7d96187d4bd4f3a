package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
)

var statusCodesByKind = map[apperror.Kind]int{
	apperror.KindInternal:        http.StatusInternalServerError,
	apperror.KindInvalid:         http.StatusUnprocessableEntity,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindExpired:         http.StatusGone,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// writeError sends the error body for err in the request's language.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError, statusCode := reportError(r, err)
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusCode)
	_ = json.NewEncoder(w).Encode(appError.ToBody(getRequester(r.Context()).Language)) // Fails only if the peer has left.
}

// writeDecodingError drops err, whose text quotes the rejected value.
func writeDecodingError(w http.ResponseWriter, r *http.Request, _ error) {
	writeError(w, r, apperror.ErrInvalidInput)
}

// reportError returns the user-facing form of err, and logs err if it is the server's fault.
func reportError(r *http.Request, err error) (appError *apperror.Error, statusCode int) {
	appError = toAppError(err)
	statusCode = statusCodesByKind[appError.Kind]
	if statusCode >= http.StatusInternalServerError && !errors.Is(r.Context().Err(), context.Canceled) {
		getLogger(r.Context()).ErrorContext(r.Context(), "request failed", "method", r.Method, "route", getRoutePattern(r), "error", err)
	}
	return appError, statusCode
}

func toAppError(err error) *apperror.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.ErrTooLarge.WithData(apperror.Data{"Limit": sizeError.Limit / bytesPerMegabyte})
	}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	switch {
	case database.IsNotFound(err):
		return apperror.ErrNotFound
	case database.IsInvalidText(err):
		return apperror.New(apperror.KindInvalid, "invalid_text")
	default:
		return apperror.ErrInternal
	}
}
