package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/store"
)

func (s *Server) RegisterDevice(ctx context.Context, request openapi.RegisterDeviceRequestObject) (openapi.RegisterDeviceResponseObject, error) {
	err := s.Notifications.RegisterDevice(ctx, store.Device{
		SessionID:       getIdentity(ctx).SessionID,
		Token:           request.Body.Token,
		Platform:        string(request.Body.Platform),
		Language:        string(request.Body.Language),
		IsNotifyEnabled: request.Body.NotifyEnabled,
	})
	if err != nil {
		return nil, err
	}
	return openapi.RegisterDevice204Response{}, nil
}

func (s *Server) UnregisterDevice(ctx context.Context, _ openapi.UnregisterDeviceRequestObject) (openapi.UnregisterDeviceResponseObject, error) {
	if err := s.Notifications.UnregisterDevice(ctx, getIdentity(ctx).SessionID); err != nil {
		return nil, err
	}
	return openapi.UnregisterDevice204Response{}, nil
}
