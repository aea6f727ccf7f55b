package httpapi_test

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/broadcast"
	"congressagenda/internal/content"
	"congressagenda/internal/database"
	"congressagenda/internal/files"
	"congressagenda/internal/httpapi"
	"congressagenda/internal/testsupport"
)

const (
	adminKey       = "test-admin-key-0123456789abcdefghij"
	allowedOrigin  = "https://preview.example.com"
	maxSocketCount = 2
	// waitTimeout only bounds a failing test.
	waitTimeout = 30 * time.Second
)

var initialTime = time.Date(2026, time.November, 1, 12, 0, 0, 0, time.UTC)

// testServer is one instance of the API on a loopback port, with real services and its own database.
type testServer struct {
	httpapi.Dependencies
	t           *testing.T
	app         *fiber.App
	address     string
	databaseURL string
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
	server.Dependencies = server.createDependencies()
	for _, apply := range configure {
		apply(&server.Dependencies)
	}
	server.app = httpapi.New(server.Dependencies)

	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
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

	return httpapi.Dependencies{
		Logger:      slog.New(slog.NewJSONHandler(s.logs, nil)),
		AdminAPIKey: adminKey,
		CORSOrigins: []string{allowedOrigin},
		Content:     contentService,
		Files:       fileService,
		Updates:     updates,
		ReadinessChecks: []httpapi.ReadinessCheck{
			{Name: "PostgreSQL", Ping: func(ctx context.Context) error { return database.Ping(ctx, db) }},
		},
	}
}
