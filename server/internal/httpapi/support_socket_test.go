package httpapi_test

import (
	"context"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"kavua/server/api"
)

type eventSocket struct {
	conn *websocket.Conn
}

func (s *testServer) dialEventSocket(t *testing.T, token string) eventSocket {
	t.Helper()
	conn, _, err := websocket.Dial(t.Context(), s.url+"/events", &websocket.DialOptions{HTTPClient: s.httpClient}) //nolint:bodyclose // Dial owns the body.
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.CloseNow() })
	require.NoError(t, wsjson.Write(t.Context(), conn, api.RealtimeAuthentication{Token: token}))
	return eventSocket{conn: conn}
}

// subscribeToEvents returns once the socket is in its business's room.
func (s *testServer) subscribeToEvents(t *testing.T, token string) eventSocket {
	t.Helper()
	socket := s.dialEventSocket(t, token)
	socket.waitForEvent(t, api.RealtimeEventTypeReady)
	return socket
}

// waitForEvent discards events of other types.
func (s eventSocket) waitForEvent(t *testing.T, eventType api.RealtimeEventType) api.RealtimeEvent {
	t.Helper()
	for {
		event, err := s.readEvent(t)
		require.NoError(t, err)
		if event.Type == eventType {
			return event
		}
	}
}

// waitForClose discards events, and returns the server's close code.
func (s eventSocket) waitForClose(t *testing.T) websocket.StatusCode {
	t.Helper()
	for {
		if _, err := s.readEvent(t); err != nil {
			return websocket.CloseStatus(err)
		}
	}
}

func (s eventSocket) readEvent(t *testing.T) (event api.RealtimeEvent, err error) {
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	err = wsjson.Read(ctx, s.conn, &event)
	return event, err
}
