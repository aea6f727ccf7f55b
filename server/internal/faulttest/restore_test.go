package faulttest

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/testsupport"
)

// runDatabaseTool runs a PostgreSQL client program on the deployment's database.
func (d *deployment) runDatabaseTool(name string, arguments ...string) {
	d.t.Helper()
	command := exec.CommandContext(d.t.Context(), name, append([]string{"--dbname", d.databaseURL}, arguments...)...)
	output, err := command.CombinedOutput()
	require.NoError(d.t, err, "%s: %s", name, output)
}

func (d *deployment) dumpDatabase() (dumpPath string) {
	d.t.Helper()
	dumpPath = filepath.Join(d.t.TempDir(), "backup.dump")
	d.runDatabaseTool("pg_dump", "--format=custom", "--file", dumpPath)
	return dumpPath
}

func (d *deployment) restoreDatabase(dumpPath string) {
	d.t.Helper()
	d.runDatabaseTool("pg_restore", "--clean", "--if-exists", "--single-transaction", dumpPath)
}

// openSocket returns a WebSocket on /content/updates that is closed when the test ends.
func (s *server) openSocket() *websocket.Conn {
	s.t.Helper()
	socketURL := strings.Replace(s.baseURL, "http:", "ws:", 1) + "/content/updates"
	socket, handshake, err := websocket.DefaultDialer.DialContext(s.t.Context(), socketURL, nil)
	require.NoError(s.t, err)
	require.NoError(s.t, handshake.Body.Close())
	require.NoError(s.t, socket.SetReadDeadline(time.Now().Add(client.Timeout)))
	s.t.Cleanup(func() { _ = socket.Close() })
	return socket
}

// waitForVersionAbove returns the first version on socket that exceeds phoneVersion, as a phone waits for one.
func waitForVersionAbove(t *testing.T, socket *websocket.Conn, phoneVersion int64) int64 {
	t.Helper()
	var message struct{ ContentVersion int64 }
	for message.ContentVersion <= phoneVersion {
		require.NoError(t, socket.ReadJSON(&message))
	}
	return message.ContentVersion
}

func TestPublishAfterRestoreAndRestartExceedsTheLostVersion(t *testing.T) {
	deployment := newDeployment(t)
	server := deployment.startServer()
	server.publishContent("In the backup")
	dumpPath := deployment.dumpDatabase()
	phoneVersion := server.publishContent("Lost")
	server.kill()
	deployment.restoreDatabase(dumpPath)
	restarted := deployment.startServer()
	require.Equal(t, "In the backup", restarted.getServedEvent().Name)
	// Two publishes in one second put the version ahead of the clock, by less than a real restore takes.
	testsupport.WaitUntil(t, "the clock passes the lost version", func() bool { return time.Now().Unix() > phoneVersion })

	assert.Greater(t, restarted.publishContent("After the restore"), phoneVersion)
}

func TestUnchangedPublishAfterRestoreReachesAConnectedPhone(t *testing.T) {
	deployment := newDeployment(t)
	server := deployment.startServer()
	server.publishContent("In the backup")
	dumpPath := deployment.dumpDatabase()
	phoneVersion := server.publishContent("Lost")
	socket := server.openSocket()
	deployment.restoreDatabase(dumpPath)

	version := server.publishContent("In the backup")

	require.Greater(t, version, phoneVersion)
	assert.Equal(t, version, waitForVersionAbove(t, socket, phoneVersion))
	assert.Equal(t, "In the backup", server.getServedEvent().Name)
}

func TestRestoreKeepsRegistrationsAndAttendance(t *testing.T) {
	deployment := newDeployment(t)
	server := deployment.startServer()
	server.importAttendees(2)
	server.publishContent("Congress")
	server.requireResponse(newScanRequest(0, "before"), http.StatusOK)

	deployment.restoreDatabase(deployment.dumpDatabase())

	assert.Contains(t, server.requireResponse(newScanRequest(0, "repeat"), http.StatusOK), `"already_checked_in"`)
	assert.Contains(t, server.requireResponse(newScanRequest(1, "first"), http.StatusOK), `"admitted"`)
}
