package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// OrderStatus is how far the studio has taken an order.
type OrderStatus string

// The states of an order.
const (
	OrderPlaced       OrderStatus = "placed"
	OrderConfirmed    OrderStatus = "confirmed"
	OrderInProduction OrderStatus = "in_production"
	OrderShipped      OrderStatus = "shipped"
	OrderCancelled    OrderStatus = "cancelled"
)

// OrderStatusEntry is when an order reached a status. The JSON names are its column names.
type OrderStatusEntry struct {
	Status    OrderStatus `json:"status"`
	ChangedAt time.Time   `json:"changed_at"`
}

// OrderLine is a cart line as it was at placement. Filename outlives a deleted photo.
type OrderLine struct {
	LineDetails
	LineImage
	Filename *string
}

// Order is a row of orders with its snapshots. CoupleID, PartnerNames and Address are nil once the
// couple is deleted.
type Order struct {
	ID            uuid.UUID
	Number        int
	CoupleID      *uuid.UUID
	PartnerNames  []string
	Status        OrderStatus
	TotalMinor    int
	PlacedAt      time.Time
	Address       *AddressDetails
	Lines         []OrderLine
	StatusHistory []OrderStatusEntry
}

// OrderPlacement holds a new order. Lines are all of the couple's cart lines, and all available.
type OrderPlacement struct {
	OrderID    uuid.UUID
	CoupleID   uuid.UUID
	AddressID  uuid.UUID
	Lines      []CartLine
	TotalMinor int
	PlacedAt   time.Time
}

// OrderFilter selects the orders that match all of its non-nil fields.
type OrderFilter struct {
	CoupleID *uuid.UUID
	Status   *OrderStatus
}

// unfinishedStatuses lists the states in which an order keeps its couple and its images.
const unfinishedStatuses = `('placed', 'confirmed', 'in_production')`

const selectOrders = `
	SELECT id, number, couple_id, status, total_minor, placed_at,
		(SELECT partner_names FROM couples WHERE couples.id = couple_id),
		(SELECT to_json(order_addresses) FROM order_addresses WHERE order_id = orders.id) AS address,
		(SELECT json_agg(entry ORDER BY sequence_number) FROM order_status_entries AS entry
			WHERE order_id = orders.id) AS status_history,
		(SELECT json_agg(line ORDER BY line.id) FROM (
			SELECT order_lines.*, filename, ` + lineImageColumns + `
			FROM order_lines LEFT JOIN order_line_images ON line_id = order_lines.id
			WHERE order_lines.order_id = orders.id
		) AS line) AS lines
	FROM orders`

// InsertOrder turns the cart of a locked couple into an order. It copies names and prices from
// placement, since staff can edit products without that lock. It returns apperror.ErrNotFound
// unless the address is the couple's.
func (tx *Tx) InsertOrder(ctx context.Context, placement OrderPlacement) error {
	err := execOnRow(ctx, tx.db, `
		WITH placed AS (
			INSERT INTO orders (id, couple_id, status, total_minor, placed_at)
			SELECT $1, couple_id, $4, $5, $6 FROM addresses WHERE couple_id = $2 AND id = $3
			RETURNING id, status, placed_at
		), history AS (INSERT INTO order_status_entries (order_id, status, changed_at) SELECT * FROM placed)
		INSERT INTO order_addresses (order_id, couple_id, `+addressDetailColumns+`)
		SELECT $1, couple_id, `+addressDetailColumns+` FROM addresses WHERE couple_id = $2 AND id = $3`,
		placement.OrderID, placement.CoupleID, placement.AddressID, OrderPlaced, placement.TotalMinor, placement.PlacedAt)
	if err != nil {
		return wrapError(err, "insert order: couple_id=%s, address_id=%s", placement.CoupleID, placement.AddressID)
	}
	_, err = tx.db.Exec(ctx, `
		WITH lines AS (
			INSERT INTO order_lines (id, order_id, product_kind, product_name, option_label, unit_price_minor, quantity)
			SELECT id, $1, product_kind, product_name, option_label, unit_price_minor, quantity
			FROM json_populate_recordset(NULL::order_lines, $3)
		), ordered AS (DELETE FROM cart_lines WHERE couple_id = $2 RETURNING id, photo_id, upload_id)
		INSERT INTO order_line_images (line_id, couple_id, order_id, order_status, filename, photo_id, upload_id)
		SELECT ordered.id, $2, $1, $4, coalesce(photos.filename, shop_images.filename), photo_id, upload_id
		FROM ordered
		LEFT JOIN photos ON photos.id = photo_id
		LEFT JOIN shop_images ON shop_images.id = upload_id
		WHERE num_nonnulls(photo_id, upload_id) > 0`,
		placement.OrderID, placement.CoupleID, placement.Lines, OrderPlaced)
	return wrapError(err, "insert order lines: order_id=%s", placement.OrderID)
}

