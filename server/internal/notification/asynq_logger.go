package notification

import (
	"fmt"
	"log/slog"
)

// asynqLogger implements asynq.Logger on slog.
type asynqLogger struct{}

func (asynqLogger) Debug(values ...any) { slog.Debug("asynq", "detail", fmt.Sprint(values...)) }
func (asynqLogger) Info(values ...any)  { slog.Info("asynq", "detail", fmt.Sprint(values...)) }
func (asynqLogger) Warn(values ...any)  { slog.Warn("asynq", "detail", fmt.Sprint(values...)) }
func (asynqLogger) Error(values ...any) { slog.Error("asynq", "detail", fmt.Sprint(values...)) }
func (asynqLogger) Fatal(values ...any) { panic(fmt.Sprint(values...)) }
