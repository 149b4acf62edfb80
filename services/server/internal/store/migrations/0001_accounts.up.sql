CREATE TABLE couples (
    id uuid PRIMARY KEY,
    partner_names text[] NOT NULL,
    -- partner_names in lower case without diacritics.
    search_text text NOT NULL,
    wedding_date date NOT NULL,
    stage text NOT NULL DEFAULT 'agreement',
    favourite_limit integer NOT NULL,
    selection_status text NOT NULL DEFAULT 'open',
    are_credentials_sent boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    CONSTRAINT couples_has_two_partners CHECK (cardinality(partner_names) = 2),
    CONSTRAINT couples_stage_known CHECK (stage IN (
        'agreement', 'shoot_scheduled', 'shot', 'editing', 'selection', 'album_production',
        'delivered'
    )),
    CONSTRAINT couples_favourite_limit_positive CHECK (favourite_limit > 0),
    CONSTRAINT couples_selection_status_known
        CHECK (selection_status IN ('open', 'submitted', 'reopened'))
);

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    role text NOT NULL,
    couple_id uuid REFERENCES couples ON DELETE CASCADE,
    staff_name text,
    phone_e164 text NOT NULL,
    password_hash text NOT NULL,
    password_issued_at timestamptz NOT NULL,
    -- True after the first sign-in since password_issued_at.
    has_signed_in boolean NOT NULL DEFAULT false,
    is_disabled boolean NOT NULL DEFAULT false,
    CONSTRAINT accounts_phone_unique UNIQUE (phone_e164),
    CONSTRAINT accounts_one_per_couple UNIQUE (couple_id),
    CONSTRAINT accounts_phone_is_e164 CHECK (phone_e164 ~ '^\+[1-9][0-9]{4,18}$'),
    CONSTRAINT accounts_columns_match_role CHECK (
        (role = 'couple' AND couple_id IS NOT NULL AND staff_name IS NULL)
        OR (role = 'staff' AND couple_id IS NULL AND staff_name IS NOT NULL)
    )
);

-- Deleting a row revokes its token.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);

-- Keyed by number, not by account, so that unknown numbers behave like known ones.
CREATE TABLE sign_in_failures (
    phone_e164 text PRIMARY KEY,
    failure_times timestamptz[] NOT NULL DEFAULT '{}',
    locked_until timestamptz
);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    type text NOT NULL,
    ref_id uuid NOT NULL,
    sent_at timestamptz NOT NULL,
    is_read boolean NOT NULL DEFAULT false,
    CONSTRAINT notifications_type_known
        CHECK (type IN ('photos_ready', 'selection_reopened', 'selection_submitted'))
);
CREATE INDEX notifications_newest_first ON notifications (account_id, sent_at DESC, id DESC);
CREATE INDEX notifications_couple_id ON notifications (couple_id);
