package console_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/consolestore"
	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/spreadsheet/spreadsheettest"
)

const (
	programmeUploadURL = "/console/programme/previews"
	anatomyRow         = "Day 1,09:00,10:00,Hall A,,Midface anatomy,lecture,Lucía Díaz,Danger zones at a dose <5 U."
	fillersRow         = "Day 1,10:00,11:00,Hall B,B1,Filler complications,panel,Lucía Díaz; Ahmed Mansour,"
	lunchRow           = "Day 2,13:00,14:00,Hall A,,Lunch,break,,"
	exosomesRow        = "Day 2,15:00,15:20,Hall B,,Exosomes,lecture,,"
)

func (b *browser) uploadSessions(rows ...string) response {
	text := "Date,Start,End,Hall,Room,Title,Type,Speakers,Description\n" + strings.Join(rows, "\n")
	return b.upload(programmeUploadURL, "sessions.csv", []byte(text), map[string]string{"sheet": "Sessions"})
}

func (b *browser) uploadAddedSession() response {
	return b.uploadSessions(anatomyRow, fillersRow, lunchRow, exosomesRow).requireStatus(http.StatusOK)
}

// createTalkRows returns the rows of rowCount consecutive sessions.
func createTalkRows(rowCount int) []string {
	rows := make([]string, rowCount)
	for index := range rows {
		rows[index] = fmt.Sprintf("Day 1,09:%02d,09:%02d,Hall A,,Talk %d,lecture,,", index, index+1, index)
	}
	return rows
}

func TestFirstUploadIsPublishedOnlyAfterTheReview(t *testing.T) {
	server := startEmptyInstance(t)
	workbook := spreadsheettest.NewWorkbook(t,
		spreadsheettest.NewSheet("Event", "Name|Start date|End date", "Example Congress|2026-12-04|2026-12-05"),
		spreadsheettest.NewSheet("Venue", "Name|Description|Latitude|Longitude", "Example Museum|By the lake|30|31"),
	)

	review := server.signIn(organiserEmail).upload(programmeUploadURL, "first.xlsx", workbook, nil)
	assert.Contains(t, review.getText(), "first.xlsx compared with what attendees see now")
	assert.Zero(t, server.loadContent().Event.ContentVersion)

	overview := review.submitForm("Publish changes", nil).getText()
	assert.Equal(t, "Example Congress", server.loadContent().Event.Name)
	assert.Contains(t, overview, "Last published on 4 Dec 2026, 08:42 by "+organiserEmail)
}

func TestReviewShowsValuesBeforeAndAfter(t *testing.T) {
	client := startInstance(t).signIn(organiserEmail)

	actual := client.uploadSessions(
		strings.Replace(anatomyRow, "09:00,10:00,Hall A", "09:30,10:30,Hall B", 1),
		strings.Replace(fillersRow, "; Ahmed Mansour", "", 1),
		exosomesRow,
	).getText()

	for _, expected := range []string{
		"1 added 2 changed 1 removed 12 unchanged",
		"Time Midface anatomy Day 1, 09:00–10:00 Day 1, 09:30–10:30 Hall Midface anatomy Hall A Hall B",
		"Speakers Filler complications Lucía Díaz, Ahmed Mansour Lucía Díaz",
		"Added Exosomes — Day 2, 15:00–15:20, Hall B",
		"Removed Lunch Day 2, 13:00–14:00, Hall A Attendees lose their star",
		"Sessions, rows 2 and 3: Lucía Díaz is in two sessions",
	} {
		assert.Contains(t, actual, expected)
	}
}

func TestUploadWithErrorsNamesEachCell(t *testing.T) {
	actual := startInstance(t).signIn(organiserEmail).uploadSessions(anatomyRow, strings.Replace(lunchRow, "13:00", "noon", 1))

	assert.Contains(t, actual.requireStatus(http.StatusUnprocessableEntity).getText(), "Sessions, row 3, Start “noon” is not a time")
	_, values := actual.readForm("Upload and review")
	assert.Equal(t, "Sessions", values.Get("sheet"))
}

