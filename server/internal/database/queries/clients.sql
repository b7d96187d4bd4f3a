-- name: CreateClient :one
INSERT INTO clients (
    business_id, name, phone, birthday, language, marketing_opt_in, created_by_staff_id, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING *;

-- name: GetClient :one
SELECT * FROM clients WHERE business_id = $1 AND id = $2 AND deleted_at IS NULL;

-- name: ListClientsByPhone :many
SELECT * FROM clients
WHERE business_id = $1 AND phone = @phone::text AND deleted_at IS NULL
ORDER BY created_at, name;

-- name: ListClients :many
SELECT * FROM clients
WHERE clients.business_id = @business_id AND deleted_at IS NULL
    AND strpos(lower(name), lower(@search::text)) > 0
    AND (sqlc.narg(cursor)::uuid IS NULL OR (name, id) > (
        SELECT previous.name, previous.id FROM clients AS previous
        WHERE previous.business_id = @business_id AND previous.id = sqlc.narg(cursor)))
    AND (sqlc.narg(staff_id)::uuid IS NULL OR created_by_staff_id = sqlc.narg(staff_id) OR EXISTS (
        SELECT FROM appointments JOIN appointment_items ON appointment_id = appointments.id
        WHERE client_id = clients.id AND appointment_items.staff_id = sqlc.narg(staff_id)))
ORDER BY name, id
LIMIT @row_limit::int;

-- name: OptClientInToMarketing :exec
UPDATE clients SET marketing_opt_in = true WHERE business_id = $1 AND id = $2;
