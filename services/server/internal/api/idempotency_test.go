package api_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

const idempotencyKey = "key-1"

func postWithKey(t *testing.T, client *apitest.Client, path string, body apitest.JSON) *apitest.Response {
	t.Helper()
	encodedBody, err := json.Marshal(body)
	require.NoError(t, err)
	return client.Send(http.MethodPost, path, http.Header{"Idempotency-Key": {idempotencyKey}}, bytes.NewReader(encodedBody))
}

func TestConcurrentRetriesCreateOneThreadAndOneNotification(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)

	countByStatus := apitest.SendConcurrently(8, func(int) *apitest.Response {
		return postWithKey(t, couple.Client, couple.Path+"/threads", threadInput)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, countByStatus)
	assert.Len(t, listThreadIDs(server.Staff, "/threads?"), 1)
	assert.Len(t, listNotifications(server.Staff), 1)
}

func TestRepeatedReplyReturnsTheFirstMessageAndChangesNothing(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	thread := createThread(couple, nil)
	postReply := func() openapi.Message {
		response := postWithKey(t, couple.Client, getThreadPath(thread)+"/messages", apitest.JSON{"text": "Thanks"})
		return apitest.Decode[openapi.Message](response, http.StatusCreated)
	}
	first := postReply()
	expected := closeThread(server, thread)

	repeated := postReply()

	assert.Equal(t, first, repeated)
	assert.Equal(t, new(idempotencyKey), repeated.IdempotencyKey)
	assert.Equal(t, expected, getThread(couple.Client, thread))
}

func TestUsedKeyWithOtherContentIsRefused(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	postWithKey(t, couple.Client, couple.Path+"/threads", threadInput).RequireStatus(http.StatusCreated)

	response := postWithKey(t, couple.Client, couple.Path+"/threads", threadInput.With(apitest.JSON{"text": "Edited"}))

	response.RequireProblem(http.StatusConflict, "idempotency_key_reused")
}

func TestRefusedRequestDoesNotUseItsKey(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	invalidInput := threadInput.With(apitest.JSON{"photoIds": []uuid.UUID{uuid.New()}})
	postWithKey(t, couple.Client, couple.Path+"/threads", invalidInput).RequireStatus(http.StatusNotFound)

	postWithKey(t, couple.Client, couple.Path+"/threads", threadInput).RequireStatus(http.StatusCreated)
}

func TestKeysOfDifferentAccountsAreIndependent(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, couple := range []apitest.Couple{server.CreateCouple(), server.CreateCouple()} {
		response := postWithKey(t, couple.Client, couple.Path+"/threads", threadInput)

		assert.Equal(t, couple.ID, apitest.Decode[openapi.ThreadDetail](response, http.StatusCreated).CoupleID)
	}
}
