-- name: CreateClient :one
INSERT INTO clients (
    business_id, name, phone, birthday, language, marketing_opt_in, created_by_staff_id, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING *;

-- name: GetClient :one
SELECT * FROM clients WHERE business_id = $1 AND id = $2 AND deleted_at IS NULL;

-- name: LockClient :one
SELECT * FROM clients WHERE business_id = $1 AND id = $2 AND deleted_at IS NULL FOR NO KEY UPDATE;

-- name: IsOwnClient :one
SELECT EXISTS (SELECT FROM staff_clients WHERE client_id = @client_id::uuid AND staff_id = @staff_id::uuid);

-- name: ListClientsByPhone :many
SELECT * FROM clients
WHERE business_id = $1 AND phone = @phone::text AND deleted_at IS NULL
ORDER BY created_at, name;

-- name: ListClients :many
SELECT * FROM clients
WHERE clients.business_id = @business_id AND deleted_at IS NULL
    AND search_name LIKE lower(@name_pattern::text)
    AND (search_name, id) > (
        coalesce((SELECT previous.search_name FROM clients AS previous
            WHERE previous.business_id = @business_id AND previous.id = @cursor::uuid), ''),
        @cursor::uuid)
    AND (sqlc.narg(staff_id)::uuid IS NULL OR clients.id IN (
        SELECT client_id FROM staff_clients
        WHERE staff_clients.business_id = @business_id AND staff_clients.staff_id = sqlc.narg(staff_id)))
ORDER BY search_name, id
LIMIT @row_limit::int;

-- name: ListDeletedClients :many
SELECT * FROM clients
WHERE clients.business_id = @business_id AND deleted_at IS NOT NULL AND purged_at IS NULL
    AND (sqlc.narg(cursor)::uuid IS NULL OR (search_name, id) > (
        SELECT previous.search_name, previous.id FROM clients AS previous
        WHERE previous.business_id = @business_id AND previous.id = sqlc.narg(cursor)))
    AND (sqlc.narg(staff_id)::uuid IS NULL OR clients.id IN (
        SELECT client_id FROM staff_clients
        WHERE staff_clients.business_id = @business_id AND staff_clients.staff_id = sqlc.narg(staff_id)))
ORDER BY search_name, id
LIMIT @row_limit::int;

-- name: UpdateClient :one
UPDATE clients SET name = $3, phone = $4, birthday = $5, language = $6, marketing_opt_in = $7
WHERE business_id = $1 AND id = $2
RETURNING *;

-- name: OptClientInToMarketing :exec
UPDATE clients SET marketing_opt_in = true WHERE business_id = $1 AND id = $2;

-- name: MarkClientDeleted :one
UPDATE clients SET deleted_at = coalesce(deleted_at, @now::timestamptz)
WHERE business_id = $1 AND id = $2
RETURNING id;

-- name: PurgeClientRows :exec
WITH purged_client AS (
    SELECT clients.phone FROM clients WHERE clients.business_id = $1 AND clients.id = $2
), deleted_verifications AS (
    DELETE FROM phone_verifications USING purged_client
    WHERE phone_verifications.business_id = $1 AND phone_verifications.phone = purged_client.phone
), deleted_code_messages AS (
    DELETE FROM messages USING purged_client
    WHERE messages.business_id = $1 AND messages.phone = purged_client.phone AND messages.type = 'otp'
    RETURNING messages.object_id
), deleted_codes AS (
    DELETE FROM one_time_codes USING deleted_code_messages WHERE one_time_codes.id = deleted_code_messages.object_id
), deleted_notes AS (
    DELETE FROM treatment_notes WHERE treatment_notes.business_id = $1 AND treatment_notes.client_id = $2
), deleted_photos AS (
    DELETE FROM photos WHERE photos.business_id = $1 AND photos.client_id = $2
), deleted_forms AS (
    DELETE FROM signed_forms WHERE signed_forms.business_id = $1 AND signed_forms.client_id = $2
), cleared_appointments AS (
    UPDATE appointments SET note = '' WHERE appointments.business_id = $1 AND appointments.client_id = $2
), cleared_series AS (
    UPDATE recurrence_series SET note = ''
    WHERE recurrence_series.business_id = $1 AND recurrence_series.client_id = $2
)
UPDATE clients SET phone = NULL, birthday = NULL, marketing_opt_in = false, signed_form_version = 0,
    has_health_alert = false, purged_at = @now::timestamptz
WHERE clients.business_id = $1 AND clients.id = $2;
