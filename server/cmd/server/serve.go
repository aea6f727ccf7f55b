package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"congressagenda/internal/auth"
	"congressagenda/internal/broadcast"
	"congressagenda/internal/checkin"
	"congressagenda/internal/config"
	"congressagenda/internal/console"
	"congressagenda/internal/consolestore"
	"congressagenda/internal/content"
	"congressagenda/internal/database"
	"congressagenda/internal/files"
	"congressagenda/internal/httpapi"
	"congressagenda/internal/mail"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet"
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

	mailQueue, err := mail.StartQueue(mail.Options{
		RedisURL: settings.RedisURL, SMTPURL: settings.SMTPURL, From: settings.MailFrom, Secret: settings.TokenSecret,
		Logger: logger, Now: time.Now,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, mailQueue.Close()) }()

	dependencies, err := createDependencies(ctx, settings, db, mailQueue, logger)
	if err != nil {
		return err
	}
	defer dependencies.Updates.Close()

	app := httpapi.New(dependencies)
	consoleStore := consolestore.New(db, time.Now)
	console.RegisterRoutes(app, dependencies, consoleStore, time.Now)

	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error {
		dependencies.Content.Poll(groupContext, logger)
		return nil
	})
	group.Go(func() error {
		runCleanup(groupContext, logger, dependencies.Auth.DeleteExpired, consoleStore.DeleteExpired)
		return nil
	})
	group.Go(func() error { return serveHTTP(groupContext, app, listener, logger) })
	return group.Wait()
}

func createDependencies(
	ctx context.Context, settings config.Config, db *gorm.DB, mailQueue *mail.Queue, logger *slog.Logger,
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

	registrations := registration.NewService(db, contentService, settings.BadgeSecret)
	authService := auth.NewService(auth.Options{
		DB: db, Mailer: mailQueue, Registrations: registrations, Secret: settings.TokenSecret, Now: time.Now,
		Staff: auth.Staff{OrganiserEmails: settings.OrganiserEmails, CheckInStaffEmails: settings.CheckInStaffEmails},
	})

	return httpapi.Dependencies{
		Logger:        logger,
		AdminAPIKey:   settings.AdminAPIKey,
		CheckInAPIKey: settings.CheckInAPIKey,
		CORSOrigins:   settings.CORSOrigins,
		Content:       contentService,
		Files:         fileService,
		Updates:       updates,
		Auth:          authService,
		Registrations: registrations,
		CheckIns:      checkin.NewService(db, registrations, time.Now),
		Spreadsheets:  spreadsheet.NewService(contentService, registrations),
		ReadinessChecks: []httpapi.ReadinessCheck{
			{Name: "PostgreSQL", Ping: func(ctx context.Context) error { return database.Ping(ctx, db) }},
			{Name: "Redis", Ping: mailQueue.Ping},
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
