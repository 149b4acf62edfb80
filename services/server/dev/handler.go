package main

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"

	"github.com/go-chi/cors"
	"github.com/google/uuid"

	"duvak/server/dev/fakes"
	"duvak/server/dev/seed"
	"duvak/server/internal/app"
	"duvak/server/internal/photos"
)

// newHandler adds to the API what only development needs: the fakes and test data under /dev,
// an exported preview, and CORS for the preview that Metro serves.
func newHandler(server *app.App, messageSender *fakes.MessageSender, pushSender *fakes.PushSender, previewDir string) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", server.Router)

	mux.HandleFunc("GET /dev/messages", func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, messageSender.ListMessages())
	})
	mux.HandleFunc("GET /dev/pushes", func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, pushSender.ListPushes())
	})
	mux.HandleFunc("PUT /dev/message-failure", func(http.ResponseWriter, *http.Request) {
		messageSender.SetFailing(true)
	})
	mux.HandleFunc("DELETE /dev/message-failure", func(http.ResponseWriter, *http.Request) {
		messageSender.SetFailing(false)
	})
	mux.HandleFunc("POST /dev/couples/{coupleId}/photos", newGeneratePhotosHandler(server.Services.Photos))

	if previewDir != "" {
		files := http.FileServer(http.Dir(previewDir))
		for _, pattern := range []string{"GET /{$}", "GET /_expo/", "GET /assets/"} {
			mux.Handle(pattern, files)
		}
	}

	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		MaxAge:         3600,
	})(mux)
}

// newGeneratePhotosHandler publishes as many generated photos as the count parameter names.
func newGeneratePhotosHandler(service *photos.Service) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		coupleID, err := uuid.Parse(r.PathValue("coupleId"))
		if err != nil {
			http.Error(w, "coupleId is not a UUID", http.StatusBadRequest)
			return
		}
		photoCount, err := strconv.Atoi(r.URL.Query().Get("count"))
		if err != nil || photoCount < 1 || photoCount > photos.MaxPhotosPerCouple {
			http.Error(w, fmt.Sprintf("count is not from 1 to %d", photos.MaxPhotosPerCouple), http.StatusBadRequest)
			return
		}
		if err := seed.GeneratePhotos(r.Context(), service, coupleID, photoCount); err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		w.WriteHeader(http.StatusNoContent)
	}
}

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json")
	if err := json.NewEncoder(w).Encode(value); err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
	}
}
