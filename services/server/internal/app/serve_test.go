package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/apitest"
)

// closeSignalListener closes its channel when the server stops accepting connections.
type closeSignalListener struct {
	net.Listener
	closed chan struct{}
}

func (l closeSignalListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestShutdownCompletesARunningRequest(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	tcpListener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := closeSignalListener{Listener: tcpListener, closed: make(chan struct{})}
	serveCtx, startShutdown := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		startShutdown()
		<-listener.closed
		w.WriteHeader(http.StatusNoContent)
	})
	serveResult := make(chan error)
	go func() { serveResult <- server.App.Serve(serveCtx, listener, handler) }()

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResult)
}
