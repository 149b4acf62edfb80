DROP INDEX photos_by_scene, cart_lines_upload_id;
