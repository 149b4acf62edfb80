package media_test

import (
	"fmt"
	"image"
	"image/color"
	"testing"

	"github.com/h2non/bimg"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/media"
	"duvak/server/internal/media/icc"
	"duvak/server/internal/media/jpegfile"
	"duvak/server/internal/media/mediatest"
)

// One colour in three spaces, converted through XYZ with each space's published D65 matrix.
var (
	colourInSRGB      = color.RGBA{R: 40, G: 170, B: 60}
	colourInAdobeRGB  = color.RGBA{R: 101, G: 168, B: 71}
	colourInDisplayP3 = color.RGBA{R: 84, G: 168, B: 75}
)

// displayP3 has the published primaries, adapted to D50.
var displayP3 = icc.ColourSpace{
	Description: "Display P3",
	Red:         icc.XYZ{0.51512, 0.24120, -0.00105},
	Green:       icc.XYZ{0.29198, 0.69225, 0.04189},
	Blue:        icc.XYZ{0.15710, 0.06657, 0.78407},
	Linearize:   icc.SRGB.Linearize,
}

func newProfileSegment(space icc.ColourSpace) jpegfile.Segment {
	return jpegfile.NewICCSegment(space.EncodeProfile())
}

func encodeTaggedJPEG(t *testing.T, options mediatest.Options, space icc.ColourSpace) []byte {
	t.Helper()
	return jpegfile.Insert(mediatest.EncodeJPEG(t, options), newProfileSegment(space))
}

func TestOneColourSavedInDifferentColourSpacesGivesMatchingPreviews(t *testing.T) {
	t.Parallel()
	for _, orientation := range []int{1, 8} {
		newOptions := func(colour color.RGBA, interopIndex string) mediatest.Options {
			return mediatest.Options{Color: colour, Orientation: orientation, InteropIndex: interopIndex}
		}
		displayP3JPEG := encodeTaggedJPEG(t, newOptions(colourInDisplayP3, ""), displayP3)
		for name, data := range map[string][]byte{
			"untagged":                     mediatest.EncodeJPEG(t, newOptions(colourInSRGB, "")),
			"sRGB by EXIF":                 mediatest.EncodeJPEG(t, newOptions(colourInSRGB, "R98")),
			"sRGB by profile":              encodeTaggedJPEG(t, newOptions(colourInSRGB, ""), icc.SRGB),
			"sRGB profile overriding EXIF": encodeTaggedJPEG(t, newOptions(colourInSRGB, "R03"), icc.SRGB),
			"Adobe RGB by EXIF":            mediatest.EncodeJPEG(t, newOptions(colourInAdobeRGB, "R03")),
			"Adobe RGB by profile":         encodeTaggedJPEG(t, newOptions(colourInAdobeRGB, ""), icc.AdobeRGB),
			"Display P3 JPEG":              displayP3JPEG,
			"Display P3 PNG":               convertImage(t, displayP3JPEG, bimg.PNG),
			"Display P3 TIFF":              convertImage(t, displayP3JPEG, bimg.TIFF),
		} {
			t.Run(fmt.Sprintf("%s, orientation %d", name, orientation), func(t *testing.T) {
				t.Parallel()

				stored := storeImage(t, data)

				assertColour(t, colourInSRGB, stored.decodeVariant(media.VariantPreview).At(0, 0))
			})
		}
	}
}

func TestDamagedProfileIsTreatedAsSRGB(t *testing.T) {
	t.Parallel()
	data := mediatest.EncodeJPEG(t, mediatest.Options{Color: colourInSRGB})

	stored := storeImage(t, jpegfile.Insert(data, jpegfile.NewICCSegment([]byte("not a profile"))))

	assertColour(t, colourInSRGB, stored.decodeVariant(media.VariantPreview).At(0, 0))
}

func TestCMYKIsConvertedToSRGB(t *testing.T) {
	t.Parallel()
	paleGreen := color.RGBA{R: 140, G: 180, B: 150} // inside the gamut of a press
	for _, isUntagged := range []bool{false, true} {
		data, err := bimg.Resize(mediatest.EncodeJPEG(t, mediatest.Options{Color: paleGreen}),
			bimg.Options{Interpretation: bimg.InterpretationCMYK, StripMetadata: isUntagged, Quality: 100})
		require.NoError(t, err)

		preview := storeImage(t, data).decodeVariant(media.VariantPreview)

		assert.Equal(t, color.YCbCrModel, preview.ColorModel())
		assertColour(t, paleGreen, preview.At(0, 0))
	}
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	t.Parallel()
	bounds := image.Rect(0, 0, 16, 16)
	transparent := encodePNG(t, image.NewNRGBA(bounds))
	convertToGrey := func(interpretation bimg.Interpretation) []byte {
		converted, err := bimg.Resize(transparent, bimg.Options{Interpretation: interpretation})
		require.NoError(t, err)
		return converted
	}
	for name, data := range map[string][]byte{
		"8-bit RGB":   transparent,
		"16-bit RGB":  encodePNG(t, image.NewNRGBA64(bounds)),
		"8-bit grey":  convertToGrey(bimg.InterpretationBW),
		"16-bit grey": convertToGrey(bimg.InterpretationGREY16),
		"palette":     encodePNG(t, image.NewPaletted(bounds, color.Palette{color.Transparent})),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			preview := storeImage(t, data).decodeVariant(media.VariantPreview)

			assertColour(t, color.RGBA{R: 255, G: 255, B: 255}, preview.At(0, 0))
		})
	}
}
