package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

// startWithDraft also returns the input that saved the draft.
func startWithDraft(t *testing.T) (*apitest.Server, apitest.Couple, apitest.JSON) {
	t.Helper()
	server, couple := startWithCouple(t)
	input := apitest.JSON{
		"modelId":      createAlbumOption(server, "model", "Linen").ID,
		"coverColorId": createAlbumOption(server, "color", "Forest").ID,
		"coverText":    "Elif & Mert",
	}
	putDesign(couple, input).RequireStatus(http.StatusOK)
	return server, couple, input
}

func putDesign(couple apitest.Couple, input apitest.JSON) *apitest.Response {
	return couple.Put(couple.Path+"/album-design", input)
}

func submitDesign(couple apitest.Couple) openapi.AlbumDesign {
	return apitest.Decode[openapi.AlbumDesign](couple.Post(couple.Path+"/album-design/submit", nil), http.StatusOK)
}

func postAcceptance(server *apitest.Server, couple apitest.Couple, version int) *apitest.Response {
	return server.Staff.Post(couple.Path+"/album-design/accept", apitest.JSON{"version": version})
}

func deactivateColor(server *apitest.Server, optionID any) {
	input := apitest.JSON{"kind": "color", "name": "Forest", "swatchHex": "#2f4a3c", "active": false}
	server.Staff.Put(fmt.Sprintf("/album-options/%s", optionID), input).RequireStatus(http.StatusOK)
}

func TestNewCoupleHasNoDesignToSubmit(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	assert.Nil(t, apitest.Decode[openapi.AlbumDesignResult](couple.Get(couple.Path+"/album-design"), http.StatusOK).Design)
	couple.Post(couple.Path+"/album-design/submit", nil).RequireProblem(http.StatusConflict, "album_design_missing")
}

func TestRepeatedDesignSubmissionNotifiesStaffOnce(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithDraft(t)
	submitDesign(couple)
	submitDesign(couple)

	assert.Equal(t, []string{"album_design_submitted"}, server.Staff.ListNotificationTypes())
}

func TestPendingFilterListsOnlyCouplesThatWaitForStaff(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithDraft(t)
	server.CreateCouple()
	submitDesign(couple)

	pending := apitest.Decode[openapi.CouplePage](server.Staff.Get("/couples?hasPendingActions=true"), http.StatusOK).Items

	require.Len(t, pending, 1)
	assert.Equal(t, []openapi.PendingAction{"review_album_design"}, pending[0].PendingActions)
	assert.Equal(t, new(openapi.AlbumDesignStatusSubmitted), pending[0].AlbumDesignStatus)
}

func TestEditedDesignStaysSubmittedAndNeedsANewReview(t *testing.T) {
	t.Parallel()
	server, couple, input := startWithDraft(t)
	reviewed := submitDesign(couple)

	edited := apitest.Decode[openapi.AlbumDesign](putDesign(couple, input.With(apitest.JSON{"coverText": "E & M"})), http.StatusOK)

	assert.Equal(t, openapi.AlbumDesignStatusSubmitted, edited.Status)
	postAcceptance(server, couple, reviewed.Version).RequireProblem(http.StatusConflict, "album_design_changed")
}

func TestDraftCannotBeAccepted(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithDraft(t)
	postAcceptance(server, couple, 1).RequireProblem(http.StatusConflict, "album_design_not_submitted")
}

func TestAcceptedDesignIsReadOnly(t *testing.T) {
	t.Parallel()
	server, couple, input := startWithDraft(t)
	postAcceptance(server, couple, submitDesign(couple).Version).RequireStatus(http.StatusOK)

	putDesign(couple, input).RequireProblem(http.StatusConflict, "album_design_locked")
	couple.Post(couple.Path+"/album-design/submit", nil).RequireProblem(http.StatusConflict, "album_design_locked")
}

func TestReopenedDesignIsADraftAndEachReviewNotifies(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithDraft(t)
	postAcceptance(server, couple, submitDesign(couple).Version).RequireStatus(http.StatusOK)

	reopened := apitest.Decode[openapi.AlbumDesign](server.Staff.Post(couple.Path+"/album-design/reopen", nil), http.StatusOK)

	assert.Equal(t, openapi.AlbumDesignStatusDraft, reopened.Status)
	assert.Equal(t, []string{"album_design_reviewed", "album_design_reviewed"}, couple.ListNotificationTypes())
}

func TestDeactivatedOptionStaysOnAnExistingDesign(t *testing.T) {
	t.Parallel()
	server, couple, input := startWithDraft(t)
	deactivateColor(server, input["coverColorId"])

	design := apitest.Decode[openapi.AlbumDesign](putDesign(couple, input.With(apitest.JSON{"coverText": "E & M"})), http.StatusOK)

	assert.Equal(t, openapi.AlbumOption{ID: design.CoverColorID, Kind: "color", Name: "Forest", SwatchHex: new("#2f4a3c")}, design.CoverColor)
}

func TestDeactivatedOptionIsListedOnlyForStaff(t *testing.T) {
	t.Parallel()
	server, couple, input := startWithDraft(t)
	deactivateColor(server, input["coverColorId"])

	assert.Len(t, apitest.Decode[openapi.AlbumOptionList](couple.Get("/album-options"), http.StatusOK).Items, 1)
	assert.Len(t, apitest.Decode[openapi.AlbumOptionList](server.Staff.Get("/album-options"), http.StatusOK).Items, 2)
}

func TestChosenColorMustBeAnActiveColor(t *testing.T) {
	t.Parallel()
	server, couple, input := startWithDraft(t)
	inactiveID := createAlbumOption(server, "color", "Navy").ID
	deactivateColor(server, inactiveID)

	for _, optionID := range []any{inactiveID, input["modelId"], uuid.New()} {
		problem := putDesign(couple, input.With(apitest.JSON{"coverColorId": optionID})).RequireProblem(http.StatusUnprocessableEntity, "album_option_unavailable")
		assert.Equal(t, new("coverColorId"), problem.Field)
	}
}

func TestCoverTextIsOneToFortyCharacters(t *testing.T) {
	t.Parallel()
	_, couple, input := startWithDraft(t)
	putDesign(couple, input.With(apitest.JSON{"coverText": " "})).RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
	putDesign(couple, input.With(apitest.JSON{"coverText": strings.Repeat("💍", 41)})).RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
	putDesign(couple, input.With(apitest.JSON{"coverText": strings.Repeat("💍", 40)})).RequireStatus(http.StatusOK)
}

func TestColorRequiresASwatch(t *testing.T) {
	t.Parallel()
	response := apitest.StartServer(t).Staff.Post("/album-options", apitest.JSON{"kind": "color", "name": "Navy"})

	assert.Equal(t, new("swatchHex"), response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed").Field)
}

func TestOptionKindCannotChange(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	path := "/album-options/" + createAlbumOption(server, "color", "Navy").ID.String()

	response := server.Staff.Put(path, apitest.JSON{"kind": "model", "name": "Navy"})

	assert.Equal(t, new("kind"), response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed").Field)
}
