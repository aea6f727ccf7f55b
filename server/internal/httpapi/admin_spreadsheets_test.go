package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet/spreadsheettest"
)

const (
	movedSessionsCSV = "Date;Start;End;Hall;Title;Speakers\n" +
		"Day 1;10:30;11:30;Hall A;Midface anatomy;Lucía Díaz\n" +
		"Day 1;10:00;11:00;Hall B;Filler complications;Lucía Díaz\n"
	registrationsCSV = "Registration ID,Full name,Email,Status,Badge code\n" +
		"A1,Mona Ragab,mona@example.com,pending,0042\n"
	invalidRegistrationRow = "A2,Tarek Aziz,tarek@example.com,maybe,\n"
)

func startPublishedServer(t *testing.T) *testServer {
	t.Helper()
	server := startServer(t)
	server.publish(contenttest.NewDocument())
	return server
}

func (s *testServer) importSessionsCSV(query, text string) response {
	s.t.Helper()
	return s.uploadAsAdmin("/admin/content/import"+query, "sessions.csv", []byte(text), map[string]string{"sheet": "Sessions"})
}

func (s *testServer) importRegistrationsCSV(query, text string) response {
	s.t.Helper()
	return s.uploadAsAdmin("/admin/registrations/import"+query, "registrations.csv", []byte(text), nil)
}

// exportRegistrationRows returns the rows of the export, without its header.
func (s *testServer) exportRegistrationRows(query string) [][]string {
	s.t.Helper()
	export := s.sendAsAdmin(http.MethodGet, "/admin/registrations/export"+query, nil).requireStatus(http.StatusOK)
	return spreadsheettest.ReadRows(s.t, export.body, "Registrations")[1:]
}

func TestContentImportPublishesAndKeepsTheIDOfAMovedSession(t *testing.T) {
	server := startPublishedServer(t)

	report := decodeBody[content.PublishReport](server.importSessionsCSV("", movedSessionsCSV).requireStatus(http.StatusOK))

	session := server.getServedDocument().Sessions[0]
	assert.Equal(t, "anatomy", session.ID)
	assert.WithinDuration(t, contenttest.GetEventTime(1, 10, 30), session.StartsAt, 0)
	assert.Equal(t, []string{"Sessions:2:Speakers"}, spreadsheettest.FormatLocations(report.Warnings))
}

func TestContentImportStoresNothingUnlessItPublishes(t *testing.T) {
	server := startPublishedServer(t)
	expected := server.getServedDocument()

	server.importSessionsCSV("?dryRun=true", movedSessionsCSV).requireStatus(http.StatusOK)
	server.importSessionsCSV("?baseVersion=1", movedSessionsCSV).requireError(http.StatusConflict, "content_version_conflict")
	server.importSessionsCSV("", "Title\n\xff").requireError(http.StatusUnprocessableEntity, "unreadable_spreadsheet")
	details := server.importSessionsCSV("", movedSessionsCSV+"Day 2;noon;13:00;Hall A;Lips\n").
		requireError(http.StatusUnprocessableEntity, "invalid_spreadsheet")

	assert.Equal(t, []string{"Sessions:4:Start"}, spreadsheettest.FormatLocations(details))
	assert.Equal(t, expected, server.getServedDocument())
}

func TestImportingTheContentExportKeepsTheVersion(t *testing.T) {
	server := startPublishedServer(t)
	expectedVersion := server.getServedDocument().Event.ContentVersion
	export := server.sendAsAdmin(http.MethodGet, "/admin/content/export", nil).requireStatus(http.StatusOK)

	result := server.uploadAsAdmin("/admin/content/import", "programme.xlsx", export.body, nil).requireStatus(http.StatusOK)

	report := decodeBody[content.PublishReport](result)
	assert.Equal(t, expectedVersion, report.ContentVersion)
	assert.Empty(t, report.Changes)
}

func TestContentExportIsTheTemplateBeforeTheFirstPublish(t *testing.T) {
	export := startServer(t).sendAsAdmin(http.MethodGet, "/admin/content/export", nil).requireStatus(http.StatusOK)

	assert.Equal(t, `attachment; filename="programme.xlsx"`, export.header.Get("Content-Disposition"))
	assert.Equal(t, [][]string{{"ID", "Name"}}, spreadsheettest.ReadRows(t, export.body, "Halls"))
}

func TestImportWithoutAFileIsMalformed(t *testing.T) {
	server := startServer(t)
	for _, path := range []string{"/admin/content/import", "/admin/registrations/import"} {
		server.sendAsAdmin(http.MethodPost, path, map[string]string{}).requireStatus(http.StatusBadRequest)
	}
}

func TestRegistrationImportReportsAStatusChange(t *testing.T) {
	server := startServer(t)
	server.importRegistrationsCSV("", registrationsCSV).requireStatus(http.StatusOK)

	report := decodeBody[registration.ImportReport](server.importRegistrationsCSV("",
		"Registration ID,Full name,Email,Status\nA1,Mona Ragab,mona@example.com,paid\n").requireStatus(http.StatusOK))

	assert.Equal(t, 1, report.UpdatedCount)
	require.Len(t, report.Changes, 1)
	assert.Equal(t, registration.FieldStatus, report.Changes[0].Field)
}

func TestRegistrationImportDryRunStoresNothing(t *testing.T) {
	server := startServer(t)

	report := decodeBody[registration.ImportReport](server.importRegistrationsCSV("?dryRun=true", registrationsCSV))

	assert.Equal(t, 1, report.AddedCount)
	assert.Empty(t, server.exportRegistrationRows(""))
}

func TestOneInvalidRowRefusesTheRegistrationList(t *testing.T) {
	server := startServer(t)

	details := server.importRegistrationsCSV("", registrationsCSV+invalidRegistrationRow).
		requireError(http.StatusUnprocessableEntity, "invalid_registration_list")

	assert.Equal(t, []string{"Registrations:3:Status"}, spreadsheettest.FormatLocations(details))
	assert.Empty(t, server.exportRegistrationRows(""))
}

func TestSkipInvalidRowsImportsTheOtherRows(t *testing.T) {
	server := startServer(t)

	report := decodeBody[registration.ImportReport](
		server.importRegistrationsCSV("?skipInvalidRows=true", registrationsCSV+invalidRegistrationRow))

	assert.Equal(t, []string{"Registrations:3:Status"}, spreadsheettest.FormatLocations(report.SkippedRows))
	assert.Len(t, server.exportRegistrationRows(""), 1)
}

func TestRegistrationExportHasBadgeCodesOnlyOnRequest(t *testing.T) {
	server := startServer(t)
	server.importRegistrationsCSV("", registrationsCSV).requireStatus(http.StatusOK)

	assert.NotContains(t, server.exportRegistrationRows("")[0], "0042")
	assert.Contains(t, server.exportRegistrationRows("?includeBadgeCodes=true")[0], "0042")
}
