package httpapi_test

import (
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// sendRaw writes text to a new connection and returns what the server sends until it closes the connection.
func (s *testServer) sendRaw(text string) string {
	s.t.Helper()
	connection, err := new(net.Dialer).DialContext(s.t.Context(), "tcp", s.address)
	require.NoError(s.t, err)
	defer func() { require.NoError(s.t, connection.Close()) }()
	require.NoError(s.t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	_, err = io.WriteString(connection, text)
	require.NoError(s.t, err)
	received, err := io.ReadAll(connection)
	require.NoError(s.t, err)
	return string(received)
}

func TestAdminRequestWithoutValidKeyIsUnauthorizedAtAnySize(t *testing.T) {
	server := startServer(t)

	for _, bearer := range []string{"", checkInKey} {
		for _, size := range []int{1, 5 << 10, 11 << 20} {
			server.send(request{method: http.MethodPost, path: "/admin/files", bearer: bearer, body: make([]byte, size)}).
				requireError(http.StatusUnauthorized, "unauthorized")
		}
	}
}

func TestAdminRequestWithoutKeyIsAnsweredBeforeItsBodyArrives(t *testing.T) {
	server := startServer(t)

	for _, fields := range []string{"Content-Length: 9000000", "Transfer-Encoding: chunked", "Content-Length: 9000\r\nExpect: 100-continue"} {
		actual := server.sendRaw("POST /admin/files HTTP/1.1\r\nHost: localhost\r\n" + fields + "\r\n\r\n")

		require.Regexp(t, "^HTTP/1.1 401", actual, fields)
	}
}

func TestSkippedBodyIsNotParsedAsARequest(t *testing.T) {
	const body = "GET /health HTTP/1.1\r\nHost: localhost\r\n\r\n"

	actual := startServer(t).sendRaw("POST /admin/files HTTP/1.1\r\nHost: localhost\r\nContent-Length: 9000\r\n\r\n" + body)

	assert.Equal(t, 1, strings.Count(actual, "HTTP/1.1"), actual)
}

func TestOversizedSignInBodyIsToldItsLimit(t *testing.T) {
	result := startServer(t).send(request{method: http.MethodPost, path: "/auth/verify", body: make([]byte, 5<<10)})

	assert.Contains(t, string(result.requireStatus(http.StatusRequestEntityTooLarge).body), "The limit is 4 KB")
}
