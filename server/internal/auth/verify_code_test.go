package auth_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/auth"
)

func TestCodeIsSingleUse(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(attendeeEmail)

	assert.Regexp(t, `^\d{6}$`, code)
	require.NoError(t, f.verifyCode(code))
	assert.ErrorIs(t, f.verifyCode(code), auth.ErrInvalidCode)
}

func TestVerifyNormalizesEmailAndArabicIndicDigits(t *testing.T) {
	f := newFixture(t)
	code := strings.Map(func(digit rune) rune { return '٠' + digit - '0' }, f.requestCode(attendeeEmail))

	_, err := f.SignInAttendee(t.Context(), " Nadia@Example.com ", " "+code+"\n")

	assert.NoError(t, err)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	f := newFixture(t)
	older, newer := f.requestCode(attendeeEmail), f.requestCode(attendeeEmail)

	f.clock.Advance(10*time.Minute - 30*time.Second)

	require.ErrorIs(t, f.verifyCode(older), auth.ErrInvalidCode)
	assert.NoError(t, f.verifyCode(newer))
}

func TestCodeOfAnotherAddressIsInvalid(t *testing.T) {
	f := newFixture(t)

	assert.ErrorIs(t, f.verifyCode(f.requestCode(unknownEmail)), auth.ErrInvalidCode)
}

func TestOnlyTwoNewestCodesAreValid(t *testing.T) {
	f := newFixture(t)
	first, second := f.requestCode(attendeeEmail), f.requestCode(attendeeEmail)
	f.requestCode(attendeeEmail)

	require.ErrorIs(t, f.verifyCode(first), auth.ErrInvalidCode)
	assert.NoError(t, f.verifyCode(second))
}

func TestSuccessConsumesBothCodes(t *testing.T) {
	f := newFixture(t)
	older, newer := f.requestCode(attendeeEmail), f.requestCode(attendeeEmail)

	require.NoError(t, f.verifyCode(older))

	assert.ErrorIs(t, f.verifyCode(newer), auth.ErrInvalidCode)
}

func TestCodeSurvivesFourWrongAttempts(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(attendeeEmail)

	f.verifyWrongCodes(4)

	assert.NoError(t, f.verifyCode(code))
}

func TestFiveWrongAttemptsConsumeBothCodes(t *testing.T) {
	f := newFixture(t)
	older, newer := f.requestCode(attendeeEmail), f.requestCode(attendeeEmail)

	f.verifyWrongCodes(5)

	require.ErrorIs(t, f.verifyCode(older), auth.ErrInvalidCode)
	assert.ErrorIs(t, f.verifyCode(newer), auth.ErrInvalidCode)
}

func TestTwentyParallelVerifiesOnTwoInstancesYieldOneToken(t *testing.T) {
	f := newFixture(t)
	instances := f.newInstances()
	code := f.requestCode(attendeeEmail)

	actual := countOutcomes(20, func(index int) error {
		_, err := instances[index%2].SignInAttendee(t.Context(), attendeeEmail, code)
		return err
	})

	assert.Equal(t, map[string]int{"ok": 1, "invalid_code": 19}, actual)
}

func TestDatabaseHoldsNoAddressOrCode(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(attendeeEmail)

	var emailHash, codeHash []byte
	require.NoError(t, f.db.Raw("SELECT email_hash, code_hash FROM sign_in_codes").Row().Scan(&emailHash, &codeHash))

	assert.NotContains(t, string(emailHash), attendeeEmail)
	assert.NotContains(t, string(codeHash), code)
}
