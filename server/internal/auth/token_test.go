package auth_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/auth"
)

func (f fixture) signInStaff(email string) string {
	f.t.Helper()
	token, err := f.SignInStaff(f.t.Context(), email, f.requestCode(email))
	require.NoError(f.t, err)
	return token
}

func (f fixture) signInAttendee(email string) string {
	f.t.Helper()
	token, err := f.SignInAttendee(f.t.Context(), email, f.requestCode(email))
	require.NoError(f.t, err)
	return token
}

func (f fixture) parseToken(signedToken string) *jwt.Token {
	f.t.Helper()
	token, err := jwt.ParseWithClaims(signedToken, &jwt.RegisteredClaims{}, f.GetVerificationKey)
	require.NoError(f.t, err)
	return token
}

func TestTokensHaveTheirLifetimes(t *testing.T) {
	f := newFixture(t)
	for token, expected := range map[string]time.Duration{
		f.signInAttendee(attendeeEmail): 90 * 24 * time.Hour,
		f.signInStaff(organiserEmail):   72 * time.Hour,
	} {
		claims := f.parseToken(token).Claims.(*jwt.RegisteredClaims)

		assert.Equal(t, expected, claims.ExpiresAt.Sub(claims.IssuedAt.Time))
	}
}

func TestConsoleTokenGivesRoleOfAddress(t *testing.T) {
	f := newFixture(t)
	for email, expectedRole := range map[string]auth.Role{organiserEmail: auth.RoleOrganiser, doorEmail: auth.RoleCheckInStaff} {
		member, err := f.AuthenticateStaff(f.signInStaff(email))

		require.NoError(t, err)
		assert.Equal(t, auth.StaffMember{Email: email, Role: expectedRole}, member)
	}
}

func TestStaffSignInRevealsMissingAccessOnlyForValidCode(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode(attendeeEmail)

	_, wrongCodeError := f.SignInStaff(t.Context(), attendeeEmail, wrongCode)
	_, validCodeError := f.SignInStaff(t.Context(), attendeeEmail, code)

	require.ErrorIs(t, wrongCodeError, auth.ErrInvalidCode)
	assert.ErrorIs(t, validCodeError, auth.ErrNotStaff)
}

func TestAttendeeTokenOfOrganiserDoesNotOpenConsole(t *testing.T) {
	f := newFixture(t)

	_, err := f.AuthenticateStaff(f.signInAttendee(organiserEmail))

	assert.ErrorIs(t, err, auth.ErrInvalidToken)
}

func TestConsoleTokenIsNoAttendeeToken(t *testing.T) {
	f := newFixture(t)

	_, err := auth.GetAttendeeEmail(f.parseToken(f.signInStaff(organiserEmail)))

	assert.ErrorIs(t, err, auth.ErrInvalidToken)
}

func TestRemovingAddressEndsConsoleAccess(t *testing.T) {
	f := newFixture(t)
	token := f.signInStaff(organiserEmail)
	f.options.Staff = auth.Staff{}

	_, err := auth.NewService(f.options).AuthenticateStaff(token)

	assert.ErrorIs(t, err, auth.ErrInvalidToken)
}

func TestDefectiveConsoleTokenIsRefused(t *testing.T) {
	f := newFixture(t)
	future, past := jwt.NewNumericDate(time.Now().Add(time.Hour)), jwt.NewNumericDate(time.Now().Add(-time.Hour))
	scenarios := map[string]struct {
		method    jwt.SigningMethod
		key       any
		expiresAt *jwt.NumericDate
	}{
		"expired":           {jwt.SigningMethodHS256, []byte(secret), past},
		"no expiry":         {jwt.SigningMethodHS256, []byte(secret), nil},
		"another secret":    {jwt.SigningMethodHS256, []byte("another secret"), future},
		"another algorithm": {jwt.SigningMethodHS512, []byte(secret), future},
		"unsigned":          {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, future},
	}
	for name, scenario := range scenarios {
		claims := jwt.RegisteredClaims{Subject: organiserEmail, Audience: jwt.ClaimStrings{"console"}, ExpiresAt: scenario.expiresAt}
		token, err := jwt.NewWithClaims(scenario.method, claims).SignedString(scenario.key)
		require.NoError(t, err)

		_, err = f.AuthenticateStaff(token)

		assert.ErrorIs(t, err, auth.ErrInvalidToken, name)
	}
}
