-- name: CreateSeries :one
INSERT INTO recurrence_series (
    business_id, client_id, anchor_date, start_minute, interval_weeks, occurrence_count, items, note, next_index)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 1)
RETURNING *;

-- name: GetSeries :one
SELECT * FROM recurrence_series WHERE business_id = $1 AND id = $2;

-- name: SetFirstOccurrence :exec
UPDATE appointments SET series_id = @series_id::uuid, series_index = 0 WHERE business_id = @business_id AND id = @id;

-- name: UpdateSeriesTemplate :exec
UPDATE recurrence_series SET anchor_date = $3, start_minute = $4, items = $5, note = $6
WHERE business_id = $1 AND id = $2;

-- name: UpdateSeriesNextIndex :exec
UPDATE recurrence_series SET next_index = $3 WHERE business_id = $1 AND id = $2;

-- name: EndSeries :exec
WITH deleted_skips AS (
    DELETE FROM skipped_occurrences
    WHERE skipped_occurrences.business_id = $1 AND series_id = $2 AND date >= @first_removed_date
)
UPDATE recurrence_series SET occurrence_count = @occurrence_count::int
WHERE recurrence_series.business_id = $1 AND recurrence_series.id = $2;

-- name: MarkOccurrencesReplaced :exec
UPDATE appointments SET is_replaced = true WHERE business_id = $1 AND id = ANY(@ids::uuid[]);

-- name: EndClientSeries :exec
UPDATE recurrence_series SET occurrence_count = least(occurrence_count, next_index)
WHERE business_id = $1 AND client_id = $2;

-- name: ListFollowingOccurrenceDetails :many
SELECT * FROM appointment_details
WHERE business_id = $1 AND series_id = $2 AND series_index > $3 AND status IN ('requested', 'booked', 'confirmed')
ORDER BY series_index, item_starts_at;

-- name: ListUpcomingClientAppointmentDetails :many
SELECT * FROM appointment_details
WHERE business_id = $1 AND client_id = $2 AND starts_at > @now AND status IN ('requested', 'booked', 'confirmed')
ORDER BY starts_at, id, item_starts_at;

-- name: ListSeriesToExtend :many
SELECT recurrence_series.id, business_id
FROM recurrence_series JOIN businesses ON businesses.id = business_id
WHERE (occurrence_count IS NULL OR next_index < occurrence_count)
    AND anchor_date + next_index * interval_weeks * 7
        <= (sqlc.arg(now)::timestamptz AT TIME ZONE time_zone)::date + sqlc.arg(horizon_days)::int;

-- name: CreateSkippedOccurrence :exec
INSERT INTO skipped_occurrences (business_id, series_id, date, reason, created_at) VALUES ($1, $2, $3, $4, $5);

-- name: ListSkippedOccurrences :many
-- Omits an occurrence that has a substitute: a single appointment, scheduled since the skip, that is on
-- its date, or is for a service of the series and less than half an interval away.
SELECT skipped.id, skipped.date, skipped.reason, series.client_id, clients.name AS client_name
FROM skipped_occurrences AS skipped
JOIN recurrence_series AS series ON series.id = skipped.series_id
JOIN clients ON clients.id = series.client_id
WHERE skipped.business_id = $1 AND skipped.date >= @today AND clients.deleted_at IS NULL
    AND (sqlc.narg(staff_id)::uuid IS NULL
        OR series.items @> jsonb_build_array(jsonb_build_object('staffId', sqlc.narg(staff_id)::uuid)))
    AND NOT EXISTS (
        SELECT FROM appointments AS substitute
        JOIN appointment_items AS items ON items.appointment_id = substitute.id
        CROSS JOIN LATERAL (
            SELECT abs((substitute.starts_at AT TIME ZONE sqlc.arg(time_zone)::text)::date - skipped.date) AS day_count
        ) AS distance
        WHERE substitute.client_id = series.client_id AND substitute.series_id IS NULL
            AND substitute.status <> 'cancelled' AND substitute.scheduled_at >= skipped.created_at
            AND (distance.day_count = 0 OR (2 * distance.day_count < 7 * series.interval_weeks
                AND series.items @> jsonb_build_array(jsonb_build_object('serviceId', items.service_id)))))
ORDER BY skipped.date
LIMIT 100;

-- name: DeleteSkippedOccurrence :exec
DELETE FROM skipped_occurrences WHERE business_id = $1 AND id = $2;
