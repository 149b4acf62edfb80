package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// ShopImage is a row of shop_images: a product image or a couple's own upload.
type ShopImage struct {
	ID uuid.UUID
	// CoupleID is nil for a product image.
	CoupleID    *uuid.UUID
	Filename    string
	Width       int
	Height      int
	Placeholder string
}

// LineImage is the image of a cart line or an order line. At most one field is set.
type LineImage struct {
	Photo  *PhotoSummary
	Upload *ShopImage
}

const (
	shopImageColumns = `id, couple_id, filename, width, height, placeholder`
	// selectProductImage and lineImageColumns read columns of the enclosing query. Their JSON keys
	// match the fields of ShopImage and PhotoSummary.
	selectProductImage = `(SELECT to_json(image) FROM (
		SELECT id, width, height, placeholder FROM shop_images WHERE shop_images.id = products.image_id
	) AS image)`
	lineImageColumns = `
		(SELECT to_json(photo) FROM (
			SELECT ` + photoSummaryColumns + ` FROM photos WHERE photos.id = photo_id
		) AS photo) AS photo,
		(SELECT to_json(upload) FROM (
			SELECT id, width, height, placeholder FROM shop_images WHERE shop_images.id = upload_id
		) AS upload) AS upload`
	// isOwnedByFirstParameter also matches product images, if $1 is NULL.
	isOwnedByFirstParameter = `(couple_id = $1 OR (couple_id IS NULL AND $1::uuid IS NULL))`
	isUnusedShopImage       = `NOT EXISTS (SELECT FROM cart_lines WHERE upload_id = shop_images.id)
		AND NOT EXISTS (SELECT FROM order_line_images WHERE upload_id = shop_images.id)
		AND NOT EXISTS (SELECT FROM products WHERE image_id = shop_images.id)`
)

// InsertShopImage stores image.
func (tx *Tx) InsertShopImage(ctx context.Context, image ShopImage, sha256 []byte, uploadedAt time.Time) error {
	_, err := tx.db.Exec(ctx, `
		INSERT INTO shop_images (id, couple_id, sha256, filename, width, height, placeholder, uploaded_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		image.ID, image.CoupleID, sha256, image.Filename, image.Width, image.Height, image.Placeholder, uploadedAt)
	return wrapError(err, "insert shop image: image_id=%s", image.ID)
}

// GetShopImage returns a product image, or an upload that is visible in scope.
func (q Queries) GetShopImage(ctx context.Context, scope Scope, imageID uuid.UUID) (ShopImage, error) {
	image, err := queryRow[ShopImage](ctx, q.db, `
		SELECT `+shopImageColumns+` FROM shop_images
		WHERE id = $1 AND (couple_id IS NULL OR couple_id = coalesce($2, couple_id))`,
		imageID, scope.CoupleID)
	return image, wrapError(err, "get shop image: image_id=%s", imageID)
}

// RenewShopImage sets the upload time of the couple's upload with this SHA-256, or of the product
// image with it if coupleID is nil, and returns that image.
func (q Queries) RenewShopImage(ctx context.Context, coupleID *uuid.UUID, sha256 []byte, uploadedAt time.Time) (ShopImage, error) {
	image, err := queryRow[ShopImage](ctx, q.db, `
		UPDATE shop_images SET uploaded_at = $3 WHERE `+isOwnedByFirstParameter+` AND sha256 = $2
		RETURNING `+shopImageColumns,
		coupleID, sha256, uploadedAt)
	return image, wrapError(err, "renew shop image: sha256=%x", sha256)
}

// ListUnusedShopImageOwners returns each couple that has an unused image from before uploadedBefore.
// A nil element stands for the product images.
func (q Queries) ListUnusedShopImageOwners(ctx context.Context, uploadedBefore time.Time) ([]*uuid.UUID, error) {
	coupleIDs, err := queryValues[*uuid.UUID](ctx, q.db,
		`SELECT DISTINCT couple_id FROM shop_images WHERE uploaded_at < $1 AND `+isUnusedShopImage, uploadedBefore)
	return coupleIDs, wrapError(err, "list owners of unused shop images")
}

// DeleteUnusedShopImages deletes the unused images from before uploadedBefore of a locked couple, or
// of the products if coupleID is nil, and returns their ids.
func (tx *Tx) DeleteUnusedShopImages(ctx context.Context, coupleID *uuid.UUID, uploadedBefore time.Time) ([]uuid.UUID, error) {
	imageIDs, err := queryValues[uuid.UUID](ctx, tx.db, `
		DELETE FROM shop_images
		WHERE `+isOwnedByFirstParameter+` AND uploaded_at < $2 AND `+isUnusedShopImage+` RETURNING id`,
		coupleID, uploadedBefore)
	return imageIDs, wrapError(err, "delete unused shop images: couple_id=%v", coupleID)
}

// CountShopUploads returns the number of a couple's own images.
func (q Queries) CountShopUploads(ctx context.Context, coupleID uuid.UUID) (int, error) {
	row, err := queryRow[struct{ Count int }](ctx, q.db, `SELECT count(*) FROM shop_images WHERE couple_id = $1`, coupleID)
	return row.Count, wrapError(err, "count shop uploads: couple_id=%s", coupleID)
}
