package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
)

var ErrNotFailed = apperror.New(apperror.KindConflict, "message_not_failed")

// RetryMessage queues a copy of a failed message. The copy has its own ID, so that a gateway does not
// take it for a repeat, and a late callback for the original does not change it.
func (s *Service) RetryMessage(ctx context.Context, actor auth.Actor, messageID uuid.UUID) error {
	return s.resolveMessage(ctx, actor, messageID, api.MessageResolutionRetried, func(tx *database.Tx, message store.Message) error {
		if _, err := s.loadContent(ctx, tx.Queries, message); err != nil {
			return err
		}
		return QueueClientMessage(ctx, tx, actor.Business, ClientMessage{
			Type: api.MessageType(message.Type), ClientID: *message.ClientID, ObjectID: message.ObjectID, IsForSeries: message.IsForSeries,
		})
	})
}

// CreateDraft returns a failed message with a new link. A receipt's link opens the receipt, so its draft
// needs the register permission.
func (s *Service) CreateDraft(ctx context.Context, actor auth.Actor, messageID uuid.UUID) (draft api.MessageDraft, err error) {
	err = s.resolveMessage(ctx, actor, messageID, api.MessageResolutionDrafted, func(tx *database.Tx, message store.Message) error {
		if api.MessageType(message.Type) == api.MessageTypeReceipt && !actor.HasPermission(api.PermissionRegister) {
			return apperror.ErrForbidden
		}
		content, err := s.loadContent(ctx, tx.Queries, message)
		if err != nil {
			return err
		}
		token, err := link.Issue(ctx, tx.Queries, content.link)
		draft.Phone = content.address
		draft.Text, _ = content.renderBody(s.getLinkURL(token))
		return err
	})
	return draft, err
}

func (s *Service) DismissMessage(ctx context.Context, actor auth.Actor, messageID uuid.UUID) error {
	return s.resolveMessage(ctx, actor, messageID, api.MessageResolutionDismissed, func(*database.Tx, store.Message) error { return nil })
}

// resolveMessage runs action on a locked failed message that has not been retried, and stores resolution.
func (s *Service) resolveMessage(ctx context.Context, actor auth.Actor, messageID uuid.UUID, resolution api.MessageResolution, action func(tx *database.Tx, message store.Message) error) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		// A merge locks the client before their messages, and action needs them in the opposite order.
		if err := appointment.LockCalendar(ctx, tx, actor.Business.ID); err != nil {
			return err
		}
		message, err := tx.LockClientMessage(ctx, store.LockClientMessageParams{BusinessID: actor.Business.ID, ID: messageID})
		if err != nil {
			return fmt.Errorf("lock message %s: %w", messageID, err)
		}
		if message.Status != string(api.MessageStatusFailed) || lo.FromPtr(message.Resolution) == string(api.MessageResolutionRetried) {
			return ErrNotFailed
		}
		if err := action(tx, message); err != nil {
			return err
		}
		if err := tx.UpdateMessageResolution(ctx, store.UpdateMessageResolutionParams{ID: messageID, Resolution: string(resolution)}); err != nil {
			return fmt.Errorf("set resolution of message %s to %s: %w", messageID, resolution, err)
		}
		return publishStatus(ctx, tx, message)
	})
}
