package jobs

import (
	"fmt"
	"log/slog"
)

// asynqLogger forwards the messages of asynq to the structured log.
type asynqLogger struct{}

func (asynqLogger) Debug(values ...any) { slog.Debug(fmt.Sprint(values...)) }
func (asynqLogger) Info(values ...any)  { slog.Info(fmt.Sprint(values...)) }
func (asynqLogger) Warn(values ...any)  { slog.Warn(fmt.Sprint(values...)) }
func (asynqLogger) Error(values ...any) { slog.Error(fmt.Sprint(values...)) }
func (asynqLogger) Fatal(values ...any) { panic(fmt.Sprint(values...)) }
