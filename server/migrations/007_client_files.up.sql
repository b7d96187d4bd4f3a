-- A staff member's own clients: those they created or who booked with them. A pair can repeat.
CREATE VIEW staff_clients AS
SELECT business_id, created_by_staff_id AS staff_id, id AS client_id FROM clients
UNION ALL
SELECT appointment_items.business_id, appointment_items.staff_id, appointments.client_id
FROM appointments JOIN appointment_items ON appointment_items.appointment_id = appointments.id;

-- What a note or a photo says about its appointment.
CREATE VIEW appointment_labels AS
SELECT id, starts_at, ARRAY(
    SELECT services.name FROM appointment_items JOIN services ON services.id = appointment_items.service_id
    WHERE appointment_items.appointment_id = appointments.id
    ORDER BY appointment_items.starts_at)::text[] AS service_names
FROM appointments;

-- One row per file in the media directory.
CREATE TABLE media_files (
    key text PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses,
    kind text NOT NULL CHECK (kind IN ('photo', 'signature', 'form', 'receipt', 'logo')),
    -- Set for the files that a data deletion request erases.
    client_id uuid CHECK ((client_id IS NOT NULL) = (kind IN ('photo', 'signature', 'form'))),
    content_type text NOT NULL,
    created_at timestamptz NOT NULL,
    -- A deleted row stays until a scan has confirmed that its file is gone.
    is_deleted boolean NOT NULL DEFAULT false,
    UNIQUE (business_id, key),
    FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id)
);
CREATE INDEX ON media_files (client_id);
CREATE INDEX ON media_files (key) WHERE is_deleted;

CREATE TABLE treatment_notes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL,
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    client_id uuid NOT NULL,
    appointment_id uuid,
    author_staff_id uuid NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id),
    FOREIGN KEY (appointment_id, business_id) REFERENCES appointments (id, business_id),
    FOREIGN KEY (business_id, author_staff_id) REFERENCES staff_members (business_id, id)
);
CREATE INDEX ON treatment_notes (client_id, sort_index);

CREATE TABLE photos (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL,
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    client_id uuid NOT NULL,
    appointment_id uuid,
    -- Shared by a before and an after photo. The app chooses it, so that it can pair photos offline.
    pair_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('before', 'after')),
    file_key text NOT NULL UNIQUE,
    thumbnail_key text NOT NULL UNIQUE,
    taken_at timestamptz NOT NULL,
    FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id),
    FOREIGN KEY (appointment_id, business_id) REFERENCES appointments (id, business_id),
    FOREIGN KEY (business_id, file_key) REFERENCES media_files (business_id, key),
    FOREIGN KEY (business_id, thumbnail_key) REFERENCES media_files (business_id, key)
);
CREATE INDEX ON photos (client_id, sort_index);

-- Version 1 has no row: it is the default questions.
CREATE TABLE form_templates (
    business_id uuid NOT NULL REFERENCES businesses,
    version int NOT NULL CHECK (version > 1),
    questions jsonb NOT NULL,
    PRIMARY KEY (business_id, version)
);

CREATE TABLE signed_forms (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL,
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    client_id uuid NOT NULL,
    template_version int NOT NULL,
    -- Each answer with the wording that the client read.
    answers jsonb NOT NULL,
    health_alerts jsonb NOT NULL,
    -- NULL if the client signed by typing their name.
    signature_key text UNIQUE,
    pdf_key text NOT NULL UNIQUE,
    signed_at timestamptz NOT NULL,
    FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id),
    FOREIGN KEY (business_id, signature_key) REFERENCES media_files (business_id, key),
    FOREIGN KEY (business_id, pdf_key) REFERENCES media_files (business_id, key)
);
CREATE INDEX ON signed_forms (client_id, sort_index);
