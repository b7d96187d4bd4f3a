package httpapi

import (
	"context"
	"io/fs"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"kavua/server/api/apiserver"
	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
)

const readinessTimeout = 2 * time.Second

type Config struct {
	DB       *database.DB
	Services Services
	// Events serves the realtime WebSocket.
	Events http.Handler
	// BookingPage is the built booking page: index.html and assets/.
	BookingPage fs.FS
	PublicURL   string
	// TrustedProxies lists the CIDR prefixes whose X-Forwarded-For header is believed.
	TrustedProxies []string
	Logger         *slog.Logger
}

// NewHandler returns the handler for every route of the server.
func NewHandler(config Config) (http.Handler, error) {
	guard, err := newOperationGuard(config.DB)
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(resolveClientIP(config.TrustedProxies), identifyRequester, logRequests(config.Logger), recoverPanics, setSecurityHeaders, middleware.GetHead)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { writeError(w, r, apperror.ErrNotFound) })
	router.Get("/healthz", func(http.ResponseWriter, *http.Request) {})
	router.Get("/readyz", checkReadiness(config.DB))
	router.Get("/events", config.Events.ServeHTTP)

	limited := router.With(limitDuration, func(next http.Handler) http.Handler { return compress(next) })
	pages := pageHandlers{files: config.BookingPage, index: &pageTemplate{files: config.BookingPage}, booking: config.Services.Booking, publicURL: config.PublicURL}
	pages.addRoutes(limited)

	strictServer := apiserver.NewStrictHandlerWithOptions(handlers{Services: config.Services}, nil, apiserver.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: writeError,
	})
	apiserver.HandlerWithOptions(strictServer, apiserver.ChiServerOptions{
		BaseRouter:       limited.With(guard.guardOperation),
		ErrorHandlerFunc: writeDecodingError,
	})
	return router, nil
}

func checkReadiness(db *database.DB) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
		defer cancel()
		if db.Pool.Ping(ctx) != nil {
			http.Error(w, "database unreachable", http.StatusServiceUnavailable)
		}
	}
}
