package api_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/media/mediatest"
)

func TestRenditionsAreJPEGsThatOnlyTheClientMayCache(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.UploadPhotos(couple, server.NewJPEG("wide.jpg", mediatest.Options{Width: 2400, Height: 600}))
	photo := server.PublishBatch(couple)[0]

	for path, expectedWidth := range map[string]int{photo.ThumbURL: 1920, photo.PreviewURL: 2048, photo.FullURL: 2400} {
		response := couple.Get(path)

		actual, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
		require.NoError(t, err)
		assert.Equal(t, expectedWidth, actual.Width, path)
		assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
		assert.Equal(t, "private, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
	}
}

func TestImageSupportsRangeRequests(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	photo := server.PublishPhotos(couple, 1)[0]

	response := couple.Send(http.MethodGet, photo.FullURL, http.Header{"Range": {"bytes=10-19"}}, nil)

	response.RequireStatus(http.StatusPartialContent)
	assert.Equal(t, couple.Get(photo.FullURL).Body[10:20], response.Body)
}

func TestUnpublishedPhotoDoesNotExistForTheCouple(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.UploadPhotos(couple, server.NewJPEGs(1)...)
	photo := server.Staff.ListPhotos(couple, "batchId="+server.OpenBatch(couple).ID.String())[0]

	response := couple.Get(photo.ThumbURL)

	response.RequireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	couple.PutFavourite(photo, true).RequireProblem(http.StatusNotFound, "not_found")
}

func TestOriginalIsNotARendition(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	photo := server.PublishPhotos(couple, 1)[0]

	response := couple.Get("/photos/" + photo.ID.String() + "/renditions/original")

	response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
}
