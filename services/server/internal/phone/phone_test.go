package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/apperror"
	"duvak/server/internal/phone"
)

func TestParseE164AcceptsCommonNotations(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		"0532 123 45 67":                        "+905321234567",
		"5321234567":                            "+905321234567",
		"905321234567":                          "+905321234567",
		"+90 (532) 123-45-67":                   "+905321234567",
		"+90 0532 123 45 67":                    "+905321234567",
		"0090 532 123 45 67":                    "+905321234567",
		"\u202a+90\u00a0532\u00a01234567\u202c": "+905321234567",
		"+49 1512 3456789":                      "+4915123456789",
	} {
		actual, err := phone.ParseE164(input)
		require.NoError(t, err, input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestParseE164RejectsInvalidNumbers(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"", "Elif", "0532 123", "0532 123 45 67 89"} {
		_, err := phone.ParseE164(input)
		assert.Equal(t, "invalid_phone", apperror.GetCode(err), input)
	}
}
