package programme_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/spreadsheet/programme"
	"congressagenda/internal/spreadsheet/spreadsheettest"
	"congressagenda/internal/spreadsheet/table"
)

const sessionsHeader = "Date|Start|End|Hall|Title|Speakers|Type|ID|Room|Description"

var (
	eventSheet = spreadsheettest.NewSheet("Event", "Name|Start date|End date", "Example Congress|04/12/2026|05/12/2026")
	venueSheet = spreadsheettest.NewSheet("Venue", "Name|Description|Latitude|Longitude", "Museum|By the lake|30,01|31,25")
)

func newSessionsSheet(lines ...string) spreadsheettest.Sheet {
	return spreadsheettest.NewSheet("Sessions", append([]string{sessionsHeader}, lines...)...)
}

func importSheets(t require.TestingT, published content.Document, sheets ...spreadsheettest.Sheet) (programme.Draft, error) {
	return programme.Import(table.File{Data: spreadsheettest.NewWorkbook(t, sheets...)}, published)
}

// importValidSheets applies sheets to contenttest.NewDocument.
func importValidSheets(t *testing.T, sheets ...spreadsheettest.Sheet) programme.Draft {
	t.Helper()
	draft, err := importSheets(t, contenttest.NewDocument(), sheets...)
	require.NoError(t, err, "%+v", err)
	return draft
}

// importSessionsCSV applies a Sessions CSV file with sessionsHeader and lines to published.
func importSessionsCSV(t require.TestingT, published content.Document, lines ...string) content.Document {
	text := "sep=|\n" + sessionsHeader + "\n" + strings.Join(lines, "\n")
	draft, err := programme.Import(table.File{Data: []byte(text), Sheet: " sessions"}, published)
	require.NoError(t, err)
	return draft.Document
}

func TestFirstImportAppliesDefaults(t *testing.T) {
	draft, err := importSheets(t, content.Document{}, eventSheet, venueSheet,
		spreadsheettest.NewSheet(" SPEAKERS ", "Name|Country", "Dr Mona Ragab|EGYPT", "Lucía Díaz|Spain"),
		newSessionsSheet("Day 2|9:00|10:00|Nile Hall|Lips"),
		spreadsheettest.NewSheet("Budget", "Item|Cost"))
	require.NoError(t, err)

	document := draft.Document
	assert.Equal(t, content.Event{
		ID: "event", Name: "Example Congress", StartDate: "2026-12-04", EndDate: "2026-12-05",
		TimeZone: "Africa/Cairo", VenueID: "venue",
	}, document.Event)
	assert.Equal(t, content.Venue{
		ID: "venue", Name: "Museum", Description: "By the lake", Lat: 30.01, Lng: 31.25, MapsQuery: "Museum",
	}, document.Venue)
	assert.Equal(t, []content.Hall{{ID: "nile-hall", Name: "Nile Hall", Order: 1}}, document.Halls)
	assert.Equal(t, content.SpeakerScopeNational, document.Speakers[0].Scope)
	assert.Equal(t, content.SpeakerScopeInternational, document.Speakers[1].Scope)
	assert.Equal(t, content.SessionTypeLecture, document.Sessions[0].Type)
	assert.WithinDuration(t, contenttest.GetEventTime(2, 9, 0), document.Sessions[0].StartsAt, 0)
	assert.Empty(t, draft.Warnings)
}

func TestEventDatesSettleMonthFirstOrder(t *testing.T) {
	draft := importValidSheets(t, spreadsheettest.NewSheet("Event", "Name|Start date|End date", "Example|12/04/2026|12/05/2026"))
	assert.Equal(t, "2026-12-04", draft.Document.Event.StartDate)
}

func TestOnlyTheSheetsPresentAreReplaced(t *testing.T) {
	draft := importValidSheets(t, spreadsheettest.NewSheet("Attractions", "Name|Description"))

	changes := content.Diff(contenttest.NewDocument(), draft.Document)
	require.Len(t, changes, 1)
	assert.Equal(t, "bazaar", changes[0].ID)
	assert.Equal(t, content.ChangeTypeRemoved, changes[0].ChangeType)
}

