package shop

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/auth"
	"duvak/server/internal/events"
	"duvak/server/internal/idempotency"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
)

// OrderInput holds what a couple confirms at checkout.
type OrderInput struct {
	AddressID          uuid.UUID
	ExpectedTotalMinor int
}

// CartError is a refusal to order Cart, which the couple has to review.
type CartError struct {
	Cause error
	Cart  Cart
}

func (e *CartError) Error() string { return e.Cause.Error() }

func (e *CartError) Unwrap() error { return e.Cause }

// PlaceOrder orders the cart of the buyer's couple, empties it and notifies staff. Of two
// concurrent placements with different keys, the second finds the cart empty.
func (s *Service) PlaceOrder(ctx context.Context, buyer auth.Identity, input OrderInput, idempotencyKey *string) (store.Order, error) {
	request := idempotency.Request{AccountID: buyer.AccountID, Key: idempotencyKey, Content: []any{"place_order", input}}
	return store.ChangeCouple(ctx, s.Store, *buyer.Scope.CoupleID, func(tx *store.Tx, couple store.Couple) (store.Order, error) {
		orderID, err := idempotency.CreateOnce(ctx, tx, request, func(orderID uuid.UUID) error {
			return s.createOrder(ctx, tx, couple.ID, orderID, input)
		})
		if err != nil {
			return store.Order{}, err
		}
		return tx.GetOrder(ctx, buyer.Scope, orderID)
	})
}

func (s *Service) createOrder(ctx context.Context, tx *store.Tx, coupleID, orderID uuid.UUID, input OrderInput) error {
	cart, err := readCart(ctx, tx.Queries, coupleID)
	if err != nil {
		return err
	}
	if err := checkCart(cart, input.ExpectedTotalMinor); err != nil {
		return &CartError{Cause: err, Cart: cart}
	}
	err = tx.InsertOrder(ctx, store.OrderPlacement{
		OrderID: orderID, CoupleID: coupleID, AddressID: input.AddressID,
		Lines: cart.Lines, TotalMinor: cart.TotalMinor, PlacedAt: s.Clock.Now(),
	})
	if err != nil {
		return err
	}
	if err := events.PublishForCouple(ctx, tx, coupleID, events.TypeCart); err != nil {
		return err
	}
	if err := publishOrderChange(ctx, tx, coupleID, orderID); err != nil {
		return err
	}
	return s.Notifications.NotifyStaff(ctx, tx, notifications.Event{
		Type: store.NotificationOrderPlaced, CoupleID: coupleID, RefID: orderID,
	})
}

func checkCart(cart Cart, expectedTotalMinor int) error {
	if len(cart.Lines) == 0 {
		return apperror.NewConflict("cart_empty", "cart has no lines")
	}
	for _, line := range cart.Lines {
		if !line.IsAvailable {
			return apperror.NewConflict("cart_line_unavailable", "cart line is not available: line_id=%s", line.ID)
		}
	}
	if cart.TotalMinor != expectedTotalMinor {
		return apperror.NewConflict("price_changed",
			"total_minor=%d differs from expected_total_minor=%d", cart.TotalMinor, expectedTotalMinor)
	}
	return nil
}
