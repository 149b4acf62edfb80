package api

import (
	"context"

	"duvak/server/internal/api/openapi"
)

func (s *Server) CreateSession(ctx context.Context, request openapi.CreateSessionRequestObject) (openapi.CreateSessionResponseObject, error) {
	session, err := s.Auth.SignIn(ctx, request.Body.Phone, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return openapi.CreateSession200JSONResponse{
		Token:     session.Token,
		ExpiresAt: session.ExpiresAt,
		Account: openapi.Account{
			ID:        session.Account.ID,
			Role:      openapi.Role(session.Account.Role),
			Username:  session.Account.PhoneE164,
			CoupleID:  session.Account.CoupleID,
			StaffName: session.Account.StaffName,
		},
	}, nil
}

func (s *Server) DeleteSession(ctx context.Context, _ openapi.DeleteSessionRequestObject) (openapi.DeleteSessionResponseObject, error) {
	if err := s.Auth.SignOut(ctx, getIdentity(ctx).SessionID); err != nil {
		return nil, err
	}
	return openapi.DeleteSession204Response{}, nil
}

func (s *Server) ChangePassword(ctx context.Context, request openapi.ChangePasswordRequestObject) (openapi.ChangePasswordResponseObject, error) {
	if err := s.Auth.ChangePassword(ctx, getIdentity(ctx), request.Body.CurrentPassword, request.Body.NewPassword); err != nil {
		return nil, err
	}
	return openapi.ChangePassword204Response{}, nil
}
