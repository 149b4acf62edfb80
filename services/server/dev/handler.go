package main

import (
	"encoding/json"
	"net/http"

	"github.com/go-chi/cors"

	"duvak/server/dev/fakes"
)

// newHandler adds to the API what only development needs: control of the fakes under /dev, an
// exported preview, and CORS for the preview that Metro serves.
func newHandler(api http.Handler, messageSender *fakes.MessageSender, previewDir string) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", api)

	mux.HandleFunc("GET /dev/messages", func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, messageSender.ListMessages())
	})
	mux.HandleFunc("PUT /dev/message-failure", func(http.ResponseWriter, *http.Request) {
		messageSender.SetFailing(true)
	})
	mux.HandleFunc("DELETE /dev/message-failure", func(http.ResponseWriter, *http.Request) {
		messageSender.SetFailing(false)
	})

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

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json")
	if err := json.NewEncoder(w).Encode(value); err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
	}
}
