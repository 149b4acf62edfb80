package api_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"duvak/server/internal/apitest"
)

// sharedParameters are the path parameters that do not identify one couple's record.
var sharedParameters = []string{"{rendition}", "{optionId}", "{noteId}", "{productId}"}

// ownedRecords holds one record of one couple for every path parameter of the API.
type ownedRecords struct {
	owner            apitest.Couple
	valueByParameter map[string]string
}

func createOwnedRecords(t *testing.T, server *apitest.Server) ownedRecords {
	t.Helper()
	owner := server.CreateCouple()
	photo := server.PublishPhotos(owner, 1)[0]
	product, address := createProduct(server, nil), createAddress(owner, nil)
	order := placeOrder(owner, addToCart(owner, product, nil), address)
	return ownedRecords{owner: owner, valueByParameter: map[string]string{
		"{coupleId}":       owner.ID.String(),
		"{batchId}":        server.OpenBatch(owner).ID.String(),
		"{photoId}":        photo.ID.String(),
		"{rendition}":      "thumbnail",
		"{songId}":         createSong(owner, nil).ID.String(),
		"{linkId}":         createLink(server, owner, nil).ID.String(),
		"{threadId}":       createThread(owner, nil).ID.String(),
		"{notificationId}": listNotifications(owner.Client)[0].ID.String(),
		"{optionId}":       createAlbumOption(server, "model", "Linen").ID.String(),
		"{noteId}":         createGuideNote(server, "Timing").ID.String(),
		"{productId}":      product.ID.String(),
		"{imageId}":        uploadShopImage(owner, server.NewJPEGs(1)[0]).ID.String(),
		"{lineId}":         addToCart(owner, product, nil).Lines[0].ID.String(),
		"{addressId}":      address.ID.String(),
		"{orderId}":        order.ID.String(),
	}}
}

func (records ownedRecords) fillPattern(t *testing.T, pattern string) string {
	t.Helper()
	path := pattern
	for parameter, value := range records.valueByParameter {
		path = strings.ReplaceAll(path, parameter, value)
	}
	require.NotContains(t, path, "{", "createOwnedRecords has no value for a parameter of %s", pattern)
	return path
}
