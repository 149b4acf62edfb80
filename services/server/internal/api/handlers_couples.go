package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/couples"
	"duvak/server/internal/store"
)

func (s *Server) ListCouples(ctx context.Context, request openapi.ListCouplesRequestObject) (openapi.ListCouplesResponseObject, error) {
	params := request.Params
	page, err := s.Couples.ListCouples(ctx, getOrDefault(params.Search, ""), params.HasPendingActions,
		toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListCouples200JSONResponse{
		Items:      convertAll(page.Items, s.toCouple),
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
	return openapi.CreateCouple201JSONResponse(s.toCoupleWithCredentials(credentials)), nil
}

func (s *Server) GetCouple(ctx context.Context, request openapi.GetCoupleRequestObject) (openapi.GetCoupleResponseObject, error) {
	couple, err := s.Couples.GetCouple(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	if !getIdentity(ctx).IsStaff() {
		couple.OpenBatch = nil
	}
	return openapi.GetCouple200JSONResponse(s.toCouple(couple)), nil
}

func (s *Server) UpdateCouple(ctx context.Context, request openapi.UpdateCoupleRequestObject) (openapi.UpdateCoupleResponseObject, error) {
	couple, err := s.Couples.UpdateCouple(ctx, request.CoupleID, couples.Input{
		PartnerNames:   request.Body.PartnerNames,
		Phone:          request.Body.Phone,
		WeddingDate:    request.Body.WeddingDate.Time,
		FavouriteLimit: request.Body.FavouriteLimit,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCouple200JSONResponse(s.toCouple(couple)), nil
}

func (s *Server) DeleteCouple(ctx context.Context, request openapi.DeleteCoupleRequestObject) (openapi.DeleteCoupleResponseObject, error) {
	if err := s.Couples.DeleteCouple(ctx, request.CoupleID); err != nil {
		return nil, err
	}
	return openapi.DeleteCouple204Response{}, nil
}

func (s *Server) SetStage(ctx context.Context, request openapi.SetStageRequestObject) (openapi.SetStageResponseObject, error) {
	couple, err := s.Couples.SetStage(ctx, request.CoupleID, store.Stage(request.Body.Stage),
		getOrDefault(request.Body.IsRollbackConfirmed, false))
	if err != nil {
		return nil, err
	}
	return openapi.SetStage200JSONResponse(s.toCouple(couple)), nil
}

func (s *Server) SetCover(ctx context.Context, request openapi.SetCoverRequestObject) (openapi.SetCoverResponseObject, error) {
	couple, err := s.Couples.SetCover(ctx, request.CoupleID, request.Body.PhotoID)
	if err != nil {
		return nil, err
	}
	return openapi.SetCover200JSONResponse(s.toCouple(couple)), nil
}

func (s *Server) ResetCredentials(ctx context.Context, request openapi.ResetCredentialsRequestObject) (openapi.ResetCredentialsResponseObject, error) {
	credentials, err := s.Couples.ResetCredentials(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.ResetCredentials201JSONResponse(s.toCoupleWithCredentials(credentials)), nil
}

func (s *Server) toCouple(couple store.Couple) openapi.Couple {
	deliveryStatus := openapi.DeliveryStatusFailed
	if couple.AreCredentialsSent {
		deliveryStatus = openapi.DeliveryStatusSent
	}
	return openapi.Couple{
		ID:                        couple.ID,
		PartnerNames:              couple.PartnerNames,
		PhoneE164:                 couple.PhoneE164,
		WeddingDate:               toDate(couple.WeddingDate),
		Stage:                     openapi.Stage(couple.Stage),
		Timeline:                  s.toTimeline(couple),
		PendingActions:            convertAll(couple.PendingActions, toPendingAction),
		AlbumDesignStatus:         (*openapi.AlbumDesignStatus)(couple.AlbumDesignStatus),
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

func (s *Server) toCoupleWithCredentials(credentials couples.Credentials) openapi.CoupleWithCredentials {
	couple := s.toCouple(credentials.Couple)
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

func (s *Server) toTimeline(couple store.Couple) []openapi.TimelineEntry {
	var timeline []openapi.TimelineEntry
	for _, stage := range store.Stages {
		if reachedAt, isReached := couple.ReachedAtByStage[stage]; isReached {
			timeline = append(timeline, openapi.TimelineEntry{
				Stage: openapi.Stage(stage), ReachedOn: s.toStudioDate(reachedAt),
			})
		}
	}
	return timeline
}

func toPendingAction(action string) openapi.PendingAction {
	return openapi.PendingAction(action)
}
