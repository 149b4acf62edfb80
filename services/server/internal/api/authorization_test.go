package api_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api"
	"duvak/server/internal/apitest"
)

// anonymousRoutes repeats the document, so that opening a route to the public takes two edits.
// GET /events authenticates its first frame instead of its request.
var anonymousRoutes = []string{"GET /events", "GET /healthz", "GET /studio", "POST /auth/login"}

func TestEveryRouteEnforcesItsDeclaredRoles(t *testing.T) {
	t.Parallel()
	operations, err := api.LoadOperations()
	require.NoError(t, err)
	server := apitest.StartServer(t)
	fixture := createOwnedRecords(t, server)
	otherCouple := server.CreateCouple()
	clientByRole := map[string]*apitest.Client{"couple": fixture.owner.Client, "staff": server.Staff}

	walkErr := chi.Walk(server.App.Router, func(method, pattern string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		route := method + " " + pattern
		operation := operations[route]
		require.NotEmpty(t, operation.Roles, "%s declares no x-roles", route)
		if slices.Contains(operation.Roles, api.RoleAnonymous) {
			assert.Contains(t, anonymousRoutes, route)
			return nil
		}

		path := fixture.fillPattern(t, pattern)
		getStatus := func(client *apitest.Client) int {
			return client.SendJSON(method, path, getExampleBody(operation)).Status
		}
		assert.Equal(t, http.StatusUnauthorized, getStatus(server.Anonymous), "%s, anonymously", route)
		for role, client := range clientByRole {
			if !slices.Contains(operation.Roles, role) {
				assert.Equal(t, http.StatusForbidden, getStatus(client), "%s, as %s", route, role)
			}
		}
		if slices.Contains(operation.Roles, "couple") && hasOwnedParameter(pattern) {
			assert.Equal(t, http.StatusNotFound, getStatus(otherCouple.Client), "%s, as another couple", route)
			// This shows that the 404 above is caused by the caller and not by the fixture.
			// The owner's request can change or delete records, so it uses records of its own.
			disposable := createOwnedRecords(t, server)
			response := disposable.owner.SendJSON(method, disposable.fillPattern(t, pattern), getExampleBody(operation))
			assert.NotEqual(t, http.StatusNotFound, response.Status, "%s, as the owner", route)
		}
		return nil
	})
	require.NoError(t, walkErr)
}

// getExampleBody returns the example of the operation's JSON body, or nil if it has none.
func getExampleBody(operation api.Operation) any {
	requestBody := operation.Route.Operation.RequestBody
	if requestBody == nil || requestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return requestBody.Value.Content["application/json"].Schema.Value.Example
}

func hasOwnedParameter(pattern string) bool {
	return slices.ContainsFunc(strings.Split(pattern, "/"), func(segment string) bool {
		return strings.HasPrefix(segment, "{") && !slices.Contains(sharedParameters, segment)
	})
}
