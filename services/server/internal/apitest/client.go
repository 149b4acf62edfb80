package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api"
)

// JSON is a request body.
type JSON map[string]any

// With returns a copy of the body with the fields of overrides replaced.
func (body JSON) With(overrides JSON) JSON {
	merged := maps.Clone(body)
	maps.Copy(merged, overrides)
	return merged
}

// Client calls the API as one session. It validates every response against the OpenAPI document.
type Client struct {
	Token  string
	server *Server
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request with body as JSON.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request with body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.Send(method, path, nil, nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(encodedBody))
}

// Send sends a request with any headers and body.
func (c *Client) Send(method, path string, header http.Header, body io.Reader) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	maps.Copy(request.Header, header)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	c.validateResponse(request, response)
	return response
}

func (c *Client) validateResponse(request *http.Request, response *Response) {
	t := c.server.t
	t.Helper()
	operations, err := api.LoadOperations()
	require.NoError(t, err)
	pattern := c.server.App.Router.Find(chi.NewRouteContext(), request.Method, request.URL.Path)
	operation, isRouted := operations[request.Method+" "+pattern]
	if !isRouted {
		return
	}

	err = openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: operation.Route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !json.Valid(response.Body)},
	})
	require.NoError(t, err, "response of %s %s violates the OpenAPI document", request.Method, pattern)
}
