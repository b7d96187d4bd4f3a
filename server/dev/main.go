// Command dev runs the server with stand-ins for messaging and the clock, and with demo salons.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/crypto/bcrypt"

	"kavua/server/dev/demo"
	"kavua/server/dev/devdatabase"
	"kavua/server/dev/fake"
	"kavua/server/internal/app"
)

var (
	isTemporary = flag.Bool("temporary", false, "use a new database and media directory, and remove them on exit")
	shouldSeed  = flag.Bool("seed", true, "add the demo salons to an empty database")
	fixedTime   = flag.String("now", "", "stop the clock at this RFC 3339 instant")
	bookingPage = flag.String("booking-page", "../booking/dist", "directory of the built booking page")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	if !*isTemporary {
		db, err := devdatabase.Prepare(ctx)
		if err != nil {
			return err
		}
		return runServer(ctx, db.URL(), "dev/media")
	}
	mediaDirectory, err := os.MkdirTemp("", "kavua-media-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(mediaDirectory)
	db, err := devdatabase.CreateTemporary(ctx)
	if err != nil {
		return err
	}
	return errors.Join(runServer(ctx, db.URL(), mediaDirectory), db.Drop(context.WithoutCancel(ctx)))
}

func runServer(ctx context.Context, databaseURL, mediaDirectory string) error {
	clock, err := createClock()
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("HTTP_ADDR"), ":8080"))
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	localURL := fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)
	outbox := fake.NewOutbox(clock)
	config := app.Config{
		DatabaseURL:    databaseURL,
		PublicURL:      cmp.Or(os.Getenv("PUBLIC_URL"), localURL),
		MediaDirectory: mediaDirectory,
		BookingPage:    os.DirFS(*bookingPage),
		Clock:          clock,
		Notifier:       outbox,
		Mailer:         outbox,
		GatewaySecret:  "dev-gateway-secret",
		SocketOrigins:  []string{"*"},
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError})),
		Tuning:         app.DefaultTuning,
	}
	config.Tuning.BcryptCost = bcrypt.MinCost
	if *shouldSeed {
		if err := demo.SeedSalons(ctx, config); err != nil {
			return fmt.Errorf("seed demo salons: %w", err)
		}
	}
	server, err := app.New(ctx, config)
	if err != nil {
		return err
	}
	defer server.Close()
	server.Handler = newDevHandler(server, clock, outbox)

	fmt.Printf("Kavua server: %[1]s\nBooking page: %[1]s/book/demo\nMessages and codes: %[1]s/dev/outbox\nTest logins: server/dev/README.md\n", localURL)
	return server.Serve(ctx, listener)
}

func createClock() (*fake.Clock, error) {
	if *fixedTime == "" {
		return &fake.Clock{}, nil
	}
	now, err := time.Parse(time.RFC3339, *fixedTime)
	if err != nil {
		return nil, fmt.Errorf("parse -now: %w", err)
	}
	return fake.NewClock(now), nil
}
