// Package apperror defines the coded error that features return and the API maps to HTTP.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Kind is the class of an Error. It determines the HTTP status.
type Kind int

// The kinds of Error.
const (
	KindInternal Kind = iota
	KindMalformed
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindMethodNotAllowed
	KindConflict
	KindTooLarge
	KindInvalid
	KindRateLimited
	KindUnavailable
)

// Error is a failure that the caller can act on.
type Error struct {
	Kind Kind
	// Code is a value of the ErrorCode schema in the OpenAPI document.
	Code string
	// Message is sent to the client, so it must not contain secrets.
	Message string
	// Field is the dotted path of the invalid input, if there is one.
	Field string
	// RetryAfter is the time until the request can succeed, if it is known.
	RetryAfter time.Duration
	// Filenames names the photos that caused the failure, if there are any.
	Filenames []string
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// ErrNotFound reports a record that does not exist or that belongs to another couple.
var ErrNotFound = New(KindNotFound, "not_found", "record not found")

// New returns an Error with a formatted message.
func New(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewConflict returns an Error for a request that the record's current state does not allow.
func NewConflict(code, format string, args ...any) *Error {
	return New(KindConflict, code, format, args...)
}

// NewInvalid returns an Error for an unacceptable value of field.
func NewInvalid(field, code, format string, args ...any) *Error {
	return New(KindInvalid, code, format, args...).WithField(field)
}

// WithField returns a copy of the error that names field as its cause.
func (e *Error) WithField(field string) *Error {
	copied := *e
	copied.Field = field
	return &copied
}

// WithFilenames returns a copy of the error that names these photos as its cause.
func (e *Error) WithFilenames(filenames ...string) *Error {
	copied := *e
	copied.Filenames = filenames
	return &copied
}

// GetCode returns the code of the first Error in err's chain, or "" if there is none.
func GetCode(err error) string {
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded.Code
	}
	return ""
}
