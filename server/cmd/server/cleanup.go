package main

import (
	"context"
	"log/slog"
	"time"
)

const cleanupInterval = 10 * time.Minute

// runCleanup calls each of deleteFunctions at once and then every cleanupInterval, until ctx is cancelled.
func runCleanup(ctx context.Context, logger *slog.Logger, deleteFunctions ...func(context.Context) error) {
	ticker := time.NewTicker(cleanupInterval)
	defer ticker.Stop()
	for {
		for _, deleteExpired := range deleteFunctions {
			if err := deleteExpired(ctx); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "deleting expired rows failed", "error", err)
			}
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
