package booking

import (
	"context"
	"errors"
	"fmt"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/idempotency"
	"kavua/server/internal/messaging"
)

// ApplyReply confirms an arrival or records an opt-out. It applies each reply once, so that a repeated
// callback cannot undo a later change. A reply that applies to nothing is ignored.
func (s *Service) ApplyReply(ctx context.Context, reply messaging.Reply) error {
	if reply.Intent == messaging.IntentNone {
		return nil
	}
	request := idempotency.Request{Caller: "gateway", Key: reply.ProviderID, Payload: reply}
	_, err := idempotency.RunOnce(ctx, s.db, request, func(tx *database.Tx) (isApplied bool, err error) {
		message, isFound, err := messaging.FindRepliedMessage(ctx, tx.Queries, reply)
		switch {
		case !isFound:
			return false, err
		case reply.Intent == messaging.IntentOptOut:
			return true, messaging.OptPhoneOut(ctx, tx, *message.BusinessID, reply.Phone)
		default:
			return true, confirmByReply(ctx, tx, message)
		}
	})
	return err
}

func confirmByReply(ctx context.Context, tx *database.Tx, message store.Message) error {
	business, err := tx.GetBusiness(ctx, *message.BusinessID)
	if err != nil {
		return fmt.Errorf("get business of message %s: %w", message.ID, err)
	}
	current, err := appointment.GetForUpdate(ctx, tx, business, message.ObjectID)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil // The quoted message is not about an appointment.
	}
	if err != nil || !canClientConfirm(current, tx.Now) || lo.FromPtr(current.ClientPhone) != message.Phone {
		return err
	}
	_, err = appointment.SetStatus(ctx, tx, business, current, appointment.StatusChange{Status: api.AppointmentStatusConfirmed})
	return err
}
