package media

import (
	"bytes"
	"fmt"
	"strings"
	"time"

	"github.com/bep/imagemeta"

	"duvak/server/internal/media/jpegfile"
)

const (
	exifTimeLayout = "2006:01:02 15:04:05"
	// interopIndexAdobeRGB is how a camera declares Adobe RGB without embedding a profile.
	interopIndexAdobeRGB = "R03"
)

// exifTags holds the EXIF values that the pipeline uses. A missing tag has the zero value.
type exifTags struct {
	orientation  int
	captureTime  string
	subSeconds   string
	offset       string
	interopIndex string
	artist       string
	copyright    string
	// isReducedImage is true if a TIFF file starts with a thumbnail, as camera RAW files do.
	isReducedImage bool
}

// readEXIFTags returns the tags of the main image. Damaged metadata does not invalidate an image,
// so the result has the tags that precede the damage.
func readEXIFTags(data []byte, fileFormat *format) exifTags {
	// libvips-based editors keep JPEG's identifier in the EXIF chunk of a WebP file, which imagemeta
	// does not expect. The data after the identifier has the structure of a TIFF file.
	if fileFormat == formatWebP {
		if _, exif, hasIdentifier := bytes.Cut(data, []byte("Exif\x00\x00")); hasIdentifier {
			data, fileFormat = exif, formatTIFF
		}
	}
	var tags exifTags
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           bytes.NewReader(data),
		ImageFormat: fileFormat.metadataFormat,
		Sources:     imagemeta.EXIF,
		HandleTag: func(tag imagemeta.TagInfo) error {
			tags.setTag(tag)
			return nil
		},
	})
	return tags
}

// getTagName corrects imagemeta, which gives the two interoperability tags the names of the GPS
// tags with the same numbers.
func getTagName(tag imagemeta.TagInfo) string {
	if strings.HasSuffix(tag.Namespace, "InteroperabilityIFD") {
		switch tag.Tag {
		case "GPSLatitudeRef":
			return "InteropIndex"
		case "GPSLatitude":
			return "InteropVersion"
		}
	}
	return tag.Tag
}

func (t *exifTags) setTag(tag imagemeta.TagInfo) {
	text, _ := tag.Value.(string)
	switch getTagName(tag) {
	case "Orientation":
		orientation, _ := tag.Value.(uint16)
		t.orientation = int(orientation)
	case "DateTimeOriginal":
		t.captureTime = text
	case "SubSecTimeOriginal":
		// imagemeta converts the digits to an integer. Cameras write at least two.
		if number, isNumber := tag.Value.(int); isNumber {
			t.subSeconds = fmt.Sprintf("%02d", number)
		}
	case "OffsetTimeOriginal":
		t.offset = text
	case "InteropIndex":
		t.interopIndex = text
	case "Artist":
		t.artist = text
	case "Copyright":
		t.copyright = text
	case "SubfileType":
		flags, _ := tag.Value.(uint32)
		t.isReducedImage = t.isReducedImage || tag.Namespace == "IFD0" && flags&1 != 0
	}
}

// parseCaptureTime returns nil if the capture time is missing or invalid. It ignores invalid
// sub-seconds, and uses defaultZone in place of a missing or invalid offset.
func (t exifTags) parseCaptureTime(defaultZone *time.Location) *time.Time {
	zone := defaultZone
	if parsed, err := time.Parse("Z07:00", t.offset); err == nil {
		_, offsetSeconds := parsed.Zone()
		zone = time.FixedZone("", offsetSeconds)
	}
	capturedAt, err := time.ParseInLocation(exifTimeLayout, t.captureTime, zone)
	if err != nil {
		return nil
	}
	if parsed, err := time.Parse("05", "00."+strings.TrimSpace(t.subSeconds)); err == nil {
		capturedAt = capturedAt.Add(time.Duration(parsed.Nanosecond()))
	}
	return &capturedAt
}

// encodeSegment returns the tags as the EXIF segment of a JPEG file.
func (t exifTags) encodeSegment() jpegfile.Segment {
	return jpegfile.NewEXIFSegment(
		jpegfile.NewShortField(jpegfile.TagOrientation, t.orientation),
		jpegfile.NewTextField(jpegfile.TagArtist, t.artist),
		jpegfile.NewTextField(jpegfile.TagCopyright, t.copyright),
		jpegfile.NewDirectoryField(jpegfile.TagEXIFDirectory,
			jpegfile.NewTextField(jpegfile.TagDateTimeOriginal, t.captureTime),
			jpegfile.NewTextField(jpegfile.TagOffsetTimeOriginal, t.offset),
			jpegfile.NewTextField(jpegfile.TagSubSecTimeOriginal, t.subSeconds),
		),
	)
}
