-- name: GetClientTotals :one
SELECT counts.visit_count, counts.no_show_count, counts.upcoming_count,
    last_visit.starts_at AS last_visit_at, latest_form.signed_at, latest_form.health_alerts,
    (SELECT coalesce(sum(received_agorot), 0) FROM payments WHERE payments.client_id = @client_id::uuid)::bigint
        AS spent_agorot
FROM (
    SELECT count(*) FILTER (WHERE status = 'completed') AS visit_count,
        count(*) FILTER (WHERE status = 'no_show') AS no_show_count,
        count(*) FILTER (WHERE status IN ('requested', 'booked', 'confirmed') AND starts_at > @now::timestamptz)
            AS upcoming_count
    FROM appointments WHERE appointments.business_id = @business_id AND appointments.client_id = @client_id::uuid
) AS counts
LEFT JOIN appointments AS last_visit ON last_visit.id = (
    SELECT id FROM appointments WHERE client_id = @client_id::uuid AND status = 'completed'
    ORDER BY starts_at DESC LIMIT 1)
LEFT JOIN signed_forms AS latest_form ON latest_form.id = (
    SELECT id FROM signed_forms WHERE client_id = @client_id::uuid ORDER BY sort_index DESC LIMIT 1);

-- name: ListClientHistory :many
SELECT appointments.id, sale.total_agorot,
    ARRAY(SELECT method FROM payment_tenders WHERE payment_id = sale.id ORDER BY sort_index)::text[] AS methods,
    coalesce((SELECT max(punch_card_visit) FROM payment_lines WHERE payment_id = sale.id), 0)::int
        AS punch_card_visit,
    (SELECT count(*) FROM photos WHERE photos.client_id = appointments.client_id
        AND photos.appointment_id = appointments.id) AS photo_count
FROM appointments
LEFT JOIN payments AS sale ON sale.appointment_id = appointments.id AND sale.kind = 'sale' AND sale.voided_at IS NULL
WHERE appointments.business_id = @business_id AND appointments.client_id = @client_id
    AND cancellation_reason IS DISTINCT FROM 'hold_expired' AND NOT is_replaced
    AND (sqlc.narg(cursor)::uuid IS NULL OR (starts_at, appointments.id) < (
        SELECT previous.starts_at, previous.id FROM appointments AS previous
        WHERE previous.business_id = @business_id AND previous.id = sqlc.narg(cursor)))
    AND (sqlc.narg(staff_id)::uuid IS NULL OR EXISTS (
        SELECT FROM appointment_items
        WHERE appointment_items.appointment_id = appointments.id AND appointment_items.staff_id = sqlc.narg(staff_id)))
ORDER BY starts_at DESC, appointments.id DESC
LIMIT @row_limit::int;

-- name: ListHistoryAppointmentDetails :many
SELECT * FROM appointment_details WHERE business_id = $1 AND id = ANY(@ids::uuid[])
ORDER BY starts_at DESC, id DESC, item_starts_at;

-- name: CreateTreatmentNote :one
-- Inserts nothing if the appointment is another client's.
INSERT INTO treatment_notes (business_id, client_id, appointment_id, author_staff_id, body, created_at)
SELECT @business_id, @client_id, sqlc.narg(appointment_id)::uuid, @author_staff_id, @body, @created_at
WHERE sqlc.narg(appointment_id)::uuid IS NULL OR EXISTS (
    SELECT FROM appointments WHERE appointments.id = sqlc.narg(appointment_id) AND appointments.client_id = @client_id)
RETURNING id;

-- name: GetTreatmentNote :one
SELECT * FROM treatment_notes WHERE business_id = $1 AND id = $2;

-- name: ListTreatmentNotes :many
SELECT notes.id, notes.body, notes.author_staff_id, notes.created_at, authors.name AS author_name,
    notes.appointment_id, labels.starts_at AS appointment_starts_at, labels.service_names
FROM treatment_notes AS notes
JOIN staff_members AS authors ON authors.id = notes.author_staff_id
LEFT JOIN appointment_labels AS labels ON labels.id = notes.appointment_id
WHERE notes.business_id = @business_id AND notes.client_id = @client_id
    AND (sqlc.narg(note_id)::uuid IS NULL OR notes.id = sqlc.narg(note_id))
    AND (sqlc.narg(cursor)::uuid IS NULL OR notes.sort_index < (
        SELECT previous.sort_index FROM treatment_notes AS previous
        WHERE previous.business_id = @business_id AND previous.id = sqlc.narg(cursor)))
ORDER BY notes.sort_index DESC
LIMIT @row_limit::int;

-- name: UpdateTreatmentNote :exec
UPDATE treatment_notes SET body = $3 WHERE business_id = $1 AND id = $2;

-- name: DeleteTreatmentNote :exec
DELETE FROM treatment_notes WHERE business_id = $1 AND id = $2;

-- name: CreatePhoto :one
INSERT INTO photos (business_id, client_id, pair_id, kind, file_key, thumbnail_key, taken_at, appointment_id)
VALUES (@business_id, @client_id, @pair_id, @kind, @file_key, @thumbnail_key, @taken_at, (
    SELECT appointments.id FROM appointments
    WHERE appointments.client_id = @client_id AND status NOT IN ('cancelled', 'no_show')
        AND starts_at >= @day_start AND starts_at < @day_end
    ORDER BY greatest(starts_at - sqlc.arg(taken_at)::timestamptz, sqlc.arg(taken_at)::timestamptz - ends_at)
    LIMIT 1))
RETURNING id;

-- name: ListPhotos :many
SELECT photos.id, photos.pair_id, photos.kind, photos.file_key, photos.thumbnail_key, photos.taken_at,
    photos.appointment_id, labels.starts_at AS appointment_starts_at, labels.service_names
FROM photos
LEFT JOIN appointment_labels AS labels ON labels.id = photos.appointment_id
WHERE photos.business_id = @business_id AND photos.client_id = @client_id
    AND (sqlc.narg(cursor)::uuid IS NULL OR photos.sort_index < (
        SELECT previous.sort_index FROM photos AS previous
        WHERE previous.business_id = @business_id AND previous.id = sqlc.narg(cursor)))
ORDER BY photos.sort_index DESC
LIMIT @row_limit::int;

-- name: GetPhoto :one
SELECT * FROM photos WHERE business_id = $1 AND id = $2;

-- name: DeletePhoto :exec
DELETE FROM photos WHERE business_id = $1 AND id = $2;
