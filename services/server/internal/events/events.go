// Package events tells connected clients, on every server instance, which data has changed.
package events

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"duvak/server/internal/auth"
	"duvak/server/internal/store"
)

// Type is the data that changed: a value of the LiveEventType schema in the OpenAPI document.
type Type string

// The types of event.
const (
	TypeAddresses     Type = "addresses"
	TypeAlbumDesign   Type = "album_design"
	TypeAlbumOptions  Type = "album_options"
	TypeCart          Type = "cart"
	TypeCouple        Type = "couple"
	TypeDeliveryLinks Type = "delivery_links"
	TypeGuideNotes    Type = "guide_notes"
	TypeNotifications Type = "notifications"
	TypeOrders        Type = "orders"
	TypePhotos        Type = "photos"
	TypeProducts      Type = "products"
	TypeSelection     Type = "selection"
	TypeSongs         Type = "songs"
	TypeThreads       Type = "threads"
)

// Subject is what an event is about. Each field but RefID narrows who receives the event, so the
// zero Subject reaches everyone.
type Subject struct {
	// CoupleID excludes the other couples.
	CoupleID *uuid.UUID `json:",omitzero"`
	// AccountID excludes the other accounts.
	AccountID *uuid.UUID `json:",omitzero"`
	// IsStaffOnly excludes every couple.
	IsStaffOnly bool       `json:",omitzero"`
	RefID       *uuid.UUID `json:",omitzero"`
}

// Event is a hint to refetch data. It carries no content.
type Event struct {
	Subject
	Type Type
}

// Publish sends one event per type when tx commits.
func Publish(ctx context.Context, tx *store.Tx, subject Subject, types ...Type) error {
	payloads := make([]string, len(types))
	for index, eventType := range types {
		payload, err := json.Marshal(Event{Subject: subject, Type: eventType})
		if err != nil {
			return fmt.Errorf("encode event: type=%s: %w", eventType, err)
		}
		payloads[index] = string(payload)
	}
	return tx.NotifyEvents(ctx, payloads)
}

// PublishForCouple is Publish for data that a couple and staff both see.
func PublishForCouple(ctx context.Context, tx *store.Tx, coupleID uuid.UUID, types ...Type) error {
	return Publish(ctx, tx, Subject{CoupleID: &coupleID}, types...)
}

// ChangeSharedContent runs change, which writes data that all accounts see, in a transaction that
// publishes eventType. It returns the result of change.
func ChangeSharedContent[T any](ctx context.Context, db *store.Store, eventType Type, change func(*store.Tx) (T, error)) (T, error) {
	var result T
	err := db.RunInTransaction(ctx, func(tx *store.Tx) (err error) {
		if result, err = change(tx); err != nil {
			return err
		}
		return Publish(ctx, tx, Subject{}, eventType)
	})
	return result, err
}

func (subject Subject) isVisibleTo(identity auth.Identity) bool {
	if subject.AccountID != nil && *subject.AccountID != identity.AccountID {
		return false
	}
	if identity.IsStaff() {
		return true
	}
	return !subject.IsStaffOnly && (subject.CoupleID == nil || *subject.CoupleID == *identity.Scope.CoupleID)
}
