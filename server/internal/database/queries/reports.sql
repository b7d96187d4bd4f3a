-- name: SumRevenueByDimension :many
-- One statement reads one snapshot, so a concurrent sale cannot make the breakdowns disagree.
WITH line_totals AS (
    SELECT staff_id, service_id, sum(received_agorot) AS received_agorot FROM payment_lines
    WHERE payment_lines.business_id = @business_id
        AND payment_lines.paid_on >= @first_date AND payment_lines.paid_on <= @last_date
    GROUP BY staff_id, service_id
)
SELECT 'day'::text AS dimension, to_char(paid_on, 'YYYY-MM-DD')::text AS label, sum(payments.received_agorot)::bigint AS received_agorot
FROM payments
WHERE payments.business_id = @business_id AND payments.paid_on >= @first_date AND payments.paid_on <= @last_date
GROUP BY paid_on
UNION ALL
SELECT 'method', method, sum(payment_tenders.received_agorot)::bigint FROM payment_tenders
WHERE payment_tenders.business_id = @business_id AND method <> 'deposit_credit'
    AND payment_tenders.paid_on >= @first_date AND payment_tenders.paid_on <= @last_date
GROUP BY method
UNION ALL
SELECT 'staff', staff_members.name, sum(line_totals.received_agorot)::bigint
FROM line_totals JOIN staff_members ON staff_members.id = line_totals.staff_id
GROUP BY staff_members.id
UNION ALL
SELECT 'service', coalesce(services.name, @products_label::text), sum(line_totals.received_agorot)::bigint
FROM line_totals LEFT JOIN services ON services.id = line_totals.service_id
GROUP BY services.id
ORDER BY 3 DESC, 2;

-- name: SumPeriodRevenue :one
SELECT coalesce(sum(received_agorot), 0)::bigint FROM payments
WHERE business_id = $1 AND paid_on >= @first_date AND paid_on <= @last_date;

-- name: CountAppointmentsByStatus :many
SELECT status, count(*) FROM appointments
WHERE business_id = $1 AND starts_at >= @range_start AND starts_at < @range_end
    AND cancellation_reason IS DISTINCT FROM 'hold_expired' AND NOT is_replaced
GROUP BY status
ORDER BY count(*) DESC, status;

-- name: CountVisitingClients :one
-- The ordered LIMIT reads one index entry per client, however long the business's history is.
SELECT count(*) AS client_count, count(earlier_visit.starts_at) AS returning_client_count
FROM (
    SELECT DISTINCT client_id FROM appointments
    WHERE appointments.business_id = $1 AND appointments.starts_at >= @range_start AND appointments.starts_at < @range_end
        AND (status IN ('arrived', 'completed') OR (status IN ('booked', 'confirmed') AND appointments.starts_at <= @now))
) AS visiting_clients
LEFT JOIN LATERAL (
    SELECT earlier.starts_at FROM appointments AS earlier
    WHERE earlier.client_id = visiting_clients.client_id AND earlier.starts_at < @range_start
        AND earlier.status NOT IN ('cancelled', 'no_show')
    ORDER BY earlier.starts_at
    LIMIT 1
) AS earlier_visit ON true;

-- name: ListPaymentsForExport :many
SELECT payments.paid_on, payments.received_agorot, payments.voided_at,
    receipts.number, receipts.document_type, receipts.client_name, receipts.vat_agorot,
    coalesce(refunded_receipts.number, 0)::int AS refunded_number,
    ARRAY(
        SELECT description FROM payment_lines
        WHERE payment_lines.payment_id = payments.id AND payment_lines.kind <> 'deposit_credit'
        ORDER BY payment_lines.sort_index)::text[] AS descriptions,
    tenders.method, tenders.reference, tenders.received_agorot AS tender_agorot
FROM payments
JOIN receipts ON receipts.payment_id = payments.id
JOIN payment_tenders AS tenders ON tenders.payment_id = payments.id
LEFT JOIN receipts AS refunded_receipts ON refunded_receipts.payment_id = payments.refunded_payment_id
WHERE payments.business_id = $1 AND payments.paid_on >= @first_date AND payments.paid_on <= @last_date
ORDER BY receipts.number, tenders.sort_index;
