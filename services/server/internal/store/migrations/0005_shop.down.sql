DELETE FROM notifications WHERE type IN ('order_placed', 'order_status');
ALTER TABLE notifications
    DROP CONSTRAINT notifications_type_known,
    ADD CONSTRAINT notifications_type_known CHECK (type IN (
        'album_design_reviewed', 'album_design_submitted', 'links_open', 'photos_ready',
        'request_received', 'request_reply', 'selection_reopened', 'selection_submitted',
        'stage_changed'
    ));
DROP TABLE order_line_images, order_lines, order_addresses, order_status_entries, orders,
    default_addresses, addresses, cart_lines, product_options, products, shop_images;
