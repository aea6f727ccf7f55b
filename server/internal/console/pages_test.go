package console_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/content"
	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
	"congressagenda/internal/testsupport"
)

const markup = `"><b id=x>&'/?#`

func TestUsersTextStaysTextOnEveryPage(t *testing.T) {
	server := startInstance(t)
	server.publishEdit(func(document *content.Document) {
		document.Event.Name, document.Halls[0].Name, document.Speakers[0].FullName = markup, markup, markup
		document.Sessions[0].ID, document.Sessions[0].Title, document.Sessions[0].Room = markup, markup, markup
	})
	fields := registrationtest.NewFields(markup, attendeeEmail)
	fields.Category = markup
	registrationtest.Put(t, server.Registrations, markup, fields)
	client := server.signIn(organiserEmail)
	scan := client.submitEntry(map[string]string{"registrationId": markup})
	search := client.postJSON("/console/check-in/search", map[string]string{"text": "nadia"})

	query := "?id=" + url.QueryEscape(markup) + "&query=" + url.QueryEscape(markup)
	pages := []response{
		client.get("/console/programme/history").submitForm("Restore", nil),
		client.uploadRegistrations(strings.ReplaceAll(markup, "/", "")+".csv", `R-2,<b id=x>,,paid`, `R-3,A,a@example.com,<b id=x>`),
	}
	for _, path := range []string{
		"programme", "programme/sessions", "programme/sessions/edit", "programme/sessions/remove", "programme/pictures",
		"registrations", "registrations/edit", "registrations/delete", "registrations/door-list", "check-in",
	} {
		pages = append(pages, client.get("/console/"+path+query))
	}

	for _, page := range pages {
		assert.Contains(t, page.requireStatus(http.StatusOK).getText(), "<b id=x>", page.url)
		assert.NotContains(t, page.body, "<b id=x>", page.url)
	}
	assert.Contains(t, scan.getFragmentText("resultHtml"), markup)
	assert.Contains(t, search.getFragmentText("matchesHtml"), markup)
}

func TestPageHasAStrictPolicyAndOnlyEmbeddedResources(t *testing.T) {
	client := startInstance(t).signIn(doorEmail)

	page := client.get("/console/check-in")

	assert.Equal(t, "no-store", page.header.Get("Cache-Control"))
	assert.Contains(t, page.header.Get("Content-Security-Policy"), "default-src 'none'; script-src 'self'; style-src 'self';")
	for node := range page.document.Descendants() {
		if node.Data == "link" || node.Data == "script" {
			resource := client.get(getAttribute(node, "href") + getAttribute(node, "src")).requireStatus(http.StatusOK)
			assert.Contains(t, resource.header.Get("Cache-Control"), "immutable", resource.url)
		}
	}
}

func TestStaticFileOfAnotherReleaseIsNotCached(t *testing.T) {
	actual := startEmptyInstance(t).newBrowser().get("/console/static/0123/styles/theme.css").requireStatus(http.StatusOK)

	assert.Equal(t, "no-store", actual.header.Get("Cache-Control"))
}

func TestEveryPageOpensBeforeTheFirstPublish(t *testing.T) {
	client := startEmptyInstance(t).signIn(organiserEmail)

	for _, path := range []string{
		"programme", "programme/sessions", "programme/pictures", "programme/history", "programme/template", "programme/export",
		"registrations", "registrations/files", "registrations/export", "registrations/door-list", "check-in",
	} {
		assert.Equal(t, http.StatusOK, client.get("/console/"+path).status, path)
	}
}

func TestFlashIsShownOnce(t *testing.T) {
	server := startInstance(t)
	server.putAttendee()
	client := server.signIn(organiserEmail)

	first := client.get(attendeeURL).submitForm("Save changes", nil)

	assert.Contains(t, first.getText(), "Saved.")
	assert.NotContains(t, client.get(first.url).getText(), "Saved.")
}

func TestDatabaseOutageShowsAPageAndKeepsTheSession(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)

	testsupport.SetDatabaseAvailable(t, server.databaseURL, false)
	assert.Contains(t, client.get("/console/programme").requireStatus(http.StatusServiceUnavailable).getText(), "Try again shortly")
	testsupport.SetDatabaseAvailable(t, server.databaseURL, true)

	testsupport.WaitUntil(t, "the page opens again", func() bool { return client.get("/console").url == "/console/programme" })
}

func TestLogsHoldNoPersonalData(t *testing.T) {
	server := startInstance(t)
	server.putAttendee(func(fields *registration.Fields) { fields.BadgeCode = "BADGE-7" })
	client := server.signIn(organiserEmail)

	client.get("/console/registrations?query=nadia")
	client.get(attendeeURL).submitForm("Save changes", url.Values{"email": {"nadia@example"}})
	client.submitEntry(map[string]string{"text": "nadia"})
	client.submitEntry(map[string]string{"text": "BADGE-7"})

	assert.Contains(t, server.logs.String(), "/console/check-in/scans")
	for _, text := range []string{"nadia", "@", "BADGE-7", "R-1", client.cookie.Value, client.csrfToken} {
		assert.NotContains(t, server.logs.String(), text)
	}
}
