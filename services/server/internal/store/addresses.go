package store

import (
	"context"

	"github.com/google/uuid"
)

// AddressDetails holds the columns that addresses and order_addresses share. The JSON names are
// its column names.
type AddressDetails struct {
	Recipient  string `json:"recipient"`
	PhoneE164  string `json:"phone_e164"`
	Line       string `json:"line"`
	District   string `json:"district"`
	City       string `json:"city"`
	PostalCode string `json:"postal_code"`
}

// Address is a row of addresses.
type Address struct {
	AddressDetails
	ID        uuid.UUID
	IsDefault bool
}

const (
	addressDetailColumns = `recipient, phone_e164, line, district, city, postal_code`
	selectAddresses      = `
		SELECT id, ` + addressDetailColumns + `, id = address_id AS is_default
		FROM addresses JOIN default_addresses USING (couple_id)`
)

// ListAddresses returns a couple's addresses, oldest first.
func (q Queries) ListAddresses(ctx context.Context, coupleID uuid.UUID) ([]Address, error) {
	addresses, err := queryRows[Address](ctx, q.db, selectAddresses+` WHERE couple_id = $1 ORDER BY id`, coupleID)
	return addresses, wrapError(err, "list addresses: couple_id=%s", coupleID)
}

// GetAddress returns one address of a couple.
func (q Queries) GetAddress(ctx context.Context, coupleID, addressID uuid.UUID) (Address, error) {
	address, err := queryRow[Address](ctx, q.db, selectAddresses+` WHERE couple_id = $1 AND id = $2`, coupleID, addressID)
	return address, wrapError(err, "get address: address_id=%s", addressID)
}

// SaveAddress inserts an address of a locked couple, or replaces the details of the one with its
// id. The address becomes the default if IsDefault is true or the couple has no default.
func (tx *Tx) SaveAddress(ctx context.Context, coupleID uuid.UUID, address Address) error {
	_, err := tx.db.Exec(ctx, `
		WITH saved AS (
			INSERT INTO addresses (couple_id, id, `+addressDetailColumns+`) VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
			ON CONFLICT (couple_id, id) DO UPDATE SET (`+addressDetailColumns+`) = ($3, $4, $5, $6, $7, $8)
		)
		INSERT INTO default_addresses (couple_id, address_id) VALUES ($1, $2)
		ON CONFLICT (couple_id) DO UPDATE SET address_id = $2 WHERE $9`,
		coupleID, address.ID, address.Recipient, address.PhoneE164, address.Line, address.District,
		address.City, address.PostalCode, address.IsDefault)
	return wrapError(err, "save address: address_id=%s", address.ID)
}

// DeleteAddress deletes a locked couple's address. The newest other address replaces it as default.
func (tx *Tx) DeleteAddress(ctx context.Context, coupleID, addressID uuid.UUID) error {
	err := execOnRow(ctx, tx.db, `DELETE FROM addresses WHERE couple_id = $1 AND id = $2`, coupleID, addressID)
	if err == nil {
		_, err = tx.db.Exec(ctx, `
			INSERT INTO default_addresses (couple_id, address_id)
			SELECT couple_id, id FROM addresses WHERE couple_id = $1 ORDER BY id DESC LIMIT 1
			ON CONFLICT (couple_id) DO NOTHING`,
			coupleID)
	}
	return wrapError(err, "delete address: address_id=%s", addressID)
}
