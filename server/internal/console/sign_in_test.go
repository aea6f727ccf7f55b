package console_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/valyala/fasthttp"
)

func (b *browser) requestCode(target, email string) response {
	return b.get(target).submitForm("Email me a code", url.Values{"email": {email}})
}

func TestInvalidEmailIsKeptInTheForm(t *testing.T) {
	actual := startEmptyInstance(t).newBrowser().requestCode(signInURL, "organiser@example")

	assert.Contains(t, actual.requireStatus(http.StatusUnprocessableEntity).getText(), "This is not an email address.")
	_, values := actual.readForm("Email me a code")
	assert.Equal(t, "organiser@example", values.Get("email"))
}

func TestMailedCodeWorksAfterAWrongOne(t *testing.T) {
	server := startEmptyInstance(t)
	refusal := server.newBrowser().requestCode(signInURL, " Organiser@Example.com").submitForm("Sign in", url.Values{"code": {"1"}})
	assert.Contains(t, refusal.requireStatus(http.StatusUnauthorized).getText(), "That code is wrong")

	actual := refusal.submitForm("Sign in", url.Values{"code": {server.getLastCode(organiserEmail)}})

	assert.Equal(t, "/console/programme", actual.url)
}

func TestRepeatedRequestStillOffersTheCodeField(t *testing.T) {
	server := startEmptyInstance(t)
	client := server.newBrowser()
	client.requestCode(signInURL, doorEmail)

	refusal := client.requestCode(signInURL, doorEmail).requireStatus(http.StatusTooManyRequests)

	assert.Equal(t, "/console/check-in", refusal.submitForm("Sign in", url.Values{"code": {server.getLastCode(doorEmail)}}).url)
}

func TestAddressThatIsNotStaffIsRefusedOnlyAfterItsCode(t *testing.T) {
	server := startEmptyInstance(t)
	client := server.newBrowser()
	codeForm := client.requestCode(signInURL, attendeeEmail).requireStatus(http.StatusOK)

	actual := codeForm.submitForm("Sign in", url.Values{"code": {server.getLastCode(attendeeEmail)}})

	assert.Contains(t, actual.requireStatus(http.StatusForbidden).getText(), "has no access to the console")
	assert.Nil(t, client.cookie)
}

func TestSignInReturnsOnlyToTheDesk(t *testing.T) {
	server := startEmptyInstance(t)
	for target, expectedURL := range map[string]string{
		"/console/check-in":                          "/console/check-in",
		signInURL + "?next=//other.example.org/page": "/console/programme",
	} {
		server.clock.Advance(time.Minute)
		codeForm := server.newBrowser().requestCode(target, organiserEmail)

		assert.Equal(t, expectedURL, codeForm.submitForm("Sign in", url.Values{"code": {server.getLastCode(organiserEmail)}}).url)
	}
}

func TestSignInAndTheDeskRefuseABodyOver4KB(t *testing.T) {
	server := startEmptyInstance(t)

	for _, target := range []string{signInURL, signInURL + "/code", "/console/check-in/scans"} {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, target, strings.NewReader(strings.Repeat("a", 4097)))
		_, err := server.app.Test(request, -1) //nolint:bodyclose // There is no response with an error.
		assert.ErrorIs(t, err, fasthttp.ErrBodyTooLarge, target)
	}
}
