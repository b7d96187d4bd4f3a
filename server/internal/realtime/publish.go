// Package realtime notifies open apps of changes: PostgreSQL's NOTIFY carries an event to every
// replica, and each replica's Hub to the WebSockets of the event's business.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

const notificationChannel = "kavua_events"

// Notification is an event and its audience.
type Notification struct {
	BusinessID uuid.UUID
	Event      api.RealtimeEvent
	// Permission, if set, limits the audience to its holders and to StaffIDs.
	Permission api.Permission
	StaffIDs   []uuid.UUID
}

// Publish delivers the notification when tx commits, and never if it rolls back.
func Publish(ctx context.Context, tx *database.Tx, notification Notification) error {
	payload, err := json.Marshal(notification)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", notification.Event.Type, err)
	}
	return tx.SendNotification(ctx, store.SendNotificationParams{Channel: notificationChannel, Payload: string(payload)})
}

// Broadcast publishes an event without an ID to every member of the business.
func Broadcast(ctx context.Context, tx *database.Tx, businessID uuid.UUID, eventType api.RealtimeEventType) error {
	return Publish(ctx, tx, Notification{BusinessID: businessID, Event: api.RealtimeEvent{Type: eventType}})
}

func (n Notification) isVisibleTo(actor auth.Actor) bool {
	return n.Permission == "" || actor.HasPermission(n.Permission) || slices.Contains(n.StaffIDs, actor.StaffID)
}
