package main

import (
	"time"

	"github.com/gofiber/fiber/v3"

	"foldwell/server/dev/fakemodel"
)

const tokenInterval = 30 * time.Millisecond

func newFakeModel() *fakemodel.Model {
	return fakemodel.New(tokenInterval)
}

func registerModelRoutes(fiber.Router, *fakemodel.Model) {}
