package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"congressagenda/internal/broadcast"
	"congressagenda/internal/config"
	"congressagenda/internal/content"
	"congressagenda/internal/database"
	"congressagenda/internal/files"
	"congressagenda/internal/httpapi"
)

const (
	// maxDatabaseConnectionCount lets four instances share PostgreSQL's default limit of 100 connections.
	maxDatabaseConnectionCount = 20
	maxSocketCount             = 10_000
	shutdownTimeout            = 20 * time.Second
)

// serve runs the server on listener until ctx is cancelled, and then shuts it down.
func serve(ctx context.Context, settings config.Config, listener net.Listener, logger *slog.Logger) (err error) {
	db, err := database.Open(ctx, settings.DatabaseURL, maxDatabaseConnectionCount)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	redisClient := redis.NewClient(redisOptions)
	defer func() { err = errors.Join(err, redisClient.Close()) }()

	dependencies, err := createDependencies(ctx, settings, db, redisClient, logger)
	if err != nil {
		return err
	}
	defer dependencies.Updates.Close()

	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error {
		dependencies.Content.Poll(groupContext, logger)
		return nil
	})
	group.Go(func() error { return serveHTTP(groupContext, httpapi.New(dependencies), listener, logger) })
	return group.Wait()
}

func createDependencies(
	ctx context.Context, settings config.Config, db *gorm.DB, redisClient *redis.Client, logger *slog.Logger,
) (httpapi.Dependencies, error) {
	fileService, err := files.NewService(settings.FilesDirectory)
	if err != nil {
		return httpapi.Dependencies{}, fmt.Errorf("open FILES_DIRECTORY: %w", err)
	}

	updates := broadcast.NewHub(maxSocketCount)
	contentService := content.NewService(db, time.Now)
	contentService.AddListener(updates.Publish)
	if err := contentService.Refresh(ctx); err != nil {
		return httpapi.Dependencies{}, err
	}

	return httpapi.Dependencies{
		Logger:      logger,
		AdminAPIKey: settings.AdminAPIKey,
		CORSOrigins: settings.CORSOrigins,
		Content:     contentService,
		Files:       fileService,
		Updates:     updates,
		ReadinessChecks: []httpapi.ReadinessCheck{
			{Name: "PostgreSQL", Ping: func(ctx context.Context) error { return database.Ping(ctx, db) }},
			{Name: "Redis", Ping: func(ctx context.Context) error { return redisClient.Ping(ctx).Err() }},
		},
	}, nil
}

// serveHTTP serves until ctx is cancelled, and then waits up to shutdownTimeout for the requests in progress.
func serveHTTP(ctx context.Context, app *fiber.App, listener net.Listener, logger *slog.Logger) error {
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- app.Listener(httpapi.WrapListener(listener)) }()
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	logger.InfoContext(ctx, "shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return app.ShutdownWithContext(shutdownContext)
}
