package register

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database/store"
	"kavua/server/internal/schedule"
)

// GetAppointmentBilling returns the deposit's state to whoever sees the appointment, and adds its payments
// and the possible actions for a holder of the register permission.
func (s *Service) GetAppointmentBilling(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID) (api.AppointmentBilling, error) {
	current, err := appointment.Get(ctx, s.db.Queries, actor.Business, appointmentID)
	if err != nil {
		return api.AppointmentBilling{}, err
	}
	hasRegister := actor.HasPermission(api.PermissionRegister)
	if !hasRegister && !current.IsVisibleTo(actor) {
		return api.AppointmentBilling{}, apperror.ErrForbidden
	}
	billing := api.AppointmentBilling{
		DepositStatus: current.DepositStatus, DepositAgorot: current.DepositAgorot, DepositActions: []api.DepositAction{},
		IsLateToCancel: s.db.Now().After(schedule.GetChangeDeadline(actor.Business, current.StartsAt)),
	}
	billing.IsClaimed, err = HasClaim(ctx, s.db.Queries, actor.Business.ID, current.ID)
	if err == nil && hasRegister {
		err = s.addRegisterDetails(ctx, actor, current, &billing)
	}
	return billing, err
}

func (s *Service) addRegisterDetails(ctx context.Context, actor auth.Actor, current appointment.Appointment, billing *api.AppointmentBilling) error {
	billing.DepositActions = listDepositActions(current, billing.IsClaimed, s.db.Now())
	paymentsByKind, err := loadAppointmentPayments(ctx, s.db.Queries, actor.Business.ID, current.ID)
	if err != nil {
		return err
	}
	if deposit, ok := paymentsByKind[api.PaymentKindDeposit]; ok {
		billing.Deposit = new(deposit.toAPIPayment())
	}
	if sale, ok := paymentsByKind[api.PaymentKindSale]; ok {
		billing.Sale = new(sale.toAPIPayment())
	}
	if !current.CanChangeTo(api.AppointmentStatusCompleted) {
		return nil
	}
	preview, err := s.PreviewSale(ctx, actor, NewAppointmentDraft(current.Appointment))
	billing.DueAgorot = preview.DueAgorot
	billing.UsesPunchCard = lo.SomeBy(preview.Lines, func(line api.PaymentLine) bool { return line.PunchCardVisit != nil })
	return err
}

// NewAppointmentDraft returns the sale of an appointment's services at their booked prices.
func NewAppointmentDraft(booked api.Appointment) api.SaleDraft {
	return api.SaleDraft{AppointmentID: &booked.ID, Lines: lo.Map(booked.Items, func(item api.AppointmentItem, _ int) api.SaleLineInput {
		return api.SaleLineInput{Kind: api.SaleLineKindService, ItemID: item.ServiceID, StaffID: &item.StaffID, Quantity: 1, UnitPriceAgorot: item.PriceAgorot}
	})}
}

// listDepositActions is the deposit's state machine: the app offers these actions, and the server accepts no other.
func listDepositActions(current appointment.Appointment, isClaimed bool, now time.Time) []api.DepositAction {
	isHeld := current.Status == api.AppointmentStatusRequested
	isWithoutDeposit := current.IsEditable && current.DepositStatus == api.DepositStatusNone
	isRefundable := current.DepositStatus == api.DepositStatusRefundDue || current.DepositStatus == api.DepositStatusForfeited
	isExpiredHold := lo.FromPtr(current.CancellationReason) == api.CancellationReasonHoldExpired && current.DepositStatus == api.DepositStatusRequested

	actions := []api.DepositAction{}
	addAction := func(action api.DepositAction, isAllowed bool) {
		if isAllowed {
			actions = append(actions, action)
		}
	}
	addAction(api.DepositActionRecord, isHeld || isWithoutDeposit)
	addAction(api.DepositActionRestore, isExpiredHold)
	addAction(api.DepositActionRefund, isRefundable || (isClaimed && !isHeld))
	addAction(api.DepositActionRequest, isWithoutDeposit && current.CanSendDepositRequest(now))
	addAction(api.DepositActionRejectClaim, isClaimed)
	addAction(api.DepositActionWaive, isHeld)
	return actions
}

// loadAppointmentPayments returns the sale and the deposit that are not voided, if any.
func loadAppointmentPayments(ctx context.Context, queries *store.Queries, businessID, appointmentID uuid.UUID) (map[api.PaymentKind]storedPayment, error) {
	paymentIDs, err := queries.ListAppointmentPaymentIDs(ctx, store.ListAppointmentPaymentIDsParams{BusinessID: businessID, AppointmentID: appointmentID})
	if err != nil {
		return nil, fmt.Errorf("list payments of appointment %s: %w", appointmentID, err)
	}
	payments, err := loadPayments(ctx, queries, businessID, paymentIDs)
	return lo.KeyBy(payments, func(payment storedPayment) api.PaymentKind { return api.PaymentKind(payment.Kind) }), err
}

func getDeposit(ctx context.Context, queries *store.Queries, businessID, appointmentID uuid.UUID) (ledgerEntry, error) {
	paymentsByKind, err := loadAppointmentPayments(ctx, queries, businessID, appointmentID)
	deposit, ok := paymentsByKind[api.PaymentKindDeposit]
	if err == nil && !ok {
		err = appointment.ErrInvalidStatus // A preview takes no lock, so the deposit can be voided during it.
	}
	return deposit.ledgerEntry, err
}
