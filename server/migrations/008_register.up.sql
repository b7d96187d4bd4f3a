-- A business without a row is an exempt dealer whose receipts start at 1.
CREATE TABLE payment_settings (
    business_id uuid PRIMARY KEY REFERENCES businesses,
    dealer_type text NOT NULL CHECK (dealer_type IN ('exempt', 'licensed')),
    tax_id text NOT NULL,
    vat_basis_points int NOT NULL,
    first_receipt_number int NOT NULL,
    bit_phone text NOT NULL,
    bit_link text NOT NULL,
    paybox_phone text NOT NULL,
    paybox_link text NOT NULL,
    bank_details text NOT NULL
);

CREATE TABLE products (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL REFERENCES businesses,
    name text NOT NULL,
    price_agorot int NOT NULL CHECK (price_agorot >= 0)
);
CREATE INDEX ON products (business_id, name);

CREATE TABLE punch_card_packages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL,
    service_id uuid NOT NULL,
    name text NOT NULL,
    visit_count int NOT NULL CHECK (visit_count > 0),
    price_agorot int NOT NULL CHECK (price_agorot >= 0),
    -- NULL if its cards never expire.
    validity_months int,
    FOREIGN KEY (business_id, service_id) REFERENCES services (business_id, id)
);
CREATE INDEX ON punch_card_packages (business_id, name);

-- Revenue is sum(received_agorot). The column has the same sum per payment in payments,
-- payment_tenders and payment_lines. Never filter on voided_at: a void has its own negative refund.
CREATE TABLE payments (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL,
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    kind text NOT NULL CHECK (kind IN ('deposit', 'sale', 'refund')),
    -- NULL for a walk-in.
    client_id uuid,
    appointment_id uuid,
    -- The sale or deposit whose money a refund returns.
    refunded_payment_id uuid CHECK ((refunded_payment_id IS NOT NULL) = (kind = 'refund')),
    -- NULL unless the discount was given as a percent.
    discount_percent int CHECK (discount_percent BETWEEN 0 AND 100),
    discount_agorot int NOT NULL CHECK (discount_agorot >= 0),
    -- After the discount: the sum of the tenders' amounts, deposit credit included.
    total_agorot int NOT NULL CHECK (total_agorot >= 0),
    -- The money that moved: negative for a refund, and without deposit credit.
    received_agorot int NOT NULL,
    -- The business's local date at created_at.
    paid_on date NOT NULL,
    created_by_staff_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    voided_at timestamptz,
    UNIQUE (id, business_id),
    FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id),
    FOREIGN KEY (appointment_id, business_id) REFERENCES appointments (id, business_id),
    FOREIGN KEY (refunded_payment_id, business_id) REFERENCES payments (id, business_id),
    FOREIGN KEY (business_id, created_by_staff_id) REFERENCES staff_members (business_id, id)
);
CREATE INDEX ON payments (business_id, paid_on, sort_index) INCLUDE (received_agorot);
CREATE INDEX ON payments (client_id, business_id) INCLUDE (received_agorot);
CREATE INDEX ON payments (appointment_id);
-- An appointment has at most one sale and one deposit in effect.
CREATE UNIQUE INDEX ON payments (appointment_id, kind) WHERE kind <> 'refund' AND voided_at IS NULL;

CREATE TABLE payment_tenders (
    payment_id uuid NOT NULL,
    sort_index int NOT NULL,
    business_id uuid NOT NULL,
    -- Copied from the payment, so that a report needs no join.
    paid_on date NOT NULL,
    method text NOT NULL CHECK (
        method IN ('cash', 'bit', 'paybox', 'transfer', 'card_terminal', 'deposit_credit')),
    reference text NOT NULL,
    amount_agorot int NOT NULL CHECK (amount_agorot > 0),
    -- amount_agorot; negative in a refund, and 0 for deposit credit.
    received_agorot int NOT NULL,
    PRIMARY KEY (payment_id, sort_index, business_id),
    FOREIGN KEY (payment_id, business_id) REFERENCES payments (id, business_id)
);
CREATE INDEX ON payment_tenders (business_id, paid_on) INCLUDE (method, received_agorot);
CREATE INDEX ON payment_tenders (reference, business_id) WHERE reference <> '';

