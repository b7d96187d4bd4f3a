-- name: ListRecentActivity :many
SELECT activity.occurred_at::timestamptz AS occurred_at, sqlc.embed(appointment_details)
FROM (
    SELECT event.id, coalesce(event.cancelled_at, event.created_at) AS occurred_at
    FROM appointments AS event
    WHERE event.business_id = @business_id
        AND (event.source = 'online' AND event.created_at >= @since AND event.status <> 'cancelled'
            OR event.cancellation_reason = 'client' AND event.cancelled_at >= @since)
        -- Occurrences of a series that were cancelled together are one event.
        AND NOT EXISTS (
            SELECT FROM appointments AS earlier
            WHERE earlier.series_id = event.series_id AND earlier.series_index < event.series_index
                AND earlier.cancelled_at = event.cancelled_at)
        AND (sqlc.narg(staff_id)::uuid IS NULL OR sqlc.narg(staff_id) IN (
            SELECT items.staff_id FROM appointment_items AS items WHERE items.appointment_id = event.id))
    ORDER BY occurred_at DESC, event.id
    LIMIT @row_limit::int
) AS activity
JOIN appointment_details ON appointment_details.id = activity.id
ORDER BY activity.occurred_at DESC, appointment_details.id, appointment_details.item_starts_at;

-- name: GetWaitlistRefills :one
SELECT count(DISTINCT offers.id) AS booking_count, coalesce(sum(items.price_agorot), 0)::bigint AS value_agorot
FROM waitlist_offers AS offers
JOIN appointment_items AS items ON items.appointment_id = offers.appointment_id
WHERE offers.business_id = $1 AND offers.status = 'accepted' AND offers.ended_at >= @since::timestamptz
    AND items.status NOT IN ('cancelled', 'no_show');

-- name: GetOnboardingProgress :one
SELECT
    EXISTS (SELECT FROM clients WHERE clients.business_id = $1 AND deleted_at IS NULL) AS has_client,
    EXISTS (SELECT FROM appointments WHERE appointments.business_id = $1) AS has_appointment,
    EXISTS (SELECT FROM appointments WHERE appointments.business_id = $1 AND source = 'online') AS has_online_booking;

-- name: ListDueClients :many
-- Reads visits from the latest backwards, so it stops at row_limit instead of aggregating every client.
-- The per-client work is outside the ordered subquery, so that it follows any sort that the planner adds.
-- A client whose last visit was two simultaneous appointments has two rows: DISTINCT would force a full sort.
SELECT clients.id, clients.name, (clients.marketing_opt_in AND clients.phone IS NOT NULL)::boolean AS accepts_marketing,
    visit.starts_at AS last_visit_at, usual.interval_days::int AS interval_days,
    EXISTS (
        SELECT FROM messages
        WHERE messages.client_id = clients.id AND messages.type = 'rebooking' AND messages.status NOT IN ('failed', 'skipped')
            AND messages.created_at > visit.starts_at) AS is_link_sent
FROM (
    SELECT appointments.client_id, appointments.starts_at
    FROM appointments
    WHERE appointments.business_id = @business_id AND appointments.status NOT IN ('cancelled', 'no_show')
        AND appointments.starts_at >= @range_start AND appointments.starts_at < @range_end
        AND (sqlc.narg(client_id)::uuid IS NULL OR appointments.client_id = sqlc.narg(client_id))
        AND (sqlc.narg(staff_id)::uuid IS NULL OR sqlc.narg(staff_id) IN (
            SELECT items.staff_id FROM appointment_items AS items WHERE items.appointment_id = appointments.id))
    ORDER BY appointments.starts_at DESC
) AS visit
CROSS JOIN LATERAL (
    SELECT sqlc.arg(today)::date - (visit.starts_at AT TIME ZONE sqlc.arg(time_zone)::text)::date AS absence_days,
        ARRAY(
            SELECT history.starts_at FROM appointments AS history
            WHERE history.client_id = visit.client_id AND history.status NOT IN ('cancelled', 'no_show')
            ORDER BY history.starts_at DESC
            LIMIT 6) AS start_times
    -- OFFSET prevents inlining, which would evaluate these columns again at each reference.
    OFFSET 0
) AS recent
CROSS JOIN LATERAL (SELECT make_interval(days => absence_days + 1) AS long_gap) AS threshold
CROSS JOIN LATERAL (
    SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY gaps.day_count) AS interval_days
    FROM (
        SELECT (unnest(start_times) AT TIME ZONE sqlc.arg(time_zone)::text)::date
            - (unnest(start_times[2:]) AT TIME ZONE sqlc.arg(time_zone)::text)::date AS day_count
    ) AS gaps
    WHERE gaps.day_count > 0
) AS usual
JOIN clients ON clients.id = visit.client_id
WHERE visit.starts_at = start_times[1] AND clients.deleted_at IS NULL AND NOT clients.is_blocked
    AND absence_days > usual.interval_days AND absence_days <= 3 * usual.interval_days
    -- A prefilter that saves most median computations: if three of the five gaps exceed the absence, so
    -- does their median. The extra day in long_gap covers the time of day and daylight saving time.
    AND cardinality(array_positions(ARRAY[
        start_times[1] - start_times[2] > long_gap, start_times[2] - start_times[3] > long_gap,
        start_times[3] - start_times[4] > long_gap, start_times[4] - start_times[5] > long_gap,
        start_times[5] - start_times[6] > long_gap], true)) < 3
ORDER BY visit.starts_at DESC
LIMIT @row_limit::int;
