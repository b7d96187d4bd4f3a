package demo

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/link"
)

// seedPaidDeposits pays the deposit of Noa Cohen's visit today, and leaves another one's refund due.
func (s *salon) seedPaidDeposits(ctx context.Context) error {
	if err := s.payDeposit(ctx, s.getVisitToday("Noa Cohen"), api.PaymentMethodBit, "48213"); err != nil {
		return err
	}
	_, index, _ := lo.FindLastIndexOf(s.appointments, func(booked appointment.Appointment) bool {
		return booked.DepositAgorot > 0 && booked.ClientID != s.getClient("Noa Cohen").ID
	})
	if err := s.payDeposit(ctx, &s.appointments[index], api.PaymentMethodPaybox, "70931"); err != nil {
		return err
	}
	return s.setVisitStatus(ctx, &s.appointments[index], appointment.StatusChange{
		Status: api.AppointmentStatusCancelled, CancellationReason: new(api.CancellationReasonClient), DepositStatus: api.DepositStatusRefundDue,
	})
}

func (s *salon) payDeposit(ctx context.Context, booked *appointment.Appointment, method api.PaymentMethod, reference string) error {
	tender := api.Tender{Method: method, AmountAgorot: booked.DepositAgorot, Reference: &reference}
	booked.DepositStatus = api.DepositStatusPaid
	_, err := s.Services.Register.RecordDeposit(ctx, s.owner, booked.ID, uuid.NewString(), tender)
	return err
}

// seedDepositClaim has Yael Bar press "I've paid".
func (s *salon) seedDepositClaim(ctx context.Context) error {
	held := s.getVisitToday("Yael Bar")
	token, err := link.Issue(ctx, s.DB.Queries, link.Target{
		BusinessID: s.owner.Business.ID, ClientID: held.ClientID, Kind: api.LinkKindAppointment, ObjectID: held.ID, ExpiresAt: link.GetAppointmentExpiry(held.EndsAt),
	})
	if err != nil {
		return err
	}
	_, err = s.Services.Register.ClaimDepositPaid(ctx, token)
	return err
}

// getVisitToday returns a client's scripted visit, which precedes any random one.
func (s *salon) getVisitToday(clientName string) *appointment.Appointment {
	return &s.appointments[slices.IndexFunc(s.appointments, func(booked appointment.Appointment) bool {
		return booked.Date == s.getDate(0) && booked.ClientID == s.getClient(clientName).ID
	})]
}
