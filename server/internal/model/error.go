// Package model holds the entities, enums, plan limits and coded errors.
package model

import (
	"errors"
	"fmt"
)

// ErrorKind classifies an Error. The API maps each kind to one HTTP status.
type ErrorKind int

// The error kinds.
const (
	KindInternal ErrorKind = iota
	KindInvalid
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnprocessable
	KindLimited
	KindUnavailable
)

// Error is a failure that a client may see. Code is an ErrorCode of openapi.yaml.
type Error struct {
	Kind    ErrorKind
	Code    string
	Message string
	Details map[string]any
}

// Errors that several features share. The others are declared beside their use case.
var (
	ErrInternal        = NewError(KindInternal, "internal_error", "internal error")
	ErrInvalidRequest  = NewError(KindInvalid, "invalid_request", "request is invalid")
	ErrUnauthorized    = NewError(KindUnauthorized, "unauthorized", "bearer token is missing, expired or revoked")
	ErrConsentRequired = NewError(KindForbidden, "consent_required", "consentAnalysis is false")
	ErrNotFound        = NewError(KindNotFound, "not_found", "resource not found")
	ErrPayloadTooLarge = NewError(KindTooLarge, "payload_too_large", "request body exceeds its limit")
)

// NewError declares a coded error.
func NewError(kind ErrorKind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message, Details: map[string]any{}}
}

// ToCodedError returns the Error that err wraps, or ErrInternal.
func ToCodedError(err error) *Error {
	if codedError, isCoded := errors.AsType[*Error](err); isCoded {
		return codedError
	}
	return ErrInternal
}

func (e *Error) Error() string { return e.Message }

// Is matches errors by code, so that a copy with another message or details still matches.
func (e *Error) Is(target error) bool {
	other, isCoded := target.(*Error)
	return isCoded && other.Code == e.Code
}

// WithMessage returns a copy with a formatted message, which must hold no user content.
func (e *Error) WithMessage(format string, arguments ...any) *Error {
	copied := *e
	copied.Message = fmt.Sprintf(format, arguments...)
	return &copied
}

// WithDetails returns a copy with details.
func (e *Error) WithDetails(details map[string]any) *Error {
	copied := *e
	copied.Details = details
	return &copied
}
