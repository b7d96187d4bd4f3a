-- name: CreateClientMessage :one
INSERT INTO messages (business_id, client_id, phone, language, type, object_id, is_for_series, deduplication_key, created_at)
SELECT clients.business_id, clients.id, clients.phone, clients.language,
    @type::text, @object_id::uuid, @is_for_series::boolean, sqlc.narg(deduplication_key)::text, @now::timestamptz
FROM clients
WHERE clients.business_id = @business_id AND clients.id = @client_id AND clients.phone IS NOT NULL
    AND clients.deleted_at IS NULL AND (clients.marketing_opt_in OR NOT @is_marketing::boolean)
ON CONFLICT (deduplication_key) DO NOTHING
RETURNING *;

-- name: CreatePhoneMessage :one
INSERT INTO messages (business_id, phone, language, type, object_id, created_at)
VALUES ($1, $2, $3, $4, $5, $6)
RETURNING *;

-- name: GetMessage :one
SELECT * FROM messages WHERE id = $1;

-- name: LockMessage :one
SELECT * FROM messages WHERE id = $1 FOR UPDATE;

-- name: LockClientMessage :one
SELECT * FROM messages WHERE business_id = @business_id::uuid AND id = @id AND client_id IS NOT NULL FOR UPDATE;

-- name: ListMessages :many
SELECT sqlc.embed(messages), clients.name AS client_name, appointments.id AS appointment_id, appointments.starts_at
FROM messages
JOIN clients ON clients.id = messages.client_id
LEFT JOIN appointments ON appointments.id = messages.object_id
WHERE messages.business_id = @business_id::uuid AND messages.sort_index < @before_index
    AND messages.status = coalesce(sqlc.narg(status), messages.status) AND clients.deleted_at IS NULL
ORDER BY messages.sort_index DESC
LIMIT @row_limit::int;

-- name: ListUnresolvedMessages :many
SELECT sqlc.embed(messages), clients.name AS client_name, appointments.id AS appointment_id, appointments.starts_at
FROM messages
JOIN clients ON clients.id = messages.client_id
LEFT JOIN appointments ON appointments.id = messages.object_id
WHERE messages.business_id = @business_id::uuid AND messages.sort_index < @before_index
    AND messages.status = 'failed' AND messages.resolution IS NULL AND clients.deleted_at IS NULL
ORDER BY messages.sort_index DESC
LIMIT @row_limit::int;

-- name: UpdateMessageContent :execrows
UPDATE messages SET phone = $2, language = $3, body = $4 WHERE id = $1 AND status = 'queued';

-- name: UpdateMessageDelivery :exec
UPDATE messages SET channel = $2, status = $3, provider_id = $4, first_error_at = $5, retry_at = $6 WHERE id = $1;

-- name: UpdateMessageResolution :exec
UPDATE messages SET resolution = @resolution::text WHERE id = @id;

-- name: ClaimMessageRetries :many
UPDATE messages SET retry_at = NULL
WHERE id IN (
    SELECT due.id FROM messages AS due WHERE due.retry_at <= @now::timestamptz
    ORDER BY due.retry_at LIMIT @row_limit::int FOR UPDATE SKIP LOCKED)
RETURNING *;

-- name: HasLaterMovedMessage :one
SELECT EXISTS (
    SELECT FROM messages
    WHERE client_id = $1 AND object_id = $2 AND sort_index > $3 AND is_for_series >= $4 AND type = 'moved');

-- name: IsMovedSinceReminder :one
SELECT EXISTS (
    SELECT FROM appointments
    WHERE business_id = $1 AND id = $2
        AND (scheduled_at >= @reminded_at OR reminded_scheduled_at IS DISTINCT FROM scheduled_at));

-- name: GetQuotedMessage :one
SELECT * FROM messages WHERE phone = $1 AND provider_id = $2 AND client_id IS NOT NULL ORDER BY sort_index DESC LIMIT 1;

-- name: GetLatestSentMessage :one
SELECT * FROM messages
WHERE phone = $1 AND type = ANY(@types::text[]) AND status IN ('sent', 'delivered')
ORDER BY sort_index DESC
LIMIT 1;

-- name: PurgeClientMessages :exec
UPDATE messages SET body = '', phone = '', provider_id = NULL, retry_at = NULL,
    status = CASE WHEN status = 'queued' THEN 'skipped' ELSE status END
WHERE business_id = @business_id::uuid AND client_id = @client_id::uuid;

-- name: DeleteOldPhoneMessages :exec
DELETE FROM messages WHERE client_id IS NULL AND created_at < @created_before AND status <> 'queued';

-- name: IsPhoneOptedIn :one
SELECT EXISTS (SELECT FROM clients WHERE business_id = $1 AND phone = @phone::text AND marketing_opt_in);

-- name: OptPhoneOutOfMarketing :exec
UPDATE clients SET marketing_opt_in = false WHERE business_id = $1 AND phone = @phone::text;
