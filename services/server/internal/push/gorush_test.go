package push_test

import (
	"context"
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/config"
	"duvak/server/internal/gateway/gatewaytest"
	"duvak/server/internal/push"
)

const (
	deviceToken = "a1b2c3d4"
	successBody = `{"counts": 1, "logs": [], "success": "ok"}`
)

var pushData = push.Data{NotificationID: uuid.New(), Type: "request_reply", RefID: uuid.New()}

func sendPush(t *testing.T, server gatewaytest.Server, platform push.Platform, timeout time.Duration) error {
	t.Helper()
	sender := push.GorushSender{Settings: config.PushGateway{
		URL: server.URL + "/", Token: "gateway-secret", IOSBundleID: "com.example.app", Timeout: timeout,
	}}
	return sender.Send(t.Context(), push.Message{
		Token: deviceToken, Platform: platform, Title: "Title", Body: "Text", Badge: 2, Data: pushData,
	})
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}

func startFailingWith(t *testing.T, reason string) gatewaytest.Server {
	t.Helper()
	return gatewaytest.StartResponding(t, http.StatusOK,
		`{"counts": 1, "success": "ok", "logs": [{"type": "failed-push", "token": "**b2c3**", "error": "`+reason+`"}]}`)
}

func TestIOSPushHasATopicAndItsDataAsAnObject(t *testing.T) {
	t.Parallel()
	server := gatewaytest.StartResponding(t, http.StatusOK, successBody)

	require.NoError(t, sendPush(t, server, push.PlatformIOS, time.Minute))

	request := <-server.Requests
	assert.Equal(t, "POST /api/push", request.Method+" "+request.URL.Path)
	assert.Equal(t, "Bearer gateway-secret", request.Header.Get("Authorization"))
	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["a1b2c3d4"], "platform": 1, "topic": "com.example.app", "title": "Title", "message": "Text",
		"badge": 2, "sound": "default", "collapse_id": "`+pushData.NotificationID.String()+`",
		"data": {"body": `+encodeJSON(t, pushData)+`}
	}]}`, request.Content)
}

func TestAndroidPushHasAChannelAndItsDataAsText(t *testing.T) {
	t.Parallel()
	server := gatewaytest.StartResponding(t, http.StatusOK, successBody)

	require.NoError(t, sendPush(t, server, push.PlatformAndroid, time.Minute))

	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["a1b2c3d4"], "platform": 2, "title": "Title", "message": "Text",
		"android": {"priority": "high", "notification": {"channel_id": "default", "tag": "`+pushData.NotificationID.String()+`"}},
		"data": {"body": `+encodeJSON(t, encodeJSON(t, pushData))+`}
	}]}`, (<-server.Requests).Content)
}

func TestUnregisteredTokenIsRecognizedInAResponseWithStatus200(t *testing.T) {
	t.Parallel()
	for _, reason := range []string{"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found."} {
		err := sendPush(t, startFailingWith(t, reason), push.PlatformIOS, time.Minute)

		assert.ErrorIs(t, err, push.ErrUnregistered, reason)
	}
}

func TestOtherFailureWithStatus200IsAnErrorWithoutTheToken(t *testing.T) {
	t.Parallel()
	err := sendPush(t, startFailingWith(t, "Post /3/device/"+deviceToken+": EOF"), push.PlatformIOS, time.Minute)

	assert.EqualError(t, err, "push gateway: delivery failed: Post /3/device/[token]: EOF")
}

func TestPushThatGorushDropsForADisabledPlatformIsAnError(t *testing.T) {
	t.Parallel()
	server := gatewaytest.StartResponding(t, http.StatusOK, `{"counts": 0, "logs": [], "success": "ok"}`)

	err := sendPush(t, server, push.PlatformAndroid, time.Minute)

	assert.EqualError(t, err, "push gateway: platform=android is not enabled in gorush")
}

func TestResponseOfAnotherServiceIsAnError(t *testing.T) {
	t.Parallel()
	err := sendPush(t, gatewaytest.StartResponding(t, http.StatusOK, "<html>"), push.PlatformIOS, time.Minute)

	assert.ErrorContains(t, err, "PUSH_GATEWAY_URL")
}

func TestServerErrorNamesItsStatus(t *testing.T) {
	t.Parallel()
	err := sendPush(t, gatewaytest.StartResponding(t, http.StatusBadGateway, successBody), push.PlatformIOS, time.Minute)

	assert.ErrorContains(t, err, "status=502")
}

func TestUnresponsiveGatewayTimesOut(t *testing.T) {
	t.Parallel()
	err := sendPush(t, gatewaytest.StartUnresponsive(t), push.PlatformIOS, 100*time.Millisecond)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