// GetOrder returns one order that is visible in scope.
func (q Queries) GetOrder(ctx context.Context, scope Scope, orderID uuid.UUID) (Order, error) {
	order, err := queryRow[Order](ctx, q.db, selectOrders+` WHERE id = $1 AND ($2::uuid IS NULL OR couple_id = $2)`,
		orderID, scope.CoupleID)
	return order, wrapError(err, "get order: order_id=%s", orderID)
}

// ListUnfinishedOrderNumbers returns the numbers of a couple's unfinished orders.
func (q Queries) ListUnfinishedOrderNumbers(ctx context.Context, coupleID uuid.UUID) ([]int, error) {
	numbers, err := queryValues[int](ctx, q.db, `
		SELECT number FROM orders WHERE couple_id = $1 AND status IN `+unfinishedStatuses+` ORDER BY number`,
		coupleID)
	return numbers, wrapError(err, "list unfinished orders: couple_id=%s", coupleID)
}

// ListUnfinishedOrderPhotoIDs returns the photos in a couple's unfinished orders.
func (q Queries) ListUnfinishedOrderPhotoIDs(ctx context.Context, coupleID uuid.UUID) ([]uuid.UUID, error) {
	photoIDs, err := queryValues[uuid.UUID](ctx, q.db, `
		SELECT photo_id FROM order_line_images
		WHERE couple_id = $1 AND photo_id IS NOT NULL AND order_status IN `+unfinishedStatuses,
		coupleID)
	return photoIDs, wrapError(err, "list photos of unfinished orders: couple_id=%s", coupleID)
}

// LockOrder locks the couple of an order, if it has one, and returns the order as of that lock.
func (tx *Tx) LockOrder(ctx context.Context, orderID uuid.UUID) (Order, error) {
	_, err := tx.db.Exec(ctx, `
		SELECT FROM couples WHERE id = (SELECT couple_id FROM orders WHERE id = $1) FOR NO KEY UPDATE`, orderID)
	if err != nil {
		return Order{}, wrapError(err, "lock order: order_id=%s", orderID)
	}
	return tx.GetOrder(ctx, Scope{}, orderID)
}

// SetOrderStatus changes the status of a locked order and appends entry to its history.
func (tx *Tx) SetOrderStatus(ctx context.Context, orderID uuid.UUID, entry OrderStatusEntry) error {
	_, err := tx.db.Exec(ctx, `
		WITH changed AS (UPDATE orders SET status = $2 WHERE id = $1)
		INSERT INTO order_status_entries (order_id, status, changed_at) VALUES ($1, $2, $3)`,
		orderID, entry.Status, entry.ChangedAt)
	return wrapError(err, "set order status: order_id=%s, status=%s", orderID, entry.Status)
}

// ListOrders returns orders, newest first.
func (q Queries) ListOrders(ctx context.Context, filter OrderFilter, request PageRequest) (Page[Order], error) {
	before, err := decodeCursor[timeSortKey](request.Cursor)
	if err != nil {
		return Page[Order]{}, err
	}
	orders, err := queryRows[Order](ctx, q.db, selectOrders+`
		WHERE ($1::uuid IS NULL OR couple_id = $1) AND ($2::text IS NULL OR status = $2)
			AND (placed_at, id) < (coalesce($3::timestamptz, 'infinity'), $4)
		ORDER BY placed_at DESC, id DESC LIMIT $5`,
		filter.CoupleID, filter.Status, before.Time, before.ID, request.Limit+1)
	if err != nil {
		return Page[Order]{}, wrapError(err, "list orders")
	}
	return buildPage(orders, request.Limit, func(order Order) timeSortKey { return timeSortKey{&order.PlacedAt, order.ID} })
}
