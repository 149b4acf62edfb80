package couples

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"duvak/server/internal/store"
)

// foldText returns text in lower case without diacritics, so that "isil" matches "Işıl".
func foldText(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Mn, character):
			return -1
		case character == 'ı': // The dotless i has no Unicode decomposition.
			return 'i'
		default:
			return unicode.ToLower(character)
		}
	}, norm.NFD.String(text))
}

// parseSearch matches the words of search against names and its digits against the phone number.
func parseSearch(search string) store.CoupleFilter {
	nameTerms := strings.FieldsFunc(foldText(search), func(character rune) bool {
		return !unicode.IsLetter(character)
	})
	digitGroups := strings.FieldsFunc(search, func(character rune) bool {
		return !unicode.IsDigit(character)
	})
	// Leading zeros are a trunk or international prefix, which E.164 omits.
	phoneDigits := strings.TrimLeft(strings.Join(digitGroups, ""), "0")
	return store.CoupleFilter{NameTerms: nameTerms, PhoneDigits: phoneDigits}
}
