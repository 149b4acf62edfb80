package api_test

import (
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/shop"
)

func TestCartLineNamesItsProductOptionPriceAndImage(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	photo := server.PublishPhotos(couple, 1)[0]

	cart := addToCart(couple, product, apitest.JSON{"photoId": photo.ID})

	require.Len(t, cart.Lines, 1)
	assert.Equal(t, openapi.Cart{TotalMinor: 90000, Lines: []openapi.CartLine{{
		ID: cart.Lines[0].ID, ProductID: product.ID, ProductKind: "canvas", ProductName: "Gallery canvas",
		OptionID: product.Options[0].ID, OptionLabel: "30 × 45", UnitPriceMinor: 45000, Quantity: 2, IsAvailable: true,
		ImageSource: new(openapi.ImageSourceGallery),
		Image: &openapi.PhotoSummary{
			ID: photo.ID, Width: photo.Width, Height: photo.Height, Placeholder: photo.Placeholder,
			ThumbURL: photo.ThumbURL, PreviewURL: photo.PreviewURL,
		},
	}}}, cart)
}

func TestOnlyLinesWithTheSameOptionAndImageMerge(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	choices := []apitest.JSON{
		nil,
		{"optionId": product.Options[1].ID},
		{"photoId": server.PublishPhotos(couple, 1)[0].ID},
		{"uploadId": uploadShopImage(couple, server.NewJPEGs(1)[0]).ID},
	}

	for _, choice := range choices {
		addToCart(couple, product, choice)
		addToCart(couple, product, choice)
	}

	var quantities []int
	for _, line := range getCart(couple).Lines {
		quantities = append(quantities, line.Quantity)
	}
	assert.Equal(t, []int{4, 4, 4, 4}, quantities)
}

func TestConcurrentAdditionsNeverPassTheQuantityLimit(t *testing.T) {
	t.Parallel()
	_, couple, product := startWithProduct(t)

	countByStatus := apitest.SendConcurrently(8, func(int) *apitest.Response { return postCartLine(couple, product, nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 3}, countByStatus)
	assert.Equal(t, 10, getCart(couple).Lines[0].Quantity)
	postCartLine(couple, product, nil).RequireProblem(http.StatusConflict, "quantity_limit_reached")
}

func TestRetriedAdditionAddsOnce(t *testing.T) {
	t.Parallel()
	_, couple, product := startWithProduct(t)

	for range 2 {
		postWithKey(t, couple.Client, couple.Path+"/cart/lines", newLineInput(product)).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, 2, getCart(couple).Lines[0].Quantity)
}

func TestQuantityChangesOnlyWithinItsLimits(t *testing.T) {
	t.Parallel()
	_, couple, product := startWithProduct(t)
	path := "/cart-lines/" + addToCart(couple, product, nil).Lines[0].ID.String()

	couple.Put(path, apitest.JSON{"quantity": 10}).RequireStatus(http.StatusOK)
	couple.Put(path, apitest.JSON{"quantity": 11}).RequireStatus(http.StatusUnprocessableEntity)
	couple.Put(path, apitest.JSON{"quantity": 0}).RequireStatus(http.StatusUnprocessableEntity)

	assert.Equal(t, 450000, getCart(couple).TotalMinor)
}

func TestRemovingTheLastLineEmptiesTheCart(t *testing.T) {
	t.Parallel()
	_, couple, product := startWithProduct(t)
	line := addToCart(couple, product, nil).Lines[0]

	cart := apitest.Decode[openapi.Cart](couple.Delete("/cart-lines/"+line.ID.String()), http.StatusOK)

	assert.Equal(t, openapi.Cart{Lines: []openapi.CartLine{}}, cart)
}

func TestImageThatTheCoupleCannotUseIsNotFound(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	other := server.CreateCouple()

	for _, image := range []apitest.JSON{
		{"photoId": server.PublishPhotos(other, 1)[0].ID},
		{"photoId": server.UploadPhotos(couple, server.NewJPEGs(1)...)[0].PhotoID},
		{"uploadId": uploadShopImage(other, server.NewJPEGs(1)[0]).ID},
		{"uploadId": uploadProductImage(server).ID},
	} {
		postCartLine(couple, product, image).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestWithdrawalMarksTheLineAndBlocksCheckoutAndAdding(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	shownCart, address := addToCart(couple, product, nil), createAddress(couple, nil)

	for _, withdrawal := range []apitest.JSON{{"active": false}, {"options": product.Options[1:]}} {
		updateProduct(server, product, withdrawal)

		cart := postOrder(couple, shownCart, address).RequireProblem(http.StatusConflict, "cart_line_unavailable").Cart
		assert.False(t, cart.Lines[0].IsAvailable)
		assert.Zero(t, cart.TotalMinor)
		postCartLine(couple, product, nil).RequireProblem(http.StatusConflict, "product_unavailable")
	}
}

func TestLineWhosePhotoIsDeletedIsUnavailable(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	photo := server.PublishPhotos(couple, 1)[0]
	addToCart(couple, product, apitest.JSON{"photoId": photo.ID})

	require.NoError(t, deleteRow(t, server, "photos", photo.ID))

	assert.False(t, getCart(couple).Lines[0].IsAvailable)
}

func TestFullCartHasAnExactTotalAndRefusesAnotherLine(t *testing.T) {
	t.Parallel()
	server, couple, extraProduct := startWithProduct(t)
	random, expectedTotalMinor := rand.New(rand.NewPCG(1, 2)), 0

	for range shop.MaxCartLines {
		priceMinor, quantity := 1+random.IntN(100_000_000), 1+random.IntN(10)
		product := createProduct(server, apitest.JSON{"options": []apitest.JSON{{"label": "A4", "priceMinor": priceMinor}}})
		expectedTotalMinor += priceMinor * quantity
		require.Equal(t, expectedTotalMinor, addToCart(couple, product, apitest.JSON{"quantity": quantity}).TotalMinor)
	}

	postCartLine(couple, extraProduct, nil).RequireProblem(http.StatusConflict, "cart_full")
	assert.Equal(t, expectedTotalMinor, placeOrder(couple, getCart(couple), createAddress(couple, nil)).TotalMinor)
}
