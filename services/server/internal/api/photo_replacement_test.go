package api_test

import (
	"image/color"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/media/mediatest"
)

func postReplacement(server *apitest.Server, photo openapi.Photo, files ...apitest.File) *apitest.Response {
	return server.Staff.PostFiles("/photos/"+photo.ID.String()+"/replace", files...)
}

func replacePhoto(server *apitest.Server, photo openapi.Photo, file apitest.File) openapi.Photo {
	return apitest.Decode[openapi.Photo](postReplacement(server, photo, file), http.StatusOK)
}

func newRetouchedFile(server *apitest.Server) apitest.File {
	return server.NewJPEG("zz-Edit.jpg", mediatest.Options{
		Width: 40, Height: 60, Color: color.RGBA{R: 255, G: 255, B: 255}, CaptureTime: "2027:07:01 10:00:00",
	})
}

func TestReplacedPhotoHasANewImageUnderNewURLs(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	photo, file := server.PublishPhotos(couple, 1)[0], newRetouchedFile(server)
	previousThumbnail := couple.Get(photo.ThumbURL).Body

	replaced := replacePhoto(server, photo, file)

	assert.Equal(t, []any{2, 40, 60, "#ffffff"}, []any{replaced.Version, replaced.Width, replaced.Height, replaced.Placeholder})
	assert.NotEqual(t, photo.ThumbURL, replaced.ThumbURL)
	assert.NotEqual(t, previousThumbnail, couple.Get(replaced.ThumbURL).Body)
	assert.Equal(t, file.Content, server.Staff.Get(*replaced.OriginalURL).Body)
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}

func TestReplacedPhotoKeepsItsPositionSceneAndExportNameInASubmittedSelection(t *testing.T) {
	t.Parallel()
	server, couple, gallery := startWithScenes(t)
	postSubmission(couple, setFavourite(couple, gallery[0], true)).RequireStatus(http.StatusOK)
	expectedSelection := getSelection(couple.Client, couple)

	replaced := replacePhoto(server, gallery[0], newRetouchedFile(server))

	assert.Equal(t, listPhotoIDs(gallery), listPhotoIDs(couple.ListPhotos(couple, "")))
	assert.Equal(t, new("Portraits"), replaced.Scene)
	assert.Equal(t, expectedSelection, getSelection(couple.Client, couple))
	assert.Equal(t, "p1", getExportSummary(server, couple).Line)
}

func TestDefaultCoverPassesOnWhenItsReplacementIsUpright(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery := server.PublishPhotos(couple, 2)

	replacePhoto(server, gallery[0], newRetouchedFile(server))

	assert.Equal(t, gallery[1].ID, getCouple(couple.Client, couple).CoverPhoto.ID)
}

func TestRepeatedReplacementChangesNothing(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	photo, file := server.PublishPhotos(couple, 1)[0], newRetouchedFile(server)
	expected := replacePhoto(server, photo, file)

	assert.Equal(t, expected, replacePhoto(server, photo, file))
}

func TestRefusedReplacementNamesItsCauseAndKeepsTheOldImage(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery, content := server.PublishPhotos(couple, 1), server.NewJPEGs(1)[0].Content

	for expectedCode, files := range map[string][]apitest.File{
		"image_unsupported_format": {{Name: "retouched.jpg", Content: []byte("These bytes are not an image.")}},
		"image_corrupt":            {{Name: "retouched.jpg", Content: content[:len(content)-20]}},
		"validation_failed":        nil,
	} {
		postReplacement(server, gallery[0], files...).RequireProblem(http.StatusUnprocessableEntity, expectedCode)
	}

	assert.Equal(t, gallery, couple.ListPhotos(couple, ""))
	couple.Get(gallery[0].ThumbURL).RequireStatus(http.StatusOK)
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}

func TestReplacementWithTheFileOfAnotherPhotoNamesThatPhoto(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	files := server.NewJPEGs(2)
	server.UploadPhotos(couple, files...)
	gallery := server.PublishBatch(couple)

	problem := postReplacement(server, gallery[0], files[1]).RequireProblem(http.StatusConflict, "photo_duplicate")

	assert.Equal(t, &[]string{files[1].Name}, problem.Filenames)
	assert.Equal(t, 2*filesPerPhoto, server.CountMediaFiles())
}

func TestConcurrentReplacementsLeaveOnlyTheFilesOfTheLast(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	photo, files := server.PublishPhotos(couple, 1)[0], server.NewJPEGs(2)

	countByStatus := apitest.SendConcurrently(4, func(index int) *apitest.Response {
		return postReplacement(server, photo, files[index%len(files)])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 4}, countByStatus)
	couple.Get(photo.ThumbURL).RequireStatus(http.StatusOK)
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}

func TestReplacementReachesTheCoupleLive(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	photo := server.PublishPhotos(couple, 1)[0]
	socket := server.StartInstance().Connect(couple.Client)

	replacePhoto(server, photo, newRetouchedFile(server))

	assert.Subset(t, readEventTypes(t, server, socket), []string{"photos", "couple", "cart"})
}
