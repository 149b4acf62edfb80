package api_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func postDeletion(server *apitest.Server, couple apitest.Couple, photos ...openapi.Photo) *apitest.Response {
	return server.Staff.Post(couple.Path+"/photos/delete", apitest.JSON{"photoIds": listPhotoIDs(photos)})
}

func deletePhotos(server *apitest.Server, couple apitest.Couple, photos ...openapi.Photo) {
	postDeletion(server, couple, photos...).RequireStatus(http.StatusNoContent)
}

func TestDeletedPhotosLeaveTheGalleryWithTheirFiles(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery := server.PublishPhotos(couple, 3)

	deletePhotos(server, couple, gallery[0], gallery[2], gallery[0])

	assert.Equal(t, gallery[1:2], couple.ListPhotos(couple, ""))
	assert.Equal(t, 1, getCouple(couple.Client, couple).PhotoCount)
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
}

func TestDeletingAFavouriteFreesItsSlotAndOutdatesAReview(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t, apitest.JSON{"favouriteLimit": 2})
	gallery := server.PublishPhotos(couple, 3)
	setFavourite(couple, gallery[0], true)
	reviewed := setFavourite(couple, gallery[1], true)

	deletePhotos(server, couple, gallery[0])

	postSubmission(couple, reviewed).RequireProblem(http.StatusConflict, "selection_changed")
	couple.PutFavourite(gallery[0], true).RequireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, listPhotoIDs(gallery[1:]), setFavourite(couple, gallery[2], true).FavouritePhotoIds)
}

func TestDeletingAnUnselectedPhotoKeepsASubmittedSelection(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery := submitFirstOfTwoPhotos(server, couple)
	expected := getSelection(couple.Client, couple)

	deletePhotos(server, couple, gallery[1])

	assert.Equal(t, expected, getSelection(couple.Client, couple))
}

func TestPhotoInASubmittedSelectionBlocksTheWholeDeletion(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery := submitFirstOfTwoPhotos(server, couple)

	problem := postDeletion(server, couple, gallery...).RequireProblem(http.StatusConflict, "photo_in_selection")

	assert.Equal(t, &[]string{gallery[0].Filename}, problem.Filenames)
	assert.Len(t, couple.ListPhotos(couple, ""), 2)
	assert.Equal(t, 2*filesPerPhoto, server.CountMediaFiles())
}

func TestOrderedPhotoIsDeletableOnlyOnceItsOrderIsFinished(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	gallery := server.PublishPhotos(couple, 2)
	order := orderProduct(couple, product, apitest.JSON{"photoId": gallery[1].ID})

	problem := postDeletion(server, couple, gallery...).RequireProblem(http.StatusConflict, "photo_in_order")
	assert.Equal(t, &[]string{gallery[1].Filename}, problem.Filenames)

	setOrderStatus(server, order, "shipped")
	deletePhotos(server, couple, gallery...)
}

func TestDeletionWithAnotherCouplesPhotoDeletesNothing(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	photo, foreignPhoto := server.PublishPhotos(couple, 1)[0], server.PublishPhotos(server.CreateCouple(), 1)[0]

	postDeletion(server, couple, photo, foreignPhoto).RequireProblem(http.StatusNotFound, "not_found")

	assert.Len(t, couple.ListPhotos(couple, ""), 1)
	assert.Equal(t, 2*filesPerPhoto, server.CountMediaFiles())
}

func TestDeletionReordersScenesAndReplacesTheCover(t *testing.T) {
	t.Parallel()
	server, couple, gallery := startWithScenes(t)
	server.Staff.Put(couple.Path+"/cover", apitest.JSON{"photoId": gallery[0].ID}).RequireStatus(http.StatusOK)

	deletePhotos(server, couple, gallery[0])

	assert.Equal(t, []string{"c1", "p2"}, listFilenames(couple.ListPhotos(couple, "")))
	assert.Equal(t, gallery[2].ID, getCouple(couple.Client, couple).CoverPhoto.ID)
}

func TestUnpublishedPhotoNeverBecomesTheCover(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery := server.PublishPhotos(couple, 1)
	server.UploadPhotos(couple, server.NewJPEGs(1)...)

	deletePhotos(server, couple, gallery...)

	assert.Nil(t, getCouple(couple.Client, couple).CoverPhoto)
}

func TestDeletingAnUnpublishedPhotoChangesOnlyTheBatchCount(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.PublishPhotos(couple, 1)
	server.UploadPhotos(couple, server.NewJPEGs(2)...)
	unpublished := server.Staff.ListPhotos(couple, "batchId="+server.OpenBatch(couple).ID.String())

	deletePhotos(server, couple, unpublished[0])

	assert.Equal(t, 1, server.OpenBatch(couple).PhotoCount)
	assert.Equal(t, 1, getCouple(server.Staff, couple).PhotoCount)
}

func TestCartLineAndMessageOutliveTheirDeletedPhoto(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	gallery := server.PublishPhotos(couple, 2)
	addToCart(couple, product, apitest.JSON{"photoId": gallery[0].ID})
	thread := createThread(couple, apitest.JSON{"photoIds": listPhotoIDs(gallery)})

	deletePhotos(server, couple, gallery[0])

	assert.False(t, getCart(couple).Lines[0].IsAvailable)
	assert.Equal(t, thread.Messages[0].Photos[1:], getThread(couple.Client, thread).Messages[0].Photos)
}

func TestDeletionPublishesEverythingThatShowsAPhoto(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery := server.PublishPhotos(couple, 1)
	socket := server.StartInstance().Connect(couple.Client)

	deletePhotos(server, couple, gallery...)

	assert.ElementsMatch(t, []string{"photos", "selection", "couple", "cart", "orders", "threads"}, readEventTypes(t, server, socket))
}

func TestJobDeletesTheFilesThatACrashLeftBehind(t *testing.T) {
	t.Parallel()
	for name, deleteRows := range map[string]func(*apitest.Server, apitest.Couple){
		"photo": func(server *apitest.Server, couple apitest.Couple) {
			deletePhotos(server, couple, couple.ListPhotos(couple, "")...)
		},
		"couple": deleteCouple,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, couple := startWithCouple(t)
			server.PublishPhotos(couple, 1)
			backupDirectory := t.TempDir()
			require.NoError(t, os.CopyFS(backupDirectory, os.DirFS(server.Settings.MediaDir)))
			deleteRows(server, couple)
			// Restoring the files gives the state of a crash right after the commit.
			require.NoError(t, os.CopyFS(server.Settings.MediaDir, os.DirFS(backupDirectory)))
			require.Equal(t, filesPerPhoto, server.CountMediaFiles())

			server.StartInstance()
			server.WaitUntil(`SELECT EXISTS (SELECT FROM river_job WHERE kind = 'media_deletion' AND state = 'completed')`)

			assert.Zero(t, server.CountMediaFiles())
		})
	}
}
