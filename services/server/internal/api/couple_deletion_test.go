package api_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/apitest"
)

func deleteCouple(server *apitest.Server, couple apitest.Couple) {
	server.Staff.Delete(couple.Path).RequireStatus(http.StatusNoContent)
}

func TestDeletedCoupleLeavesNoFileAndOtherCouplesKeepTheirs(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	couple.Get(server.PublishPhotos(couple, 2)[0].FullURL).RequireStatus(http.StatusOK)
	server.UploadPhotos(couple, server.NewJPEGs(1)...)
	uploadShopImage(couple, server.NewJPEGs(1)[0])
	otherCouple := server.CreateCouple()
	otherPhoto := server.PublishPhotos(otherCouple, 1)[0]

	deleteCouple(server, couple)

	assert.NoDirExists(t, filepath.Join(server.Settings.MediaDir, couple.ID.String()))
	assert.Equal(t, filesPerPhoto, server.CountMediaFiles())
	otherCouple.Get(otherPhoto.ThumbURL).RequireStatus(http.StatusOK)
}

func TestDeletedCouplesTokenAndPasswordAreRefusedAndItsSocketCloses(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	socket := server.StartInstance().Connect(couple.Client)

	deleteCouple(server, couple)

	couple.Get(couple.Path).RequireProblem(http.StatusUnauthorized, "unauthenticated")
	server.AttemptSignIn(couple.PhoneE164, couple.Password).RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	socket.RequireClose(closeUnauthenticated)
}

func TestDeletedCouplesIDNamesAndPhoneRemainInNoTable(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	couple := createOwnedRecords(t, server).owner
	setOrderStatus(server, listOrders(server.Staff, "/orders").Items[0], "cancelled")
	server.AttemptSignIn(couple.PhoneE164, "incorrect password").RequireStatus(http.StatusUnauthorized)

	deleteCouple(server, couple)

	// The deletion job holds the couple's id, so River's tables are excluded.
	var allRows string
	require.NoError(t, server.Store.Pool.QueryRow(t.Context(), `
		SELECT string_agg(table_to_xml(tablename::regclass, false, false, '')::text, '')
		FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'river%'`).Scan(&allRows))
	require.Contains(t, allRows, apitest.StaffPhone)
	for _, value := range []string{couple.ID.String(), couple.PhoneE164, "Elif", "Tunalı", "DSC_"} {
		assert.NotContains(t, allRows, value)
	}
}

func TestCoupleIsDeletableOnlyOnceItsOrderIsFinishedAndTheOrderRemains(t *testing.T) {
	t.Parallel()
	server, couple, product := startWithProduct(t)
	photo := server.PublishPhotos(couple, 1)[0]
	order := orderProduct(couple, product, apitest.JSON{"photoId": photo.ID})

	server.Staff.Delete(couple.Path).RequireProblem(http.StatusConflict, "order_unfinished")
	couple.Get(photo.ThumbURL).RequireStatus(http.StatusOK)

	setOrderStatus(server, order, "shipped")
	deleteCouple(server, couple)
	assert.Equal(t, order.TotalMinor, getOrder(server.Staff, order).TotalMinor)
}

func TestCoupleWithASubmittedSelectionIsDeletedOnce(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	submitFirstOfTwoPhotos(server, couple)

	deleteCouple(server, couple)

	server.Staff.Delete(couple.Path).RequireProblem(http.StatusNotFound, "not_found")
}

func TestCoupleDeletionUpdatesStaffListsLive(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	socket := server.StartInstance().Connect(server.Staff)

	deleteCouple(server, couple)

	assert.ElementsMatch(t, []string{"couple", "threads", "orders", "notifications"}, readEventTypes(t, server, socket))
}
