package auth_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"congressagenda/internal/apperror"
	"congressagenda/internal/auth"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/mail"
	"congressagenda/internal/registration/registrationtest"
	"congressagenda/internal/testsupport"
)

const (
	secret         = "token-secret-for-tests-0123456789"
	attendeeEmail  = "nadia@example.com"
	organiserEmail = "organiser@example.com"
	doorEmail      = "door@example.com"
	unknownEmail   = "stranger@example.com"
	// wrongCode has seven digits, so it never equals a generated code.
	wrongCode = "0000000"
)

// recordingMailer keeps the last code of each recipient. The mail package and the routes test real delivery.
type recordingMailer struct {
	codesByRecipient sync.Map
	err              error
}

func (m *recordingMailer) EnqueueCode(_ context.Context, message mail.CodeMessage) error {
	if m.err == nil {
		m.codesByRecipient.Store(message.Recipient, message.Code)
	}
	return m.err
}

func (m *recordingMailer) Ping(context.Context) error {
	return m.err
}

type fixture struct {
	*auth.Service
	t           *testing.T
	databaseURL string
	db          *gorm.DB
	clock       *testsupport.Clock
	mailer      *recordingMailer
	options     auth.Options
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{
		t: t, databaseURL: testsupport.CreateEmptyDatabase(t), mailer: &recordingMailer{},
		clock: testsupport.NewClock(contenttest.GetEventTime(1, 8, 0)),
	}
	f.db = testsupport.OpenDatabase(t, f.databaseURL)
	registrations := registrationtest.NewService(t, f.db)
	registrationtest.Put(t, registrations, "R-1", registrationtest.NewFields("Nadia Hassan", attendeeEmail))
	f.options = auth.Options{
		DB: f.db, Mailer: f.mailer, Registrations: registrations, Secret: secret, Now: f.clock.Now,
		Staff: auth.Staff{OrganiserEmails: []string{organiserEmail}, CheckInStaffEmails: []string{doorEmail}},
	}
	f.Service = auth.NewService(f.options)
	return f
}

// newInstances returns the fixture's service and a second one with its own connection pool.
func (f fixture) newInstances() [2]*auth.Service {
	options := f.options
	options.DB = testsupport.OpenDatabase(f.t, f.databaseURL)
	return [2]*auth.Service{f.Service, auth.NewService(options)}
}

// requestCode advances the clock past the resend limit and returns a new code for email.
func (f fixture) requestCode(email string) string {
	f.t.Helper()
	f.clock.Advance(30 * time.Second)
	require.NoError(f.t, f.RequestCode(f.t.Context(), email))
	code, isMailed := f.mailer.codesByRecipient.LoadAndDelete(email)
	require.True(f.t, isMailed, "no code was mailed to %s", email)
	return code.(string)
}

func (f fixture) verifyCode(code string) error {
	_, err := f.SignInAttendee(f.t.Context(), attendeeEmail, code)
	return err
}

func (f fixture) verifyWrongCodes(attemptCount int) {
	f.t.Helper()
	for range attemptCount {
		require.ErrorIs(f.t, f.verifyCode(wrongCode), auth.ErrInvalidCode)
	}
}

func assertRetryAfter(t *testing.T, expectedError error, expectedDelay time.Duration, err error) {
	t.Helper()
	require.ErrorIs(t, err, expectedError)
	publicError, _ := apperror.As(err)
	assert.Equal(t, expectedDelay, publicError.RetryAfter)
}

// countOutcomes runs call concurrently and counts the error codes. A success has the code "ok".
func countOutcomes(callCount int, call func(index int) error) map[string]int {
	errs := make([]error, callCount)
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() { errs[index] = call(index) })
	}
	group.Wait()

	countsByCode := map[string]int{}
	for _, err := range errs {
		if publicError, ok := apperror.As(err); ok {
			countsByCode[publicError.Code]++
		} else if err != nil {
			countsByCode[err.Error()]++
		} else {
			countsByCode["ok"]++
		}
	}
	return countsByCode
}
