package wiring

import "context"

// ChatOptions overrides defaults of the chat area.
type ChatOptions struct{}

// ChatServices holds the services of the chat area.
type ChatServices struct{}

func (a *Application) wireChat(context.Context) error {
	return nil
}
