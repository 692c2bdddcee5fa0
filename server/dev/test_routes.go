package main

import (
	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"foldwell/server/dev/fakemail"
	"foldwell/server/dev/fakemodel"
	"foldwell/server/dev/fakepush"
	"foldwell/server/dev/fixtures"
	"foldwell/server/internal/accounts"
	"foldwell/server/internal/apperror"
)

// testRoutes lets the browser preview and the end-to-end tests read and control the fakes, and set a balance.
type testRoutes struct {
	db         *gorm.DB
	mailer     *fakemail.Mailer
	pushSender *fakepush.Sender
	model      *fakemodel.Model
}

func (r testRoutes) registerRoutes(router fiber.Router) {
	router.Get("/dev/codes", r.getLastCode)
	router.Get("/dev/pushes", r.takePushes)
	router.Post("/dev/balance", r.setBalance)
	router.Post("/dev/model/behavior", r.setModelBehavior)
}

func (r testRoutes) getLastCode(c fiber.Ctx) error {
	code := r.mailer.GetLastCode(c.Query("email"))
	if code == "" {
		return apperror.ErrNotFound
	}
	return c.JSON(fiber.Map{"code": code})
}

func (r testRoutes) takePushes(c fiber.Ctx) error {
	return c.JSON(fiber.Map{"items": r.pushSender.TakeMessages(c.Query("token"))})
}

func (r testRoutes) setBalance(c fiber.Ctx) error {
	var body struct {
		Email   string `json:"email"`
		Balance int    `json:"balance"`
	}
	if err := c.Bind().JSON(&body); err != nil {
		return apperror.ErrInvalidRequest
	}
	user, err := accounts.GetUserByEmail(r.db, body.Email)
	if err != nil {
		return err
	}
	if err := fixtures.SetBalance(r.db, user.ID, body.Balance); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (r testRoutes) setModelBehavior(c fiber.Ctx) error {
	var body struct {
		Match    string             `json:"match"`
		Behavior fakemodel.Behavior `json:"behavior"`
	}
	if err := c.Bind().JSON(&body); err != nil || body.Match == "" || !body.Behavior.IsValid() {
		return apperror.ErrInvalidRequest
	}
	r.model.SetBehavior(body.Match, body.Behavior)
	return c.SendStatus(fiber.StatusNoContent)
}
