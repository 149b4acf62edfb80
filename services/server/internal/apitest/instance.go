package apitest

import (
	"context"
	"net"
	"sync"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout only bounds a failing test.
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// Instance is another server on the database of a Server. It runs jobs and serves event sockets.
type Instance struct {
	Address string
	// Stop shuts the instance down and waits for it. It is also called when the test ends.
	Stop   func()
	server *Server
}

// StartInstance starts an instance that shares the server's database, clock and fakes.
func (s *Server) StartInstance() *Instance {
	s.t.Helper()
	instanceApp := s.newApp()
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)

	ctx, cancel := context.WithCancel(s.t.Context())
	serveResult := make(chan error, 1)
	go func() { serveResult <- instanceApp.Serve(ctx, listener, instanceApp.Router) }()
	stop := sync.OnceFunc(func() {
		cancel()
		require.NoError(s.t, <-serveResult)
	})
	s.t.Cleanup(stop)
	return &Instance{Address: listener.Addr().String(), Stop: stop, server: s}
}

// WaitUntil polls query, which selects one boolean, until it is true.
func (s *Server) WaitUntil(query string) {
	s.t.Helper()
	ctx, cancel := context.WithTimeout(s.t.Context(), waitTimeout)
	defer cancel()
	for range time.Tick(pollInterval) {
		var isTrue bool
		require.NoError(s.t, s.Store.Pool.QueryRow(ctx, query).Scan(&isTrue), query)
		if isTrue {
			return
		}
	}
}
