package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/couples"
	"duvak/server/internal/store"
)

func (s *Server) ListCouples(ctx context.Context, request openapi.ListCouplesRequestObject) (openapi.ListCouplesResponseObject, error) {
	params := request.Params
	page, err := s.Couples.ListCouples(ctx, getOrDefault(params.Search, ""), toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListCouples200JSONResponse{
		Items:      convertAll(page.Items, toCouple),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) CreateCouple(ctx context.Context, request openapi.CreateCoupleRequestObject) (openapi.CreateCoupleResponseObject, error) {
	credentials, err := s.Couples.CreateCouple(ctx, couples.Input{
		PartnerNames:   request.Body.PartnerNames,
		Phone:          request.Body.Phone,
		WeddingDate:    request.Body.WeddingDate.Time,
		FavouriteLimit: *request.Body.FavouriteLimit, // validateRequest applied the schema default.
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateCouple201JSONResponse(toCoupleWithCredentials(credentials)), nil
}

func (s *Server) GetCouple(ctx context.Context, request openapi.GetCoupleRequestObject) (openapi.GetCoupleResponseObject, error) {
	couple, err := s.Couples.GetCouple(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	if !getIdentity(ctx).IsStaff() {
		couple.OpenBatch = nil
	}
	return openapi.GetCouple200JSONResponse(toCouple(couple)), nil
}

func (s *Server) ResetCredentials(ctx context.Context, request openapi.ResetCredentialsRequestObject) (openapi.ResetCredentialsResponseObject, error) {
	credentials, err := s.Couples.ResetCredentials(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.ResetCredentials201JSONResponse(toCoupleWithCredentials(credentials)), nil
}

func toCouple(couple store.Couple) openapi.Couple {
	deliveryStatus := openapi.DeliveryStatusFailed
	if couple.AreCredentialsSent {
		deliveryStatus = openapi.DeliveryStatusSent
	}
	return openapi.Couple{
		ID:                        couple.ID,
		PartnerNames:              couple.PartnerNames,
		PhoneE164:                 couple.PhoneE164,
		WeddingDate:               types.Date{Time: couple.WeddingDate},
		Stage:                     openapi.Stage(couple.Stage),
		FavouriteLimit:            couple.FavouriteLimit,
		SelectionStatus:           openapi.SelectionStatus(couple.SelectionStatus),
		FavouriteCount:            couple.FavouriteCount,
		PhotoCount:                couple.PhotoCount,
		CoverPhoto:                convertOptional(couple.CoverPhoto, toPhotoSummary),
		OpenBatch:                 convertOptional(couple.OpenBatch, toPhotoBatch),
		CredentialsDeliveryStatus: deliveryStatus,
		CredentialsIssuedAt:       couple.PasswordIssuedAt,
		HasSignedIn:               couple.HasSignedIn,
		CreatedAt:                 couple.CreatedAt,
	}
}

func toCoupleWithCredentials(credentials couples.Credentials) openapi.CoupleWithCredentials {
	couple := toCouple(credentials.Couple)
	return openapi.CoupleWithCredentials{
		Couple: couple,
		Credentials: openapi.Credentials{
			Username:       couple.PhoneE164,
			Password:       credentials.Password,
			DeliveryStatus: couple.CredentialsDeliveryStatus,
			MessageText:    credentials.MessageText,
		},
	}
}
