package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func putCouple(server *apitest.Server, couple apitest.Couple, overrides apitest.JSON) *apitest.Response {
	input := apitest.JSON{
		"partnerNames": couple.PartnerNames, "phone": couple.PhoneE164,
		"weddingDate": couple.WeddingDate, "favouriteLimit": couple.FavouriteLimit,
	}
	return server.Staff.Put(couple.Path, input.With(overrides))
}

func putCover(server *apitest.Server, couple apitest.Couple, photoID uuid.UUID) *apitest.Response {
	return server.Staff.Put(couple.Path+"/cover", apitest.JSON{"photoId": photoID})
}

func TestEditedCoupleIsFoundByItsNewName(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	putCouple(server, couple, apitest.JSON{"partnerNames": []string{"Işıl", "Can"}, "weddingDate": "2027-09-04"}).RequireStatus(http.StatusOK)

	matches := apitest.Decode[openapi.CouplePage](server.Staff.Get("/couples?search=isil"), http.StatusOK).Items

	require.Len(t, matches, 1)
	assert.Equal(t, "2027-09-04", matches[0].WeddingDate.String())
}

func TestNewPhoneReplacesTheUsername(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	putCouple(server, couple, apitest.JSON{"phone": "0533 222 33 44"}).RequireStatus(http.StatusOK)

	server.AttemptSignIn("+905332223344", couple.Password).RequireStatus(http.StatusOK)
	server.AttemptSignIn(couple.PhoneE164, couple.Password).RequireStatus(http.StatusUnauthorized)
}

func TestNewPhoneBeforeTheFirstSignInMarksCredentialsAsNotSent(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.Staff.Post(couple.Path+"/credentials", nil).RequireStatus(http.StatusCreated)

	updated := apitest.Decode[openapi.Couple](putCouple(server, couple, apitest.JSON{"phone": "0533 222 33 44"}), http.StatusOK)

	assert.Equal(t, openapi.DeliveryStatusFailed, updated.CredentialsDeliveryStatus)
}

func TestEditWithAUsedPhoneChangesNothing(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	putCouple(server, couple, apitest.JSON{"phone": apitest.StaffPhone, "favouriteLimit": 5}).RequireProblem(http.StatusConflict, "phone_in_use")

	assert.Equal(t, 80, getCouple(server.Staff, couple).FavouriteLimit)
}

func TestLimitCannotDropBelowTheFavouriteCount(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	for _, photo := range server.PublishPhotos(couple, 2) {
		setFavourite(couple, photo, true)
	}

	problem := putCouple(server, couple, apitest.JSON{"favouriteLimit": 1}).RequireProblem(http.StatusConflict, "favourite_limit_below_count")

	assert.Equal(t, new("favouriteLimit"), problem.Field)
}

func TestOnlyALimitChangeIncreasesTheSelectionVersion(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	putCouple(server, couple, apitest.JSON{"weddingDate": "2027-09-04"}).RequireStatus(http.StatusOK)
	assert.Equal(t, 1, getSelection(couple.Client, couple).Version)

	putCouple(server, couple, apitest.JSON{"favouriteLimit": 100}).RequireStatus(http.StatusOK)
	assert.Equal(t, 2, getSelection(couple.Client, couple).Version)
}

func TestChosenCoverSurvivesPublication(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	chosen := server.PublishPhotos(couple, 2)[1]
	putCover(server, couple, chosen.ID).RequireStatus(http.StatusOK)

	server.PublishPhotos(couple, 1)

	assert.Equal(t, chosen.ID, getCouple(couple.Client, couple).CoverPhoto.ID)
}

func TestCoverMustBeAPublishedPhotoOfTheCouple(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	foreignID := server.PublishPhotos(server.CreateCouple(), 1)[0].ID
	unpublishedID := *server.UploadPhotos(couple, server.NewJPEGs(1)...)[0].PhotoID

	putCover(server, couple, foreignID).RequireProblem(http.StatusNotFound, "not_found")
	putCover(server, couple, unpublishedID).RequireProblem(http.StatusNotFound, "not_found")
}
