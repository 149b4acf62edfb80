package api_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func TestPlacingAnOrderCopiesAndEmptiesTheCartAndNotifiesStaff(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)

	order := orderProduct(couple, product, nil)

	assert.Equal(t, 1001, order.Number)
	assert.Equal(t, 90000, order.TotalMinor)
	assert.Equal(t, []openapi.OrderLine{{
		ID: order.Lines[0].ID, ProductKind: "canvas", ProductName: "Gallery canvas",
		OptionLabel: "30 × 45", UnitPriceMinor: 45000, Quantity: 2,
	}}, order.Lines)
	assert.Equal(t, &openapi.AddressDetails{
		Recipient: "Elif Kaya", PhoneE164: "+905321234567", Line: "Tunalı Hilmi Caddesi 12/4",
		District: "Çankaya", City: "Ankara", PostalCode: "06680",
	}, order.AddressSnapshot)
	assert.Empty(t, getCart(couple).Lines)
	assert.Equal(t, []string{"order_placed"}, server.Staff.ListNotificationTypes())
}

func TestConcurrentPlacementsWithOneKeyAllReturnOneOrder(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	input := newOrderInput(addToCart(couple, product, nil), createAddress(couple, nil))

	countByStatus := apitest.SendConcurrently(8, func(int) *apitest.Response {
		return postWithKey(t, couple.Client, couple.Path+"/orders", input)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, countByStatus)
	assert.Len(t, listOrders(server.Staff, "/orders").Items, 1)
	assert.Len(t, listNotifications(server.Staff), 1)
}

func TestConcurrentPlacementsWithDifferentKeysCreateOneOrder(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	body, err := json.Marshal(newOrderInput(addToCart(couple, product, nil), createAddress(couple, nil)))
	require.NoError(t, err)

	countByStatus := apitest.SendConcurrently(8, func(index int) *apitest.Response {
		header := http.Header{"Idempotency-Key": {strconv.Itoa(index)}}
		return couple.Send(http.MethodPost, couple.Path+"/orders", header, bytes.NewReader(body))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, countByStatus)
	assert.Len(t, listOrders(server.Staff, "/orders").Items, 1)
}

func TestLateRetryReturnsTheFirstOrderAndKeepsANewCart(t *testing.T) {
	t.Parallel()
	_, couple, product := startWithProduct(t)
	input := newOrderInput(addToCart(couple, product, nil), createAddress(couple, nil))
	first := postWithKey(t, couple.Client, couple.Path+"/orders", input)
	newCart := addToCart(couple, product, nil)

	retry := postWithKey(t, couple.Client, couple.Path+"/orders", input)

	retry.RequireStatus(http.StatusCreated)
	assert.JSONEq(t, string(first.Body), string(retry.Body))
	assert.Equal(t, newCart, getCart(couple))
}

func TestChangedPriceReturnsTheNewCartWhichCanThenBeOrdered(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	shownCart, address := addToCart(couple, product, nil), createAddress(couple, nil)
	product.Options[0].PriceMinor = 47550
	updateProduct(server, product, nil)

	problem := postOrder(couple, shownCart, address).RequireProblem(http.StatusConflict, "price_changed")

	require.NotNil(t, problem.Cart)
	assert.Equal(t, 95100, placeOrder(couple, *problem.Cart, address).TotalMinor)
}

func TestEmptyCartCannotBeOrdered(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)

	postOrder(couple, getCart(couple), createAddress(couple, nil)).RequireProblem(http.StatusConflict, "cart_empty")
}

func TestAnotherCouplesAddressIsNotFoundAndTheCartIsKept(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	cart := addToCart(couple, product, nil)

	postOrder(couple, cart, createAddress(server.CreateCouple(), nil)).RequireProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, cart, getCart(couple))
}

func TestLaterEditsToTheProductAndAddressLeaveAnOrderUnchanged(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	address := createAddress(couple, nil)
	order := placeOrder(couple, addToCart(couple, product, nil), address)

	product.Options[0].Label, product.Options[0].PriceMinor = "Small", 1
	updateProduct(server, product, apitest.JSON{"name": "Poster", "kind": "print", "active": false})
	couple.Put(getAddressPath(address), addressInput.With(apitest.JSON{"city": "İzmir"})).RequireStatus(http.StatusOK)
	couple.Delete(getAddressPath(address)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, order, getOrder(couple.Client, order))
}

func TestShopChangesReachThePartnerAndOnlyProductChangesReachOtherCouples(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	other, partner, instance := server.CreateCouple(), signInSecondPhone(server, couple), server.StartInstance()
	partnerSocket, otherSocket := instance.Connect(partner), instance.Connect(other.Client)

	setOrderStatus(server, orderProduct(couple, product, nil), "confirmed")
	assert.Equal(t, []string{"cart", "addresses", "cart", "orders", "orders", "notifications"},
		readEventTypes(t, server, partnerSocket))

	updateProduct(server, product, nil)
	assert.Equal(t, []string{"cart", "products"}, readEventTypes(t, server, otherSocket))
}
