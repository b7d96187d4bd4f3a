-- name: CreatePayment :exec
INSERT INTO payments (
    id, business_id, kind, client_id, appointment_id, refunded_payment_id, discount_percent, discount_agorot,
    total_agorot, received_agorot, paid_on, created_by_staff_id, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13);

-- name: CreatePaymentLine :exec
INSERT INTO payment_lines (
    payment_id, sort_index, business_id, paid_on, kind, description, staff_id, service_id, quantity,
    unit_price_agorot, discount_agorot, received_agorot, punch_card_id, punch_card_visit)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14);

-- name: CreatePaymentTender :exec
INSERT INTO payment_tenders (
    payment_id, sort_index, business_id, paid_on, method, reference, amount_agorot, received_agorot)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: MarkPaymentVoided :exec
UPDATE payments SET voided_at = @now::timestamptz WHERE business_id = $1 AND id = $2;

-- name: ListPaymentsByID :many
SELECT sqlc.embed(payments), clients.name AS client_name,
    (clients.phone IS NOT NULL AND clients.deleted_at IS NULL)::boolean AS is_client_reachable,
    receipts.number AS receipt_number, receipts.document_type, receipts.vat_basis_points, receipts.vat_agorot
FROM payments
LEFT JOIN clients ON clients.id = payments.client_id
LEFT JOIN receipts ON receipts.payment_id = payments.id
WHERE payments.business_id = $1 AND payments.id = ANY(@payment_ids::uuid[])
ORDER BY payments.paid_on DESC, payments.sort_index DESC;

-- name: ListPaymentLines :many
SELECT * FROM payment_lines WHERE business_id = $1 AND payment_id = ANY(@payment_ids::uuid[]) ORDER BY sort_index;

-- name: ListPaymentTenders :many
SELECT * FROM payment_tenders WHERE business_id = $1 AND payment_id = ANY(@payment_ids::uuid[]) ORDER BY sort_index;

-- name: ListPaymentIDs :many
SELECT id FROM payments
WHERE payments.business_id = @business_id AND paid_on BETWEEN @first_date::date AND @last_date::date
    AND (sqlc.narg(cursor)::uuid IS NULL OR (paid_on, sort_index) < (
        SELECT previous.paid_on, previous.sort_index FROM payments AS previous
        WHERE previous.business_id = @business_id AND previous.id = sqlc.narg(cursor)))
ORDER BY paid_on DESC, sort_index DESC
LIMIT @row_limit::int;

-- name: SearchPaymentIDs :many
-- Starts from the matches, so that its cost does not grow with the date range.
SELECT id FROM payments
WHERE payments.business_id = @business_id AND payments.paid_on BETWEEN @first_date::date AND @last_date::date
    AND payments.id = ANY(ARRAY(
        SELECT named.id FROM clients JOIN payments AS named ON named.client_id = clients.id
        WHERE clients.business_id = @business_id AND strpos(lower(clients.name), lower(@search::text)) > 0
        UNION ALL
        SELECT receipts.payment_id FROM receipts
        WHERE receipts.business_id = @business_id AND receipts.number = @receipt_number::bigint
        UNION ALL
        SELECT tenders.payment_id FROM payment_tenders AS tenders
        WHERE tenders.business_id = @business_id AND tenders.reference = @search::text AND tenders.reference <> ''))
    AND (sqlc.narg(cursor)::uuid IS NULL OR (payments.paid_on, payments.sort_index) < (
        SELECT previous.paid_on, previous.sort_index FROM payments AS previous
        WHERE previous.business_id = @business_id AND previous.id = sqlc.narg(cursor)))
ORDER BY payments.paid_on DESC, payments.sort_index DESC
LIMIT @row_limit::int;

-- name: ListAppointmentPaymentIDs :many
SELECT id FROM payments
WHERE business_id = $1 AND appointment_id = @appointment_id::uuid AND kind <> 'refund' AND voided_at IS NULL;

-- name: ListMethodTotals :many
SELECT method, sum(received_agorot)::bigint AS received_agorot FROM payment_tenders
WHERE business_id = $1 AND paid_on BETWEEN @first_date::date AND @last_date::date AND method <> 'deposit_credit'
GROUP BY method
ORDER BY 2 DESC, method;

-- name: ListSaleItems :many
-- A product has the nil UUID as its service, and a package that never expires has 0 validity_months.
SELECT 'punch_card'::text AS kind, packages.id, packages.name, service_id, visit_count,
    coalesce(validity_months, 0)::int AS validity_months
FROM punch_card_packages AS packages WHERE packages.business_id = $1 AND packages.id = ANY(@item_ids::uuid[])
UNION ALL
SELECT 'service', services.id, services.name, services.id, 0, 0
FROM services WHERE services.business_id = $1 AND services.id = ANY(@item_ids::uuid[])
UNION ALL
SELECT 'product', products.id, products.name, '00000000-0000-0000-0000-000000000000', 0, 0
FROM products WHERE products.business_id = $1 AND products.id = ANY(@item_ids::uuid[]);
