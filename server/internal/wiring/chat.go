package wiring

import (
	"context"

	"foldwell/server/internal/chat"
	"foldwell/server/internal/httpapi"
	"foldwell/server/internal/tools"
)

// ChatOptions overrides defaults of the chat area.
type ChatOptions struct {
	Timing chat.Timing
	// Tools defaults to every research tool.
	Tools tools.Registry
}

// ChatServices holds the services of the chat area.
type ChatServices struct {
	Chat *chat.Service
}

func (a *Application) wireChat(context.Context) error {
	registry := a.Options.Chat.Tools
	if registry == nil {
		registry = tools.NewRegistry()
	}
	a.Chat = chat.NewService(chat.Dependencies{
		DB:                 a.DB,
		Redis:              a.Redis,
		StreamRedis:        a.StreamRedis,
		RedisPrefix:        a.Options.RedisPrefix,
		Jobs:               a.Jobs,
		ShutdownStarted:    a.ShutdownStarted,
		Model:              a.Options.Model,
		Tools:              registry,
		ToolEnvironment:    a.ToolEnvironment,
		ModelTimeout:       a.Options.Config.ModelTimeout,
		MaxAttachmentBytes: a.Options.Config.ModelAttachmentBytes,
		Timing:             a.Options.Chat.Timing,
	})
	a.handlers.ChatHandlers = httpapi.ChatHandlers{Chat: a.Chat}
	return nil
}
