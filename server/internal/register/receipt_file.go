package register

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
	"kavua/server/internal/media"
)

// originalRetryWindow is how long a stored original is returned again. The server cannot tell whether
// its download or the phone's share sheet failed.
const originalRetryWindow = 10 * time.Minute

// IssueReceiptFile stores the original and returns its path if it is still unissued, and after
// originalRetryWindow returns the path of a copy.
func (s *Service) IssueReceiptFile(ctx context.Context, actor auth.Actor, paymentID uuid.UUID) (api.ReceiptFile, error) {
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.ReceiptFile, error) {
		document, err := loadDocument(ctx, tx.Queries, actor.Business.ID, paymentID)
		if err != nil {
			return api.ReceiptFile{}, err
		}
		isOriginal, err := issueOriginal(ctx, tx, actor.Business.ID, paymentID, issuedAsFile)
		if err == nil && isOriginal {
			err = s.storeOriginal(ctx, tx, document)
		}
		if err != nil {
			return api.ReceiptFile{}, err
		}
		key, err := tx.GetRecentReceiptFileKey(ctx, store.GetRecentReceiptFileKeyParams{
			BusinessID: actor.Business.ID, PaymentID: paymentID, CreatedAfter: tx.Now.Add(-originalRetryWindow),
		})
		if database.IsNotFound(err) {
			return api.ReceiptFile{Path: fmt.Sprintf("/payments/%s/receipt.pdf", paymentID)}, nil
		}
		return api.ReceiptFile{Path: "/media/" + key, IsOriginal: true}, err
	})
}

func (s *Service) RenderReceiptCopy(ctx context.Context, actor auth.Actor, paymentID uuid.UUID) ([]byte, error) {
	document, err := loadDocument(ctx, s.db.Queries, actor.Business.ID, paymentID)
	if err != nil {
		return nil, err
	}
	return document.renderPDF(false)
}

func (s *Service) GetLinkedReceipt(ctx context.Context, token string) (api.LinkedReceipt, error) {
	document, err := s.loadLinkedDocument(ctx, token)
	if err != nil {
		return api.LinkedReceipt{}, err
	}
	payment := document.payment
	return api.LinkedReceipt{
		Receipt: *payment.Receipt, Date: payment.Date, ClientName: document.ClientName, IsVoided: payment.IsVoided,
		DiscountAgorot: payment.DiscountAgorot, TotalAgorot: payment.TotalAgorot, Tenders: payment.Tenders, ReceivedAgorot: payment.ReceivedAgorot,
		Lines: database.MapRows(payment.Lines, func(line api.PaymentLine) api.LinkedReceiptLine {
			return api.LinkedReceiptLine{Description: document.describeLine(line), Quantity: line.Quantity, AmountAgorot: line.Quantity * line.UnitPriceAgorot}
		}),
	}, nil
}

func (s *Service) RenderLinkedReceipt(ctx context.Context, token string) ([]byte, error) {
	document, err := s.loadLinkedDocument(ctx, token)
	if err != nil {
		return nil, err
	}
	return document.renderPDF(lo.FromPtr(document.OriginalIssuedAs) == issuedAsLink)
}

func (s *Service) storeOriginal(ctx context.Context, tx *database.Tx, document receiptDocument) error {
	content, err := document.renderPDF(true)
	if err != nil {
		return err
	}
	key, err := s.mediaStore.SaveFile(ctx, tx, media.NewFile{BusinessID: document.BusinessID, Kind: media.KindReceipt, Content: content})
	if err != nil {
		return err
	}
	return tx.SetReceiptFile(ctx, store.SetReceiptFileParams{BusinessID: document.BusinessID, PaymentID: document.PaymentID, PdfKey: key})
}

func (s *Service) loadLinkedDocument(ctx context.Context, token string) (receiptDocument, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindReceipt)
	if err != nil {
		return receiptDocument{}, err
	}
	return loadDocument(ctx, s.db.Queries, resolved.Business.ID, resolved.ObjectID)
}

func loadDocument(ctx context.Context, queries *store.Queries, businessID, paymentID uuid.UUID) (receiptDocument, error) {
	receipt, err := getReceipt(ctx, queries, businessID, paymentID)
	if err != nil {
		return receiptDocument{}, err
	}
	payment, err := getPayment(ctx, queries, businessID, paymentID)
	document := receiptDocument{Receipt: receipt, payment: payment.toAPIPayment()}
	if err != nil || payment.RefundedPaymentID == nil {
		return document, err
	}
	refunded, err := getReceipt(ctx, queries, businessID, *payment.RefundedPaymentID)
	document.refundedReceipt = &refunded
	return document, err
}
