package media_test

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"slices"
	"testing"

	"github.com/h2non/bimg"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/media"
	"duvak/server/internal/media/jpegfile"
	"duvak/server/internal/media/mediatest"
)

var (
	red    = color.RGBA{R: 200, G: 40, B: 40, A: 255}
	green  = color.RGBA{R: 40, G: 200, B: 40, A: 255}
	blue   = color.RGBA{R: 40, G: 40, B: 200, A: 255}
	yellow = color.RGBA{R: 200, G: 200, B: 40, A: 255}

	renditionVariants = []media.Variant{media.VariantPreview, media.VariantThumbnail}
)

// quadrantColours lists the top left, top right, bottom left and bottom right colours.
type quadrantColours [4]color.RGBA

func getQuadrant(size image.Point, index int) image.Rectangle {
	half := size.Div(2)
	return image.Rectangle{Max: half}.Add(image.Pt(index%2*half.X, index/2*half.Y))
}

func drawQuadrants(size image.Point, colours quadrantColours) image.Image {
	pixels := image.NewRGBA(image.Rectangle{Max: size})
	for index, colour := range colours {
		draw.Draw(pixels, getQuadrant(size, index), image.NewUniform(colour), image.Point{}, draw.Src)
	}
	return pixels
}

func assertQuadrants(t *testing.T, expected quadrantColours, actual image.Image) {
	t.Helper()
	for index, colour := range expected {
		quadrant := getQuadrant(actual.Bounds().Size(), index)
		centre := quadrant.Min.Add(quadrant.Max).Div(2)
		assertColour(t, colour, actual.At(centre.X, centre.Y))
	}
}

func encodePNG(t *testing.T, pixels image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, pixels))
	return encoded.Bytes()
}

func convertImage(t *testing.T, data []byte, imageType bimg.ImageType) []byte {
	t.Helper()
	converted, err := bimg.Resize(data, bimg.Options{Type: imageType, Quality: 100, NoAutoRotate: true})
	require.NoError(t, err)
	return converted
}

func TestRenditionsAreUprightForEveryOrientation(t *testing.T) {
	t.Parallel()
	upright := quadrantColours{red, green, blue, yellow}
	// The long edge is large enough for libjpeg to shrink the image while it decodes.
	landscape, portrait := image.Pt(6144, 192), image.Pt(192, 6144)
	cases := []struct {
		orientation   int
		storedSize    image.Point
		storedColours quadrantColours
	}{
		{1, landscape, upright},
		{2, landscape, quadrantColours{green, red, yellow, blue}},
		{3, landscape, quadrantColours{yellow, blue, green, red}},
		{4, landscape, quadrantColours{blue, yellow, red, green}},
		{5, portrait, quadrantColours{red, blue, green, yellow}},
		{6, portrait, quadrantColours{green, yellow, red, blue}},
		{7, portrait, quadrantColours{yellow, green, blue, red}},
		{8, portrait, quadrantColours{blue, red, yellow, green}},
	}
	for _, testCase := range cases {
		t.Run(fmt.Sprint(testCase.orientation), func(t *testing.T) {
			t.Parallel()
			pixels := drawQuadrants(testCase.storedSize, testCase.storedColours)

			stored := storeImage(t, mediatest.EncodePixels(t, pixels, mediatest.Options{Orientation: testCase.orientation}))

			assert.Equal(t, landscape, image.Pt(stored.Width, stored.Height))
			for _, variant := range renditionVariants {
				rendition := stored.decodeVariant(variant)
				assert.Equal(t, image.Pt(2048, 64), rendition.Bounds().Size())
				assertQuadrants(t, upright, rendition)
			}
		})
	}
}

func TestOrientationAppliesToFormatsOtherThanJPEG(t *testing.T) {
	t.Parallel()
	pixels := drawQuadrants(image.Pt(64, 128), quadrantColours{green, yellow, red, blue})
	rotated := mediatest.EncodePixels(t, pixels, mediatest.Options{Orientation: 6})
	for _, imageType := range []bimg.ImageType{bimg.TIFF, bimg.WEBP} {
		t.Run(bimg.ImageTypeName(imageType), func(t *testing.T) {
			t.Parallel()

			stored := storeImage(t, convertImage(t, rotated, imageType))

			assert.Equal(t, image.Pt(128, 64), image.Pt(stored.Width, stored.Height))
			assertQuadrants(t, quadrantColours{red, green, blue, yellow}, stored.decodeVariant(media.VariantPreview))
		})
	}
}

