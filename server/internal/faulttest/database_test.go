package faulttest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/testsupport"
)

var outageModesByName = map[string]testsupport.ProxyMode{
	"refusing": testsupport.ProxyRefusing, "unresponsive": testsupport.ProxyUnresponsive,
}

// fillConnectionPool leaves s with idle connections, so that an outage hits open connections as well as new ones.
func (d *deployment) fillConnectionPool(s *server) {
	d.t.Helper()
	const unknownAttendeeIndex = -1
	breakpoint := d.setBreakpoint("scans", "true")
	var scans []<-chan response
	for index := range clientCount {
		scans = append(scans, s.sendAsync(newScanRequest(unknownAttendeeIndex, fmt.Sprint("unknown-", index))))
	}
	breakpoint.waitUntilBlocked(clientCount)
	breakpoint.release()
	for _, responses := range scans {
		require.Equal(d.t, http.StatusOK, (<-responses).status)
	}
}

func TestDatabaseOutageRefusesAllButContentAndEndsWithoutRestart(t *testing.T) {
	t.Parallel()
	for name, outageMode := range outageModesByName {
		t.Run(name, func(t *testing.T) {
			deployment := newDeployment(t)
			proxy := deployment.insertProxy("DATABASE_URL")
			server := deployment.startServer()
			server.importAttendees(1)
			server.publishContent("Before")
			deployment.fillConnectionPool(server)
			scan, publish, put := newScanRequest(0, "1"), newPublishRequest("After"), newPutRegistrationRequest(1)
			codeRequest := newCodeRequest(formatEmail(0))

			proxy.SetMode(outageMode)

			responsesByPath := map[string]<-chan response{}
			for _, r := range []request{scan, publish, put, codeRequest, readinessRequest} {
				responsesByPath[r.path] = server.sendAsync(r)
			}
			for path, responses := range responsesByPath {
				assert.Equal(t, http.StatusServiceUnavailable, (<-responses).status, path)
			}
			server.requireResponse(healthRequest, http.StatusNoContent)
			assert.Equal(t, "Before", server.getServedEvent().Name)

			proxy.SetMode(testsupport.ProxyForwarding)

			assert.Contains(t, server.retryUntilAvailable(scan, http.StatusOK), `"admitted"`)
			server.retryUntilAvailable(publish, http.StatusOK)
			server.retryUntilAvailable(put, http.StatusOK)
			server.retryUntilAvailable(codeRequest, http.StatusAccepted)
			assert.Equal(t, "After", server.getServedEvent().Name)
		})
	}
}

func TestConnectionLossDuringImportAppliesNoRow(t *testing.T) {
	deployment := newDeployment(t)
	proxy := deployment.insertProxy("DATABASE_URL")
	server := deployment.startServer()
	breakpoint := deployment.setBreakpoint("registrations", "true")
	responses := server.sendAsync(newImportRequest(10, "Interrupted Attendee"))
	breakpoint.waitUntilBlocked(1)

	proxy.SetMode(testsupport.ProxyRefusing)

	assert.Equal(t, http.StatusServiceUnavailable, (<-responses).status)
	breakpoint.release()
	proxy.SetMode(testsupport.ProxyForwarding)
	server.retryUntilAvailable(newPutRegistrationRequest(0), http.StatusOK)
	assert.Zero(t, server.countRegistrations("Interrupted"))
}

func TestInstanceLostDuringPublishDoesNotKeepItsLock(t *testing.T) {
	deployment := newDeployment(t)
	running := deployment.startServer()
	proxy := deployment.insertProxy("DATABASE_URL")
	disconnected := deployment.startServer()
	breakpoint := deployment.setBreakpoint("content_versions", "true")
	disconnected.sendAsync(newPublishRequest("Lost"))
	breakpoint.waitUntilBlocked(1)

	// As when its host loses power, PostgreSQL never learns that the process has ended.
	proxy.SetMode(testsupport.ProxyUnresponsive)
	disconnected.kill()
	breakpoint.release()

	running.retryUntilAvailable(newPublishRequest("After"), http.StatusOK)
	assert.Equal(t, 1, running.countVersions())
}

func TestStartWithoutDatabaseFailsAndNamesTheSetting(t *testing.T) {
	deployment := newDeployment(t)
	deployment.insertProxy("DATABASE_URL").SetMode(testsupport.ProxyRefusing)

	server := deployment.spawnServer()

	<-server.exited
	require.Error(t, server.exitError)
	assert.Contains(t, server.logs.String(), "DATABASE_URL")
}

func TestWritesQueuedBehindAnImportDoNotDelayScans(t *testing.T) {
	// The count exceeds the size of the connection pool.
	const writeCount, scanCount = 30, 20
	deployment := newDeployment(t)
	server := deployment.startServer()
	server.importAttendees(1)
	server.publishContent("Congress")
	breakpoint := deployment.setBreakpoint("registrations", "true")
	writes := []<-chan response{server.sendAsync(newImportRequest(2, "Fictional Attendee"))}
	breakpoint.waitUntilBlocked(1)

	for index := range writeCount {
		writes = append(writes, server.sendAsync(newPutRegistrationRequest(2+index)))
	}

	for index := range scanCount {
		server.requireResponse(newScanRequest(0, fmt.Sprint(index)), http.StatusOK)
	}
	breakpoint.release()
	for _, responses := range writes {
		assert.Equal(t, http.StatusOK, (<-responses).status)
	}
}
