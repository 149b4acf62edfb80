package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

// filesPerPhoto counts the original, the preview and the thumbnail.
const filesPerPhoto = 3

func startWithCouple(t *testing.T, overrides ...apitest.JSON) (*apitest.Server, apitest.Couple) {
	t.Helper()
	server := apitest.StartServer(t)
	return server, server.CreateCouple(overrides...)
}

func getCouple(client *apitest.Client, couple apitest.Couple) openapi.Couple {
	return apitest.Decode[openapi.Couple](client.Get(couple.Path), http.StatusOK)
}

func listFilenames(gallery []openapi.Photo) (filenames []string) {
	for _, photo := range gallery {
		filenames = append(filenames, photo.Filename)
	}
	return filenames
}

func listPhotoIDs(gallery []openapi.Photo) (ids []uuid.UUID) {
	for _, photo := range gallery {
		ids = append(ids, photo.ID)
	}
	return ids
}

// listOutcomes returns each result's error code, or else its status.
func listOutcomes(results []openapi.UploadResult) (outcomes []string) {
	for _, result := range results {
		outcome := string(result.UploadStatus)
		if result.ErrorCode != nil {
			outcome = string(*result.ErrorCode)
		}
		outcomes = append(outcomes, outcome)
	}
	return outcomes
}
