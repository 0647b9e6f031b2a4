package api

import (
	"strings"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"
)

func toNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// toPointer returns nil for a field that is null or absent.
func toPointer[T any](field nullable.Nullable[T]) *T {
	value, err := field.Get()
	if err != nil {
		return nil
	}
	return &value
}

func toNullableDate(date *time.Time) nullable.Nullable[types.Date] {
	if date == nil {
		return nullable.NewNullNullable[types.Date]()
	}
	return nullable.NewNullableWithValue(types.Date{Time: *date})
}

func toDatePointer(field nullable.Nullable[types.Date]) *time.Time {
	date := toPointer(field)
	if date == nil {
		return nil
	}
	return &date.Time
}

// toTrimmedText returns nil for a field that is null, absent or blank.
func toTrimmedText(field nullable.Nullable[string]) *string {
	text := strings.TrimSpace(getOrZero(toPointer(field)))
	if text == "" {
		return nil
	}
	return &text
}

func getOrZero[T any](pointer *T) T {
	var value T
	assignIfPresent(&value, pointer)
	return value
}

func assignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

// assignIfSpecified applies a PATCH field: absent keeps the target, and null clears it.
func assignIfSpecified[Field, Value any](target **Value, field nullable.Nullable[Field], convert func(nullable.Nullable[Field]) *Value) {
	if field.IsSpecified() {
		*target = convert(field)
	}
}

// convertSlice never returns nil, which would be encoded as null.
func convertSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}
