package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
)

// logRequest omits headers, query strings and bodies, which hold tokens and users' text.
func logRequest(c fiber.Ctx) error {
	startTime := time.Now()
	err := c.Next()

	statusCode, level := c.Response().StatusCode(), slog.LevelInfo
	attributes := []any{"method", c.Method(), "path", c.Path(), "durationMs", time.Since(startTime).Milliseconds()}
	if userID := getUser(c.Context()).ID; userID != uuid.Nil {
		attributes = append(attributes, "userId", userID)
	}
	if err != nil {
		codedError := convertToCodedError(err)
		statusCode = statusCodes[codedError.Kind]
		attributes = append(attributes, "errorCode", codedError.Code)
	}
	if statusCode >= http.StatusInternalServerError {
		level = slog.LevelError
		attributes = append(attributes, "error", err)
	}
	slog.Log(c.Context(), level, "request", append(attributes, "status", statusCode)...)
	return err
}
