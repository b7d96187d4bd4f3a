-- name: LockCalendar :exec
SELECT pg_advisory_xact_lock(uuid_hash_extended(@business_id::uuid, 0));

-- name: GetAppointmentDetails :many
SELECT * FROM appointment_details WHERE business_id = $1 AND id = $2 ORDER BY item_starts_at;

-- name: ListAppointmentDetailsInRange :many
-- The scalar subquery and the && (ends_at > range_start) make the row estimate independent of the range, so
-- PostgreSQL reuses one generic plan instead of planning the view's joins on each call.
SELECT * FROM appointment_details
WHERE business_id = $1 AND status <> 'cancelled'
    AND starts_at > (SELECT sqlc.arg(range_start)::timestamptz - interval '24 hours') AND starts_at < @range_end
    AND tstzrange(starts_at, ends_at) && tstzrange(sqlc.arg(range_start)::timestamptz, NULL)
ORDER BY starts_at, id, item_starts_at;

-- name: ListUsualItems :many
SELECT service_id, staff_id FROM appointment_items
WHERE appointment_id = (
    SELECT appointments.id FROM appointments
    WHERE appointments.business_id = $1 AND client_id = $2 AND appointments.status <> 'cancelled'
        AND (sqlc.narg(staff_id)::uuid IS NULL OR EXISTS (
            SELECT FROM appointment_items AS own_items
            WHERE own_items.appointment_id = appointments.id AND own_items.staff_id = sqlc.narg(staff_id)))
    ORDER BY appointments.starts_at DESC
    LIMIT 1)
ORDER BY appointment_items.starts_at;

-- name: CreateAppointment :one
INSERT INTO appointments (
    business_id, client_id, starts_at, ends_at, status, source, note, series_id, series_index,
    deposit_status, deposit_agorot, hold_expires_at, created_at, scheduled_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $13)
RETURNING id;

-- name: CreateAppointmentItem :exec
INSERT INTO appointment_items (
    business_id, appointment_id, status, service_id, staff_id, starts_at, duration_minutes,
    buffer_minutes, processing_offset_minutes, processing_minutes, price_agorot, occupied_intervals)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: DeleteAppointmentItems :exec
DELETE FROM appointment_items WHERE business_id = $1 AND appointment_id = $2;

-- name: UpdateAppointment :exec
UPDATE appointments SET
    version = version + 1,
    scheduled_at = CASE WHEN starts_at = @starts_at THEN scheduled_at ELSE @now::timestamptz END,
    confirmed_at = CASE WHEN starts_at = @starts_at THEN confirmed_at END,
    starts_at = @starts_at, ends_at = @ends_at, status = @status, note = @note, deposit_agorot = @deposit_agorot
WHERE business_id = @business_id AND id = @id;

-- name: UpdateAppointmentStatus :exec
UPDATE appointments SET
    version = version + 1,
    status = @status,
    confirmed_at = CASE WHEN sqlc.arg(status) = 'confirmed' THEN sqlc.arg(now)::timestamptz
        WHEN sqlc.arg(status) <> 'booked' THEN confirmed_at END,
    cancelled_at = CASE WHEN sqlc.arg(status) = 'cancelled' THEN sqlc.arg(now)::timestamptz END,
    cancellation_reason = sqlc.narg(cancellation_reason),
    deposit_status = @deposit_status,
    hold_expires_at = sqlc.narg(hold_expires_at)
WHERE business_id = @business_id AND id = @id;

-- name: ListExpiredHolds :many
SELECT id, business_id FROM appointments WHERE status = 'requested' AND hold_expires_at <= @now::timestamptz;

-- name: CountUpcomingOnlineBookings :one
SELECT count(*) FROM clients JOIN appointments ON appointments.client_id = clients.id
WHERE clients.business_id = $1 AND clients.phone = $2
    AND appointments.starts_at > @now AND appointments.source = 'online' AND appointments.status <> 'cancelled';
