package api_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/media/mediatest"
)

func uploadScene(server *apitest.Server, couple apitest.Couple, scene string, timeByFilename map[string]string) {
	for filename, captureTime := range timeByFilename {
		file := server.NewJPEG(filename, mediatest.Options{CaptureTime: "2027:06:12 " + captureTime})
		path := server.OpenBatch(couple).Path + "/photos?scene=" + url.QueryEscape(scene)
		server.Staff.PostFiles(path, file).RequireStatus(http.StatusOK)
	}
}

func TestPhotoDescribesItsFile(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	file := server.NewJPEG("DSC_0001.jpg", mediatest.Options{
		Width: 300, Height: 200, Orientation: 6, CaptureTime: "2027:06:12 18:42:00",
	})
	server.Staff.PostFiles(server.OpenBatch(couple).Path+"/photos?scene=+Nik%C3%A2h+", file).RequireStatus(http.StatusOK)

	photo := server.PublishBatch(couple)[0]

	assert.Equal(t, []int{200, 300}, []int{photo.Width, photo.Height})
	assert.Equal(t, new("Nikâh"), photo.Scene)
	assert.Equal(t, "#000000", photo.Placeholder)
	assert.Equal(t, "2027-06-12T15:42:00Z", photo.CapturedAt.UTC().Format(time.RFC3339))
	assert.Equal(t, apitest.StartTime, photo.UploadedAt.UTC())
	assert.Nil(t, photo.OriginalURL)
}

func TestPhotosAreOrderedByCaptureInstantWithUndatedOnesLast(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.UploadPhotos(couple,
		server.NewJPEG("a-undated.jpg", mediatest.Options{}),
		server.NewJPEG("b-utc.jpg", mediatest.Options{CaptureTime: "2027:06:12 16:00:00", Offset: "+00:00"}),
		server.NewJPEG("c-burst.jpg", mediatest.Options{CaptureTime: "2027:06:12 18:00:00", SubSeconds: "5"}),
		server.NewJPEG("d-burst.jpg", mediatest.Options{CaptureTime: "2027:06:12 18:00:00", SubSeconds: "25"}),
	)
	server.PublishBatch(couple)

	actual := listFilenames(couple.ListPhotos(couple, "limit=1"))

	assert.Equal(t, []string{"d-burst.jpg", "c-burst.jpg", "b-utc.jpg", "a-undated.jpg"}, actual)
}

func TestUndatedPhotosAreInNaturalFilenameOrder(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	expected := []string{"0_z.jpg", "1_a.jpg", "IMG_2.jpg", "IMG_2-1.jpg", "img_009.jpg", "IMG_10.jpg", "Şile.jpg", "Tören.jpg"}
	files := server.NewJPEGs(len(expected))
	for index := range files {
		files[index].Name = expected[len(expected)-1-index]
	}
	server.UploadPhotos(couple, files...)
	server.PublishBatch(couple)

	assert.Equal(t, expected, listFilenames(couple.ListPhotos(couple, "limit=3")))
}

func TestScenesAreOrderedByTheirEarliestPublishedPhoto(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	uploadScene(server, couple, "Portraits", map[string]string{"p1": "14:00:00", "p2": "20:00:00"})
	uploadScene(server, couple, "Ceremony", map[string]string{"c1": "17:00:00"})
	server.PublishBatch(couple)

	uploadScene(server, couple, "Ceremony", map[string]string{"c0": "12:00:00"})

	assert.Equal(t, []string{"p1", "p2", "c1"}, listFilenames(couple.ListPhotos(couple, "limit=1")))
	assert.Equal(t, []string{"c0", "c1", "p1", "p2"}, listFilenames(server.PublishBatch(couple)))
}

func TestPagesOfPhotosWithOneLongNameOmitAndRepeatNothing(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	files := server.NewJPEGs(4)
	for index := range files {
		files[index].Name = strings.Repeat("1ş", 127)
	}
	server.UploadPhotos(couple, files...)

	expected := server.PublishBatch(couple)

	require.Len(t, expected, 4)
	assert.Equal(t, expected, couple.ListPhotos(couple, "limit=1"))
}

func TestPhotoListOmitsOtherCouplesPhotos(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	otherCouple := server.CreateCouple()
	otherBatch := server.OpenBatch(otherCouple)
	server.PublishPhotos(otherCouple, 1)

	assert.Empty(t, couple.ListPhotos(couple, ""))
	assert.Empty(t, couple.ListPhotos(couple, "batchId="+otherBatch.ID.String()))
}

func TestPhotosOfAnUnknownCoupleAreNotFound(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t).Staff.Get("/couples/" + uuid.NewString() + "/photos")

	response.RequireProblem(http.StatusNotFound, "not_found")
}

func TestCoverIsTheFirstLandscapePhotoOrElseTheFirstPhoto(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.UploadPhotos(couple,
		server.NewJPEG("A1.jpg", mediatest.Options{Width: 40, Height: 60}),
		server.NewJPEG("A2.jpg", mediatest.Options{Width: 40, Height: 61}),
	)
	assert.Nil(t, getCouple(couple.Client, couple).CoverPhoto)

	gallery := server.PublishBatch(couple)
	assert.Equal(t, gallery[0].ThumbURL, getCouple(couple.Client, couple).CoverPhoto.ThumbURL)

	gallery = server.PublishPhotos(couple, 2)
	assert.Equal(t, gallery[2].ThumbURL, getCouple(couple.Client, couple).CoverPhoto.ThumbURL)
}

func TestCoupleListCountsPublishedPhotosAndFavourites(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.PublishPhotos(couple, 1)
	couple.PutFavourite(server.PublishPhotos(couple, 2)[0], true).RequireStatus(http.StatusOK)
	server.UploadPhotos(couple, server.NewJPEGs(1)...)

	actual := apitest.Decode[openapi.CouplePage](server.Staff.Get("/couples"), http.StatusOK).Items[0]

	assert.Equal(t, 3, actual.PhotoCount)
	assert.Equal(t, 1, actual.FavouriteCount)
}
