package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/events"
	"duvak/server/internal/store"
)

// In these tests requests go to the apitest.Server and sockets to an Instance, so every event
// crosses from one instance to another.

// readEventTypes returns the types that socket has received so far. It finds their end by
// publishing a marker, since events arrive in commit order.
func readEventTypes(t *testing.T, server *apitest.Server, socket apitest.Socket) (types []string) {
	t.Helper()
	markerID := uuid.New()
	require.NoError(t, server.Store.RunInTransaction(t.Context(), func(tx *store.Tx) error {
		return events.Publish(t.Context(), tx, events.Subject{RefID: &markerID}, events.TypeGuideNotes)
	}))
	for {
		event := socket.ReadEvent()
		if isMarker := event.Type == openapi.LiveEventTypeGuideNotes && event.RefID != nil; !isMarker {
			types = append(types, string(event.Type))
		} else if *event.RefID == markerID {
			return types
		}
	}
}

func TestReplyOnOneInstanceReachesAClientOfAnother(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	thread := createThread(couple, nil)
	socket := server.StartInstance().Connect(couple.Client)

	sendReply(server.Staff, thread, "Done.")

	assert.Equal(t, openapi.LiveEvent{Type: "threads", CoupleID: &couple.ID, RefID: &thread.ID}, socket.ReadEvent())
	assert.Equal(t, openapi.LiveEvent{Type: "notifications"}, socket.ReadEvent())
}

func TestBothPhonesSeeEachOthersHearts(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	gallery, instance := server.PublishPhotos(couple, 2), server.StartInstance()
	phones := []*apitest.Client{couple.Client, signInSecondPhone(server, couple)}

	for index, phone := range phones {
		partner := phones[1-index]
		socket := instance.Connect(partner)

		phone.PutFavourite(gallery[index], true).RequireStatus(http.StatusOK)

		assert.Contains(t, readEventTypes(t, server, socket), "selection")
		selection := apitest.Decode[openapi.Selection](partner.Get(couple.Path+"/selection"), http.StatusOK)
		assert.Contains(t, selection.FavouritePhotoIds, gallery[index].ID)
	}
}

func TestCoupleReceivesNoEventOfAnotherCouple(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	socket := server.StartInstance().Connect(server.CreateCouple().Client)

	couple.PutFavourite(server.PublishPhotos(couple, 1)[0], true).RequireStatus(http.StatusOK)
	sendReply(server.Staff, createThread(couple, nil), "Done.")
	createSong(couple, nil)
	createLink(server, couple, apitest.JSON{"state": "open"})

	assert.Empty(t, readEventTypes(t, server, socket))
}

func TestOnlyStaffLearnOfHiddenLinksAndUnpublishedPhotos(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	instance := server.StartInstance()
	coupleSocket, staffSocket := instance.Connect(couple.Client), instance.Connect(server.Staff)

	server.Staff.Delete("/delivery-links/" + createLink(server, couple, nil).ID.String()).RequireStatus(http.StatusNoContent)
	server.UploadPhotos(couple, server.NewJPEGs(1)...)
	server.Staff.Delete(server.OpenBatch(couple).Path).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"delivery_links", "delivery_links", "couple", "couple", "couple"}, readEventTypes(t, server, staffSocket))
	assert.Empty(t, readEventTypes(t, server, coupleSocket))
}

func TestEachChangePublishesTheDataThatItAffects(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	socket := server.StartInstance().Connect(couple.Client)
	assertEvents := func(expected ...string) {
		t.Helper()
		assert.ElementsMatch(t, expected, readEventTypes(t, server, socket))
	}

	createSong(couple, nil)
	assertEvents("songs")
	server.Staff.Put(couple.Path+"/stage", apitest.JSON{"stage": "editing"})
	assertEvents("couple", "songs", "notifications")
	server.Staff.Put(couple.Path, server.NewCoupleInput().With(apitest.JSON{"favouriteLimit": 5}))
	assertEvents("couple", "selection")
	photo := server.PublishPhotos(couple, 1)[0]
	assertEvents("photos", "couple", "notifications")
	server.Staff.Put(couple.Path+"/cover", apitest.JSON{"photoId": photo.ID})
	assertEvents("couple")
	model, colour := createAlbumOption(server, "model", "Linen"), createAlbumOption(server, "color", "Forest")
	assertEvents("album_options", "album_options")
	couple.Put(couple.Path+"/album-design", apitest.JSON{"modelId": model.ID, "coverColorId": colour.ID, "coverText": "E & M"})
	assertEvents("album_design", "couple")
	createGuideNote(server, "Timing")
	assertEvents("guide_notes")
	createLink(server, couple, apitest.JSON{"state": "open"})
	assertEvents("delivery_links", "notifications")
	closeThread(server, createThread(couple, nil))
	assertEvents("threads", "threads")
	couple.Post("/notifications/read", nil)
	assertEvents("notifications")
}

func TestRefusedChangePublishesNothing(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	socket := server.StartInstance().Connect(couple.Client)

	input := threadInput.With(apitest.JSON{"photoIds": []uuid.UUID{uuid.New()}})
	couple.Post(couple.Path+"/threads", input).RequireStatus(http.StatusNotFound)

	assert.Empty(t, readEventTypes(t, server, socket))
}

func TestReadingAThreadAgainPublishesNothing(t *testing.T) {
	t.Parallel()
	server, couple, threads := startWithReplies(t)
	socket := server.StartInstance().Connect(couple.Client)
	markThreadRead(couple.Client, threads[0])
	require.ElementsMatch(t, []string{"threads", "notifications"}, readEventTypes(t, server, socket))

	markThreadRead(couple.Client, threads[0])

	assert.Empty(t, readEventTypes(t, server, socket))
}
