package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

// startWithReplies returns two threads of one couple, each with one unread reply.
func startWithReplies(t *testing.T) (*apitest.Server, apitest.Couple, []openapi.ThreadDetail) {
	t.Helper()
	server, couple := startWithCouple(t)
	threads := []openapi.ThreadDetail{createThread(couple, nil), createThread(couple, nil)}
	for _, thread := range threads {
		sendReply(server.Staff, thread, "Done.")
	}
	return server, couple, threads
}

func TestBadgesCountWhatWaitsForEachRole(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithReplies(t)
	otherCouple := server.CreateCouple()
	createThread(otherCouple, nil)

	assert.Equal(t, openapi.Badges{UnreadNotificationCount: 2, UnreadReplyCount: 2}, getBadges(couple.Client))
	assert.Equal(t, openapi.Badges{UnreadNotificationCount: 3, OpenThreadCount: 1}, getBadges(server.Staff))
	assert.Zero(t, getBadges(otherCouple.Client))
}

func TestReadingAThreadClearsItOnBothPhones(t *testing.T) {
	t.Parallel()
	server, couple, threads := startWithReplies(t)
	secondPhone := signInSecondPhone(server, couple)

	markThreadRead(couple.Client, threads[0])

	assert.Equal(t, openapi.Badges{UnreadNotificationCount: 1, UnreadReplyCount: 1}, getBadges(secondPhone))
	assert.Zero(t, getThread(secondPhone, threads[0]).UnreadReplyCount)
}

func TestStaffReadingAThreadClearsOnlyTheirOwnNotifications(t *testing.T) {
	t.Parallel()
	server, couple, threads := startWithReplies(t)

	markThreadRead(server.Staff, threads[0])

	assert.Equal(t, 1, getBadges(server.Staff).UnreadNotificationCount)
	assert.Equal(t, openapi.Badges{UnreadNotificationCount: 2, UnreadReplyCount: 2}, getBadges(couple.Client))
}

func TestMarkingOneNotificationLeavesTheOthersUnread(t *testing.T) {
	t.Parallel()
	_, couple, _ := startWithReplies(t)

	couple.Post("/notifications/"+listNotifications(couple.Client)[0].ID.String()+"/read", nil).RequireStatus(http.StatusNoContent)

	notifications := listNotifications(couple.Client)
	assert.True(t, notifications[0].Read)
	assert.False(t, notifications[1].Read)
}

func TestMarkingAllNotificationsLeavesRepliesAndOtherAccountsUnread(t *testing.T) {
	t.Parallel()
	server, couple, _ := startWithReplies(t)

	couple.Post("/notifications/read", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, openapi.Badges{UnreadReplyCount: 2}, getBadges(couple.Client))
	assert.Equal(t, 2, getBadges(server.Staff).UnreadNotificationCount)
}
