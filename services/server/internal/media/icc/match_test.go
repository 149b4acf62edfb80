package icc_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/media/icc"
)

func TestProfileMatchesItsColourSpaceWhateverItsDescription(t *testing.T) {
	t.Parallel()
	renamed := icc.SRGB
	renamed.Description = "Display"

	assert.True(t, icc.SRGB.MatchesProfile(renamed.EncodeProfile()))
}

func TestProfileThatGivesOtherColoursDoesNotMatch(t *testing.T) {
	t.Parallel()
	otherPrimary, otherCurve := icc.SRGB, icc.SRGB
	otherPrimary.Green = icc.AdobeRGB.Green
	otherCurve.Linearize = icc.AdobeRGB.Linearize
	profile := icc.SRGB.EncodeProfile()
	for name, data := range map[string][]byte{
		"other primary": otherPrimary.EncodeProfile(),
		"other curve":   otherCurve.EncodeProfile(),
		"lookup table":  bytes.Replace(profile, []byte("cprt"), []byte("A2B0"), 1),
		"truncated":     profile[:len(profile)-1],
		"empty":         nil,
	} {
		assert.False(t, icc.SRGB.MatchesProfile(data), name)
	}
}

func FuzzProfileMatchesAtMostOneColourSpace(f *testing.F) {
	f.Add(icc.SRGB.EncodeProfile())
	f.Add(icc.AdobeRGB.EncodeProfile())
	f.Fuzz(func(t *testing.T, profile []byte) {
		assert.False(t, icc.SRGB.MatchesProfile(profile) && icc.AdobeRGB.MatchesProfile(profile))
	})
}
