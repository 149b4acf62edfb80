package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/photos"
	"duvak/server/internal/store"
)

func (s *Server) OpenPhotoBatch(ctx context.Context, request openapi.OpenPhotoBatchRequestObject) (openapi.OpenPhotoBatchResponseObject, error) {
	batch, err := s.Photos.OpenBatch(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.OpenPhotoBatch201JSONResponse(toPhotoBatch(batch)), nil
}

func (s *Server) UploadPhotos(ctx context.Context, request openapi.UploadPhotosRequestObject) (openapi.UploadPhotosResponseObject, error) {
	scene := normalizeText(getOrDefault(request.Params.Scene, ""))
	results, err := s.Photos.UploadPhotos(ctx, request.BatchID, scene, iterateFiles(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UploadPhotos200JSONResponse{Results: convertAll(results, toUploadResult)}, nil
}

func (s *Server) PublishPhotoBatch(ctx context.Context, request openapi.PublishPhotoBatchRequestObject) (openapi.PublishPhotoBatchResponseObject, error) {
	batch, err := s.Photos.PublishBatch(ctx, request.BatchID)
	if err != nil {
		return nil, err
	}
	return openapi.PublishPhotoBatch200JSONResponse(toPhotoBatch(batch)), nil
}

func (s *Server) DiscardPhotoBatch(ctx context.Context, request openapi.DiscardPhotoBatchRequestObject) (openapi.DiscardPhotoBatchResponseObject, error) {
	if err := s.Photos.DiscardBatch(ctx, request.BatchID); err != nil {
		return nil, err
	}
	return openapi.DiscardPhotoBatch204Response{}, nil
}

func toPhotoBatch(batch store.PhotoBatchSummary) openapi.PhotoBatch {
	return openapi.PhotoBatch{ID: batch.ID, PhotoCount: batch.PhotoCount}
}

func toUploadResult(result photos.UploadResult) openapi.UploadResult {
	return openapi.UploadResult{
		Filename:     result.Filename,
		UploadStatus: openapi.UploadStatus(result.Status),
		PhotoID:      omitZero(result.PhotoID),
		ErrorCode:    omitZero(openapi.ErrorCode(result.ErrorCode)),
	}
}
