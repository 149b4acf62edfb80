package icc

import (
	"bytes"
	"encoding/binary"
	"math"
)

// matchTolerance covers the rounding differences between vendors' profiles of one colour space.
const matchTolerance = 0.0005

// MatchesProfile reports whether profile has the primaries and sampled curves of the colour space.
// It reports false for an invalid profile, and for one with lookup tables or parametric curves.
func (s ColourSpace) MatchesProfile(profile []byte) bool {
	tags := parseTags(profile)
	if _, hasLookupTable := tags["A2B0"]; hasLookupTable {
		return false
	}
	return matchesXYZ(tags["rXYZ"], s.Red) && s.matchesCurve(tags["rTRC"]) &&
		matchesXYZ(tags["gXYZ"], s.Green) && s.matchesCurve(tags["gTRC"]) &&
		matchesXYZ(tags["bXYZ"], s.Blue) && s.matchesCurve(tags["bTRC"])
}

// parseTags returns the tag values by signature, or nil if the tag table is invalid.
func parseTags(profile []byte) map[string][]byte {
	if len(profile) < headerLength+countLength {
		return nil
	}
	tags := map[string][]byte{}
	table := profile[headerLength+countLength:]
	for range binary.BigEndian.Uint32(profile[headerLength:]) {
		if len(table) < tagEntryLength {
			return nil
		}
		start := int(binary.BigEndian.Uint32(table[4:]))
		end := start + int(binary.BigEndian.Uint32(table[8:]))
		if end > len(profile) {
			return nil
		}
		tags[string(table[:4])] = profile[start:end]
		table = table[tagEntryLength:]
	}
	return tags
}

func matchesXYZ(value []byte, expected XYZ) bool {
	var components [3]int32
	payload, isXYZ := bytes.CutPrefix(value, newTagValue("XYZ ", nil))
	if _, err := binary.Decode(payload, binary.BigEndian, &components); !isXYZ || err != nil {
		return false
	}
	for index, component := range components {
		if math.Abs(float64(component)/fixedPointScale-expected[index]) > matchTolerance {
			return false
		}
	}
	return true
}

func (s ColourSpace) matchesCurve(value []byte) bool {
	payload, isCurve := bytes.CutPrefix(value, newTagValue("curv", nil))
	sampleCount := (len(payload) - countLength) / 2
	if !isCurve || sampleCount < curveSampleCount || int(binary.BigEndian.Uint32(payload)) != sampleCount {
		return false
	}
	for index := range sampleCount {
		actual := float64(binary.BigEndian.Uint16(payload[countLength+2*index:])) / math.MaxUint16
		if math.Abs(actual-s.Linearize(float64(index)/float64(sampleCount-1))) > matchTolerance {
			return false
		}
	}
	return true
}