func TestOtherEntitiesKeepTheirIDsByNameOrKind(t *testing.T) {
	document := importValidSheets(t,
		spreadsheettest.NewSheet("Halls", "Name", "HALL B", "Hall A"),
		spreadsheettest.NewSheet("Speakers", "Name|Country", "Prof. Ahmed Mansour|Egypt", "Lucia Diaz|Spain"),
		spreadsheettest.NewSheet("Products", "Kind|Title|Date|Description|Registration URL", "CONGRESS|New|Soon|Both days|https://example.com"),
		spreadsheettest.NewSheet("Hotels", "Name|Description|Distance (km)|Lat|Lng", "example garden hotel|Quiet|5|30|31"),
	).Document

	assert.Equal(t, []content.Hall{{ID: "hall-b", Name: "HALL B", Order: 1}, {ID: "hall-a", Name: "Hall A", Order: 2}}, document.Halls)
	assert.Equal(t, []string{"mansour", "diaz", "congress", "garden"},
		[]string{document.Speakers[0].ID, document.Speakers[1].ID, document.Products[0].ID, document.Hotels[0].ID})
}

func TestBlankPictureCellKeepsTheUploadedPicture(t *testing.T) {
	published := contenttest.NewDocument()
	published.Speakers[0].PhotoURL, published.Attractions[0].ImageURL = "/files/diaz.jpg", "/files/bazaar.jpg"

	draft, err := importSheets(t, published,
		spreadsheettest.NewSheet("Speakers", "Name|Country|Photo", "Lucía Díaz|Spain|", "Ahmed Mansour|Egypt|"),
		spreadsheettest.NewSheet("Attractions", "Name|Description", "Bazaar|Busy"))

	require.NoError(t, err)
	assert.Equal(t, "/files/diaz.jpg", draft.Document.Speakers[0].PhotoURL)
	assert.Equal(t, "/files/bazaar.jpg", draft.Document.Attractions[0].ImageURL)
}

func TestDateCellsAreReadInThe1904System(t *testing.T) {
	sheet := newSessionsSheet()
	sheet.Rows = append(sheet.Rows, []any{44898, 0.375, 0.5, "Hall A", "Lips"})
	data := spreadsheettest.EditPart(t, spreadsheettest.NewWorkbook(t, sheet), "xl/workbook.xml", func(xml string) string {
		return strings.Replace(xml, "<workbookPr", `<workbookPr date1904="1"`, 1)
	})

	draft, err := programme.Import(table.File{Data: data}, contenttest.NewDocument())

	require.NoError(t, err)
	assert.WithinDuration(t, contenttest.GetEventTime(1, 9, 0), draft.Document.Sessions[0].StartsAt, 0)
}

func TestSessionTypes(t *testing.T) {
	for cells, expected := range map[string]content.SessionType{
		"Lips|| LIVE  Demo":  content.SessionTypeLiveDemo,
		"Rest||Coffee break": content.SessionTypeBreak,
		"Rest||Lunch":        content.SessionTypeBreak,
		"Lunch||":            content.SessionTypeBreak,
		"Lunch||Panel":       content.SessionTypePanel,
	} {
		draft := importValidSheets(t, newSessionsSheet("Day 1|9:00|10:00|Hall A|"+cells))
		assert.Equal(t, expected, draft.Document.Sessions[0].Type, cells)
		assert.Empty(t, draft.Warnings, cells)
	}
}

func TestUnknownTypeIsALectureWithAWarning(t *testing.T) {
	draft := importValidSheets(t, newSessionsSheet("Day 1|9:00|10:00|Hall A|Lips||Lunch symposium"))

	assert.Equal(t, content.SessionTypeLecture, draft.Document.Sessions[0].Type)
	require.Len(t, draft.Warnings, 1)
	assert.Equal(t, "Sessions, row 2", draft.Warnings[0].FormatLocation())
}

