package media_test

import (
	"image"
	"slices"
	"testing"

	"github.com/h2non/bimg"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"duvak/server/internal/media"
	"duvak/server/internal/media/jpegfile"
	"duvak/server/internal/media/mediatest"
)

var xmpLocationSegment = jpegfile.NewSegment(jpegfile.KindXMP, []byte(`<rdf:Description exif:GPSLatitude="41,0.5N"/>`))

// newIPTCSegment returns a Photoshop resource with one dataset of the IPTC application record.
func newIPTCSegment(datasetNumber byte, text string) jpegfile.Segment {
	dataset := append([]byte{0x1c, 2, datasetNumber, 0, byte(len(text))}, text...)
	header := append([]byte("8BIM\x04\x04\x00\x00\x00\x00\x00"), byte(len(dataset)))
	return jpegfile.NewSegment(jpegfile.KindIPTC, append(header, dataset...))
}

func TestFullVariantIsTheOriginalIfThatHasNoLocation(t *testing.T) {
	t.Parallel()
	const iptcByLine = 80
	plain := mediatest.EncodeJPEG(t, mediatest.Options{})
	for name, expected := range map[string][]byte{
		"no metadata": plain,
		"EXIF": mediatest.EncodeJPEG(t,
			mediatest.Options{Orientation: 6, CaptureTime: "2027:06:12 18:42:00", InteropIndex: "R98"}),
		"XMP":     jpegfile.Insert(plain, jpegfile.NewSegment(jpegfile.KindXMP, []byte(`<rdf:Description xmp:Rating="5"/>`))),
		"IPTC":    jpegfile.Insert(plain, newIPTCSegment(iptcByLine, "Deniz")),
		"profile": jpegfile.Insert(plain, newProfileSegment(displayP3)),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, expected, storeImage(t, expected).readVariant(media.VariantFull))
		})
	}
}

func TestFullVariantHasTheCompressedPixelsWithoutTheLocation(t *testing.T) {
	t.Parallel()
	const iptcCity, tagMakerNote = 90, 0x927c
	plain := mediatest.EncodeJPEG(t, mediatest.Options{})
	withGPS := mediatest.EncodeJPEG(t, mediatest.Options{HasGPS: true})
	makerNote := jpegfile.NewEXIFSegment(
		jpegfile.NewDirectoryField(jpegfile.TagEXIFDirectory, jpegfile.NewTextField(tagMakerNote, "Istanbul")))
	expected := jpegfile.Insert(plain, jpegfile.NewEXIFSegment())
	for name, data := range map[string][]byte{
		"EXIF":                withGPS,
		"second EXIF segment": jpegfile.Insert(withGPS, jpegfile.NewEXIFSegment()),
		"maker note":          jpegfile.Insert(plain, makerNote),
		"XMP":                 jpegfile.Insert(plain, xmpLocationSegment),
		"IPTC":                jpegfile.Insert(plain, newIPTCSegment(iptcCity, "Bursa")),
		"comment":             jpegfile.Insert(plain, jpegfile.Segment("\xff\xfe\x00\x07Bursa")),
		"motion photo video":  slices.Concat(plain, []byte(motionPhotoMP4)),
		"multi-picture image": slices.Concat(plain, withGPS),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, expected, storeImage(t, data).readVariant(media.VariantFull))
		})
	}
}

func TestFullVariantKeepsOrientationCaptureTimeAndColour(t *testing.T) {
	t.Parallel()
	options := mediatest.Options{
		Orientation: 6, CaptureTime: "2027:06:12 18:42:00", SubSeconds: "05", Offset: "+02:00", HasGPS: true,
	}
	adobeRGBOptions, displayP3Options := options, options
	adobeRGBOptions.Color, adobeRGBOptions.InteropIndex = colourInAdobeRGB, "R03"
	displayP3Options.Color = colourInDisplayP3
	displayP3JPEG := encodeTaggedJPEG(t, displayP3Options, displayP3)
	for name, data := range map[string][]byte{
		"Adobe RGB JPEG":  mediatest.EncodeJPEG(t, adobeRGBOptions),
		"Display P3 JPEG": displayP3JPEG,
		"Display P3 WebP": convertImage(t, displayP3JPEG, bimg.WEBP),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			full := storeImage(t, data).readVariant(media.VariantFull)

			actual := storeImage(t, full)

			assert.Equal(t, image.Pt(mediatest.DefaultHeight, mediatest.DefaultWidth), image.Pt(actual.Width, actual.Height))
			assert.Equal(t, "2027-06-12T18:42:00.05+02:00", formatTime(actual.CapturedAt))
			assertColour(t, colourInSRGB, actual.decodeVariant(media.VariantPreview).At(0, 0))
		})
	}
}

func TestFullVariantOfAnotherFormatIsAFullSizeJPEGWithoutLocation(t *testing.T) {
	t.Parallel()
	webp := convertImage(t, mediatest.EncodeJPEG(t, mediatest.Options{Width: 2500, HasGPS: true}), bimg.WEBP)
	readLatitude := func(data []byte) string {
		metadata, err := bimg.Metadata(data)
		require.NoError(t, err)
		return metadata.EXIF.GPSLatitude
	}
	require.NotEmpty(t, readLatitude(webp))

	stored := storeImage(t, webp)

	assert.Equal(t, 2500, stored.decodeVariant(media.VariantFull).Bounds().Dx())
	assert.Empty(t, readLatitude(stored.readVariant(media.VariantFull)))
}

func TestConcurrentFirstRequestsLeaveOneFullVariant(t *testing.T) {
	t.Parallel()
	stored := storeImage(t, mediatest.EncodeJPEG(t, mediatest.Options{HasGPS: true}))
	initialFileCount := len(stored.library.listFiles())
	var group errgroup.Group
	for range 8 {
		group.Go(func() error {
			file, err := stored.library.Open(t.Context(), stored.key, media.VariantFull)
			if err != nil {
				return err
			}
			return file.Close()
		})
	}

	require.NoError(t, group.Wait())

	assert.Len(t, stored.library.listFiles(), initialFileCount+1)
}
