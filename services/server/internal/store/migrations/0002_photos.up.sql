CREATE TABLE photo_batches (
    id uuid PRIMARY KEY,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    photo_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    -- NULL while the batch is open.
    published_at timestamptz,
    CONSTRAINT photo_batches_couple_key UNIQUE (couple_id, id),
    CONSTRAINT photo_batches_photo_count_not_negative CHECK (photo_count >= 0)
);
CREATE UNIQUE INDEX photo_batches_one_open_per_couple ON photo_batches (couple_id)
    WHERE published_at IS NULL;

CREATE TABLE photos (
    id uuid PRIMARY KEY,
    couple_id uuid NOT NULL,
    batch_id uuid NOT NULL,
    -- With couple_id, the key of the files in the media library.
    media_id uuid NOT NULL,
    sha256 bytea NOT NULL,
    -- Part of the media URLs. It increases whenever media_id changes.
    version integer NOT NULL DEFAULT 1,
    filename text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    placeholder text NOT NULL,
    captured_at timestamptz,
    uploaded_at timestamptz NOT NULL,
    is_published boolean NOT NULL DEFAULT false,
    is_favourite boolean NOT NULL DEFAULT false,
    -- Empty for photos without a scene, which are ordered as one scene.
    scene text COLLATE "C" NOT NULL,
    -- The earliest sort_time among the scene's published photos. Publication sets it.
    scene_sort_time timestamptz NOT NULL DEFAULT 'infinity',
    sort_time timestamptz NOT NULL GENERATED ALWAYS AS (coalesce(captured_at, 'infinity')) STORED,
    filename_sort_key bytea NOT NULL,
    CONSTRAINT photos_batch_of_same_couple FOREIGN KEY (couple_id, batch_id)
        REFERENCES photo_batches (couple_id, id) ON DELETE CASCADE,
    CONSTRAINT photos_content_unique_per_couple UNIQUE (sha256, couple_id),
    CONSTRAINT photos_dimensions_positive CHECK (width > 0 AND height > 0),
    CONSTRAINT photos_favourite_is_published CHECK (is_published OR NOT is_favourite)
);
CREATE INDEX photos_gallery_order
    ON photos (couple_id, scene_sort_time, scene, sort_time, filename_sort_key, id);
CREATE INDEX photos_batch_id ON photos (batch_id);
CREATE INDEX photos_favourites ON photos (couple_id) WHERE is_favourite;

-- The counts and the cover are stored so that a list of couples does not scan their photos.
ALTER TABLE couples
    ADD COLUMN photo_count integer NOT NULL DEFAULT 0,
    ADD COLUMN cover_photo_id uuid REFERENCES photos ON DELETE SET NULL,
    ADD COLUMN favourite_count integer NOT NULL DEFAULT 0,
    ADD COLUMN selection_version integer NOT NULL DEFAULT 1,
    ADD COLUMN selection_submitted_at timestamptz,
    ADD CONSTRAINT couples_favourite_count_within_limit
        CHECK (favourite_count BETWEEN 0 AND favourite_limit),
    ADD CONSTRAINT couples_submitted_selection_not_empty
        CHECK (selection_status <> 'submitted' OR favourite_count > 0);
CREATE INDEX couples_cover_photo_id ON couples (cover_photo_id);
