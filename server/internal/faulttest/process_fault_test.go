package faulttest

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/testsupport"
)

func TestKillDuringPublishKeepsThePreviousVersion(t *testing.T) {
	deployment := newDeployment(t)
	killed := deployment.startServer()
	previousVersion := killed.publishContent("Before")
	expected := killed.requireResponse(contentRequest, http.StatusOK)

	killed.killAtBreakpoint(deployment.setBreakpoint("content_versions", "true"), newPublishRequest("Interrupted"))

	restarted := deployment.startServer()
	assert.Equal(t, expected, restarted.requireResponse(contentRequest, http.StatusOK))
	assert.Greater(t, restarted.publishContent("After"), previousVersion)
	assert.Equal(t, 2, restarted.countVersions())
}

func TestKillDuringImportAppliesNoRow(t *testing.T) {
	// The last row is in the third batch, so two batches of updates and inserts precede the kill.
	const storedCount, importedCount = 500, 2100
	deployment := newDeployment(t)
	killed := deployment.startServer()
	killed.importAttendees(storedCount)
	importRequest := newImportRequest(importedCount, "Renamed Attendee")
	lastRowCondition := fmt.Sprintf("NEW.registration_id = '%s'", formatRegistrationID(importedCount-1))

	killed.killAtBreakpoint(deployment.setBreakpoint("registrations", lastRowCondition), importRequest)

	restarted := deployment.startServer()
	assert.Equal(t, storedCount, restarted.countRegistrations("Fictional"))
	assert.Zero(t, restarted.countRegistrations("Renamed"))
	restarted.requireResponse(importRequest, http.StatusOK)
	assert.Equal(t, importedCount, restarted.countRegistrations("Renamed"))
}

func TestAnsweredScansSurviveKill(t *testing.T) {
	const attendeeCount, minAnswerCount = 1000, 100
	deployment := newDeployment(t)
	killed := deployment.startServer()
	killed.importAttendees(attendeeCount)
	killed.publishContent("Congress")

	var answerCount atomic.Int32
	answers := make([]response, attendeeCount)
	var clients sync.WaitGroup
	for clientIndex := range clientCount {
		clients.Go(func() {
			for index := clientIndex; index < attendeeCount; index += clientCount {
				answer, err := killed.trySend(newScanRequest(index, fmt.Sprint("first-", index)))
				if err != nil {
					return
				}
				answers[index] = answer
				answerCount.Add(1)
			}
		})
	}
	testsupport.WaitUntil(t, "scans are being answered", func() bool { return answerCount.Load() >= minAnswerCount })
	killed.kill()
	clients.Wait()

	restarted := deployment.startServer()
	for index, answer := range answers {
		if answer.status == 0 {
			continue
		}
		assert.Contains(t, answer.body, `"admitted"`)
		assert.Contains(t, restarted.requireResponse(newScanRequest(index, fmt.Sprint("second-", index)), http.StatusOK),
			`"already_checked_in"`)
		assert.Equal(t, answer.body, restarted.requireResponse(newScanRequest(index, fmt.Sprint("first-", index)), http.StatusOK))
	}
}

func TestScanInterruptedByKillAdmitsOnceWhenRepeated(t *testing.T) {
	deployment := newDeployment(t)
	killed := deployment.startServer()
	killed.importAttendees(1)
	killed.publishContent("Congress")

	killed.killAtBreakpoint(deployment.setBreakpoint("scans", "true"), newScanRequest(0, "interrupted"))

	restarted := deployment.startServer()
	assert.Contains(t, restarted.requireResponse(newScanRequest(0, "interrupted"), http.StatusOK), `"admitted"`)
	assert.Contains(t, restarted.requireResponse(newScanRequest(0, "second"), http.StatusOK), `"already_checked_in"`)
}

func TestShutdownCompletesThePublishInProgress(t *testing.T) {
	deployment := newDeployment(t)
	server := deployment.startServer()
	breakpoint := deployment.setBreakpoint("content_versions", "true")
	responses := server.sendAsync(newPublishRequest("Congress"))
	breakpoint.waitUntilBlocked(1)

	require.NoError(t, server.process.Signal(syscall.SIGTERM))
	testsupport.WaitUntil(t, "the shutdown begins", func() bool { return strings.Contains(server.logs.String(), "shutting down") })
	breakpoint.release()

	assert.Equal(t, http.StatusOK, (<-responses).status)
	<-server.exited
	assert.NoError(t, server.exitError)
}

func TestInstancesThatStartTogetherShareAnEmptyDatabase(t *testing.T) {
	deployment := newDeployment(t)

	first, second := deployment.spawnServer(), deployment.spawnServer()

	first.waitUntilListening()
	second.waitUntilListening()
	first.publishContent("Congress")
	second.importAttendees(1)
	assert.Equal(t, 1, first.countRegistrations(""))
	testsupport.WaitUntil(t, "the second instance serves the content", func() bool {
		return (<-second.sendAsync(contentRequest)).status == http.StatusOK
	})
}
