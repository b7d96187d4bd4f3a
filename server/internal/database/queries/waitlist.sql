-- name: CreateWaitlistEntry :exec
INSERT INTO waitlist_entries (business_id, client_id, service_id, staff_id, date_from, date_to, starts_at, expires_at, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: GetWaitlistEntry :one
SELECT * FROM waitlist_entries WHERE business_id = $1 AND id = $2;

-- name: ListWaitlistEntries :many
SELECT sqlc.embed(entries), clients.name AS client_name, services.name AS service_name, staff_members.name AS staff_name
FROM waitlist_entries AS entries
JOIN clients ON clients.id = entries.client_id
JOIN services ON services.id = entries.service_id
LEFT JOIN staff_members ON staff_members.id = entries.staff_id
WHERE entries.business_id = $1 AND entries.date_to >= @first_date AND entries.status <> 'removed' AND clients.deleted_at IS NULL
ORDER BY entries.sort_index;

-- name: ListActiveWaitlistEntries :many
SELECT entries.*, clients.phone AS client_phone, (clients.deleted_at IS NOT NULL)::boolean AS is_client_deleted,
    EXISTS (
        SELECT FROM clients AS blocked
        WHERE blocked.phone = clients.phone AND blocked.business_id = clients.business_id
            AND blocked.is_blocked AND blocked.deleted_at IS NULL) AS is_phone_blocked,
    -- An appointment for the entry's service and dates that its client has booked since joining.
    coalesce((
        SELECT appointments.id FROM appointments
        JOIN appointment_items AS items ON items.appointment_id = appointments.id AND items.service_id = entries.service_id
        WHERE appointments.client_id = entries.client_id AND appointments.status <> 'cancelled'
            AND appointments.created_at >= entries.created_at
            AND appointments.starts_at >= entries.starts_at AND appointments.starts_at < entries.expires_at
        LIMIT 1), '00000000-0000-0000-0000-000000000000')::uuid AS booked_appointment_id
FROM waitlist_entries AS entries JOIN clients ON clients.id = entries.client_id
WHERE entries.business_id = $1 AND entries.status IN ('waiting', 'offered')
ORDER BY entries.sort_index;

-- name: UpdateWaitlistEntryStatus :exec
UPDATE waitlist_entries SET status = $3 WHERE business_id = $1 AND id = $2;

-- name: CreateWaitlistOffer :one
INSERT INTO waitlist_offers (business_id, entry_id, staff_id, starts_at, ends_at, duration_minutes, price_agorot, expires_at, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
RETURNING *;

-- name: GetWaitlistOffer :one
SELECT offers.*, entries.client_id, staff_members.name AS staff_name, sqlc.embed(services)
FROM waitlist_offers AS offers
JOIN waitlist_entries AS entries ON entries.id = offers.entry_id
JOIN services ON services.id = entries.service_id
JOIN staff_members ON staff_members.id = offers.staff_id
WHERE offers.business_id = $1 AND offers.id = $2;

-- name: ListEntryOffers :many
SELECT offers.*, staff_members.name AS staff_name
FROM waitlist_offers AS offers JOIN staff_members ON staff_members.id = offers.staff_id
WHERE offers.business_id = $1 AND offers.entry_id = ANY(@entry_ids::uuid[])
ORDER BY offers.sort_index DESC;

-- name: ListPendingOffers :many
SELECT * FROM waitlist_offers WHERE business_id = $1 AND status = 'pending';

-- name: EndPendingOffer :exec
UPDATE waitlist_offers SET status = $3, appointment_id = $4, ended_at = @now::timestamptz
WHERE business_id = $1 AND entry_id = $2 AND status = 'pending';

-- name: ListOfferExclusions :many
-- The times that a client is not offered: their declined and expired offers, and their own appointments.
SELECT entries.client_id, offers.staff_id, false AS is_for_all_staff, offers.starts_at, offers.ends_at
FROM waitlist_offers AS offers JOIN waitlist_entries AS entries ON entries.id = offers.entry_id
WHERE offers.business_id = @business_id AND offers.starts_at >= @range_start
    AND (offers.status IN ('declined', 'expired') OR (offers.status = 'pending' AND offers.expires_at <= @now))
UNION ALL
SELECT appointments.client_id, items.staff_id, true, items.starts_at, appointments.ends_at
FROM appointments JOIN appointment_items AS items ON items.appointment_id = appointments.id
WHERE appointments.business_id = @business_id AND appointments.client_id = ANY(@client_ids::uuid[])
    AND appointments.starts_at >= @range_start;

-- name: CreateFreedInterval :exec
INSERT INTO freed_intervals (business_id, staff_id, starts_at, ends_at) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING;

-- name: ListFreedIntervals :many
SELECT * FROM freed_intervals WHERE business_id = $1 ORDER BY starts_at, id;

-- name: UpdateFreedInterval :exec
UPDATE freed_intervals SET is_deferred = $3 WHERE business_id = $1 AND id = $2;

-- name: DeleteFreedInterval :exec
DELETE FROM freed_intervals WHERE business_id = $1 AND id = $2;

-- name: ListBusinessesWithWaitlistExpiries :many
SELECT * FROM businesses
WHERE id = ANY(ARRAY(
    SELECT offers.business_id FROM waitlist_offers AS offers WHERE offers.status = 'pending' AND offers.expires_at <= sqlc.arg(now)::timestamptz
    UNION
    SELECT entries.business_id FROM waitlist_entries AS entries WHERE entries.status = 'waiting' AND entries.expires_at <= sqlc.arg(now)::timestamptz));

-- name: ListBusinessesWithDeferredOffers :many
SELECT * FROM businesses WHERE businesses.id = ANY(ARRAY(SELECT business_id FROM freed_intervals WHERE is_deferred));
