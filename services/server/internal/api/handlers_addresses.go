package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/shop"
	"duvak/server/internal/store"
)

func (s *Server) ListAddresses(ctx context.Context, request openapi.ListAddressesRequestObject) (openapi.ListAddressesResponseObject, error) {
	addresses, err := s.Shop.ListAddresses(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.ListAddresses200JSONResponse{Items: convertAll(addresses, toAddress)}, nil
}

func (s *Server) CreateAddress(ctx context.Context, request openapi.CreateAddressRequestObject) (openapi.CreateAddressResponseObject, error) {
	address, err := s.Shop.CreateAddress(ctx, getIdentity(ctx), toAddressInput(*request.Body), request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateAddress201JSONResponse(toAddress(address)), nil
}

func (s *Server) UpdateAddress(ctx context.Context, request openapi.UpdateAddressRequestObject) (openapi.UpdateAddressResponseObject, error) {
	address, err := s.Shop.UpdateAddress(ctx, *getIdentity(ctx).Scope.CoupleID, request.AddressID, toAddressInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateAddress200JSONResponse(toAddress(address)), nil
}

func (s *Server) SetDefaultAddress(ctx context.Context, request openapi.SetDefaultAddressRequestObject) (openapi.SetDefaultAddressResponseObject, error) {
	address, err := s.Shop.SetDefaultAddress(ctx, *getIdentity(ctx).Scope.CoupleID, request.AddressID)
	if err != nil {
		return nil, err
	}
	return openapi.SetDefaultAddress200JSONResponse(toAddress(address)), nil
}

func (s *Server) DeleteAddress(ctx context.Context, request openapi.DeleteAddressRequestObject) (openapi.DeleteAddressResponseObject, error) {
	if err := s.Shop.DeleteAddress(ctx, *getIdentity(ctx).Scope.CoupleID, request.AddressID); err != nil {
		return nil, err
	}
	return openapi.DeleteAddress204Response{}, nil
}

func toAddressInput(body openapi.AddressInput) shop.AddressInput {
	return shop.AddressInput{
		Recipient: body.Recipient, Phone: body.Phone, Line: body.Line, District: body.District,
		City: body.City, PostalCode: body.PostalCode, IsDefault: getOrDefault(body.IsDefault, false),
	}
}

func toAddress(address store.Address) openapi.Address {
	return openapi.Address{
		ID: address.ID, IsDefault: address.IsDefault, Recipient: address.Recipient, PhoneE164: address.PhoneE164,
		Line: address.Line, District: address.District, City: address.City, PostalCode: address.PostalCode,
	}
}

func toAddressDetails(details store.AddressDetails) openapi.AddressDetails {
	return openapi.AddressDetails{
		Recipient: details.Recipient, PhoneE164: details.PhoneE164,
		Line: details.Line, District: details.District, City: details.City, PostalCode: details.PostalCode,
	}
}
