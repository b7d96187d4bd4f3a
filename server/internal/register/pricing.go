package register

import (
	"slices"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/database/store"
	"kavua/server/internal/money"
)

const maxDiscountPercent = 100

// pricedSale is a sale that is not stored yet. It is priced in three steps: redeemCards, applyDiscount
// and creditDeposit.
type pricedSale struct {
	ledgerEntry
	appointment *appointment.Appointment
	soldCards   []store.PunchCard
	// refundDueAgorot is the part of the deposit above the total.
	refundDueAgorot int
}

// redeemCards makes a service line free if an active card covers it, taking the card that expires first
// and, among equals, the oldest. ownedCards is newest first. A card sold in this sale counts too.
func (s *pricedSale) redeemCards(ownedCards []store.PunchCard, today civil.Date, inputs []api.SaleLineInput) {
	cards := slices.Concat(s.soldCards, ownedCards)
	slices.Reverse(cards)
	slices.SortStableFunc(cards, compareExpiry)
	for index, input := range inputs {
		if input.Kind != api.SaleLineKindService || lo.FromPtr(input.SkipPunchCard) {
			continue
		}
		cardIndex := slices.IndexFunc(cards, func(card store.PunchCard) bool {
			return card.ServiceID == input.ItemID && getCardStatus(card, today) == api.PunchCardStatusActive
		})
		if cardIndex < 0 {
			continue
		}
		card, line := &cards[cardIndex], &s.lines[index]
		card.UsedVisits++
		line.UnitPriceAgorot, line.PunchCardID, line.PunchCardVisit = 0, &card.ID, new(card.UsedVisits)
	}
}

// applyDiscount sets the total, and spreads the discount over the lines in proportion to their prices.
func (s *pricedSale) applyDiscount(discount api.Discount) error {
	prices := lo.Map(s.lines, func(line store.PaymentLine, _ int) int { return line.Quantity * line.UnitPriceAgorot })
	subtotalAgorot := lo.Sum(prices)
	if subtotalAgorot > money.MaxAgorot {
		return apperror.NewFieldError("lines", "too_large", apperror.Data{"Limit": money.Format(money.MaxAgorot)})
	}
	s.DiscountAgorot = min(discount.Value, subtotalAgorot)
	if discount.Type == api.DiscountTypePercent {
		if discount.Value > maxDiscountPercent {
			return apperror.NewFieldError("discount.value", "percent_too_large", nil)
		}
		s.DiscountPercent, s.DiscountAgorot = &discount.Value, money.GetPercent(subtotalAgorot, discount.Value)
	}
	for index, share := range money.AllocateShares(s.DiscountAgorot, prices) {
		s.lines[index].DiscountAgorot, s.lines[index].ReceivedAgorot = share, prices[index]-share
	}
	s.TotalAgorot = subtotalAgorot - s.DiscountAgorot
	s.ReceivedAgorot = s.TotalAgorot
	return nil
}

// creditDeposit deducts a paid deposit from the money due. Its negative line cancels depositLine in
// reports, so the deposit is not counted twice.
func (s *pricedSale) creditDeposit(depositLine store.PaymentLine, depositAgorot int) {
	creditAgorot := min(depositAgorot, s.TotalAgorot)
	s.ReceivedAgorot -= creditAgorot
	s.refundDueAgorot = depositAgorot - creditAgorot
	if creditAgorot > 0 {
		depositLine.Kind, depositLine.UnitPriceAgorot, depositLine.ReceivedAgorot = lineKindDepositCredit, creditAgorot, -creditAgorot
		s.lines = append(s.lines, depositLine)
	}
}
