package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/shop"
	"duvak/server/internal/store"
)

func getAddressPath(address openapi.Address) string {
	return "/addresses/" + address.ID.String()
}

// listDefaultFlags returns isDefault of each address, oldest first.
func listDefaultFlags(couple apitest.Couple) (flags []bool) {
	for _, address := range apitest.Decode[openapi.AddressList](couple.Get(couple.Path+"/addresses"), http.StatusOK).Items {
		flags = append(flags, address.IsDefault)
	}
	return flags
}

func TestFirstAddressIsTheDefaultWithAnE164PhoneAndItsLeadingZero(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)

	address := createAddress(couple, apitest.JSON{"isDefault": false})

	assert.Equal(t, openapi.Address{
		ID: address.ID, IsDefault: true, Recipient: "Elif Kaya", PhoneE164: "+905321234567",
		Line: "Tunalı Hilmi Caddesi 12/4", District: "Çankaya", City: "Ankara", PostalCode: "06680",
	}, address)
}

func TestInvalidAddressIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)

	for field, values := range map[string][]any{
		"postalCode": {"6680", "066800", "06a80", "٠٦٦٨٠", 34710},
		"phone":      {"0532 123", ""},
		"recipient":  {"  "},
	} {
		for _, value := range values {
			response := couple.Post(couple.Path+"/addresses", addressInput.With(apitest.JSON{field: value}))

			assert.Equal(t, &field, apitest.Decode[openapi.Problem](response, http.StatusUnprocessableEntity).Field, value)
		}
	}
}

func TestDefaultMovesOnlyWhenAnotherAddressIsChosen(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	first, second := createAddress(couple, nil), createAddress(couple, nil)

	couple.Put(getAddressPath(first), addressInput.With(apitest.JSON{"isDefault": false})).RequireStatus(http.StatusOK)
	assert.Equal(t, []bool{true, false}, listDefaultFlags(couple))

	couple.Post(getAddressPath(second)+"/default", nil).RequireStatus(http.StatusOK)
	assert.Equal(t, []bool{false, true}, listDefaultFlags(couple))

	createAddress(couple, apitest.JSON{"isDefault": true})
	assert.Equal(t, []bool{false, false, true}, listDefaultFlags(couple))
}

func TestEditReplacesAnAddressesDetails(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	expected := createAddress(couple, nil)
	expected.District = "Mamak"

	response := couple.Put(getAddressPath(expected), addressInput.With(apitest.JSON{"district": "Mamak"}))

	assert.Equal(t, expected, apitest.Decode[openapi.Address](response, http.StatusOK))
}

func TestDeletingTheDefaultPromotesTheNewestAddress(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	first := createAddress(couple, nil)
	createAddress(couple, nil)
	createAddress(couple, nil)

	couple.Delete(getAddressPath(first)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []bool{false, true}, listDefaultFlags(couple))
}

func TestDatabaseRefusesAddressesWithoutADefault(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	first := createAddress(couple, nil)
	createAddress(couple, nil)

	err := deleteRow(t, server, "addresses", first.ID)

	assert.True(t, store.ViolatesConstraint(err, "addresses_couple_has_default"), err)
}

func TestConcurrentAddressesStopAtTheLimit(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)

	countByStatus := apitest.SendConcurrently(shop.MaxAddressesPerCouple+2, func(int) *apitest.Response {
		return couple.Post(couple.Path+"/addresses", addressInput)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: shop.MaxAddressesPerCouple, http.StatusConflict: 2}, countByStatus)
}
