package mail

import (
	"fmt"
	"log/slog"
	"os"
)

// taskLogger implements asynq.Logger.
type taskLogger struct {
	logger *slog.Logger
}

func (l taskLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l taskLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l taskLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l taskLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }

// Fatal exits the process, as asynq.Logger requires.
func (l taskLogger) Fatal(arguments ...any) {
	l.Error(arguments...)
	os.Exit(1)
}
