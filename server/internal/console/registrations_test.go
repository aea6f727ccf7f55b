package console_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/auth"
	"congressagenda/internal/content"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet/spreadsheettest"
)

const attendeeURL = "/console/registrations/edit?id=R-1"

func (b *browser) uploadRegistrations(fileName string, rows ...string) response {
	text := "Registration ID,Full name,Email,Status\n" + strings.Join(rows, "\n")
	return b.upload("/console/registrations/previews", fileName, []byte(text), nil)
}

func setPendingPayment(fields *registration.Fields) {
	fields.Status = registration.StatusPendingPayment
}

func TestListIsImportedOnlyAfterTheReview(t *testing.T) {
	server := startInstance(t)
	server.putAttendee(setPendingPayment)

	review := server.signIn(organiserEmail).uploadRegistrations("list.csv", "R-1,Dr Nadia Hassan,nadia@example.com,paid", "R-2,Mona Ragab,,paid")
	for _, expected := range []string{"1 added 1 updated", "Status Dr Nadia Hassan R-1 Payment pending Confirmed", "Mona Ragab has no email"} {
		assert.Contains(t, review.getText(), expected)
	}
	assert.Equal(t, registration.StatusPendingPayment, server.loadAttendee().Status)

	assert.Contains(t, review.submitForm("Import registrations", nil).getText(), "Imported: 1 added, 1 updated.")
	assert.Equal(t, registration.StatusConfirmed, server.loadAttendee().Status)
}

func TestInvalidRowsAreSkippedOnlyByAButtonThatSaysSo(t *testing.T) {
	client := startInstance(t).signIn(organiserEmail)
	review := client.uploadRegistrations("list.csv", "R-1,Nadia Hassan,nadia@example.com,paid", "R-2,Mona Ragab,mona,maybe")
	assert.Contains(t, review.getText(), "row 3, Status")

	client.post(review.url+"/import", url.Values{"csrfToken": {client.csrfToken}}).requireStatus(http.StatusUnprocessableEntity)
	actual := review.submitForm("Import and skip 1 row", nil).getText()

	assert.Contains(t, actual, "Imported: 1 added, 0 updated. Left out because of errors: 1 row.")
}

func TestUnknownStatusListsTheStatusesInWords(t *testing.T) {
	review := startInstance(t).signIn(organiserEmail).uploadRegistrations("list.csv", "R-1,Mona Ragab,mona@example.com,maybe")

	assert.Contains(t, review.getText(), "is not one of: confirmed, pending payment, cancelled.")
}

func TestUnreadableListNamesTheCauseOnce(t *testing.T) {
	actual := startInstance(t).signIn(organiserEmail).upload("/console/registrations/previews", "list.csv", nil, nil)

	assert.Equal(t, 1, strings.Count(actual.requireStatus(http.StatusUnprocessableEntity).getText(), "This file is empty."))
}

func TestSearchIsPaged(t *testing.T) {
	client := startInstance(t).signIn(organiserEmail)
	rows := []string{"X,Mona Ragab,mona@example.com,paid"}
	for index := range 51 {
		rows = append(rows, fmt.Sprintf("R%02[1]d,Guest %02[1]d,guest%[1]d@example.com,paid", index))
	}
	client.uploadRegistrations("list.csv", rows...).submitForm("Import registrations", nil)

	firstPage := client.get("/console/registrations?query=guest")
	lastPage := client.get("/console/registrations?query=guest&page=9")

	assert.Contains(t, firstPage.getText(), "51 registrations found")
	assert.Contains(t, firstPage.body, `href="/console/registrations?query=guest&amp;page=2"`)
	assert.NotContains(t, firstPage.getText(), "Guest 50")
	assert.Contains(t, lastPage.getText(), "Guest 50")
}

func TestNewRegistrationWithAnErrorKeepsWhatWasTyped(t *testing.T) {
	server := startInstance(t)
	edits := url.Values{
		"fullName": {"Dr Nadia Hassan"}, "email": {"nadia@example"}, "category": {"Resident"}, "registrationId": {"R-1"},
		"products": {"masterclass"}, "status": {"pending_payment"},
	}

	refusal := server.signIn(organiserEmail).get("/console/registrations/new").submitForm("Add registration", edits)
	assert.Contains(t, refusal.requireStatus(http.StatusUnprocessableEntity).getText(), "is not an email address")
	refusal.submitForm("Add registration", url.Values{"email": {attendeeEmail}}).requireStatus(http.StatusOK)

	actual := server.loadAttendee().Fields
	assert.Equal(t, registration.Fields{
		FullName: "Dr Nadia Hassan", Email: attendeeEmail, Category: "Resident", BadgeCode: actual.BadgeCode,
		Products: registration.Products{content.ProductKindMasterclass}, Status: registration.StatusPendingPayment,
	}, actual)
}

