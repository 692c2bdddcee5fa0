// Command api runs the HTTP API and its workers. .env.example lists its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"foldwell/server/internal/config"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/mail"
	"foldwell/server/internal/push"
	"foldwell/server/internal/wiring"
)

func main() {
	if len(os.Args) > 1 {
		fmt.Fprintln(os.Stderr, "api takes no arguments; .env.example lists the environment variables that it reads")
		os.Exit(1)
	}
	wiring.SetLogHandler(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(context.Background()); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	serverSettings, serverError := config.Load[config.Server](nil)
	modelSettings, modelError := config.Load[config.Model](nil)
	smtpSettings, smtpError := config.Load[config.SMTP](nil)
	pushSettings, pushError := config.Load[config.Push](nil)
	if err := errors.Join(serverError, modelError, smtpError, pushError); err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(smtpSettings)
	if err != nil {
		return err
	}
	application, err := wiring.NewApplication(ctx, wiring.Options{
		Config:      serverSettings,
		Model:       llm.NewClient(modelSettings.BaseURL, modelSettings.Name, modelSettings.APIKey),
		Mailer:      mailer,
		PushSender:  push.NewExpoSender(pushSettings),
		Now:         time.Now,
		RedisPrefix: "foldwell:",
	})
	if err != nil {
		return err
	}
	defer application.Close()
	return application.ListenAndServe(ctx)
}
