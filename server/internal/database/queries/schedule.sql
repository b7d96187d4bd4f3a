-- name: ListBookableStaff :many
SELECT * FROM staff_members WHERE business_id = $1 AND is_active AND is_bookable ORDER BY sort_index;

-- name: ListDateHours :many
SELECT * FROM date_hours WHERE business_id = $1 AND date >= @first_date AND date <= @last_date ORDER BY date;

-- name: UpsertDateHours :one
INSERT INTO date_hours (business_id, staff_id, date, start_minute, end_minute) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (business_id, date, (coalesce(staff_id, business_id)))
DO UPDATE SET start_minute = $4, end_minute = $5
RETURNING *;

-- name: DeleteDateHours :one
DELETE FROM date_hours WHERE business_id = $1 AND id = $2 RETURNING *;

-- name: ListTimeOff :many
SELECT * FROM time_off
WHERE business_id = $1 AND ends_at > @range_start AND starts_at < @range_end
ORDER BY starts_at;

-- name: CreateTimeOff :one
INSERT INTO time_off (business_id, staff_id, starts_at, ends_at, reason) VALUES ($1, $2, $3, $4, $5) RETURNING *;

-- name: DeleteTimeOff :one
DELETE FROM time_off WHERE business_id = $1 AND id = $2 RETURNING *;

-- name: ListBusyItems :many
-- An item with its buffer lasts at most 14 hours.
SELECT staff_id, starts_at, duration_minutes, buffer_minutes, processing_offset_minutes, processing_minutes
FROM appointment_items
WHERE business_id = $1 AND status <> 'cancelled'
    AND (appointment_id = ANY(sqlc.arg(excluded_appointment_ids)::uuid[])) IS NOT TRUE
    AND starts_at > sqlc.arg(range_start)::timestamptz - interval '14 hours'
    AND starts_at < @range_end
ORDER BY starts_at;
