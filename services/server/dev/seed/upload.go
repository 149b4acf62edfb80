package seed

import (
	"bytes"
	"context"
	"iter"
	"slices"

	"github.com/google/uuid"

	"duvak/server/internal/photos"
)

// photoSource is a file to upload. It is read only when its turn comes.
type photoSource struct {
	name string
	read func() ([]byte, error)
	// scene is empty for a photo without one.
	scene   string
	isCover bool
}

// uploadPhotos sends sources through the upload service, and returns the ids of the new photos.
func uploadPhotos(ctx context.Context, service *photos.Service, batchID uuid.UUID, sources []photoSource) ([]uuid.UUID, error) {
	var photoIDs []uuid.UUID
	for len(sources) > 0 {
		chunk := getFirstRequest(sources)
		sources = sources[len(chunk):]
		results, err := service.UploadPhotos(ctx, batchID, chunk[0].scene, iterateSources(chunk))
		if err != nil {
			return nil, err
		}
		for _, result := range results {
			if result.Status == photos.UploadCreated {
				photoIDs = append(photoIDs, result.PhotoID)
			}
		}
	}
	return photoIDs, nil
}

// getFirstRequest returns the leading sources that share a scene and fit in one request.
func getFirstRequest(sources []photoSource) []photoSource {
	chunk := sources[:min(len(sources), photos.MaxFilesPerUpload)]
	if end := slices.IndexFunc(chunk, func(source photoSource) bool { return source.scene != chunk[0].scene }); end > 0 {
		return chunk[:end]
	}
	return chunk
}

func iterateSources(sources []photoSource) iter.Seq2[photos.File, error] {
	return func(yield func(photos.File, error) bool) {
		for _, source := range sources {
			content, err := source.read()
			if !yield(photos.File{Name: source.name, Content: bytes.NewReader(content)}, err) {
				return
			}
		}
	}
}
