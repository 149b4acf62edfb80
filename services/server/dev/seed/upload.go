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
}

// uploadPhotos sends sources through the upload service, and returns the ids of the new photos.
func uploadPhotos(ctx context.Context, service *photos.Service, batchID uuid.UUID, sources []photoSource) ([]uuid.UUID, error) {
	var photoIDs []uuid.UUID
	for chunk := range slices.Chunk(sources, photos.MaxFilesPerUpload) {
		results, err := service.UploadPhotos(ctx, batchID, "", iterateSources(chunk))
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
