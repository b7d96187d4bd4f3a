-- In the three schedule tables, a NULL staff_id means the whole business.
CREATE TABLE working_hours (
    business_id uuid NOT NULL REFERENCES businesses,
    staff_id uuid,
    weekday int NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    is_break boolean NOT NULL,
    start_minute int NOT NULL,
    end_minute int NOT NULL CHECK (end_minute > start_minute),
    FOREIGN KEY (business_id, staff_id) REFERENCES staff_members (business_id, id)
);
CREATE INDEX ON working_hours (business_id);

CREATE TABLE date_hours (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL REFERENCES businesses,
    staff_id uuid,
    date date NOT NULL,
    start_minute int NOT NULL,
    end_minute int NOT NULL CHECK (end_minute > start_minute),
    FOREIGN KEY (business_id, staff_id) REFERENCES staff_members (business_id, id)
);
CREATE UNIQUE INDEX ON date_hours (business_id, date, (coalesce(staff_id, business_id)));

CREATE TABLE time_off (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL REFERENCES businesses,
    staff_id uuid,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    reason text NOT NULL,
    FOREIGN KEY (business_id, staff_id) REFERENCES staff_members (business_id, id)
);
CREATE INDEX ON time_off (business_id, ends_at);

CREATE TABLE services (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL REFERENCES businesses,
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    name text NOT NULL,
    category text NOT NULL,
    duration_minutes int NOT NULL CHECK (duration_minutes > 0),
    buffer_minutes int NOT NULL CHECK (buffer_minutes >= 0),
    processing_offset_minutes int NOT NULL,
    processing_minutes int NOT NULL,
    price_agorot int NOT NULL CHECK (price_agorot >= 0),
    deposit_agorot int NOT NULL CHECK (deposit_agorot >= 0),
    requires_health_form boolean NOT NULL,
    is_for_all_staff boolean NOT NULL,
    is_archived boolean NOT NULL DEFAULT false,
    UNIQUE (business_id, id)
);

CREATE TABLE service_staff (
    business_id uuid NOT NULL,
    service_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    price_agorot int,
    duration_minutes int,
    PRIMARY KEY (business_id, service_id, staff_id),
    FOREIGN KEY (business_id, service_id) REFERENCES services (business_id, id) ON DELETE CASCADE,
    FOREIGN KEY (business_id, staff_id) REFERENCES staff_members (business_id, id)
);
