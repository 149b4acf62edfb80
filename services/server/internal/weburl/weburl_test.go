package weburl_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/apperror"
	"duvak/server/internal/weburl"
)

func TestPastedLinksBecomeHTTPSURLs(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		"https://example.com/a?b=C#d": "https://example.com/a?b=C#d",
		"HTTPS://Example.COM/AbC":     "https://example.com/AbC",
		"example.com":                 "https://example.com",
		"www.example.com/watch?v=1":   "https://www.example.com/watch?v=1",
		"Dinle: “Gülümse”\nhttps://example.com/t?si=1 🎵": "https://example.com/t?si=1",
		"Listen (https://example.com/t).":                "https://example.com/t",
		"Mr.Blue on example.com/t, enjoy":                "https://example.com/t",
		"\u200ehttps://example.com/t\u200b":              "https://example.com/t",
		"https://example.com/Song_(live)":                "https://example.com/Song_(live)",
	} {
		actual, err := weburl.ParseHTTPS("link", input)
		require.NoError(t, err, input)
		assert.Equal(t, expected, actual)
	}
}

func TestOtherInputIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	for input, expectedCode := range map[string]string{
		"http://example.com":               "link_not_https",
		"ftp://example.com/film":           "link_not_https",
		"javascript:alert(1)":              "invalid_link",
		"spotify:track:abc":                "invalid_link",
		"our first dance":                  "invalid_link",
		"https://":                         "invalid_link",
		"https://example.com@example.org/": "invalid_link",
		"elif@example.com":                 "invalid_link",
	} {
		_, err := weburl.ParseHTTPS("link", input)
		assert.Equal(t, expectedCode, apperror.GetCode(err), input)
	}
}
