-- name: CreateUser :one
INSERT INTO users (address, is_verified, password_hash, created_at) VALUES ($1, false, $2, $3) RETURNING *;

-- name: GetOrCreateUser :one
INSERT INTO users (address, is_verified, created_at) VALUES ($1, false, $2)
ON CONFLICT (address) DO UPDATE SET address = excluded.address
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByAddress :one
SELECT * FROM users WHERE address = $1;

-- name: VerifyUser :one
UPDATE users SET is_verified = true, password_hash = $2 WHERE id = $1 RETURNING *;

-- name: ListMemberships :many
SELECT staff_members.id AS staff_id, staff_members.name AS staff_name, staff_members.role_id,
    roles.permissions, businesses.id AS business_id, businesses.name AS business_name
FROM staff_members
JOIN roles ON roles.id = staff_members.role_id
JOIN businesses ON businesses.id = staff_members.business_id
WHERE staff_members.user_id = @user_id::uuid AND staff_members.is_active
ORDER BY staff_members.sort_index;

-- name: AcceptInvitations :many
UPDATE staff_members SET user_id = @user_id::uuid, invited_address = NULL, invitation_expires_at = NULL
WHERE staff_members.invited_address = @address::text AND staff_members.invitation_expires_at > @now::timestamptz
    AND staff_members.is_active AND NOT EXISTS (
        SELECT FROM staff_members AS existing
        WHERE existing.user_id = @user_id::uuid AND existing.business_id = staff_members.business_id)
RETURNING business_id;

-- name: GetExpiredInvitationBusinessName :one
SELECT businesses.name FROM staff_members JOIN businesses ON businesses.id = staff_members.business_id
WHERE staff_members.invited_address = @address::text AND staff_members.invitation_expires_at <= @now::timestamptz
ORDER BY staff_members.invitation_expires_at DESC
LIMIT 1;

-- name: MarkUserVerified :exec
UPDATE users SET is_verified = true WHERE id = $1 AND address = $2;

-- name: UpdatePassword :exec
UPDATE users SET password_hash = $2 WHERE id = $1;

-- name: LockUser :one
SELECT * FROM users WHERE id = $1 FOR UPDATE;

-- name: HasSession :one
SELECT EXISTS (SELECT FROM sessions WHERE token_hash = $1);

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2;

-- name: DeleteUser :exec
WITH deleted_user AS (DELETE FROM users WHERE users.id = $1 RETURNING address)
DELETE FROM messages USING deleted_user WHERE messages.phone = deleted_user.address AND messages.client_id IS NULL;

-- name: ListSolelyOwnedBusinesses :many
SELECT businesses.id, businesses.name, (
    SELECT count(*) FROM appointments
    WHERE appointments.business_id = businesses.id AND appointments.starts_at > @now
        AND appointments.status IN ('requested', 'booked', 'confirmed')) AS upcoming_appointment_count
FROM staff_members
JOIN roles ON roles.id = staff_members.role_id
JOIN businesses ON businesses.id = staff_members.business_id
WHERE staff_members.user_id = @user_id::uuid AND staff_members.is_active AND roles.kind = 'owner' AND NOT EXISTS (
    SELECT FROM staff_members AS others
    WHERE others.business_id = businesses.id AND others.role_id = roles.id AND others.is_active
        AND others.user_id <> @user_id::uuid)
ORDER BY staff_members.sort_index;

-- name: CloseBusiness :exec
-- Deleting the clients ends their links and messages. Payments and receipts are not changed.
WITH deactivated_staff AS (
    UPDATE staff_members SET is_active = false, user_id = NULL, invited_address = NULL, invitation_expires_at = NULL
    WHERE staff_members.business_id = @business_id
    RETURNING staff_members.id
), deleted_sessions AS (
    DELETE FROM sessions WHERE staff_id IN (SELECT deactivated_staff.id FROM deactivated_staff)
), deleted_verifications AS (
    DELETE FROM phone_verifications WHERE phone_verifications.business_id = @business_id
), ended_series AS (
    UPDATE recurrence_series SET occurrence_count = least(occurrence_count, next_index)
    WHERE recurrence_series.business_id = @business_id
), cancelled_appointments AS (
    UPDATE appointments SET
        version = version + 1, status = 'cancelled', cancellation_reason = 'business',
        cancelled_at = @now::timestamptz, hold_expires_at = NULL,
        deposit_status = CASE deposit_status WHEN 'paid' THEN 'refund_due' WHEN 'requested' THEN 'none' ELSE deposit_status END
    WHERE appointments.business_id = @business_id AND starts_at > @now::timestamptz
        AND status IN ('requested', 'booked', 'confirmed')
), deleted_clients AS (
    UPDATE clients SET deleted_at = coalesce(deleted_at, @now::timestamptz), marketing_opt_in = false
    WHERE clients.business_id = @business_id
)
UPDATE businesses SET closed_at = @now::timestamptz WHERE businesses.id = @business_id;

-- name: ListClientsOfClosedBusinesses :many
SELECT clients.id, clients.business_id
FROM businesses JOIN clients ON clients.business_id = businesses.id
WHERE businesses.closed_at IS NOT NULL AND clients.deleted_at IS NOT NULL AND clients.purged_at IS NULL
LIMIT 500;
