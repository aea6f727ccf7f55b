package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
)

func TestPublishReportsChangesAndWarnings(t *testing.T) {
	server := startServer(t)
	server.publish(contenttest.NewDocument())
	edited := contenttest.NewDocument()
	edited.Sessions[0].EndsAt = contenttest.GetEventTime(1, 10, 30)

	report := decodeBody[content.PublishReport](server.sendAsAdmin(http.MethodPut, "/admin/content", edited))

	assert.Equal(t, []content.Change{{
		Entity: content.EntitySession, ID: "anatomy", ChangeType: content.ChangeTypeChanged, ChangedFields: []string{"endsAt"},
	}}, report.Changes)
	require.Len(t, report.Warnings, 1)
	assert.Contains(t, report.Warnings[0].Message, "Lucía Díaz is in two sessions")
}

func TestPublishAcceptsLiveDemoWithASpace(t *testing.T) {
	server := startServer(t)
	document := contenttest.NewDocument()
	document.Sessions[0].Type = "live demo"

	server.publish(document)

	assert.Equal(t, content.SessionTypeLiveDemo, server.getServedDocument().Sessions[0].Type)
}

func TestInvalidPublishListsEveryError(t *testing.T) {
	invalid := newRetitledDocument("")
	invalid.Venue.Lng = 181

	details := startServer(t).sendAsAdmin(http.MethodPut, "/admin/content", invalid).
		requireError(http.StatusUnprocessableEntity, "invalid_content")

	require.Len(t, details, 2)
	assert.Equal(t, []string{"sessions[0].title", "venue.lng"}, []string{details[0].Path, details[1].Path})
}

func TestRefusedPublishChangesNothing(t *testing.T) {
	server := startServer(t)
	version := server.publish(contenttest.NewDocument())
	edited := newRetitledDocument("New title")

	for _, scenario := range []struct {
		query          string
		body           any
		expectedStatus int
		expectedCode   string
	}{
		{"", []byte(`{"event":`), http.StatusBadRequest, "malformed_request"},
		{"", []byte(`{}`), http.StatusUnprocessableEntity, "invalid_content"},
		{"", newRetitledDocument(strings.Repeat("a", content.MaxDocumentSize)), http.StatusRequestEntityTooLarge, "content_too_large"},
		{"?dryRun=yes", edited, http.StatusBadRequest, "malformed_request"},
		{"?dryRun", edited, http.StatusBadRequest, "malformed_request"},
		{"?baseVersion=", edited, http.StatusBadRequest, "malformed_request"},
		{"?baseVersion=0", edited, http.StatusConflict, "content_version_conflict"},
		{fmt.Sprint("?baseVersion=", version-1), edited, http.StatusConflict, "content_version_conflict"},
	} {
		server.sendAsAdmin(http.MethodPut, "/admin/content"+scenario.query, scenario.body).
			requireError(scenario.expectedStatus, scenario.expectedCode)

		assert.Equal(t, version, server.getServedDocument().Event.ContentVersion)
	}
}

func TestDryRunStoresNothingAndGivesTheBaseVersion(t *testing.T) {
	server := startServer(t)
	document := contenttest.NewDocument()

	report := decodeBody[content.PublishReport](server.sendAsAdmin(http.MethodPut, "/admin/content?dryRun=true", document))

	assert.NotEmpty(t, report.Changes)
	server.get("/content").requireStatus(http.StatusNotFound)
	server.sendAsAdmin(http.MethodPut, fmt.Sprint("/admin/content?baseVersion=", report.ContentVersion), document).
		requireStatus(http.StatusOK)
}

func TestRestorePublishesTheOldDocumentAsANewVersion(t *testing.T) {
	server := startServer(t)
	firstVersion := server.publish(newRetitledDocument("First"))
	secondVersion := server.publish(newRetitledDocument("Second"))

	server.sendAsAdmin(http.MethodPost, fmt.Sprintf("/admin/content/versions/%d/restore", firstVersion), nil).
		requireStatus(http.StatusOK)

	served := server.getServedDocument()
	assert.Equal(t, "First", served.Sessions[0].Title)
	assert.Greater(t, served.Event.ContentVersion, secondVersion)
}

func TestRestoreOfAnUnknownVersionIsNotFound(t *testing.T) {
	startServer(t).sendAsAdmin(http.MethodPost, "/admin/content/versions/7/restore", nil).
		requireError(http.StatusNotFound, "content_version_not_found")
}

func TestVersionsAreListedNewestFirst(t *testing.T) {
	server := startServer(t)
	firstVersion := server.publish(newRetitledDocument("First"))
	secondVersion := server.publish(newRetitledDocument("Second"))

	actual := decodeBody[struct{ Versions []content.VersionInfo }](server.sendAsAdmin(http.MethodGet, "/admin/content/versions", nil))

	assert.Equal(t, []content.VersionInfo{
		{Version: secondVersion, PublishedAt: initialTime, PublishedBy: "API"},
		{Version: firstVersion, PublishedAt: initialTime, PublishedBy: "API"},
	}, actual.Versions)
}
