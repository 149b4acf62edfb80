ALTER TABLE couples
    DROP COLUMN photo_count,
    DROP COLUMN cover_photo_id,
    DROP COLUMN favourite_count,
    DROP COLUMN selection_version,
    DROP COLUMN selection_submitted_at;
DROP TABLE photos, photo_batches;
