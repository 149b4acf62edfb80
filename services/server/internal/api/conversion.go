package api

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"duvak/server/internal/clock"
	"duvak/server/internal/store"
)

const defaultPageSize = 100

func toPageRequest(cursor *string, limit *int) store.PageRequest {
	return store.PageRequest{Cursor: getOrDefault(cursor, ""), Limit: getOrDefault(limit, defaultPageSize)}
}

func getOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}

// convertAll never returns nil, so an empty list is encoded as [].
func convertAll[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

func convertOptional[From, To any](value *From, convert func(From) To) *To {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

// omitZero returns nil for the zero value, which leaves an optional field out of a response.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// toStudioDate returns the calendar date of instant in the studio's time zone.
func (s *Server) toStudioDate(instant time.Time) types.Date {
	return toDate(clock.ToDate(instant, s.Studio.TimeZone))
}

func toDate(date time.Time) types.Date {
	return types.Date{Time: date}
}
