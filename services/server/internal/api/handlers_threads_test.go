package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func TestNewRequestIsOpenAndNotifiesStaffWithTheCouplesNames(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)

	thread := createThread(couple, nil)

	assert.Equal(t, openapi.ThreadStatusOpen, thread.Status)
	require.Len(t, thread.Messages, 1)
	assert.Equal(t, threadInput["text"], thread.Messages[0].Text)
	notifications := listNotifications(server.Staff)
	require.Len(t, notifications, 1)
	assert.Equal(t, openapi.NotificationTypeRequestReceived, notifications[0].Type)
	assert.Equal(t, thread.ID, notifications[0].RefID)
	assert.Equal(t, &couple.PartnerNames, notifications[0].PartnerNames)
}

func TestStaffReplyAnswersTheThreadAndNotifiesTheCouple(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	thread := createThread(couple, nil)

	reply := sendReply(server.Staff, thread, "Of course.")

	actual := getThread(couple.Client, thread)
	assert.Equal(t, openapi.ThreadStatusAnswered, actual.Status)
	assert.Nil(t, actual.WaitingSince)
	assert.Equal(t, []openapi.Message{thread.Messages[0], reply}, actual.Messages)
	assert.Equal(t, new("Test Staff"), reply.StaffName)
	assert.Equal(t, []string{"request_reply"}, couple.ListNotificationTypes())
}

func TestCouplesReplyReopensAnAnsweredOrClosedThread(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	answered, closed := createThread(couple, nil), createThread(couple, nil)
	sendReply(server.Staff, answered, "Done.")
	require.Equal(t, openapi.ThreadStatusClosed, closeThread(server, closed).Status)

	for _, thread := range []openapi.ThreadDetail{answered, closed} {
		sendReply(couple.Client, thread, "One more thing.")

		assert.Equal(t, openapi.ThreadStatusOpen, getThread(couple.Client, thread).Status)
	}
}

func TestMessageLimitsApplyToRequestsAndReplies(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	thread := createThread(couple, nil)
	repeatedID := uuid.New()

	for _, path := range []string{couple.Path + "/threads", getThreadPath(thread) + "/messages"} {
		for _, overrides := range []apitest.JSON{
			{"text": " \n "},
			{"text": strings.Repeat("ş", 1001)},
			{"photoIds": []uuid.UUID{uuid.New(), uuid.New(), uuid.New(), uuid.New()}},
			{"photoIds": []uuid.UUID{repeatedID, repeatedID}},
		} {
			problem := couple.Post(path, threadInput.With(overrides)).RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
			assert.Contains(t, overrides, *problem.Field)
		}
		couple.Post(path, threadInput.With(apitest.JSON{"text": strings.Repeat("💍", 1000)})).RequireStatus(http.StatusCreated)
	}
}

func TestMessageEmbedsItsPhotosInTheOrderSent(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery := server.PublishPhotos(couple, 2)

	thread := createThread(couple, apitest.JSON{"photoIds": []uuid.UUID{gallery[1].ID, gallery[0].ID}})

	photos := getThread(server.Staff, thread).Messages[0].Photos
	require.Len(t, photos, 2)
	assert.Equal(t, gallery[1].Filename, photos[0].Filename)
	assert.Equal(t, gallery[0].ThumbURL, photos[1].ThumbURL)
}

func TestForeignOrUnpublishedPhotoIsNotFoundAndStoresNothing(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	foreignID := server.PublishPhotos(server.CreateCouple(), 1)[0].ID
	unpublishedID := *server.UploadPhotos(couple, server.NewJPEGs(1)...)[0].PhotoID
	thread := createThread(couple, nil)

	for _, photoID := range []uuid.UUID{foreignID, unpublishedID} {
		input := threadInput.With(apitest.JSON{"photoIds": []uuid.UUID{photoID}})
		couple.Post(couple.Path+"/threads", input).RequireProblem(http.StatusNotFound, "not_found")
		server.Staff.Post(getThreadPath(thread)+"/messages", input).RequireProblem(http.StatusNotFound, "not_found")
	}

	assert.Equal(t, []uuid.UUID{thread.ID}, listThreadIDs(couple.Client, couple.Path+"/threads?"))
	assert.Equal(t, thread, getThread(couple.Client, thread))
}

func TestMessageOutlivesItsPhoto(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	photoIDs := []uuid.UUID{server.PublishPhotos(couple, 1)[0].ID}
	thread := createThread(couple, apitest.JSON{"photoIds": photoIDs})

	_, err := server.Store.Pool.Exec(t.Context(), `DELETE FROM photos`)

	require.NoError(t, err)
	message := getThread(couple.Client, thread).Messages[0]
	assert.Equal(t, photoIDs, message.PhotoIds)
	assert.Empty(t, message.Photos)
}

func TestCouplesListHasItsOwnThreadsLatestMessageFirst(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	older, newer := createThread(couple, nil), createThread(couple, nil)
	createThread(server.CreateCouple(), nil)
	server.Clock.Advance(time.Minute)

	sendReply(server.Staff, older, "Done.")

	assert.Equal(t, []uuid.UUID{older.ID, newer.ID}, listThreadIDs(couple.Client, couple.Path+"/threads?"))
}

func TestThreadListPreviewsTheLastMessage(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	sendReply(server.Staff, createThread(couple, nil), strings.Repeat("ğ", 300))

	actual := apitest.Decode[openapi.ThreadPage](couple.Get(couple.Path+"/threads"), http.StatusOK).Items[0]

	assert.Equal(t, openapi.MessagePreview{AuthorRole: openapi.RoleStaff, Text: strings.Repeat("ğ", 200)}, actual.LastMessage)
	assert.Equal(t, 1, actual.UnreadReplyCount)
}

func TestFollowUpKeepsAThreadFirstInTheInbox(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	first := createThread(couple, nil)
	server.Clock.Advance(time.Hour)
	second := createThread(server.CreateCouple(), nil)
	server.Clock.Advance(time.Hour)

	sendReply(couple.Client, first, "Any news?")

	assert.Equal(t, []uuid.UUID{first.ID, second.ID}, listThreadIDs(server.Staff, "/threads?"))
}

func TestInboxFiltersByStatus(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	open, answered, closed := createThread(couple, nil), createThread(couple, nil), createThread(couple, nil)
	sendReply(server.Staff, answered, "Done.")
	closeThread(server, closed)

	for status, expected := range map[string]uuid.UUID{"open": open.ID, "answered": answered.ID, "closed": closed.ID} {
		assert.Equal(t, []uuid.UUID{expected}, listThreadIDs(server.Staff, "/threads?status="+status+"&"))
	}
}
