package media_test

import (
	"bytes"
	"image"
	"io"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/h2non/bimg"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/apperror"
	"duvak/server/internal/media"
	"duvak/server/internal/media/jpegfile"
	"duvak/server/internal/media/mediatest"
)

const (
	heicFileTypeBox = "\x00\x00\x00\x10ftypheic\x00\x00\x00\x00"
	motionPhotoMP4  = "\x00\x00\x00\x10ftypmp42\x00\x00\x00\x00+41.0083+028.9800/"
)

// encodeNoiseJPEG returns a file that consists mostly of pixel data.
func encodeNoiseJPEG(t *testing.T) []byte {
	t.Helper()
	pixels := image.NewGray(image.Rect(0, 0, 256, 256))
	_, err := rand.NewChaCha8([32]byte{}).Read(pixels.Pix)
	require.NoError(t, err)
	return mediatest.EncodePixels(t, pixels, mediatest.Options{})
}

// encodeTIFFHeader returns a TIFF file that has one directory and no pixels.
func encodeTIFFHeader(fields ...jpegfile.Field) []byte {
	_, tiff, _ := bytes.Cut(jpegfile.NewEXIFSegment(fields...), []byte("Exif\x00\x00"))
	return tiff
}

// assertRejected also asserts that the rejected file leaves nothing in the library.
func assertRejected(t *testing.T, data []byte, expectedCode, expectedCause string) {
	t.Helper()
	library := newTestLibrary(t)

	_, err := library.ingest(data, newKey())

	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, apperror.KindInvalid, actual.Kind)
	assert.Equal(t, expectedCode, actual.Code)
	assert.Contains(t, actual.Message, expectedCause)
	assert.Empty(t, library.listFiles())
}

func TestOtherFileTypesAreRejected(t *testing.T) {
	t.Parallel()
	for name, content := range map[string]string{
		"text":     "guest list",
		"one byte": "\xff",
		"SVG":      `<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>`,
		"PDF":      "%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj",
		"GIF":      "GIF89a\x01\x00\x01\x00\x00\x00\x00;",
		"MP4":      motionPhotoMP4,
		"WAV":      "RIFF\x04\x00\x00\x00WAVE",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assertRejected(t, []byte(content), "image_unsupported_format", "JPEG, PNG, WebP, TIFF or HEIC")
		})
	}
}

func TestCameraRawFilesWithATIFFSignatureAreRejected(t *testing.T) {
	t.Parallel()
	for name, data := range map[string][]byte{
		"CR2": []byte("II*\x00\x10\x00\x00\x00CR\x02\x00"),
		// The first directory of these formats has one field here: NewSubfileType=1, a thumbnail.
		"NEF, ARW and DNG": []byte("MM\x00*\x00\x00\x00\x08\x00\x01" +
			"\x00\xfe\x00\x04\x00\x00\x00\x01\x00\x00\x00\x01\x00\x00\x00\x00"),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assertRejected(t, data, "image_unsupported_format", "RAW")
		})
	}
}

func TestEmptyFileIsRejected(t *testing.T) {
	t.Parallel()
	assertRejected(t, nil, "image_corrupt", "empty")
}

func TestTruncatedFilesAreRejected(t *testing.T) {
	t.Parallel()
	jpegData := encodeNoiseJPEG(t)
	progressive, err := bimg.Resize(jpegData, bimg.Options{Interlace: true})
	require.NoError(t, err)
	// An EXIF thumbnail is a complete JPEG file, with its own end-of-image marker.
	thumbnail := jpegfile.NewSegment(jpegfile.KindEXIF,
		slices.Concat(encodeTIFFHeader(), mediatest.EncodeJPEG(t, mediatest.Options{})))
	for name, data := range map[string][]byte{
		"JPEG":                     jpegData,
		"progressive JPEG":         progressive,
		"JPEG with EXIF thumbnail": jpegfile.Insert(jpegData, thumbnail),
		"PNG":                      convertImage(t, jpegData, bimg.PNG),
		"WebP":                     convertImage(t, jpegData, bimg.WEBP),
		"TIFF":                     convertImage(t, jpegData, bimg.TIFF),
		"HEIC":                     append([]byte(heicFileTypeBox+"\x00\x00\x01\x08mdat"), make([]byte, 256)...),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assertRejected(t, data[:len(data)*3/4], "image_corrupt", "truncated")
		})
	}
}

func TestMotionPhotoIsAccepted(t *testing.T) {
	t.Parallel()

	stored := storeImage(t, append(mediatest.EncodeJPEG(t, mediatest.Options{Color: red}), motionPhotoMP4...))

	assertColour(t, red, stored.decodeVariant(media.VariantPreview).At(0, 0))
}

func TestJPEGWithoutImageDataIsRejected(t *testing.T) {
	t.Parallel()
	data := jpegfile.Insert([]byte("\xff\xd8\xff\xd9"), xmpLocationSegment)

	assertRejected(t, data, "image_corrupt", "cannot be decoded")
}

func TestUndecodableHEICNamesTheCause(t *testing.T) {
	t.Parallel()
	data := []byte(heicFileTypeBox + "\x00\x00\x00\x10mdat\x00\x00\x00\x00\x00\x00\x00\x00")

	assertRejected(t, data, "image_unsupported_heic", "libheif")
}

func TestPixelLimitIsCheckedFromTheHeader(t *testing.T) {
	t.Parallel()
	data := mediatest.EncodeJPEGHeader(t, 20_000, 10_001)

	assertRejected(t, data, "image_too_many_pixels", "20000x10001 pixels exceeds the limit of 200 megapixels")
}

// zeroReader is an endless stream of zero bytes.
type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}

func newEndlessJPEG(t *testing.T) io.Reader {
	t.Helper()
	return io.MultiReader(bytes.NewReader(mediatest.EncodeJPEG(t, mediatest.Options{})), zeroReader{})
}

func TestFileAtTheByteLimitIsReceived(t *testing.T) {
	t.Parallel()

	upload, err := newTestLibrary(t).Receive(t.Context(), io.LimitReader(newEndlessJPEG(t), media.MaxByteCount))

	require.NoError(t, err)
	assert.EqualValues(t, media.MaxByteCount, upload.ByteCount)
}

func TestFileOverTheByteLimitIsRejectedWithoutReadingTheRest(t *testing.T) {
	t.Parallel()
	library := newTestLibrary(t)

	_, err := library.Receive(t.Context(), newEndlessJPEG(t))

	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, apperror.New(apperror.KindTooLarge, "image_too_large", "file exceeds the limit of 100 MB"), actual)
	assert.Empty(t, library.listFiles())
}
