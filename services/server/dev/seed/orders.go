package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/auth"
	"duvak/server/internal/shop"
	"duvak/server/internal/store"
)

const (
	statusChangeInterval = 30 * time.Hour
	// linePhotoCount is the number of a gallery's first photos that lines choose from.
	linePhotoCount = 16
)

type demoLine struct {
	productIndex, optionIndex, quantity int
	// photoIndex wraps around in a small gallery.
	photoIndex int
}

type demoOrder struct {
	hoursAgo int
	lines    []demoLine
	// statuses follow placed, one per statusChangeInterval.
	statuses []store.OrderStatus
}

// demoShopping describes a couple's use of the shop. Orders go to the first address.
type demoShopping struct {
	addresses []shop.AddressInput
	orders    []demoOrder
	cart      []demoLine
}

var (
	inProductionStatuses = []store.OrderStatus{store.OrderConfirmed, store.OrderInProduction}
	shippedStatuses      = []store.OrderStatus{store.OrderConfirmed, store.OrderInProduction, store.OrderShipped}

	elifShopping = demoShopping{
		addresses: []shop.AddressInput{
			{Recipient: "Elif Kaya", Phone: "0555 000 00 01", Line: "Caferağa Mah. Ihlamur Sok. No: 12 D: 4", District: "Kadıköy", City: "İstanbul", PostalCode: "34710"},
			{Recipient: "Nermin Kaya", Phone: "0555 000 00 11", Line: "Ayrancı Mah. Manolya Sok. No: 8 D: 2", District: "Çankaya", City: "Ankara", PostalCode: "06540"},
		},
		orders: []demoOrder{
			{14 * 24, []demoLine{{printsIndex, 0, 6, 6}, {printsIndex, 1, 2, 8}}, shippedStatuses},
			{6 * 24, []demoLine{{albumIndex, 0, 2, 2}}, inProductionStatuses},
		},
		cart: []demoLine{{canvasIndex, 0, 2, 4}, {printsIndex, 0, 4, 14}},
	}
	isilShopping = demoShopping{
		addresses: []shop.AddressInput{
			{Recipient: "Işıl Demir", Phone: "0555 000 00 02", Line: "Bostanlı Mah. Defne Sok. No: 21 D: 7", District: "Karşıyaka", City: "İzmir", PostalCode: "35590"},
		},
		orders: []demoOrder{
			{20 * 24, []demoLine{{canvasIndex, 0, 1, 1}}, []store.OrderStatus{store.OrderCancelled}},
			{3, []demoLine{{canvasIndex, 2, 1, 1}, {printsIndex, 1, 3, 4}}, nil},
		},
	}
	nazliShopping = demoShopping{
		addresses: []shop.AddressInput{
			{Recipient: "Ozan Çelik", Phone: "0555 000 00 07", Line: "İhsaniye Mah. Erguvan Sok. No: 5", District: "Nilüfer", City: "Bursa", PostalCode: "16130"},
		},
		orders: []demoOrder{{2 * 24, []demoLine{{albumIndex, 1, 1, 2}}, []store.OrderStatus{store.OrderConfirmed}}},
	}
)

func (s *seeder) seedShopping(ctx context.Context, buyer auth.Identity, demo demoShopping) error {
	var addressIDs []uuid.UUID
	for _, input := range demo.addresses {
		address, err := s.services.Shop.CreateAddress(ctx, buyer, input, nil)
		if err != nil {
			return err
		}
		addressIDs = append(addressIDs, address.ID)
	}
	for _, order := range demo.orders {
		if err := s.seedOrder(ctx, buyer, addressIDs[0], order); err != nil {
			return err
		}
	}
	_, err := s.fillCart(ctx, buyer, demo.cart)
	return err
}

func (s *seeder) seedOrder(ctx context.Context, buyer auth.Identity, addressID uuid.UUID, demo demoOrder) error {
	cart, err := s.fillCart(ctx, buyer, demo.lines)
	if err != nil {
		return err
	}
	s.clock.Set(s.now.Add(-time.Duration(demo.hoursAgo) * time.Hour))
	order, err := s.services.Shop.PlaceOrder(ctx, buyer, shop.OrderInput{AddressID: addressID, ExpectedTotalMinor: cart.TotalMinor}, nil)
	if err != nil {
		return err
	}
	for _, status := range demo.statuses {
		s.clock.Advance(statusChangeInterval)
		if _, err := s.services.Shop.SetOrderStatus(ctx, order.ID, status); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) fillCart(ctx context.Context, buyer auth.Identity, lines []demoLine) (cart shop.Cart, err error) {
	photoIDs, err := s.listFirstPhotoIDs(ctx, *buyer.Scope.CoupleID, linePhotoCount)
	if err != nil {
		return cart, err
	}
	for _, line := range lines {
		product := s.products[line.productIndex]
		choice := store.CartChoice{ProductID: product.ID, OptionID: product.Options[line.optionIndex].ID, Quantity: line.quantity}
		if len(photoIDs) > 0 {
			choice.PhotoID = &photoIDs[line.photoIndex%len(photoIDs)]
		}
		if cart, err = s.services.Shop.AddCartLine(ctx, buyer, choice, nil); err != nil {
			return cart, err
		}
	}
	return cart, nil
}
