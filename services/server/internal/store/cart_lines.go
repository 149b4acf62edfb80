package store

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
)

// MaxLineQuantity is the limit that the constraint cart_lines_quantity_within_limit holds.
const MaxLineQuantity = 10

// LineDetails holds what an order copies from a cart line. The JSON names are its column names.
type LineDetails struct {
	ID             uuid.UUID `json:"id"`
	ProductKind    string    `json:"product_kind"`
	ProductName    string    `json:"product_name"`
	OptionLabel    string    `json:"option_label"`
	UnitPriceMinor int       `json:"unit_price_minor"`
	Quantity       int       `json:"quantity"`
}

// CartLine is a row of cart_lines with the current details of its product and option.
type CartLine struct {
	LineDetails
	LineImage
	ProductID    uuid.UUID
	OptionID     uuid.UUID
	ProductImage *ShopImage
	// IsAvailable is false if the product or option is withdrawn, or the photo is deleted.
	IsAvailable bool
}

// CartChoice is what a couple adds to its cart. At most one of PhotoID and UploadID is set.
type CartChoice struct {
	ProductID uuid.UUID
	OptionID  uuid.UUID
	Quantity  int
	PhotoID   *uuid.UUID
	UploadID  *uuid.UUID
}

// ListCartLines returns a couple's cart lines, oldest first.
func (q Queries) ListCartLines(ctx context.Context, coupleID uuid.UUID) ([]CartLine, error) {
	lines, err := queryRows[CartLine](ctx, q.db, `
		SELECT cart_lines.id, product_id, kind AS product_kind, name AS product_name, option_id,
			label AS option_label, price_minor AS unit_price_minor, quantity, `+lineImageColumns+`,
			`+selectProductImage+` AS product_image,
			is_active AND NOT is_withdrawn
				AND (photo_id IS NULL OR EXISTS (SELECT FROM photos WHERE photos.id = photo_id)) AS is_available
		FROM cart_lines
		JOIN product_options ON product_options.id = option_id
		JOIN products ON products.id = product_id
		WHERE couple_id = $1 ORDER BY cart_lines.id`,
		coupleID)
	return lines, wrapError(err, "list cart lines: couple_id=%s", coupleID)
}

// AddCartLine adds choice to the cart of a locked couple, and merges it into a line with the same
// option and image. It returns quantity_limit_reached, or apperror.ErrNotFound unless the image is
// a published photo or an upload of that couple.
func (tx *Tx) AddCartLine(ctx context.Context, coupleID, lineID uuid.UUID, choice CartChoice) error {
	err := execOnRow(ctx, tx.db, `
		INSERT INTO cart_lines (id, couple_id, option_id, quantity, photo_id, upload_id)
		SELECT $1, $2, $3, $4, $5, $6
		WHERE ($5::uuid IS NULL OR EXISTS (SELECT FROM photos WHERE id = $5 AND couple_id = $2 AND is_published))
			AND ($6::uuid IS NULL OR EXISTS (SELECT FROM shop_images WHERE id = $6 AND couple_id = $2))
		ON CONFLICT ON CONSTRAINT cart_lines_unique_per_choice
		DO UPDATE SET quantity = cart_lines.quantity + excluded.quantity`,
		lineID, coupleID, choice.OptionID, choice.Quantity, choice.PhotoID, choice.UploadID)
	if ViolatesConstraint(err, "cart_lines_quantity_within_limit") {
		return apperror.NewConflict("quantity_limit_reached", "a line's quantity is at most %d", MaxLineQuantity)
	}
	return wrapError(err, "add cart line: couple_id=%s", coupleID)
}

// SetCartLineQuantity replaces the quantity of a locked couple's line.
func (tx *Tx) SetCartLineQuantity(ctx context.Context, coupleID, lineID uuid.UUID, quantity int) error {
	err := execOnRow(ctx, tx.db, `UPDATE cart_lines SET quantity = $3 WHERE couple_id = $1 AND id = $2`,
		coupleID, lineID, quantity)
	return wrapError(err, "set cart line quantity: line_id=%s", lineID)
}

// DeleteCartLine deletes a locked couple's line.
func (tx *Tx) DeleteCartLine(ctx context.Context, coupleID, lineID uuid.UUID) error {
	err := execOnRow(ctx, tx.db, `DELETE FROM cart_lines WHERE couple_id = $1 AND id = $2`, coupleID, lineID)
	return wrapError(err, "delete cart line: line_id=%s", lineID)
}
