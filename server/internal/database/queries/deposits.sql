-- name: UpdateAppointmentDeposit :exec
UPDATE appointments SET version = version + 1, deposit_status = $3, deposit_agorot = $4
WHERE business_id = $1 AND id = $2;

-- name: CreateDepositClaim :exec
INSERT INTO deposit_claims (business_id, appointment_id, claimed_at) VALUES ($1, $2, $3);

-- name: DeleteDepositClaim :exec
DELETE FROM deposit_claims WHERE business_id = $1 AND appointment_id = $2;

-- name: HasDepositClaim :one
SELECT EXISTS (SELECT FROM deposit_claims WHERE business_id = $1 AND appointment_id = $2);

-- name: HasClaimedHold :one
SELECT EXISTS (
    SELECT FROM deposit_claims
    JOIN appointments ON appointments.id = deposit_claims.appointment_id
    JOIN clients ON clients.id = appointments.client_id
    WHERE deposit_claims.business_id = $1 AND appointments.status = 'requested' AND clients.phone = $2);

-- name: ListDepositTasks :many
SELECT appointments.id, appointments.status, appointments.starts_at, appointments.deposit_status,
    appointments.deposit_agorot, appointments.client_id, clients.name AS client_name, clients.phone AS client_phone
FROM appointments JOIN clients ON clients.id = appointments.client_id
WHERE appointments.id = ANY(ARRAY(
    SELECT appointment_id FROM deposit_claims WHERE deposit_claims.business_id = $1
    UNION ALL
    SELECT due.id FROM appointments AS due WHERE due.business_id = $1 AND due.deposit_status = 'refund_due'))
ORDER BY appointments.starts_at, appointments.id
LIMIT 200;
