package photos

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/media"
	"duvak/server/internal/mediacleanup"
	"duvak/server/internal/store"
)

var errPhotoDuplicate = apperror.NewConflict("photo_duplicate", "file is already another photo of the couple")

// ReplacePhoto gives a photo a new image and deletes the old one. The photo keeps its filename and
// capture time, and so its position. Its current file changes nothing, so a retry is safe.
func (s *Service) ReplacePhoto(ctx context.Context, photoID uuid.UUID, content io.Reader) (_ store.Photo, err error) {
	photo, err := s.Store.GetPhoto(ctx, store.Scope{}, photoID)
	if err != nil {
		return store.Photo{}, err
	}
	upload, err := s.Library.Receive(ctx, content)
	if err != nil {
		return store.Photo{}, err
	}
	defer func() { err = errors.Join(err, upload.Discard()) }()

	if err := s.storeReplacement(ctx, photo, upload); err != nil {
		return store.Photo{}, err
	}
	return s.Store.GetPhoto(ctx, store.Scope{}, photoID)
}

func (s *Service) storeReplacement(ctx context.Context, photo store.Photo, upload *media.Upload) error {
	if isNew, err := admitReplacement(ctx, s.Store.Queries, photo, upload.SHA256); !isNew {
		return err
	}
	photo.MediaID = store.NewID()
	image, err := s.Library.Store(ctx, upload, media.Key{OwnerID: photo.CoupleID, MediaID: photo.MediaID})
	if err != nil {
		return err
	}
	photo.Width, photo.Height, photo.Placeholder = image.Width, image.Height, image.Placeholder
	return s.updateImage(ctx, photo, upload.SHA256)
}

// updateImage points a photo's row at its rendered replacement, or else deletes the replacement. It
// admits the file again under the couple's lock, because other requests ran during rendering.
func (s *Service) updateImage(ctx context.Context, replacement store.Photo, sha256 []byte) error {
	// Cancelling a commit would leave it unknown which files the row references.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), insertTimeout)
	defer cancel()

	isUpdated := false
	err := s.MediaCleanup.RunInTransaction(ctx, func(tx *store.Tx, deletion *mediacleanup.Deletion) error {
		if _, err := tx.LockCouple(ctx, replacement.CoupleID); err != nil {
			return err
		}
		current, err := tx.GetPhoto(ctx, store.Scope{}, replacement.ID)
		if err != nil {
			return err
		}
		if isNew, err := admitReplacement(ctx, tx.Queries, current, sha256); !isNew {
			return err
		}
		if err := tx.UpdatePhotoImage(ctx, replacement, sha256); err != nil {
			return err
		}
		if err := refreshGallery(ctx, tx, current.CoupleID, imageReferenceTypes...); err != nil {
			return err
		}
		deletion.OwnerID, deletion.MediaIDs = current.CoupleID, []uuid.UUID{current.MediaID}
		isUpdated = true
		return nil
	})
	// The files also stay if the commit reported an error, because it may have been applied.
	if !isUpdated {
		s.discardMedia(ctx, replacement.CoupleID, replacement.MediaID)
	}
	return err
}

// admitReplacement reports whether a file is new to the couple. The photo's own file is no error.
func admitReplacement(ctx context.Context, queries store.Queries, photo store.Photo, sha256 []byte) (isNew bool, err error) {
	existing, err := queries.GetPhotoByChecksum(ctx, photo.CoupleID, sha256)
	if errors.Is(err, apperror.ErrNotFound) {
		return true, nil
	}
	if err == nil && existing.ID != photo.ID {
		err = errPhotoDuplicate.WithFilenames(existing.Filename)
	}
	return false, err
}
