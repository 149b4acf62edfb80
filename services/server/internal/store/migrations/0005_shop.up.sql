-- Images outside the gallery. The id is also the media id of the files.
CREATE TABLE shop_images (
    id uuid PRIMARY KEY,
    -- NULL for a product image.
    couple_id uuid REFERENCES couples ON DELETE CASCADE,
    sha256 bytea NOT NULL,
    filename text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    placeholder text NOT NULL,
    uploaded_at timestamptz NOT NULL
);
CREATE INDEX shop_images_by_content ON shop_images (couple_id, sha256);

CREATE TABLE products (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    name text NOT NULL,
    description text NOT NULL,
    image_id uuid REFERENCES shop_images,
    is_active boolean NOT NULL,
    CONSTRAINT products_kind_known CHECK (kind IN ('print', 'canvas', 'album'))
);

-- An option is withdrawn, never deleted, so that a cart can still name it.
CREATE TABLE product_options (
    id uuid PRIMARY KEY,
    product_id uuid NOT NULL REFERENCES products,
    position integer NOT NULL,
    label text NOT NULL,
    price_minor integer NOT NULL,
    is_withdrawn boolean NOT NULL DEFAULT false,
    CONSTRAINT product_options_price_positive CHECK (price_minor > 0)
);
CREATE INDEX product_options_in_order ON product_options (product_id, position);

CREATE TABLE cart_lines (
    id uuid PRIMARY KEY,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    option_id uuid NOT NULL REFERENCES product_options,
    quantity integer NOT NULL,
    -- Not a foreign key: a line whose photo is deleted stays in the cart, as unavailable.
    photo_id uuid,
    upload_id uuid REFERENCES shop_images ON DELETE CASCADE,
    CONSTRAINT cart_lines_quantity_within_limit CHECK (quantity BETWEEN 1 AND 10),
    CONSTRAINT cart_lines_at_most_one_image CHECK (num_nonnulls(photo_id, upload_id) <= 1),
    CONSTRAINT cart_lines_unique_per_choice
        UNIQUE NULLS NOT DISTINCT (couple_id, option_id, photo_id, upload_id)
);

CREATE TABLE addresses (
    id uuid PRIMARY KEY,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    recipient text NOT NULL,
    phone_e164 text NOT NULL,
    line text NOT NULL,
    district text NOT NULL,
    city text NOT NULL,
    postal_code text NOT NULL,
    CONSTRAINT addresses_couple_key UNIQUE (couple_id, id),
    CONSTRAINT addresses_postal_code_has_five_digits CHECK (postal_code ~ '^[0-9]{5}$')
);

-- The primary key allows at most one default, and addresses_couple_has_default requires one.
CREATE TABLE default_addresses (
    couple_id uuid NOT NULL,
    address_id uuid NOT NULL,
    CONSTRAINT default_addresses_one_per_couple PRIMARY KEY (couple_id),
    CONSTRAINT default_addresses_address_of_same_couple FOREIGN KEY (couple_id, address_id)
        REFERENCES addresses (couple_id, id) ON DELETE CASCADE
);
ALTER TABLE addresses ADD CONSTRAINT addresses_couple_has_default FOREIGN KEY (couple_id)
    REFERENCES default_addresses DEFERRABLE INITIALLY DEFERRED;

-- An order outlives its couple. Its personal data is in order_addresses and order_line_images,
-- which are deleted with the couple.
CREATE TABLE orders (
    id uuid PRIMARY KEY,
    number integer GENERATED ALWAYS AS IDENTITY (START WITH 1001),
    couple_id uuid REFERENCES couples ON DELETE SET NULL,
    status text NOT NULL,
    total_minor bigint NOT NULL,
    placed_at timestamptz NOT NULL,
    CONSTRAINT orders_status_key UNIQUE (id, status),
    CONSTRAINT orders_status_known
        CHECK (status IN ('placed', 'confirmed', 'in_production', 'shipped', 'cancelled')),
    CONSTRAINT orders_couple_kept_while_unfinished
        CHECK (couple_id IS NOT NULL OR status IN ('shipped', 'cancelled'))
);
CREATE INDEX orders_newest_first ON orders (placed_at DESC, id DESC);
CREATE INDEX orders_by_couple ON orders (couple_id, placed_at DESC, id DESC);
CREATE INDEX orders_by_status ON orders (status, placed_at DESC, id DESC);

CREATE TABLE order_status_entries (
    order_id uuid NOT NULL REFERENCES orders,
    -- Orders the history, even if the clocks of two instances differ.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    status text NOT NULL,
    changed_at timestamptz NOT NULL,
    CONSTRAINT order_status_entries_one_per_status PRIMARY KEY (order_id, status)
);

CREATE TABLE order_addresses (
    order_id uuid PRIMARY KEY REFERENCES orders,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    recipient text NOT NULL,
    phone_e164 text NOT NULL,
    line text NOT NULL,
    district text NOT NULL,
    city text NOT NULL,
    postal_code text NOT NULL
);
CREATE INDEX order_addresses_couple_id ON order_addresses (couple_id);

-- The id is that of the cart line.
CREATE TABLE order_lines (
    id uuid PRIMARY KEY,
    order_id uuid NOT NULL REFERENCES orders,
    product_kind text NOT NULL,
    product_name text NOT NULL,
    option_label text NOT NULL,
    unit_price_minor integer NOT NULL,
    quantity integer NOT NULL
);
CREATE INDEX order_lines_in_order ON order_lines (order_id, id);

CREATE TABLE order_line_images (
    line_id uuid PRIMARY KEY REFERENCES order_lines,
    couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
    order_id uuid NOT NULL,
    -- The foreign key keeps this equal to orders.status, so that the check below can read it.
    order_status text NOT NULL,
    filename text NOT NULL,
    photo_id uuid REFERENCES photos ON DELETE SET NULL,
    upload_id uuid REFERENCES shop_images ON DELETE SET NULL,
    CONSTRAINT order_line_images_status_of_order FOREIGN KEY (order_id, order_status)
        REFERENCES orders (id, status) ON UPDATE CASCADE,
    CONSTRAINT order_line_images_kept_while_unfinished
        CHECK (num_nonnulls(photo_id, upload_id) = 1 OR order_status IN ('shipped', 'cancelled'))
);
CREATE INDEX order_line_images_couple_id ON order_line_images (couple_id);
CREATE INDEX order_line_images_order_id ON order_line_images (order_id);
CREATE INDEX order_line_images_photo_id ON order_line_images (photo_id);
CREATE INDEX order_line_images_upload_id ON order_line_images (upload_id);

ALTER TABLE notifications
    DROP CONSTRAINT notifications_type_known,
    ADD CONSTRAINT notifications_type_known CHECK (type IN (
        'album_design_reviewed', 'album_design_submitted', 'links_open', 'order_placed',
        'order_status', 'photos_ready', 'request_received', 'request_reply', 'selection_reopened',
        'selection_submitted', 'stage_changed'
    ));
