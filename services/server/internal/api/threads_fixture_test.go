package api_test

import (
	"net/http"

	"github.com/google/uuid"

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

func getThread(client *apitest.Client, thread openapi.ThreadDetail) openapi.ThreadDetail {
	return apitest.Decode[openapi.ThreadDetail](client.Get(getThreadPath(thread)), http.StatusOK)
}

func sendReply(client *apitest.Client, thread openapi.ThreadDetail, text string) openapi.Message {
	response := client.Post(getThreadPath(thread)+"/messages", apitest.JSON{"text": text})
	return apitest.Decode[openapi.Message](response, http.StatusCreated)
}

func closeThread(server *apitest.Server, thread openapi.ThreadDetail) openapi.ThreadDetail {
	return apitest.Decode[openapi.ThreadDetail](server.Staff.Post(getThreadPath(thread)+"/close", nil), http.StatusOK)
}

func markThreadRead(client *apitest.Client, thread openapi.ThreadDetail) {
	client.Post(getThreadPath(thread)+"/read", nil).RequireStatus(http.StatusNoContent)
}

// listThreadIDs follows the cursors of path, which ends with "?" or "&", one thread at a time.
func listThreadIDs(client *apitest.Client, path string) (ids []uuid.UUID) {
	for cursorQuery := ""; ; {
		page := apitest.Decode[openapi.ThreadPage](client.Get(path+"limit=1"+cursorQuery), http.StatusOK)
		for _, thread := range page.Items {
			ids = append(ids, thread.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		cursorQuery = "&cursor=" + *page.NextCursor
	}
}

func getBadges(client *apitest.Client) openapi.Badges {
	return apitest.Decode[openapi.Badges](client.Get("/badges"), http.StatusOK)
}

func signInSecondPhone(server *apitest.Server, couple apitest.Couple) *apitest.Client {
	return server.SignIn(couple.PhoneE164, couple.Password)
}
