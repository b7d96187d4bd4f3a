-- name: ListAllClients :many
SELECT * FROM clients WHERE business_id = $1 AND deleted_at IS NULL ORDER BY name, id;

-- name: CopyClients :copyfrom
INSERT INTO clients (id, business_id, name, phone, birthday, language, created_by_staff_id, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: CopyTreatmentNotes :copyfrom
INSERT INTO treatment_notes (business_id, client_id, author_staff_id, body, created_at) VALUES ($1, $2, $3, $4, $5);

-- name: ListExportedItems :many
SELECT items.starts_at, items.duration_minutes, items.price_agorot, appointments.status, appointments.source,
    appointments.note, clients.name AS client_name, clients.phone AS client_phone,
    services.name AS service_name, staff_members.name AS staff_name
FROM appointment_items AS items
JOIN appointments ON appointments.id = items.appointment_id
JOIN clients ON clients.id = appointments.client_id
JOIN services ON services.id = items.service_id
JOIN staff_members ON staff_members.id = items.staff_id
WHERE items.business_id = $1 AND items.starts_at >= @range_start AND items.starts_at < @range_end
    AND NOT appointments.is_replaced
ORDER BY items.starts_at, staff_members.sort_index;

-- name: UpdateClientBlock :exec
UPDATE clients SET is_blocked = $3 WHERE business_id = $1 AND id = $2;

-- name: LockClientsForMerge :exec
SELECT FROM clients WHERE business_id = $1 AND id = ANY(@ids::uuid[]) AND deleted_at IS NULL FOR UPDATE;

-- name: MoveClientRecords :exec
-- A table missing here makes DeleteMergedClient fail on its foreign key, so no record is lost.
WITH moved_appointments AS (
    UPDATE appointments SET client_id = @target_id
    WHERE appointments.business_id = @business_id AND appointments.client_id = @source_id
), moved_series AS (
    UPDATE recurrence_series SET client_id = @target_id
    WHERE recurrence_series.business_id = @business_id AND recurrence_series.client_id = @source_id
), moved_notes AS (
    UPDATE treatment_notes SET client_id = @target_id
    WHERE treatment_notes.business_id = @business_id AND treatment_notes.client_id = @source_id
), moved_photos AS (
    UPDATE photos SET client_id = @target_id
    WHERE photos.business_id = @business_id AND photos.client_id = @source_id
), moved_forms AS (
    UPDATE signed_forms SET client_id = @target_id
    WHERE signed_forms.business_id = @business_id AND signed_forms.client_id = @source_id
), moved_files AS (
    UPDATE media_files SET client_id = @target_id
    WHERE media_files.business_id = @business_id AND media_files.client_id = @source_id
), moved_payments AS (
    UPDATE payments SET client_id = @target_id
    WHERE payments.business_id = @business_id AND payments.client_id = @source_id
), moved_cards AS (
    UPDATE punch_cards SET client_id = @target_id
    WHERE punch_cards.business_id = @business_id AND punch_cards.client_id = @source_id
), moved_entries AS (
    UPDATE waitlist_entries SET client_id = @target_id
    WHERE waitlist_entries.business_id = @business_id AND waitlist_entries.client_id = @source_id
), moved_messages AS (
    UPDATE messages SET client_id = @target_id,
        object_id = CASE WHEN messages.object_id = @source_id THEN @target_id ELSE messages.object_id END
    WHERE messages.business_id = @business_id AND messages.client_id = @source_id
)
UPDATE links SET client_id = @target_id,
    object_id = CASE WHEN links.object_id = @source_id THEN @target_id ELSE links.object_id END
WHERE links.business_id = @business_id AND links.client_id = @source_id;

-- name: UpdateMergedClient :exec
UPDATE clients SET phone = $3, birthday = $4, marketing_opt_in = $5, is_blocked = $6, created_at = $7,
    is_form_requested = $8
WHERE business_id = $1 AND id = $2;

-- name: DeleteMergedClient :exec
DELETE FROM clients WHERE business_id = $1 AND id = $2;
