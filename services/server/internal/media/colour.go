package media

import (
	"github.com/h2non/bimg"

	"duvak/server/internal/media/icc"
	"duvak/server/internal/media/jpegfile"
)

// The names of profiles that are built into libvips.
const (
	profileNameSRGB = "srgb"
	profileNameCMYK = "cmyk"
)

var adobeRGBSegment = jpegfile.NewICCSegment(icc.AdobeRGB.EncodeProfile())

// setColourOptions requests a transform to sRGB if the source needs one.
func (s *source) setColourOptions(options *bimg.Options) {
	isUntaggedCMYK := s.interpretation == bimg.InterpretationCMYK && !s.hasProfile
	if isUntaggedCMYK {
		options.InputICC = profileNameCMYK
	}
	if isUntaggedCMYK || s.isUntaggedAdobeRGB() || s.hasProfile && !s.isTaggedSRGBJPEG() {
		options.OutputICC = profileNameSRGB
		// The pixels must reach the transform in the colour space that their profile describes.
		options.Interpretation = s.interpretation
	}
}

// isTaggedSRGBJPEG identifies the usual export of a photo editor, for which a transform would take
// time and change nothing.
func (s *source) isTaggedSRGBJPEG() bool {
	if s.format != formatJPEG {
		return false
	}
	segments, _, err := jpegfile.Parse(s.data)
	return err == nil && icc.SRGB.MatchesProfile(jpegfile.FindICCProfile(segments))
}

// isUntaggedAdobeRGB reports whether the source declares Adobe RGB by EXIF alone, which libvips
// ignores.
func (s *source) isUntaggedAdobeRGB() bool {
	return s.format == formatJPEG && s.interpretation == bimg.InterpretationSRGB && !s.hasProfile &&
		s.tags.interopIndex == interopIndexAdobeRGB
}

// embedDeclaredProfile adds the profile that the source only declares to data, which holds the
// source's pixels.
func (s *source) embedDeclaredProfile(data []byte) []byte {
	if s.isUntaggedAdobeRGB() {
		return jpegfile.Insert(data, adobeRGBSegment)
	}
	return data
}
