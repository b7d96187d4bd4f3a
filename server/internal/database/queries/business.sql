-- name: CreateBusiness :one
INSERT INTO businesses (name, slug, kind, time_zone, language, phone, address, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING *;

-- name: GetBusiness :one
SELECT * FROM businesses WHERE id = $1;

-- name: LockBusiness :exec
SELECT FROM businesses WHERE id = $1 FOR NO KEY UPDATE;

-- name: GetBusinessBySlug :one
SELECT * FROM businesses WHERE slug = lower(@slug::text) AND closed_at IS NULL;

-- name: ListSlugsWithPrefix :many
SELECT slug FROM businesses WHERE starts_with(slug, @prefix::text);

-- name: UpdateBusinessProfile :one
UPDATE businesses SET name = $2, slug = $3, time_zone = $4, language = $5, phone = $6, address = $7
WHERE id = $1
RETURNING *;

-- name: UpdateBookingRules :one
UPDATE businesses SET min_lead_minutes = $2, max_advance_days = $3, cancel_window_hours = $4
WHERE id = $1
RETURNING *;

-- name: UpdateSetupStep :one
UPDATE businesses SET setup_step = $2 WHERE id = $1 RETURNING *;

-- name: ListWorkingHours :many
SELECT * FROM working_hours WHERE business_id = $1 ORDER BY weekday, is_break, start_minute;

-- name: DeleteWorkingHours :exec
DELETE FROM working_hours WHERE business_id = $1 AND staff_id IS NOT DISTINCT FROM sqlc.narg(staff_id);

-- name: CreateWorkingHours :copyfrom
INSERT INTO working_hours (business_id, staff_id, weekday, is_break, start_minute, end_minute)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: GetLogoKeyForUpdate :one
SELECT logo_key FROM businesses WHERE id = $1 FOR NO KEY UPDATE;

-- name: UpdateLogoKey :one
UPDATE businesses SET logo_key = $2 WHERE id = $1 RETURNING *;
