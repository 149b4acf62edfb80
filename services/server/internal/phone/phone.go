// Package phone parses phone numbers as people type or paste them.
package phone

import (
	"regexp"

	"github.com/nyaruka/phonenumbers"

	"duvak/server/internal/apperror"
)

const defaultRegion = "TR"

// invisibleCharacters matches the spaces and direction marks that contact apps add to a copied
// number.
var invisibleCharacters = regexp.MustCompile(`[\p{Z}\p{Cf}]`)

// ParseE164 returns input in E.164 format. A number without a country code is Turkish.
func ParseE164(input string) (string, error) {
	number, err := phonenumbers.Parse(invisibleCharacters.ReplaceAllString(input, ""), defaultRegion)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", apperror.NewInvalid("phone", "invalid_phone",
			"phone is not a valid number; default_region=%s", defaultRegion)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
