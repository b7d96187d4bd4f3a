package messaging

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// invitation identifies one invitation without its address. It is also the job that sends one by email.
type invitation struct {
	BusinessID  uuid.UUID `json:"businessId"`
	StaffID     uuid.UUID `json:"staffId"`
	AddressHash []byte    `json:"addressHash"`
}

func (invitation) Kind() string { return "send_invitation_email" }

// QueueInvitation queues the message that invites an email address or phone as the member staffID.
func QueueInvitation(ctx context.Context, tx *database.Tx, business store.Business, staffID uuid.UUID, address string) error {
	if contact.IsEmail(address) {
		args := invitation{BusinessID: business.ID, StaffID: staffID, AddressHash: auth.HashToken(address)}
		return tx.EnqueueJob(ctx, args, &river.InsertOpts{MaxAttempts: 10})
	}
	return queuePhoneMessage(ctx, tx, store.CreatePhoneMessageParams{
		BusinessID: &business.ID, Phone: address, Language: business.Language,
		Type: string(api.MessageTypeInvitation), ObjectID: staffID, CreatedAt: tx.Now,
	})
}

func (s *Service) sendInvitationEmail(ctx context.Context, job *river.Job[invitation]) error {
	content, err := loadInvitationContent(ctx, s.db.Queries, job.Args, s.db.Now())
	if errors.Is(err, ErrOutdated) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.sendEmail(ctx, content, "")
}

// loadInvitationContent returns ErrOutdated once the invitation is accepted, withdrawn, replaced or expired.
func loadInvitationContent(ctx context.Context, queries *store.Queries, queued invitation, now time.Time) (content, error) {
	pending, err := queries.GetPendingInvitation(ctx, store.GetPendingInvitationParams{BusinessID: queued.BusinessID, ID: queued.StaffID, Now: now})
	if err != nil && !database.IsNotFound(err) {
		return content{}, fmt.Errorf("get invitation of staff member %s: %w", queued.StaffID, err)
	}
	if !bytes.Equal(auth.HashToken(pending.Address), queued.AddressHash) {
		return content{}, ErrOutdated
	}
	return content{
		messageType: api.MessageTypeInvitation, address: pending.Address, language: pending.Language,
		template: getDefaultTemplate(api.MessageTypeInvitation, pending.Language), parameters: map[string]string{parameterBusiness: pending.BusinessName},
	}, nil
}
