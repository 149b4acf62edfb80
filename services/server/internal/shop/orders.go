package shop

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/events"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
)

// nextStatuses has no entry for a final status.
var nextStatuses = map[store.OrderStatus][]store.OrderStatus{
	store.OrderPlaced:       {store.OrderConfirmed, store.OrderInProduction, store.OrderShipped, store.OrderCancelled},
	store.OrderConfirmed:    {store.OrderInProduction, store.OrderShipped, store.OrderCancelled},
	store.OrderInProduction: {store.OrderShipped, store.OrderCancelled},
}

// ListNextStatuses returns the statuses that can follow status, in order.
func ListNextStatuses(status store.OrderStatus) []store.OrderStatus {
	return nextStatuses[status]
}

// ListOrders returns the orders that match filter, newest first.
func (s *Service) ListOrders(ctx context.Context, filter store.OrderFilter, request store.PageRequest) (store.Page[store.Order], error) {
	if filter.CoupleID != nil {
		// An unknown couple is an error, not an empty list.
		if _, err := s.Store.GetCouple(ctx, *filter.CoupleID); err != nil {
			return store.Page[store.Order]{}, err
		}
	}
	return s.Store.ListOrders(ctx, filter, request)
}

// GetOrder returns an order that is visible in scope.
func (s *Service) GetOrder(ctx context.Context, scope store.Scope, orderID uuid.UUID) (store.Order, error) {
	return s.Store.GetOrder(ctx, scope, orderID)
}

// SetOrderStatus moves an order forward and notifies its couple. The current status changes nothing.
func (s *Service) SetOrderStatus(ctx context.Context, orderID uuid.UUID, status store.OrderStatus) (store.Order, error) {
	err := s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		order, err := tx.LockOrder(ctx, orderID)
		if err != nil || order.Status == status {
			return err
		}
		if !slices.Contains(nextStatuses[order.Status], status) {
			return apperror.NewConflict("order_status_not_allowed",
				"status=%s cannot follow current_status=%s", status, order.Status)
		}
		if err := tx.SetOrderStatus(ctx, orderID, store.OrderStatusEntry{Status: status, ChangedAt: s.Clock.Now()}); err != nil {
			return err
		}
		// The constraint orders_couple_kept_while_unfinished guarantees CoupleID.
		if err := publishOrderChange(ctx, tx, *order.CoupleID, orderID); err != nil {
			return err
		}
		return s.Notifications.NotifyCouple(ctx, tx, notifications.Event{
			Type: store.NotificationOrderStatus, CoupleID: *order.CoupleID, RefID: orderID,
		})
	})
	if err != nil {
		return store.Order{}, err
	}
	return s.GetOrder(ctx, store.Scope{}, orderID)
}

func publishOrderChange(ctx context.Context, tx *store.Tx, coupleID, orderID uuid.UUID) error {
	return events.Publish(ctx, tx, events.Subject{CoupleID: &coupleID, RefID: &orderID}, events.TypeOrders)
}
