package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"kavua/server/api"
	"kavua/server/internal/database"
)

const subscriberBufferSize = 128

var readyNotification = &Notification{Event: api.RealtimeEvent{Type: api.RealtimeEventTypeReady}}

// Hub keeps one room of subscribers per business.
type Hub struct {
	db             *database.DB
	logger         *slog.Logger
	allowedOrigins []string

	listening     chan struct{}
	listeningOnce sync.Once

	mutex sync.Mutex
	rooms map[uuid.UUID]map[*subscriber]struct{}
}

type subscriber struct {
	notifications chan *Notification
	disconnect    context.CancelFunc
}

// NewHub accepts sockets from the server's own origin, from native apps and from allowedOrigins.
func NewHub(db *database.DB, logger *slog.Logger, allowedOrigins []string) *Hub {
	return &Hub{
		db: db, logger: logger, allowedOrigins: allowedOrigins,
		listening: make(chan struct{}), rooms: map[uuid.UUID]map[*subscriber]struct{}{},
	}
}

// Run listens until ctx ends, reconnecting after a database failure, then disconnects every socket.
func (h *Hub) Run(ctx context.Context) {
	listener := &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, h.db.Pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				h.logger.WarnContext(ctx, "realtime listener failed", "error", err)
			}
		},
		ReconnectDelay: time.Second,
	}
	listener.Handle(notificationChannel, h)
	_ = listener.Listen(ctx) // Returns only ctx's error.
	h.forEachSubscriber(func(s *subscriber) { s.disconnect() })
}

// Listening is closed once Run receives notifications.
func (h *Hub) Listening() <-chan struct{} {
	return h.listening
}

// HandleBacklog runs after each LISTEN. Events sent while the listener was down are lost, so every
// subscriber gets a "ready" event, which makes the app refetch.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.listeningOnce.Do(func() { close(h.listening) })
	h.forEachSubscriber(func(s *subscriber) { s.enqueueNotification(readyNotification) })
	return nil
}

// HandleNotification passes one NOTIFY payload to its business's room.
func (h *Hub) HandleNotification(_ context.Context, message *pgconn.Notification, _ *pgx.Conn) error {
	var notification Notification
	if err := json.Unmarshal([]byte(message.Payload), &notification); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for s := range h.rooms[notification.BusinessID] {
		s.enqueueNotification(&notification)
	}
	return nil
}

func (h *Hub) joinRoom(businessID uuid.UUID, s *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.rooms[businessID] == nil {
		h.rooms[businessID] = map[*subscriber]struct{}{}
	}
	h.rooms[businessID][s] = struct{}{}
}

func (h *Hub) leaveRoom(businessID uuid.UUID, s *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.rooms[businessID], s)
	if len(h.rooms[businessID]) == 0 {
		delete(h.rooms, businessID)
	}
}

func (h *Hub) forEachSubscriber(visit func(*subscriber)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, room := range h.rooms {
		for s := range room {
			visit(s)
		}
	}
}

// enqueueNotification never blocks. It disconnects a subscriber whose buffer is full, and that app
// refetches when it reconnects.
func (s *subscriber) enqueueNotification(notification *Notification) {
	select {
	case s.notifications <- notification:
	default:
		s.disconnect()
	}
}
