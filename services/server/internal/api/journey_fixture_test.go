package api_test

import (
	"net/http"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

var (
	songInput = apitest.JSON{"title": "At Last", "artist": "Etta James"}
	linkInput = apitest.JSON{
		"kind": "film", "label": "Wedding film", "url": "https://example.com/film", "expiresAt": "2027-06-30",
	}
)

func createSong(couple apitest.Couple, overrides apitest.JSON) openapi.Song {
	return apitest.Decode[openapi.Song](couple.Post(couple.Path+"/songs", songInput.With(overrides)), http.StatusCreated)
}

func createLink(server *apitest.Server, couple apitest.Couple, overrides apitest.JSON) openapi.DeliveryLink {
	response := server.Staff.Post(couple.Path+"/delivery-links", linkInput.With(overrides))
	return apitest.Decode[openapi.DeliveryLink](response, http.StatusCreated)
}

func createAlbumOption(server *apitest.Server, kind, name string) openapi.AlbumOption {
	input := apitest.JSON{"kind": kind, "name": name, "swatchHex": "2F4A3C"}
	return apitest.Decode[openapi.AlbumOption](server.Staff.Post("/album-options", input), http.StatusCreated)
}

func createGuideNote(server *apitest.Server, title string) openapi.GuideNote {
	input := apitest.JSON{"title": title, "bodyMarkdown": "Bring **water**."}
	return apitest.Decode[openapi.GuideNote](server.Staff.Post("/guide-notes", input), http.StatusCreated)
}
