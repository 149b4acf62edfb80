package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/media/mediatest"
)

// startWithScenes publishes Portraits (p1, p2) and Ceremony (c1), and returns them in that order.
func startWithScenes(t *testing.T) (*apitest.Server, apitest.Couple, []openapi.Photo) {
	t.Helper()
	server, couple := startWithCouple(t)
	uploadScene(server, couple, "Portraits", map[string]string{"p1": "14:00:00", "p2": "20:00:00"})
	uploadScene(server, couple, "Ceremony", map[string]string{"c1": "17:00:00"})
	return server, couple, server.PublishBatch(couple)
}

// describeScenes returns "name publishedPhotoCount/photoCount" for each scene of response.
func describeScenes(response *apitest.Response) (descriptions []string) {
	for _, scene := range apitest.Decode[openapi.SceneList](response, http.StatusOK).Items {
		name := "(none)"
		if scene.Name != nil {
			name = *scene.Name
		}
		descriptions = append(descriptions, fmt.Sprintf("%s %d/%d", name, scene.PublishedPhotoCount, scene.PhotoCount))
	}
	return descriptions
}

func postRename(server *apitest.Server, couple apitest.Couple, name, newName string) *apitest.Response {
	return server.Staff.Post(couple.Path+"/scenes/rename", apitest.JSON{"name": name, "newName": newName})
}

func postMove(server *apitest.Server, couple apitest.Couple, scene string, photos ...openapi.Photo) *apitest.Response {
	return server.Staff.Post(couple.Path+"/photos/move", apitest.JSON{"scene": scene, "photoIds": listPhotoIDs(photos)})
}

func TestOnlyStaffSeeTheScenesOfTheOpenBatch(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithScenes(t)

	uploadScene(server, couple, "Ceremony", map[string]string{"c0": "12:00:00"})
	uploadScene(server, couple, "Arrival", map[string]string{"a1": "09:00:00"})

	assert.Equal(t, []string{"Portraits 2/2", "Ceremony 1/1"}, describeScenes(couple.Get(couple.Path+"/scenes")))
	assert.Equal(t, []string{"Portraits 2/2", "Ceremony 1/2", "Arrival 0/1"}, describeScenes(server.Staff.Get(couple.Path+"/scenes")))
}

func TestUploadJoinsTheSceneThatDiffersOnlyInCaseOrNormalization(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	scenes := []string{"Portraits", "portraits", "PORTRAITS", "Kına", "KINA", "İlk dans", " ilk dans ", "I\u0307LK DANS", "Kir", "Kır"}

	for index, scene := range scenes {
		uploadScene(server, couple, scene, map[string]string{"photo": fmt.Sprintf("12:00:%02d", index)})
	}
	server.PublishBatch(couple)

	expected := []string{"Portraits 3/3", "Kına 2/2", "İlk dans 3/3", "Kir 1/1", "Kır 1/1"}
	assert.Equal(t, expected, describeScenes(couple.Get(couple.Path+"/scenes")))
}

func TestConcurrentUploadsCreateOneSpellingOfAScene(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	batch, spellings := server.OpenBatch(couple), []string{"Dance", "dance", "DANCE", "dAnCe"}
	files := server.NewJPEGs(len(spellings))

	apitest.SendConcurrently(len(spellings), func(index int) *apitest.Response {
		return server.Staff.PostFiles(batch.Path+"/photos?scene="+spellings[index], files[index])
	})

	assert.Equal(t, "dance 0/4", strings.ToLower(strings.Join(describeScenes(server.Staff.Get(couple.Path+"/scenes")), ",")))
}

func TestRenameAppliesToPublishedAndUnpublishedPhotos(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithScenes(t)
	uploadScene(server, couple, "Ceremony", map[string]string{"c2": "18:00:00"})

	response := postRename(server, couple, "ceremony", " Nika\u0302h ")

	assert.Equal(t, []string{"Portraits 2/2", "Nikâh 1/2"}, describeScenes(response))
}

func TestRenameCanChangeOnlyTheCase(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithScenes(t)

	assert.Equal(t, []string{"Portraits 2/2", "CEREMONY 1/1"}, describeScenes(postRename(server, couple, "Ceremony", "CEREMONY")))
}

func TestRenameOntoAnotherSceneMergesThemInCaptureOrder(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithScenes(t)

	response := postRename(server, couple, "Portraits", "ceremony")

	assert.Equal(t, []string{"Ceremony 3/3"}, describeScenes(response))
	assert.Equal(t, []string{"p1", "c1", "p2"}, listFilenames(couple.ListPhotos(couple, "limit=1")))
}

func TestRenameRefusesAnUnknownSceneAndABlankName(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithScenes(t)

	postRename(server, couple, "Dinner", "Party").RequireProblem(http.StatusNotFound, "not_found")
	postRename(server, couple, "Ceremony", " ").RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
}

func TestMovingTheEarliestPhotoReordersScenes(t *testing.T) {
	t.Parallel()
	server, couple, gallery := startWithScenes(t)

	response := postMove(server, couple, "CEREMONY", gallery[0])

	assert.Equal(t, []string{"Ceremony 2/2", "Portraits 1/1"}, describeScenes(response))
	assert.Equal(t, []string{"p1", "c1", "p2"}, listFilenames(couple.ListPhotos(couple, "limit=1")))
}

func TestPhotosMoveOutOfEveryScene(t *testing.T) {
	t.Parallel()
	server, couple, gallery := startWithScenes(t)

	assert.Equal(t, []string{"Portraits 1/1", "(none) 2/2"}, describeScenes(postMove(server, couple, "", gallery[1], gallery[2])))
}

func TestDefaultCoverFollowsTheOrderAfterAMove(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.UploadPhotos(couple, server.NewJPEG("upright", mediatest.Options{Width: 20, Height: 30, CaptureTime: "2027:06:12 10:00:00"}))
	uploadScene(server, couple, "Ceremony", map[string]string{"c1": "17:00:00", "c2": "18:00:00"})
	gallery := server.PublishBatch(couple)
	require.Equal(t, gallery[1].ID, getCouple(couple.Client, couple).CoverPhoto.ID)

	postMove(server, couple, "", gallery[2]).RequireStatus(http.StatusOK)

	assert.Equal(t, gallery[2].ID, getCouple(couple.Client, couple).CoverPhoto.ID)
}

func TestMoveWithAnotherCouplesPhotoMovesNothing(t *testing.T) {
	t.Parallel()
	server, couple, gallery := startWithScenes(t)
	foreignPhoto := server.PublishPhotos(server.CreateCouple(), 1)[0]

	postMove(server, couple, "Dinner", gallery[0], foreignPhoto).RequireProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, gallery, couple.ListPhotos(couple, ""))
}

func TestSceneChangeReachesTheCoupleLive(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithScenes(t)
	socket := server.StartInstance().Connect(couple.Client)

	postRename(server, couple, "Ceremony", "Vows").RequireStatus(http.StatusOK)

	assert.ElementsMatch(t, []string{"photos", "selection", "couple"}, readEventTypes(t, server, socket))
}
