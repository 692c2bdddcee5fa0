package main

import (
	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"foldwell/server/dev/fakemail"
	"foldwell/server/dev/fakepush"
	"foldwell/server/dev/fixtures"
	"foldwell/server/internal/accounts"
	"foldwell/server/internal/apperror"
)

// testRoutes lets the browser preview and the end-to-end tests read the fakes and set a balance.
type testRoutes struct {
	db         *gorm.DB
	mailer     *fakemail.Mailer
	pushSender *fakepush.Sender
}

func (r testRoutes) registerRoutes(router fiber.Router) {
	router.Get("/dev/codes", r.getLastCode)
	router.Get("/dev/pushes", r.takePushes)
	router.Post("/dev/balance", r.setBalance)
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
