// Package mediatest generates images for tests.
package mediatest

import (
	"bytes"
	"cmp"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/require"

	"duvak/server/internal/media/jpegfile"
)

// The size of an image whose Options give none.
const (
	DefaultWidth  = 96
	DefaultHeight = 64
)

// Options describes a generated image. The zero value is a small black image without metadata.
// Equal options give equal bytes.
type Options struct {
	// Width and Height are those of the stored pixels, before Orientation is applied.
	Width, Height int
	// Color fills the image. Its alpha is ignored.
	Color color.RGBA
	// Orientation is the EXIF orientation, from 1 to 8.
	Orientation int
	// CaptureTime has the EXIF layout, such as "2027:06:12 18:42:00".
	CaptureTime string
	// SubSeconds holds the digits after the decimal point of CaptureTime, such as "05".
	SubSeconds string
	// Offset is the UTC offset of CaptureTime, such as "+03:00".
	Offset string
	// InteropIndex declares the colour space as a camera does: "R98" is sRGB, "R03" is Adobe RGB.
	InteropIndex string
	// HasGPS adds EXIF coordinates.
	HasGPS bool
}

// EncodeJPEG returns a JPEG file of one colour.
func EncodeJPEG(t testing.TB, options Options) []byte {
	t.Helper()
	pixels := image.NewRGBA(image.Rect(0, 0,
		cmp.Or(options.Width, DefaultWidth), cmp.Or(options.Height, DefaultHeight)))
	options.Color.A = 255
	draw.Draw(pixels, pixels.Bounds(), image.NewUniform(options.Color), image.Point{}, draw.Src)
	return EncodePixels(t, pixels, options)
}

// EncodePixels returns a JPEG file of pixels with the metadata of options.
func EncodePixels(t testing.TB, pixels image.Image, options Options) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, &jpeg.Options{Quality: 100}))
	if options.Orientation == 0 && options.CaptureTime == "" && options.InteropIndex == "" && !options.HasGPS {
		return encoded.Bytes()
	}
	return jpegfile.Insert(encoded.Bytes(), encodeEXIF(options))
}

// EncodeJPEGHeader returns a small JPEG file whose header declares the given size.
func EncodeJPEGHeader(t testing.TB, width, height uint16) []byte {
	t.Helper()
	const startOfFrameMarker, heightOffset, widthOffset = "\xff\xc0", 3, 5
	data := EncodeJPEG(t, Options{})
	_, frame, _ := bytes.Cut(data, []byte(startOfFrameMarker))
	binary.BigEndian.PutUint16(frame[heightOffset:], height)
	binary.BigEndian.PutUint16(frame[widthOffset:], width)
	return data
}

func encodeEXIF(options Options) jpegfile.Segment {
	const tagLatitudeRef, tagLatitude, tagLongitudeRef, tagLongitude = 1, 2, 3, 4
	var gpsDirectory jpegfile.Field
	if options.HasGPS {
		gpsDirectory = jpegfile.NewDirectoryField(jpegfile.TagGPSDirectory,
			jpegfile.NewTextField(tagLatitudeRef, "N"),
			jpegfile.NewRationalField(tagLatitude, 41, 0, 30),
			jpegfile.NewTextField(tagLongitudeRef, "E"),
			jpegfile.NewRationalField(tagLongitude, 28, 58, 48),
		)
	}
	return jpegfile.NewEXIFSegment(
		jpegfile.NewShortField(jpegfile.TagOrientation, options.Orientation),
		jpegfile.NewDirectoryField(jpegfile.TagEXIFDirectory,
			jpegfile.NewTextField(jpegfile.TagDateTimeOriginal, options.CaptureTime),
			jpegfile.NewTextField(jpegfile.TagOffsetTimeOriginal, options.Offset),
			jpegfile.NewTextField(jpegfile.TagSubSecTimeOriginal, options.SubSeconds),
			jpegfile.NewDirectoryField(jpegfile.TagInteropDirectory,
				jpegfile.NewTextField(jpegfile.TagInteropIndex, options.InteropIndex)),
		),
		gpsDirectory,
	)
}
