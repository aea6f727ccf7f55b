package console_test

import (
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/auth"
)

const signInURL = "/console/sign-in"

var routeParameterPattern = regexp.MustCompile(`:\w+`)

// listPrivateRoutes returns every registered console route that needs a session, with its parameters filled in.
func (s *instance) listPrivateRoutes() []fiber.Route {
	routes := slices.DeleteFunc(s.app.GetRoutes(true), func(route fiber.Route) bool {
		isPublic := strings.HasPrefix(route.Path, signInURL) || strings.HasPrefix(route.Path, "/console/static/")
		return !strings.HasPrefix(route.Path, "/console") || isPublic || route.Method == http.MethodHead
	})
	require.NotEmpty(s.t, routes)
	for index, route := range routes {
		routes[index].Path = routeParameterPattern.ReplaceAllString(route.Path, "1")
	}
	return routes
}

func assertEveryRouteAsksToSignIn(t *testing.T, client *browser) {
	t.Helper()
	for _, route := range client.server.listPrivateRoutes() {
		actual := client.send(route.Method, route.Path, http.Header{"X-Csrf-Token": {client.csrfToken}}, nil)
		assert.True(t, strings.HasPrefix(actual.url, signInURL), "%s %s opened %s", route.Method, route.Path, actual.url)
	}
}

func TestAnonymousClientOpensNothing(t *testing.T) {
	assertEveryRouteAsksToSignIn(t, startInstance(t).newBrowser())
}

func TestAttendeeTokenOfAnOrganiserOpensNothing(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)
	server.clock.Advance(time.Minute)
	require.NoError(t, server.Auth.RequestCode(t.Context(), organiserEmail))
	token, err := server.Auth.SignInAttendee(t.Context(), organiserEmail, server.getLastCode(organiserEmail))
	require.NoError(t, err)

	client.cookie.Value = token
	client.header.Set("Authorization", "Bearer "+token)

	assertEveryRouteAsksToSignIn(t, client)
}

func TestCheckInStaffReachOnlyCheckIn(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(doorEmail)

	start := client.get("/console").requireStatus(http.StatusOK)
	assert.Equal(t, "/console/check-in", start.url)
	assert.NotContains(t, start.getText(), "Registrations")
	for _, route := range server.listPrivateRoutes() {
		if strings.HasPrefix(route.Path, "/console/programme") || strings.HasPrefix(route.Path, "/console/registrations") {
			actual := client.send(route.Method, route.Path, http.Header{"X-Csrf-Token": {client.csrfToken}}, nil)
			assert.Contains(t, actual.requireStatus(http.StatusForbidden).getText(), "This page is for organisers")
		}
	}
}

func TestRemovingAnAddressEndsItsAccess(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)

	client.server = server.startPeer(auth.Staff{CheckInStaffEmails: []string{doorEmail}})

	assertEveryRouteAsksToSignIn(t, client)
}

func TestSignInLasts72Hours(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)

	server.clock.Advance(72*time.Hour - time.Second)
	assert.Equal(t, "/console/programme", client.get("/console").url)
	server.clock.Advance(time.Second)
	assert.Equal(t, signInURL, client.get("/console").url)
}

func TestFormSubmittedAfterTheSignInExpiredIsReportedAsUnsaved(t *testing.T) {
	server := startInstance(t)
	form := server.signIn(organiserEmail).get("/console/registrations/new")
	server.clock.Advance(auth.ConsoleTokenLifetime)

	actual := form.submitForm("Add registration", url.Values{"fullName": {"Dr Mona Ragab"}})

	assert.Contains(t, actual.getText(), "your last change was not saved")
}

func TestLoggingOutAfterTheSignInExpiredReportsNoUnsavedChange(t *testing.T) {
	server := startInstance(t)
	startPage := server.signIn(organiserEmail).get("/console")
	server.clock.Advance(auth.ConsoleTokenLifetime)

	actual := startPage.submitForm("Log out", nil)

	assert.Equal(t, signInURL, actual.url)
	assert.NotContains(t, actual.getText(), "not saved")
}

func TestLoggingOutInvalidatesACopyOfTheCookieOnEveryInstance(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)
	copied := *client
	copied.server = server.startPeer(defaultStaff)

	client.get("/console").submitForm("Log out", nil)

	assert.Negative(t, client.cookie.MaxAge)
	assertEveryRouteAsksToSignIn(t, &copied)
}

func TestSessionCookieIsSecure(t *testing.T) {
	cookie := startInstance(t).signIn(organiserEmail).cookie

	assert.True(t, cookie.Secure)
	assert.True(t, cookie.HttpOnly)
	assert.Equal(t, http.SameSiteLaxMode, cookie.SameSite)
	assert.Equal(t, 72*60*60, cookie.MaxAge)
}

func TestScriptWithoutASessionReceives401InsteadOfARedirect(t *testing.T) {
	actual := startInstance(t).newBrowser().postJSON("/console/check-in/scans", map[string]string{"text": "1"})

	assert.Equal(t, "invalid_token", actual.requireStatus(http.StatusUnauthorized).getField("code"))
}

func TestEveryPostRefusesAMissingOrForeignCSRFToken(t *testing.T) {
	server := startInstance(t)
	client, foreignToken := server.signIn(organiserEmail), server.signIn(doorEmail).csrfToken

	for _, route := range server.listPrivateRoutes() {
		if route.Method != http.MethodPost {
			continue
		}
		for _, token := range []string{"", foreignToken} {
			actual := client.post(route.Path, url.Values{"csrfToken": {token}})
			assert.Equal(t, http.StatusForbidden, actual.status, route.Path)
		}
	}
}

func TestFormFromOneInstanceIsAcceptedByAnother(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)
	form := client.get("/console/registrations/new")

	client.server = server.startPeer(defaultStaff)
	actual := form.submitForm("Add registration", url.Values{"fullName": {"Dr Mona Ragab"}})

	assert.Contains(t, actual.getText(), "Dr Mona Ragab has been added.")
}

func TestSignInChecksTheOriginOfTheRequest(t *testing.T) {
	server := startInstance(t)
	for name, scenario := range map[string]struct {
		header         http.Header
		expectedStatus int
	}{
		"cross-site form":   {http.Header{"Sec-Fetch-Site": {"cross-site"}}, http.StatusForbidden},
		"sibling subdomain": {http.Header{"Sec-Fetch-Site": {"same-site"}}, http.StatusForbidden},
		"foreign origin":    {http.Header{"Origin": {"https://other.example.org"}}, http.StatusForbidden},
		"TLS proxy":         {http.Header{"Origin": {"https://example.com"}}, http.StatusOK},
		"TLS proxy that rewrites Host": {
			http.Header{"Origin": {"https://congress.example.org"}, "Sec-Fetch-Site": {"same-origin"}}, http.StatusOK,
		},
	} {
		server.clock.Advance(time.Minute)
		client := server.newBrowser()
		client.header = scenario.header

		assert.Equal(t, scenario.expectedStatus, client.post(signInURL, url.Values{"email": {organiserEmail}}).status, name)
	}
}
