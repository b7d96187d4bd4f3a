CREATE TABLE messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    -- NULL for a sign-in code.
    business_id uuid REFERENCES businesses,
    -- NULL for a one-time code and a staff invitation.
    client_id uuid,
    type text NOT NULL,
    -- By type: the appointment, waitlist offer, payment, client, invited staff member or one-time code.
    object_id uuid NOT NULL,
    is_for_series boolean NOT NULL DEFAULT false,
    -- Set on what a scan queues, which must be sent once.
    deduplication_key text UNIQUE,
    phone text NOT NULL,
    language text NOT NULL CHECK (language IN ('en', 'he')),
    -- The text of the latest attempt, with its link tokens or code masked.
    body text NOT NULL DEFAULT '',
    channel text NOT NULL DEFAULT 'whatsapp' CHECK (channel IN ('whatsapp', 'sms')),
    status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'delivered', 'failed', 'skipped')),
    provider_id text,
    first_error_at timestamptz,
    -- Set while a queued message waits for its next attempt and has no job.
    retry_at timestamptz,
    resolution text CHECK (resolution IN ('retried', 'drafted', 'dismissed')),
    created_at timestamptz NOT NULL,
    FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id)
);
CREATE INDEX ON messages (business_id, sort_index);
CREATE INDEX ON messages (business_id, sort_index) WHERE status = 'failed' AND resolution IS NULL;
CREATE INDEX ON messages (client_id, sort_index, business_id);
CREATE INDEX ON messages (phone, sort_index);
CREATE INDEX ON messages (retry_at) WHERE retry_at IS NOT NULL;
CREATE INDEX ON messages (created_at) WHERE client_id IS NULL;

-- Only the templates that differ from the defaults.
CREATE TABLE message_templates (
    business_id uuid NOT NULL REFERENCES businesses,
    type text NOT NULL,
    language text NOT NULL CHECK (language IN ('en', 'he')),
    body text NOT NULL,
    PRIMARY KEY (business_id, type, language)
);

-- The value of scheduled_at when the reminder was queued. A move changes scheduled_at, which returns
-- the appointment to the index of those that await a reminder.
ALTER TABLE appointments ADD COLUMN reminded_scheduled_at timestamptz;
CREATE INDEX appointments_awaiting_reminder_idx ON appointments (business_id, starts_at)
    WHERE status IN ('booked', 'confirmed') AND reminded_scheduled_at IS DISTINCT FROM scheduled_at;

-- Returns NULL for an appointment scheduled in its last two hours, which its confirmation covers.
CREATE FUNCTION get_reminder_time(starts_at timestamptz, scheduled_at timestamptz, lead_hours int)
RETURNS timestamptz LANGUAGE sql STABLE AS $$
    SELECT CASE
        WHEN scheduled_at < starts_at - make_interval(hours => lead_hours) THEN starts_at - make_interval(hours => lead_hours)
        WHEN scheduled_at < starts_at - interval '2 hours' THEN starts_at - interval '2 hours'
    END
$$;

-- When the birthday scan next visits the business.
ALTER TABLE businesses ADD COLUMN next_greeting_at timestamptz NOT NULL DEFAULT 'epoch';
CREATE INDEX ON businesses (next_greeting_at) WHERE birthday_on;
