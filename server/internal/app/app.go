// Package app builds the server from its dependencies, for every entry point.
package app

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"kavua/server/internal/auth"
	"kavua/server/internal/clock"
	"kavua/server/internal/database"
	"kavua/server/internal/httpapi"
	"kavua/server/internal/jobs"
	"kavua/server/internal/messaging"
	"kavua/server/internal/realtime"
)

// Config holds all that differs between production, the dev server and tests.
type Config struct {
	DatabaseURL    string
	PublicURL      string
	MediaDirectory string
	BookingPage    fs.FS
	Clock          clock.Clock
	Notifier       messaging.Notifier
	Mailer         messaging.Mailer
	GatewaySecret  string
	TrustedProxies []string
	// SocketOrigins lists the host patterns of other web origins that may open the WebSocket.
	SocketOrigins []string
	Logger        *slog.Logger
	Tuning        Tuning
	// QueryTracer, if set, observes every SQL statement.
	QueryTracer pgx.QueryTracer
}

// Tuning holds the costs and intervals that tests lower.
type Tuning struct {
	BcryptCost      int
	SendTimeout     time.Duration
	ScanInterval    time.Duration
	JobPollInterval time.Duration
}

var DefaultTuning = Tuning{BcryptCost: 12, SendTimeout: 10 * time.Second, ScanInterval: 15 * time.Second, JobPollInterval: 100 * time.Millisecond}

type App struct {
	DB       *database.DB
	Services httpapi.Services
	Handler  http.Handler

	hub       *realtime.Hub
	jobClient *river.Client[pgx.Tx]
	scans     []jobs.Scan
}

// New connects to a migrated database. The caller must call Close.
func New(ctx context.Context, config Config) (*App, error) {
	db, err := database.Open(ctx, config.DatabaseURL, config.Clock, config.QueryTracer)
	if err != nil {
		return nil, err
	}
	services := newServices(db, config)
	app := &App{DB: db, Services: services, hub: realtime.NewHub(db, config.Logger, config.SocketOrigins), scans: listScans(db, services)}

	workers := river.NewWorkers()
	services.Messaging.RegisterWorkers(workers)
	var jobsError, handlerError error
	app.jobClient, jobsError = jobs.NewClient(db, jobs.Config{
		Workers: workers, Scans: app.scans, ScanInterval: config.Tuning.ScanInterval, PollInterval: config.Tuning.JobPollInterval, Logger: config.Logger,
	})
	app.Handler, handlerError = httpapi.NewHandler(httpapi.Config{
		DB: db, Services: services, Events: app.hub, BookingPage: config.BookingPage,
		PublicURL: config.PublicURL, TrustedProxies: config.TrustedProxies, Logger: config.Logger,
	})
	if err := errors.Join(jobsError, handlerError); err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

func (a *App) Close() {
	a.DB.Pool.Close()
}

// RunScans runs every periodic scan once, without waiting for its interval.
func (a *App) RunScans(ctx context.Context) error {
	var scanErrors []error
	for _, scan := range a.scans {
		if err := scan.Run(ctx); err != nil {
			scanErrors = append(scanErrors, fmt.Errorf("scan %s: %w", scan.Name, err))
		}
	}
	return errors.Join(scanErrors...)
}

func listScans(db *database.DB, services httpapi.Services) []jobs.Scan {
	deleteExpiredRows := func(ctx context.Context) error { return auth.DeleteExpiredRows(ctx, db) }
	return slices.Concat(
		services.Booking.ListScans(),
		services.Waitlist.ListScans(),
		services.Messaging.ListScans(),
		services.Media.ListScans(),
		[]jobs.Scan{{Name: "delete_expired_rows", Run: deleteExpiredRows}},
	)
}
