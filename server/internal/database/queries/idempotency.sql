-- name: ClaimIdempotencyKey :one
-- The no-op update waits for a concurrent claim to commit, then returns its row.
INSERT INTO idempotency_keys (caller, key, request_hash, expires_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (caller, key) DO UPDATE SET key = excluded.key
RETURNING request_hash, result;

-- name: SetIdempotentResult :exec
UPDATE idempotency_keys SET result = $3 WHERE caller = $1 AND key = $2;
