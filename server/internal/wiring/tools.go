package wiring

import (
	"context"

	"foldwell/server/internal/tools"
)

// ToolsServices holds the services of the tools area.
type ToolsServices struct {
	ToolEnvironment tools.Environment
}

func (a *Application) wireTools(context.Context) error {
	a.ToolEnvironment = tools.Environment{Files: a.Drive, Catalog: a.Catalog}
	return nil
}
