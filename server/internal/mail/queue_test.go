package mail_test

import (
	"io"
	"log/slog"
	"mime"
	"mime/multipart"
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/mail"
	"congressagenda/internal/testsupport"
)

const (
	recipient = "nadia@example.com"
	code      = "048213"
)

type fixture struct {
	t     *testing.T
	clock *testsupport.Clock
	redis *testsupport.RedisServer
	smtp  *testsupport.SMTPServer
	log   *testsupport.LogBuffer
	queue *mail.Queue
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	f := fixture{
		t: t, clock: testsupport.NewClock(time.Date(2026, time.December, 1, 9, 0, 0, 0, time.UTC)),
		redis: testsupport.StartRedis(t), smtp: testsupport.StartSMTP(t), log: &testsupport.LogBuffer{},
	}
	var err error
	f.queue, err = mail.StartQueue(mail.Options{
		RedisURL: f.redis.URL, SMTPURL: f.smtp.URL, From: "Congress Agenda <codes@example.com>", Secret: "secret",
		Logger: slog.New(slog.NewTextHandler(f.log, nil)), Now: f.clock.Now,
	})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, f.queue.Close()) })
	return f
}

func (f fixture) enqueueCode() error {
	return f.queue.EnqueueCode(f.t.Context(), mail.CodeMessage{
		Recipient: recipient, Code: code, CreatedAt: f.clock.Now(), Lifetime: 10 * time.Minute,
	})
}

func (f fixture) waitForRefusal() {
	testsupport.WaitUntil(f.t, "a delivery fails", func() bool { return f.smtp.GetRefusalCount() > 0 })
}

func (f fixture) newInspector() *asynq.Inspector {
	options, err := asynq.ParseRedisURI(f.redis.URL)
	require.NoError(f.t, err)
	inspector := asynq.NewInspector(options)
	f.t.Cleanup(func() { require.NoError(f.t, inspector.Close()) })
	return inspector
}

// waitForEmptyQueue waits until Redis has no task in any state, including archived.
func (f fixture) waitForEmptyQueue() {
	inspector := f.newInspector()
	testsupport.WaitUntil(f.t, "the queue is empty", func() bool {
		info, err := inspector.GetQueueInfo("default")
		return err == nil && info.Size == 0
	})
}

func TestMessageHasCodeInSubjectTextAndHTML(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.enqueueCode())

	message := f.smtp.WaitForMessage(recipient)
	assert.Equal(t, code+" is your Congress Agenda sign-in code", message.Header.Get("Subject"))
	mediaType, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	require.Equal(t, "multipart/alternative", mediaType)
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	for _, expectedType := range []string{"text/plain", "text/html"} {
		part, err := parts.NextPart()
		require.NoError(t, err)
		body, err := io.ReadAll(part)
		require.NoError(t, err)
		assert.Contains(t, part.Header.Get("Content-Type"), expectedType)
		assert.Contains(t, string(body), code)
		assert.Contains(t, string(body), "10 minutes")
	}
}

func TestSMTPOutageDelaysCode(t *testing.T) {
	f := newFixture(t)
	f.smtp.SetAvailable(false)
	require.NoError(t, f.enqueueCode())
	f.waitForRefusal()

	f.clock.Advance(time.Minute)
	f.smtp.SetAvailable(true)

	assert.Equal(t, code, f.smtp.WaitForCode(recipient))
}

func TestTemporaryRefusalIsRetried(t *testing.T) {
	f := newFixture(t)
	f.smtp.RefuseRecipients(451)
	require.NoError(t, f.enqueueCode())
	f.waitForRefusal()

	f.smtp.RefuseRecipients(0)

	assert.Equal(t, code, f.smtp.WaitForCode(recipient))
	assert.NotContains(t, f.log.String(), recipient)
}

func TestPermanentRefusalIsLoggedWithoutRecipientAndNotRetried(t *testing.T) {
	f := newFixture(t)
	f.smtp.RefuseRecipients(550)

	require.NoError(t, f.enqueueCode())

	f.waitForEmptyQueue()
	assert.Equal(t, 1, f.smtp.GetRefusalCount())
	assert.Contains(t, f.log.String(), "reply code 550")
	assert.NotContains(t, f.log.String(), recipient)
}

func TestExpiredCodeIsNeitherSentNorArchived(t *testing.T) {
	f := newFixture(t)
	f.smtp.SetAvailable(false)
	require.NoError(t, f.enqueueCode())
	f.waitForRefusal()

	f.clock.Advance(10 * time.Minute)

	f.waitForEmptyQueue()
	assert.Contains(t, f.log.String(), "expired")
}

func TestRedisHoldsNoAddressOrCode(t *testing.T) {
	f := newFixture(t)
	f.smtp.RefuseRecipients(451)
	require.NoError(t, f.enqueueCode())

	inspector := f.newInspector()
	var tasks []*asynq.TaskInfo
	testsupport.WaitUntil(t, "the task waits for a retry", func() bool {
		tasks, _ = inspector.ListRetryTasks("default")
		return len(tasks) == 1
	})

	stored := string(tasks[0].Payload) + tasks[0].LastErr
	assert.NotContains(t, stored, recipient)
	assert.NotContains(t, stored, code)
}

func TestQueueRecoversFromRedisOutage(t *testing.T) {
	f := newFixture(t)
	f.redis.Stop()
	require.Error(t, f.enqueueCode())

	f.redis.Start()

	testsupport.WaitUntil(t, "a task is enqueued", func() bool { return f.enqueueCode() == nil })
	assert.Equal(t, code, f.smtp.WaitForCode(recipient))
}

func TestMalformedSettingIsNamedWithoutItsPassword(t *testing.T) {
	redisURL, smtpURL := "redis://"+testsupport.FindFreeAddress(t), "smtp://"+testsupport.FindFreeAddress(t)
	optionsBySetting := map[string]mail.Options{
		"SMTP_URL":  {SMTPURL: "smtp://user:hunter2@127.0.0.1:port", From: "codes@example.com", RedisURL: redisURL},
		"MAIL_FROM": {SMTPURL: smtpURL, From: "codes", RedisURL: redisURL},
		"REDIS_URL": {SMTPURL: smtpURL, From: "codes@example.com", RedisURL: "redis://user:hunter2@127.0.0.1:port"},
	}
	for setting, options := range optionsBySetting {
		options.Secret = strings.Repeat("s", 32)

		_, err := mail.StartQueue(options)

		require.ErrorContains(t, err, setting)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}
