package shop

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/auth"
	"duvak/server/internal/events"
	"duvak/server/internal/idempotency"
	"duvak/server/internal/phone"
	"duvak/server/internal/store"
)

// MaxAddressesPerCouple is the number of addresses that a couple can save.
const MaxAddressesPerCouple = 20

// AddressInput holds an address as a couple enters it.
type AddressInput struct {
	Recipient string
	// Phone is as typed.
	Phone      string
	Line       string
	District   string
	City       string
	PostalCode string
	// IsDefault has no effect if false, because a couple with addresses always has a default.
	IsDefault bool
}

// ListAddresses returns a couple's addresses, oldest first.
func (s *Service) ListAddresses(ctx context.Context, coupleID uuid.UUID) ([]store.Address, error) {
	return s.Store.ListAddresses(ctx, coupleID)
}

// CreateAddress adds an address to the buyer's couple. The first one is the default.
func (s *Service) CreateAddress(ctx context.Context, buyer auth.Identity, input AddressInput, idempotencyKey *string) (store.Address, error) {
	request := idempotency.Request{AccountID: buyer.AccountID, Key: idempotencyKey, Content: []any{"create_address", input}}
	return store.ChangeCouple(ctx, s.Store, *buyer.Scope.CoupleID, func(tx *store.Tx, couple store.Couple) (store.Address, error) {
		addressID, err := idempotency.CreateOnce(ctx, tx, request, func(addressID uuid.UUID) error {
			addresses, err := tx.ListAddresses(ctx, couple.ID)
			if err != nil {
				return err
			}
			if len(addresses) >= MaxAddressesPerCouple {
				return apperror.NewConflict("address_limit_reached", "a couple has at most %d addresses", MaxAddressesPerCouple)
			}
			return saveAddressInput(ctx, tx, couple.ID, addressID, input)
		})
		if err != nil {
			return store.Address{}, err
		}
		return tx.GetAddress(ctx, couple.ID, addressID)
	})
}

// UpdateAddress replaces the details of one of a couple's addresses.
func (s *Service) UpdateAddress(ctx context.Context, coupleID, addressID uuid.UUID, input AddressInput) (store.Address, error) {
	return s.changeAddress(ctx, coupleID, addressID, func(tx *store.Tx, _ store.Address) error {
		return saveAddressInput(ctx, tx, coupleID, addressID, input)
	})
}

// SetDefaultAddress makes one of a couple's addresses its default.
func (s *Service) SetDefaultAddress(ctx context.Context, coupleID, addressID uuid.UUID) (store.Address, error) {
	return s.changeAddress(ctx, coupleID, addressID, func(tx *store.Tx, address store.Address) error {
		address.IsDefault = true
		return saveAddress(ctx, tx, coupleID, address)
	})
}

// DeleteAddress deletes one of a couple's addresses. Orders keep their copy of it.
func (s *Service) DeleteAddress(ctx context.Context, coupleID, addressID uuid.UUID) error {
	return s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		if _, err := tx.LockCouple(ctx, coupleID); err != nil {
			return err
		}
		if err := tx.DeleteAddress(ctx, coupleID, addressID); err != nil {
			return err
		}
		return events.PublishForCouple(ctx, tx, coupleID, events.TypeAddresses)
	})
}

// changeAddress runs change under the couple's lock, and returns the address after it.
func (s *Service) changeAddress(ctx context.Context, coupleID, addressID uuid.UUID, change func(*store.Tx, store.Address) error) (store.Address, error) {
	return store.ChangeCouple(ctx, s.Store, coupleID, func(tx *store.Tx, _ store.Couple) (store.Address, error) {
		address, err := tx.GetAddress(ctx, coupleID, addressID)
		if err != nil {
			return store.Address{}, err
		}
		if err := change(tx, address); err != nil {
			return store.Address{}, err
		}
		return tx.GetAddress(ctx, coupleID, addressID)
	})
}

func saveAddressInput(ctx context.Context, tx *store.Tx, coupleID, addressID uuid.UUID, input AddressInput) error {
	phoneE164, err := phone.ParseE164(input.Phone)
	if err != nil {
		return err
	}
	return saveAddress(ctx, tx, coupleID, store.Address{
		ID:        addressID,
		IsDefault: input.IsDefault,
		AddressDetails: store.AddressDetails{
			Recipient: input.Recipient, PhoneE164: phoneE164, Line: input.Line,
			District: input.District, City: input.City, PostalCode: input.PostalCode,
		},
	})
}

func saveAddress(ctx context.Context, tx *store.Tx, coupleID uuid.UUID, address store.Address) error {
	if err := tx.SaveAddress(ctx, coupleID, address); err != nil {
		return err
	}
	return events.PublishForCouple(ctx, tx, coupleID, events.TypeAddresses)
}
