package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/store"
)

func (s *Server) GetSelection(ctx context.Context, request openapi.GetSelectionRequestObject) (openapi.GetSelectionResponseObject, error) {
	selection, err := s.Photos.GetSelection(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.GetSelection200JSONResponse(toSelection(selection)), nil
}

func (s *Server) SetFavourite(ctx context.Context, request openapi.SetFavouriteRequestObject) (openapi.SetFavouriteResponseObject, error) {
	coupleID := *getIdentity(ctx).Scope.CoupleID
	selection, err := s.Photos.SetFavourite(ctx, coupleID, request.PhotoID, request.Body.IsFavourite)
	if err != nil {
		return nil, err
	}
	return openapi.SetFavourite200JSONResponse(toSelection(selection)), nil
}

func (s *Server) SubmitSelection(ctx context.Context, request openapi.SubmitSelectionRequestObject) (openapi.SubmitSelectionResponseObject, error) {
	selection, err := s.Photos.SubmitSelection(ctx, request.CoupleID, request.Body.Version)
	if err != nil {
		return nil, err
	}
	return openapi.SubmitSelection200JSONResponse(toSelection(selection)), nil
}

func (s *Server) ReopenSelection(ctx context.Context, request openapi.ReopenSelectionRequestObject) (openapi.ReopenSelectionResponseObject, error) {
	selection, err := s.Photos.ReopenSelection(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.ReopenSelection200JSONResponse(toSelection(selection)), nil
}

func toSelection(selection store.Selection) openapi.Selection {
	return openapi.Selection{
		Status:            openapi.SelectionStatus(selection.Status),
		FavouriteCount:    len(selection.FavouritePhotoIDs),
		FavouriteLimit:    selection.FavouriteLimit,
		FavouritePhotoIds: selection.FavouritePhotoIDs,
		Version:           selection.Version,
		SubmittedAt:       selection.SubmittedAt,
	}
}
