package api

import (
	"context"

	"duvak/server/internal/albums"
	"duvak/server/internal/api/openapi"
	"duvak/server/internal/store"
)

func (s *Server) ListAlbumOptions(ctx context.Context, _ openapi.ListAlbumOptionsRequestObject) (openapi.ListAlbumOptionsResponseObject, error) {
	options, err := s.Albums.ListOptions(ctx, getIdentity(ctx).IsStaff())
	if err != nil {
		return nil, err
	}
	return openapi.ListAlbumOptions200JSONResponse{Items: convertAll(options, toAlbumOption)}, nil
}

func (s *Server) CreateAlbumOption(ctx context.Context, request openapi.CreateAlbumOptionRequestObject) (openapi.CreateAlbumOptionResponseObject, error) {
	option, err := s.Albums.CreateOption(ctx, toOptionInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateAlbumOption201JSONResponse(toAlbumOption(option)), nil
}

func (s *Server) UpdateAlbumOption(ctx context.Context, request openapi.UpdateAlbumOptionRequestObject) (openapi.UpdateAlbumOptionResponseObject, error) {
	option, err := s.Albums.UpdateOption(ctx, request.OptionID, toOptionInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateAlbumOption200JSONResponse(toAlbumOption(option)), nil
}

func (s *Server) GetAlbumDesign(ctx context.Context, request openapi.GetAlbumDesignRequestObject) (openapi.GetAlbumDesignResponseObject, error) {
	design, err := s.Albums.GetDesign(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.GetAlbumDesign200JSONResponse{Design: convertOptional(design, toAlbumDesign)}, nil
}

func (s *Server) SaveAlbumDesign(ctx context.Context, request openapi.SaveAlbumDesignRequestObject) (openapi.SaveAlbumDesignResponseObject, error) {
	design, err := s.Albums.SaveDesign(ctx, request.CoupleID, store.AlbumChoices{
		ModelID:      request.Body.ModelID,
		CoverColorID: request.Body.CoverColorID,
		CoverText:    request.Body.CoverText,
	})
	if err != nil {
		return nil, err
	}
	return openapi.SaveAlbumDesign200JSONResponse(toAlbumDesign(design)), nil
}

func (s *Server) SubmitAlbumDesign(ctx context.Context, request openapi.SubmitAlbumDesignRequestObject) (openapi.SubmitAlbumDesignResponseObject, error) {
	design, err := s.Albums.SubmitDesign(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.SubmitAlbumDesign200JSONResponse(toAlbumDesign(design)), nil
}

func (s *Server) AcceptAlbumDesign(ctx context.Context, request openapi.AcceptAlbumDesignRequestObject) (openapi.AcceptAlbumDesignResponseObject, error) {
	design, err := s.Albums.AcceptDesign(ctx, request.CoupleID, request.Body.Version)
	if err != nil {
		return nil, err
	}
	return openapi.AcceptAlbumDesign200JSONResponse(toAlbumDesign(design)), nil
}

func (s *Server) ReopenAlbumDesign(ctx context.Context, request openapi.ReopenAlbumDesignRequestObject) (openapi.ReopenAlbumDesignResponseObject, error) {
	design, err := s.Albums.ReopenDesign(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.ReopenAlbumDesign200JSONResponse(toAlbumDesign(design)), nil
}

func toOptionInput(body *openapi.AlbumOptionInput) albums.OptionInput {
	return albums.OptionInput{
		Kind:      store.AlbumOptionKind(body.Kind),
		Name:      body.Name,
		SwatchHex: getOrDefault(body.SwatchHex, ""),
		IsActive:  *body.Active, // validateRequest applied the schema default.
	}
}

func toAlbumOption(option store.AlbumOption) openapi.AlbumOption {
	return openapi.AlbumOption{
		ID:        option.ID,
		Kind:      openapi.AlbumOptionKind(option.Kind),
		Name:      option.Name,
		SwatchHex: option.SwatchHex,
		Active:    option.IsActive,
	}
}

func toAlbumDesign(design store.AlbumDesign) openapi.AlbumDesign {
	return openapi.AlbumDesign{
		ID:           design.ID,
		ModelID:      design.ModelID,
		CoverColorID: design.CoverColorID,
		Model:        toAlbumOption(design.Model),
		CoverColor:   toAlbumOption(design.CoverColor),
		CoverText:    design.CoverText,
		Status:       openapi.AlbumDesignStatus(design.Status),
		Version:      design.Version,
		UpdatedAt:    design.UpdatedAt,
	}
}
