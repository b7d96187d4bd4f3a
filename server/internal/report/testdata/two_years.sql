-- One business with 3,000 clients, and 17,000 paid appointments in each of 2025 and 2026.
-- Each ANALYZE lets the following foreign key checks choose the unique index.
INSERT INTO businesses (name, slug, kind, time_zone, language, phone, address, created_at)
VALUES ('Salon', 'salon', 'hair', 'Asia/Jerusalem', 'en', '', '', '2025-01-01');

INSERT INTO roles (business_id, name, kind, permissions) SELECT id, 'Staff', 'staff', '{}' FROM businesses;

INSERT INTO staff_members (id, business_id, role_id, name, color, is_bookable)
SELECT md5('staff' || n)::uuid, business_id, id, 'Staff ' || n, 'blue', true FROM roles, generate_series(0, 6) AS n;

INSERT INTO services (
    id, business_id, name, category, duration_minutes, buffer_minutes, processing_offset_minutes,
    processing_minutes, price_agorot, deposit_agorot, requires_health_form, is_for_all_staff)
SELECT md5('service' || n)::uuid, id, 'Service ' || n, '', 30, 0, 0, 0, 20000, 0, false, true
FROM businesses, generate_series(0, 19) AS n;

INSERT INTO clients (id, business_id, name, language, created_at)
SELECT md5('client' || n)::uuid, id, 'Client ' || n, 'en', '2025-01-01' FROM businesses, generate_series(0, 2999) AS n;

ANALYZE clients;

CREATE TEMPORARY TABLE visits AS
SELECT n, gen_random_uuid() AS id, businesses.id AS business_id, md5('client' || n % 3000)::uuid AS client_id,
    date '2025-01-01' + n * 365 / 17000 AS date
FROM businesses, generate_series(0, 33999) AS n;

INSERT INTO appointments (id, business_id, client_id, starts_at, ends_at, status, source, scheduled_at, created_at)
SELECT id, business_id, client_id, date + time '10:00', date + time '10:30', 'completed', 'staff', date, date FROM visits;

ANALYZE appointments;

INSERT INTO payments (
    id, business_id, kind, client_id, appointment_id, discount_agorot, total_agorot, received_agorot, paid_on,
    created_by_staff_id, created_at)
SELECT id, business_id, 'sale', client_id, id, 0, 20000, 20000, date, md5('staff0')::uuid, date FROM visits;

ANALYZE payments;

INSERT INTO payment_tenders (payment_id, sort_index, business_id, paid_on, method, reference, amount_agorot, received_agorot)
SELECT id, 0, business_id, date, (ARRAY['cash', 'bit', 'paybox'])[1 + n % 3], '', 20000, 20000 FROM visits;

INSERT INTO payment_lines (
    payment_id, sort_index, business_id, paid_on, kind, description, staff_id, service_id, quantity,
    unit_price_agorot, discount_agorot, received_agorot)
SELECT id, 0, business_id, date, 'service', '', md5('staff' || n % 7)::uuid, md5('service' || n % 20)::uuid, 1, 20000, 0, 20000
FROM visits;
