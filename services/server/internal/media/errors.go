package media

import "duvak/server/internal/apperror"

// The limits of an uploaded image.
const (
	MaxByteCount  = 100 << 20
	MaxPixelCount = 200_000_000
)

var (
	errTooLarge = apperror.New(apperror.KindTooLarge, "image_too_large",
		"file exceeds the limit of %d MB", MaxByteCount>>20)
	errUnknownFormat   = newUnsupportedFormatError("file is not a JPEG, PNG, WebP, TIFF or HEIC image")
	errCameraRaw       = newUnsupportedFormatError("file is a camera RAW image; export it as JPEG")
	errEmpty           = newCorruptError("file is empty")
	errTruncated       = newCorruptError("file is truncated: it ends before the end of the image data")
	errUndecodable     = newCorruptError("image data cannot be decoded")
	errUnsupportedHEIC = apperror.New(apperror.KindInvalid, "image_unsupported_heic",
		"the server's libheif cannot decode this HEIC variant, such as that of iOS 18 and later; "+
			"export it as JPEG")
)

func newUnsupportedFormatError(message string) error {
	return apperror.New(apperror.KindInvalid, "image_unsupported_format", "%s", message)
}

func newCorruptError(message string) error {
	return apperror.New(apperror.KindInvalid, "image_corrupt", "%s", message)
}

func newTooManyPixelsError(actual size) error {
	return apperror.New(apperror.KindInvalid, "image_too_many_pixels",
		"image of %dx%d pixels exceeds the limit of %d megapixels",
		actual.width, actual.height, MaxPixelCount/1_000_000)
}
