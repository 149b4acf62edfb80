package shop

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/media"
	"duvak/server/internal/photos"
	"duvak/server/internal/store"
)

// MaxUploadsPerCouple is the number of its own images that a couple can store.
const MaxUploadsPerCouple = 200

// studioOwnerID owns the files of product images. No generated record id equals it.
var studioOwnerID = uuid.Max

var errUploadLimitReached = apperror.NewInvalid("files", "upload_limit_reached",
	"couple has reached the limit of %d shop uploads", MaxUploadsPerCouple)

// UploadImage stores a couple's own image, or a product image if coupleID is nil. A file that the
// owner has stored before returns the earlier image, so a retry is safe.
func (s *Service) UploadImage(ctx context.Context, coupleID *uuid.UUID, filename string, content io.Reader) (store.ShopImage, error) {
	upload, err := s.Library.Receive(ctx, content)
	if err != nil {
		return store.ShopImage{}, err
	}
	defer func() { s.logCleanupError(ctx, upload.Discard()) }()

	if existing, isNew, err := s.admitImage(ctx, s.Store.Queries, coupleID, upload.SHA256); !isNew {
		return existing, err
	}
	image := store.ShopImage{ID: store.NewID(), CoupleID: coupleID, Filename: photos.CleanFilename(filename)}
	stored, err := s.Library.Store(ctx, upload, getMediaKey(image))
	if err != nil {
		return store.ShopImage{}, err
	}
	image.Width, image.Height, image.Placeholder = stored.Width, stored.Height, stored.Placeholder
	return s.insertImage(ctx, image, upload.SHA256)
}

// OpenImage opens one variant of an image that is visible in scope. The caller closes the file.
func (s *Service) OpenImage(ctx context.Context, scope store.Scope, imageID uuid.UUID, variant media.Variant) (*media.File, error) {
	image, err := s.Store.GetShopImage(ctx, scope, imageID)
	if err != nil {
		return nil, err
	}
	return s.Library.Open(ctx, getMediaKey(image), variant)
}

// insertImage writes the row of a rendered image, or else deletes its files. It admits the image
// again under the couple's lock, because other requests ran during rendering.
func (s *Service) insertImage(ctx context.Context, image store.ShopImage, sha256 []byte) (store.ShopImage, error) {
	var result store.ShopImage
	err := s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		if image.CoupleID != nil {
			if _, err := tx.LockCouple(ctx, *image.CoupleID); err != nil {
				return err
			}
		}
		if existing, isNew, err := s.admitImage(ctx, tx.Queries, image.CoupleID, sha256); !isNew {
			result = existing
			return err
		}
		if err := tx.InsertShopImage(ctx, image, sha256, s.Clock.Now()); err != nil {
			return err
		}
		result = image
		return nil
	})
	// The files also stay if the commit reported an error, because it may have been applied.
	if result.ID != image.ID {
		s.logCleanupError(ctx, s.Library.Delete(getMediaKey(image)))
	}
	return result, err
}

// admitImage reports whether a file can become a new image. It returns the image of a duplicate,
// renewed so that the cleanup job does not delete it before the caller uses it.
func (s *Service) admitImage(ctx context.Context, queries store.Queries, coupleID *uuid.UUID, sha256 []byte) (existing store.ShopImage, isNew bool, err error) {
	existing, err = queries.RenewShopImage(ctx, coupleID, sha256, s.Clock.Now())
	if !errors.Is(err, apperror.ErrNotFound) {
		return existing, false, err
	}
	if coupleID == nil {
		return store.ShopImage{}, true, nil
	}
	uploadCount, err := queries.CountShopUploads(ctx, *coupleID)
	if err == nil && uploadCount >= MaxUploadsPerCouple {
		err = errUploadLimitReached
	}
	return store.ShopImage{}, err == nil, err
}

func getMediaKey(image store.ShopImage) media.Key {
	return media.Key{OwnerID: getOwnerID(image.CoupleID), MediaID: image.ID}
}

func getOwnerID(coupleID *uuid.UUID) uuid.UUID {
	if coupleID == nil {
		return studioOwnerID
	}
	return *coupleID
}

// logCleanupError logs a failure to delete unused files, which only wastes disk space.
func (s *Service) logCleanupError(ctx context.Context, err error) {
	if err != nil {
		s.Logger.ErrorContext(ctx, "unused shop image not deleted", "error", err)
	}
}
