package media

import (
	"context"
	"errors"
	"os"
	"slices"

	"duvak/server/internal/media/jpegfile"
)

const (
	fullQuality = 95
	// maxJPEGEdge is the longest edge that libjpeg encodes.
	maxJPEGEdge = 65500
)

// writeFullVariant creates VariantFull in imageDirectory. Concurrent calls produce equal files, and
// each rename is atomic, so they need no lock.
func (l *Library) writeFullVariant(ctx context.Context, imageDirectory string) error {
	temporaryDirectory, err := os.MkdirTemp(l.stagingDirectory, "full-")
	if err != nil {
		return err
	}
	temporaryPath := VariantFull.getPath(temporaryDirectory)
	err = processOriginal(ctx, imageDirectory, func(original *source) error {
		return writeFullFile(original, temporaryPath)
	})
	if err == nil {
		err = os.Rename(temporaryPath, VariantFull.getPath(imageDirectory))
	}
	return errors.Join(err, os.RemoveAll(temporaryDirectory))
}

func writeFullFile(original *source, path string) error {
	encode := convertToJPEG
	if original.format == formatJPEG {
		if !mayHoldLocation(original.data) {
			return os.Symlink(variantFilenames[VariantOriginal], path)
		}
		encode = removeLocation
	}
	data, err := encode(original)
	if err != nil {
		return err
	}
	if err := os.WriteFile(path, data, fileMode); err != nil {
		return err
	}
	return syncPaths(path)
}

// removeLocation copies a JPEG's compressed pixels and colour information without loss. It drops
// the trailer and all other metadata, then writes the EXIF tags that the pipeline knows.
func removeLocation(original *source) ([]byte, error) {
	segments, _, err := jpegfile.Parse(original.data)
	if err != nil {
		return nil, err
	}
	segments = slices.DeleteFunc(segments, func(segment jpegfile.Segment) bool {
		return !isImageSegment(segment)
	})
	data := original.embedDeclaredProfile(slices.Concat(segments...))
	return jpegfile.Insert(data, original.tags.encodeSegment()), nil
}

func convertToJPEG(original *source) ([]byte, error) {
	data, err := renderUpright(original, original.size.limitLongEdge(maxJPEGEdge), fullQuality)
	if err != nil {
		return nil, err
	}
	tags := original.tags
	tags.orientation = 0 // The pixels are upright.
	return jpegfile.Insert(data, tags.encodeSegment()), nil
}
