package api

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/media"
)

var variantByRendition = map[openapi.Rendition]media.Variant{
	openapi.RenditionThumbnail: media.VariantThumbnail,
	openapi.RenditionPreview:   media.VariantPreview,
	openapi.RenditionFull:      media.VariantFull,
}

func (s *Server) GetPhotoRendition(ctx context.Context, request openapi.GetPhotoRenditionRequestObject) (openapi.GetPhotoRenditionResponseObject, error) {
	return s.openImage(ctx, request.PhotoID, variantByRendition[openapi.Rendition(request.Rendition)])
}

func (s *Server) GetPhotoOriginal(ctx context.Context, request openapi.GetPhotoOriginalRequestObject) (openapi.GetPhotoOriginalResponseObject, error) {
	return s.openImage(ctx, request.PhotoID, media.VariantOriginal)
}

func (s *Server) openImage(ctx context.Context, photoID uuid.UUID, variant media.Variant) (imageResponse, error) {
	file, err := s.Photos.OpenImage(ctx, getIdentity(ctx).Scope, photoID, variant)
	return imageResponse{file: file, request: getHTTPRequest(ctx)}, err
}

// imageResponse replaces the generated responses, which do not support Range requests.
type imageResponse struct {
	file    *media.File
	request *http.Request
}

func (r imageResponse) VisitGetPhotoRenditionResponse(w http.ResponseWriter) error {
	return r.writeImage(w)
}

func (r imageResponse) VisitGetPhotoOriginalResponse(w http.ResponseWriter) error {
	return r.writeImage(w)
}

func (r imageResponse) writeImage(w http.ResponseWriter) error {
	defer func() { _ = r.file.Close() }() // The file is read-only.
	info, err := r.file.Stat()
	if err != nil {
		return fmt.Errorf("stat image: %w", err)
	}
	w.Header().Set("Content-Type", r.file.ContentType)
	// The URL changes with the image. Vary separates accounts that share a device.
	w.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	w.Header().Add("Vary", "Authorization")
	http.ServeContent(w, r.request, "", info.ModTime(), r.file)
	return nil
}
