package register

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database/store"
)

var ErrAlreadyCharged = apperror.New(apperror.KindConflict, "already_charged")

// prepareSale validates and prices a draft, and writes nothing. The preview and the sale both use it.
func prepareSale(ctx context.Context, queries *store.Queries, actor auth.Actor, now time.Time, draft api.SaleDraft) (pricedSale, error) {
	var sale pricedSale
	sale.Payment = store.Payment{ID: uuid.New(), Kind: string(api.PaymentKindSale)}
	if err := sale.loadBuyer(ctx, queries, actor.Business, draft); err != nil {
		return pricedSale{}, err
	}
	today := actor.Business.GetDate(now)
	if err := sale.loadLines(ctx, queries, actor, today, draft.Lines); err != nil {
		return pricedSale{}, err
	}
	if sale.ClientID != nil {
		cards, err := listCards(ctx, queries, actor.Business.ID, *sale.ClientID)
		if err != nil {
			return pricedSale{}, err
		}
		sale.redeemCards(cards, today, draft.Lines)
	}
	if err := sale.applyDiscount(lo.FromPtr(draft.Discount)); err != nil {
		return pricedSale{}, err
	}
	if sale.appointment != nil && sale.appointment.DepositStatus == api.DepositStatusPaid {
		deposit, err := getDeposit(ctx, queries, actor.Business.ID, sale.appointment.ID)
		if err != nil {
			return pricedSale{}, err
		}
		sale.creditDeposit(deposit.lines[0], sale.appointment.DepositAgorot)
	}
	return sale, nil
}

// loadBuyer sets the sale's appointment and client, if the draft names either.
func (s *pricedSale) loadBuyer(ctx context.Context, queries *store.Queries, business store.Business, draft api.SaleDraft) error {
	switch {
	case draft.AppointmentID != nil:
		current, err := appointment.Get(ctx, queries, business, *draft.AppointmentID)
		if err != nil {
			return err
		}
		if current.Status == api.AppointmentStatusCompleted {
			return ErrAlreadyCharged
		}
		if !current.CanChangeTo(api.AppointmentStatusCompleted) {
			return appointment.ErrInvalidStatus
		}
		s.appointment, s.AppointmentID, s.ClientID = &current, &current.ID, &current.ClientID
	case draft.ClientID != nil:
		if _, err := client.Get(ctx, queries, business.ID, *draft.ClientID); err != nil {
			return err
		}
		s.ClientID = draft.ClientID
	}
	return nil
}

// loadLines adds one line per input, in the same order, and a new card for each package.
func (s *pricedSale) loadLines(ctx context.Context, queries *store.Queries, actor auth.Actor, today civil.Date, inputs []api.SaleLineInput) error {
	itemIDs := lo.Map(inputs, func(input api.SaleLineInput, _ int) uuid.UUID { return input.ItemID })
	items, err := queries.ListSaleItems(ctx, store.ListSaleItemsParams{BusinessID: actor.Business.ID, ItemIds: itemIDs})
	if err != nil {
		return fmt.Errorf("list sale items: %w", err)
	}
	staff, err := queries.ListStaffMembers(ctx, actor.Business.ID)
	if err != nil {
		return fmt.Errorf("list staff: %w", err)
	}
	for index, input := range inputs {
		item, isFound := lo.Find(items, func(item store.ListSaleItemsRow) bool {
			return item.ID == input.ItemID && item.Kind == string(input.Kind)
		})
		staffID := lo.FromPtrOr(input.StaffID, actor.StaffID)
		fieldPrefix := fmt.Sprintf("lines.%d.", index)
		switch {
		case !isFound:
			return apperror.NewFieldError(fieldPrefix+"itemId", "unknown_sale_item", nil)
		case !lo.ContainsBy(staff, func(member store.StaffMember) bool { return member.ID == staffID }):
			return apperror.NewFieldError(fieldPrefix+"staffId", "invalid", nil)
		case input.Kind != api.SaleLineKindProduct && input.Quantity > 1:
			return apperror.NewFieldError(fieldPrefix+"quantity", "too_large", apperror.Data{"Limit": 1})
		case input.Kind == api.SaleLineKindPunchCard && s.ClientID == nil:
			return apperror.NewFieldError("clientId", "punch_card_needs_client", nil)
		}
		s.lines = append(s.lines, store.PaymentLine{
			Kind: item.Kind, Description: item.Name, StaffID: staffID, ServiceID: lo.EmptyableToPtr(item.ServiceID),
			Quantity: input.Quantity, UnitPriceAgorot: input.UnitPriceAgorot,
		})
		if input.Kind == api.SaleLineKindPunchCard {
			s.soldCards = append(s.soldCards, newCard(item, today))
		}
	}
	return nil
}