func TestSpeakersCellForms(t *testing.T) {
	for text, expected := range map[string][]string{
		"Dr. LUCIA DIAZ; Prof Ahmed Mansour": {"diaz", "mansour"},
		"Ahmed Mansour\nLucía Díaz\n":        {"mansour", "diaz"},
		"Lucía Díaz, Ahmed Mansour":          {"diaz", "mansour"},
		"Lucía Díaz and Ahmed Mansour, TBC":  {"diaz", "mansour"},
		"Someone [mansour]":                  {"mansour"},
		"TBA":                                {},
	} {
		draft := importValidSheets(t, newSessionsSheet("Day 1|9:00|10:00|Hall A|Lips|"+text))
		assert.Equal(t, expected, draft.Document.Sessions[0].SpeakerIDs, text)
	}
}

func TestSpeakerNameWithACommaIsNotSplit(t *testing.T) {
	draft := importValidSheets(t,
		spreadsheettest.NewSheet("Speakers", "Name|Country", "Saleh, Karim|Egypt"),
		newSessionsSheet("Day 1|9:00|10:00|Hall A|Lips|Saleh, Karim"))
	assert.Equal(t, []string{"saleh-karim"}, draft.Document.Sessions[0].SpeakerIDs)
}

func TestAllHallsGivesOneSessionInEachHall(t *testing.T) {
	draft := importValidSheets(t, newSessionsSheet("Day 1|9:00|10:00|All halls|Opening|Lucía Díaz", "Day 1|10:00|11:00|Hall C|Lips"))

	var hallIDs []string
	for _, session := range draft.Document.Sessions {
		hallIDs = append(hallIDs, session.HallID)
	}
	assert.Equal(t, []string{"hall-a", "hall-b", "hall-c", "hall-c"}, hallIDs)
	assert.Empty(t, draft.Warnings)
}

func TestEndBeforeStartIsOnTheNextDay(t *testing.T) {
	draft := importValidSheets(t, newSessionsSheet("Day 1|22:00|01:00|Hall A|Gala", "Day 1|10:00|9:00|Hall B|Typing error"))

	assert.WithinDuration(t, contenttest.GetEventTime(2, 1, 0), draft.Document.Sessions[0].EndsAt, 0)
	require.Len(t, draft.Warnings, 1)
	assert.Equal(t, "Sessions, row 3", draft.Warnings[0].FormatLocation())
}

func TestOverlapWarningNamesBothRows(t *testing.T) {
	draft := importValidSheets(t,
		newSessionsSheet("Day 1|9:30|10:30|Hall A|Lips|Lucía Díaz", "", "Day 1|9:00|10:00|Hall B|Chin|Lucía Díaz"))

	require.Len(t, draft.Warnings, 1)
	assert.Equal(t, "Sessions, rows 2 and 4", draft.Warnings[0].FormatLocation())
	assert.Contains(t, draft.Warnings[0].ToDetail().Message, "row 4")
}

func TestPhoneNumberWithoutACountryCodeGetsAWarning(t *testing.T) {
	draft := importValidSheets(t,
		spreadsheettest.NewSheet("Contacts", "Kind|Value|Label", "WhatsApp|0020 100 555 0100|Chat", "Phone|0100 555 0100|Call"))

	assert.Equal(t, "+201005550100", draft.Document.ContactChannels[0].Value)
	require.Len(t, draft.Warnings, 1)
	assert.Equal(t, "Contacts, row 3", draft.Warnings[0].FormatLocation())
}

func TestAfternoonTimeWithoutPMGetsAWarning(t *testing.T) {
	draft := importValidSheets(t, newSessionsSheet("Day 1|2:30|3:00|Hall A|Lips", "Day 1|7:00|8:00|Hall A|Breakfast symposium"))

	require.Len(t, draft.Warnings, 1)
	assert.Equal(t, "Sessions, row 2", draft.Warnings[0].FormatLocation())
	assert.Contains(t, draft.Warnings[0].Message, "2:30 AM on 4 December")
}
