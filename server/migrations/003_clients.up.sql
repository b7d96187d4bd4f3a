CREATE TABLE clients (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL REFERENCES businesses,
    name text NOT NULL,
    search_name text NOT NULL GENERATED ALWAYS AS (lower(name)) STORED,
    -- E.164. A family can share one.
    phone text,
    birthday date,
    language text NOT NULL CHECK (language IN ('en', 'he')),
    marketing_opt_in boolean NOT NULL DEFAULT false,
    is_blocked boolean NOT NULL DEFAULT false,
    -- Copied from the latest signed form, so that the calendar reads no health answers.
    signed_form_version int NOT NULL DEFAULT 0,
    has_health_alert boolean NOT NULL DEFAULT false,
    -- True from a form request until the next signing, so that a link can replace a current form.
    is_form_requested boolean NOT NULL DEFAULT false,
    created_by_staff_id uuid,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    -- When a data deletion request was carried out.
    purged_at timestamptz,
    UNIQUE (business_id, id),
    FOREIGN KEY (business_id, created_by_staff_id) REFERENCES staff_members (business_id, id)
);
CREATE INDEX ON clients (business_id, search_name, id) WHERE deleted_at IS NULL;
CREATE INDEX ON clients (phone, business_id);
CREATE INDEX ON clients (created_by_staff_id);
CREATE INDEX ON clients USING gin (business_id, search_name gin_trgm_ops);
CREATE INDEX ON clients (business_id, search_name, id) WHERE deleted_at IS NOT NULL AND purged_at IS NULL;
