// Package httpapi serves the operations of openapi.yaml. Its middleware authenticates, authorizes
// and validates each request from that file, so a handler only calls a service.
package httpapi

import (
	"fmt"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gofiber/fiber/v3"

	"foldwell/server"
	"foldwell/server/internal/accounts"
	"foldwell/server/internal/api"
	"foldwell/server/internal/chat"
	"foldwell/server/internal/consults"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/feedback"
	"foldwell/server/internal/notifications"
	"foldwell/server/internal/orders"
	"foldwell/server/internal/points"
	"foldwell/server/internal/staffqueue"
)

const (
	// maxBodyBytes exceeds the 1 MiB of an upload chunk, the largest valid body.
	maxBodyBytes   = 2 << 20
	maxHeaderBytes = 16 << 10
	readTimeout    = 2 * time.Minute
)

// Handlers implements api.StrictServerInterface.
type Handlers struct {
	Accounts      *accounts.Service
	Chat          *chat.Service
	Consults      *consults.Service
	Drive         *drive.Service
	Feedback      feedback.Service
	Ledger        points.Ledger
	Notifications *notifications.Service
	Orders        *orders.Service
	StaffQueue    *staffqueue.Service
}

// LoadOperationRouter returns the router that finds a request's operation in openapi.yaml.
var LoadOperationRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return gorillamux.NewRouter(document)
})

// NewApp returns a Fiber app with limits, logging and error responses, and no routes.
func NewApp() *fiber.App {
	// WriteTimeout stays unset because it would end event streams and long downloads.
	app := fiber.New(fiber.Config{
		Immutable:                    true,
		CaseSensitive:                true,
		StrictRouting:                true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    maxBodyBytes,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  readTimeout,
		ErrorHandler:                 writeError,
	})
	app.Use(logRequest, recoverPanic, setDefaultHeaders)
	return app
}

// RegisterRoutes adds the operations to app. Routes that app already has are not guarded.
func RegisterRoutes(app *fiber.App, handlers Handlers) error {
	operationRouter, err := LoadOperationRouter()
	if err != nil {
		return err
	}
	app.Use(requestGuard{operationRouter: operationRouter, accounts: handlers.Accounts}.checkRequest)
	api.RegisterHandlers(app, api.NewStrictHandler(&handlers, nil))
	return nil
}

func setDefaultHeaders(c fiber.Ctx) error {
	// A phone's HTTP cache would keep one account's responses after sign-out.
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}
