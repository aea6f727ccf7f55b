package console_test

import (
	"crypto/rand"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/registration"
)

const admittedText = "Admitted at 08:42 Dr Nadia Hassan Physician · Congress"

// submitEntry posts fields as the desk does, with a new scanId unless fields has one.
func (b *browser) submitEntry(fields map[string]string) response {
	entry := map[string]string{"scanId": rand.Text()}
	maps.Copy(entry, fields)
	return b.postJSON("/console/check-in/scans", entry)
}

func (b *browser) scanText(text string) string {
	return b.submitEntry(map[string]string{"text": text}).requireStatus(http.StatusOK).getFragmentText("resultHtml")
}

func TestEachFormOfABadgeCodeIsAScan(t *testing.T) {
	for name, scenario := range map[string]struct {
		badgeCode string
		entry     map[string]string
	}{
		"digits":                      {"204180", map[string]string{"text": " 204180 "}},
		"Arabic-Indic digits":         {"204180", map[string]string{"text": "٢٠٤١٨٠"}},
		"stored Arabic-Indic digits":  {"٢٠٤١٨٠", map[string]string{"text": "٢٠٤١٨٠"}},
		"text that is also a search":  {"Nadia Hassan", map[string]string{"text": "Nadia Hassan"}},
		"after an abandoned search":   {"204180", map[string]string{"text": "tar204180", "textSuffix": "204180"}},
		"Admit button without a code": {"204180", map[string]string{"registrationId": "R-1"}},
	} {
		t.Run(name, func(t *testing.T) {
			server := startInstance(t)
			server.putAttendee(func(fields *registration.Fields) { fields.BadgeCode = scenario.badgeCode })

			actual := server.signIn(doorEmail).submitEntry(scenario.entry)

			assert.Equal(t, admittedText, actual.getFragmentText("resultHtml"))
			assert.Equal(t, "success", actual.getField("tone"))
		})
	}
}

func TestSubmittedNameEmailOrIDIsASearchAndAdmitsNobody(t *testing.T) {
	server := startInstance(t)
	server.putAttendee()
	client := server.signIn(doorEmail)

	for _, text := range []string{"hassan", attendeeEmail, "R-1"} {
		actual := client.submitEntry(map[string]string{"text": text})
		assert.Equal(t, "Dr Nadia Hassan R-1 · Physician · Congress Admit", actual.getFragmentText("matchesHtml"), text)
	}
	assert.Empty(t, server.loadAttendee().Attendance)
}

func TestBlankSearchListsNobody(t *testing.T) {
	server := startInstance(t)
	server.putAttendee()

	actual := server.signIn(doorEmail).postJSON("/console/check-in/search", map[string]string{"text": " "})

	assert.NotContains(t, actual.body, "Nadia")
}

func TestEachRefusalIsNamed(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(doorEmail)

	for expected, edit := range map[string]func(*registration.Fields){
		"Payment pending Dr Nadia Hassan":        setPendingPayment,
		"Registration cancelled Dr Nadia Hassan": func(fields *registration.Fields) { fields.Status = registration.StatusCancelled },
		"Not registered for the congress Dr Nadia Hassan": func(fields *registration.Fields) {
			fields.Products = registration.Products{content.ProductKindMasterclass}
		},
	} {
		assert.Contains(t, client.scanText(server.putAttendee(edit).BadgeCode), expected)
	}
	assert.Contains(t, client.scanText("https://example.org/menu\x00"), "Unknown badge")
}

func TestOnlyARefusalHasASummary(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(doorEmail)
	getSummary := func(text string) string {
		return client.submitEntry(map[string]string{"text": text}).getField("refusalSummary")
	}

	assert.Equal(t, "Dr Nadia Hassan: Payment pending", getSummary(server.putAttendee(setPendingPayment).BadgeCode))
	assert.Equal(t, "Unknown badge", getSummary("9990001"))
	assert.Empty(t, getSummary(server.putAttendee().BadgeCode))
}

func TestRehearsalNamesTheAttendee(t *testing.T) {
	server := startInstance(t)
	server.clock.Set(contenttest.GetEventTime(0, 12, 0))

	assert.Contains(t, server.signIn(doorEmail).scanText(server.putAttendee().BadgeCode), "Not a congress day Dr Nadia Hassan")
}

func TestResentScanKeepsItsTimeAndItsAnswer(t *testing.T) {
	server := startInstance(t)
	entry := map[string]string{"text": server.putAttendee().BadgeCode, "scanId": "scan-1", "scannedAt": "2026-12-04T06:42:10.000Z"}
	client := server.signIn(doorEmail)
	server.clock.Advance(time.Hour)

	for range 2 {
		assert.Equal(t, admittedText, client.submitEntry(entry).getFragmentText("resultHtml"))
	}
}

func TestActivityCountsPeopleAndListsRecentScans(t *testing.T) {
	server := startInstance(t)
	badgeCode := server.putAttendee().BadgeCode
	client := server.signIn(doorEmail)
	client.scanText(badgeCode)
	server.clock.Advance(time.Minute)
	client.scanText(badgeCode)
	client.scanText("9990001")

	actual := client.get("/console/check-in/activity")

	assert.Equal(t, "Check-in · Day 1 1 of 1 arrived", actual.getFragmentText("headingHtml"))
	assert.Equal(t, "Time Name Result 08:43 — Unknown badge 08:43 Dr Nadia Hassan Already checked in at 08:42 "+
		"08:42 Dr Nadia Hassan Admitted", actual.getFragmentText("recentScansHtml"))
}
