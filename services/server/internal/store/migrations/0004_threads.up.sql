CREATE TABLE threads (
    id uuid PRIMARY KEY,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    category text NOT NULL,
    status text NOT NULL,
    last_message_at timestamptz NOT NULL,
    -- The time of the first message that staff have not answered.
    waiting_since timestamptz,
    -- The staff replies that the couple has not read.
    unread_reply_count integer NOT NULL DEFAULT 0,
    CONSTRAINT threads_category_known
        CHECK (category IN ('retouch', 'album_cover', 'delivery', 'other')),
    CONSTRAINT threads_status_known CHECK (status IN ('open', 'answered', 'closed')),
    CONSTRAINT threads_waiting_while_open CHECK ((status = 'open') = (waiting_since IS NOT NULL))
);
CREATE INDEX threads_by_couple ON threads (couple_id, last_message_at DESC, id DESC);
CREATE INDEX threads_by_status ON threads (status, last_message_at DESC, id DESC);
CREATE INDEX threads_longest_waiting ON threads (waiting_since, id) WHERE status = 'open';

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    -- Orders a thread's messages, even if the clocks of two instances differ.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    author_role text NOT NULL,
    staff_name text,
    text text NOT NULL,
    -- Not foreign keys: a message outlives its photos.
    photo_ids uuid[] NOT NULL,
    sent_at timestamptz NOT NULL,
    idempotency_key text,
    CONSTRAINT messages_author_role_known CHECK (author_role IN ('couple', 'staff')),
    CONSTRAINT messages_text_not_empty CHECK (text <> ''),
    CONSTRAINT messages_at_most_three_photos CHECK (cardinality(photo_ids) <= 3)
);
CREATE INDEX messages_in_order ON messages (thread_id, sequence_number);

CREATE TABLE idempotency_keys (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    key text NOT NULL,
    request_sha256 bytea NOT NULL,
    -- The record that the first request created, in any table.
    record_id uuid NOT NULL,
    CONSTRAINT idempotency_keys_unique_per_account PRIMARY KEY (account_id, key)
);

CREATE TABLE devices (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    token text NOT NULL,
    platform text NOT NULL,
    language text NOT NULL,
    is_notify_enabled boolean NOT NULL,
    CONSTRAINT devices_one_per_session PRIMARY KEY (session_id),
    CONSTRAINT devices_token_unique UNIQUE (token),
    CONSTRAINT devices_platform_known CHECK (platform IN ('ios', 'android')),
    CONSTRAINT devices_language_known CHECK (language IN ('en', 'tr'))
);

-- A trigger covers every way in which a session is revoked, including a cascade.
CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('revoked_sessions', OLD.id::text);
    RETURN NULL;
END
$$;
CREATE TRIGGER sessions_notify_revoked AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();

ALTER TABLE notifications
    DROP CONSTRAINT notifications_type_known,
    ADD CONSTRAINT notifications_type_known CHECK (type IN (
        'album_design_reviewed', 'album_design_submitted', 'links_open', 'photos_ready',
        'request_received', 'request_reply', 'selection_reopened', 'selection_submitted',
        'stage_changed'
    ));
CREATE INDEX notifications_unread ON notifications (account_id) WHERE NOT is_read;
