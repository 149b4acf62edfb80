package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/store"
)

func (s *Server) ListScenes(ctx context.Context, request openapi.ListScenesRequestObject) (openapi.ListScenesResponseObject, error) {
	scenes, err := s.Photos.ListScenes(ctx, request.CoupleID, getIdentity(ctx).IsStaff())
	if err != nil {
		return nil, err
	}
	return openapi.ListScenes200JSONResponse{Items: convertAll(scenes, toScene)}, nil
}

func (s *Server) RenameScene(ctx context.Context, request openapi.RenameSceneRequestObject) (openapi.RenameSceneResponseObject, error) {
	scenes, err := s.Photos.RenameScene(ctx, request.CoupleID, request.Body.Name, request.Body.NewName)
	if err != nil {
		return nil, err
	}
	return openapi.RenameScene200JSONResponse{Items: convertAll(scenes, toScene)}, nil
}

func (s *Server) MovePhotos(ctx context.Context, request openapi.MovePhotosRequestObject) (openapi.MovePhotosResponseObject, error) {
	scenes, err := s.Photos.MovePhotos(ctx, request.CoupleID, request.Body.PhotoIds, getOrDefault(request.Body.Scene, ""))
	if err != nil {
		return nil, err
	}
	return openapi.MovePhotos200JSONResponse{Items: convertAll(scenes, toScene)}, nil
}

func toScene(scene store.Scene) openapi.Scene {
	return openapi.Scene{
		Name:                omitZero(scene.Name),
		PhotoCount:          scene.PhotoCount,
		PublishedPhotoCount: scene.PublishedPhotoCount,
	}
}
