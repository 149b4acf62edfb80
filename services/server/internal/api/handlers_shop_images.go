package api

import (
	"context"
	"fmt"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/media"
	"duvak/server/internal/store"
)

func (s *Server) UploadProductImage(ctx context.Context, request openapi.UploadProductImageRequestObject) (openapi.UploadProductImageResponseObject, error) {
	image, err := s.uploadFirstFile(ctx, nil, request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.UploadProductImage201JSONResponse(toShopImageSummary(image)), nil
}

func (s *Server) UploadShopImage(ctx context.Context, request openapi.UploadShopImageRequestObject) (openapi.UploadShopImageResponseObject, error) {
	image, err := s.uploadFirstFile(ctx, &request.CoupleID, request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.UploadShopImage201JSONResponse(toShopImageSummary(image)), nil
}

func (s *Server) GetShopImageRendition(ctx context.Context, request openapi.GetShopImageRenditionRequestObject) (openapi.GetShopImageRenditionResponseObject, error) {
	file, err := s.Shop.OpenImage(ctx, getIdentity(ctx).Scope, request.ImageID, variantByRendition[openapi.Rendition(request.Rendition)])
	return imageResponse{file: file, request: getHTTPRequest(ctx)}, err
}

func (r imageResponse) VisitGetShopImageRenditionResponse(w http.ResponseWriter) error {
	return r.writeImage(w)
}

func (s *Server) uploadFirstFile(ctx context.Context, coupleID *uuid.UUID, body *multipart.Reader) (store.ShopImage, error) {
	file, err := readFirstFile(body)
	if err != nil {
		return store.ShopImage{}, err
	}
	return s.Shop.UploadImage(ctx, coupleID, file.Name, file.Content)
}

func toShopImageSummary(image store.ShopImage) openapi.PhotoSummary {
	return openapi.PhotoSummary{
		ID:          image.ID,
		Width:       image.Width,
		Height:      image.Height,
		Placeholder: image.Placeholder,
		ThumbURL:    buildShopImageURL(image, media.VariantThumbnail),
		PreviewURL:  buildShopImageURL(image, media.VariantPreview),
	}
}

// lineImage holds the response fields of a line's image. All are nil for a line without one.
type lineImage struct {
	summary *openapi.PhotoSummary
	source  *openapi.ImageSource
	fullURL *string
}

func toLineImage(image store.LineImage) lineImage {
	switch {
	case image.Photo != nil:
		return lineImage{
			summary: new(toPhotoSummary(*image.Photo)),
			source:  new(openapi.ImageSourceGallery),
			fullURL: new(buildImageURL(*image.Photo, "renditions/full")),
		}
	case image.Upload != nil:
		return lineImage{
			summary: new(toShopImageSummary(*image.Upload)),
			source:  new(openapi.ImageSourceUpload),
			fullURL: new(buildShopImageURL(*image.Upload, media.VariantFull)),
		}
	}
	return lineImage{}
}

func buildShopImageURL(image store.ShopImage, variant media.Variant) string {
	return fmt.Sprintf("/shop-images/%s/renditions/%s", image.ID, variant)
}
