package api

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"duvak/server/api"
)

const (
	defaultTimeout = 30 * time.Second
	// errorWriteTimeout leaves time to send the error of a request that reached its timeout.
	errorWriteTimeout = 5 * time.Second
)

// Operation is one route with the rules that the OpenAPI document declares for it.
type Operation struct {
	Route *routers.Route
	// Roles is the value of x-roles. An operation without roles refuses every caller.
	Roles   []string
	Timeout time.Duration
}

// Operations maps a method and a route pattern, such as "GET /couples/{coupleId}", to its rules.
type Operations map[string]Operation

// LoadOperations parses the embedded OpenAPI document, once per process.
var LoadOperations = sync.OnceValues(func() (Operations, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	operations := Operations{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[method+" "+path] = newOperation(&routers.Route{
				Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			})
		}
	}
	return operations, nil
})

func newOperation(route *routers.Route) Operation {
	operation := Operation{Route: route, Timeout: defaultTimeout}
	roles, _ := route.Operation.Extensions["x-roles"].([]any)
	for _, role := range roles {
		operation.Roles = append(operation.Roles, fmt.Sprint(role))
	}
	if seconds, ok := route.Operation.Extensions["x-timeout-seconds"].(float64); ok {
		operation.Timeout = time.Duration(seconds) * time.Second
	}
	return operation
}

// enforceOperation applies the matched operation's timeout, roles and input schemas, in that order.
func (s *Server) enforceOperation(operations Operations) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			operation := operations[r.Method+" "+chi.RouteContext(r.Context()).RoutePattern()]

			ctx, cancel := context.WithTimeout(r.Context(), operation.Timeout)
			defer cancel()
			if err := setConnectionDeadlines(w, operation.Timeout); err != nil {
				s.writeError(w, r, err)
				return
			}

			r, err := s.authorizeRequest(r.WithContext(ctx), operation)
			if err == nil {
				err = validateRequest(w, r, operation)
			}
			if err != nil {
				s.writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

// setConnectionDeadlines bounds reads and writes, which a context deadline does not interrupt.
func setConnectionDeadlines(w http.ResponseWriter, timeout time.Duration) error {
	controller := http.NewResponseController(w)
	deadline := time.Now().Add(timeout)
	return errors.Join(
		controller.SetReadDeadline(deadline),
		controller.SetWriteDeadline(deadline.Add(errorWriteTimeout)),
	)
}
