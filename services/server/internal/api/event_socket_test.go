package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/store"
)

const closeUnauthenticated = 4401

func TestFirstFrameWithoutAValidTokenClosesTheSocket(t *testing.T) {
	t.Parallel()
	instance := apitest.StartServer(t).StartInstance()

	for frame, expectedCode := range map[string]int{
		`{"token": "invalid"}`:    closeUnauthenticated,
		`{}`:                      closeUnauthenticated,
		`not JSON`:                closeUnauthenticated,
		strings.Repeat("x", 3000): websocket.CloseMessageTooBig,
	} {
		socket := instance.Dial()
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(frame)))

		socket.RequireClose(expectedCode)
	}
}

func TestEventsRouteRefusesAPlainRequest(t *testing.T) {
	t.Parallel()
	apitest.StartServer(t).Staff.Get("/events").RequireProblem(http.StatusBadRequest, "malformed_request")
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	instance := server.StartInstance()
	socket, partnerSocket := instance.Connect(couple.Client), instance.Connect(signInSecondPhone(server, couple))

	couple.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	socket.RequireClose(closeUnauthenticated)
	createGuideNote(server, "Timing")
	assert.Equal(t, openapi.LiveEventTypeGuideNotes, partnerSocket.ReadEvent().Type)
}

func TestExpiredSessionIsClosedInsteadOfReceivingAnEvent(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	socket := server.StartInstance().Connect(couple.Client)

	server.Clock.Advance(30 * 24 * time.Hour)
	_, err := server.App.Services.GuideNotes.CreateNote(t.Context(), store.GuideNoteDetails{Title: "Timing"})

	require.NoError(t, err)
	socket.RequireClose(closeUnauthenticated)
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	instance := server.StartInstance()
	socket := instance.Connect(server.Staff)

	instance.Stop()

	socket.RequireClose(websocket.CloseTryAgainLater)
}

func TestLostListenerConnectionMakesClientsReconnectAndRecovers(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	instance := server.StartInstance()
	socket := instance.Connect(server.Staff)

	_, err := server.Store.Pool.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN events%'`)

	require.NoError(t, err)
	socket.RequireClose(websocket.CloseTryAgainLater)
	socket = instance.Connect(server.Staff)
	createGuideNote(server, "Timing")
	assert.Equal(t, openapi.LiveEventTypeGuideNotes, socket.ReadEvent().Type)
}
