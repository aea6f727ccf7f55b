package auth_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/auth"
)

var errRedisDown = errors.New("connection refused")

// insertUnknownAddressMails counts mailCount mails against the hourly cap.
func (f fixture) insertUnknownAddressMails(mailCount int) {
	f.t.Helper()
	require.NoError(f.t, f.db.Exec(`INSERT INTO sign_in_codes
		(email_hash, code_hash, created_at, wrong_attempt_count, is_consumed, is_counted, counts_toward_mail_cap)
		SELECT '', '', ?, 0, false, true, true FROM generate_series(1, ?::int)`, f.clock.Now(), mailCount).Error)
}

func (f fixture) countRows(tableName string) int64 {
	var rowCount int64
	require.NoError(f.t, f.db.Table(tableName).Count(&rowCount).Error)
	return rowCount
}

func TestMalformedEmailIsRefused(t *testing.T) {
	f := newFixture(t)
	for _, email := range []string{"", "nadia", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		assert.ErrorIs(t, f.RequestCode(t.Context(), email), auth.ErrInvalidEmail)
	}
}

func TestSecondRequestWithinThirtySecondsIsRefused(t *testing.T) {
	f := newFixture(t)
	f.requestCode(attendeeEmail)
	f.clock.Advance(10 * time.Second)

	assertRetryAfter(t, auth.ErrTooManyRequests, 20*time.Second, f.RequestCode(t.Context(), "NADIA@example.com"))
}

func TestSixthRequestWithinOneHourIsRefused(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.requestCode(attendeeEmail)
	}

	assertRetryAfter(t, auth.ErrTooManyRequests, 58*time.Minute, f.RequestCode(t.Context(), attendeeEmail))
	f.clock.Advance(58 * time.Minute)
	assert.NoError(t, f.RequestCode(t.Context(), attendeeEmail))
}

func TestParallelRequestsOnTwoInstancesYieldOneCode(t *testing.T) {
	instances := newFixture(t).newInstances()

	actual := countOutcomes(20, func(index int) error { return instances[index%2].RequestCode(t.Context(), attendeeEmail) })

	assert.Equal(t, map[string]int{"ok": 1, "too_many_code_requests": 19}, actual)
}

func TestNewCodeDoesNotResetTenWrongAttemptsPerDay(t *testing.T) {
	f := newFixture(t)
	f.requestCode(attendeeEmail)
	f.verifyWrongCodes(10)

	assertRetryAfter(t, auth.ErrTooManyAttempts, 24*time.Hour-30*time.Second, f.verifyCode(f.requestCode(attendeeEmail)))
	f.clock.Advance(24 * time.Hour)
	assert.NoError(t, f.verifyCode(f.requestCode(attendeeEmail)))
}

func TestParallelGuessesOnTwoInstancesStopAtTen(t *testing.T) {
	f := newFixture(t)
	instances := f.newInstances()
	f.requestCode(attendeeEmail)

	actual := countOutcomes(30, func(index int) error {
		_, err := instances[index%2].SignInAttendee(t.Context(), attendeeEmail, wrongCode)
		return err
	})

	assert.Equal(t, map[string]int{"invalid_code": 10, "too_many_attempts": 20}, actual)
}

func TestResetClearsEveryLimitOfAddress(t *testing.T) {
	f := newFixture(t)
	f.verifyWrongCodes(10)
	var code string
	for range 5 {
		code = f.requestCode(attendeeEmail)
	}

	require.NoError(t, f.ResetLimits(t.Context(), attendeeEmail))

	require.NoError(t, f.verifyCode(code))
	assert.NoError(t, f.RequestCode(t.Context(), attendeeEmail))
}

func TestFailedEnqueueUsesNoQuotaAndKeepsEarlierCodes(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(attendeeEmail)
	f.clock.Advance(time.Minute)
	f.mailer.err = errRedisDown
	for range 6 {
		require.ErrorIs(t, f.RequestCode(t.Context(), attendeeEmail), auth.ErrMailUnavailable)
	}

	f.mailer.err = nil

	require.NoError(t, f.RequestCode(t.Context(), attendeeEmail))
	assert.NoError(t, f.verifyCode(code))
}

func TestParallelRequestsOfUnknownAddressesAreAcceptedButMailedOnlyUpToCap(t *testing.T) {
	f := newFixture(t)
	f.insertUnknownAddressMails(1997)

	actual := countOutcomes(10, func(index int) error {
		return f.RequestCode(t.Context(), fmt.Sprintf("stranger%d@example.com", index))
	})

	mailCount := 0
	for range f.mailer.codesByRecipient.Range {
		mailCount++
	}
	assert.Equal(t, map[string]int{"ok": 10}, actual)
	assert.Equal(t, 3, mailCount)
}

func TestCapSparesAttendeesAndStaffAndEndsAfterOneHour(t *testing.T) {
	f := newFixture(t)
	f.insertUnknownAddressMails(2000)

	assert.NotEmpty(t, f.requestCode(attendeeEmail))
	assert.NotEmpty(t, f.requestCode(doorEmail))
	f.clock.Advance(time.Hour)
	assert.NotEmpty(t, f.requestCode(unknownEmail))
}

func TestErrorsPastCapDoNotRevealRegistration(t *testing.T) {
	f := newFixture(t)
	f.insertUnknownAddressMails(2000)
	for _, email := range []string{attendeeEmail, unknownEmail} {
		f.mailer.err = errRedisDown
		require.ErrorIs(t, f.RequestCode(t.Context(), email), auth.ErrMailUnavailable)
		f.mailer.err = nil
		require.NoError(t, f.RequestCode(t.Context(), email))
		assertRetryAfter(t, auth.ErrTooManyRequests, 30*time.Second, f.RequestCode(t.Context(), email))
	}
}

func TestDeleteExpiredKeepsOnlyRowsThatLimitsCount(t *testing.T) {
	f := newFixture(t)
	f.requestCode(attendeeEmail)
	f.verifyWrongCodes(1)
	f.clock.Advance(23 * time.Hour)
	f.verifyWrongCodes(1)
	f.requestCode(attendeeEmail)
	f.clock.Advance(time.Hour - time.Second)

	require.NoError(t, f.DeleteExpired(t.Context()))

	assert.EqualValues(t, 1, f.countRows("sign_in_codes"))
	assert.EqualValues(t, 1, f.countRows("sign_in_wrong_attempts"))
}
