package main

import (
	"context"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/config"
	"congressagenda/internal/testsupport"
)

// startServer runs serve on an empty database. The test fails unless serve returns nil when the test ends.
func startServer(t *testing.T, redisURL string) (baseURL string) {
	t.Helper()
	settings := config.Config{
		DatabaseURL: testsupport.CreateEmptyDatabase(t), RedisURL: redisURL, FilesDirectory: t.TempDir(),
		SMTPURL: testsupport.StartSMTP(t).URL, MailFrom: "codes@example.com", TokenSecret: "token-secret-for-tests-0123456789a",
	}
	listener := testsupport.ListenOnLoopback(t)
	ctx, cancel := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	go func() {
		serveErrors <- serve(ctx, settings, listener, slog.New(slog.DiscardHandler))
		_ = listener.Close()
	}()
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, <-serveErrors)
	})
	return "http://" + listener.Addr().String()
}

func getStatus(t *testing.T, url string) int {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, url, nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestServerMigratesAnEmptyDatabaseAndBecomesReady(t *testing.T) {
	baseURL := startServer(t, testsupport.StartRedis(t).URL)

	assert.Equal(t, http.StatusNoContent, getStatus(t, baseURL+"/health/ready"))
}

func TestServerWithRedisDownServesButIsNotReady(t *testing.T) {
	redisServer := testsupport.StartRedis(t)
	redisServer.Stop()

	baseURL := startServer(t, redisServer.URL)

	assert.Equal(t, http.StatusNoContent, getStatus(t, baseURL+"/health"))
	assert.Equal(t, http.StatusServiceUnavailable, getStatus(t, baseURL+"/health/ready"))
}
