// Package icc generates and recognizes ICC matrix profiles of published RGB colour spaces.
package icc

import (
	"encoding/binary"
	"math"
	"slices"
)

// XYZ is a CIE XYZ colour.
type XYZ [3]float64

// ColourSpace is an RGB colour space.
type ColourSpace struct {
	Description string
	// Red, Green and Blue are the primaries, adapted to the D50 white point.
	Red, Green, Blue XYZ
	// Linearize converts an encoded value from 0 to 1 into linear light.
	Linearize func(encoded float64) float64
}

// SRGB is the colour space of IEC 61966-2-1.
var SRGB = ColourSpace{
	Description: "sRGB",
	Red:         XYZ{0.43607, 0.22249, 0.01392},
	Green:       XYZ{0.38515, 0.71687, 0.09708},
	Blue:        XYZ{0.14307, 0.06061, 0.71410},
	Linearize: func(encoded float64) float64 {
		if encoded <= 0.04045 {
			return encoded / 12.92
		}
		return math.Pow((encoded+0.055)/1.055, 2.4)
	},
}

// AdobeRGB is the colour space of "Adobe RGB (1998) Color Image Encoding".
var AdobeRGB = ColourSpace{
	Description: "Compatible with Adobe RGB (1998)",
	Red:         XYZ{0.60974, 0.31111, 0.01947},
	Green:       XYZ{0.20528, 0.62567, 0.06087},
	Blue:        XYZ{0.14919, 0.06322, 0.74457},
	Linearize:   func(encoded float64) float64 { return math.Pow(encoded, 563.0/256) },
}

var whiteD50 = XYZ{0.9642, 1, 0.8249}

const (
	headerLength     = 128
	tagEntryLength   = 12
	curveSampleCount = 256
	countLength      = 4
	fixedPointScale  = 1 << 16
)

// EncodeProfile returns the matrix profile of the colour space.
func (s ColourSpace) EncodeProfile() []byte {
	curve := encodeCurve(s.Linearize)
	tags := []struct {
		signature string
		value     []byte
	}{
		{"desc", encodeDescription(s.Description)},
		{"cprt", newTagValue("text", []byte("No copyright\x00"))},
		{"wtpt", newTagValue("XYZ ", encodeXYZ(whiteD50))},
		{"rXYZ", newTagValue("XYZ ", encodeXYZ(s.Red))},
		{"gXYZ", newTagValue("XYZ ", encodeXYZ(s.Green))},
		{"bXYZ", newTagValue("XYZ ", encodeXYZ(s.Blue))},
		{"rTRC", curve},
		{"gTRC", curve},
		{"bTRC", curve},
	}

	table := binary.BigEndian.AppendUint32(nil, uint32(len(tags)))
	valuesOffset := headerLength + len(table) + len(tags)*tagEntryLength
	var values []byte
	for _, tag := range tags {
		table = append(table, tag.signature...)
		table = binary.BigEndian.AppendUint32(table, uint32(valuesOffset+len(values)))
		table = binary.BigEndian.AppendUint32(table, uint32(len(tag.value)))
		values = append(values, tag.value...)
		values = append(values, make([]byte, -len(values)&3)...) // Offsets must be multiples of 4.
	}
	return slices.Concat(encodeHeader(valuesOffset+len(values)), table, values)
}

func encodeHeader(profileLength int) []byte {
	header := make([]byte, headerLength)
	binary.BigEndian.PutUint32(header, uint32(profileLength))
	copy(header[8:], "\x02\x10")      // version 2.1
	copy(header[12:], "mntrRGB XYZ ") // device class, colour space and connection space
	copy(header[36:], "acsp")         // file signature
	copy(header[68:], encodeXYZ(whiteD50))
	return header
}

func newTagValue(typeSignature string, payload []byte) []byte {
	reserved := make([]byte, 4)
	return slices.Concat([]byte(typeSignature), reserved, payload)
}

// encodeXYZ returns three fixed-point numbers with 16 fractional bits.
func encodeXYZ(colour XYZ) []byte {
	var encoded []byte
	for _, component := range colour {
		encoded = binary.BigEndian.AppendUint32(encoded, uint32(int32(math.Round(component*fixedPointScale))))
	}
	return encoded
}

func encodeCurve(linearize func(float64) float64) []byte {
	payload := binary.BigEndian.AppendUint32(nil, curveSampleCount)
	for index := range curveSampleCount {
		linear := linearize(float64(index) / (curveSampleCount - 1))
		payload = binary.BigEndian.AppendUint16(payload, uint16(math.Round(linear*math.MaxUint16)))
	}
	return newTagValue("curv", payload)
}

func encodeDescription(text string) []byte {
	const emptyTranslationsLength = 78 // the Unicode and ScriptCode fields
	length := binary.BigEndian.AppendUint32(nil, uint32(len(text)+1))
	return newTagValue("desc", slices.Concat(length, []byte(text), make([]byte, 1+emptyTranslationsLength)))
}
