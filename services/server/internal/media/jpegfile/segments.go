// Package jpegfile reads and writes the segments of a JPEG file without decoding its pixels.
package jpegfile

import (
	"bytes"
	"encoding/binary"
	"errors"
	"slices"
)

// Marker codes of ITU-T T.81, table B.1.
const (
	markerPrefix       = 0xff
	markerRestartFirst = 0xd0
	markerStartOfImage = 0xd8
	markerEndOfImage   = 0xd9
	markerAppFirst     = 0xe0
	markerAppLast      = 0xef
	markerComment      = 0xfe

	markerLength = 2
	headerLength = markerLength + 2
)

// ErrTruncated reports data that ends before its end-of-image marker.
var ErrTruncated = errors.New("JPEG data has no end-of-image marker")

// Kind identifies a metadata segment by its marker and the start of its payload.
type Kind struct {
	marker     byte
	identifier string
}

// The kinds of metadata segment.
var (
	KindJFIF  = Kind{0xe0, "JFIF\x00"}
	KindEXIF  = Kind{0xe1, "Exif\x00\x00"}
	KindXMP   = Kind{0xe1, "http://ns.adobe.com/xap/1.0/\x00"}
	KindICC   = Kind{0xe2, "ICC_PROFILE\x00"}
	KindIPTC  = Kind{0xed, "Photoshop 3.0\x00"}
	KindAdobe = Kind{0xee, "Adobe"}
)

// kindSingleChunkICC is chunk 1 of 1 of a colour profile.
var kindSingleChunkICC = Kind{KindICC.marker, KindICC.identifier + "\x01\x01"}

// Segment is a marker and the bytes up to the next one. A scan includes its entropy-coded data.
type Segment []byte

// IsMetadata reports whether the segment is an application segment or a comment.
func (s Segment) IsMetadata() bool {
	return s[1] >= markerAppFirst && s[1] <= markerAppLast || s[1] == markerComment
}

// HasKind reports whether the segment is of one of kinds.
func (s Segment) HasKind(kinds ...Kind) bool {
	return slices.ContainsFunc(kinds, func(kind Kind) bool {
		return s[1] == kind.marker && bytes.HasPrefix(s[headerLength:], []byte(kind.identifier))
	})
}

// Parse splits data into the segments from the start-of-image marker to the end-of-image marker,
// and the trailer after them, such as the video of a motion photo. Both are slices of data.
// It skips payloads by their length, so the markers of an EXIF thumbnail are not the image's own.
func Parse(data []byte) (segments []Segment, trailer []byte, err error) {
	for start := findMarker(data, 0); start >= 0; {
		end := start + markerLength
		switch data[start+1] {
		case markerEndOfImage:
			return append(segments, data[start:end]), data[end:], nil
		case markerStartOfImage:
		default:
			if start+headerLength > len(data) {
				return nil, nil, ErrTruncated
			}
			end = max(end+int(binary.BigEndian.Uint16(data[end:])), start+headerLength)
		}
		next := findMarker(data, end)
		if next >= 0 {
			segments = append(segments, data[start:next])
		}
		start = next
	}
	return nil, nil, ErrTruncated
}

// findMarker returns the index of the first marker at or after offset, or -1. It skips the fill
// bytes, stuffed zero bytes and restart markers of entropy-coded data.
func findMarker(data []byte, offset int) int {
	for offset < len(data)-1 {
		distance := bytes.IndexByte(data[offset:len(data)-1], markerPrefix)
		if distance < 0 {
			break
		}
		offset += distance + 1
		code := data[offset]
		isRestart := code >= markerRestartFirst && code < markerStartOfImage
		if code != 0 && code != markerPrefix && !isRestart {
			return offset - 1
		}
	}
	return -1
}

// NewSegment returns a metadata segment. The identifier and payload must fit in 65,533 bytes.
func NewSegment(kind Kind, payload []byte) Segment {
	length := headerLength - markerLength + len(kind.identifier) + len(payload)
	header := binary.BigEndian.AppendUint16([]byte{markerPrefix, kind.marker}, uint16(length))
	return slices.Concat(header, []byte(kind.identifier), payload)
}

// NewICCSegment returns the segment that embeds a colour profile of at most 65,519 bytes.
func NewICCSegment(profile []byte) Segment {
	return NewSegment(kindSingleChunkICC, profile)
}

// FindICCProfile returns the colour profile if it is stored in one of segments, and nil otherwise.
func FindICCProfile(segments []Segment) []byte {
	for _, segment := range segments {
		if segment.HasKind(kindSingleChunkICC) {
			return segment[headerLength+len(kindSingleChunkICC.identifier):]
		}
	}
	return nil
}

// Insert returns a copy of data with segment after the start-of-image marker.
func Insert(data []byte, segment Segment) []byte {
	return slices.Concat(data[:markerLength], segment, data[markerLength:])
}
