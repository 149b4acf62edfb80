package media

import (
	"bytes"
	"regexp"

	"github.com/bep/imagemeta"

	"duvak/server/internal/media/jpegfile"
)

// locationNamePattern matches the names of EXIF, IPTC and XMP properties that can hold a location.
// A maker note is opaque, and some cameras record place names in it.
var locationNamePattern = regexp.MustCompile(`GPS|Gps|[Ll]ocation|Latitude|City|State|Country|MakerNote`)

// isImageSegment reports whether a segment is needed to display the image in its true colours.
func isImageSegment(segment jpegfile.Segment) bool {
	return !segment.IsMetadata() || segment.HasKind(jpegfile.KindJFIF, jpegfile.KindICC, jpegfile.KindAdobe)
}

// mayHoldLocation reports false only if every part of a JPEG file is known to be free of location
// data. A trailer is not inspected: it holds a video or further images with their own metadata.
func mayHoldLocation(data []byte) bool {
	segments, trailer, err := jpegfile.Parse(data)
	if err != nil || len(trailer) > 0 {
		return true
	}
	for _, segment := range segments {
		switch {
		case isImageSegment(segment):
		case segment.HasKind(jpegfile.KindXMP):
			if locationNamePattern.Match(segment) {
				return true
			}
		case segment.HasKind(jpegfile.KindEXIF, jpegfile.KindIPTC):
			// imagemeta reads one segment of each kind per file, so each is passed as its own file.
			if hasLocationTag(jpegfile.Insert(segments[0], segment)) {
				return true
			}
		default:
			return true
		}
	}
	return false
}

// hasLocationTag also reports true if the metadata is damaged.
func hasLocationTag(data []byte) bool {
	hasTag := false
	_, err := imagemeta.Decode(imagemeta.Options{
		R:            bytes.NewReader(data),
		ImageFormat:  imagemeta.JPEG,
		Sources:      imagemeta.EXIF | imagemeta.IPTC | imagemeta.XMP,
		LimitTagSize: uint32(len(data)),
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool {
			// Cameras without a GPS fix write the version tag alone.
			if name := getTagName(tag); name != "GPSVersionID" && locationNamePattern.MatchString(name) {
				hasTag = true
			}
			return false
		},
	})
	return hasTag || err != nil
}
