package api_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func TestStudioDetailsArePublic(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	actual := apitest.Decode[openapi.Studio](server.Anonymous.Get("/studio"), http.StatusOK)

	assert.Equal(t, openapi.Studio{Name: "Test Studio", PhoneE164: "+902125550102", TimeZone: "Europe/Istanbul"}, actual)
}

func TestHealthCheckPassesOnAWorkingServer(t *testing.T) {
	t.Parallel()
	apitest.StartServer(t).Anonymous.Get("/healthz").RequireStatus(http.StatusOK)
}

func TestHealthCheckFailsWithoutTheMediaDirectory(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	require.NoError(t, os.RemoveAll(server.Settings.MediaDir))

	server.Anonymous.Get("/healthz").RequireProblem(http.StatusServiceUnavailable, "service_unavailable")
}

func TestHealthCheckFailsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Store.Close()

	server.Anonymous.Get("/healthz").RequireProblem(http.StatusServiceUnavailable, "service_unavailable")
}
