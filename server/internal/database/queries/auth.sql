-- name: CreateSession :exec
INSERT INTO sessions (token_hash, user_id, staff_id, last_used_at) VALUES ($1, $2, $3, $4);

-- name: GetMemberSession :one
SELECT sessions.user_id, sessions.last_used_at, staff_members.id AS staff_id, roles.permissions,
    sqlc.embed(businesses)
FROM sessions
JOIN staff_members ON staff_members.id = sessions.staff_id AND staff_members.user_id = sessions.user_id
JOIN roles ON roles.id = staff_members.role_id
JOIN businesses ON businesses.id = staff_members.business_id
WHERE sessions.token_hash = $1 AND sessions.last_used_at > @used_after AND staff_members.is_active;

-- name: GetSessionWithoutBusiness :one
SELECT * FROM sessions WHERE token_hash = $1 AND last_used_at > @used_after AND staff_id IS NULL;

-- name: UpdateSessionLastUse :exec
UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1;

-- name: UpdateSessionBusiness :exec
WITH updated_session AS (
    UPDATE sessions SET staff_id = @staff_id::uuid WHERE token_hash = @token_hash RETURNING user_id
)
UPDATE users SET last_business_id = @business_id::uuid FROM updated_session WHERE users.id = updated_session.user_id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE token_hash = $1;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = $1;

-- name: ReplaceCode :one
INSERT INTO one_time_codes (address, purpose, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (address, purpose) DO UPDATE
SET id = excluded.id, code_hash = NULL, failure_count = 0, expires_at = excluded.expires_at
RETURNING id;

-- name: SetCodeHash :one
UPDATE one_time_codes SET code_hash = $2 WHERE id = $1 AND expires_at > @now RETURNING address;

-- name: LockCode :one
SELECT * FROM one_time_codes WHERE address = $1 AND purpose = $2 FOR UPDATE;

-- name: IncrementCodeFailures :exec
UPDATE one_time_codes SET failure_count = failure_count + 1 WHERE id = $1;

-- name: DeleteCode :exec
DELETE FROM one_time_codes WHERE id = $1;

-- name: CreatePhoneVerification :exec
INSERT INTO phone_verifications (token_hash, business_id, phone, expires_at) VALUES ($1, $2, $3, $4);

-- name: GetPhoneVerification :one
SELECT phone_verifications.phone, sqlc.embed(businesses)
FROM phone_verifications JOIN businesses ON businesses.id = phone_verifications.business_id
WHERE token_hash = $1 AND expires_at > @now;

-- name: IncrementRateLimitCounter :one
INSERT INTO rate_limit_counters AS counters (key, request_count, expires_at) VALUES ($1, 1, $2)
ON CONFLICT (key) DO UPDATE SET
    request_count = CASE WHEN counters.expires_at > @now THEN counters.request_count + 1 ELSE 1 END,
    expires_at = CASE WHEN counters.expires_at > @now THEN counters.expires_at ELSE excluded.expires_at END
RETURNING request_count;

-- name: DecrementRateLimitCounter :exec
UPDATE rate_limit_counters SET request_count = request_count - 1 WHERE key = $1;

-- name: DeleteExpiredRows :exec
WITH deleted_sessions AS (DELETE FROM sessions WHERE last_used_at <= @used_before),
    deleted_codes AS (DELETE FROM one_time_codes WHERE one_time_codes.expires_at <= @now),
    deleted_verifications AS (DELETE FROM phone_verifications WHERE phone_verifications.expires_at <= @now),
    deleted_counters AS (DELETE FROM rate_limit_counters WHERE rate_limit_counters.expires_at <= @now),
    -- An expired link stays for a while, so that its page can say that it has expired.
    deleted_links AS (DELETE FROM links WHERE links.expires_at <= sqlc.arg(now)::timestamptz - interval '180 days')
DELETE FROM idempotency_keys WHERE idempotency_keys.expires_at <= @now;
