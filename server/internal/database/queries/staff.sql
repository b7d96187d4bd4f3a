-- name: CreateRole :one
INSERT INTO roles (business_id, name, kind, permissions) VALUES ($1, $2, $3, $4) RETURNING *;

-- name: GetRole :one
SELECT * FROM roles WHERE business_id = $1 AND id = $2;

-- name: ListRoles :many
SELECT * FROM roles WHERE business_id = $1 ORDER BY sort_index;

-- name: CreateStaffMember :one
INSERT INTO staff_members (business_id, user_id, role_id, name, color, is_bookable, invited_address)
VALUES ($1, $2, $3, $4, $5, $6, $7)
RETURNING *;

-- name: ListStaffMembers :many
SELECT * FROM staff_members WHERE business_id = $1 ORDER BY sort_index;
