package media

import (
	"bytes"
	"fmt"
	"image/png"

	"github.com/h2non/bimg"
)

const (
	previewLongEdge     = 2048
	previewQuality      = 85
	thumbnailShortEdge  = 480
	thumbnailQuality    = 80
	placeholderLongEdge = 32
)

var white = bimg.Color{R: 255, G: 255, B: 255}

// orientationCorrections holds the transform that makes each EXIF orientation upright.
// bimg rotates first, and Flip mirrors horizontally.
var orientationCorrections = map[int]bimg.Options{
	2: {Flip: true},
	3: {Rotate: bimg.D180},
	4: {Rotate: bimg.D180, Flip: true},
	5: {Rotate: bimg.D90, Flip: true},
	6: {Rotate: bimg.D90},
	7: {Rotate: bimg.D270, Flip: true},
	8: {Rotate: bimg.D270},
}

type renditions struct {
	preview     []byte
	thumbnail   []byte
	placeholder string
}

// makeRenditions decodes the original once. Each smaller result is made from the previous one.
func makeRenditions(original *source) (renditions, error) {
	previewSize := original.size.limitLongEdge(previewLongEdge)
	preview, err := renderUpright(original, previewSize, previewQuality)
	if err != nil {
		return renditions{}, err
	}

	previewSize = previewSize.orient(original.tags.orientation)
	thumbnailSize := previewSize.limitShortEdge(thumbnailShortEdge)
	thumbnail, err := encodeJPEG(preview, newResizeOptions(previewSize, thumbnailSize), thumbnailQuality)
	if err != nil {
		return renditions{}, fmt.Errorf("make thumbnail: %w", err)
	}

	placeholder, err := computeAverageColour(thumbnail, thumbnailSize)
	if err != nil {
		return renditions{}, fmt.Errorf("make placeholder: %w", err)
	}
	return renditions{preview: preview, thumbnail: thumbnail, placeholder: placeholder}, nil
}

// renderUpright returns an upright sRGB JPEG without metadata. target is its size before rotation.
func renderUpright(original *source, target size, quality int) ([]byte, error) {
	data := original.embedDeclaredProfile(original.data)
	options := newResizeOptions(original.size, target)
	options.Background = white
	original.setColourOptions(&options)

	// In a single call, bimg would rotate and re-encode the image at full size, and would not flatten
	// 16-bit greyscale. Uncompressed TIFF carries the reduced image to a second call without loss.
	correction, isRotated := orientationCorrections[original.tags.orientation]
	if isRotated || original.interpretation == bimg.InterpretationGREY16 {
		options.Type = bimg.TIFF
		reduced, err := bimg.Resize(data, options)
		if err != nil {
			return nil, original.wrapDecodeError(err)
		}
		data, options = reduced, correction
		options.Background = white
	}

	rendered, err := encodeJPEG(data, options, quality)
	if err != nil {
		return nil, original.wrapDecodeError(err)
	}
	return rendered, nil
}

func newResizeOptions(current, target size) bimg.Options {
	options := bimg.Options{NoAutoRotate: true}
	if target != current {
		options.Width, options.Height = target.width, target.height
		// Force gives the exact size. With it, Crop removes nothing: it limits the integer shrink to
		// that of the less reduced edge, so that a narrow image keeps at least one pixel.
		options.Force, options.Crop = true, true
		options.Extend = bimg.ExtendCopy
	}
	return options
}

func encodeJPEG(data []byte, options bimg.Options, quality int) ([]byte, error) {
	options.Type = bimg.JPEG
	options.Quality = quality
	options.NoAutoRotate = true
	options.StripMetadata = true
	return bimg.Resize(data, options)
}

func computeAverageColour(data []byte, current size) (string, error) {
	reducedSize := current.limitLongEdge(placeholderLongEdge)
	options := newResizeOptions(current, reducedSize)
	options.Type = bimg.PNG
	encoded, err := bimg.Resize(data, options)
	if err != nil {
		return "", err
	}
	reduced, err := png.Decode(bytes.NewReader(encoded))
	if err != nil {
		return "", err
	}

	var redSum, greenSum, blueSum uint32
	bounds := reduced.Bounds()
	for y := range bounds.Dy() {
		for x := range bounds.Dx() {
			red, green, blue, _ := reduced.At(x, y).RGBA()
			redSum, greenSum, blueSum = redSum+red>>8, greenSum+green>>8, blueSum+blue>>8
		}
	}
	pixelCount := uint32(bounds.Dx() * bounds.Dy())
	return fmt.Sprintf("#%02x%02x%02x", redSum/pixelCount, greenSum/pixelCount, blueSum/pixelCount), nil
}
