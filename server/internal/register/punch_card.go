package register

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/client"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// ListPunchCards returns the cards of a client whom actor can see, newest first.
func (s *Service) ListPunchCards(ctx context.Context, actor auth.Actor, clientID uuid.UUID) ([]api.PunchCard, error) {
	if _, err := client.GetAccessible(ctx, s.db.Queries, actor, clientID); err != nil {
		return nil, err
	}
	cards, err := listCards(ctx, s.db.Queries, actor.Business.ID, clientID)
	if err != nil {
		return nil, err
	}
	cardIDs := database.MapRows(cards, func(card store.PunchCard) uuid.UUID { return card.ID })
	visits, err := s.db.ListPunchCardVisits(ctx, store.ListPunchCardVisitsParams{BusinessID: actor.Business.ID, CardIds: cardIDs})
	if err != nil {
		return nil, fmt.Errorf("list punch card visits of client %s: %w", clientID, err)
	}
	today := actor.Business.GetDate(s.db.Now())
	return database.MapRows(cards, func(card store.PunchCard) api.PunchCard {
		return api.PunchCard{
			ID: card.ID, Name: card.Name, ServiceID: card.ServiceID, PaymentID: card.PaymentID,
			TotalVisits: card.TotalVisits, UsedVisits: card.UsedVisits, ExpiresOn: card.ExpiresOn, Status: getCardStatus(card, today),
			Visits: lo.FilterMap(visits, func(visit store.ListPunchCardVisitsRow, _ int) (api.PunchCardVisit, bool) {
				return api.PunchCardVisit{PaymentID: visit.PaymentID, Date: visit.PaidOn}, *visit.PunchCardID == card.ID
			}),
		}
	}), nil
}

func listCards(ctx context.Context, queries *store.Queries, businessID, clientID uuid.UUID) ([]store.PunchCard, error) {
	cards, err := queries.ListPunchCards(ctx, store.ListPunchCardsParams{BusinessID: businessID, ClientID: clientID})
	if err != nil {
		return nil, fmt.Errorf("list punch cards of client %s: %w", clientID, err)
	}
	return cards, nil
}

func getCardStatus(card store.PunchCard, today civil.Date) api.PunchCardStatus {
	switch {
	case card.IsVoided:
		return api.PunchCardStatusVoided
	case card.UsedVisits == card.TotalVisits:
		return api.PunchCardStatusClosed
	case card.ExpiresOn != nil && card.ExpiresOn.Before(today):
		return api.PunchCardStatusExpired
	default:
		return api.PunchCardStatusActive
	}
}

// compareExpiry orders cards by expiry date, with those that never expire last.
func compareExpiry(a, b store.PunchCard) int {
	maxDate := civil.Date{Year: 9999}
	return lo.FromPtrOr(a.ExpiresOn, maxDate).Compare(lo.FromPtrOr(b.ExpiresOn, maxDate))
}

func newCard(cardPackage store.ListSaleItemsRow, soldOn civil.Date) store.PunchCard {
	card := store.PunchCard{ID: uuid.New(), ServiceID: cardPackage.ServiceID, Name: cardPackage.Name, TotalVisits: cardPackage.VisitCount}
	if cardPackage.ValidityMonths > 0 {
		card.ExpiresOn = new(addMonthsClamped(soldOn, cardPackage.ValidityMonths))
	}
	return card
}

// addMonthsClamped gives 28 February for 31 January plus one month, where AddMonths overflows to 3 March.
func addMonthsClamped(date civil.Date, monthCount int) civil.Date {
	result := date.AddMonths(monthCount)
	if result.Day != date.Day {
		return result.AddDays(-result.Day)
	}
	return result
}

func insertCards(ctx context.Context, tx *database.Tx, businessID uuid.UUID, sale pricedSale) error {
	for _, card := range sale.soldCards {
		err := tx.CreatePunchCard(ctx, store.CreatePunchCardParams{
			ID: card.ID, BusinessID: businessID, ClientID: *sale.ClientID, ServiceID: card.ServiceID, PaymentID: sale.ID,
			Name: card.Name, TotalVisits: card.TotalVisits, ExpiresOn: card.ExpiresOn,
		})
		if err != nil {
			return fmt.Errorf("create punch card of sale %s: %w", sale.ID, err)
		}
	}
	return nil
}

// addRedeemedVisits adds visitCount to the card of each redemption: 1 for a sale, -1 for its void.
func addRedeemedVisits(ctx context.Context, tx *database.Tx, businessID uuid.UUID, lines []store.PaymentLine, visitCount int) error {
	for _, line := range lines {
		if line.PunchCardID == nil {
			continue
		}
		if err := tx.AddPunchCardVisits(ctx, store.AddPunchCardVisitsParams{BusinessID: businessID, ID: *line.PunchCardID, VisitCount: visitCount}); err != nil {
			return fmt.Errorf("add %d visits to punch card %s: %w", visitCount, line.PunchCardID, err)
		}
	}
	return nil
}
