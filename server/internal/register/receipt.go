package register

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/messaging"
	"kavua/server/internal/money"
)

// The values of receipts.original_issued_as.
const (
	issuedAsLink = "link"
	issuedAsFile = "file"
)

var ErrReceiptNotSendable = apperror.New(apperror.KindConflict, "receipt_not_sendable")

var refundDocumentTypes = map[api.DocumentType]api.DocumentType{
	api.DocumentTypeReceipt:           api.DocumentTypeRefundReceipt,
	api.DocumentTypeTaxInvoiceReceipt: api.DocumentTypeCreditNote,
}

// SendReceipt queues a message with a link to the payment's receipt.
func (s *Service) SendReceipt(ctx context.Context, actor auth.Actor, paymentID uuid.UUID) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		// The lock excludes a merge, which would delete the recipient.
		if err := appointment.LockCalendar(ctx, tx, actor.Business.ID); err != nil {
			return err
		}
		isQueued, err := queueReceipt(ctx, tx, actor.Business, paymentID)
		if err == nil && !isQueued {
			return ErrReceiptNotSendable
		}
		return err
	})
}

// queueReceipt does nothing without a receipt or a client to send it to. It assigns the original to the
// link now, if it is still unissued, so that opening the link writes nothing.
func queueReceipt(ctx context.Context, tx *database.Tx, business store.Business, paymentID uuid.UUID) (isQueued bool, err error) {
	payment, err := getPayment(ctx, tx.Queries, business.ID, paymentID)
	if err != nil || !payment.canSendReceipt {
		return false, err
	}
	if _, err := issueOriginal(ctx, tx, business.ID, paymentID, issuedAsLink); err != nil {
		return false, err
	}
	message := messaging.ClientMessage{Type: api.MessageTypeReceipt, ClientID: *payment.ClientID, ObjectID: paymentID}
	return true, messaging.QueueClientMessage(ctx, tx, business, message)
}

// issueOriginal returns true for exactly one caller per receipt.
func issueOriginal(ctx context.Context, tx *database.Tx, businessID, paymentID uuid.UUID, issuedAs string) (bool, error) {
	rowCount, err := tx.IssueOriginalReceipt(ctx, store.IssueOriginalReceiptParams{BusinessID: businessID, PaymentID: paymentID, IssuedAs: issuedAs})
	if err != nil {
		return false, fmt.Errorf("issue original receipt of payment %s as %s: %w", paymentID, issuedAs, err)
	}
	return rowCount == 1, nil
}

// insertReceipt takes the next number. The caller holds the business's lock, and a rollback frees the
// number, so the sequence has neither repeats nor gaps.
func insertReceipt(ctx context.Context, tx *database.Tx, business store.Business, payment store.Payment) error {
	settings, err := getSettings(ctx, tx.Queries, business.ID)
	if err != nil {
		return err
	}
	documentType, vatBasisPoints, err := getTaxTerms(ctx, tx, business.ID, settings, payment.RefundedPaymentID)
	if err != nil {
		return err
	}
	payer := store.GetReceiptClientRow{Language: business.Language}
	if payment.ClientID != nil {
		if payer, err = tx.GetReceiptClient(ctx, store.GetReceiptClientParams{BusinessID: business.ID, ID: *payment.ClientID}); err != nil {
			return fmt.Errorf("get client %s: %w", payment.ClientID, err)
		}
	}
	err = tx.CreateReceipt(ctx, store.CreateReceiptParams{
		PaymentID: payment.ID, BusinessID: business.ID, Number: settings.NextReceiptNumber, DocumentType: string(documentType),
		BusinessName: business.Name, BusinessAddress: business.Address, BusinessPhone: business.Phone, TaxID: settings.TaxID,
		ClientName: payer.Name, Language: payer.Language,
		VatBasisPoints: vatBasisPoints, VatAgorot: money.GetIncludedVAT(payment.ReceivedAgorot, vatBasisPoints),
	})
	if err != nil {
		return fmt.Errorf("create receipt %d: %w", settings.NextReceiptNumber, err)
	}
	return nil
}

// getTaxTerms follows the settings, except that a refund follows the document that it refunds.
func getTaxTerms(ctx context.Context, tx *database.Tx, businessID uuid.UUID, settings api.PaymentSettings, refundedPaymentID *uuid.UUID) (documentType api.DocumentType, vatBasisPoints int, err error) {
	switch {
	case refundedPaymentID != nil:
		refunded, err := getReceipt(ctx, tx.Queries, businessID, *refundedPaymentID)
		return refundDocumentTypes[api.DocumentType(refunded.DocumentType)], refunded.VatBasisPoints, err
	case settings.DealerType == api.DealerTypeLicensed:
		return api.DocumentTypeTaxInvoiceReceipt, settings.VatBasisPoints, nil
	default:
		return api.DocumentTypeReceipt, 0, nil
	}
}

func getReceipt(ctx context.Context, queries *store.Queries, businessID, paymentID uuid.UUID) (store.Receipt, error) {
	receipt, err := queries.GetReceipt(ctx, store.GetReceiptParams{BusinessID: businessID, PaymentID: paymentID})
	if err != nil {
		return store.Receipt{}, fmt.Errorf("get receipt of payment %s: %w", paymentID, err)
	}
	return receipt, nil
}
