package main

import (
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gofiber/fiber/v3"

	"foldwell/server/dev/fakemodel"
	"foldwell/server/internal/apperror"
)

type fakeModelSettings struct {
	TokenInterval time.Duration `env:"FAKE_MODEL_TOKEN_INTERVAL" envDefault:"50ms"`
}

func newFakeModel() *fakemodel.Model {
	return fakemodel.New(env.Must(env.ParseAs[fakeModelSettings]()).TokenInterval)
}

// registerModelRoutes lets end-to-end tests make the fake model stall, hold or fail.
func registerModelRoutes(router fiber.Router, model *fakemodel.Model) {
	router.Post("/dev/model/behavior", func(c fiber.Ctx) error {
		var body struct {
			Match    string             `json:"match"`
			Behavior fakemodel.Behavior `json:"behavior"`
		}
		if err := c.Bind().JSON(&body); err != nil || body.Match == "" || !body.Behavior.IsValid() {
			return apperror.ErrInvalidRequest
		}
		model.SetBehavior(body.Match, body.Behavior)
		return c.SendStatus(fiber.StatusNoContent)
	})
}
