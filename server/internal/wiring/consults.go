package wiring

import "context"

// ConsultsServices holds the services of the consults area.
type ConsultsServices struct{}

func (a *Application) wireConsults(context.Context) error {
	return nil
}
