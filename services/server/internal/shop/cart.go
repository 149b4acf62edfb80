package shop

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/auth"
	"duvak/server/internal/events"
	"duvak/server/internal/idempotency"
	"duvak/server/internal/store"
)

// MaxCartLines is the number of lines that a cart holds.
const MaxCartLines = 50

// Cart is a couple's cart at current prices.
type Cart struct {
	Lines []store.CartLine
	// TotalMinor excludes the lines that are not available.
	TotalMinor int
}

// GetCart returns a couple's cart.
func (s *Service) GetCart(ctx context.Context, coupleID uuid.UUID) (Cart, error) {
	return readCart(ctx, s.Store.Queries, coupleID)
}

// AddCartLine adds choice to the cart of the buyer's couple. It merges with a line that has the
// same option and image.
func (s *Service) AddCartLine(ctx context.Context, buyer auth.Identity, choice store.CartChoice, idempotencyKey *string) (Cart, error) {
	if choice.PhotoID != nil && choice.UploadID != nil {
		return Cart{}, apperror.NewInvalid("uploadId", "validation_failed", "a line has photoId or uploadId, not both")
	}
	coupleID := *buyer.Scope.CoupleID
	request := idempotency.Request{AccountID: buyer.AccountID, Key: idempotencyKey, Content: []any{"add_cart_line", choice}}
	return s.changeCart(ctx, coupleID, func(tx *store.Tx) error {
		_, err := idempotency.CreateOnce(ctx, tx, request, func(lineID uuid.UUID) error {
			isOffered, err := tx.IsOptionOffered(ctx, choice.ProductID, choice.OptionID)
			if err != nil {
				return err
			}
			if !isOffered {
				return apperror.NewConflict("product_unavailable",
					"option is not offered: product_id=%s, option_id=%s", choice.ProductID, choice.OptionID)
			}
			return tx.AddCartLine(ctx, coupleID, lineID, choice)
		})
		return err
	})
}

// SetCartLineQuantity replaces the quantity of one of a couple's lines.
func (s *Service) SetCartLineQuantity(ctx context.Context, coupleID, lineID uuid.UUID, quantity int) (Cart, error) {
	return s.changeCart(ctx, coupleID, func(tx *store.Tx) error {
		return tx.SetCartLineQuantity(ctx, coupleID, lineID, quantity)
	})
}

// DeleteCartLine removes one of a couple's lines.
func (s *Service) DeleteCartLine(ctx context.Context, coupleID, lineID uuid.UUID) (Cart, error) {
	return s.changeCart(ctx, coupleID, func(tx *store.Tx) error { return tx.DeleteCartLine(ctx, coupleID, lineID) })
}

// changeCart runs change under the couple's lock, and rolls it back if the cart has too many lines.
func (s *Service) changeCart(ctx context.Context, coupleID uuid.UUID, change func(*store.Tx) error) (Cart, error) {
	return store.ChangeCouple(ctx, s.Store, coupleID, func(tx *store.Tx, _ store.Couple) (Cart, error) {
		if err := change(tx); err != nil {
			return Cart{}, err
		}
		cart, err := readCart(ctx, tx.Queries, coupleID)
		if err != nil {
			return Cart{}, err
		}
		if len(cart.Lines) > MaxCartLines {
			return Cart{}, apperror.NewConflict("cart_full", "a cart has at most %d lines", MaxCartLines)
		}
		return cart, events.PublishForCouple(ctx, tx, coupleID, events.TypeCart)
	})
}

func readCart(ctx context.Context, queries store.Queries, coupleID uuid.UUID) (Cart, error) {
	lines, err := queries.ListCartLines(ctx, coupleID)
	cart := Cart{Lines: lines}
	for _, line := range lines {
		if line.IsAvailable {
			cart.TotalMinor += line.UnitPriceMinor * line.Quantity
		}
	}
	return cart, err
}
