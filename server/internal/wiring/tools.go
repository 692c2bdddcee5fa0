package wiring

import "context"

// ToolsServices holds the services of the tools area.
type ToolsServices struct{}

func (a *Application) wireTools(context.Context) error {
	return nil
}
