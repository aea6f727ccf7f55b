package faulttest

import (
	"net/http"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/testsupport"
)

func TestQueuedCodeIsDeliveredAfterRedisWasUnresponsive(t *testing.T) {
	deployment := newDeployment(t)
	redisOptions, err := asynq.ParseRedisURI(deployment.redis.URL)
	require.NoError(t, err)
	inspector := asynq.NewInspector(redisOptions)
	t.Cleanup(func() { require.NoError(t, inspector.Close()) })
	proxy := deployment.insertProxy("REDIS_URL")
	server := deployment.startServer()
	queuedEmail, refusedEmail := formatEmail(0), formatEmail(1)
	require.NoError(t, inspector.PauseQueue("default"))
	server.requireResponse(newCodeRequest(queuedEmail), http.StatusAccepted)

	proxy.SetMode(testsupport.ProxyUnresponsive)
	server.requireResponse(newCodeRequest(refusedEmail), http.StatusServiceUnavailable)
	proxy.SetMode(testsupport.ProxyForwarding)
	require.NoError(t, inspector.UnpauseQueue("default"))

	assert.NotEmpty(t, server.verifyCode(queuedEmail, deployment.smtp.WaitForCode(queuedEmail)))
	server.retryUntilAvailable(newCodeRequest(refusedEmail), http.StatusAccepted)
	assert.NotEmpty(t, server.verifyCode(refusedEmail, deployment.smtp.WaitForCode(refusedEmail)))
}

func TestCodeIsDeliveredAfterSMTPWasUnresponsive(t *testing.T) {
	deployment := newDeployment(t)
	proxy := deployment.insertProxy("SMTP_URL")
	server := deployment.startServer()
	email := formatEmail(0)
	proxy.SetMode(testsupport.ProxyUnresponsive)
	server.requireResponse(newCodeRequest(email), http.StatusAccepted)
	testsupport.WaitUntil(t, "a delivery stalls", func() bool { return proxy.GetDiscardedSize() > 0 })

	proxy.SetMode(testsupport.ProxyForwarding)

	assert.NotEmpty(t, server.verifyCode(email, deployment.smtp.WaitForCode(email)))
}
