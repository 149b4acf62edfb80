package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/dev/seed"
	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

// startWithNamedPhotos publishes one photo per filename, and selects the first favouriteCount.
func startWithNamedPhotos(t *testing.T, favouriteCount int, filenames ...string) (*apitest.Server, apitest.Couple) {
	t.Helper()
	server, couple := startWithCouple(t)
	files := server.NewJPEGs(len(filenames))
	for index, filename := range filenames {
		files[index].Name = filename
	}
	results := server.UploadPhotos(couple, files...)
	server.PublishBatch(couple)
	for _, result := range results[:favouriteCount] {
		setFavourite(couple, openapi.Photo{ID: *result.PhotoID}, true)
	}
	return server, couple
}

func getExportSummary(server *apitest.Server, couple apitest.Couple) openapi.SelectionExport {
	return apitest.Decode[openapi.SelectionExport](server.Staff.Get(couple.Path+"/selection/export-summary"), http.StatusOK)
}

func TestLightroomExportListsFavouritesInGalleryOrderWithoutExtensions(t *testing.T) {
	t.Parallel()
	server, couple := startWithNamedPhotos(t, 2, "CD.v2_0345.JPG", "AB_0012.jpg", "EF_0001.jpg")

	response := server.Staff.Get(couple.Path + "/selection/export?format=lightroom")

	assert.Equal(t, "AB_0012, CD.v2_0345", string(response.Body))
	assert.Equal(t, "text/plain; charset=utf-8", response.Header.Get("Content-Type"))
}

func TestExportFlagsANameThatTwoPhotosShare(t *testing.T) {
	t.Parallel()
	server, couple := startWithNamedPhotos(t, 1, "DSC_0001.jpg", "DSC_0001.jpg")

	assert.Equal(t, openapi.SelectionExport{Line: "DSC_0001", PhotoCount: 1, Warnings: []openapi.ExportWarning{{
		PhotoID:  getSelection(server.Staff, couple).FavouritePhotoIds[0],
		Filename: "DSC_0001.jpg", Reason: "duplicate_name", OtherFilename: new("DSC_0001.jpg"),
	}}}, getExportSummary(server, couple))
	assert.Contains(t, string(server.Staff.Get(couple.Path+"/selection/export?format=csv").Body), "Ambiguous name")
}

func TestCSVIsInTheStudiosLanguageUnlessAnotherIsRequested(t *testing.T) {
	t.Parallel()
	server, couple := startWithNamedPhotos(t, 1, "Işıl_01.jpg")
	path := couple.Path + "/selection/export?format=csv"

	assert.Equal(t, "\uFEFFFilename,Scene,Captured,Warning\r\nIşıl_01.jpg,,,\r\n", string(server.Staff.Get(path).Body))
	assert.Contains(t, string(server.Staff.Get(path+"&language=tr").Body), "\r\nIşıl_01.jpg;;;\r\n")
}

func TestExportOfAnEmptySelectionIsEmpty(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)

	assert.Equal(t, openapi.SelectionExport{Warnings: []openapi.ExportWarning{}}, getExportSummary(server, couple))
}

func TestExportRefusesAnUnknownFormatOrCouple(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)

	server.Staff.Get(couple.Path+"/selection/export?format=xlsx").RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
	server.Staff.Get("/couples/"+uuid.NewString()+"/selection/export?format=csv").RequireProblem(http.StatusNotFound, "not_found")
}

func BenchmarkExportOf1000FavouritesAmong30000Photos(b *testing.B) {
	server := apitest.StartServer(b)
	couple := server.CreateCouple()
	require.NoError(b, seed.GeneratePhotos(b.Context(), server.App.Services.Photos, couple.ID, 30_000))
	_, err := server.Store.Pool.Exec(b.Context(),
		`UPDATE photos SET is_favourite = true WHERE id IN (SELECT id FROM photos ORDER BY id LIMIT 1000)`)
	require.NoError(b, err)

	for b.Loop() {
		require.Equal(b, 1000, getExportSummary(server, couple).PhotoCount)
	}
}
