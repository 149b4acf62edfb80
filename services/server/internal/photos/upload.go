package photos

import (
	"context"
	"errors"
	"fmt"
	"io"
	"iter"
	"runtime/debug"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"duvak/server/internal/apperror"
	"duvak/server/internal/media"
	"duvak/server/internal/store"
)

// MaxFilesPerUpload is the number of files that one call of UploadPhotos accepts.
const MaxFilesPerUpload = 100

var errTooManyFiles = apperror.New(apperror.KindTooLarge, "too_many_files",
	"request exceeds the limit of %d files", MaxFilesPerUpload)

// File is one file of an upload. Content is read before the next File is requested.
type File struct {
	Name    string
	Content io.Reader
}

// UploadStatus is the outcome for one file.
type UploadStatus string

// The outcomes for a file.
const (
	UploadCreated   UploadStatus = "created"
	UploadDuplicate UploadStatus = "duplicate"
	UploadRejected  UploadStatus = "rejected"
)

// UploadResult reports one file. A rejected file has an ErrorCode; the others have a PhotoID.
type UploadResult struct {
	Filename  string
	Status    UploadStatus
	PhotoID   uuid.UUID
	ErrorCode string
}

type contentKey struct {
	coupleID uuid.UUID
	sha256   string
}

// uploadRequest is the state of one call of UploadPhotos.
type uploadRequest struct {
	*Service
	batch   store.PhotoBatch
	scene   string
	workers *errgroup.Group
}

// UploadPhotos adds files to an open batch and returns their results in order. It receives the next
// file while earlier ones are rendered. After an error the photos stored so far remain, except that
// too_many_files stores nothing.
func (s *Service) UploadPhotos(ctx context.Context, batchID uuid.UUID, scene string, files iter.Seq2[File, error]) ([]UploadResult, error) {
	batch, err := requireOpen(s.Store.GetPhotoBatch(ctx, batchID))
	if err != nil {
		return nil, err
	}
	workers, workerCtx := errgroup.WithContext(ctx)
	// The limit pauses reading, which bounds the number of temporary files.
	workers.SetLimit(media.CountWorkers() + 1)
	request := uploadRequest{Service: s, batch: batch, scene: scene, workers: workers}

	results, receiveErr := request.receiveFiles(workerCtx, files)
	if err := workers.Wait(); err != nil {
		return nil, err
	}
	if errors.Is(receiveErr, errTooManyFiles) {
		return nil, errors.Join(receiveErr, request.deleteCreatedPhotos(ctx, results))
	}
	if receiveErr != nil {
		return nil, receiveErr
	}
	return results, nil
}

// receiveFiles returns results that are complete once the workers have finished.
func (r uploadRequest) receiveFiles(ctx context.Context, files iter.Seq2[File, error]) ([]UploadResult, error) {
	// Workers write to the elements, so the array must never be reallocated.
	results := make([]UploadResult, 0, MaxFilesPerUpload)
	for file, err := range files {
		if err != nil {
			return results, err
		}
		if len(results) == MaxFilesPerUpload {
			return results, errTooManyFiles
		}
		results = append(results, UploadResult{Filename: CleanFilename(file.Name)})
		if err := r.receiveFile(ctx, file.Content, &results[len(results)-1]); err != nil {
			return results, err
		}
	}
	if len(results) == 0 {
		return nil, apperror.NewInvalid("files", "validation_failed", "request has no part named files")
	}
	return results, nil
}

// receiveFile copies content to a temporary file and starts the worker that completes result.
func (r uploadRequest) receiveFile(ctx context.Context, content io.Reader, result *UploadResult) error {
	upload, err := r.Library.Receive(ctx, content)
	if err != nil {
		return result.recordRejection(err)
	}
	// Identical files take turns in order of arrival, so only the first is rendered.
	unlock, err := r.contentLocks.lock(ctx, contentKey{r.batch.CoupleID, string(upload.SHA256)})
	if err != nil {
		return errors.Join(err, upload.Discard())
	}
	r.workers.Go(func() (err error) {
		defer func() {
			// The router recovers only the request's own goroutine.
			if recovered := recover(); recovered != nil {
				err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
			}
			unlock()
			err = errors.Join(err, upload.Discard())
		}()
		return result.recordRejection(r.storePhoto(ctx, upload, result))
	})
	return nil
}

// recordRejection records err if the file itself caused it, and otherwise returns it.
func (result *UploadResult) recordRejection(err error) error {
	coded, isCoded := errors.AsType[*apperror.Error](err)
	if !isCoded || (coded.Kind != apperror.KindInvalid && coded.Kind != apperror.KindTooLarge) {
		return err
	}
	result.Status, result.ErrorCode = UploadRejected, coded.Code
	return nil
}

func (r uploadRequest) deleteCreatedPhotos(ctx context.Context, results []UploadResult) error {
	var photoIDs []uuid.UUID
	for _, result := range results {
		if result.Status == UploadCreated {
			photoIDs = append(photoIDs, result.PhotoID)
		}
	}
	return r.deleteFromOpenBatch(ctx, r.batch.ID, func(tx *store.Tx) ([]uuid.UUID, error) {
		return tx.DeletePhotos(ctx, r.batch.CoupleID, photoIDs)
	})
}
