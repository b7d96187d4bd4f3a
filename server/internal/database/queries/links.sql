-- name: CreateLink :exec
INSERT INTO links (token_hash, business_id, client_id, kind, object_id, expires_at)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: GetLink :one
SELECT links.client_id, links.kind, links.object_id, links.expires_at,
    clients.language AS client_language, clients.phone AS client_phone, sqlc.embed(businesses)
FROM links
JOIN clients ON clients.id = links.client_id
JOIN businesses ON businesses.id = links.business_id
WHERE links.token_hash = $1 AND clients.deleted_at IS NULL;

-- name: UpdateLinkExpiry :exec
UPDATE links SET expires_at = $4
WHERE business_id = $1 AND client_id = $2 AND object_id = $3 AND expires_at > @now::timestamptz;

-- name: ExpireClientLinks :exec
UPDATE links SET expires_at = least(expires_at, @now::timestamptz) WHERE business_id = $1 AND client_id = $2;
