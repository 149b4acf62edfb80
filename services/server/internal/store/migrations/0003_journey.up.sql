-- The stages that a couple has reached. A skipped or rolled-back stage has no row.
CREATE TABLE timeline_entries (
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    stage text NOT NULL,
    reached_at timestamptz NOT NULL,
    PRIMARY KEY (couple_id, stage)
);
INSERT INTO timeline_entries SELECT id, 'agreement', created_at FROM couples;

-- Takes precedence over cover_photo_id, which publication recomputes.
ALTER TABLE couples ADD COLUMN chosen_cover_photo_id uuid REFERENCES photos ON DELETE SET NULL;
CREATE INDEX couples_chosen_cover_photo_id ON couples (chosen_cover_photo_id);

CREATE TABLE album_options (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    name text NOT NULL,
    swatch_hex text,
    is_active boolean NOT NULL,
    CONSTRAINT album_options_kind_known CHECK (kind IN ('model', 'color')),
    CONSTRAINT album_options_swatch_matches_kind CHECK ((kind = 'color') = (swatch_hex IS NOT NULL)),
    CONSTRAINT album_options_swatch_is_hex CHECK (swatch_hex ~ '^#[0-9a-f]{6}$')
);

CREATE TABLE album_designs (
    id uuid PRIMARY KEY,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    model_id uuid NOT NULL REFERENCES album_options,
    cover_color_id uuid NOT NULL REFERENCES album_options,
    cover_text text NOT NULL,
    status text NOT NULL DEFAULT 'draft',
    version integer NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL,
    CONSTRAINT album_designs_one_per_couple UNIQUE (couple_id),
    CONSTRAINT album_designs_status_known CHECK (status IN ('draft', 'submitted', 'accepted'))
);

CREATE TABLE songs (
    id uuid PRIMARY KEY,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    title text NOT NULL,
    artist text NOT NULL,
    link text,
    position integer NOT NULL,
    -- Deferrable, so that it is checked after a statement that renumbers several songs.
    CONSTRAINT songs_position_unique_per_couple UNIQUE (couple_id, position) DEFERRABLE,
    CONSTRAINT songs_at_most_three_per_couple CHECK (position BETWEEN 1 AND 3),
    CONSTRAINT songs_link_is_https CHECK (link LIKE 'https://%')
);

CREATE TABLE delivery_links (
    id uuid PRIMARY KEY,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    kind text NOT NULL,
    label text NOT NULL,
    url text NOT NULL,
    -- NULL while the link is hidden.
    published_at timestamptz,
    -- The last valid day in the studio's time zone.
    expires_at date,
    -- Set by staff or the expiry job. A link past expires_at is expired without it.
    is_marked_expired boolean NOT NULL DEFAULT false,
    CONSTRAINT delivery_links_kind_known CHECK (kind IN ('photos', 'film', 'clip')),
    CONSTRAINT delivery_links_url_is_https CHECK (url LIKE 'https://%'),
    CONSTRAINT delivery_links_expired_is_published
        CHECK (published_at IS NOT NULL OR NOT is_marked_expired)
);
CREATE INDEX delivery_links_couple_id ON delivery_links (couple_id);

CREATE TABLE guide_notes (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    body_markdown text NOT NULL,
    position integer NOT NULL
);

ALTER TABLE notifications
    DROP CONSTRAINT notifications_type_known,
    ADD CONSTRAINT notifications_type_known CHECK (type IN (
        'album_design_reviewed', 'album_design_submitted', 'links_open', 'photos_ready',
        'selection_reopened', 'selection_submitted', 'stage_changed'
    ));
