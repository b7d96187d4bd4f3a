-- name: ListBusinessesWithDueReminders :many
-- The scalar subquery keeps the plan at one index probe per business.
SELECT * FROM businesses
WHERE (
    SELECT true FROM appointments
    WHERE appointments.business_id = businesses.id
        AND status IN ('booked', 'confirmed') AND reminded_scheduled_at IS DISTINCT FROM scheduled_at
        AND starts_at > sqlc.arg(now)::timestamptz
        AND starts_at <= sqlc.arg(now)::timestamptz + businesses.reminder_hours * interval '1 hour'
        AND get_reminder_time(starts_at, scheduled_at, businesses.reminder_hours) <= sqlc.arg(now)::timestamptz
    LIMIT 1);

-- name: ClaimDueReminders :many
UPDATE appointments SET reminded_scheduled_at = scheduled_at
WHERE business_id = @business_id
    AND status IN ('booked', 'confirmed') AND reminded_scheduled_at IS DISTINCT FROM scheduled_at
    AND starts_at > sqlc.arg(now)::timestamptz
    AND get_reminder_time(starts_at, scheduled_at, sqlc.arg(reminder_hours)::int) <= sqlc.arg(now)::timestamptz
RETURNING id, client_id, scheduled_at;

-- name: ListBusinessesWithDueGreetings :many
SELECT * FROM businesses WHERE birthday_on AND next_greeting_at <= @now;

-- name: UpdateNextGreetingTime :exec
UPDATE businesses SET next_greeting_at = $2 WHERE id = $1;

-- name: ListGreetedClientIDs :many
SELECT id FROM clients
WHERE business_id = $1 AND deleted_at IS NULL AND marketing_opt_in
    AND extract(month FROM birthday) = sqlc.arg(month)::int
    AND extract(day FROM birthday) BETWEEN sqlc.arg(first_day)::int AND sqlc.arg(last_day)::int;
