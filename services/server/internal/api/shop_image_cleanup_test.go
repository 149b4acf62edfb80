package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/apitest"
)

// runImageCleanup starts an instance, which runs each scheduled job once.
func runImageCleanup(server *apitest.Server) {
	server.StartInstance()
	server.WaitUntil(`SELECT EXISTS (SELECT FROM river_job WHERE kind = 'shop_image_cleanup' AND state = 'completed')`)
}

func TestCleanupDeletesOnlyUnusedImagesOlderThanADay(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	files := server.NewJPEGs(4)
	replacedImage, productImage := uploadProductImage(server), uploadProductImage(server)
	product := createProduct(server, apitest.JSON{"imageId": replacedImage.ID})
	updateProduct(server, product, apitest.JSON{"imageId": productImage.ID})
	unused, ordered, inCart := uploadShopImage(couple, files[0]), uploadShopImage(couple, files[1]), uploadShopImage(couple, files[2])
	setOrderStatus(server, orderProduct(couple, product, apitest.JSON{"uploadId": ordered.ID}), "shipped")
	addToCart(couple, product, apitest.JSON{"uploadId": inCart.ID})
	server.Clock.Advance(2 * time.Hour)
	recent := uploadShopImage(couple, files[3])
	server.Clock.Advance(23 * time.Hour)

	runImageCleanup(server)

	couple.Get(unused.ThumbURL).RequireStatus(http.StatusNotFound)
	couple.Get(replacedImage.ThumbURL).RequireStatus(http.StatusNotFound)
	keptURLs := []string{productImage.ThumbURL, ordered.ThumbURL, inCart.ThumbURL, recent.ThumbURL}
	for _, keptURL := range keptURLs {
		couple.Get(keptURL).RequireStatus(http.StatusOK)
	}
	assert.Equal(t, len(keptURLs)*filesPerPhoto, server.CountMediaFiles())
}

func TestCleanupKeepsAnOldImageThatWasUploadedAgain(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	file := server.NewJPEGs(1)[0]
	uploadShopImage(couple, file)
	server.Clock.Advance(25 * time.Hour)
	upload := uploadShopImage(couple, file)

	runImageCleanup(server)

	couple.Get(upload.ThumbURL).RequireStatus(http.StatusOK)
}
