package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content/contenttest"
)

func (s *testServer) openSocket() *websocket.Conn {
	s.t.Helper()
	socket, handshake, err := websocket.DefaultDialer.DialContext(s.t.Context(), "ws://"+s.address+"/content/updates", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, handshake.Body.Close())
	require.NoError(s.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	s.t.Cleanup(func() { _ = socket.Close() })
	return socket
}

// openSubscribedSocket returns after the first message, which proves the subscription. Content must be published.
func (s *testServer) openSubscribedSocket() *websocket.Conn {
	s.t.Helper()
	socket := s.openSocket()
	readVersion(s.t, socket)
	return socket
}

func readVersion(t *testing.T, socket *websocket.Conn) int64 {
	t.Helper()
	var message struct{ ContentVersion int64 }
	require.NoError(t, socket.ReadJSON(&message))
	return message.ContentVersion
}

func requireCloseCode(t *testing.T, socket *websocket.Conn, expectedCode int) {
	t.Helper()
	_, _, err := socket.ReadMessage()
	require.True(t, websocket.IsCloseError(err, expectedCode), "error: %v", err)
}

func TestSocketReceivesTheVersionOnConnectAndAfterAPublish(t *testing.T) {
	server := startServer(t)
	firstVersion := server.publish(contenttest.NewDocument())
	socket := server.openSocket()
	require.Equal(t, firstVersion, readVersion(t, socket))

	secondVersion := server.publish(newRetitledDocument("New title"))

	assert.Equal(t, secondVersion, readVersion(t, socket))
}

func TestPublishReachesASocketOnAnotherInstance(t *testing.T) {
	publisher := startServer(t)
	subscriber := startInstance(t, publisher.databaseURL)
	socket := subscriber.openSocket()

	version := publisher.publish(contenttest.NewDocument())

	assert.Equal(t, version, readVersion(t, socket))
	assert.Equal(t, version, subscriber.getServedDocument().Event.ContentVersion)
}

func TestSocketsBeyondTheLimitAreRefusedUntilOneCloses(t *testing.T) {
	server := startServer(t)
	server.publish(contenttest.NewDocument())
	var socket *websocket.Conn
	for range maxSocketCount {
		socket = server.openSubscribedSocket()
	}

	server.send(request{
		method: http.MethodGet, path: "/content/updates",
		headers: map[string]string{"Connection": "Upgrade", "Upgrade": "websocket"},
	}).requireError(http.StatusServiceUnavailable, "updates_unavailable")

	require.NoError(t, socket.Close())
	assert.Eventually(t, func() bool { return server.Updates.CheckCapacity() == nil }, waitTimeout, 10*time.Millisecond)
}

func TestOversizedClientMessageClosesTheSocket(t *testing.T) {
	socket := startServer(t).openSocket()

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 600)))

	requireCloseCode(t, socket, websocket.CloseMessageTooBig)
}

func TestShutdownClosesSockets(t *testing.T) {
	server := startServer(t)
	server.publish(contenttest.NewDocument())
	socket := server.openSubscribedSocket()

	server.Updates.Close()

	requireCloseCode(t, socket, websocket.CloseGoingAway)
}

func TestUpdatesRequireAWebSocketHandshake(t *testing.T) {
	startServer(t).get("/content/updates").requireError(http.StatusUpgradeRequired, "upgrade_required")
}
