package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// DeliveryLinkDetails holds the columns of delivery_links that staff enter.
type DeliveryLinkDetails struct {
	Kind  string
	Label string
	URL   string
	// ExpiresAt is the last valid calendar date, or nil for no expiry.
	ExpiresAt *time.Time
}

// DeliveryLink is a row of delivery_links.
type DeliveryLink struct {
	DeliveryLinkDetails
	ID       uuid.UUID
	CoupleID uuid.UUID
	// PublishedAt is nil while the link is hidden.
	PublishedAt     *time.Time
	IsMarkedExpired bool
}

const selectDeliveryLinks = `
	SELECT id, couple_id, kind, label, url, expires_at, published_at, is_marked_expired
	FROM delivery_links`

// ListDeliveryLinks returns a couple's links, newest first.
func (q Queries) ListDeliveryLinks(ctx context.Context, coupleID uuid.UUID, includesHidden bool) ([]DeliveryLink, error) {
	links, err := queryRows[DeliveryLink](ctx, q.db, selectDeliveryLinks+`
		WHERE couple_id = $1 AND (published_at IS NOT NULL OR $2) ORDER BY id DESC`,
		coupleID, includesHidden)
	return links, wrapError(err, "list delivery links: couple_id=%s", coupleID)
}

// LockDeliveryLink returns one link and holds its row lock until the transaction ends.
func (tx *Tx) LockDeliveryLink(ctx context.Context, linkID uuid.UUID) (DeliveryLink, error) {
	link, err := queryRow[DeliveryLink](ctx, tx.db, selectDeliveryLinks+` WHERE id = $1 FOR UPDATE`, linkID)
	return link, wrapError(err, "lock delivery link: link_id=%s", linkID)
}

// SaveDeliveryLink inserts link, or replaces the locked link with its id.
func (tx *Tx) SaveDeliveryLink(ctx context.Context, link DeliveryLink) error {
	_, err := tx.db.Exec(ctx, `
		INSERT INTO delivery_links
			(id, couple_id, kind, label, url, expires_at, published_at, is_marked_expired)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
		ON CONFLICT (id) DO UPDATE
		SET kind = $3, label = $4, url = $5, expires_at = $6, published_at = $7, is_marked_expired = $8`,
		link.ID, link.CoupleID, link.Kind, link.Label, link.URL, link.ExpiresAt, link.PublishedAt,
		link.IsMarkedExpired)
	return wrapError(err, "save delivery link: link_id=%s", link.ID)
}

// DeleteDeliveryLink deletes one link.
func (q Queries) DeleteDeliveryLink(ctx context.Context, linkID uuid.UUID) error {
	err := execOnRow(ctx, q.db, `DELETE FROM delivery_links WHERE id = $1`, linkID)
	return wrapError(err, "delete delivery link: link_id=%s", linkID)
}

// MarkExpiredDeliveryLinks marks the published links whose last valid day is before today, and
// returns the couple id of each.
func (q Queries) MarkExpiredDeliveryLinks(ctx context.Context, today time.Time) ([]uuid.UUID, error) {
	coupleIDs, err := queryValues[uuid.UUID](ctx, q.db, `
		UPDATE delivery_links SET is_marked_expired = true
		WHERE expires_at < $1 AND published_at IS NOT NULL AND NOT is_marked_expired
		RETURNING couple_id`,
		today)
	return coupleIDs, wrapError(err, "mark expired delivery links: today=%s", today.Format(time.DateOnly))
}
