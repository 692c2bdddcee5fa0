package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gofiber/fiber/v3"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
)

var statusCodes = map[apperror.Kind]int{
	apperror.KindInternal:        http.StatusInternalServerError,
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthorized:    http.StatusUnauthorized,
	apperror.KindPaymentRequired: http.StatusPaymentRequired,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

func writeError(c fiber.Ctx, err error) error {
	codedError := convertToCodedError(err)
	body := api.ErrorBody{Code: codedError.Code, Message: codedError.TranslateMessage(parseLanguage(c))}
	return c.Status(statusCodes[codedError.Kind]).JSON(body)
}

func convertToCodedError(err error) *apperror.Error {
	if codedError, isCoded := errors.AsType[*apperror.Error](err); isCoded {
		return codedError
	}
	fiberError, isFiberError := errors.AsType[*fiber.Error](err)
	switch {
	case !isFiberError || fiberError.Code >= http.StatusInternalServerError:
		return apperror.ErrInternal
	case fiberError.Code == http.StatusRequestEntityTooLarge, fiberError.Code == http.StatusRequestHeaderFieldsTooLarge:
		return apperror.ErrRequestTooLarge
	default:
		return apperror.ErrInvalidRequest
	}
}

// recoverPanic converts a panic into an error, so that its stack reaches the request's log entry.
func recoverPanic(c fiber.Ctx) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return c.Next()
}
