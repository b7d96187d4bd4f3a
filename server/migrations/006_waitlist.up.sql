CREATE TABLE waitlist_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The FIFO position.
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    business_id uuid NOT NULL,
    client_id uuid NOT NULL,
    service_id uuid NOT NULL,
    -- NULL for any staff member.
    staff_id uuid,
    date_from date NOT NULL,
    date_to date NOT NULL CHECK (date_to >= date_from),
    -- The start of date_from and the end of date_to in the business's time zone.
    starts_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    status text NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'offered', 'booked', 'expired', 'removed')),
    created_at timestamptz NOT NULL,
    UNIQUE (business_id, id),
    FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id),
    FOREIGN KEY (business_id, service_id) REFERENCES services (business_id, id),
    FOREIGN KEY (business_id, staff_id) REFERENCES staff_members (business_id, id)
);
CREATE INDEX ON waitlist_entries (business_id, sort_index) WHERE status IN ('waiting', 'offered');
CREATE INDEX ON waitlist_entries (business_id, date_to);
CREATE INDEX ON waitlist_entries (client_id, business_id);
CREATE INDEX ON waitlist_entries (expires_at) WHERE status = 'waiting';

CREATE TABLE waitlist_offers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    business_id uuid NOT NULL,
    entry_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    starts_at timestamptz NOT NULL,
    -- Includes the service's buffer.
    ends_at timestamptz NOT NULL,
    duration_minutes int NOT NULL,
    price_agorot int NOT NULL,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'declined', 'expired', 'withdrawn')),
    appointment_id uuid CHECK ((appointment_id IS NOT NULL) = (status = 'accepted')),
    expires_at timestamptz NOT NULL,
    ended_at timestamptz,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (business_id, entry_id) REFERENCES waitlist_entries (business_id, id),
    FOREIGN KEY (business_id, staff_id) REFERENCES staff_members (business_id, id),
    FOREIGN KEY (appointment_id, business_id) REFERENCES appointments (id, business_id)
);
CREATE INDEX ON waitlist_offers (entry_id);
CREATE UNIQUE INDEX ON waitlist_offers (business_id, entry_id) WHERE status = 'pending';
CREATE INDEX ON waitlist_offers (expires_at) WHERE status = 'pending';
CREATE INDEX ON waitlist_offers (business_id, starts_at);
CREATE INDEX ON waitlist_offers (business_id, ended_at) WHERE status = 'accepted';

-- Time that a calendar change freed, for as long as an entry may still be offered it.
CREATE TABLE freed_intervals (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    business_id uuid NOT NULL,
    staff_id uuid NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    -- Its next offer waits for the quiet hours to end.
    is_deferred boolean NOT NULL DEFAULT false,
    UNIQUE (business_id, staff_id, starts_at, ends_at),
    FOREIGN KEY (business_id, staff_id) REFERENCES staff_members (business_id, id)
);
CREATE INDEX ON freed_intervals (business_id) WHERE is_deferred;
