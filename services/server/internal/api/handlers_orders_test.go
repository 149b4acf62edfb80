package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/store"
)

func TestEachStatusChangeIsDatedAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	order := orderProduct(couple, product, nil)
	server.Clock.Advance(time.Hour)

	setOrderStatus(server, order, "in_production")
	history := setOrderStatus(server, order, "in_production").StatusHistory

	require.Len(t, history, 2)
	assert.Equal(t, []openapi.OrderStatus{"placed", "in_production"}, []openapi.OrderStatus{history[0].Status, history[1].Status})
	assert.Equal(t, apitest.StartTime, history[0].ChangedAt.UTC())
	assert.Equal(t, apitest.StartTime.Add(time.Hour), history[1].ChangedAt.UTC())
	assert.Equal(t, []string{"order_status"}, couple.ListNotificationTypes())
}

func TestStatusMovesOnlyForwardAndStopsAtAFinalOne(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)

	for status, refusedStatuses := range map[string][]string{
		"confirmed":     {"placed"},
		"in_production": {"placed", "confirmed"},
		"shipped":       {"placed", "confirmed", "in_production", "cancelled"},
		"cancelled":     {"placed", "confirmed", "in_production", "shipped"},
	} {
		order := setOrderStatus(server, orderProduct(couple, product, nil), status)

		for _, refusedStatus := range refusedStatuses {
			putOrderStatus(server, order, refusedStatus).RequireProblem(http.StatusConflict, "order_status_not_allowed")
			assert.NotContains(t, order.NextStatuses, openapi.OrderStatus(refusedStatus))
		}
	}
}

func TestOrderListsAreNewestFirstAndFiltered(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	older := setOrderStatus(server, orderProduct(couple, product, nil), "confirmed")
	server.Clock.Advance(time.Minute)
	newer := orderProduct(server.CreateCouple(apitest.JSON{"partnerNames": []string{"Işıl", "Can"}}), product, nil)

	firstPage := listOrders(server.Staff, "/orders?limit=1")

	assert.Equal(t, []openapi.Order{newer}, firstPage.Items)
	assert.Equal(t, &[]string{"Işıl", "Can"}, firstPage.Items[0].PartnerNames)
	assert.Equal(t, []openapi.Order{older}, listOrders(server.Staff, "/orders?cursor="+*firstPage.NextCursor).Items)
	assert.Equal(t, []openapi.Order{older}, listOrders(server.Staff, "/orders?status=confirmed").Items)
	assert.Equal(t, []openapi.Order{older}, listOrders(couple.Client, couple.Path+"/orders").Items)
}

func TestStaffBadgeCountsPlacedOrders(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)

	orderProduct(couple, product, nil)
	setOrderStatus(server, orderProduct(couple, product, nil), "confirmed")

	assert.Equal(t, 1, getBadges(server.Staff).PlacedOrderCount)
	assert.Zero(t, getBadges(couple.Client).PlacedOrderCount)
}

func TestStaffGetEachLinesFilenameAndFullSizeImage(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	files := server.NewJPEGs(2)
	server.UploadPhotos(couple, files[0])
	addToCart(couple, product, apitest.JSON{"photoId": server.PublishBatch(couple)[0].ID})

	order := orderProduct(couple, product, apitest.JSON{"uploadId": uploadShopImage(couple, files[1]).ID})

	lines := getOrder(server.Staff, order).Lines
	require.Len(t, lines, 2)
	for index, line := range lines {
		assert.Equal(t, &files[index].Name, line.Filename)
		assert.Equal(t, files[index].Content, server.Staff.Get(*line.FullURL).Body)
	}
}

func TestPhotoCanBeDeletedOnlyOnceItsOrderIsFinished(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	photo := server.PublishPhotos(couple, 1)[0]
	order := orderProduct(couple, product, apitest.JSON{"photoId": photo.ID})

	err := deleteRow(t, server, "photos", photo.ID)
	assert.True(t, store.ViolatesConstraint(err, "order_line_images_kept_while_unfinished"), err)

	setOrderStatus(server, order, "shipped")
	require.NoError(t, deleteRow(t, server, "photos", photo.ID))
	line := getOrder(server.Staff, order).Lines[0]
	assert.Equal(t, &photo.Filename, line.Filename)
	assert.Nil(t, line.Image)
}

func TestUnfinishedOrderBlocksTheDeletionOfItsCouple(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	orderProduct(couple, product, nil)

	err := deleteRow(t, server, "couples", couple.ID)

	assert.True(t, store.ViolatesConstraint(err, "orders_couple_kept_while_unfinished"), err)
}

func TestFinishedOrderOutlivesItsCoupleWithoutPersonalData(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	upload := apitest.JSON{"uploadId": uploadShopImage(couple, server.NewJPEGs(1)[0]).ID}
	addToCart(couple, product, apitest.JSON{"photoId": server.PublishPhotos(couple, 1)[0].ID})
	expected := setOrderStatus(server, orderProduct(couple, product, upload), "shipped")
	addToCart(couple, product, upload)

	require.NoError(t, deleteRow(t, server, "couples", couple.ID))

	expected.CoupleID, expected.PartnerNames, expected.AddressSnapshot = nil, nil, nil
	for index := range expected.Lines {
		line := &expected.Lines[index]
		line.Filename, line.Image, line.ImageSource, line.FullURL = nil, nil, nil, nil
	}
	assert.Equal(t, expected, getOrder(server.Staff, expected))
	server.CreateCouple().Get("/orders/" + expected.ID.String()).RequireStatus(http.StatusNotFound)
}
