package apitest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
}

// RequireProblem fails the test unless the response is the expected error, and returns it.
func (r *Response) RequireProblem(expectedStatus int, expectedCode string) openapi.Problem {
	r.t.Helper()
	problem := Decode[openapi.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, string(problem.Code), problem.Detail)
	return problem
}

// Decode fails the test unless response has expectedStatus, and returns its JSON body.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// SendConcurrently calls send requestCount times at once and counts the responses by status.
func SendConcurrently(requestCount int, send func(index int) *Response) map[int]int {
	var waitGroup sync.WaitGroup
	statuses := make([]int, requestCount)
	for index := range requestCount {
		waitGroup.Go(func() { statuses[index] = send(index).Status })
	}
	waitGroup.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
