package api_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func TestStudioDetailsArePublic(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	actual := apitest.Decode[openapi.Studio](server.Anonymous.Get("/studio"), http.StatusOK)

	assert.Equal(t, "Test Studio", actual.Name)
	assert.Equal(t, "+902125550102", actual.PhoneE164)
	assert.Equal(t, "Europe/Istanbul", actual.TimeZone)
}

func TestTodayIsTheDateInTheStudioTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Clock.Set(time.Date(2027, time.June, 11, 21, 30, 0, 0, time.UTC))

	actual := apitest.Decode[openapi.Studio](server.Anonymous.Get("/studio"), http.StatusOK)

	assert.Equal(t, "2027-06-12", actual.Today.String())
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
