package api_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func TestConcurrentRequestsOpenOneBatch(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	batchIDs := make([]uuid.UUID, 8)

	apitest.SendConcurrently(len(batchIDs), func(index int) *apitest.Response {
		response := server.Staff.Post(couple.Path+"/photo-batches", nil)
		batchIDs[index] = apitest.Decode[openapi.PhotoBatch](response, http.StatusCreated).ID
		return response
	})

	assert.Len(t, slices.Compact(batchIDs), 1)
}

func TestOnlyStaffSeeTheOpenBatch(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	batch := server.OpenBatch(couple)

	server.UploadPhotos(couple, server.NewJPEGs(2)...)

	assert.Equal(t, &openapi.PhotoBatch{ID: batch.ID, PhotoCount: 2}, getCouple(server.Staff, couple).OpenBatch)
	assert.Nil(t, getCouple(couple.Client, couple).OpenBatch)
}

func TestUnpublishedPhotosAreListedOnlyForStaffWhoNameTheBatch(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.PublishPhotos(couple, 1)
	batchQuery := "batchId=" + server.OpenBatch(couple).ID.String()

	server.UploadPhotos(couple, server.NewJPEGs(2)...)

	assert.Len(t, server.Staff.ListPhotos(couple, batchQuery), 2)
	assert.Len(t, server.Staff.ListPhotos(couple, ""), 1)
	assert.Empty(t, couple.ListPhotos(couple, batchQuery))
	assert.Len(t, couple.ListPhotos(couple, ""), 1)
}

func TestFivePhotosInFiveRequestsSendOnePhotosReady(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	for _, file := range server.NewJPEGs(5) {
		server.UploadPhotos(couple, file)
	}
	require.Empty(t, couple.ListNotificationTypes())

	gallery := server.PublishBatch(couple)

	assert.Len(t, gallery, 5)
	assert.Equal(t, []string{"photos_ready"}, couple.ListNotificationTypes())
}

func TestRepeatedPublicationHasNoFurtherEffect(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.UploadPhotos(couple, server.NewJPEGs(2)...)
	batch := server.OpenBatch(couple)

	countByStatus := apitest.SendConcurrently(6, func(int) *apitest.Response {
		return server.Staff.Post(batch.Path+"/publish", nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 6}, countByStatus)
	assert.Equal(t, []string{"photos_ready"}, couple.ListNotificationTypes())
	assert.Equal(t, 2, getCouple(couple.Client, couple).PhotoCount)
}

func TestPublishingAnEmptyBatchClosesItWithoutANotification(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)

	server.PublishBatch(couple)

	assert.Nil(t, getCouple(server.Staff, couple).OpenBatch)
	assert.Empty(t, couple.ListNotificationTypes())
}

func TestPublishedBatchRefusesUploadAndDiscard(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	batch := server.OpenBatch(couple)
	server.PublishPhotos(couple, 1)

	server.Staff.PostFiles(batch.Path+"/photos", server.NewJPEGs(1)...).RequireProblem(http.StatusConflict, "batch_published")
	server.Staff.Delete(batch.Path).RequireProblem(http.StatusConflict, "batch_published")

	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}

func TestDiscardDeletesOnlyTheBatchAndItsFiles(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.PublishPhotos(couple, 1)
	server.UploadPhotos(couple, server.NewJPEGs(2)...)

	server.Staff.Delete(server.OpenBatch(couple).Path).RequireStatus(http.StatusNoContent)

	assert.Nil(t, getCouple(server.Staff, couple).OpenBatch)
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
	assert.Len(t, server.PublishBatch(couple), 1)
}

func TestUnknownBatchIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	path := "/photo-batches/" + uuid.NewString()

	server.Staff.PostFiles(path+"/photos", server.NewJPEGs(1)...).RequireProblem(http.StatusNotFound, "not_found")
	server.Staff.Post(path+"/publish", nil).RequireProblem(http.StatusNotFound, "not_found")
	server.Staff.Delete(path).RequireProblem(http.StatusNotFound, "not_found")
}
