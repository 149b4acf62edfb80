package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apperror"
)

func (s *Server) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	if err := s.CheckHealth(ctx); err != nil {
		s.Logger.ErrorContext(ctx, "health check failed", "error", err)
		return nil, apperror.New(apperror.KindUnavailable, "service_unavailable",
			"the database or the media directory is not usable")
	}
	return openapi.GetHealth200Response{}, nil
}

func (s *Server) GetStudio(context.Context, openapi.GetStudioRequestObject) (openapi.GetStudioResponseObject, error) {
	return openapi.GetStudio200JSONResponse{
		Name:      s.Studio.Name,
		PhoneE164: s.Studio.PhoneE164,
		TimeZone:  s.Studio.TimeZone.String(),
		Today:     s.toStudioDate(s.Clock.Now()),
	}, nil
}
