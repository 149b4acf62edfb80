package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/shop"
	"duvak/server/internal/store"
)

func (s *Server) ListCoupleOrders(ctx context.Context, request openapi.ListCoupleOrdersRequestObject) (openapi.ListCoupleOrdersResponseObject, error) {
	filter := store.OrderFilter{CoupleID: &request.CoupleID}
	page, err := s.Shop.ListOrders(ctx, filter, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListCoupleOrders200JSONResponse(toOrderPage(page)), nil
}

func (s *Server) ListOrders(ctx context.Context, request openapi.ListOrdersRequestObject) (openapi.ListOrdersResponseObject, error) {
	filter := store.OrderFilter{Status: (*store.OrderStatus)(request.Params.Status)}
	page, err := s.Shop.ListOrders(ctx, filter, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListOrders200JSONResponse(toOrderPage(page)), nil
}

func (s *Server) PlaceOrder(ctx context.Context, request openapi.PlaceOrderRequestObject) (openapi.PlaceOrderResponseObject, error) {
	input := shop.OrderInput{AddressID: request.Body.AddressID, ExpectedTotalMinor: request.Body.ExpectedTotalMinor}
	order, err := s.Shop.PlaceOrder(ctx, getIdentity(ctx), input, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.PlaceOrder201JSONResponse(toOrder(order)), nil
}

func (s *Server) GetOrder(ctx context.Context, request openapi.GetOrderRequestObject) (openapi.GetOrderResponseObject, error) {
	order, err := s.Shop.GetOrder(ctx, getIdentity(ctx).Scope, request.OrderID)
	if err != nil {
		return nil, err
	}
	return openapi.GetOrder200JSONResponse(toOrder(order)), nil
}

func (s *Server) SetOrderStatus(ctx context.Context, request openapi.SetOrderStatusRequestObject) (openapi.SetOrderStatusResponseObject, error) {
	order, err := s.Shop.SetOrderStatus(ctx, request.OrderID, store.OrderStatus(request.Body.Status))
	if err != nil {
		return nil, err
	}
	return openapi.SetOrderStatus200JSONResponse(toOrder(order)), nil
}

func toOrderPage(page store.Page[store.Order]) openapi.OrderPage {
	return openapi.OrderPage{Items: convertAll(page.Items, toOrder), NextCursor: page.NextCursor}
}

func toOrder(order store.Order) openapi.Order {
	converted := openapi.Order{
		ID:              order.ID,
		Number:          order.Number,
		CoupleID:        order.CoupleID,
		Status:          toOrderStatus(order.Status),
		NextStatuses:    convertAll(shop.ListNextStatuses(order.Status), toOrderStatus),
		StatusHistory:   convertAll(order.StatusHistory, toOrderStatusEntry),
		Lines:           convertAll(order.Lines, toOrderLine),
		AddressSnapshot: convertOptional(order.Address, toAddressDetails),
		TotalMinor:      order.TotalMinor,
		Currency:        openapi.OrderCurrencyTRY,
		PlacedAt:        order.PlacedAt,
	}
	if order.CoupleID != nil {
		converted.PartnerNames = &order.PartnerNames
	}
	return converted
}

func toOrderStatus(status store.OrderStatus) openapi.OrderStatus {
	return openapi.OrderStatus(status)
}

func toOrderStatusEntry(entry store.OrderStatusEntry) openapi.OrderStatusEntry {
	return openapi.OrderStatusEntry{Status: toOrderStatus(entry.Status), ChangedAt: entry.ChangedAt}
}

func toOrderLine(line store.OrderLine) openapi.OrderLine {
	image := toLineImage(line.LineImage)
	return openapi.OrderLine{
		ID:             line.ID,
		ProductKind:    openapi.ProductKind(line.ProductKind),
		ProductName:    line.ProductName,
		OptionLabel:    line.OptionLabel,
		UnitPriceMinor: line.UnitPriceMinor,
		Quantity:       line.Quantity,
		Filename:       line.Filename,
		Image:          image.summary,
		ImageSource:    image.source,
		FullURL:        image.fullURL,
	}
}
