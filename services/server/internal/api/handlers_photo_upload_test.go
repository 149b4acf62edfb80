package api_test

import (
	"bytes"
	"fmt"
	"image/color"
	"image/jpeg"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/media/mediatest"
	"duvak/server/internal/photos"
)

func TestConcurrentUploadsKeepEachOriginalWithItsOwnThumbnail(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	const requestCount, redStep = 8, 30
	files := make([]apitest.File, requestCount)
	for index := range files {
		options := mediatest.Options{Color: color.RGBA{R: uint8(index * redStep)}}
		files[index] = server.NewJPEG(fmt.Sprintf("%d.jpg", index), options)
	}
	batch := server.OpenBatch(couple)

	apitest.SendConcurrently(requestCount, func(index int) *apitest.Response {
		return server.Staff.PostFiles(batch.Path+"/photos", files[index])
	})

	stored := server.Staff.ListPhotos(couple, "batchId="+batch.ID.String())
	require.Len(t, stored, requestCount)
	for index, photo := range stored {
		assert.Equal(t, files[index].Content, server.Staff.Get(*photo.OriginalURL).Body)
		thumbnail, err := jpeg.Decode(bytes.NewReader(server.Staff.Get(photo.ThumbURL).Body))
		require.NoError(t, err)
		assert.InDelta(t, index*redStep, color.RGBAModel.Convert(thumbnail.At(0, 0)).(color.RGBA).R, 5)
	}
}

func TestInvalidFilesAreNamedAndLeaveNoOrphan(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	files := server.NewJPEGs(2)
	truncated := apitest.File{Name: "truncated.jpg", Content: files[1].Content[:len(files[1].Content)-20]}
	text := apitest.File{Name: "text.jpg", Content: []byte("Ceremony at 18:00, dinner at 20:00")}

	results := server.UploadPhotos(couple, truncated, files[0], text)

	assert.Equal(t, []string{"image_corrupt", "created", "image_unsupported_format"}, listOutcomes(results))
	assert.Equal(t, "truncated.jpg", results[0].Filename)
	assert.Equal(t, "text.jpg", results[2].Filename)
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}

func TestRepeatedContentIsADuplicateOfTheFirstPhoto(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	file := server.NewJPEGs(1)[0]
	renamed := apitest.File{Name: "copy.jpg", Content: file.Content}

	results := server.UploadPhotos(couple, file, renamed)
	server.PublishBatch(couple)
	results = append(results, server.UploadPhotos(couple, renamed)...)

	assert.Equal(t, []string{"created", "duplicate", "duplicate"}, listOutcomes(results))
	assert.Equal(t, results[0].PhotoID, results[2].PhotoID)
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}

func TestConcurrentUploadsOfOneFileCreateOnePhoto(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	batch, files := server.OpenBatch(couple), server.NewJPEGs(1)

	countByStatus := apitest.SendConcurrently(8, func(int) *apitest.Response {
		return server.Staff.PostFiles(batch.Path+"/photos", files...)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 8}, countByStatus)
	assert.Equal(t, 1, server.OpenBatch(couple).PhotoCount)
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}

func TestAnotherCouplesFileIsNotADuplicate(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	files := server.NewJPEGs(1)
	server.UploadPhotos(server.CreateCouple(), files...)

	assert.Equal(t, []string{"created"}, listOutcomes(server.UploadPhotos(couple, files...)))
}

func TestDifferentFilesWithOneNameAreBothKept(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	files := server.NewJPEGs(2)
	files[1].Name = files[0].Name

	assert.Equal(t, []string{"created", "created"}, listOutcomes(server.UploadPhotos(couple, files...)))
}

func TestFilenamesAreStoredInNFCWithoutDirectories(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	expectedByName := map[string]string{
		"Du\u0308g\u0306u\u0308n.jpg": "Düğün.jpg",
		"50%25.jpg":                   "50%25.jpg",
		"100%.jpg":                    "100%.jpg",
		`C:\Exports\DSC_0001.jpg`:     "DSC_0001.jpg",
		"../../DSC_0002.jpg":          "DSC_0002.jpg",
		"DSC\u0085_0003.jpg":          "DSC_0003.jpg",
		"d\xfc.jpg":                   "d\uFFFD.jpg",
		"":                            "untitled",
		strings.Repeat("ş", 300):      strings.Repeat("ş", 255),
	}

	for name, expected := range expectedByName {
		result := server.UploadPhotos(couple, apitest.File{Name: name, Content: server.NewJPEGs(1)[0].Content})[0]

		assert.Equal(t, expected, result.Filename)
		assert.Equal(t, openapi.UploadStatusCreated, result.UploadStatus)
	}
}

func TestIncompleteBodyKeepsTheCompleteFilesAndLeavesNoOrphan(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	files := server.NewJPEGs(3)
	header, body := server.EncodeFiles(files...)
	incompleteBody := bytes.NewReader(body[:len(body)-len(files[2].Content)/2])

	response := server.Staff.Send(http.MethodPost, server.OpenBatch(couple).Path+"/photos", header, incompleteBody)

	response.RequireProblem(http.StatusBadRequest, "malformed_request")
	assert.Equal(t, 2*filesPerPhoto, server.CountMediaFiles())
	assert.Equal(t, []string{"duplicate", "duplicate", "created"}, listOutcomes(server.UploadPhotos(couple, files...)))
}

func TestUploadWithoutFilesIsInvalid(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	path := server.OpenBatch(couple).Path + "/photos"

	server.Staff.PostFiles(path).RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
	server.Staff.Post(path, apitest.JSON{}).RequireProblem(http.StatusBadRequest, "malformed_request")
}

func TestRequestWith100FilesIsStored(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)

	results := server.UploadPhotos(couple, server.NewJPEGs(100)...)

	assert.Equal(t, slices.Repeat([]string{"created"}, 100), listOutcomes(results))
}

func TestRequestWith101FilesStoresNothing(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	files := server.NewJPEGs(3)
	server.UploadPhotos(couple, files[0])

	response := server.Staff.PostFiles(server.OpenBatch(couple).Path+"/photos", slices.Repeat(files, 34)[:101]...)

	response.RequireProblem(http.StatusRequestEntityTooLarge, "too_many_files")
	assert.Equal(t, 1, server.OpenBatch(couple).PhotoCount)
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}

func TestFilesPastTheCouplesPhotoLimitAreRejected(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	_, err := server.Store.Pool.Exec(t.Context(), `UPDATE couples SET photo_count = $1`, photos.MaxPhotosPerCouple-1)
	require.NoError(t, err)

	results := server.UploadPhotos(couple, server.NewJPEGs(3)...)

	assert.ElementsMatch(t, []string{"created", "photo_limit_reached", "photo_limit_reached"}, listOutcomes(results))
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}