func TestRenditionsFitTheirLimitsAndAreNeverEnlarged(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ original, expectedPreview, expectedThumbnail image.Point }{
		"landscape":                {image.Pt(2400, 1600), image.Pt(2048, 1365), image.Pt(720, 480)},
		"portrait":                 {image.Pt(800, 2400), image.Pt(683, 2048), image.Pt(480, 1439)},
		"smaller than a preview":   {image.Pt(900, 600), image.Pt(900, 600), image.Pt(720, 480)},
		"smaller than a thumbnail": {image.Pt(150, 103), image.Pt(150, 103), image.Pt(150, 103)},
		"one pixel":                {image.Pt(1, 1), image.Pt(1, 1), image.Pt(1, 1)},
		"one row":                  {image.Pt(60000, 1), image.Pt(2048, 1), image.Pt(2048, 1)},
		"three columns":            {image.Pt(3, 60000), image.Pt(1, 2048), image.Pt(1, 2048)},
		"panorama":                 {image.Pt(30000, 45), image.Pt(2048, 3), image.Pt(2048, 3)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			options := mediatest.Options{Width: testCase.original.X, Height: testCase.original.Y, Color: blue}

			stored := storeImage(t, mediatest.EncodeJPEG(t, options))

			assert.Equal(t, testCase.expectedPreview, stored.decodeVariant(media.VariantPreview).Bounds().Size())
			thumbnail := stored.decodeVariant(media.VariantThumbnail)
			assert.Equal(t, testCase.expectedThumbnail, thumbnail.Bounds().Size())
			assertColour(t, blue, thumbnail.At(0, 0))
		})
	}
}

func TestRenditionsHaveNoMetadata(t *testing.T) {
	t.Parallel()
	for _, orientation := range []int{1, 6} {
		options := mediatest.Options{Orientation: orientation, CaptureTime: "2027:06:12 18:42:00", HasGPS: true}
		stored := storeImage(t, jpegfile.Insert(mediatest.EncodeJPEG(t, options), xmpLocationSegment))

		for _, variant := range renditionVariants {
			segments, _, err := jpegfile.Parse(stored.readVariant(variant))

			require.NoError(t, err)
			hasMetadata := slices.ContainsFunc(segments, func(segment jpegfile.Segment) bool {
				return segment.IsMetadata() && !segment.HasKind(jpegfile.KindJFIF)
			})
			assert.False(t, hasMetadata, "orientation=%d variant=%s", orientation, variant)
		}
	}
}

func TestPlaceholderIsTheAverageColour(t *testing.T) {
	t.Parallel()
	pixels := drawQuadrants(image.Pt(640, 640), quadrantColours{red, green, blue, yellow})

	stored := storeImage(t, encodePNG(t, pixels))

	require.Regexp(t, `^#[0-9a-f]{6}$`, stored.Placeholder)
	var actual color.RGBA
	_, err := fmt.Sscanf(stored.Placeholder, "#%02x%02x%02x", &actual.R, &actual.G, &actual.B)
	require.NoError(t, err)
	assertColour(t, color.RGBA{R: 120, G: 120, B: 80}, actual)
}

func TestOriginalIsServedByteForByteWithItsContentType(t *testing.T) {
	t.Parallel()
	jpegData := mediatest.EncodeJPEG(t, mediatest.Options{HasGPS: true})
	for contentType, expected := range map[string][]byte{
		"image/jpeg": jpegData,
		"image/png":  convertImage(t, jpegData, bimg.PNG),
		"image/webp": convertImage(t, jpegData, bimg.WEBP),
		"image/tiff": convertImage(t, jpegData, bimg.TIFF),
	} {
		stored := storeImage(t, expected)

		assert.Equal(t, expected, stored.readVariant(media.VariantOriginal))
		assert.Equal(t, contentType, stored.openVariant(media.VariantOriginal).ContentType)
		assert.Equal(t, "image/jpeg", stored.openVariant(media.VariantPreview).ContentType)
	}
}
