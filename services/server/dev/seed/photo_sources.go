package seed

import (
	"embed"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/h2non/bimg"
	"golang.org/x/sync/errgroup"

	"duvak/server/internal/media"
)

const (
	sceneQuality   = 92
	coverScenePath = "scenes/05-bosphorus-golden-hour.svg"
	// Scenes are numbered like the frames that a photographer keeps from a camera's sequence.
	firstFrameNumber = 4012
	frameNumberStep  = 37
)

// The filenames sort in the order of a wedding day.
//
//go:embed scenes/*.svg
var sceneFiles embed.FS

var imageExtensions = []string{".heic", ".heif", ".jpeg", ".jpg", ".png", ".tif", ".tiff", ".webp"}

// loadPhotoSources returns the images under photosDir, or the drawn scenes if photosDir is empty.
func loadPhotoSources(photosDir string) ([]photoSource, error) {
	if photosDir == "" {
		return rasterizeScenes()
	}
	var sources []photoSource
	err := fs.WalkDir(os.DirFS(photosDir), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() && isImageFilename(entry.Name()) {
			sources = append(sources, photoSource{
				name: entry.Name(),
				read: func() ([]byte, error) { return os.ReadFile(filepath.Join(photosDir, path)) },
			})
		}
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("read DEV_PHOTOS_DIR=%s: %w", photosDir, err)
	}
	if len(sources) == 0 {
		return nil, fmt.Errorf("DEV_PHOTOS_DIR=%s has no file with an extension in %v", photosDir, imageExtensions)
	}
	return sources, nil
}

// isImageFilename excludes hidden files, such as the ._ metadata files of macOS.
func isImageFilename(filename string) bool {
	return !strings.HasPrefix(filename, ".") &&
		slices.Contains(imageExtensions, strings.ToLower(filepath.Ext(filename)))
}

func rasterizeScenes() ([]photoSource, error) {
	paths, err := fs.Glob(sceneFiles, "scenes/*.svg")
	if err != nil {
		return nil, err
	}
	sources := make([]photoSource, len(paths))
	var workers errgroup.Group
	workers.SetLimit(media.CountWorkers())
	for index, path := range paths {
		workers.Go(func() error {
			content, err := rasterizeScene(path, 0)
			if err != nil {
				return err
			}
			sources[index] = photoSource{
				name:    fmt.Sprintf("DSC_%04d.jpg", firstFrameNumber+index*frameNumberStep),
				read:    func() ([]byte, error) { return content, nil },
				isCover: path == coverScenePath,
			}
			return nil
		})
	}
	return sources, workers.Wait()
}

// rasterizeScene returns a drawn scene as a JPEG file. A width of 0 keeps the scene's own size.
func rasterizeScene(path string, width int) ([]byte, error) {
	svg, err := sceneFiles.ReadFile(path)
	if err != nil {
		return nil, err
	}
	content, err := bimg.Resize(svg, bimg.Options{Type: bimg.JPEG, Quality: sceneQuality, Width: width})
	if err != nil {
		return nil, fmt.Errorf("rasterize scene: path=%s: %w", path, err)
	}
	return content, nil
}
