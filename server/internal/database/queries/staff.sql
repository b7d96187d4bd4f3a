-- name: CreateRole :one
INSERT INTO roles (business_id, name, kind, permissions) VALUES ($1, $2, $3, $4) RETURNING *;

-- name: GetRole :one
SELECT * FROM roles WHERE business_id = $1 AND id = $2;

-- name: ListRoles :many
SELECT * FROM roles WHERE business_id = $1 ORDER BY sort_index;

-- name: UpdateRole :one
UPDATE roles SET name = $3, permissions = $4 WHERE business_id = $1 AND id = $2 RETURNING *;

-- name: DeleteRole :exec
DELETE FROM roles WHERE business_id = $1 AND id = $2;

-- name: CreateStaffMember :one
INSERT INTO staff_members (business_id, user_id, role_id, name, color, is_bookable, invited_address, invitation_expires_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING *;

-- name: ListStaffMembers :many
SELECT * FROM staff_members WHERE business_id = $1 ORDER BY sort_index;

-- name: GetStaffMemberWithPermissions :one
SELECT sqlc.embed(staff_members), roles.permissions
FROM staff_members JOIN roles ON roles.id = staff_members.role_id
WHERE staff_members.business_id = $1 AND staff_members.id = $2;

-- name: UpdateStaffMember :exec
UPDATE staff_members SET
    user_id = $3, role_id = $4, name = $5, color = $6, is_active = $7, is_bookable = $8, has_own_hours = $9,
    invited_address = $10, invitation_expires_at = $11
WHERE business_id = $1 AND id = $2;

-- name: HasOwnerWithLogin :one
SELECT EXISTS (
    SELECT FROM staff_members JOIN roles ON roles.id = staff_members.role_id
    WHERE staff_members.business_id = $1 AND roles.kind = 'owner' AND is_active AND user_id IS NOT NULL);

-- name: HasMemberWithAddress :one
SELECT EXISTS (
    SELECT FROM staff_members JOIN users ON users.id = staff_members.user_id
    WHERE staff_members.business_id = $1 AND users.address = $2);

-- name: DeleteStaffSessions :exec
DELETE FROM sessions WHERE staff_id = @staff_id::uuid;

-- name: CountUpcomingStaffAppointments :one
SELECT count(DISTINCT appointment_id) FROM appointment_items
WHERE business_id = $1 AND staff_id = $2 AND starts_at > @now AND status IN ('requested', 'booked', 'confirmed');

-- name: ListUpcomingStaffAppointmentDetails :many
SELECT * FROM appointment_details
WHERE appointment_details.business_id = @business_id AND appointment_details.id IN (
    SELECT items.appointment_id FROM appointment_items AS items
    WHERE items.business_id = @business_id AND items.staff_id = @staff_id AND items.starts_at > @now
        AND items.status IN ('requested', 'booked', 'confirmed')
    GROUP BY items.appointment_id
    ORDER BY min(items.starts_at)
    LIMIT sqlc.arg(row_limit)::int)
ORDER BY appointment_details.starts_at, appointment_details.id, item_starts_at;

-- name: AddStaffServices :exec
INSERT INTO service_staff (business_id, service_id, staff_id)
SELECT services.business_id, services.id, @staff_id::uuid FROM services
WHERE services.business_id = @business_id AND services.id = ANY(@service_ids::uuid[]) AND NOT is_for_all_staff
ON CONFLICT DO NOTHING;

-- name: RemoveStaffServices :exec
-- A service for all staff becomes one that lists every other member.
WITH narrowed_services AS (
    UPDATE services SET is_for_all_staff = false
    WHERE services.business_id = @business_id AND services.id = ANY(@service_ids::uuid[]) AND is_for_all_staff
    RETURNING services.id
), added_rows AS (
    INSERT INTO service_staff (business_id, service_id, staff_id)
    SELECT staff_members.business_id, narrowed_services.id, staff_members.id FROM narrowed_services, staff_members
    WHERE staff_members.business_id = @business_id AND staff_members.id <> @staff_id AND is_bookable
    ON CONFLICT DO NOTHING
)
DELETE FROM service_staff
WHERE service_staff.business_id = @business_id AND service_staff.staff_id = @staff_id
    AND service_staff.service_id = ANY(@service_ids::uuid[]);

-- name: GetPendingInvitation :one
SELECT staff_members.invited_address::text AS address, businesses.name AS business_name, businesses.language
FROM staff_members JOIN businesses ON businesses.id = staff_members.business_id
WHERE staff_members.business_id = $1 AND staff_members.id = $2 AND invitation_expires_at > @now::timestamptz;

-- name: LockStaffMember :exec
SELECT FROM staff_members WHERE business_id = $1 AND id = $2 FOR NO KEY UPDATE;
