package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/shop"
	"duvak/server/internal/store"
)

func (s *Server) GetCart(ctx context.Context, request openapi.GetCartRequestObject) (openapi.GetCartResponseObject, error) {
	cart, err := s.Shop.GetCart(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.GetCart200JSONResponse(toCart(cart)), nil
}

func (s *Server) AddCartLine(ctx context.Context, request openapi.AddCartLineRequestObject) (openapi.AddCartLineResponseObject, error) {
	body := request.Body
	cart, err := s.Shop.AddCartLine(ctx, getIdentity(ctx), store.CartChoice{
		ProductID: body.ProductID, OptionID: body.OptionID, Quantity: body.Quantity,
		PhotoID: body.PhotoID, UploadID: body.UploadID,
	}, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.AddCartLine201JSONResponse(toCart(cart)), nil
}

func (s *Server) SetCartLineQuantity(ctx context.Context, request openapi.SetCartLineQuantityRequestObject) (openapi.SetCartLineQuantityResponseObject, error) {
	cart, err := s.Shop.SetCartLineQuantity(ctx, *getIdentity(ctx).Scope.CoupleID, request.LineID, request.Body.Quantity)
	if err != nil {
		return nil, err
	}
	return openapi.SetCartLineQuantity200JSONResponse(toCart(cart)), nil
}

func (s *Server) DeleteCartLine(ctx context.Context, request openapi.DeleteCartLineRequestObject) (openapi.DeleteCartLineResponseObject, error) {
	cart, err := s.Shop.DeleteCartLine(ctx, *getIdentity(ctx).Scope.CoupleID, request.LineID)
	if err != nil {
		return nil, err
	}
	return openapi.DeleteCartLine200JSONResponse(toCart(cart)), nil
}

func toCart(cart shop.Cart) openapi.Cart {
	return openapi.Cart{Lines: convertAll(cart.Lines, toCartLine), TotalMinor: cart.TotalMinor}
}

func toCartLine(line store.CartLine) openapi.CartLine {
	image := toLineImage(line.LineImage)
	return openapi.CartLine{
		ID:             line.ID,
		ProductID:      line.ProductID,
		ProductKind:    openapi.ProductKind(line.ProductKind),
		ProductName:    line.ProductName,
		ProductImage:   convertOptional(line.ProductImage, toShopImageSummary),
		OptionID:       line.OptionID,
		OptionLabel:    line.OptionLabel,
		UnitPriceMinor: line.UnitPriceMinor,
		Quantity:       line.Quantity,
		Image:          image.summary,
		ImageSource:    image.source,
		IsAvailable:    line.IsAvailable,
	}
}
