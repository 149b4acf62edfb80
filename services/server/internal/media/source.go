package media

import (
	"cmp"
	"fmt"
	"strings"

	"github.com/h2non/bimg"
)

// interpretations maps the accepted libvips colour space names to their bimg values.
var interpretations = map[string]bimg.Interpretation{
	"srgb":   bimg.InterpretationSRGB,
	"rgb16":  bimg.InterpretationRGB16,
	"scrgb":  bimg.InterpretationScRGB,
	"b-w":    bimg.InterpretationBW,
	"grey16": bimg.InterpretationGREY16,
	"cmyk":   bimg.InterpretationCMYK,
}

// source is an original whose header and structure are valid. Its pixels are not decoded yet.
type source struct {
	data   []byte
	format *format
	// size is that of the decoded pixels, before tags.orientation is applied.
	size           size
	tags           exifTags
	interpretation bimg.Interpretation
	hasProfile     bool
}

// inspectSource validates a file without decoding its pixels.
func inspectSource(data []byte) (*source, error) {
	fileFormat, err := detectFormat(data)
	if err != nil {
		return nil, err
	}
	if err := fileFormat.checkComplete(data); err != nil {
		return nil, err
	}
	original := &source{data: data, format: fileFormat, tags: readEXIFTags(data, fileFormat)}
	if fileFormat == formatTIFF && original.tags.isReducedImage {
		return nil, errCameraRaw
	}
	if err := original.readHeader(); err != nil {
		return nil, err
	}
	return original, nil
}

func (s *source) readHeader() error {
	header, err := bimg.Metadata(s.data)
	if err != nil {
		return s.wrapDecodeError(err)
	}
	s.size = size{header.Size.Width, header.Size.Height}
	if s.size.countPixels() > MaxPixelCount {
		return newTooManyPixelsError(s.size)
	}
	interpretation, isSupported := interpretations[header.Space]
	if !isSupported {
		return newUnsupportedFormatError("colour space " + header.Space + " is not RGB, CMYK or greyscale")
	}
	s.interpretation = interpretation
	s.hasProfile = header.Profile

	// libvips keeps the leading zeros of sub-seconds, but does not read the EXIF tags of TIFF files.
	s.tags.subSeconds = cmp.Or(strings.TrimSpace(header.EXIF.SubSecTimeOriginal), s.tags.subSeconds)
	if s.format == formatHEIC {
		s.tags.orientation = 0 // libheif has applied the container's rotation, which EXIF repeats.
	}
	return nil
}

// wrapDecodeError turns a libvips error into a rejection. Only the rejection reaches the client,
// because libvips shares one error buffer between all images in progress.
func (s *source) wrapDecodeError(cause error) error {
	rejection := errUndecodable
	if s.format == formatHEIC {
		rejection = errUnsupportedHEIC
	}
	return fmt.Errorf("%w: libvips: %w", rejection, cause)
}
