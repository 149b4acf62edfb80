package api_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/apitest"
	"duvak/server/internal/push"
)

func registerDevice(client *apitest.Client, token string, overrides apitest.JSON) {
	input := apitest.JSON{"token": token, "platform": "ios", "language": "en", "notifyEnabled": true}
	client.Put("/device", input.With(overrides)).RequireStatus(http.StatusNoContent)
}

// runPushJobs works every queued push on a new instance, and returns all accepted pushes.
func runPushJobs(server *apitest.Server) []push.Message {
	instance := server.StartInstance()
	server.WaitUntil(`SELECT NOT EXISTS (SELECT FROM river_job WHERE kind = 'push' AND state <> 'completed')`)
	instance.Stop()
	return server.Pushes.ListPushes()
}

func listTokens(pushes []push.Message) (tokens []string) {
	for _, message := range pushes {
		tokens = append(tokens, message.Token)
	}
	return tokens
}

// startWithQueuedPush queues one request_reply for the device "phone-1".
func startWithQueuedPush(t *testing.T) (*apitest.Server, apitest.Couple) {
	t.Helper()
	server, couple := startWithCouple(t)
	registerDevice(couple.Client, "phone-1", nil)
	sendReply(server.Staff, createThread(couple, nil), "The exit sign is gone.")
	return server, couple
}

func TestPublishedBatchSendsOnePushToEachPhoneInItsLanguage(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	registerDevice(couple.Client, "phone-1", nil)
	registerDevice(signInSecondPhone(server, couple), "phone-2", apitest.JSON{"platform": "android", "language": "tr"})
	registerDevice(server.CreateCouple().Client, "other-couple", nil)

	server.PublishPhotos(couple, 5)

	var actual []string
	for _, message := range runPushJobs(server) {
		actual = append(actual, message.Token+" "+string(message.Platform)+" "+message.Title)
	}
	assert.ElementsMatch(t, []string{"phone-1 ios Your photos are ready", "phone-2 android Fotoğraflarınız hazır"}, actual)
}

func TestReplyPushNamesItsSubjectAndHoldsNoMessageText(t *testing.T) {
	t.Parallel()
	server, couple := startWithQueuedPush(t)
	notification := listNotifications(couple.Client)[0]
	account, err := server.Store.GetAccountByCouple(t.Context(), couple.ID)
	require.NoError(t, err)

	assert.Equal(t, []push.Message{{
		Token: "phone-1", Platform: push.PlatformIOS, Badge: 1,
		Title: "The studio replied", Body: "There is a new reply to your request.",
		Data: push.Data{
			NotificationID: notification.ID, Type: "request_reply", RefID: notification.RefID,
			CoupleID: couple.ID, AccountID: account.ID,
		},
	}}, runPushJobs(server))
}

func TestStaffPushNamesTheCouple(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	registerDevice(server.Staff, "staff-phone", nil)

	createThread(couple, nil)

	pushes := runPushJobs(server)
	require.Len(t, pushes, 1)
	assert.Equal(t, "Elif & Mert wrote to the studio.", pushes[0].Body)
}

func TestToggleStopsOnlyThatPhonesPushes(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	registerDevice(couple.Client, "phone-1", apitest.JSON{"notifyEnabled": false})
	registerDevice(signInSecondPhone(server, couple), "phone-2", nil)

	server.PublishPhotos(couple, 1)

	assert.Equal(t, []string{"phone-2"}, listTokens(runPushJobs(server)))
	assert.Equal(t, []string{"photos_ready"}, couple.ListNotificationTypes())
}

func TestNewTokenReplacesTheSessionsPreviousOne(t *testing.T) {
	t.Parallel()
	server, couple := startWithQueuedPush(t)

	registerDevice(couple.Client, "refreshed", nil)

	assert.Equal(t, []string{"refreshed"}, listTokens(runPushJobs(server)))
}

func TestTokenReceivesOnlyThePushesOfTheAccountThatRegisteredItLast(t *testing.T) {
	t.Parallel()
	server, _ := startWithQueuedPush(t)
	laterCouple := server.CreateCouple()

	registerDevice(laterCouple.Client, "phone-1", nil)
	server.PublishPhotos(laterCouple, 1)

	pushes := runPushJobs(server)
	require.Len(t, pushes, 1)
	assert.Equal(t, laterCouple.ID, pushes[0].Data.CoupleID)
}

func TestQueuedPushIsDroppedWhenItsRegistrationEnds(t *testing.T) {
	t.Parallel()
	for name, endRegistration := range map[string]func(*apitest.Server, apitest.Couple){
		"sign-out":       func(_ *apitest.Server, couple apitest.Couple) { couple.Post("/auth/logout", nil) },
		"unregistration": func(_ *apitest.Server, couple apitest.Couple) { couple.Delete("/device") },
		"revocation": func(server *apitest.Server, couple apitest.Couple) {
			server.Staff.Post(couple.Path+"/credentials", nil)
		},
		"expiry": func(server *apitest.Server, _ apitest.Couple) { server.Clock.Advance(30 * 24 * time.Hour) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, couple := startWithQueuedPush(t)

			endRegistration(server, couple)

			assert.Empty(t, runPushJobs(server))
		})
	}
}

func TestUnregisteredTokenReceivesNoFurtherPush(t *testing.T) {
	t.Parallel()
	server, couple := startWithQueuedPush(t)
	server.Pushes.SetFailure(push.ErrUnregistered)
	runPushJobs(server)
	server.Pushes.SetFailure(nil)

	server.PublishPhotos(couple, 1)

	assert.Empty(t, runPushJobs(server))
}

func TestPushSurvivesAGatewayOutageAndARestart(t *testing.T) {
	t.Parallel()
	server, _ := startWithQueuedPush(t)
	server.Pushes.SetFailure(errors.New("gateway is unreachable"))
	instance := server.StartInstance()
	server.WaitUntil(`SELECT EXISTS (SELECT FROM river_job WHERE kind = 'push' AND cardinality(errors) > 0)`)
	instance.Stop()
	require.Empty(t, server.Pushes.ListPushes())

	server.Pushes.SetFailure(nil)

	assert.Equal(t, []string{"phone-1"}, listTokens(runPushJobs(server)))
}

func TestPushIsNotRetriedOnceItsNotificationIsRead(t *testing.T) {
	t.Parallel()
	server, couple := startWithQueuedPush(t)
	server.Pushes.SetFailure(errors.New("gateway is unreachable"))
	instance := server.StartInstance()
	server.WaitUntil(`SELECT EXISTS (SELECT FROM river_job WHERE kind = 'push' AND cardinality(errors) > 0)`)
	instance.Stop()

	couple.Post("/notifications/read", nil).RequireStatus(http.StatusNoContent)
	server.Pushes.SetFailure(nil)

	assert.Empty(t, runPushJobs(server))
}

func TestWithoutAGatewayNotificationsAreInAppOnly(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.App.Services.Notifications.PushSender = nil
	registerDevice(couple.Client, "phone-1", nil)

	server.PublishPhotos(couple, 1)

	assert.Empty(t, runPushJobs(server))
	assert.Equal(t, []string{"photos_ready"}, couple.ListNotificationTypes())
}
