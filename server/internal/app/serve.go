package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"sync"
	"time"

	"kavua/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	shutdownTimeout   = 20 * time.Second
)

// Serve runs a.Handler on listener, with the workers and the realtime hub, until ctx ends. It then lets
// running requests and jobs finish for up to shutdownTimeout.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	var hubGroup sync.WaitGroup
	defer hubGroup.Wait()
	backgroundCtx, stopBackgroundWork := context.WithCancel(context.WithoutCancel(ctx))
	defer stopBackgroundWork()

	hubGroup.Go(func() { a.hub.Run(backgroundCtx) })
	select {
	case <-a.hub.Listening():
	case <-ctx.Done():
		return listener.Close()
	}
	if err := a.jobClient.Start(backgroundCtx); err != nil {
		return fmt.Errorf("start workers: %w", err)
	}

	server := &http.Server{Handler: a.Handler, ReadHeaderTimeout: readHeaderTimeout, ReadTimeout: httpapi.RequestTimeout, WriteTimeout: httpapi.RequestTimeout}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	var serveError error
	select {
	case serveError = <-serveErrors:
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(backgroundCtx, shutdownTimeout)
	defer cancel()
	return errors.Join(serveError, server.Shutdown(shutdownCtx), a.jobClient.Stop(shutdownCtx))
}
