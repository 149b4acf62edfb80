package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func listSongs(client *apitest.Client, couple apitest.Couple) openapi.SongList {
	return apitest.Decode[openapi.SongList](client.Get(couple.Path+"/songs"), http.StatusOK)
}

func TestConcurrentRequestsCannotCreateAFourthSong(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	statuses := apitest.SendConcurrently(8, func(int) *apitest.Response { return couple.Post(couple.Path+"/songs", songInput) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusConflict: 5}, statuses)
	couple.Post(couple.Path+"/songs", songInput).RequireProblem(http.StatusConflict, "song_limit_reached")
	assert.Len(t, listSongs(server.Staff, couple).Items, 3)
}

func TestDeletingASongFreesTheLastPosition(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	first, second, third := createSong(couple, nil), createSong(couple, nil), createSong(couple, nil)

	couple.Delete("/songs/" + first.ID.String()).RequireStatus(http.StatusNoContent)
	added := createSong(couple, nil)

	second.Order, third.Order = 1, 2
	assert.Equal(t, []openapi.Song{second, third, added}, listSongs(couple.Client, couple).Items)
}

func TestSongLinkIsTakenFromShareText(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	song := createSong(couple, apitest.JSON{"link": "Dinle: HTTPS://example.com/track?si=1"})

	assert.Equal(t, new("https://example.com/track?si=1"), song.Link)
}

func TestEditWithAnEmptyLinkRemovesIt(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	song := createSong(couple, apitest.JSON{"link": "example.com/track"})

	couple.Put("/songs/"+song.ID.String(), songInput.With(apitest.JSON{"title": "Gülümse", "link": " "})).RequireStatus(http.StatusOK)

	song.Title, song.Link = "Gülümse", nil
	assert.Equal(t, []openapi.Song{song}, listSongs(couple.Client, couple).Items)
}

func TestSongsAreLockedFromEditingOn(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	songPath := "/songs/" + createSong(couple, nil).ID.String()

	moveOnNextDay(server, couple, "editing")

	assert.True(t, listSongs(couple.Client, couple).IsLocked)
	couple.Post(couple.Path+"/songs", songInput).RequireProblem(http.StatusConflict, "songs_locked")
	couple.Put(songPath, songInput).RequireProblem(http.StatusConflict, "songs_locked")
	couple.Delete(songPath).RequireProblem(http.StatusConflict, "songs_locked")
}

func TestRollbackUnlocksSongs(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	moveOnNextDay(server, couple, "editing")

	moveOnNextDay(server, couple, "shot")

	assert.Equal(t, 1, createSong(couple, nil).Order)
}
