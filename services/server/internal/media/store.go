package media

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"
)

// Image describes a stored image.
type Image struct {
	// Width and Height are those of the original when it is displayed upright.
	Width, Height int
	// CapturedAt has the image's own offset, or the library's time zone if the image has no offset.
	// It is nil if the image has no valid capture time.
	CapturedAt *time.Time
	// Placeholder is the average colour as #rrggbb.
	Placeholder string
}

// Store validates an upload, makes its renditions and moves it under key, which must be unused.
// On success every file is on the disk. On failure none remains, including those of the upload.
func (l *Library) Store(ctx context.Context, upload *Upload, key Key) (Image, error) {
	var image Image
	err := processOriginal(ctx, upload.directory, func(original *source) (err error) {
		image, err = l.writeRenditions(original, upload.directory)
		return err
	})
	if err == nil {
		err = l.commitUpload(upload, key)
	}
	if err != nil {
		return Image{}, errors.Join(
			fmt.Errorf("store image: media_id=%s: %w", key.MediaID, err), upload.Discard())
	}
	return image, nil
}

func (l *Library) writeRenditions(original *source, directory string) (Image, error) {
	rendered, err := makeRenditions(original)
	if err != nil {
		return Image{}, err
	}
	if err := os.WriteFile(VariantPreview.getPath(directory), rendered.preview, fileMode); err != nil {
		return Image{}, err
	}
	if err := os.WriteFile(VariantThumbnail.getPath(directory), rendered.thumbnail, fileMode); err != nil {
		return Image{}, err
	}
	upright := original.size.orient(original.tags.orientation)
	return Image{
		Width:       upright.width,
		Height:      upright.height,
		CapturedAt:  original.tags.parseCaptureTime(l.timeZone),
		Placeholder: rendered.placeholder,
	}, nil
}

// commitUpload renames the upload's directory, so that all variants appear at once.
func (l *Library) commitUpload(upload *Upload, key Key) error {
	err := syncPaths(
		VariantOriginal.getPath(upload.directory),
		VariantPreview.getPath(upload.directory),
		VariantThumbnail.getPath(upload.directory),
		upload.directory,
	)
	if err != nil {
		return err
	}
	ownerDirectory := l.getOwnerDirectory(key.OwnerID)
	if err := os.MkdirAll(ownerDirectory, directoryMode); err != nil {
		return err
	}
	if err := os.Chmod(upload.directory, directoryMode); err != nil {
		return err
	}
	if err := os.Rename(upload.directory, l.getImageDirectory(key)); err != nil {
		return err
	}
	if err := syncPaths(ownerDirectory, l.directory); err != nil {
		return errors.Join(err, l.Delete(key))
	}
	return nil
}
