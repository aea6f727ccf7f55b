package httpapi_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/httpapi"
	"congressagenda/internal/testsupport"
)

func TestHealthyServerIsReady(t *testing.T) {
	server := startServer(t)

	for _, path := range []string{"/health", "/health/ready"} {
		result := server.get(path).requireStatus(http.StatusNoContent)

		assert.Equal(t, "no-store", result.header.Get("Cache-Control"))
	}
}

func TestDatabaseOutageKeepsContentReadableAndRefusesWrites(t *testing.T) {
	server := startServer(t)
	version := server.publish(contenttest.NewDocument())

	testsupport.SetDatabaseAvailable(t, server.databaseURL, false)

	server.sendAsAdmin(http.MethodPut, "/admin/content", newRetitledDocument("New title")).
		requireError(http.StatusServiceUnavailable, "service_unavailable")
	details := server.get("/health/ready").requireError(http.StatusServiceUnavailable, "service_unavailable")
	assert.Equal(t, "PostgreSQL does not answer.", details[0].Message)
	server.get("/health").requireStatus(http.StatusNoContent)
	assert.Equal(t, version, server.getServedDocument().Event.ContentVersion)

	testsupport.SetDatabaseAvailable(t, server.databaseURL, true)

	assert.Greater(t, server.publish(newRetitledDocument("New title")), version)
}

func TestBodyAboveTheLimitGetsAResponseAndNotAConnectionReset(t *testing.T) {
	server := startServer(t)

	for path, size := range map[string]int{"/auth/verify": 4<<10 + 1, "/admin/files": 11 << 20} {
		server.send(request{method: http.MethodPost, path: path, bearer: adminKey, body: make([]byte, size)}).
			requireError(http.StatusRequestEntityTooLarge, "request_too_large")
	}
}

func TestCompressedRequestBodyIsRefused(t *testing.T) {
	startServer(t).send(request{
		method: http.MethodPut, path: "/admin/content", bearer: adminKey, body: []byte("data"),
		headers: map[string]string{"Content-Encoding": "gzip"},
	}).requireError(http.StatusUnsupportedMediaType, "unsupported_encoding")
}

func TestUnknownRouteAndMethodGetJSONErrors(t *testing.T) {
	server := startServer(t)

	server.sendUnvalidated(request{method: http.MethodGet, path: "/unknown"}).requireError(http.StatusNotFound, "not_found")
	server.sendUnvalidated(request{method: http.MethodDelete, path: "/content"}).
		requireError(http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestPanicIsLoggedAndNotSentToTheClient(t *testing.T) {
	server := startInstance(t, testsupport.CreateEmptyDatabase(t), func(dependencies *httpapi.Dependencies) {
		dependencies.ReadinessChecks[0].Ping = func(context.Context) error { panic("internal state") }
	})

	result := server.sendUnvalidated(request{method: http.MethodGet, path: "/health/ready"})

	result.requireError(http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, string(result.body), "internal state")
	assert.Contains(t, server.logs.String(), "internal state")
}

func TestLogsHoldTheRoutePatternAndNoRequestData(t *testing.T) {
	server := startServer(t)

	server.sendAsAdmin(http.MethodPost, "/admin/content/versions/mona/restore?query=mona", nil)
	server.sendUnvalidated(request{method: http.MethodGet, path: "/mona"})
	server.sendUnvalidated(request{method: http.MethodPost, path: "/mona", body: make([]byte, 5000)})

	logs := server.logs.String()
	require.Contains(t, logs, `"route":"/admin/content/versions/:version/restore"`)
	assert.NotContains(t, logs, "mona")
	assert.NotContains(t, logs, adminKey)
}

func sendPreflight(server *testServer, origin string) (allowedOrigin string) {
	return server.sendUnvalidated(request{
		method: http.MethodOptions, path: "/admin/content",
		headers: map[string]string{"Origin": origin, "Access-Control-Request-Method": http.MethodPut},
	}).header.Get("Access-Control-Allow-Origin")
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	server := startServer(t)

	assert.Equal(t, allowedOrigin, sendPreflight(server, allowedOrigin))
	assert.Empty(t, sendPreflight(server, "https://other.example.com"))
}

func TestCORSAllowsNoOriginByDefault(t *testing.T) {
	server := startInstance(t, testsupport.CreateEmptyDatabase(t), func(dependencies *httpapi.Dependencies) {
		dependencies.CORSOrigins = nil
	})

	assert.Empty(t, sendPreflight(server, allowedOrigin))
}
