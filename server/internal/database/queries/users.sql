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
UPDATE staff_members SET user_id = @user_id::uuid, invited_address = NULL
WHERE staff_members.invited_address = @address::text AND staff_members.is_active AND NOT EXISTS (
    SELECT FROM staff_members AS existing
    WHERE existing.user_id = @user_id::uuid AND existing.business_id = staff_members.business_id)
RETURNING business_id;
