package wiring

import (
	"context"

	"foldwell/server/internal/consults"
	"foldwell/server/internal/httpapi"
)

// ConsultsServices holds the services of the consults area.
type ConsultsServices struct {
	Consults *consults.Service
}

func (a *Application) wireConsults(context.Context) error {
	a.Consults = consults.NewService(a.DB, a.Options.Config.ConsultCostPoints)
	a.handlers.ConsultHandlers = httpapi.ConsultHandlers{Consults: a.Consults}
	return nil
}
