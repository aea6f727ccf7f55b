package faulttest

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

const slowClientCount = 50

// writeRawRequest opens a connection that is closed when the test ends, and writes text to it.
func (s *server) writeRawRequest(text string) *net.TCPConn {
	s.t.Helper()
	connection, err := new(net.Dialer).DialContext(s.t.Context(), "tcp", strings.TrimPrefix(s.baseURL, "http://"))
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(s.t, connection.SetDeadline(time.Now().Add(client.Timeout)))
	_, err = io.WriteString(connection, text)
	require.NoError(s.t, err)
	return connection.(*net.TCPConn)
}

func readUntilClosed(t *testing.T, connection net.Conn) string {
	t.Helper()
	received, err := io.ReadAll(connection)
	require.NoError(t, err)
	return string(received)
}

func TestStalledRequestsTimeOutAndDelayNoOtherRequest(t *testing.T) {
	server := newDeployment(t).startServer()
	server.importAttendees(1)
	server.publishContent("Congress")

	var connections []net.Conn
	for range slowClientCount {
		connections = append(connections,
			server.writeRawRequest(""),
			server.writeRawRequest("GET /content HTTP/1.1\r\nHost: localhost\r\n"),
			server.writeRawRequest("POST /auth/verify HTTP/1.1\r\nHost: localhost\r\nContent-Length: 100\r\n\r\n{"),
		)
	}

	server.requireResponse(contentRequest, http.StatusOK)
	assert.Contains(t, server.requireResponse(newScanRequest(0, "1"), http.StatusOK), `"admitted"`)
	for _, connection := range connections {
		assert.Contains(t, readUntilClosed(t, connection), "HTTP/1.1 408")
	}
}

func TestClientsThatNeverReadDoNotDelayAPublish(t *testing.T) {
	// The pipelined responses exceed the socket buffers, so the server's write blocks.
	const documentSize, pipelinedRequestCount = 1_000_000, 20
	server := newDeployment(t).startServer()
	previousVersion := server.publishContent(strings.Repeat("a", documentSize))
	for range clientCount {
		server.writeRawRequest(strings.Repeat("GET /content HTTP/1.1\r\nHost: localhost\r\n\r\n", pipelinedRequestCount))
		server.openSocket()
	}
	readingSocket := server.openSocket()

	version := server.publishContent("After")

	assert.Equal(t, version, waitForVersionAbove(t, readingSocket, previousVersion))
	assert.Equal(t, "After", server.getServedEvent().Name)
}

func TestTruncatedUploadImportsNothing(t *testing.T) {
	server := newDeployment(t).startServer()
	body, contentType, err := encodeBody(newImportRequest(100, "Fictional Attendee").body)
	require.NoError(t, err)
	httpRequest, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.baseURL+"/admin/registrations/import", body)
	require.NoError(t, err)
	httpRequest.Header = http.Header{"Content-Type": {contentType}, "Authorization": {"Bearer " + adminKey}}
	var encoded strings.Builder
	require.NoError(t, httpRequest.Write(&encoded))

	connection := server.writeRawRequest(encoded.String()[:encoded.Len()/2])
	require.NoError(t, connection.CloseWrite())

	assert.Contains(t, readUntilClosed(t, connection), "HTTP/1.1 400")
	assert.Zero(t, server.countRegistrations(""))
}
