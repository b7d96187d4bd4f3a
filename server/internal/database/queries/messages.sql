-- name: PurgeClientMessages :exec
UPDATE messages SET body = '', phone = '', retry_at = NULL,
    status = CASE WHEN status = 'queued' THEN 'skipped' ELSE status END
WHERE business_id = @business_id::uuid AND client_id = @client_id::uuid;
