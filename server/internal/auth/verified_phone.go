package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

const phoneVerificationLifetime = 2 * time.Hour

// VerifiedPhone is a booking page visitor who entered the code sent to Phone.
type VerifiedPhone struct {
	Phone    string
	Business store.Business
}

// GetCallerID identifies the visitor, for idempotency keys, without revealing the phone.
func (v VerifiedPhone) GetCallerID() string {
	return uuid.NewSHA1(v.Business.ID, []byte(v.Phone)).String()
}

// CreatePhoneVerification returns a token that AuthenticatePhone accepts, and Authenticate does not.
func CreatePhoneVerification(ctx context.Context, tx *database.Tx, businessID uuid.UUID, phone string) (api.PhoneVerification, error) {
	token, tokenHash := GenerateToken()
	expiresAt := tx.Now.Add(phoneVerificationLifetime)
	err := tx.CreatePhoneVerification(ctx, store.CreatePhoneVerificationParams{TokenHash: tokenHash, BusinessID: businessID, Phone: phone, ExpiresAt: expiresAt})
	return api.PhoneVerification{Token: token, Phone: phone, ExpiresAt: expiresAt}, err
}

// AuthenticatePhone returns apperror.ErrUnauthenticated for an unknown or expired token.
func AuthenticatePhone(ctx context.Context, db *database.DB, token string) (VerifiedPhone, error) {
	row, err := db.GetPhoneVerification(ctx, store.GetPhoneVerificationParams{TokenHash: HashToken(token), Now: db.Now()})
	if database.IsNotFound(err) {
		return VerifiedPhone{}, apperror.ErrUnauthenticated
	}
	return VerifiedPhone(row), err
}
