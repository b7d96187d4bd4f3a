// Command kavua is the production server: the API, the booking page and the job workers.
package main

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"

	"kavua/server/internal/app"
	"kavua/server/internal/clock"
	"kavua/server/internal/config"
	"kavua/server/internal/database"
	"kavua/server/internal/gateway"
	"kavua/server/internal/smtpmail"
)

//go:embed all:bookingpage
var embeddedFiles embed.FS

// gcPercent trades memory for time: with a heap this small, the default collects every few requests.
const gcPercent = 200

func main() {
	debug.SetGCPercent(gcPercent)
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	slog.SetDefault(logger)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, logger)
	stop()
	if err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	appConfig, err := newAppConfig(settings, logger)
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	server, err := app.New(ctx, appConfig)
	if err != nil {
		return err
	}
	defer server.Close()
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}

func newAppConfig(settings config.Config, logger *slog.Logger) (app.Config, error) {
	bookingPage := lo.Must(fs.Sub(embeddedFiles, "bookingpage/dist"))
	if _, err := fs.Stat(bookingPage, "index.html"); err != nil {
		return app.Config{}, errors.New("this binary has no booking page: build it with `npm run build`")
	}
	mailer, err := smtpmail.NewMailer(smtpmail.Config{
		Host: settings.SMTPHost, Port: settings.SMTPPort, Username: settings.SMTPUsername, Password: settings.SMTPPassword, From: settings.SMTPFrom,
	})
	return app.Config{
		DatabaseURL:    settings.DatabaseURL,
		PublicURL:      settings.PublicURL,
		MediaDirectory: settings.MediaDirectory,
		BookingPage:    bookingPage,
		Clock:          clock.System{},
		Notifier:       gateway.NewNotifier(settings.GatewayURL, settings.GatewaySecret, clock.System{}),
		Mailer:         mailer,
		GatewaySecret:  settings.GatewaySecret,
		TrustedProxies: settings.TrustedProxies,
		Logger:         logger,
		Tuning:         app.DefaultTuning,
	}, err
}
