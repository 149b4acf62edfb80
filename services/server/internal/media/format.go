package media

import (
	"encoding/binary"
	"slices"
	"strings"

	"github.com/bep/imagemeta"

	"duvak/server/internal/media/jpegfile"
)

// signatureLength is the number of leading bytes that identify a format.
const signatureLength = 12

// format is an accepted file format.
type format struct {
	contentType    string
	metadataFormat imagemeta.ImageFormat
	// checkComplete rejects a truncated file, which libvips would complete with blank pixels.
	checkComplete func(data []byte) error
}

var (
	formatJPEG = &format{"image/jpeg", imagemeta.JPEG, checkJPEGComplete}
	formatPNG  = &format{"image/png", imagemeta.PNG, checkPNGComplete}
	formatWebP = &format{"image/webp", imagemeta.WebP, checkWebPComplete}
	formatTIFF = &format{"image/tiff", imagemeta.TIFF, checkTIFFComplete}
	formatHEIC = &format{"image/heic", imagemeta.HEIF, checkHEICComplete}
)

const pngSignature = "\x89PNG\r\n\x1a\n"

var heicBrands = []string{"heic", "heix", "heis", "hevc", "mif1", "msf1"}

// detectFormat must precede every call of bimg on uploaded data, as bimg also decodes SVG and PDF.
func detectFormat(data []byte) (*format, error) {
	if len(data) == 0 {
		return nil, errEmpty
	}
	var padded [signatureLength]byte
	copy(padded[:], data)
	signature := string(padded[:])

	switch {
	case strings.HasPrefix(signature, "\xff\xd8\xff"):
		return formatJPEG, nil
	case strings.HasPrefix(signature, pngSignature):
		return formatPNG, nil
	case signature[:4] == "RIFF" && signature[8:] == "WEBP":
		return formatWebP, nil
	case signature[:4] == "II*\x00" && signature[8:10] == "CR":
		return nil, errCameraRaw
	case signature[:4] == "II*\x00" || signature[:4] == "MM\x00*":
		return formatTIFF, nil
	case signature[4:8] == "ftyp" && slices.Contains(heicBrands, signature[8:]):
		return formatHEIC, nil
	default:
		return nil, errUnknownFormat
	}
}

func checkJPEGComplete(data []byte) error {
	if _, _, err := jpegfile.Parse(data); err != nil {
		return errTruncated
	}
	return nil
}

// checkPNGComplete follows the chunk lengths to the IEND chunk.
func checkPNGComplete(data []byte) error {
	const chunkOverhead = 12 // length, type and checksum
	for offset := len(pngSignature); offset+chunkOverhead <= len(data); {
		if string(data[offset+4:offset+8]) == "IEND" {
			return nil
		}
		offset += chunkOverhead + int(binary.BigEndian.Uint32(data[offset:]))
	}
	return errTruncated
}

// checkWebPComplete compares the length in the RIFF header with that of the file.
func checkWebPComplete(data []byte) error {
	const headerLength = 8
	if headerLength+int(binary.LittleEndian.Uint32(data[4:])) > len(data) {
		return errTruncated
	}
	return nil
}

// checkTIFFComplete checks that the first image directory starts inside the file.
func checkTIFFComplete(data []byte) error {
	var byteOrder binary.ByteOrder = binary.BigEndian
	if data[0] == 'I' {
		byteOrder = binary.LittleEndian
	}
	if len(data) < signatureLength || int(byteOrder.Uint32(data[4:])) >= len(data) {
		return errTruncated
	}
	return nil
}

// checkHEICComplete follows the top-level box lengths to the end of the media data box.
func checkHEICComplete(data []byte) error {
	const headerLength, extendedHeaderLength = 8, 16
	for len(data) >= extendedHeaderLength {
		boxLength := uint64(binary.BigEndian.Uint32(data))
		switch boxLength {
		case 0: // The box extends to the end of the file.
			return nil
		case 1: // A 64-bit length follows the type.
			boxLength = binary.BigEndian.Uint64(data[headerLength:])
		}
		if boxLength < headerLength || boxLength > uint64(len(data)) {
			break
		}
		if string(data[4:headerLength]) == "mdat" {
			return nil
		}
		data = data[boxLength:]
	}
	return errTruncated
}
