package wiring

import (
	"context"
	"time"

	"foldwell/server/internal/accounts"
	"foldwell/server/internal/feedback"
	"foldwell/server/internal/httpapi"
	"foldwell/server/internal/notifications"
	"foldwell/server/internal/points"
)

// AccountsServices holds the services of the accounts area.
type AccountsServices struct {
	Accounts *accounts.Service
}

func (a *Application) wireAccounts(context.Context) error {
	a.Accounts = accounts.NewService(a.DB, a.Options.Mailer, a.Options.Config.JWTSecret)
	a.Jobs.AddPeriodicJob("delete_expired_sign_in_rows", time.Hour, a.Accounts.DeleteExpiredRows)
	a.handlers.AccountHandlers = httpapi.AccountHandlers{
		Accounts:      a.Accounts,
		Feedback:      feedback.Service{DB: a.DB},
		Ledger:        points.Ledger{DB: a.DB, ConsultCostPoints: a.Options.Config.ConsultCostPoints},
		Notifications: notifications.NewService(a.DB, a.Jobs, a.Options.PushSender),
	}
	return nil
}
