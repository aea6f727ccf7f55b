package faulttest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"congressagenda/internal/testsupport"
)

func TestRedisOutageRefusesOnlyCodeRequests(t *testing.T) {
	deployment := newDeployment(t)
	server := deployment.startServer()
	server.importAttendees(2)
	server.publishContent("Congress")
	server.requireResponse(newCodeRequest(formatEmail(0)), http.StatusAccepted)
	code := deployment.smtp.WaitForCode(formatEmail(0))

	deployment.redis.Stop()

	server.requireResponse(newCodeRequest(formatEmail(1)), http.StatusServiceUnavailable)
	server.requireResponse(contentRequest, http.StatusOK)
	token := server.verifyCode(formatEmail(0), code)
	server.requireResponse(newGetRegistrationRequest(token), http.StatusOK)
	assert.Contains(t, server.requireResponse(newScanRequest(0, "1"), http.StatusOK), `"admitted"`)
}

func TestServerThatStartedWithoutRedisRecoversWithoutRestart(t *testing.T) {
	deployment := newDeployment(t)
	deployment.redis.Stop()
	server := deployment.startServer()
	email := formatEmail(0)
	server.requireResponse(newCodeRequest(email), http.StatusServiceUnavailable)

	deployment.redis.Start()

	server.retryUntilAvailable(newCodeRequest(email), http.StatusAccepted)
	assert.NotEmpty(t, server.verifyCode(email, deployment.smtp.WaitForCode(email)))
}

func TestCodeRequestedDuringSMTPOutageIsDeliveredByAnotherInstance(t *testing.T) {
	deployment := newDeployment(t)
	deployment.smtp.SetAvailable(false)
	first := deployment.startServer()
	email := formatEmail(0)
	first.requireResponse(newCodeRequest(email), http.StatusAccepted)
	testsupport.WaitUntil(t, "a delivery fails", func() bool { return deployment.smtp.GetRefusalCount() > 0 })
	first.shutDown()
	second := deployment.startServer()

	deployment.smtp.SetAvailable(true)

	assert.NotEmpty(t, second.verifyCode(email, deployment.smtp.WaitForCode(email)))
}

func TestLogsHoldNoEmailCodeTokenBadgeCodeOrSearchText(t *testing.T) {
	deployment := newDeployment(t)
	server := deployment.startServer()
	server.importAttendees(1)
	server.publishContent("Congress")
	email := formatEmail(0)
	deployment.smtp.RefuseRecipients(451)
	server.requireResponse(newCodeRequest(email), http.StatusAccepted)
	testsupport.WaitUntil(t, "a delivery fails", func() bool { return deployment.smtp.GetRefusalCount() > 0 })
	deployment.smtp.RefuseRecipients(0)
	code := deployment.smtp.WaitForCode(email)
	token := server.verifyCode(email, code)
	server.requireResponse(newVerifyRequest(email, code), http.StatusUnauthorized)
	server.requireResponse(newGetRegistrationRequest(token), http.StatusOK)
	server.requireResponse(newGetRegistrationRequest(token+"x"), http.StatusUnauthorized)
	server.requireResponse(newAdminGetRequest("/admin/registrations?query=Fictional"), http.StatusOK)
	server.requireResponse(newScanRequest(0, "1"), http.StatusOK)
	deployment.redis.Stop()
	server.requireResponse(newCodeRequest(formatEmail(1)), http.StatusServiceUnavailable)

	server.shutDown()

	logs := server.logs.String()
	require.Contains(t, logs, "/auth/verify")
	for _, secret := range []string{"example.com", strings.Split(token, ".")[1], formatBadgeCode(0), "Fictional", adminKey, checkInKey} {
		assert.NotContains(t, logs, secret)
	}
	// The fraction of a second in a timestamp may contain the same digits.
	assert.NotRegexp(t, `[^.\d]`+code+`\D`, logs)
}

func TestFourThousandAttendeesSignInFromOneIPAddress(t *testing.T) {
	const attendeeCount = 4000
	deployment := newDeployment(t)
	server := deployment.startServer()
	server.importAttendees(attendeeCount)
	sendAll := func(requests []request, expectedStatus int) error {
		var group errgroup.Group
		group.SetLimit(clientCount)
		for _, r := range requests {
			group.Go(func() error {
				actual, err := server.trySend(r)
				if err == nil && actual.status != expectedStatus {
					return fmt.Errorf("%s: status %d, expected %d: %s", r.path, actual.status, expectedStatus, actual.body)
				}
				return err
			})
		}
		return group.Wait()
	}

	requests := make([]request, attendeeCount)
	for index := range requests {
		requests[index] = newCodeRequest(formatEmail(index))
	}
	require.NoError(t, sendAll(requests, http.StatusAccepted))

	for index := range requests {
		requests[index] = newVerifyRequest(formatEmail(index), deployment.smtp.WaitForCode(formatEmail(index)))
	}
	assert.NoError(t, sendAll(requests, http.StatusOK))
}
