// Package media validates uploaded images, makes their renditions and stores them as files.
//
// A rejected image is reported as an *apperror.Error. Any other error is an I/O failure.
package media

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
)

// staleUploadAge exceeds every request timeout, so an older staging entry was left by a crash.
const staleUploadAge = 24 * time.Hour

// Key identifies a stored image. The content under a Key never changes.
type Key struct {
	// OwnerID groups the images that are deleted together, such as those of one couple.
	OwnerID uuid.UUID
	MediaID uuid.UUID
}

// Library stores images in a directory that several processes may share.
type Library struct {
	directory        string
	stagingDirectory string
	timeZone         *time.Location
}

// NewLibrary creates directory if it is missing and removes uploads that a crash left in it.
// timeZone applies to capture times that have no offset.
func NewLibrary(directory string, timeZone *time.Location) (*Library, error) {
	library := &Library{
		directory:        directory,
		stagingDirectory: filepath.Join(directory, "staging"),
		timeZone:         timeZone,
	}
	if err := os.MkdirAll(library.stagingDirectory, directoryMode); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	if err := library.removeStaleUploads(); err != nil {
		return nil, fmt.Errorf("remove stale uploads: %w", err)
	}
	return library, nil
}

// Delete removes every variant of an image. A missing image is not an error.
func (l *Library) Delete(key Key) error {
	return os.RemoveAll(l.getImageDirectory(key))
}

// DeleteOwner removes every image of an owner. An owner without images is not an error.
func (l *Library) DeleteOwner(ownerID uuid.UUID) error {
	return os.RemoveAll(l.getOwnerDirectory(ownerID))
}

// CheckWritable returns an error if a file cannot be written to the library.
func (l *Library) CheckWritable() error {
	file, err := os.CreateTemp(l.stagingDirectory, "health-")
	if err != nil {
		return fmt.Errorf("write to media directory: %w", err)
	}
	_, err = file.WriteString("health")
	return errors.Join(err, file.Close(), os.Remove(file.Name()))
}

func (l *Library) getOwnerDirectory(ownerID uuid.UUID) string {
	return filepath.Join(l.directory, ownerID.String())
}

func (l *Library) getImageDirectory(key Key) string {
	return filepath.Join(l.getOwnerDirectory(key.OwnerID), key.MediaID.String())
}

func (l *Library) removeStaleUploads() error {
	entries, err := os.ReadDir(l.stagingDirectory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		info, err := entry.Info()
		if errors.Is(err, fs.ErrNotExist) {
			continue // Another process has finished this upload.
		}
		if err != nil {
			return err
		}
		// The file system sets modification times, so they are compared with the system clock.
		if time.Since(info.ModTime()) > staleUploadAge {
			if err := os.RemoveAll(filepath.Join(l.stagingDirectory, entry.Name())); err != nil {
				return err
			}
		}
	}
	return nil
}
