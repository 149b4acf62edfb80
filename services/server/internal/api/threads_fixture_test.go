package api_test

import (
	"net/http"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

var threadInput = apitest.JSON{"category": "retouch", "text": "Could you remove the exit sign?"}

func createThread(couple apitest.Couple, overrides apitest.JSON) openapi.ThreadDetail {
	response := couple.Post(couple.Path+"/threads", threadInput.With(overrides))
	return apitest.Decode[openapi.ThreadDetail](response, http.StatusCreated)
}

func getThreadPath(thread openapi.ThreadDetail) string {
	return "/threads/" + thread.ID.String()
}

func listNotifications(client *apitest.Client) []openapi.Notification {
	return apitest.Decode[openapi.NotificationPage](client.Get("/notifications"), http.StatusOK).Items
}
