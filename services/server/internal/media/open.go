package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// Variant selects one of the files of a stored image.
type Variant string

// The variants of an image.
const (
	// VariantThumbnail is an upright sRGB JPEG without metadata, for grids.
	VariantThumbnail Variant = "thumbnail"
	// VariantPreview is an upright sRGB JPEG without metadata, for the viewer.
	VariantPreview Variant = "preview"
	// VariantFull is a full-size JPEG without location data.
	VariantFull Variant = "full"
	// VariantOriginal is the uploaded file, byte for byte.
	VariantOriginal Variant = "original"
)

var variantFilenames = map[Variant]string{
	VariantThumbnail: "thumbnail.jpg",
	VariantPreview:   "preview.jpg",
	VariantFull:      "full.jpg",
	VariantOriginal:  "original",
}

func (v Variant) getPath(imageDirectory string) string {
	return filepath.Join(imageDirectory, variantFilenames[v])
}

// File is an open variant of an image.
type File struct {
	*os.File
	ContentType string
}

// Open opens a variant, and makes VariantFull on its first request. The caller must close the file.
// The error for a missing image matches fs.ErrNotExist.
func (l *Library) Open(ctx context.Context, key Key, variant Variant) (*File, error) {
	if _, isKnown := variantFilenames[variant]; !isKnown {
		return nil, fmt.Errorf("open image: unknown variant=%q", variant)
	}
	directory := l.getImageDirectory(key)
	file, err := openFile(variant.getPath(directory))
	if variant == VariantFull && errors.Is(err, fs.ErrNotExist) {
		if err = l.writeFullVariant(ctx, directory); err == nil {
			file, err = openFile(variant.getPath(directory))
		}
	}
	if err != nil {
		return nil, fmt.Errorf("open image: media_id=%s variant=%s: %w", key.MediaID, variant, err)
	}
	return file, nil
}

func openFile(path string) (*File, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	signature := make([]byte, signatureLength)
	if _, err := file.ReadAt(signature, 0); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	fileFormat, err := detectFormat(signature)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("stored file has unknown signature=%x", signature), file.Close())
	}
	return &File{File: file, ContentType: fileFormat.contentType}, nil
}
