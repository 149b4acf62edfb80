package shop

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/auth"
	"duvak/server/internal/events"
	"duvak/server/internal/idempotency"
	"duvak/server/internal/store"
)

// ProductInput holds a product as staff enter it.
type ProductInput struct {
	store.ProductDetails
	// ImageID is a result of UploadImage without a couple.
	ImageID *uuid.UUID
	// Options that are new have the zero ID.
	Options []store.ProductOption
}

// ListProducts returns products, oldest first.
func (s *Service) ListProducts(ctx context.Context, includesInactive bool) ([]store.Product, error) {
	return s.Store.ListProducts(ctx, includesInactive)
}

// CreateProduct adds a product.
func (s *Service) CreateProduct(ctx context.Context, staff auth.Identity, input ProductInput, idempotencyKey *string) (store.Product, error) {
	request := idempotency.Request{AccountID: staff.AccountID, Key: idempotencyKey, Content: []any{"create_product", input}}
	return events.ChangeSharedContent(ctx, s.Store, events.TypeProducts, func(tx *store.Tx) (store.Product, error) {
		productID, err := idempotency.CreateOnce(ctx, tx, request, func(productID uuid.UUID) error {
			_, err := saveProduct(ctx, tx, productID, input)
			return err
		})
		if err != nil {
			return store.Product{}, err
		}
		return tx.GetProduct(ctx, productID)
	})
}

// UpdateProduct replaces a product's details, and withdraws the options that input omits.
func (s *Service) UpdateProduct(ctx context.Context, productID uuid.UUID, input ProductInput) (store.Product, error) {
	return events.ChangeSharedContent(ctx, s.Store, events.TypeProducts, func(tx *store.Tx) (store.Product, error) {
		if _, err := tx.GetProduct(ctx, productID); err != nil {
			return store.Product{}, err
		}
		// Carts show current names, prices and availability.
		if err := events.Publish(ctx, tx, events.Subject{}, events.TypeCart); err != nil {
			return store.Product{}, err
		}
		return saveProduct(ctx, tx, productID, input)
	})
}

func saveProduct(ctx context.Context, tx *store.Tx, productID uuid.UUID, input ProductInput) (store.Product, error) {
	options, err := prepareOptions(input.Options)
	if err != nil {
		return store.Product{}, err
	}
	product := store.Product{ID: productID, ProductDetails: input.ProductDetails, Options: options}
	if input.ImageID != nil {
		image, err := tx.GetShopImage(ctx, store.Scope{}, *input.ImageID)
		if err != nil {
			return store.Product{}, err
		}
		if image.CoupleID != nil {
			return store.Product{}, apperror.NewInvalid("imageId", "validation_failed", "imageId is a couple's upload")
		}
		product.Image = &image
	}
	if err := tx.SaveProduct(ctx, product); err != nil {
		return store.Product{}, err
	}
	return tx.GetProduct(ctx, productID)
}

// prepareOptions gives each new option an id, and refuses a repeated label or id.
func prepareOptions(inputs []store.ProductOption) ([]store.ProductOption, error) {
	options := make([]store.ProductOption, 0, len(inputs))
	for index, option := range inputs {
		if option.ID == uuid.Nil {
			option.ID = store.NewID()
		}
		if slices.ContainsFunc(options, func(other store.ProductOption) bool { return strings.EqualFold(other.Label, option.Label) }) {
			return nil, apperror.NewInvalid(fmt.Sprintf("options.%d.label", index), "option_label_repeated",
				"an earlier option has label=%q", option.Label)
		}
		if slices.ContainsFunc(options, func(other store.ProductOption) bool { return other.ID == option.ID }) {
			return nil, apperror.NewInvalid(fmt.Sprintf("options.%d.id", index), "validation_failed",
				"an earlier option has id=%s", option.ID)
		}
		options = append(options, option)
	}
	return options, nil
}
