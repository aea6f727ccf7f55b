package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const unregisteredEmail = "stranger@example.com"

func (s *testServer) requestCode(email string) response {
	s.t.Helper()
	return s.send(request{method: http.MethodPost, path: "/auth/request-code", body: map[string]string{"email": email}})
}

func (s *testServer) verifyCode(email, code string) response {
	s.t.Helper()
	return s.send(request{method: http.MethodPost, path: "/auth/verify", body: map[string]string{"email": email, "code": code}})
}

func (s *testServer) getRegistration(token string) response {
	s.t.Helper()
	return s.send(request{method: http.MethodGet, path: "/registration", bearer: token})
}

// signIn reads the code from the SMTP server and returns the attendee token.
func (s *testServer) signIn(email string) string {
	s.t.Helper()
	s.requestCode(email).requireStatus(http.StatusAccepted)
	verified := s.verifyCode(email, s.smtp.WaitForCode(email)).requireStatus(http.StatusOK)
	return decodeBody[map[string]string](verified)["token"]
}

func TestSignInGivesCombinedRegistration(t *testing.T) {
	server := startServer(t)
	server.putRegistration("R-1", map[string]any{"status": "cancelled", "products": []string{"cadaveric_course"}})
	server.putRegistration("R-2", map[string]any{"badgeCode": "SECOND", "products": []string{"masterclass"}})
	server.putRegistration("R-3", map[string]any{"fullName": "NADIA HASSAN"})

	actual := server.getRegistration(server.signIn(nadiaEmail)).requireStatus(http.StatusOK)

	assert.JSONEq(t, `{
		"registrationId": "R-2", "badgeCode": "SECOND", "fullName": "Dr Nadia Hassan", "email": "nadia@example.com",
		"category": "Physician", "products": ["congress", "masterclass"], "status": "confirmed", "attendance": []
	}`, string(actual.body))
	assert.Equal(t, "no-store", actual.header.Get("Cache-Control"))
}

func TestEmailWithSeveralNamesSignsInAsFirstPerson(t *testing.T) {
	server := startServer(t)
	server.putRegistration("R-2", nil)
	server.putRegistration("R-1", map[string]any{"fullName": "Amr Said", "products": []string{"masterclass"}})

	actual := decodeBody[map[string]any](server.getRegistration(server.signIn(nadiaEmail)))

	assert.Equal(t, "R-2", actual["registrationId"])
	assert.Equal(t, []any{"congress"}, actual["products"])
}

func TestUnregisteredAddressSignsInAndHasNoRegistration(t *testing.T) {
	server := startServer(t)
	server.putRegistration("R-1", nil)

	server.getRegistration(server.signIn(unregisteredEmail)).requireError(http.StatusNotFound, "registration_not_found")
}

func TestNoReplyRevealsWhetherAddressIsRegistered(t *testing.T) {
	server := startServer(t)
	server.putRegistration("R-1", nil)
	collectReplies := func(email string) (replies []any) {
		responses := []response{server.verifyCode(email, "wrong"), server.requestCode(email), server.requestCode(email)}
		for range 10 {
			responses = append(responses, server.verifyCode(email, "wrong"))
		}
		for _, actual := range responses {
			actual.header.Del("Date")
			replies = append(replies, actual.status, actual.header, string(actual.body))
		}
		return replies
	}

	assert.Equal(t, collectReplies(nadiaEmail), collectReplies(unregisteredEmail))
}

func TestWrongCodeIsUnauthorized(t *testing.T) {
	server := startServer(t)
	server.requestCode(nadiaEmail).requireStatus(http.StatusAccepted)

	server.verifyCode(nadiaEmail, "wrong").requireError(http.StatusUnauthorized, "invalid_code")
}

func TestEarlyResendGetsRetryAfter(t *testing.T) {
	server := startServer(t)
	server.requestCode(nadiaEmail).requireStatus(http.StatusAccepted)
	server.clock.Advance(10 * time.Second)

	actual := server.requestCode(nadiaEmail)

	actual.requireError(http.StatusTooManyRequests, "too_many_code_requests")
	assert.Equal(t, "20", actual.header.Get("Retry-After"))
}

func TestSignInResetEndsLockout(t *testing.T) {
	server := startServer(t)
	for range 10 {
		server.verifyCode(nadiaEmail, "wrong")
	}
	server.verifyCode(nadiaEmail, "wrong").requireError(http.StatusTooManyRequests, "too_many_attempts")

	server.sendAsAdmin(http.MethodPost, "/admin/sign-in-resets", map[string]string{"email": nadiaEmail}).
		requireStatus(http.StatusNoContent)

	assert.NotEmpty(t, server.signIn(nadiaEmail))
}

func TestDefectiveCodeRequestIsRefused(t *testing.T) {
	server := startServer(t)
	scenarios := []struct {
		body           string
		expectedStatus int
		expectedCode   string
	}{
		{``, http.StatusBadRequest, "malformed_request"},
		{`email=nadia@example.com`, http.StatusBadRequest, "malformed_request"},
		{`["nadia@example.com"]`, http.StatusBadRequest, "malformed_request"},
		{"{\"email\": \"luc\xeda@example.com\"}", http.StatusBadRequest, "malformed_request"},
		{`{"email": 1}`, http.StatusUnprocessableEntity, "invalid_request"},
		{`{}`, http.StatusUnprocessableEntity, "invalid_email"},
		{`{"email": "nadia"}`, http.StatusUnprocessableEntity, "invalid_email"},
	}
	for _, scenario := range scenarios {
		server.send(request{method: http.MethodPost, path: "/auth/request-code", body: []byte(scenario.body)}).
			requireError(scenario.expectedStatus, scenario.expectedCode)
	}
}

func TestRegistrationNeedsUnexpiredAttendeeToken(t *testing.T) {
	server := startServer(t)
	server.putRegistration("R-1", nil)
	signToken := func(audience string, expiresAt *jwt.NumericDate) string {
		claims := jwt.RegisteredClaims{Subject: nadiaEmail, Audience: jwt.ClaimStrings{audience}, ExpiresAt: expiresAt}
		token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(tokenSecret))
		require.NoError(t, err)
		return token
	}
	future, past := jwt.NewNumericDate(time.Now().Add(time.Hour)), jwt.NewNumericDate(time.Now().Add(-time.Hour))

	server.getRegistration(signToken("attendee", future)).requireStatus(http.StatusOK)
	for _, token := range []string{
		"", adminKey, checkInKey, signToken("attendee", past), signToken("attendee", nil), signToken("console", future),
	} {
		server.getRegistration(token).requireError(http.StatusUnauthorized, "unauthorized")
	}
}
