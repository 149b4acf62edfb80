package couples

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func countSMSCharacters(text string) int {
	characterCount := 0
	for _, character := range text {
		characterCount++
		if strings.ContainsRune("çğışĞİŞ", character) {
			characterCount++
		}
	}
	return characterCount
}

func TestCredentialsMessageFitsOneSMSWithTheLongestInputs(t *testing.T) {
	t.Parallel()
	for language := range credentialsFormats {
		text := formatCredentialsMessage(language, strings.Repeat("ş", 200), "+123456789012345", "abcdefghjkmn")

		assert.LessOrEqual(t, countSMSCharacters(text), 150, language)
	}
}
