-- name: CreateMediaFile :exec
INSERT INTO media_files (key, business_id, kind, client_id, content_type, created_at)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: GetMediaFile :one
SELECT * FROM media_files
WHERE media_files.business_id = $1 AND key = $2 AND NOT is_deleted
    AND NOT EXISTS (SELECT FROM clients WHERE clients.id = media_files.client_id AND deleted_at IS NOT NULL);

-- name: ListClientMediaKeys :many
SELECT key FROM media_files WHERE business_id = $1 AND client_id = @client_id::uuid;

-- name: MarkMediaFilesDeleted :many
UPDATE media_files SET is_deleted = true WHERE business_id = $1 AND key = ANY(@keys::text[]) RETURNING key;

-- name: ListDeletedMediaFiles :many
SELECT business_id, key FROM media_files WHERE is_deleted;

-- name: DeleteMediaFile :exec
DELETE FROM media_files WHERE business_id = $1 AND key = $2;
