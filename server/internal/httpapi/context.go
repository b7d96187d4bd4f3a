package httpapi

import (
	"context"
	"log/slog"

	"kavua/server/internal/auth"
)

// contextKey gives each type of request value a key of its own.
type contextKey[T any] struct{}

func withValue[T any](ctx context.Context, value T) context.Context {
	return context.WithValue(ctx, contextKey[T]{}, value)
}

// getValue panics if the value is missing, so that a handler never runs as a zero actor.
func getValue[T any](ctx context.Context) T {
	return ctx.Value(contextKey[T]{}).(T)
}

func getActor(ctx context.Context) auth.Actor {
	return getValue[auth.Actor](ctx)
}

func getVerifiedPhone(ctx context.Context) auth.VerifiedPhone {
	return getValue[auth.VerifiedPhone](ctx)
}

func getRequester(ctx context.Context) auth.Requester {
	return getValue[auth.Requester](ctx)
}

func getLogger(ctx context.Context) *slog.Logger {
	return getValue[*slog.Logger](ctx)
}
