-- name: ListServices :many
SELECT * FROM services WHERE business_id = $1 ORDER BY sort_index;

-- name: LockService :one
SELECT id FROM services WHERE business_id = $1 AND id = $2 FOR NO KEY UPDATE;

-- name: UpsertService :one
INSERT INTO services (
    business_id, id, name, category, duration_minutes, buffer_minutes, processing_offset_minutes,
    processing_minutes, price_agorot, deposit_agorot, requires_health_form, is_for_all_staff)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
ON CONFLICT (business_id, id) DO UPDATE SET
    name = $3, category = $4, duration_minutes = $5, buffer_minutes = $6, processing_offset_minutes = $7,
    processing_minutes = $8, price_agorot = $9, deposit_agorot = $10, requires_health_form = $11,
    is_for_all_staff = $12, is_archived = false
RETURNING *;

-- name: DeleteService :one
DELETE FROM services WHERE business_id = $1 AND id = $2 RETURNING id;

-- name: ArchiveService :exec
UPDATE services SET is_archived = true WHERE business_id = $1 AND id = $2;

-- name: ListServiceStaff :many
SELECT * FROM service_staff WHERE business_id = $1;

-- name: DeleteServiceStaff :exec
DELETE FROM service_staff WHERE business_id = $1 AND service_id = $2;

-- name: CreateServiceStaff :copyfrom
INSERT INTO service_staff (business_id, service_id, staff_id, price_agorot, duration_minutes)
VALUES ($1, $2, $3, $4, $5);
