package httpapi

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"

	"foldwell/server/internal/accounts"
	"foldwell/server/internal/apperror"
)

// requestGuard applies the rules that openapi.yaml declares for a request's operation.
type requestGuard struct {
	operationRouter routers.Router
	accounts        *accounts.Service
}

func (g requestGuard) checkRequest(c fiber.Ctx) error {
	// Fiber also runs middleware for a request that it has already refused, such as an oversized one.
	if c.Response().StatusCode() >= http.StatusBadRequest {
		return nil
	}
	input, err := g.findOperation(c)
	if err != nil {
		return err
	}
	identity, err := g.authorizeCaller(c, input.Route.Operation)
	if err != nil {
		return err
	}
	setCaller(c, identity)
	if err := validateParameters(c.Context(), input); err != nil {
		return err
	}
	if err := validateJSONBody(c, input.Route.Operation); err != nil {
		return err
	}
	return c.Next()
}

func (g requestGuard) findOperation(c fiber.Ctx) (*openapi3filter.RequestValidationInput, error) {
	request := &http.Request{
		Method: c.Method(),
		URL:    &url.URL{Path: c.Path(), RawQuery: string(c.Request().URI().QueryString())},
	}
	// Fiber serves HEAD with the handler of GET.
	if request.Method == http.MethodHead {
		request.Method = http.MethodGet
	}
	route, pathParams, err := g.operationRouter.FindRoute(request)
	if err != nil {
		return nil, apperror.ErrNotFound
	}
	return &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParams}, nil
}

func (g requestGuard) authorizeCaller(c fiber.Ctx, operation *openapi3.Operation) (accounts.Identity, error) {
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; isPublic {
		return accounts.Identity{}, nil
	}
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return accounts.Identity{}, apperror.ErrUnauthorized
	}
	identity, err := g.accounts.AuthenticateToken(c.Context(), token)
	if err != nil {
		return identity, err
	}
	if identity.User.AgreedAt == nil && operation.Extensions["x-before-agreement"] != true {
		return identity, accounts.ErrAgreementRequired
	}
	if role, isRestricted := operation.Extensions["x-role"]; isRestricted && role != string(identity.User.Role) {
		return identity, apperror.ErrForbidden
	}
	return identity, nil
}
