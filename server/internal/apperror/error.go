// Package apperror defines the error type that domain packages return for failures that a client may see.
package apperror

import (
	"errors"
	"time"
)

// Kind classifies an Error. The HTTP layer maps each kind to one status code.
type Kind int

// The kinds of Error.
const (
	KindInternal Kind = iota
	KindMalformed
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnsupportedEncoding
	KindInvalid
	KindRateLimited
	KindUnavailable
)

// Error is a failure with a public Code, Message and Details, and a Cause that is only logged.
type Error struct {
	Kind       Kind
	Code       string
	Message    string
	Details    []Detail
	RetryAfter time.Duration
	Cause      error
}

// New returns an Error with a snake_case code and a message that is safe to send to the client.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// As returns the first *Error in the chain of err.
func As(err error) (*Error, bool) {
	return errors.AsType[*Error](err)
}

// WithDetails returns a copy of the error with the first MaxDetailCount of details.
func (e *Error) WithDetails(details ...Detail) *Error {
	result := *e
	result.Details = details[:min(len(details), MaxDetailCount)]
	return &result
}

// WithRetryAfter returns a copy of the error that tells the client to retry after delay.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}

// WithCause returns a copy of the error that wraps cause.
func (e *Error) WithCause(cause error) *Error {
	result := *e
	result.Cause = cause
	return &result
}

func (e *Error) Error() string {
	text := e.Code + ": " + e.Message
	if e.Cause != nil {
		text += ": " + e.Cause.Error()
	}
	return text
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// Is compares by Code, so errors.Is matches a copy of a sentinel Error.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}
