package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func listLinks(client *apitest.Client, couple apitest.Couple) []openapi.DeliveryLink {
	return apitest.Decode[openapi.DeliveryLinkList](client.Get(couple.Path+"/delivery-links"), http.StatusOK).Items
}

func getLinkPath(link openapi.DeliveryLink) string {
	return "/delivery-links/" + link.ID.String()
}

func TestHiddenLinkIsListedOnlyForStaff(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	link := createLink(server, couple, nil)

	assert.Empty(t, listLinks(couple.Client, couple))
	assert.Empty(t, couple.ListNotificationTypes())
	assert.Equal(t, []openapi.DeliveryLink{link}, listLinks(server.Staff, couple))
}

func TestRepeatedLinkPublicationNotifiesOnce(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	path := getLinkPath(createLink(server, couple, nil))

	apitest.SendConcurrently(4, func(int) *apitest.Response { return server.Staff.Post(path+"/publish", nil) })

	assert.Equal(t, []string{"links_open"}, couple.ListNotificationTypes())
	assert.Equal(t, new(29), listLinks(couple.Client, couple)[0].DaysRemaining)
}

func TestLinkIsOpenThroughItsLastDayInTheStudioTimeZone(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	createLink(server, couple, apitest.JSON{"state": "open", "expiresAt": "2027-06-30"})

	server.Clock.Set(time.Date(2027, time.June, 30, 20, 59, 59, 0, time.UTC))
	lastOpen := listLinks(couple.Client, couple)[0]
	server.Clock.Advance(time.Second)

	assert.Equal(t, openapi.DeliveryLinkStateOpen, lastOpen.State)
	assert.Equal(t, new(0), lastOpen.DaysRemaining)
	assert.Equal(t, openapi.DeliveryLinkStateExpired, listLinks(couple.Client, couple)[0].State)
}

func TestExpiredLinkHasAURLOnlyForStaff(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	path := getLinkPath(createLink(server, couple, apitest.JSON{"state": "open"}))

	server.Staff.Post(path+"/expire", nil).RequireStatus(http.StatusOK)

	assert.Nil(t, listLinks(couple.Client, couple)[0].URL)
	assert.Equal(t, new("https://example.com/film"), listLinks(server.Staff, couple)[0].URL)
}

func TestEditingTheLabelKeepsALinkExpired(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	path := getLinkPath(createLink(server, couple, apitest.JSON{"state": "open"}))
	expired := apitest.Decode[openapi.DeliveryLink](server.Staff.Post(path+"/expire", nil), http.StatusOK)

	server.Staff.Put(path, linkInput.With(apitest.JSON{"label": "Film", "expiresAt": expired.ExpiresAt})).RequireStatus(http.StatusOK)

	actual := listLinks(couple.Client, couple)[0]
	assert.Equal(t, "Film", actual.Label)
	assert.Equal(t, openapi.DeliveryLinkStateExpired, actual.State)
}

func TestExtensionOpensAnExpiredLinkAndNotifies(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	path := getLinkPath(createLink(server, couple, apitest.JSON{"state": "open", "expiresAt": "2027-05-31"}))
	require.NoError(t, server.App.Services.DeliveryLinks.RunExpiryJob(t.Context(), nil))

	server.Staff.Post(path+"/extend", apitest.JSON{"expiresAt": "2027-06-08"}).RequireStatus(http.StatusOK)

	assert.Equal(t, new(7), listLinks(couple.Client, couple)[0].DaysRemaining)
	assert.Equal(t, []string{"links_open"}, couple.ListNotificationTypes())
}

func TestPastDateIsRefusedForPublicationAndExtension(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	path := getLinkPath(createLink(server, couple, apitest.JSON{"expiresAt": "2027-05-31"}))

	server.Staff.Post(path+"/publish", nil).RequireProblem(http.StatusUnprocessableEntity, "expiry_in_past")
	server.Staff.Post(path+"/extend", apitest.JSON{"expiresAt": "2027-05-31"}).RequireProblem(http.StatusUnprocessableEntity, "expiry_in_past")
}

func TestHiddenLinkCannotExpire(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.Staff.Post(getLinkPath(createLink(server, couple, nil))+"/expire", nil).RequireProblem(http.StatusConflict, "link_not_published")
}

func TestDeletedLinkIsNotListed(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.Staff.Delete(getLinkPath(createLink(server, couple, nil))).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listLinks(server.Staff, couple))
}

func TestDeliveryURLMustBeHTTPS(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	response := server.Staff.Post(couple.Path+"/delivery-links", linkInput.With(apitest.JSON{"url": "http://example.com"}))

	assert.Equal(t, new("url"), response.RequireProblem(http.StatusUnprocessableEntity, "link_not_https").Field)
}

func TestExpiryJobMarksOnlyPublishedLinksPastTheirDate(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	past := createLink(server, couple, apitest.JSON{"state": "open", "expiresAt": "2027-05-31"})
	createLink(server, couple, apitest.JSON{"state": "open", "expiresAt": "2027-06-01"})
	createLink(server, couple, apitest.JSON{"expiresAt": "2027-05-31"})

	require.NoError(t, server.App.Services.DeliveryLinks.RunExpiryJob(t.Context(), nil))

	records, err := server.Store.ListDeliveryLinks(t.Context(), couple.ID, true)
	require.NoError(t, err)
	require.Len(t, records, 3)
	for _, record := range records {
		assert.Equal(t, record.ID == past.ID, record.IsMarkedExpired)
	}
}
