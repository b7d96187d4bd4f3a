package demo

import (
	"context"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/database"
	"kavua/server/internal/register"
)

// saleMethods repeats a method to make it more frequent.
var saleMethods = []api.PaymentMethod{
	api.PaymentMethodBit, api.PaymentMethodBit, api.PaymentMethodBit, api.PaymentMethodBit, api.PaymentMethodCash, api.PaymentMethodCash,
	api.PaymentMethodCash, api.PaymentMethodCardTerminal, api.PaymentMethodCardTerminal, api.PaymentMethodPaybox, api.PaymentMethodTransfer,
}

// seedRegister ends every past appointment, nearly always with a sale. It works in time order, so that
// receipt numbers follow their dates, and keeps the statuses in s.appointments current.
func (s *salon) seedRegister(ctx context.Context) error {
	if err := s.seedPaymentSettings(ctx); err != nil {
		return err
	}
	catalogLines, err := s.seedProducts(ctx)
	if err != nil {
		return err
	}
	depositTime := s.getInstant(-1, 20*60)
	if err := s.endVisitsUntil(ctx, depositTime, catalogLines); err != nil {
		return err
	}
	s.clock.Set(depositTime)
	if err := s.seedVoidedSale(ctx, catalogLines["Repair mask"]); err != nil {
		return err
	}
	if err := s.seedPaidDeposits(ctx); err != nil {
		return err
	}
	if err := s.endVisitsUntil(ctx, s.now, catalogLines); err != nil {
		return err
	}
	s.clock.Set(s.now)
	return s.seedDepositClaim(ctx)
}

func (s *salon) endVisitsUntil(ctx context.Context, until time.Time, catalogLines map[string]api.SaleLineInput) error {
	visits := lo.ToSlicePtr(s.appointments)
	slices.SortStableFunc(visits, func(a, b *appointment.Appointment) int { return a.EndsAt.Compare(b.EndsAt) })
	for _, visit := range visits {
		if visit.EndsAt.After(until) || !visit.CanChangeTo(api.AppointmentStatusCompleted) {
			continue
		}
		s.clock.Set(visit.EndsAt)
		if err := s.endVisit(ctx, visit, catalogLines); err != nil {
			return err
		}
	}
	return nil
}

func (s *salon) endVisit(ctx context.Context, booked *appointment.Appointment, catalogLines map[string]api.SaleLineInput) error {
	isScriptedClient := lo.ContainsBy(scriptedVisits, func(scripted visit) bool { return s.getClient(scripted.client).ID == booked.ClientID })
	draft := register.NewAppointmentDraft(booked.Appointment)
	switch percentile := s.random.IntN(100); {
	case booked.ClientID == s.getClient("Noa Cohen").ID && booked.Date == s.getDate(-70):
		draft.Lines = append(draft.Lines, catalogLines["Blow-dry card"])
	case isScriptedClient:
	case percentile < 3:
		return s.setVisitStatus(ctx, booked, appointment.StatusChange{Status: api.AppointmentStatusNoShow})
	case percentile < 8:
		return s.setVisitStatus(ctx, booked, appointment.StatusChange{Status: api.AppointmentStatusCancelled, CancellationReason: new(api.CancellationReasonClient)})
	case percentile < 20:
		productLine := catalogLines[products[s.random.IntN(len(products))].name.en]
		productLine.StaffID = draft.Lines[0].StaffID
		draft.Lines = append(draft.Lines, productLine)
	case percentile < 28:
		draft.Discount = &api.Discount{Type: api.DiscountTypePercent, Value: 10}
	}
	booked.Status, booked.AllowedStatuses = api.AppointmentStatusCompleted, nil
	_, err := s.recordSale(ctx, draft)
	return err
}

func (s *salon) recordSale(ctx context.Context, draft api.SaleDraft) (api.Payment, error) {
	preview, err := s.Services.Register.PreviewSale(ctx, s.owner, draft)
	if err != nil {
		return api.Payment{}, err
	}
	tender := api.Tender{Method: saleMethods[s.random.IntN(len(saleMethods))], AmountAgorot: preview.DueAgorot}
	if tender.Method != api.PaymentMethodCash {
		tender.Reference = new(strconv.Itoa(10_000 + s.random.IntN(90_000)))
	}
	tenders := []api.Tender{{Method: api.PaymentMethodDepositCredit, AmountAgorot: preview.DepositCreditAgorot}, tender}
	tenders = lo.Filter(tenders, func(tender api.Tender, _ int) bool { return tender.AmountAgorot > 0 })
	return s.Services.Register.CreateSale(ctx, s.owner, uuid.NewString(), api.SaleInput{Draft: draft, Tenders: tenders})
}

func (s *salon) seedVoidedSale(ctx context.Context, line api.SaleLineInput) error {
	sale, err := s.recordSale(ctx, api.SaleDraft{Lines: []api.SaleLineInput{line}})
	if err != nil {
		return err
	}
	_, err = s.Services.Register.VoidPayment(ctx, s.owner, sale.ID, uuid.NewString())
	return err
}

// setVisitStatus sends no message and starts no waitlist offer.
func (s *salon) setVisitStatus(ctx context.Context, booked *appointment.Appointment, change appointment.StatusChange) error {
	return s.DB.RunInTx(ctx, func(tx *database.Tx) (err error) {
		*booked, err = appointment.SetStatus(ctx, tx, s.owner.Business, *booked, change)
		return err
	})
}
