package programme_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/spreadsheet/programme"
	"congressagenda/internal/spreadsheet/spreadsheettest"
	"congressagenda/internal/spreadsheet/table"
)

func assertErrorLocations(t *testing.T, err error, expected ...string) []apperror.Detail {
	t.Helper()
	details := spreadsheettest.GetDetails(t, err)
	require.Equal(t, expected, spreadsheettest.FormatLocations(details), "%+v", details)
	return details
}

func TestAllErrorsAreReportedOnceAtTheirCells(t *testing.T) {
	_, err := importSheets(t, contenttest.NewDocument(),
		spreadsheettest.NewSheet("Halls", "Name", "Hall A"),
		spreadsheettest.NewSheet("Hotels", "Name|Description|Distance km|Latitude|Longitude|Booking URL", "Inn|Small|far|91|31|http://example.com"),
		newSessionsSheet(
			"soon|9:00|10:00|Hall A|Unreadable date",
			"2026-12-06|9:00|10:00|Hall A|Date outside the event",
			"Day 1|9:00||Hall A|",
			"Day 1|9:00|9:00|Hall A|No duration|||same-id",
			"Day 1|9:00|10:00|Hall Z|Unknown references|Lucía Díaz, Nobody||same-id",
			"Day 1|9:00|10:00||Control_x000B_character",
		))

	assertErrorLocations(t, err,
		"Hotels:2:Distance km", "Hotels:2:Latitude", "Hotels:2:Booking URL",
		"Sessions:2:Date", "Sessions:3:Date", "Sessions:4:End", "Sessions:4:Title", "Sessions:5:End",
		"Sessions:6:Speakers", "Sessions:6:Hall", "Sessions:6:ID", "Sessions:7:Hall", "Sessions:7:Title")
}

func TestUnknownSpeakerErrorNamesOnlyTheUnknownName(t *testing.T) {
	_, err := importSheets(t, contenttest.NewDocument(), newSessionsSheet("Day 1|9:00|10:00|Hall A|Lips|Lucía Díaz, Ahmad Mansur"))

	details := assertErrorLocations(t, err, "Sessions:2:Speakers")
	assert.Contains(t, details[0].Message, "“Ahmad Mansur” is not on the Speakers sheet")
}

func TestNameOfTwoSpeakersIsAnError(t *testing.T) {
	_, err := importSheets(t, contenttest.NewDocument(),
		spreadsheettest.NewSheet("Speakers", "Name|Country", "Ali Hassan|Egypt", "Ali Hassan|Jordan"),
		newSessionsSheet("Day 1|9:00|10:00|Hall A|Lips|Ali Hassan"))

	details := assertErrorLocations(t, err, "Sessions:2:Speakers")
	assert.Contains(t, details[0].Message, "Ali Hassan [ali-hassan]")
}

func TestInvalidEventDoesNotRepeatInEverySession(t *testing.T) {
	_, err := importSheets(t, contenttest.NewDocument(),
		spreadsheettest.NewSheet("Event", "Name|Start date|End date|Time zone", "Example|2026-12-04|2026-12-07|Cairo"),
		newSessionsSheet("Day 1|9:00|10:00|Hall A|Lips"))
	assertErrorLocations(t, err, "Event:2:End date", "Event:2:Time zone")
}

func TestMissingSpeakersColumnDoesNotRepeatInEverySession(t *testing.T) {
	_, err := importSheets(t, contenttest.NewDocument(),
		spreadsheettest.NewSheet("Speakers", "Name", "Mona Ragab"), newSessionsSheet("Day 1|9:00|10:00|Hall A|Lips|Mona Ragab"))
	assertErrorLocations(t, err, "Speakers:1:Country")
}

func TestFirstImportRequiresEventAndVenue(t *testing.T) {
	_, err := importSheets(t, content.Document{}, newSessionsSheet("Day 1|9:00|10:00|Hall A|Lips"))
	assertErrorLocations(t, err, "Event:0:", "Venue:0:")
}

func TestRemovingASpeakerOfAPublishedSessionIsAnError(t *testing.T) {
	_, err := importSheets(t, contenttest.NewDocument(), spreadsheettest.NewSheet("Speakers", "Name|Country", "Lucía Díaz|Spain"))

	details := assertErrorLocations(t, err, "Sessions:0:Speakers")
	assert.Contains(t, details[0].Message, "Filler complications")
}

func TestSecondVenueRowIsAnError(t *testing.T) {
	sheet := spreadsheettest.Sheet{Name: "Venue", Rows: append(slices.Clone(venueSheet.Rows), venueSheet.Rows[1])}
	_, err := importSheets(t, contenttest.NewDocument(), sheet)
	assertErrorLocations(t, err, "Venue:3:Name")
}

func TestOnlyTheFirstHundredErrorsAreReported(t *testing.T) {
	_, err := importSheets(t, contenttest.NewDocument(), newSessionsSheet(slices.Repeat([]string{"soon|9:00|10:00|Hall A|Lips"}, 150)...))
	assert.Len(t, spreadsheettest.GetDetails(t, err), apperror.MaxDetailCount)
}

func TestFileWithNoKnownSheetListsTheSheetNames(t *testing.T) {
	for name, data := range map[string][]byte{
		"workbook": spreadsheettest.NewWorkbook(t, spreadsheettest.NewSheet("Sheet1", "Name")),
		"CSV":      []byte("Name\n"),
	} {
		_, err := programme.Import(table.File{Data: data}, contenttest.NewDocument())
		assert.ErrorContains(t, err, "Event, Halls, Sessions", name)
	}
}
