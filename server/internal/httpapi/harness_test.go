package httpapi_test

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/auth"
	"congressagenda/internal/broadcast"
	"congressagenda/internal/checkin"
	"congressagenda/internal/content"
	"congressagenda/internal/database"
	"congressagenda/internal/files"
	"congressagenda/internal/httpapi"
	"congressagenda/internal/mail"
	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
	"congressagenda/internal/spreadsheet"
	"congressagenda/internal/testsupport"
)

const (
	adminKey       = "test-admin-key-0123456789abcdefghij"
	checkInKey     = "test-check-in-key-0123456789abcdefg"
	tokenSecret    = "test-token-secret-0123456789abcdefg"
	allowedOrigin  = "https://preview.example.com"
	maxSocketCount = 2
	// waitTimeout only bounds a failing test.
	waitTimeout = 30 * time.Second
)

var initialTime = time.Date(2026, time.November, 1, 12, 0, 0, 0, time.UTC)

// testServer is one instance of the API on a loopback port, with real services and its own database, Redis
// and SMTP server.
type testServer struct {
	httpapi.Dependencies
	t           *testing.T
	app         *fiber.App
	address     string
	databaseURL string
	smtp        *testsupport.SMTPServer
	clock       *testsupport.Clock
	logs        *testsupport.LogBuffer
}

func startServer(t *testing.T) *testServer {
	t.Helper()
	return startInstance(t, testsupport.CreateEmptyDatabase(t))
}

// startInstance starts a server on an existing database. Each configure function may edit its dependencies.
func startInstance(t *testing.T, databaseURL string, configure ...func(*httpapi.Dependencies)) *testServer {
	t.Helper()
	server := &testServer{t: t, databaseURL: databaseURL, clock: testsupport.NewClock(initialTime), logs: &testsupport.LogBuffer{}}
	server.smtp = testsupport.StartSMTP(t)
	server.Dependencies = server.createDependencies()
	for _, apply := range configure {
		apply(&server.Dependencies)
	}
	server.app = httpapi.New(server.Dependencies)

	listener := testsupport.ListenOnLoopback(t)
	server.address = listener.Addr().String()

	var background sync.WaitGroup
	background.Go(func() { _ = server.app.Listener(httpapi.WrapListener(listener)) })
	background.Go(func() { server.Content.Poll(t.Context(), server.Logger) })
	t.Cleanup(func() {
		require.NoError(t, server.app.ShutdownWithTimeout(waitTimeout))
		// Shutdown does not close a listener that the app has not started to serve.
		_ = listener.Close()
		server.Updates.Close()
		background.Wait()
	})
	return server
}

func (s *testServer) createDependencies() httpapi.Dependencies {
	s.t.Helper()
	db := testsupport.OpenDatabase(s.t, s.databaseURL)
	fileService, err := files.NewService(s.t.TempDir())
	require.NoError(s.t, err)
	updates := broadcast.NewHub(maxSocketCount)
	contentService := content.NewService(db, s.clock.Now)
	contentService.AddListener(updates.Publish)
	require.NoError(s.t, contentService.Refresh(s.t.Context()))

	logger := slog.New(slog.NewJSONHandler(s.logs, nil))
	mailQueue, err := mail.StartQueue(mail.Options{
		RedisURL: testsupport.StartRedis(s.t).URL, SMTPURL: s.smtp.URL, From: "codes@example.com", Secret: tokenSecret,
		Logger: logger, Now: s.clock.Now,
	})
	require.NoError(s.t, err)
	s.t.Cleanup(func() { require.NoError(s.t, mailQueue.Close()) })
	registrations := registration.NewService(db, contentService, registrationtest.BadgeSecret)
	authService := auth.NewService(auth.Options{
		DB: db, Mailer: mailQueue, Registrations: registrations, Secret: tokenSecret, Now: s.clock.Now,
	})

	return httpapi.Dependencies{
		Logger:        logger,
		AdminAPIKey:   adminKey,
		CheckInAPIKey: checkInKey,
		CORSOrigins:   []string{allowedOrigin},
		Content:       contentService,
		Files:         fileService,
		Updates:       updates,
		Auth:          authService,
		Registrations: registrations,
		CheckIns:      checkin.NewService(db, registrations, s.clock.Now),
		Spreadsheets:  spreadsheet.NewService(contentService, registrations),
		ReadinessChecks: []httpapi.ReadinessCheck{
			{Name: "PostgreSQL", Ping: func(ctx context.Context) error { return database.Ping(ctx, db) }},
		},
	}
}
