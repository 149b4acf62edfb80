package seed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/store"
)

const (
	uploadDaysAfterWedding    = 7
	selectionDaysAfterWedding = 9
)

// demoGallery describes a couple's photos and selection.
type demoGallery struct {
	// startFraction is the position of the first photo among the sources. Different positions give
	// different covers.
	startFraction float64
	maxPhotoCount int
	// Every favouriteInterval-th photo is a favourite, up to maxFavouriteCount of them.
	favouriteInterval int
	maxFavouriteCount int
	isSubmitted       bool
}

func (s *seeder) seedGallery(ctx context.Context, coupleID uuid.UUID, weddingDate time.Time, gallery demoGallery) error {
	service := s.services.Photos
	sources := s.scheduleSources(weddingDate)[int(gallery.startFraction*float64(len(s.photoSources))):]
	sources = sources[:min(len(sources), gallery.maxPhotoCount)]

	s.clock.Set(weddingDate.AddDate(0, 0, uploadDaysAfterWedding))
	batch, err := service.OpenBatch(ctx, coupleID)
	if err != nil {
		return err
	}
	photoIDs, err := uploadPhotos(ctx, service, batch.ID, sources)
	if err != nil {
		return err
	}
	if _, err := service.PublishBatch(ctx, batch.ID); err != nil {
		return err
	}
	// Only a drawn scene is a cover. None of those is rejected, so photoIDs has the same indexes.
	if index := slices.IndexFunc(sources, func(source photoSource) bool { return source.isCover }); index >= 0 {
		if _, err := s.services.Couples.SetCover(ctx, coupleID, photoIDs[index]); err != nil {
			return err
		}
	}

	s.clock.Set(weddingDate.AddDate(0, 0, selectionDaysAfterWedding))
	var selection store.Selection
	for index := 0; index < len(photoIDs) && len(selection.FavouritePhotoIDs) < gallery.maxFavouriteCount; index += gallery.favouriteInterval {
		if selection, err = service.SetFavourite(ctx, coupleID, photoIDs[index], true); err != nil {
			return err
		}
	}
	if gallery.isSubmitted && len(photoIDs) > 0 {
		_, err = service.SubmitSelection(ctx, coupleID, selection.Version)
	}
	return err
}
