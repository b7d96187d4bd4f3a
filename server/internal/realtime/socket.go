package realtime

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
)

const (
	// StatusUnauthenticated closes a socket whose session is not, or no longer, valid.
	StatusUnauthenticated websocket.StatusCode = 4401

	socketTimeout = 10 * time.Second
	pingInterval  = 30 * time.Second
)

var errBusinessChanged = errors.New("session is not in the socket's business")

// ServeHTTP upgrades the request and streams events until the peer leaves or its session ends.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	conn, err := websocket.Accept(w, r, &websocket.AcceptOptions{OriginPatterns: h.allowedOrigins})
	if err != nil {
		return // Accept has written the response.
	}
	defer func() { _ = conn.CloseNow() }()
	if err := h.streamEvents(r.Context(), conn); errors.Is(err, apperror.ErrUnauthenticated) {
		_ = conn.Close(StatusUnauthenticated, "unauthenticated")
	}
}

func (h *Hub) streamEvents(ctx context.Context, conn *websocket.Conn) error {
	var credentials api.RealtimeAuthentication
	if err := runWithTimeout(ctx, func(ctx context.Context) error { return wsjson.Read(ctx, conn, &credentials) }); err != nil {
		return err
	}
	actor, err := auth.Authenticate(ctx, h.db, credentials.Token)
	if err != nil {
		return err
	}
	if !actor.IsMember() {
		return apperror.ErrForbidden
	}

	ctx, disconnect := context.WithCancel(conn.CloseRead(ctx))
	defer disconnect()
	s := &subscriber{notifications: make(chan *Notification, subscriberBufferSize), disconnect: disconnect}
	h.joinRoom(actor.Business.ID, s)
	defer h.leaveRoom(actor.Business.ID, s)
	s.enqueueNotification(readyNotification)

	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-pingTicker.C:
			err = runWithTimeout(ctx, conn.Ping)
		case notification := <-s.notifications:
			if notification == readyNotification || notification.Event.Type == api.RealtimeEventTypeAccessChanged {
				actor, err = h.refreshActor(ctx, actor, credentials.Token)
			}
			if err == nil && notification.isVisibleTo(actor) {
				err = runWithTimeout(ctx, func(ctx context.Context) error { return wsjson.Write(ctx, conn, notification.Event) })
			}
		}
	}
	return err
}

func (h *Hub) refreshActor(ctx context.Context, previous auth.Actor, token string) (auth.Actor, error) {
	actor, err := auth.Authenticate(ctx, h.db, token)
	if err == nil && actor.Business.ID != previous.Business.ID {
		return auth.Actor{}, errBusinessChanged
	}
	return actor, err
}

func runWithTimeout(ctx context.Context, operation func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, socketTimeout)
	defer cancel()
	return operation(ctx)
}
