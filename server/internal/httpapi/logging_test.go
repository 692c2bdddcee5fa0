package httpapi_test

import (
	"bytes"
	"errors"
	"io"
	"log"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/httpapi"
)

// serveAndCaptureLog redirects the process's log, so its callers must not be parallel.
func serveAndCaptureLog(t *testing.T, request *http.Request, handler fiber.Handler) (responseBody, logText string) {
	t.Helper()
	var logOutput bytes.Buffer
	defer log.SetOutput(log.Writer())
	defer slog.SetLogLoggerLevel(slog.SetLogLoggerLevel(slog.LevelInfo))
	log.SetOutput(&logOutput)
	app := httpapi.NewApp()
	app.Use(handler)

	response, err := app.Test(request, fiber.TestConfig{})
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body), logOutput.String()
}

func TestRequestLogOmitsTokenQueryAndBody(t *testing.T) {
	request := httptest.NewRequest(http.MethodPost, "/conversations?query=private-query", strings.NewReader("private-body"))
	request.Header.Set("Authorization", "Bearer private-token")

	_, logText := serveAndCaptureLog(t, request, func(c fiber.Ctx) error { return c.SendString("private-answer") })

	assert.Regexp(t, `method=POST path=/conversations durationMs=\d+ status=200`, logText)
	assert.NotContains(t, logText, "private")
}

func TestInternalFailureIsLoggedAndHiddenFromTheUser(t *testing.T) {
	for name, handler := range map[string]fiber.Handler{
		"error": func(fiber.Ctx) error { return errors.New("disk full") },
		"panic": func(fiber.Ctx) error { panic("disk full") },
	} {
		t.Run(name, func(t *testing.T) {
			body, logText := serveAndCaptureLog(t, httptest.NewRequest(http.MethodGet, "/files", nil), handler)

			assert.JSONEq(t, `{"code": "internal", "message": "Something went wrong on our side. Please try again."}`, body)
			assert.Regexp(t, `ERROR .*disk full.* status=500`, logText)
		})
	}
}
