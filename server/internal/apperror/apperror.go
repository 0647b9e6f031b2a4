// Package apperror defines the errors that clients are told about.
package apperror

import (
	"fmt"
	"time"
)

// Code is a value of Error.code in openapi.yaml.
type Code string

// The error codes of the API.
const (
	InvalidRequest    Code = "invalid_request"
	Unauthorized      Code = "unauthorized"
	Forbidden         Code = "forbidden"
	NotFound          Code = "not_found"
	Conflict          Code = "conflict"
	RateLimited       Code = "rate_limited"
	BodyTooLarge      Code = "body_too_large"
	InvalidPasscode   Code = "invalid_passcode"
	OwnCode           Code = "own_code"
	InvalidCode       Code = "invalid_code"
	AlreadyPaired     Code = "already_paired"
	CoupleRequired    Code = "couple_required"
	CoupleMismatch    Code = "couple_mismatch"
	CountryOpen       Code = "country_open"
	CountryNotOpen    Code = "country_not_open"
	AlreadyAsked      Code = "already_asked"
	PartnerFinished   Code = "partner_finished"
	FutureAnniversary Code = "future_anniversary"
	FileTooLarge      Code = "file_too_large"
	QuotaExceeded     Code = "quota_exceeded"
	UploadMissing     Code = "upload_missing"
	TripMissing       Code = "trip_missing"
	Unavailable       Code = "unavailable"
	Internal          Code = "internal"
)

// Error is a refusal whose Message is safe to return to the client.
type Error struct {
	Code       Code
	Message    string
	RetryAfter time.Duration
}

// New formats an Error.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}
