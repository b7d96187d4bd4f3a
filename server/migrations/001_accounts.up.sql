CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE businesses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    slug text NOT NULL UNIQUE,
    kind text NOT NULL,
    -- Raises an error for a name that PostgreSQL lacks, which would fail each scan over all businesses.
    time_zone text NOT NULL CHECK ('epoch'::timestamptz AT TIME ZONE time_zone IS NOT NULL),
    currency text NOT NULL DEFAULT 'ILS' CHECK (currency = 'ILS'),
    language text NOT NULL CHECK (language IN ('en', 'he')),
    phone text NOT NULL,
    address text NOT NULL,
    logo_key text,
    min_lead_minutes int NOT NULL DEFAULT 60,
    max_advance_days int NOT NULL DEFAULT 60,
    cancel_window_hours int NOT NULL DEFAULT 24,
    reminder_hours int NOT NULL DEFAULT 24,
    birthday_on boolean NOT NULL DEFAULT true,
    quiet_start_minute int,
    quiet_end_minute int,
    -- The current version of the health declaration.
    form_version int NOT NULL DEFAULT 1,
    setup_step text NOT NULL DEFAULT 'services',
    created_at timestamptz NOT NULL,
    -- Set when the only owner deletes their account. The slug stays taken.
    closed_at timestamptz
);
CREATE INDEX ON businesses (id) WHERE closed_at IS NOT NULL;

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- A lowercase email address or an E.164 phone number.
    address text NOT NULL UNIQUE,
    is_verified boolean NOT NULL,
    password_hash bytea,
    last_business_id uuid REFERENCES businesses ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE roles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL REFERENCES businesses,
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    name text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('owner', 'receptionist', 'staff', 'custom')),
    permissions text[] NOT NULL,
    UNIQUE (business_id, id)
);
CREATE UNIQUE INDEX ON roles (business_id, lower(name));

CREATE TABLE staff_members (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL REFERENCES businesses,
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    role_id uuid NOT NULL,
    name text NOT NULL,
    color text NOT NULL,
    is_active boolean NOT NULL DEFAULT true,
    is_bookable boolean NOT NULL,
    has_own_hours boolean NOT NULL DEFAULT false,
    -- Whoever verifies invited_address before invitation_expires_at becomes the staff member.
    invited_address text,
    invitation_expires_at timestamptz CHECK ((invitation_expires_at IS NULL) = (invited_address IS NULL)),
    UNIQUE (business_id, id),
    UNIQUE (user_id, business_id),
    UNIQUE (invited_address, business_id),
    FOREIGN KEY (business_id, role_id) REFERENCES roles (business_id, id)
);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- NULL until the user creates or joins a business.
    staff_id uuid REFERENCES staff_members ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (staff_id);

CREATE TABLE one_time_codes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    address text NOT NULL,
    purpose text NOT NULL,
    -- NULL until the job that sends the code creates it.
    code_hash bytea,
    failure_count int NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    UNIQUE (address, purpose)
);

CREATE TABLE phone_verifications (
    token_hash bytea PRIMARY KEY,
    business_id uuid NOT NULL REFERENCES businesses,
    phone text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    key text PRIMARY KEY,
    request_count int NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
    caller text NOT NULL,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    result bytea,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (caller, key)
);
CREATE INDEX ON idempotency_keys (expires_at);
