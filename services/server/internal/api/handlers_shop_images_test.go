package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/shop"
)

func uploadProductImage(server *apitest.Server) openapi.PhotoSummary {
	response := server.Staff.PostFiles("/product-images", server.NewJPEGs(1)[0])
	return apitest.Decode[openapi.PhotoSummary](response, http.StatusCreated)
}

func TestCouplesSeeAProductsImage(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	image := uploadProductImage(server)

	createProduct(server, apitest.JSON{"imageId": image.ID})

	assert.Equal(t, &image, listProducts(couple.Client)[0].Image)
	couple.Get(image.PreviewURL).RequireStatus(http.StatusOK)
}

func TestCouplesUploadCannotBeAProductImage(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	upload := uploadShopImage(couple, server.NewJPEGs(1)[0])

	response := putProduct(server, product, apitest.JSON{"imageId": upload.ID})

	response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
}

func TestUploadIsOutsideTheGalleryAndHiddenFromOtherCouples(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)

	upload := uploadShopImage(couple, server.NewJPEGs(1)[0])

	assert.Empty(t, couple.ListPhotos(couple, ""))
	couple.Get(upload.ThumbURL).RequireStatus(http.StatusOK)
	server.Staff.Get(upload.ThumbURL).RequireStatus(http.StatusOK)
	server.CreateCouple().Get(upload.ThumbURL).RequireStatus(http.StatusNotFound)
}

func TestConcurrentUploadsOfOneFileStoreOneImage(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	file := server.NewJPEGs(1)[0]

	countByStatus := apitest.SendConcurrently(4, func(int) *apitest.Response {
		return couple.PostFiles(couple.Path+"/shop-uploads", file)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, countByStatus)
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}

func TestRefusedUploadNamesItsCauseAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	content := server.NewJPEGs(1)[0].Content

	for expectedCode, files := range map[string][]apitest.File{
		"image_unsupported_format": {{Name: "notes.jpg", Content: []byte("This is a text file, not an image.")}},
		"image_corrupt":            {{Name: "truncated.jpg", Content: content[:len(content)-20]}},
		"validation_failed":        nil,
	} {
		couple.PostFiles(couple.Path+"/shop-uploads", files...).RequireProblem(http.StatusUnprocessableEntity, expectedCode)
	}
	assert.Zero(t, server.CountMediaFiles())
}

func TestUploadPastTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	_, err := server.Store.Pool.Exec(t.Context(), `
		INSERT INTO shop_images (id, couple_id, sha256, filename, width, height, placeholder, uploaded_at)
		SELECT gen_random_uuid(), $1, int4send(number), 'a.jpg', 1, 1, '#000000', now()
		FROM generate_series(1, $2::integer) AS number`, couple.ID, shop.MaxUploadsPerCouple-1)
	require.NoError(t, err)
	uploadShopImage(couple, server.NewJPEGs(1)[0])

	response := couple.PostFiles(couple.Path+"/shop-uploads", server.NewJPEGs(1)[0])

	response.RequireProblem(http.StatusUnprocessableEntity, "upload_limit_reached")
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}
