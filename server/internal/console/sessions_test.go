package console_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/content"
)

// The session "fillers" has index 1.
const (
	sessionFormURL    = "/console/programme/sessions/edit?id=fillers"
	sessionRemovalURL = "/console/programme/sessions/remove?id=fillers"
	publishLabel      = "Publish change"
)

func TestSessionFormChangesTimeHallTitleAndSpeakers(t *testing.T) {
	server := startInstance(t)

	server.signIn(organiserEmail).get(sessionFormURL).submitForm(publishLabel, url.Values{
		"title": {"Vascular events"}, "date": {"2026-12-05"}, "startsAt": {"15:00"}, "endsAt": {"15:45"},
		"hallId": {"hall-a"}, "speakerIds": {"mansour"},
	}).requireStatus(http.StatusOK)

	actual := server.loadContent().Sessions[1]
	assert.Equal(t,
		[]any{"fillers", "Vascular events", "5 Dec 15:00", "5 Dec 15:45", "hall-a", []string{"mansour"}, content.SessionTypePanel},
		[]any{actual.ID, actual.Title, formatClock(actual.StartsAt), formatClock(actual.EndsAt), actual.HallID, actual.SpeakerIDs, actual.Type})
}

func TestUneditedSessionFormPublishesNothing(t *testing.T) {
	server := startInstance(t)
	server.publishEdit(func(document *content.Document) {
		document.Sessions[1].EndsAt = document.Sessions[1].EndsAt.AddDate(0, 0, 1)
	})
	expected := server.loadContent()

	actual := server.signIn(organiserEmail).get(sessionFormURL).submitForm(publishLabel, nil)

	assert.Contains(t, actual.getText(), "Nothing was changed")
	assert.Equal(t, expected, server.loadContent())
}

func TestUneditedTitleKeepsItsLineBreak(t *testing.T) {
	const expected = "Panel\nFiller complications"
	server := startInstance(t)
	server.publishEdit(func(document *content.Document) { document.Sessions[1].Title = expected })
	form := server.signIn(organiserEmail).get(sessionFormURL)
	_, values := form.readForm(publishLabel)

	form.submitForm(publishLabel, url.Values{"hallId": {"hall-a"}}).requireStatus(http.StatusOK)

	assert.Equal(t, "Panel Filler complications", values.Get("title"))
	assert.Equal(t, expected, server.loadContent().Sessions[1].Title)
}

func TestSessionMayRunPastMidnight(t *testing.T) {
	server := startInstance(t)

	server.signIn(organiserEmail).get(sessionFormURL).submitForm(publishLabel, url.Values{"startsAt": {"22:00"}, "endsAt": {"00:30"}})

	assert.Equal(t, "5 Dec 00:30", formatClock(server.loadContent().Sessions[1].EndsAt))
}

func TestSessionFormWithAnErrorKeepsWhatWasTyped(t *testing.T) {
	form := startInstance(t).signIn(organiserEmail).get(sessionFormURL)

	for end, expectedMessage := range map[string]string{"09:00": "must end after it starts", "soon": "Enter a time"} {
		edits := url.Values{"title": {"Vascular events"}, "endsAt": {end}, "hallId": {"hall-a"}, "speakerIds": {"mansour"}}
		actual := form.submitForm(publishLabel, edits).requireStatus(http.StatusUnprocessableEntity)

		assert.Contains(t, actual.getText(), expectedMessage)
		_, values := actual.readForm(publishLabel)
		assert.Subset(t, values, edits)
	}
}

func TestSessionFormWarnsOnlyAboutItsOwnSession(t *testing.T) {
	server := startInstance(t)
	server.publishEdit(func(document *content.Document) { document.ContactChannels[0].Value = "ask at the desk" })

	actual := server.signIn(organiserEmail).get(sessionFormURL).submitForm(publishLabel, url.Values{"startsAt": {"09:30"}}).getText()

	assert.Contains(t, actual, "Lucía Díaz is in two sessions")
	assert.NotContains(t, actual, "phone number")
}

func TestSessionFormKeepsAnotherPublishOfOtherRecords(t *testing.T) {
	server := startInstance(t)
	form := server.signIn(organiserEmail).get(sessionFormURL)
	server.publishEdit(func(document *content.Document) { document.Sessions = document.Sessions[1:] })

	form.submitForm(publishLabel, url.Values{"title": {"Vascular events"}}).requireStatus(http.StatusOK)

	sessions := server.loadContent().Sessions
	assert.Len(t, sessions, 2)
	assert.Equal(t, "Vascular events", sessions[0].Title)
}

func TestConcurrentEditOfTheSameSessionIsRefusedAndThenMerged(t *testing.T) {
	server := startInstance(t)
	form := server.signIn(organiserEmail).get(sessionFormURL)
	server.publishEdit(func(document *content.Document) { document.Sessions[1].HallID = "hall-a" })
	published := server.loadContent()

	refusal := form.submitForm(publishLabel, url.Values{"title": {"Vascular events"}}).requireStatus(http.StatusConflict)
	assert.Equal(t, published, server.loadContent())

	refusal.submitForm(publishLabel, nil).requireStatus(http.StatusOK)
	actual := server.loadContent().Sessions[1]
	assert.Equal(t, []string{"Vascular events", "hall-a"}, []string{actual.Title, actual.HallID})
}

func TestSessionIsRemovedAfterConfirmation(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)
	question := client.get(sessionRemovalURL)
	assert.Len(t, server.loadContent().Sessions, 3)

	assert.NotContains(t, question.submitForm("Remove session", nil).getText(), "Filler complications")
	client.get(sessionFormURL).requireStatus(http.StatusNotFound)
}

func TestRemovalOfASessionThatChangedMeanwhileIsRefused(t *testing.T) {
	server := startInstance(t)
	question := server.signIn(organiserEmail).get(sessionRemovalURL)
	server.publishEdit(func(document *content.Document) { document.Sessions[1].Title = "Vascular events" })

	question.submitForm("Remove session", nil).requireStatus(http.StatusConflict)

	assert.Len(t, server.loadContent().Sessions, 3)
}
