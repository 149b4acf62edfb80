package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/dev/seed"
	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

const largeGalleryPhotoCount = 3000

func startWithLargeGallery(t *testing.T) (*apitest.Server, apitest.Couple) {
	t.Helper()
	server, couple := startWithCouple(t)
	require.NoError(t, seed.GeneratePhotos(t.Context(), server.App.Services.Photos, couple.ID, largeGalleryPhotoCount))
	return server, couple
}

func TestListOf3000PhotosIsUnder200KBCompressed(t *testing.T) {
	t.Parallel()
	_, couple := startWithLargeGallery(t)
	photoCount, byteCount := 0, 0

	for path := couple.Path + "/photos?limit=1000"; ; {
		byteCount += len(couple.Send(http.MethodGet, path, http.Header{"Accept-Encoding": {"gzip"}}, nil).Body)
		page := apitest.Decode[openapi.PhotoPage](couple.Get(path), http.StatusOK)
		photoCount += len(page.Items)
		if page.NextCursor == nil {
			break
		}
		path = couple.Path + "/photos?limit=1000&cursor=" + *page.NextCursor
	}

	assert.Equal(t, largeGalleryPhotoCount, photoCount)
	assert.Less(t, byteCount, 200_000)
}

func TestTwoSessionsOnOneAddressEachLoad3000Thumbnails(t *testing.T) {
	t.Parallel()
	server, couple := startWithLargeGallery(t)
	gallery := couple.ListPhotos(couple, "limit=1000")
	require.Len(t, gallery, largeGalleryPhotoCount)
	sessions := []*apitest.Client{couple.Client, server.SignIn(couple.PhoneE164, couple.Password)}

	for _, photo := range gallery {
		countByStatus := apitest.SendConcurrently(len(sessions), func(index int) *apitest.Response {
			return sessions[index].Get(photo.ThumbURL)
		})
		require.Equal(t, map[int]int{http.StatusOK: len(sessions)}, countByStatus)
	}
}
