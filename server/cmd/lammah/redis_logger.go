package main

import (
	"context"
	"fmt"
	"log/slog"
)

// redisLogger writes go-redis's messages through slog, so that every log line is JSON.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}
