CREATE INDEX photos_by_scene ON photos (couple_id, scene);
CREATE INDEX cart_lines_upload_id ON cart_lines (upload_id);
