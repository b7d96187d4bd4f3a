package register

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

var (
	defaultSettings = store.PaymentSetting{DealerType: string(api.DealerTypeExempt), VatBasisPoints: 1800, FirstReceiptNumber: 1}
	taxIDPattern    = regexp.MustCompile(`^[0-9]{9}$`)
)

func (s *Service) GetSettings(ctx context.Context, actor auth.Actor) (api.PaymentSettings, error) {
	return getSettings(ctx, s.db.Queries, actor.Business.ID)
}

// UpdateSettings rejects a new first receipt number once a receipt exists, so the sequence has no gap.
func (s *Service) UpdateSettings(ctx context.Context, actor auth.Actor, input api.PaymentSettingsInput) (api.PaymentSettings, error) {
	row, err := parseSettings(actor.Business.ID, input)
	if err != nil {
		return api.PaymentSettings{}, err
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.PaymentSettings, error) {
		if err := appointment.LockCalendar(ctx, tx, row.BusinessID); err != nil {
			return api.PaymentSettings{}, err
		}
		current, err := getSettings(ctx, tx.Queries, row.BusinessID)
		if err != nil {
			return current, err
		}
		if current.NextReceiptNumber > current.FirstReceiptNumber && input.FirstReceiptNumber != current.FirstReceiptNumber {
			return current, apperror.NewFieldError("firstReceiptNumber", "receipt_numbering_started", nil)
		}
		if err := tx.UpsertPaymentSettings(ctx, row); err != nil {
			return current, fmt.Errorf("save payment settings: %w", err)
		}
		if err := publishSettingsChange(ctx, tx, row.BusinessID); err != nil {
			return current, err
		}
		return getSettings(ctx, tx.Queries, row.BusinessID)
	})
}

func getSettings(ctx context.Context, queries *store.Queries, businessID uuid.UUID) (api.PaymentSettings, error) {
	row, err := queries.GetPaymentSettings(ctx, businessID)
	if database.IsNotFound(err) {
		row = defaultSettings
	} else if err != nil {
		return api.PaymentSettings{}, fmt.Errorf("get payment settings: %w", err)
	}
	lastNumber, err := queries.GetLastReceiptNumber(ctx, businessID)
	if err != nil {
		return api.PaymentSettings{}, fmt.Errorf("get last receipt number: %w", err)
	}
	return api.PaymentSettings{
		DealerType: api.DealerType(row.DealerType), TaxID: row.TaxID, VatBasisPoints: row.VatBasisPoints,
		FirstReceiptNumber: row.FirstReceiptNumber, NextReceiptNumber: max(row.FirstReceiptNumber, lastNumber+1),
		PaymentDetails: api.PaymentDetails{
			BitPhone: row.BitPhone, BitLink: row.BitLink, PayboxPhone: row.PayboxPhone, PayboxLink: row.PayboxLink, BankDetails: row.BankDetails,
		},
	}, nil
}

// parseSettings returns the error of the first invalid field.
func parseSettings(businessID uuid.UUID, input api.PaymentSettingsInput) (store.UpsertPaymentSettingsParams, error) {
	details := input.PaymentDetails
	taxID, taxIDError := parseTaxID(input.TaxID, input.DealerType)
	bitPhone, bitPhoneError := parseOptional("paymentDetails.bitPhone", details.BitPhone, contact.ParsePhone)
	bitLink, bitLinkError := parseOptional("paymentDetails.bitLink", details.BitLink, parsePaymentLink)
	payboxPhone, payboxPhoneError := parseOptional("paymentDetails.payboxPhone", details.PayboxPhone, contact.ParsePhone)
	payboxLink, payboxLinkError := parseOptional("paymentDetails.payboxLink", details.PayboxLink, parsePaymentLink)
	return store.UpsertPaymentSettingsParams{
		BusinessID: businessID, DealerType: string(input.DealerType), TaxID: taxID,
		VatBasisPoints: input.VatBasisPoints, FirstReceiptNumber: input.FirstReceiptNumber,
		BitPhone: bitPhone, BitLink: bitLink, PayboxPhone: payboxPhone, PayboxLink: payboxLink, BankDetails: contact.CleanText(details.BankDetails),
	}, cmp.Or(taxIDError, bitPhoneError, bitLinkError, payboxPhoneError, payboxLinkError)
}

func parseOptional(fieldPath, text string, parseValue func(fieldPath, text string) (string, error)) (string, error) {
	if text = contact.CleanText(text); text == "" {
		return "", nil
	}
	return parseValue(fieldPath, text)
}

// parsePaymentLink accepts only https, because the booking page shows the URL as a link.
func parsePaymentLink(fieldPath, text string) (string, error) {
	parsed, err := url.Parse(text)
	if err != nil || parsed.Scheme != "https" || parsed.Host == "" {
		return "", apperror.NewFieldError(fieldPath, "invalid_payment_link", nil)
	}
	return parsed.String(), nil
}

func parseTaxID(text string, dealerType api.DealerType) (string, error) {
	taxID := strings.NewReplacer(" ", "", "-", "").Replace(contact.CleanText(text))
	if taxID == "" && dealerType == api.DealerTypeExempt {
		return "", nil
	}
	if !taxIDPattern.MatchString(taxID) || !hasValidCheckDigit(taxID) {
		return "", apperror.NewFieldError("taxId", "invalid_tax_id", nil)
	}
	return taxID, nil
}

// hasValidCheckDigit applies the Luhn check of 9-digit Israeli identity and company numbers.
func hasValidCheckDigit(taxID string) bool {
	sum := 0
	for index, digit := range taxID {
		product := int(digit-'0') * (1 + index%2)
		sum += product/10 + product%10
	}
	return sum%10 == 0
}
