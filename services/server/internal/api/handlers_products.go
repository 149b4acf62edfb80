package api

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/shop"
	"duvak/server/internal/store"
)

func (s *Server) ListProducts(ctx context.Context, _ openapi.ListProductsRequestObject) (openapi.ListProductsResponseObject, error) {
	products, err := s.Shop.ListProducts(ctx, getIdentity(ctx).IsStaff())
	if err != nil {
		return nil, err
	}
	return openapi.ListProducts200JSONResponse{Items: convertAll(products, toProduct)}, nil
}

func (s *Server) CreateProduct(ctx context.Context, request openapi.CreateProductRequestObject) (openapi.CreateProductResponseObject, error) {
	product, err := s.Shop.CreateProduct(ctx, getIdentity(ctx), toProductInput(*request.Body), request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateProduct201JSONResponse(toProduct(product)), nil
}

func (s *Server) UpdateProduct(ctx context.Context, request openapi.UpdateProductRequestObject) (openapi.UpdateProductResponseObject, error) {
	product, err := s.Shop.UpdateProduct(ctx, request.ProductID, toProductInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateProduct200JSONResponse(toProduct(product)), nil
}

func toProductInput(body openapi.ProductInput) shop.ProductInput {
	return shop.ProductInput{
		ProductDetails: store.ProductDetails{
			Kind:        string(body.Kind),
			Name:        body.Name,
			Description: getOrDefault(body.Description, ""),
			IsActive:    getOrDefault(body.Active, true),
		},
		ImageID: body.ImageID,
		Options: convertAll(body.Options, func(option openapi.ProductOptionInput) store.ProductOption {
			return store.ProductOption{ID: getOrDefault(option.ID, uuid.Nil), Label: option.Label, PriceMinor: option.PriceMinor}
		}),
	}
}

func toProduct(product store.Product) openapi.Product {
	return openapi.Product{
		ID:          product.ID,
		Kind:        openapi.ProductKind(product.Kind),
		Name:        product.Name,
		Description: omitZero(product.Description),
		Active:      product.IsActive,
		Image:       convertOptional(product.Image, toShopImageSummary),
		Options: convertAll(product.Options, func(option store.ProductOption) openapi.ProductOption {
			return openapi.ProductOption{ID: option.ID, Label: option.Label, PriceMinor: option.PriceMinor}
		}),
	}
}
