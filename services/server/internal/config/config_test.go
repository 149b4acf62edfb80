package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/config"
)

func newRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres:///duvak",
		"MEDIA_DIR":    "/var/lib/duvak",
		"JWT_SECRET":   strings.Repeat("s", 32),
		"STUDIO_NAME":  "Stüdyo Işık",
		"STUDIO_PHONE": "0212 555 01 02",
	}
}

func TestLoadAppliesDefaults(t *testing.T) {
	t.Parallel()
	actual, err := config.Load(newRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", actual.ListenAddr)
	assert.Equal(t, "Europe/Istanbul", actual.Studio.TimeZone.String())
	assert.Equal(t, "tr", actual.Studio.Language)
	assert.Nil(t, actual.SMSGateway.SuccessPattern)
}

func TestLoadNormalizesStudioPhone(t *testing.T) {
	t.Parallel()
	actual, err := config.Load(newRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "+902125550102", actual.Studio.PhoneE164)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	t.Parallel()
	_, err := config.Load(map[string]string{"LISTEN_ADDR": "127.0.0.1:0"})

	for name := range newRequiredEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesAnInvalidValue(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ name, value, expected string }{
		{"JWT_SECRET", "short", "JWT_SECRET"},
		{"PUSH_GATEWAY_URL", "http://127.0.0.1:8088", "PUSH_GATEWAY_IOS_BUNDLE_ID"},
		{"SMS_GATEWAY_URL", "sms.example.com/send", "SMS_GATEWAY_URL"},
		{"SMS_GATEWAY_SUCCESS_PATTERN", "(", "SuccessPattern"},
		{"STUDIO_LANGUAGE", "de", "STUDIO_LANGUAGE"},
		{"STUDIO_PHONE", "123", "STUDIO_PHONE"},
		{"STUDIO_TIME_ZONE", "Mars/Olympus", "Mars/Olympus"},
	} {
		environment := newRequiredEnvironment()
		environment[testCase.name] = testCase.value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, testCase.expected)
	}
}

func TestLoadReadsAnSMSGatewayWithPlaceholdersInItsURL(t *testing.T) {
	t.Parallel()
	environment := newRequiredEnvironment()
	environment["SMS_GATEWAY_URL"] = "https://sms.example.com/{phone_digits}?text={text}"
	environment["SMS_GATEWAY_SUCCESS_PATTERN"] = "^00"

	actual, err := config.Load(environment)

	require.NoError(t, err)
	assert.Equal(t, environment["SMS_GATEWAY_URL"], actual.SMSGateway.URL)
	assert.Equal(t, "^00", actual.SMSGateway.SuccessPattern.String())
	assert.Equal(t, "{}", actual.SMSGateway.Headers)
}
