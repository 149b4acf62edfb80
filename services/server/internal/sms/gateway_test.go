package sms_test

import (
	"context"
	"encoding/json"
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/config"
	"duvak/server/internal/gateway/gatewaytest"
	"duvak/server/internal/sms"
)

const (
	recipient   = "+905321000001"
	messageText = "Işık & \"Co\" <{phone}>\nŞifre: hunter2"
)

func newSettings(baseURL string) config.SMSGateway {
	return config.SMSGateway{
		URL:            baseURL + "/send?key=gateway-secret",
		Method:         http.MethodPost,
		Headers:        `{"authorization": "Basic gateway-secret"}`,
		Body:           `{"to": "{phone}", "text": "{text}"}`,
		BodyFormat:     "json",
		SuccessPattern: regexp.MustCompile(`^00\b`),
		Timeout:        time.Minute,
	}
}

func sendMessage(t *testing.T, settings config.SMSGateway) error {
	t.Helper()
	sender, err := sms.NewSender(settings)
	require.NoError(t, err)
	return sender.Send(t.Context(), recipient, messageText)
}

// captureRequest returns the request of one successful send with the settings that change edits.
func captureRequest(t *testing.T, change func(*config.SMSGateway)) gatewaytest.Request {
	t.Helper()
	server := gatewaytest.StartResponding(t, http.StatusOK, "00 12345")
	settings := newSettings(server.URL)
	change(&settings)
	require.NoError(t, sendMessage(t, settings))
	return <-server.Requests
}

func TestJSONRequestHasTheHeadersAndTheEscapedValues(t *testing.T) {
	t.Parallel()
	request := captureRequest(t, func(*config.SMSGateway) {})

	var actual map[string]string
	require.NoError(t, json.Unmarshal([]byte(request.Content), &actual))
	assert.Equal(t, map[string]string{"to": recipient, "text": messageText}, actual)
	assert.Equal(t, "application/json", request.Header.Get("Content-Type"))
	assert.Equal(t, "Basic gateway-secret", request.Header.Get("Authorization"))
}

func TestFormBodyIsEscaped(t *testing.T) {
	t.Parallel()
	request := captureRequest(t, func(settings *config.SMSGateway) {
		settings.BodyFormat, settings.Body = "form", "to={phone}&text={text}"
	})

	actual, err := url.ParseQuery(request.Content)
	require.NoError(t, err)
	assert.Equal(t, url.Values{"to": {recipient}, "text": {messageText}}, actual)
}

func TestXMLBodyIsEscaped(t *testing.T) {
	t.Parallel()
	request := captureRequest(t, func(settings *config.SMSGateway) {
		settings.BodyFormat, settings.Body = "xml", `<sms to="{phone_digits}">{text}</sms>`
	})

	assert.Equal(t, "<sms to=\"905321000001\">Işık &amp; &#34;Co&#34; &lt;{phone}&gt;\nŞifre: hunter2</sms>", request.Content)
}

func TestURLIsEscaped(t *testing.T) {
	t.Parallel()
	request := captureRequest(t, func(settings *config.SMSGateway) {
		settings.Method, settings.Body = http.MethodGet, ""
		settings.URL += "&to={phone}&text={text}"
	})

	assert.Equal(t, http.MethodGet, request.Method)
	assert.Equal(t, url.Values{"key": {"gateway-secret"}, "to": {recipient}, "text": {messageText}}, request.URL.Query())
}

func TestFailureIsNotRetriedAndDoesNotQuoteTheResponse(t *testing.T) {
	t.Parallel()
	for status, expected := range map[int]string{
		http.StatusOK:                 "SMS gateway: response does not match SMS_GATEWAY_SUCCESS_PATTERN",
		http.StatusTemporaryRedirect:  "SMS gateway: unexpected response: status=307",
		http.StatusServiceUnavailable: "SMS gateway: unexpected response: status=503",
	} {
		server := gatewaytest.StartResponding(t, status, "30 rejected: "+messageText)

		assert.EqualError(t, sendMessage(t, newSettings(server.URL)), expected)
		assert.Len(t, server.Requests, 1)
	}
}

func TestTimeoutIsNotRetriedAndDoesNotQuoteTheURL(t *testing.T) {
	t.Parallel()
	server := gatewaytest.StartUnresponsive(t)
	settings := newSettings(server.URL)
	settings.Timeout = 100 * time.Millisecond

	err := sendMessage(t, settings)

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotContains(t, err.Error(), "gateway-secret")
	assert.LessOrEqual(t, len(server.Requests), 1)
}

func TestSendFailsWithoutAGateway(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, sendMessage(t, config.SMSGateway{}), "no SMS gateway")
}

func TestInvalidSettingIsNamed(t *testing.T) {
	t.Parallel()
	for expected, change := range map[string]func(*config.SMSGateway){
		"SMS_GATEWAY_METHOD":      func(settings *config.SMSGateway) { settings.Method = "SEND" },
		"SMS_GATEWAY_BODY_FORMAT": func(settings *config.SMSGateway) { settings.BodyFormat = "yaml" },
		"SMS_GATEWAY_HEADERS":     func(settings *config.SMSGateway) { settings.Headers = "Key: value" },
		"contains {text}":         func(settings *config.SMSGateway) { settings.Body = `{"to": "{phone}"}` },
		"contains {phone}":        func(settings *config.SMSGateway) { settings.Body = `{"text": "{text}"}` },
		"not valid JSON":          func(settings *config.SMSGateway) { settings.Body = "to={phone}&text={text}" },
	} {
		settings := newSettings("https://sms.example.com")
		change(&settings)

		_, err := sms.NewSender(settings)

		assert.ErrorContains(t, err, expected)
	}
}
