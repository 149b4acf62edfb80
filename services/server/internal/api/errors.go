package api

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/go-chi/chi/v5/middleware"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apperror"
	"duvak/server/internal/shop"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInternal:         http.StatusInternalServerError,
	apperror.KindMalformed:        http.StatusBadRequest,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindMethodNotAllowed: http.StatusMethodNotAllowed,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindInvalid:          http.StatusUnprocessableEntity,
	apperror.KindRateLimited:      http.StatusTooManyRequests,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

// writeError is the only mapping from an error to an HTTP response.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	coded, isCoded := errors.AsType[*apperror.Error](err)
	if !isCoded {
		coded = s.reportUnexpectedError(r.Context(), err)
	}

	status := statusByKind[coded.Kind]
	problem := openapi.Problem{
		Status: status,
		Title:  http.StatusText(status),
		Code:   openapi.ErrorCode(coded.Code),
		Detail: coded.Message,
	}
	if coded.Field != "" {
		problem.Field = &coded.Field
	}
	if len(coded.Filenames) > 0 {
		problem.Filenames = &coded.Filenames
	}
	if cartErr, hasCart := errors.AsType[*shop.CartError](err); hasCart {
		problem.Cart = new(toCart(cartErr.Cart))
	}
	if coded.RetryAfter > 0 {
		seconds := int(math.Ceil(coded.RetryAfter.Seconds()))
		problem.RetryAfterSeconds = &seconds
		w.Header().Set("Retry-After", strconv.Itoa(seconds))
	}

	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(problem); err != nil {
		s.Logger.DebugContext(r.Context(), "error response not delivered", "error", err)
	}
}

// writeDecodingError reports a parameter or body that the generated code could not decode.
func (s *Server) writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	s.writeError(w, r, apperror.New(apperror.KindMalformed, "malformed_request", "%v", err))
}

// reportUnexpectedError logs err and returns a replacement that reveals only the request id.
func (s *Server) reportUnexpectedError(ctx context.Context, err error) *apperror.Error {
	requestID := middleware.GetReqID(ctx)
	if ctx.Err() != nil {
		s.Logger.InfoContext(ctx, "request interrupted", "request_id", requestID, "error", err)
		return apperror.New(apperror.KindUnavailable, "service_unavailable",
			"request was cancelled or timed out: request_id=%s", requestID)
	}
	s.Logger.ErrorContext(ctx, "request failed", "request_id", requestID, "error", err)
	return apperror.New(apperror.KindInternal, "internal_error", "unexpected error: request_id=%s", requestID)
}
