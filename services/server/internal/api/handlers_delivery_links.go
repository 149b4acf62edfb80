package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/deliverylinks"
	"duvak/server/internal/store"
)

func (s *Server) ListDeliveryLinks(ctx context.Context, request openapi.ListDeliveryLinksRequestObject) (openapi.ListDeliveryLinksResponseObject, error) {
	links, err := s.DeliveryLinks.ListLinks(ctx, request.CoupleID, getIdentity(ctx).IsStaff())
	if err != nil {
		return nil, err
	}
	return openapi.ListDeliveryLinks200JSONResponse{Items: convertAll(links, toDeliveryLink)}, nil
}

func (s *Server) CreateDeliveryLink(ctx context.Context, request openapi.CreateDeliveryLinkRequestObject) (openapi.CreateDeliveryLinkResponseObject, error) {
	body := request.Body
	isPublished := *body.State == openapi.DeliveryLinkInputStateOpen // validateRequest applied the schema default.
	link, err := s.DeliveryLinks.CreateLink(ctx, request.CoupleID,
		toLinkDetails(body.Kind, body.Label, body.URL, body.ExpiresAt), isPublished)
	if err != nil {
		return nil, err
	}
	return openapi.CreateDeliveryLink201JSONResponse(toDeliveryLink(link)), nil
}

func (s *Server) UpdateDeliveryLink(ctx context.Context, request openapi.UpdateDeliveryLinkRequestObject) (openapi.UpdateDeliveryLinkResponseObject, error) {
	body := request.Body
	link, err := s.DeliveryLinks.UpdateLink(ctx, request.LinkID,
		toLinkDetails(body.Kind, body.Label, body.URL, body.ExpiresAt))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateDeliveryLink200JSONResponse(toDeliveryLink(link)), nil
}

func (s *Server) PublishDeliveryLink(ctx context.Context, request openapi.PublishDeliveryLinkRequestObject) (openapi.PublishDeliveryLinkResponseObject, error) {
	link, err := s.DeliveryLinks.PublishLink(ctx, request.LinkID)
	if err != nil {
		return nil, err
	}
	return openapi.PublishDeliveryLink200JSONResponse(toDeliveryLink(link)), nil
}

func (s *Server) ExtendDeliveryLink(ctx context.Context, request openapi.ExtendDeliveryLinkRequestObject) (openapi.ExtendDeliveryLinkResponseObject, error) {
	link, err := s.DeliveryLinks.ExtendLink(ctx, request.LinkID, request.Body.ExpiresAt.Time)
	if err != nil {
		return nil, err
	}
	return openapi.ExtendDeliveryLink200JSONResponse(toDeliveryLink(link)), nil
}

func (s *Server) ExpireDeliveryLink(ctx context.Context, request openapi.ExpireDeliveryLinkRequestObject) (openapi.ExpireDeliveryLinkResponseObject, error) {
	link, err := s.DeliveryLinks.ExpireLink(ctx, request.LinkID)
	if err != nil {
		return nil, err
	}
	return openapi.ExpireDeliveryLink200JSONResponse(toDeliveryLink(link)), nil
}

func (s *Server) DeleteDeliveryLink(ctx context.Context, request openapi.DeleteDeliveryLinkRequestObject) (openapi.DeleteDeliveryLinkResponseObject, error) {
	if err := s.DeliveryLinks.DeleteLink(ctx, request.LinkID); err != nil {
		return nil, err
	}
	return openapi.DeleteDeliveryLink204Response{}, nil
}

func toLinkDetails(kind openapi.DeliveryLinkKind, label, url string, expiresAt *types.Date) store.DeliveryLinkDetails {
	details := store.DeliveryLinkDetails{Kind: string(kind), Label: label, URL: url}
	if expiresAt != nil {
		details.ExpiresAt = &expiresAt.Time
	}
	return details
}

func toDeliveryLink(link deliverylinks.Link) openapi.DeliveryLink {
	return openapi.DeliveryLink{
		ID:            link.ID,
		Kind:          openapi.DeliveryLinkKind(link.Kind),
		Label:         link.Label,
		URL:           omitZero(link.URL),
		State:         openapi.DeliveryLinkState(link.State),
		PublishedAt:   link.PublishedAt,
		ExpiresAt:     convertOptional(link.ExpiresAt, toDate),
		DaysRemaining: link.DaysRemaining,
	}
}
