package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func listNoteTitles(client *apitest.Client) (titles []string) {
	for _, note := range apitest.Decode[openapi.GuideNoteList](client.Get("/guide-notes"), http.StatusOK).Items {
		titles = append(titles, note.Title)
	}
	return titles
}

func putNoteOrder(server *apitest.Server, noteIDs ...uuid.UUID) *apitest.Response {
	return server.Staff.Put("/guide-notes/order", apitest.JSON{"noteIds": noteIDs})
}

func TestNewNoteFollowsTheReorderedNotes(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	light, rain := createGuideNote(server, "Light"), createGuideNote(server, "Rain")

	putNoteOrder(server, rain.ID, light.ID).RequireStatus(http.StatusOK)
	createGuideNote(server, "Family")

	assert.Equal(t, []string{"Rain", "Light", "Family"}, listNoteTitles(couple.Client))
}

func TestNoteOrderMustNameEveryNoteOnce(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	light, rain := createGuideNote(server, "Light"), createGuideNote(server, "Rain")

	for _, noteIDs := range [][]uuid.UUID{{rain.ID}, {rain.ID, rain.ID}, {rain.ID, light.ID, uuid.New()}} {
		putNoteOrder(server, noteIDs...).RequireProblem(http.StatusConflict, "guide_notes_changed")
	}

	assert.Equal(t, []string{"Light", "Rain"}, listNoteTitles(couple.Client))
}

func TestEditedNoteKeepsItsPosition(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	light, _ := createGuideNote(server, "Light"), createGuideNote(server, "Rain")

	server.Staff.Put("/guide-notes/"+light.ID.String(), apitest.JSON{"title": "Sunset", "bodyMarkdown": "Text"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Sunset", "Rain"}, listNoteTitles(couple.Client))
}

func TestDeletedNoteIsNotListed(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.Staff.Delete("/guide-notes/" + createGuideNote(server, "Light").ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listNoteTitles(couple.Client))
}
