package booking

import (
	"context"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/messaging"
)

// RequestBookingCode sends a code that verifies a phone on this business's booking page only.
func (s *Service) RequestBookingCode(ctx context.Context, requester auth.Requester, slug string, input api.BookingCodeInput) error {
	businessID, target, err := s.getCodeTarget(ctx, slug, input.Phone)
	if err != nil {
		return err
	}
	return auth.RequestCode(ctx, s.db, requester, target, func(tx *database.Tx, codeID uuid.UUID) error {
		return messaging.QueueCode(ctx, tx, messaging.CodeMessage{CodeID: codeID, Address: target.Address, Language: requester.Language, BusinessID: &businessID})
	})
}

func (s *Service) VerifyBookingCode(ctx context.Context, slug string, input api.PhoneVerificationInput) (api.PhoneVerification, error) {
	businessID, target, err := s.getCodeTarget(ctx, slug, input.Phone)
	if err != nil {
		return api.PhoneVerification{}, err
	}
	return auth.RedeemCode(ctx, s.db, target, input.Code, func(tx *database.Tx) (api.PhoneVerification, error) {
		return auth.CreatePhoneVerification(ctx, tx, businessID, target.Address)
	})
}

func (s *Service) getCodeTarget(ctx context.Context, slug, phoneText string) (businessID uuid.UUID, target auth.CodeTarget, err error) {
	phone, err := contact.ParsePhone("phone", phoneText)
	if err != nil {
		return uuid.Nil, auth.CodeTarget{}, err
	}
	business, err := s.getBusinessBySlug(ctx, slug)
	return business.ID, auth.CodeTarget{Address: phone, Purpose: "booking:" + business.ID.String()}, err
}
