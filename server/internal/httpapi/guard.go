package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
)

const (
	bytesPerMegabyte        = 1 << 20
	defaultMaxBodyMegabytes = 1
	// multipartOverheadBytes lets a file of exactly an operation's limit through with its part headers.
	multipartOverheadBytes = 16 << 10
)

// operationGuard enforces what the OpenAPI file declares about an operation before its handler runs.
type operationGuard struct {
	spec *openapi3.T
	db   *database.DB
}

func newOperationGuard(db *database.DB) (operationGuard, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return operationGuard{}, fmt.Errorf("load OpenAPI file: %w", err)
	}
	return operationGuard{spec: spec, db: db}, nil
}

// guardOperation checks the access level first, so that only an authorized caller's body is read.
func (g operationGuard) guardOperation(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		route := g.findRoute(r)
		accessLevel, _ := route.Operation.Extensions["x-access-level"].(string)
		ctx, err := g.authorizeRequest(r.Context(), accessLevel, strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
		if err != nil {
			writeError(w, r, err)
			return
		}
		r = r.WithContext(ctx)
		if err := limitBody(w, r, route.Operation); err != nil {
			writeError(w, r, err)
			return
		}
		if err := validateRequest(r, route); err != nil {
			writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

func (g operationGuard) findRoute(r *http.Request) *routers.Route {
	path := getRoutePattern(r)
	method := lo.Ternary(r.Method == http.MethodHead, http.MethodGet, r.Method)
	pathItem := g.spec.Paths.Value(path)
	return &routers.Route{Spec: g.spec, Path: path, PathItem: pathItem, Method: method, Operation: pathItem.GetOperation(method)}
}

// authorizeRequest returns ctx with the caller's identity. No role holds an undeclared access level, so
// an operation without one is denied.
func (g operationGuard) authorizeRequest(ctx context.Context, accessLevel, token string) (context.Context, error) {
	switch accessLevel {
	case "public":
		return ctx, nil
	case "verified_phone":
		visitor, err := auth.AuthenticatePhone(ctx, g.db, token)
		return withValue(ctx, visitor), err
	}
	actor, err := auth.Authenticate(ctx, g.db, token)
	if err != nil {
		return ctx, err
	}
	isAllowed := accessLevel == "user" || (accessLevel == "member" && actor.IsMember()) || actor.HasPermission(api.Permission(accessLevel))
	if !isAllowed {
		return ctx, apperror.ErrForbidden
	}
	return withValue(ctx, actor), nil
}

// limitBody rejects a body whose declared length is over the limit, and limits the reading of an undeclared one.
func limitBody(w http.ResponseWriter, r *http.Request, operation *openapi3.Operation) error {
	maxBytes := int64(defaultMaxBodyMegabytes * bytesPerMegabyte)
	if megabytes, ok := getUploadLimit(operation); ok {
		maxBytes = megabytes*bytesPerMegabyte + multipartOverheadBytes
	}
	if r.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBytes)
	return nil
}

func getUploadLimit(operation *openapi3.Operation) (megabytes int64, isUpload bool) {
	limit, isUpload := operation.Extensions["x-upload-megabytes"].(float64)
	return int64(limit), isUpload
}
