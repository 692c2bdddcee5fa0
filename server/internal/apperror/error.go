// Package apperror defines the coded errors that users may see. Any other error is internal.
package apperror

import (
	"fmt"
	"maps"

	"foldwell/server/internal/api"
	"foldwell/server/internal/locale"
)

// Kind classifies an Error. The HTTP layer maps it to a status code.
type Kind int

// The kinds of Error.
const (
	KindInternal Kind = iota
	KindInvalid
	KindUnauthorized
	KindPaymentRequired
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Errors that several areas return.
var (
	ErrInternal        = New(KindInternal, "internal")
	ErrInvalidRequest  = New(KindInvalid, "invalid_request")
	ErrRequestTooLarge = New(KindTooLarge, "request_too_large")
	ErrNotFound        = New(KindNotFound, "not_found")
	ErrUnauthorized    = New(KindUnauthorized, "unauthorized")
	ErrForbidden       = New(KindForbidden, "forbidden")
)

// Errors about one request field, which WithField names. The last two take their limit as "Count".
var (
	ErrFieldRequired          = New(KindInvalid, "field_required")
	ErrFieldInvalid           = New(KindInvalid, "field_invalid")
	ErrFieldInvalidCharacters = New(KindInvalid, "field_invalid_characters")
	ErrFieldTooLong           = New(KindInvalid, "field_too_long")
	ErrFieldTooMany           = New(KindInvalid, "field_too_many")
)

// Error is a refusal with a stable code. Its message is the locale message "errors.CODE".
type Error struct {
	Kind      Kind
	Code      string
	FieldName string
	Data      locale.Data
}

// New returns an Error for use as a package-level sentinel.
func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code}
}

// WithData returns a copy of e whose message is rendered with data.
func (e *Error) WithData(data locale.Data) *Error {
	result := *e
	result.Data = data
	return &result
}

// WithField returns a copy of e whose message receives the label of fieldName as "Field".
// fieldName is a JSON property name without its parents, such as "deadline".
func (e *Error) WithField(fieldName string) *Error {
	result := *e
	result.FieldName = fieldName
	return &result
}

// TranslateMessage renders the message for users in language.
func (e *Error) TranslateMessage(language api.Language) string {
	data := locale.Data{}
	maps.Copy(data, e.Data)
	if e.FieldName != "" {
		data["Field"] = locale.TranslateField(language, e.FieldName)
	}
	return locale.Translate(language, "errors."+e.Code, data)
}

// Error omits Data, which may hold user text that must not reach the logs.
func (e *Error) Error() string {
	if e.FieldName == "" {
		return e.Code
	}
	return fmt.Sprintf("%s: %s", e.Code, e.FieldName)
}

// Is reports whether target has the same code, so that copies match their sentinel.
func (e *Error) Is(target error) bool {
	other, isCoded := target.(*Error)
	return isCoded && other.Code == e.Code
}
