// Package sampleaccount gives the test researcher files, chats, orders and consultations.
// The expression trial, the staff notes and the expert replies are fictional.
package sampleaccount

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/wiring"
)

type seeder struct {
	*wiring.Application
	researcher, staff api.User
	fileIDsByName     map[string]uuid.UUID
}

// SeedRecords does nothing once the researcher has an order. It only queues the chat questions:
// the workers answer them, with the real tools, when the server starts.
func SeedRecords(ctx context.Context, application *wiring.Application, researcher, staff api.User) error {
	existingOrders, err := application.Orders.ListOrders(ctx, researcher.ID, api.ListOrdersParams{})
	if err != nil || len(existingOrders.Items) > 0 {
		return err
	}
	s := seeder{Application: application, researcher: researcher, staff: staff, fileIDsByName: map[string]uuid.UUID{}}
	for _, runStep := range []func(context.Context) error{s.seedFiles, s.seedChats, s.seedOrders, s.seedConsultations} {
		if err := runStep(ctx); err != nil {
			return fmt.Errorf("seed records of %s: %w", researcher.Email, err)
		}
	}
	return nil
}
