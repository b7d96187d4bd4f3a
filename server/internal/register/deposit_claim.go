package register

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

var ErrClaimPending = apperror.New(apperror.KindConflict, "claim_pending")

// GetLinkedDeposit returns the deposit of a manage link's appointment, and where to send it.
func (s *Service) GetLinkedDeposit(ctx context.Context, token string) (api.LinkedDeposit, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindAppointment)
	if err != nil {
		return api.LinkedDeposit{}, err
	}
	return s.describeLinkedDeposit(ctx, resolved.Business, resolved.ObjectID)
}

// ClaimDepositPaid is the client's "I've paid": it extends the hold and lists it for staff to review.
func (s *Service) ClaimDepositPaid(ctx context.Context, token string) (api.LinkedDeposit, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindAppointment)
	if err != nil {
		return api.LinkedDeposit{}, err
	}
	if err := s.db.RunInTx(ctx, func(tx *database.Tx) error { return createClaim(ctx, tx, resolved.Business, resolved.ObjectID) }); err != nil {
		return api.LinkedDeposit{}, err
	}
	return s.describeLinkedDeposit(ctx, resolved.Business, resolved.ObjectID)
}

// ListDepositTasks returns the claims to review and the refunds due.
func (s *Service) ListDepositTasks(ctx context.Context, actor auth.Actor) ([]api.DepositTask, error) {
	rows, err := s.db.ListDepositTasks(ctx, actor.Business.ID)
	if err != nil {
		return nil, fmt.Errorf("list deposit tasks: %w", err)
	}
	return database.MapRows(rows, toDepositTask), nil
}

func toDepositTask(row store.ListDepositTasksRow) api.DepositTask {
	task := api.DepositTask{
		Kind: api.DepositTaskKindLapsedClaim, AppointmentID: row.ID, StartsAt: row.StartsAt.UTC(), AmountAgorot: row.DepositAgorot,
		ClientID: row.ClientID, ClientName: row.ClientName, ClientPhone: row.ClientPhone,
	}
	if row.DepositStatus == api.DepositStatusRefundDue {
		task.Kind = api.DepositTaskKindRefundDue
	} else if row.Status == api.AppointmentStatusRequested {
		task.Kind = api.DepositTaskKindClaim
	}
	return task
}

func (s *Service) describeLinkedDeposit(ctx context.Context, business store.Business, appointmentID uuid.UUID) (api.LinkedDeposit, error) {
	current, err := appointment.Get(ctx, s.db.Queries, business, appointmentID)
	if err != nil {
		return api.LinkedDeposit{}, err
	}
	settings, err := getSettings(ctx, s.db.Queries, business.ID)
	if err != nil {
		return api.LinkedDeposit{}, err
	}
	isClaimed, err := HasClaim(ctx, s.db.Queries, business.ID, appointmentID)
	return api.LinkedDeposit{
		Status: current.DepositStatus, AmountAgorot: current.DepositAgorot, HoldExpiresAt: current.HoldExpiresAt,
		IsClaimed: isClaimed, PaymentDetails: settings.PaymentDetails,
	}, err
}

// createClaim does nothing if the appointment already has a claim.
func createClaim(ctx context.Context, tx *database.Tx, business store.Business, appointmentID uuid.UUID) error {
	current, err := appointment.GetForUpdate(ctx, tx, business, appointmentID)
	if err != nil {
		return err
	}
	if isClaimed, err := HasClaim(ctx, tx.Queries, business.ID, appointmentID); err != nil || isClaimed {
		return err
	}
	if err := validateClaim(ctx, tx, business.ID, current); err != nil {
		return err
	}
	reviewDeadline, err := getReviewDeadline(ctx, tx, business, current)
	if err != nil {
		return err
	}
	if err := tx.CreateDepositClaim(ctx, store.CreateDepositClaimParams{BusinessID: business.ID, AppointmentID: appointmentID, ClaimedAt: tx.Now}); err != nil {
		return fmt.Errorf("create deposit claim of appointment %s: %w", appointmentID, err)
	}
	change := appointment.StatusChange{Status: current.Status, HoldExpiresAt: new(lo.Latest(reviewDeadline, *current.HoldExpiresAt))}
	if _, err := appointment.SetStatus(ctx, tx, business, current, change); err != nil {
		return err
	}
	return publishChange(ctx, tx, business.ID)
}

// validateClaim allows one extended hold per phone, so that false claims cannot fill a calendar.
func validateClaim(ctx context.Context, tx *database.Tx, businessID uuid.UUID, current appointment.Appointment) error {
	if current.Status != api.AppointmentStatusRequested {
		return appointment.ErrInvalidStatus
	}
	hasClaimedHold, err := tx.HasClaimedHold(ctx, store.HasClaimedHoldParams{BusinessID: businessID, Phone: current.ClientPhone})
	if err != nil {
		return fmt.Errorf("find claimed holds of client %s: %w", current.ClientID, err)
	}
	if hasClaimedHold {
		return ErrClaimPending
	}
	return nil
}

// HasClaim reports whether the appointment has an "I've paid" that staff have not reviewed.
func HasClaim(ctx context.Context, queries *store.Queries, businessID, appointmentID uuid.UUID) (bool, error) {
	isClaimed, err := queries.HasDepositClaim(ctx, store.HasDepositClaimParams{BusinessID: businessID, AppointmentID: appointmentID})
	if err != nil {
		return false, fmt.Errorf("find deposit claim of appointment %s: %w", appointmentID, err)
	}
	return isClaimed, nil
}