func TestCashPaymentSurvivesAStaleListAndKeepsTheBadgeCode(t *testing.T) {
	server := startInstance(t)
	expected := server.putAttendee(setPendingPayment)
	expected.Status = registration.StatusConfirmed

	server.signIn(organiserEmail).get(attendeeURL).submitForm("Save changes", url.Values{"status": {"confirmed"}})

	assert.Equal(t, expected, server.putAttendee(setPendingPayment))
}

func TestCorrectionKeepsAPaymentThatArrivedMeanwhile(t *testing.T) {
	server := startInstance(t)
	server.putAttendee(setPendingPayment)
	form := server.signIn(organiserEmail).get(attendeeURL)
	expected := server.putAttendee()
	expected.Email = "n.hassan@example.com"

	form.submitForm("Save changes", url.Values{"email": {expected.Email}})

	assert.Equal(t, expected, server.loadAttendee())
}

func TestCorrectionResubmittedAfterAnErrorKeepsAConcurrentPayment(t *testing.T) {
	server := startInstance(t)
	server.putAttendee(setPendingPayment)
	form := server.signIn(organiserEmail).get(attendeeURL)
	expected := server.putAttendee()
	expected.Email = "n.hassan@example.com"
	refusal := form.submitForm("Save changes", url.Values{"email": {"n.hassan@example"}}).requireStatus(http.StatusUnprocessableEntity)

	refusal.submitForm("Save changes", url.Values{"email": {expected.Email}})

	assert.Equal(t, expected, server.loadAttendee())
}

func TestResetLetsAnAttendeeRequestACodeAtOnce(t *testing.T) {
	server := startInstance(t)
	server.putAttendee()
	require.NoError(t, server.Auth.RequestCode(t.Context(), attendeeEmail))
	require.ErrorIs(t, server.Auth.RequestCode(t.Context(), attendeeEmail), auth.ErrTooManyRequests)

	server.signIn(organiserEmail).get(attendeeURL).submitForm("Reset sign-in limits", nil)

	assert.NoError(t, server.Auth.RequestCode(t.Context(), attendeeEmail))
}

func TestRegistrationIsDeletedAfterConfirmation(t *testing.T) {
	server := startInstance(t)
	server.putAttendee()
	client := server.signIn(organiserEmail)
	question := client.get("/console/registrations/delete?id=R-1")
	client.get(attendeeURL).requireStatus(http.StatusOK)

	question.submitForm("Delete registration", nil)

	client.get(attendeeURL).requireStatus(http.StatusNotFound)
}

func TestExportHasBadgeCodesOnlyOnRequest(t *testing.T) {
	server := startInstance(t)
	badgeCode := server.putAttendee().BadgeCode
	client := server.signIn(organiserEmail)
	readRow := func(query string) []string {
		return spreadsheettest.ReadRows(t, []byte(client.get("/console/registrations/export"+query).body), "Registrations")[1]
	}

	assert.NotContains(t, readRow(""), badgeCode)
	assert.Contains(t, readRow("?includeBadgeCodes=true"), badgeCode)
}

func TestDoorListTellsWhomToAdmitWithoutEmails(t *testing.T) {
	server := startInstance(t)
	server.putAttendee(func(fields *registration.Fields) {
		fields.Products = registration.Products{content.ProductKindCadavericCourse}
	})
	client := server.signIn(organiserEmail)
	client.uploadRegistrations("list.csv", "R-2,Tarek Aziz,tarek@example.com,paid", "R-3,Elif Kaya,elif@example.com,unpaid").
		submitForm("Import registrations", nil)

	actual := client.get("/console/registrations/door-list").getText()

	assert.Contains(t, actual, "Elif Kaya R-3 · Congress Payment pending "+
		"Dr Nadia Hassan R-1 · Cadaveric course Not for the congress Tarek Aziz R-2 · Congress Admit")
	assert.NotContains(t, actual, "@")
}
