package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"html/template"
	"net/http"
	"regexp"
	"time"

	"github.com/go-chi/cors"

	"kavua/server/dev/fake"
	"kavua/server/internal/app"
)

//go:embed outbox.html
var outboxHTML string

var (
	urlPattern = regexp.MustCompile(`https?://\S+`)
	outboxPage = template.Must(template.New("outbox").Funcs(template.FuncMap{
		"findLinks": func(body string) []string { return urlPattern.FindAllString(body, -1) },
	}).Parse(outboxHTML))
)

type clockInput struct {
	Now time.Time `json:"now"`
}

type deliveryModeInput struct {
	Channel string            `json:"channel"`
	Mode    fake.DeliveryMode `json:"mode"`
}

// newDevHandler adds the /dev routes to the server's handler, and allows the preview's origin.
func newDevHandler(server *app.App, clock *fake.Clock, outbox *fake.Outbox) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", server.Handler)
	mux.Handle("GET /{$}", http.RedirectHandler("/book/demo", http.StatusFound))
	mux.HandleFunc("GET /dev/outbox", func(w http.ResponseWriter, _ *http.Request) {
		_ = outboxPage.Execute(w, outbox.ListMessages())
	})
	mux.HandleFunc("GET /dev/outbox.json", func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(outbox.ListMessages())
	})
	mux.Handle("POST /dev/clock", handleCommand(func(ctx context.Context, input clockInput) error {
		clock.Set(input.Now)
		return server.RunScans(ctx)
	}))
	mux.Handle("PUT /dev/delivery-mode", handleCommand(func(_ context.Context, input deliveryModeInput) error {
		outbox.SetMode(input.Channel, input.Mode)
		return nil
	}))
	return cors.AllowAll().Handler(mux)
}

func handleCommand[Input any](command func(ctx context.Context, input Input) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var input Input
		if err := json.NewDecoder(r.Body).Decode(&input); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		if err := command(r.Context(), input); err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		w.WriteHeader(http.StatusNoContent)
	}
}
