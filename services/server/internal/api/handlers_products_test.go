package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func listProducts(client *apitest.Client) []openapi.Product {
	return apitest.Decode[openapi.ProductList](client.Get("/products"), http.StatusOK).Items
}

func TestOnlyStaffListInactiveProducts(t *testing.T) {
	t.Parallel()
	server, couple, active := startWithProduct(t)
	inactive := createProduct(server, apitest.JSON{"active": false})

	assert.Equal(t, []openapi.Product{active}, listProducts(couple.Client))
	assert.Equal(t, []openapi.Product{active, inactive}, listProducts(server.Staff))
}

func TestEditKeepsOptionIDsAndWithdrawsOmittedOptions(t *testing.T) {
	t.Parallel()
	server, _, product := startWithProduct(t)
	kept := openapi.ProductOption{ID: product.Options[1].ID, Label: "40 × 60 cm", PriceMinor: 72000}

	options := updateProduct(server, product, apitest.JSON{
		"options": []any{apitest.JSON{"label": "20 × 30", "priceMinor": 29000}, kept},
	}).Options

	require.Len(t, options, 2)
	assert.Equal(t, "20 × 30", options[0].Label)
	assert.NotEqual(t, product.Options[0].ID, options[0].ID)
	assert.Equal(t, kept, options[1])
}

func TestOptionOfAnotherProductIsRefusedAndNothingChanges(t *testing.T) {
	t.Parallel()
	server, _, product := startWithProduct(t)
	other := createProduct(server, nil)

	putProduct(server, product, apitest.JSON{"options": other.Options}).RequireStatus(http.StatusNotFound)

	assert.Equal(t, []openapi.Product{product, other}, listProducts(server.Staff))
}

func TestInvalidOptionsAreRefusedWithTheirField(t *testing.T) {
	t.Parallel()
	server, _, product := startWithProduct(t)
	first := product.Options[0]

	for _, testCase := range []struct {
		option                      apitest.JSON
		expectedCode, expectedField string
	}{
		{apitest.JSON{"label": first.Label, "priceMinor": 100}, "option_label_repeated", "options.1.label"},
		{apitest.JSON{"id": first.ID, "label": "A4", "priceMinor": 100}, "validation_failed", "options.1.id"},
		{apitest.JSON{"label": "A4", "priceMinor": 0}, "validation_failed", "options.1.priceMinor"},
		{apitest.JSON{"label": "A4", "priceMinor": 450.5}, "validation_failed", "options.1.priceMinor"},
		{apitest.JSON{"label": "A4", "priceMinor": 100_000_001}, "validation_failed", "options.1.priceMinor"},
	} {
		response := putProduct(server, product, apitest.JSON{"options": []any{first, testCase.option}})

		problem := response.RequireProblem(http.StatusUnprocessableEntity, testCase.expectedCode)
		assert.Equal(t, &testCase.expectedField, problem.Field)
	}
}

func TestRetriedProductIsCreatedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for range 2 {
		postWithKey(t, server.Staff, "/products", productInput).RequireStatus(http.StatusCreated)
	}

	assert.Len(t, listProducts(server.Staff), 1)
}
