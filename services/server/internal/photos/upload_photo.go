package photos

import (
	"context"
	"errors"
	"time"

	"duvak/server/internal/apperror"
	"duvak/server/internal/media"
	"duvak/server/internal/store"
)

// MaxPhotosPerCouple counts published and unpublished photos.
const MaxPhotosPerCouple = 30_000

const insertTimeout = 30 * time.Second

var errPhotoLimitReached = apperror.NewInvalid("files", "photo_limit_reached",
	"couple has reached the limit of %d photos", MaxPhotosPerCouple)

// storePhoto renders upload and adds it to the batch, unless the couple already has its content.
func (r uploadRequest) storePhoto(ctx context.Context, upload *media.Upload, result *UploadResult) error {
	if isNew, err := r.admitPhoto(ctx, r.Store.Queries, upload, result); !isNew {
		return err
	}
	key := media.Key{OwnerID: r.batch.CoupleID, MediaID: store.NewID()}
	image, err := r.Library.Store(ctx, upload, key)
	if err != nil {
		return err
	}
	return r.insertPhoto(ctx, upload, result, store.Photo{
		PhotoSummary: store.PhotoSummary{
			ID: store.NewID(), Width: image.Width, Height: image.Height, Placeholder: image.Placeholder,
		},
		CoupleID:        r.batch.CoupleID,
		BatchID:         r.batch.ID,
		MediaID:         key.MediaID,
		Filename:        result.Filename,
		FilenameSortKey: buildFilenameSortKey(result.Filename),
		CapturedAt:      image.CapturedAt,
		UploadedAt:      r.Clock.Now(),
	})
}

// insertPhoto writes the row of a rendered photo, or else deletes its files. It admits the photo
// again under the couple's lock, because other requests and instances ran during rendering.
func (r uploadRequest) insertPhoto(ctx context.Context, upload *media.Upload, result *UploadResult, photo store.Photo) error {
	// Cancelling a commit would leave it unknown whether the row exists.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), insertTimeout)
	defer cancel()

	err := r.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		if _, err := requireOpen(tx.LockPhotoBatch(ctx, r.batch.ID)); err != nil {
			return err
		}
		if isNew, err := r.admitPhoto(ctx, tx.Queries, upload, result); !isNew {
			return err
		}
		scene, err := resolveScene(ctx, tx, photo.CoupleID, r.scene)
		if err != nil {
			return err
		}
		photo.Scene = scene
		if err := tx.InsertPhoto(ctx, photo, upload.SHA256); err != nil {
			return err
		}
		if err := publishOpenBatchChange(ctx, tx, photo.CoupleID); err != nil {
			return err
		}
		result.Status, result.PhotoID = UploadCreated, photo.ID
		return nil
	})
	// The files also stay if the commit reported an error, because it may have been applied.
	if result.Status != UploadCreated {
		r.discardMedia(ctx, photo.CoupleID, photo.MediaID)
	}
	return err
}

// admitPhoto reports whether upload can become a new photo. It records a duplicate in result.
func (r uploadRequest) admitPhoto(ctx context.Context, queries store.Queries, upload *media.Upload, result *UploadResult) (isNew bool, err error) {
	existing, err := queries.GetPhotoByChecksum(ctx, r.batch.CoupleID, upload.SHA256)
	if err == nil {
		result.Status, result.PhotoID = UploadDuplicate, existing.ID
		return false, nil
	}
	if !errors.Is(err, apperror.ErrNotFound) {
		return false, err
	}

	couple, err := queries.GetCouple(ctx, r.batch.CoupleID)
	if err != nil {
		return false, err
	}
	if couple.OpenBatch != nil && couple.PhotoCount+couple.OpenBatch.PhotoCount >= MaxPhotosPerCouple {
		return false, errPhotoLimitReached
	}
	return true, nil
}
