package api

import (
	"context"
	"fmt"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/store"
)

func (s *Server) ListPhotos(ctx context.Context, request openapi.ListPhotosRequestObject) (openapi.ListPhotosResponseObject, error) {
	params, isStaff := request.Params, getIdentity(ctx).IsStaff()
	page, err := s.Photos.ListPhotos(ctx, store.PhotoFilter{
		CoupleID:            request.CoupleID,
		BatchID:             params.BatchID,
		IsFavourite:         params.IsFavourite,
		IncludesUnpublished: isStaff && params.BatchID != nil,
	}, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListPhotos200JSONResponse{
		Items:      convertAll(page.Items, func(photo store.Photo) openapi.Photo { return toPhoto(photo, isStaff) }),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) DeletePhotos(ctx context.Context, request openapi.DeletePhotosRequestObject) (openapi.DeletePhotosResponseObject, error) {
	if err := s.Photos.DeletePhotos(ctx, request.CoupleID, request.Body.PhotoIds); err != nil {
		return nil, err
	}
	return openapi.DeletePhotos204Response{}, nil
}

func (s *Server) ReplacePhoto(ctx context.Context, request openapi.ReplacePhotoRequestObject) (openapi.ReplacePhotoResponseObject, error) {
	file, err := readFirstFile(request.Body)
	if err != nil {
		return nil, err
	}
	photo, err := s.Photos.ReplacePhoto(ctx, request.PhotoID, file.Content)
	if err != nil {
		return nil, err
	}
	return openapi.ReplacePhoto200JSONResponse(toPhoto(photo, true)), nil
}

func toPhotoSummary(photo store.PhotoSummary) openapi.PhotoSummary {
	return openapi.PhotoSummary{
		ID:          photo.ID,
		Width:       photo.Width,
		Height:      photo.Height,
		Placeholder: photo.Placeholder,
		ThumbURL:    buildImageURL(photo, "renditions/thumbnail"),
		PreviewURL:  buildImageURL(photo, "renditions/preview"),
	}
}

func toPhoto(photo store.Photo, isStaff bool) openapi.Photo {
	summary := toPhotoSummary(photo.PhotoSummary)
	converted := openapi.Photo{
		ID:          summary.ID,
		Width:       summary.Width,
		Height:      summary.Height,
		Placeholder: summary.Placeholder,
		ThumbURL:    summary.ThumbURL,
		PreviewURL:  summary.PreviewURL,
		FullURL:     buildImageURL(photo.PhotoSummary, "renditions/full"),
		Filename:    photo.Filename,
		CapturedAt:  photo.CapturedAt,
		Scene:       omitZero(photo.Scene),
		Version:     photo.Version,
		IsFavourite: photo.IsFavourite,
		UploadedAt:  photo.UploadedAt,
	}
	if isStaff {
		converted.OriginalURL = new(buildImageURL(photo.PhotoSummary, "original"))
	}
	return converted
}

func buildImageURL(photo store.PhotoSummary, subpath string) string {
	return fmt.Sprintf("/photos/%s/%s?v=%d", photo.ID, subpath, photo.Version)
}
