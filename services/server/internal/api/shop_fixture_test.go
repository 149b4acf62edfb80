package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

var (
	productInput = apitest.JSON{"kind": "canvas", "name": "Gallery canvas", "options": []apitest.JSON{
		{"label": "30 × 45", "priceMinor": 45000},
		{"label": "40 × 60", "priceMinor": 69000},
	}}
	addressInput = apitest.JSON{
		"recipient": "Elif Kaya", "phone": "0532 123 45 67", "line": "Tunalı Hilmi Caddesi 12/4",
		"district": "Çankaya", "city": "Ankara", "postalCode": "06680",
	}
)

func startWithProduct(t *testing.T) (*apitest.Server, apitest.Couple, openapi.Product) {
	t.Helper()
	server, couple := startWithCouple(t)
	return server, couple, createProduct(server, nil)
}

func createProduct(server *apitest.Server, overrides apitest.JSON) openapi.Product {
	return apitest.Decode[openapi.Product](server.Staff.Post("/products", productInput.With(overrides)), http.StatusCreated)
}

// putProduct keeps the product's options, unless overrides replaces them.
func putProduct(server *apitest.Server, product openapi.Product, overrides apitest.JSON) *apitest.Response {
	input := productInput.With(apitest.JSON{"options": product.Options}).With(overrides)
	return server.Staff.Put("/products/"+product.ID.String(), input)
}

func updateProduct(server *apitest.Server, product openapi.Product, overrides apitest.JSON) openapi.Product {
	return apitest.Decode[openapi.Product](putProduct(server, product, overrides), http.StatusOK)
}

func uploadShopImage(couple apitest.Couple, file apitest.File) openapi.PhotoSummary {
	return apitest.Decode[openapi.PhotoSummary](couple.PostFiles(couple.Path+"/shop-uploads", file), http.StatusCreated)
}

// newLineInput chooses two of the product's first option.
func newLineInput(product openapi.Product) apitest.JSON {
	return apitest.JSON{"productId": product.ID, "optionId": product.Options[0].ID, "quantity": 2}
}

func postCartLine(couple apitest.Couple, product openapi.Product, overrides apitest.JSON) *apitest.Response {
	return couple.Post(couple.Path+"/cart/lines", newLineInput(product).With(overrides))
}

func addToCart(couple apitest.Couple, product openapi.Product, overrides apitest.JSON) openapi.Cart {
	return apitest.Decode[openapi.Cart](postCartLine(couple, product, overrides), http.StatusCreated)
}

func getCart(couple apitest.Couple) openapi.Cart {
	return apitest.Decode[openapi.Cart](couple.Get(couple.Path+"/cart"), http.StatusOK)
}

func createAddress(couple apitest.Couple, overrides apitest.JSON) openapi.Address {
	response := couple.Post(couple.Path+"/addresses", addressInput.With(overrides))
	return apitest.Decode[openapi.Address](response, http.StatusCreated)
}

func newOrderInput(cart openapi.Cart, address openapi.Address) apitest.JSON {
	return apitest.JSON{"addressId": address.ID, "expectedTotalMinor": cart.TotalMinor}
}

func postOrder(couple apitest.Couple, cart openapi.Cart, address openapi.Address) *apitest.Response {
	return couple.Post(couple.Path+"/orders", newOrderInput(cart, address))
}

func placeOrder(couple apitest.Couple, cart openapi.Cart, address openapi.Address) openapi.Order {
	return apitest.Decode[openapi.Order](postOrder(couple, cart, address), http.StatusCreated)
}

// orderProduct orders one line, which overrides describes, to a new address.
func orderProduct(couple apitest.Couple, product openapi.Product, overrides apitest.JSON) openapi.Order {
	return placeOrder(couple, addToCart(couple, product, overrides), createAddress(couple, nil))
}

func getOrder(client *apitest.Client, order openapi.Order) openapi.Order {
	return apitest.Decode[openapi.Order](client.Get("/orders/"+order.ID.String()), http.StatusOK)
}

func listOrders(client *apitest.Client, path string) openapi.OrderPage {
	return apitest.Decode[openapi.OrderPage](client.Get(path), http.StatusOK)
}

func putOrderStatus(server *apitest.Server, order openapi.Order, status string) *apitest.Response {
	return server.Staff.Put("/orders/"+order.ID.String()+"/status", apitest.JSON{"status": status})
}

func setOrderStatus(server *apitest.Server, order openapi.Order, status string) openapi.Order {
	return apitest.Decode[openapi.Order](putOrderStatus(server, order, status), http.StatusOK)
}

// deleteRow deletes a record in SQL, to show what the schema itself allows.
func deleteRow(t *testing.T, server *apitest.Server, table string, id uuid.UUID) error {
	t.Helper()
	_, err := server.Store.Pool.Exec(t.Context(), `DELETE FROM `+table+` WHERE id = $1`, id)
	return err
}
