package store

import (
	"context"

	"github.com/google/uuid"
)

// ProductDetails holds the columns of products that staff enter as text or flags.
type ProductDetails struct {
	Kind string
	Name string
	// Description is empty if the product has none.
	Description string
	IsActive    bool
}

// ProductOption is a size or variant of a product. The JSON names are its column names.
type ProductOption struct {
	ID         uuid.UUID `json:"id"`
	Label      string    `json:"label"`
	PriceMinor int       `json:"price_minor"`
}

// Product is a row of products with its image and the options that are not withdrawn.
type Product struct {
	ProductDetails
	ID      uuid.UUID
	Image   *ShopImage
	Options []ProductOption
}

const selectProducts = `
	SELECT id, kind, name, description, is_active, ` + selectProductImage + ` AS image,
		(SELECT json_agg(product_options ORDER BY position) FROM product_options
			WHERE product_id = products.id AND NOT is_withdrawn) AS options
	FROM products`

// SaveProduct inserts product, or replaces the product with its id and withdraws the options that
// it omits. It returns apperror.ErrNotFound if an option's id belongs to another product.
func (tx *Tx) SaveProduct(ctx context.Context, product Product) error {
	var imageID *uuid.UUID
	if product.Image != nil {
		imageID = &product.Image.ID
	}
	// This statement locks the product, so the following ones see a concurrent edit's options.
	_, err := tx.db.Exec(ctx, `
		INSERT INTO products (id, kind, name, description, is_active, image_id) VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (id) DO UPDATE SET kind = $2, name = $3, description = $4, is_active = $5, image_id = $6`,
		product.ID, product.Kind, product.Name, product.Description, product.IsActive, imageID)
	if err != nil {
		return wrapError(err, "save product: product_id=%s", product.ID)
	}
	_, err = tx.db.Exec(ctx, `UPDATE product_options SET is_withdrawn = true WHERE product_id = $1`, product.ID)
	if err != nil {
		return wrapError(err, "withdraw options: product_id=%s", product.ID)
	}
	for index, option := range product.Options {
		err := execOnRow(ctx, tx.db, `
			INSERT INTO product_options (id, product_id, position, label, price_minor) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (id) DO UPDATE SET position = $3, label = $4, price_minor = $5, is_withdrawn = false
			WHERE product_options.product_id = $2`,
			option.ID, product.ID, index, option.Label, option.PriceMinor)
		if err != nil {
			return wrapError(err, "save product option: option_id=%s", option.ID)
		}
	}
	return nil
}

// GetProduct returns one product, active or not.
func (q Queries) GetProduct(ctx context.Context, productID uuid.UUID) (Product, error) {
	product, err := queryRow[Product](ctx, q.db, selectProducts+` WHERE id = $1`, productID)
	return product, wrapError(err, "get product: product_id=%s", productID)
}

// ListProducts returns products in order of creation.
func (q Queries) ListProducts(ctx context.Context, includesInactive bool) ([]Product, error) {
	products, err := queryRows[Product](ctx, q.db, selectProducts+` WHERE is_active OR $1 ORDER BY id`, includesInactive)
	return products, wrapError(err, "list products")
}

// IsOptionOffered reports whether an active product has the option, and has not withdrawn it.
func (q Queries) IsOptionOffered(ctx context.Context, productID, optionID uuid.UUID) (bool, error) {
	tag, err := q.db.Exec(ctx, `
		SELECT FROM product_options JOIN products ON products.id = product_id
		WHERE product_id = $1 AND product_options.id = $2 AND is_active AND NOT is_withdrawn`,
		productID, optionID)
	return tag.RowsAffected() > 0, wrapError(err, "check product option: option_id=%s", optionID)
}
