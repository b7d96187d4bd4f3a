-- name: CreatePunchCard :exec
INSERT INTO punch_cards (id, business_id, client_id, service_id, payment_id, name, total_visits, expires_on)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: ListPunchCards :many
SELECT * FROM punch_cards WHERE business_id = $1 AND client_id = $2 ORDER BY sort_index DESC LIMIT 100;

-- name: ListPunchCardVisits :many
SELECT lines.punch_card_id, lines.payment_id, lines.paid_on
FROM payment_lines AS lines JOIN payments ON payments.id = lines.payment_id
WHERE lines.business_id = $1 AND lines.punch_card_id = ANY(@card_ids::uuid[]) AND payments.voided_at IS NULL
ORDER BY payments.sort_index;

-- name: AddPunchCardVisits :exec
UPDATE punch_cards SET used_visits = used_visits + @visit_count::int WHERE business_id = $1 AND id = $2;

-- name: VoidPunchCards :exec
UPDATE punch_cards SET is_voided = true WHERE business_id = $1 AND payment_id = $2;
