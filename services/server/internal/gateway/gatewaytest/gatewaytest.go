// Package gatewaytest runs local HTTP servers for the tests of gateway clients.
package gatewaytest

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

const maxRequestCount = 10

// Request is a request that a Server received.
type Request struct {
	*http.Request
	Content string
}

// Server records requests and answers each in the same way.
type Server struct {
	URL      string
	Requests chan Request
}

// StartResponding starts a server that answers with status and body. A redirect points to itself.
func StartResponding(t *testing.T, status int, body string) Server {
	t.Helper()
	return startServer(t, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Location", "/redirected")
		w.WriteHeader(status)
		_, err := io.WriteString(w, body)
		assert.NoError(t, err)
	})
}

// StartUnresponsive starts a server that holds each request until its client disconnects.
func StartUnresponsive(t *testing.T) Server {
	t.Helper()
	return startServer(t, func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() })
}

func startServer(t *testing.T, respond http.HandlerFunc) Server {
	t.Helper()
	requests := make(chan Request, maxRequestCount)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		// A client that has timed out leaves a partial body, which is recorded as it is.
		content, _ := io.ReadAll(r.Body)
		requests <- Request{Request: r, Content: string(content)}
		respond(w, r)
	}))
	t.Cleanup(server.Close)
	return Server{URL: server.URL, Requests: requests}
}
