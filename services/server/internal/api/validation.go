package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"
	"golang.org/x/text/unicode/norm"

	"duvak/server/internal/apperror"
)

const maxJSONBodyBytes = 256 << 10

// validateRequest normalizes a JSON body, applies schema defaults, and checks the parameters and
// the body against the operation's schemas. Other bodies are left unread, for streaming.
func validateRequest(w http.ResponseWriter, r *http.Request, operation Operation) error {
	requestBody := operation.Route.Operation.RequestBody
	hasJSONBody := requestBody != nil && requestBody.Value.Content["application/json"] != nil
	if hasJSONBody {
		if err := normalizeJSONBody(w, r); err != nil {
			return err
		}
	}

	pathParams := map[string]string{}
	for _, name := range chi.RouteContext(r.Context()).URLParams.Keys {
		pathParams[name] = chi.URLParam(r, name)
	}
	input := &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParams,
		Route:      operation.Route,
		Options:    &openapi3filter.Options{},
	}
	// openapi3filter.ValidateRequest is not used: its security step reads any body into memory.
	for _, parameter := range operation.Route.Operation.Parameters {
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
			return convertValidationError(err)
		}
	}
	if hasJSONBody {
		if err := openapi3filter.ValidateRequestBody(r.Context(), input, requestBody.Value); err != nil {
			return convertValidationError(err)
		}
	}
	return nil
}

func normalizeJSONBody(w http.ResponseWriter, r *http.Request) error {
	decoder := json.NewDecoder(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes))
	decoder.UseNumber()
	var body any
	err := decoder.Decode(&body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.New(apperror.KindTooLarge, "body_too_large",
			"JSON body exceeds the limit of %d bytes", maxJSONBodyBytes)
	}
	if err != nil {
		return apperror.New(apperror.KindMalformed, "malformed_request", "body is not valid JSON: %v", err)
	}

	normalizedBody, err := json.Marshal(normalizeStrings(body))
	if err != nil {
		return fmt.Errorf("encode normalized body: %w", err)
	}
	r.Header.Set("Content-Type", "application/json")
	r.Body = io.NopCloser(bytes.NewReader(normalizedBody))
	return nil
}

func normalizeStrings(value any) any {
	switch typed := value.(type) {
	case string:
		return normalizeText(typed)
	case []any:
		for index, element := range typed {
			typed[index] = normalizeStrings(element)
		}
	case map[string]any:
		for key, element := range typed {
			typed[key] = normalizeStrings(element)
		}
	}
	return value
}

// normalizeText trims text and converts it to NFC. It drops NUL and replaces invalid UTF-8, which
// PostgreSQL cannot store.
func normalizeText(text string) string {
	storableText := strings.ToValidUTF8(strings.ReplaceAll(text, "\x00", ""), "\uFFFD")
	return norm.NFC.String(strings.TrimSpace(storableText))
}

// convertValidationError omits the rejected value, which can be a password.
func convertValidationError(err error) error {
	field, reason := "", "value has the wrong type"
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field, reason = strings.Join(schemaErr.JSONPointer(), "."), schemaErr.Reason
	}
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Parameter != nil {
		field = requestErr.Parameter.Name
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) || errors.Is(err, openapi3filter.ErrInvalidEmptyValue) {
		reason = "value is required"
	}
	return apperror.NewInvalid(field, "validation_failed", "field=%q: %s", field, reason)
}
