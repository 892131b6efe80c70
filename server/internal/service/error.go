package service

import (
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/jackc/pgx/v5"

	"sideout/api"
)

// Error is a refusal that the client is told about. Any other error is an internal failure.
type Error struct {
	Response api.Error
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Response.Code, e.Response.Message)
}

// NewError returns a refusal with code and a message for developers.
func NewError(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Response: api.Error{Code: code, Message: fmt.Sprintf(format, arguments...)}}
}

// NewFieldError returns the refusal of one request field.
func NewFieldError(name string, code api.FieldErrorCode) *Error {
	return NewValidationError(api.FieldError{Name: name, Code: code})
}

// NewValidationError returns the refusal of one or more request fields.
func NewValidationError(fields ...api.FieldError) *Error {
	refusal := NewError(api.ErrorCodeValidationFailed, "field %s is refused: %s", fields[0].Name, fields[0].Code)
	refusal.Response.Fields = &fields
	return refusal
}

// WithRetryAfter tells the client to wait for delay before it tries again.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	e.Response.RetryAfterSeconds = new(int(math.Ceil(delay.Seconds())))
	return e
}

// replaceNoRows returns refusal when err says that a query found no row, and err otherwise.
func replaceNoRows(err error, refusal *Error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return refusal
	}
	return err
}
