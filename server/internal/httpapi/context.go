package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v3"

	"foldwell/server/internal/accounts"
	"foldwell/server/internal/api"
	"foldwell/server/internal/locale"
)

type callerKey struct{}

// caller describes the sender of a request. identity is zero for an operation without security.
type caller struct {
	identity accounts.Identity
	language api.Language
}

func setCaller(c fiber.Ctx, identity accounts.Identity) {
	c.SetContext(context.WithValue(c.Context(), callerKey{}, caller{identity: identity, language: parseLanguage(c)}))
}

func getCaller(ctx context.Context) caller {
	value, _ := ctx.Value(callerKey{}).(caller)
	return value
}

func getUser(ctx context.Context) api.User {
	return getCaller(ctx).identity.User
}

func getLanguage(ctx context.Context) api.Language {
	return getCaller(ctx).language
}

func parseLanguage(c fiber.Ctx) api.Language {
	return locale.ParseAcceptLanguage(c.Get(fiber.HeaderAcceptLanguage))
}
