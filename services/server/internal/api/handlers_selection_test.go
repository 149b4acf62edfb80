package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func getSelection(client *apitest.Client, couple apitest.Couple) openapi.Selection {
	return apitest.Decode[openapi.Selection](client.Get(couple.Path+"/selection"), http.StatusOK)
}

func setFavourite(couple apitest.Couple, photo openapi.Photo, isFavourite bool) openapi.Selection {
	return apitest.Decode[openapi.Selection](couple.PutFavourite(photo, isFavourite), http.StatusOK)
}

func postSubmission(couple apitest.Couple, reviewed openapi.Selection) *apitest.Response {
	return couple.Post(couple.Path+"/selection/submit", apitest.JSON{"version": reviewed.Version})
}

// submitFirstOfTwoPhotos returns the gallery.
func submitFirstOfTwoPhotos(server *apitest.Server, couple apitest.Couple) []openapi.Photo {
	gallery := server.PublishPhotos(couple, 2)
	postSubmission(couple, setFavourite(couple, gallery[0], true)).RequireStatus(http.StatusOK)
	return gallery
}

func TestNewSelectionIsOpenAndEmpty(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)

	assert.Equal(t, openapi.Selection{
		Status: openapi.SelectionStatusOpen, FavouriteLimit: 80, FavouritePhotoIds: []uuid.UUID{}, Version: 1,
	}, getSelection(couple.Client, couple))
}

func TestFavouritesAreListedInGalleryOrder(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery := server.PublishPhotos(couple, 3)
	setFavourite(couple, gallery[2], true)

	selection := setFavourite(couple, gallery[0], true)

	assert.Equal(t, []uuid.UUID{gallery[0].ID, gallery[2].ID}, selection.FavouritePhotoIds)
	assert.Equal(t, []string{gallery[0].Filename, gallery[2].Filename},
		listFilenames(couple.ListPhotos(couple, "isFavourite=true&limit=1")))
}

func TestRepeatingAFavouriteChangesNothingEvenAtTheLimit(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t, apitest.JSON{"favouriteLimit": 1})
	gallery := server.PublishPhotos(couple, 2)
	expected := setFavourite(couple, gallery[0], true)

	assert.Equal(t, expected, setFavourite(couple, gallery[0], true))
	assert.Equal(t, expected, setFavourite(couple, gallery[1], false))
}

func TestThirdFavouriteIsRefusedAtALimitOfTwo(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t, apitest.JSON{"favouriteLimit": 2})
	gallery := server.PublishPhotos(couple, 3)
	setFavourite(couple, gallery[0], true)
	setFavourite(couple, gallery[1], true)

	couple.PutFavourite(gallery[2], true).RequireProblem(http.StatusConflict, "favourite_limit_reached")

	assert.Equal(t, 2, getSelection(couple.Client, couple).FavouriteCount)
}

func TestRemovingAFavouriteAllowsAnother(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t, apitest.JSON{"favouriteLimit": 1})
	gallery := server.PublishPhotos(couple, 2)
	setFavourite(couple, gallery[0], true)

	setFavourite(couple, gallery[0], false)

	assert.Equal(t, []uuid.UUID{gallery[1].ID}, setFavourite(couple, gallery[1], true).FavouritePhotoIds)
}

func TestFavouriteLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t, apitest.JSON{"favouriteLimit": 3})
	gallery := server.PublishPhotos(couple, 12)

	countByStatus := apitest.SendConcurrently(len(gallery), func(index int) *apitest.Response {
		return couple.PutFavourite(gallery[index], true)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusConflict: 9}, countByStatus)
	assert.Equal(t, 3, getSelection(couple.Client, couple).FavouriteCount)
}

func TestStaffSeeASubmittedSelectionAndAreNotified(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)

	gallery := submitFirstOfTwoPhotos(server, couple)

	selection := getSelection(server.Staff, couple)
	assert.Equal(t, openapi.SelectionStatusSubmitted, selection.Status)
	assert.Equal(t, []uuid.UUID{gallery[0].ID}, selection.FavouritePhotoIds)
	assert.Equal(t, apitest.StartTime, selection.SubmittedAt.UTC())
	assert.Equal(t, []string{"selection_submitted"}, server.Staff.ListNotificationTypes())
}

func TestSubmittedSelectionIsLocked(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)

	gallery := submitFirstOfTwoPhotos(server, couple)

	couple.PutFavourite(gallery[0], false).RequireProblem(http.StatusConflict, "selection_locked")
	couple.PutFavourite(gallery[1], true).RequireProblem(http.StatusConflict, "selection_locked")
	postSubmission(couple, getSelection(couple.Client, couple)).RequireProblem(http.StatusConflict, "selection_locked")
}

func TestEmptySelectionCannotBeSubmitted(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)

	postSubmission(couple, getSelection(couple.Client, couple)).RequireProblem(http.StatusConflict, "selection_empty")
}

func TestSelectionThatChangedAfterTheReviewIsNotSubmitted(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery := server.PublishPhotos(couple, 2)
	reviewed := setFavourite(couple, gallery[0], true)
	setFavourite(couple, gallery[1], true)

	postSubmission(couple, reviewed).RequireProblem(http.StatusConflict, "selection_changed")

	assert.Equal(t, openapi.SelectionStatusOpen, getSelection(couple.Client, couple).Status)
}

func TestReopenedSelectionCanBeChangedAndSubmittedAgain(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery := submitFirstOfTwoPhotos(server, couple)

	reopened := apitest.Decode[openapi.Selection](server.Staff.Post(couple.Path+"/selection/reopen", nil), http.StatusOK)

	assert.Equal(t, openapi.SelectionStatusReopened, reopened.Status)
	postSubmission(couple, setFavourite(couple, gallery[1], true)).RequireStatus(http.StatusOK)
}

func TestReopeningTwiceNotifiesTheCoupleOnce(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	submitFirstOfTwoPhotos(server, couple)

	for range 2 {
		server.Staff.Post(couple.Path+"/selection/reopen", nil).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []string{"selection_reopened", "photos_ready"}, couple.ListNotificationTypes())
}