CREATE TABLE punch_cards (
    id uuid PRIMARY KEY,
    business_id uuid NOT NULL,
    sort_index bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    client_id uuid NOT NULL,
    service_id uuid NOT NULL,
    -- The sale of the card.
    payment_id uuid NOT NULL,
    name text NOT NULL,
    total_visits int NOT NULL,
    used_visits int NOT NULL DEFAULT 0 CHECK (used_visits BETWEEN 0 AND total_visits),
    -- The last local date on which it can be used; NULL if it never expires.
    expires_on date,
    is_voided boolean NOT NULL DEFAULT false,
    UNIQUE (id, business_id),
    FOREIGN KEY (business_id, client_id) REFERENCES clients (business_id, id),
    FOREIGN KEY (business_id, service_id) REFERENCES services (business_id, id),
    -- Deferred, because a line of the sale that sells a card can already redeem it.
    FOREIGN KEY (payment_id, business_id) REFERENCES payments (id, business_id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON punch_cards (client_id);
CREATE INDEX ON punch_cards (payment_id);

CREATE TABLE payment_lines (
    payment_id uuid NOT NULL,
    sort_index int NOT NULL,
    business_id uuid NOT NULL,
    -- Copied from the payment, so that a report needs no join.
    paid_on date NOT NULL,
    -- A sale's 'deposit_credit' line is negative and has the staff member and service of the deposit's
    -- line, so the revenue ends up with whoever performed the service.
    kind text NOT NULL CHECK (kind IN ('service', 'product', 'punch_card', 'deposit', 'deposit_credit')),
    -- The name of the service, product or package when it was sold.
    description text NOT NULL,
    -- Who performed the service or made the sale.
    staff_id uuid NOT NULL,
    -- NULL for a product.
    service_id uuid,
    quantity int NOT NULL CHECK (quantity > 0),
    unit_price_agorot int NOT NULL CHECK (unit_price_agorot >= 0),
    -- The line's share of the payment's discount.
    discount_agorot int NOT NULL CHECK (discount_agorot >= 0),
    -- quantity * unit_price_agorot - discount_agorot; negated for deposit credit, and again in a refund.
    received_agorot int NOT NULL,
    -- Set on a redemption, which costs 0: the card, and which of its visits this was, from 1.
    punch_card_id uuid,
    punch_card_visit int,
    PRIMARY KEY (payment_id, sort_index, business_id),
    FOREIGN KEY (payment_id, business_id) REFERENCES payments (id, business_id),
    FOREIGN KEY (business_id, staff_id) REFERENCES staff_members (business_id, id),
    FOREIGN KEY (business_id, service_id) REFERENCES services (business_id, id),
    FOREIGN KEY (punch_card_id, business_id) REFERENCES punch_cards (id, business_id)
);
CREATE INDEX ON payment_lines (business_id, paid_on) INCLUDE (kind, staff_id, service_id, received_agorot);
CREATE INDEX ON payment_lines (punch_card_id) WHERE punch_card_id IS NOT NULL;

-- A payment has a receipt exactly when money moved. The row is a snapshot of what the document prints.
CREATE TABLE receipts (
    payment_id uuid PRIMARY KEY,
    business_id uuid NOT NULL,
    number int NOT NULL,
    document_type text NOT NULL CHECK (
        document_type IN ('receipt', 'refund_receipt', 'tax_invoice_receipt', 'credit_note')),
    language text NOT NULL CHECK (language IN ('en', 'he')),
    business_name text NOT NULL,
    business_address text NOT NULL,
    business_phone text NOT NULL,
    tax_id text NOT NULL,
    -- Empty for a walk-in.
    client_name text NOT NULL,
    -- 1800 is 18%; 0 for an exempt dealer.
    vat_basis_points int NOT NULL,
    -- The VAT included in the payment's received_agorot, with the same sign.
    vat_agorot int NOT NULL,
    -- How the PDF marked "original" was issued; NULL until it is. Every other PDF is a copy.
    original_issued_as text CHECK (original_issued_as IN ('link', 'file')),
    -- The original, if it was issued as a file.
    pdf_key text,
    UNIQUE (business_id, number),
    FOREIGN KEY (payment_id, business_id) REFERENCES payments (id, business_id)
);

-- A client's "I've paid" that staff have not reviewed yet.
CREATE TABLE deposit_claims (
    appointment_id uuid PRIMARY KEY,
    business_id uuid NOT NULL,
    claimed_at timestamptz NOT NULL,
    FOREIGN KEY (appointment_id, business_id) REFERENCES appointments (id, business_id)
);
CREATE INDEX ON deposit_claims (business_id);
CREATE INDEX ON appointments (business_id) WHERE deposit_status = 'refund_due';

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on table % is not allowed: void the payment instead', TG_OP, TG_TABLE_NAME
        USING ERRCODE = 'restrict_violation';
END;
$$;

-- Only client_id (for merging clients) and voided_at can change.
CREATE TRIGGER protect_ledger
BEFORE DELETE OR TRUNCATE OR UPDATE OF id, business_id, kind, appointment_id, refunded_payment_id, discount_percent,
    discount_agorot, total_agorot, received_agorot, paid_on, created_by_staff_id, created_at
ON payments EXECUTE FUNCTION reject_ledger_change();

-- Only original_issued_as and pdf_key can change.
CREATE TRIGGER protect_ledger
BEFORE DELETE OR TRUNCATE OR UPDATE OF payment_id, business_id, number, document_type, language, business_name,
    business_address, business_phone, tax_id, client_name, vat_basis_points, vat_agorot
ON receipts EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER protect_ledger BEFORE DELETE OR TRUNCATE OR UPDATE
ON payment_tenders EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER protect_ledger BEFORE DELETE OR TRUNCATE OR UPDATE
ON payment_lines EXECUTE FUNCTION reject_ledger_change();