func TestUneditedDownloadHasNothingToPublish(t *testing.T) {
	client := startInstance(t).signIn(organiserEmail)
	workbook := client.get("/console/programme/export").body

	actual := client.upload(programmeUploadURL, "programme.xlsx", []byte(workbook), nil).getText()

	assert.Contains(t, actual, "Nothing to publish")
	assert.NotContains(t, actual, "Publish changes")
}

func TestPreviewIsPublishedByAnotherInstance(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)
	review := client.uploadAddedSession()

	client.server = server.startPeer(defaultStaff)
	review.submitForm("Publish changes", nil).requireStatus(http.StatusOK)

	assert.Len(t, server.loadContent().Sessions, 4)
}

func TestDiscardedPreviewCannotBePublished(t *testing.T) {
	server := startInstance(t)
	review := server.signIn(organiserEmail).uploadAddedSession()

	review.submitForm("Discard", nil).requireStatus(http.StatusOK)

	review.submitForm("Publish changes", nil).requireStatus(http.StatusNotFound)
	assert.Len(t, server.loadContent().Sessions, 3)
}

func TestPreviewExpires(t *testing.T) {
	server := startInstance(t)
	review := server.signIn(organiserEmail).uploadAddedSession()

	server.clock.Advance(consolestore.PreviewLifetime)

	assert.Contains(t, review.submitForm("Publish changes", nil).requireStatus(http.StatusNotFound).getText(), "no longer open")
}

func TestMalformedOrForeignPreviewIDIsNotFound(t *testing.T) {
	client := startInstance(t).signIn(organiserEmail)
	registrationReview := client.uploadRegistrations("list.csv", "R-2,Mona Ragab,mona@example.com,paid")

	client.get(programmeUploadURL + "/not-a-uuid").requireStatus(http.StatusNotFound)
	client.get(strings.Replace(registrationReview.url, "registrations", "programme", 1)).requireStatus(http.StatusNotFound)
}

func TestOutdatedPreviewIsRefused(t *testing.T) {
	server := startInstance(t)
	review := server.signIn(organiserEmail).uploadAddedSession()
	server.publishEdit(func(document *content.Document) { document.Venue.Name = "New Museum" })
	expected := server.loadContent()

	actual := review.submitForm("Publish changes", nil)

	assert.Contains(t, actual.requireStatus(http.StatusConflict).getText(), "Someone else has published")
	assert.Equal(t, expected, server.loadContent())
}

func TestOnlyRemovingOverATenthOfTheSessionsAsksAgain(t *testing.T) {
	server := startInstance(t)
	server.publishEdit(func(document *content.Document) { document.Sessions = nil })
	client := server.signIn(organiserEmail)
	client.uploadSessions(createTalkRows(20)...).submitForm("Publish changes", nil)

	client.uploadSessions(createTalkRows(18)...).submitForm("Publish changes", nil)
	require.Len(t, server.loadContent().Sessions, 18)

	question := client.uploadSessions(createTalkRows(16)...).submitForm("Publish changes", nil)
	assert.Contains(t, question.getText(), "Remove 2 of 18 sessions?")
	require.Len(t, server.loadContent().Sessions, 18)

	question.submitForm("Remove 2 sessions and publish", nil)
	assert.Len(t, server.loadContent().Sessions, 16)
}

func TestRestoreIsReviewedAndConfirmedLikeAnUpload(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)
	server.clock.Advance(time.Hour)
	client.uploadAddedSession().submitForm("Publish changes", nil)

	review := client.get("/console/programme/history").submitForm("Restore", nil)
	assert.Contains(t, review.getText(), "The version of 4 Dec 2026, 08:42 compared with")
	question := review.submitForm("Publish changes", nil)
	require.Len(t, server.loadContent().Sessions, 4)
	server.clock.Advance(time.Hour)
	question.submitForm("Remove 1 session and publish", nil)

	assert.Empty(t, content.Diff(content.Normalize(contenttest.NewDocument()), server.loadContent()))
	assert.Contains(t, client.get("/console/programme/history").getText(), "4 Dec 2026, 10:42 "+organiserEmail+" In the app now "+
		"4 Dec 2026, 09:42 "+organiserEmail+" Restore 4 Dec 2026, 08:42 colleague@example.com Restore")
}
