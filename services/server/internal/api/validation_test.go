package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/apitest"
)

func TestJSONBodyOver256KBIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.AttemptSignIn(apitest.StaffPhone, strings.Repeat("x", 256<<10)).
		RequireProblem(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestMalformedJSONIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.Anonymous.Send(http.MethodPost, "/auth/login", nil, strings.NewReader(`{"phone":`)).
		RequireProblem(http.StatusBadRequest, "malformed_request")
}

func TestValidationErrorOmitsTheRejectedValue(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	response := server.AttemptSignIn(apitest.StaffPhone, strings.Repeat("secret", 40))

	response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
	assert.NotContains(t, string(response.Body), "secret")
}

func TestPageSizeOver1000IsRefusedWithTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	problem := server.Staff.Get("/couples?limit=1001").RequireProblem(http.StatusUnprocessableEntity, "validation_failed")

	assert.Contains(t, problem.Detail, "1000")
}

func TestInvalidCursorIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.Staff.Get("/couples?cursor=abc").RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
}

func TestUnknownPathIsAProblemResponse(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.Staff.Get("/unknown").RequireProblem(http.StatusNotFound, "not_found")
}
