DELETE FROM notifications
WHERE type IN ('album_design_reviewed', 'album_design_submitted', 'links_open', 'stage_changed');
ALTER TABLE notifications
    DROP CONSTRAINT notifications_type_known,
    ADD CONSTRAINT notifications_type_known
        CHECK (type IN ('photos_ready', 'selection_reopened', 'selection_submitted'));
ALTER TABLE couples DROP COLUMN chosen_cover_photo_id;
DROP TABLE guide_notes, delivery_links, songs, album_designs, album_options, timeline_entries;
