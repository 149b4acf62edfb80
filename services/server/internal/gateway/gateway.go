// Package gateway sends HTTP requests whose URL, headers and body can hold secrets.
package gateway

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const maxResponseBytes = 64 << 10

// client follows no redirect, which would pass the secrets to another URL.
var client = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Request is one call of a gateway.
type Request struct {
	Method string
	URL    string
	Header http.Header
	Body   string
	// Timeout covers the whole call, including the response body.
	Timeout time.Duration
}

// Send sends request once and returns the body of a 2xx response. An error holds at most the
// gateway's host and port, and nothing of the response but its status.
func Send(ctx context.Context, request Request) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, request.Timeout)
	defer cancel()
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, request.URL, strings.NewReader(request.Body))
	if err != nil {
		return nil, errors.New("method or URL is invalid")
	}
	httpRequest.Header = request.Header
	// On a reused connection, net/http repeats a GET that received no response.
	httpRequest.Close = true

	response, err := client.Do(httpRequest)
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		err = urlErr.Err // A url.Error quotes the URL.
	}
	if err != nil {
		return nil, fmt.Errorf("send request: timeout=%s: %w", request.Timeout, err)
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return nil, fmt.Errorf("unexpected response: status=%d", response.StatusCode)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("read response: timeout=%s: %w", request.Timeout, err)
	}
	return body, nil
}
