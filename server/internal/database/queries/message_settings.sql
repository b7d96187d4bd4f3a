-- name: UpdateMessageSettings :exec
UPDATE businesses SET reminder_hours = $2, birthday_on = $3, quiet_start_minute = $4, quiet_end_minute = $5 WHERE id = $1;

-- name: ListMessageTemplates :many
SELECT * FROM message_templates WHERE business_id = $1;

-- name: UpsertMessageTemplate :exec
INSERT INTO message_templates (business_id, type, language, body) VALUES ($1, $2, $3, $4)
ON CONFLICT (business_id, type, language) DO UPDATE SET body = excluded.body;

-- name: DeleteMessageTemplate :exec
DELETE FROM message_templates WHERE business_id = $1 AND type = $2 AND language = $3;
