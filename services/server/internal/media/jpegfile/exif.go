package jpegfile

import (
	"encoding/binary"
	"slices"
)

// EXIF tag numbers.
const (
	TagInteropIndex       = 0x0001
	TagOrientation        = 0x0112
	TagArtist             = 0x013b
	TagCopyright          = 0x8298
	TagEXIFDirectory      = 0x8769
	TagGPSDirectory       = 0x8825
	TagDateTimeOriginal   = 0x9003
	TagOffsetTimeOriginal = 0x9011
	TagSubSecTimeOriginal = 0x9291
	TagInteropDirectory   = 0xa005
)

// TIFF field types.
const (
	typeASCII    = 2
	typeShort    = 3
	typeLong     = 4
	typeRational = 5
)

const (
	tiffHeader        = "MM\x00*\x00\x00\x00\x08" // big-endian, with the first directory at offset 8
	fieldLength       = 12
	inlineValueLength = 4
)

// Field is an entry of an EXIF directory. The zero Field is omitted from its directory.
type Field struct {
	tag       uint16
	fieldType uint16
	count     int
	value     []byte
	children  []Field
}

// NewTextField returns a text field, or the zero Field if text is empty.
func NewTextField(tag uint16, text string) Field {
	if text == "" {
		return Field{}
	}
	return Field{tag: tag, fieldType: typeASCII, count: len(text) + 1, value: append([]byte(text), 0)}
}

// NewShortField returns a 16-bit field, or the zero Field if number is 0.
func NewShortField(tag uint16, number int) Field {
	if number == 0 {
		return Field{}
	}
	value := binary.BigEndian.AppendUint16(nil, uint16(number))
	return Field{tag: tag, fieldType: typeShort, count: 1, value: value}
}

// NewRationalField returns a field of whole numbers in the rational type.
func NewRationalField(tag uint16, numerators ...uint32) Field {
	var value []byte
	for _, numerator := range numerators {
		value = binary.BigEndian.AppendUint64(value, uint64(numerator)<<32|1)
	}
	return Field{tag: tag, fieldType: typeRational, count: len(numerators), value: value}
}

// NewDirectoryField returns a pointer to a directory, or the zero Field if that would be empty.
func NewDirectoryField(tag uint16, fields ...Field) Field {
	children := omitZeroFields(fields)
	if len(children) == 0 {
		return Field{}
	}
	return Field{tag: tag, fieldType: typeLong, count: 1, children: children}
}

// NewEXIFSegment returns an EXIF segment. The fields of each directory must be in tag order.
func NewEXIFSegment(fields ...Field) Segment {
	return NewSegment(KindEXIF, appendDirectory([]byte(tiffHeader), omitZeroFields(fields)))
}

func omitZeroFields(fields []Field) []Field {
	return slices.DeleteFunc(slices.Clone(fields), func(field Field) bool { return field.count == 0 })
}

// appendDirectory appends a field table, followed by the values that do not fit in it.
func appendDirectory(tiff []byte, fields []Field) []byte {
	const nextDirectoryOffsetLength = 4
	tiff = binary.BigEndian.AppendUint16(tiff, uint16(len(fields)))
	tableOffset := len(tiff)
	tiff = append(tiff, make([]byte, len(fields)*fieldLength+nextDirectoryOffsetLength)...)

	for index, field := range fields {
		entry := tiff[tableOffset+index*fieldLength:]
		binary.BigEndian.PutUint16(entry, field.tag)
		binary.BigEndian.PutUint16(entry[2:], field.fieldType)
		binary.BigEndian.PutUint32(entry[4:], uint32(field.count))
		switch {
		case field.children != nil:
			binary.BigEndian.PutUint32(entry[8:], uint32(len(tiff)))
			tiff = appendDirectory(tiff, field.children)
		case len(field.value) > inlineValueLength:
			binary.BigEndian.PutUint32(entry[8:], uint32(len(tiff)))
			tiff = append(tiff, field.value...)
			tiff = append(tiff, make([]byte, len(tiff)%2)...) // Offsets must be even.
		default:
			copy(entry[8:], field.value)
		}
	}
	return tiff
}
