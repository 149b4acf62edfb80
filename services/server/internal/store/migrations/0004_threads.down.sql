DROP INDEX notifications_unread;
DELETE FROM notifications WHERE type IN ('request_received', 'request_reply');
ALTER TABLE notifications
    DROP CONSTRAINT notifications_type_known,
    ADD CONSTRAINT notifications_type_known CHECK (type IN (
        'album_design_reviewed', 'album_design_submitted', 'links_open', 'photos_ready',
        'selection_reopened', 'selection_submitted', 'stage_changed'
    ));
DROP TRIGGER sessions_notify_revoked ON sessions;
DROP FUNCTION notify_session_revoked;
DROP TABLE devices, idempotency_keys, messages, threads;
