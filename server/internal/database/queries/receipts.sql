-- name: GetPaymentSettings :one
SELECT * FROM payment_settings WHERE business_id = $1;

-- name: UpsertPaymentSettings :exec
INSERT INTO payment_settings (
    business_id, dealer_type, tax_id, vat_basis_points, first_receipt_number, bit_phone, bit_link,
    paybox_phone, paybox_link, bank_details)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (business_id) DO UPDATE SET
    dealer_type = $2, tax_id = $3, vat_basis_points = $4, first_receipt_number = $5, bit_phone = $6,
    bit_link = $7, paybox_phone = $8, paybox_link = $9, bank_details = $10;

-- name: GetLastReceiptNumber :one
SELECT coalesce(max(number), 0)::int FROM receipts WHERE business_id = $1;

-- name: GetReceiptClient :one
-- Includes a deleted client, who can still be owed a refund.
SELECT name, language FROM clients WHERE business_id = $1 AND id = $2;

-- name: CreateReceipt :exec
INSERT INTO receipts (
    payment_id, business_id, number, document_type, language, business_name, business_address,
    business_phone, tax_id, client_name, vat_basis_points, vat_agorot)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: GetReceipt :one
SELECT * FROM receipts WHERE business_id = $1 AND payment_id = $2;

-- name: IssueOriginalReceipt :execrows
UPDATE receipts SET original_issued_as = @issued_as::text
WHERE business_id = $1 AND payment_id = $2 AND original_issued_as IS NULL;

-- name: SetReceiptFile :exec
UPDATE receipts SET pdf_key = @pdf_key::text WHERE business_id = $1 AND payment_id = $2;

-- name: GetRecentReceiptFileKey :one
SELECT media_files.key FROM receipts JOIN media_files ON media_files.key = receipts.pdf_key
WHERE receipts.business_id = $1 AND payment_id = $2 AND media_files.created_at > @created_after;
