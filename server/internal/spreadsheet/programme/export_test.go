package programme_test

import (
	"math/rand/v2"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/spreadsheet/programme"
	"congressagenda/internal/spreadsheet/spreadsheettest"
	"congressagenda/internal/spreadsheet/table"
)

// edgeCaseTexts are valid content that a cell, a parser or a name lookup could alter.
var edgeCaseTexts = []string{
	"Ali Hassan", "Dr Ali Hassan", "ALI HASSAN", "Saleh, Karim", "A; B", "A and B", "Ali [x]", "TBA", "-", "All halls", "Lunch",
	"=1+1", "+20 100 555 0100", "0020", "@name", "'quoted", "dose <5 U & more", "00123", "46360", "1.2E+15", "TRUE", "#REF!",
	"One\r\nTwo", "One\nTwo", "a\t b", "_x0041_", "_x005F_x0041_x0042_", "a\uffffb", "قاعة ١", "💉", "100%", "Name",
}

type documentGenerator struct{ *rand.Rand }

func pickOne[T any](g documentGenerator, values []T) T { return values[g.IntN(len(values))] }

func (g documentGenerator) pickText() string { return pickOne(g, edgeCaseTexts) }

func (g documentGenerator) pickOptionalText() string { return pickOne(g, []string{"", g.pickText()}) }

// pickIDs returns between minCount and five distinct IDs.
func (g documentGenerator) pickIDs(minCount int) []string {
	var ids []string
	for _, index := range g.Perm(len(edgeCaseTexts))[:minCount+g.IntN(6-minCount)] {
		ids = append(ids, edgeCaseTexts[index])
	}
	return ids
}

func (g documentGenerator) generateDocument(t *testing.T) content.Document {
	// Cairo's clocks go forward on 24 April 2026 and back on 29 October 2026.
	firstDay := pickOne(g, []time.Time{
		time.Date(2026, 12, 4, 0, 0, 0, 0, time.UTC), time.Date(2026, 4, 23, 0, 0, 0, 0, time.UTC),
		time.Date(2026, 10, 29, 0, 0, 0, 0, time.UTC), time.Date(2999, 1, 2, 0, 0, 0, 0, time.UTC),
	})
	document := content.Document{
		Event: content.Event{
			ID: g.pickText(), Name: g.pickText(), TimeZone: pickOne(g, []string{"Africa/Cairo", "Asia/Kathmandu"}),
			StartDate: firstDay.Format(time.DateOnly), EndDate: firstDay.AddDate(0, 0, 1).Format(time.DateOnly),
		},
		Venue: content.Venue{
			ID: g.pickText(), Name: g.pickText(), Description: g.pickText(), Lat: g.Float64() * -90, MapsQuery: g.pickOptionalText(),
		},
	}
	hallIDs, speakerIDs := g.pickIDs(1), g.pickIDs(0)
	for _, id := range hallIDs {
		document.Halls = append(document.Halls, content.Hall{ID: id, Name: g.pickText(), Order: g.IntN(4) * 10})
	}
	for _, id := range speakerIDs {
		document.Speakers = append(document.Speakers, content.Speaker{
			ID: id, FullName: g.pickText(), Title: g.pickOptionalText(), Credentials: g.pickOptionalText(),
			Affiliation: g.pickOptionalText(), Country: g.pickText(), Scope: pickOne(g, content.SpeakerScopes),
			Bio: g.pickOptionalText(), PhotoURL: pickOne(g, []string{"", "/files/a.jpg"}),
		})
	}
	for _, id := range g.pickIDs(0) {
		// 19:00 to 23:00 UTC includes both clock changes.
		startsAt := firstDay.Add(19*time.Hour + time.Duration(g.IntN(4*3600))*time.Second)
		duration := pickOne(g, []time.Duration{time.Second, 45 * time.Minute, 24 * time.Hour, 100 * time.Hour})
		document.Sessions = append(document.Sessions, content.Session{
			ID: id, StartsAt: startsAt, EndsAt: startsAt.Add(duration), HallID: pickOne(g, hallIDs), Room: g.pickOptionalText(),
			Title: g.pickText(), Type: pickOne(g, content.SessionTypes), Description: g.pickOptionalText(),
			SpeakerIDs: speakerIDs[g.IntN(len(speakerIDs)+1):],
		})
	}
	for _, id := range g.pickIDs(0) {
		document.Products = append(document.Products, content.Product{
			ID: id, Kind: pickOne(g, content.ProductKinds), Title: g.pickText(), DateText: g.pickText(),
			Description: g.pickText(), RegistrationURL: "https://example.com/?a=1&b=2",
		})
		document.Hotels = append(document.Hotels, content.Hotel{
			ID: id, Name: g.pickText(), Description: g.pickText(), DistanceKm: g.ExpFloat64(), Lat: 1e-9, Lng: g.Float64() * 180,
		})
		document.Attractions = append(document.Attractions, content.Attraction{ID: id, Name: g.pickText(), Description: g.pickText()})
		document.ContactChannels = append(document.ContactChannels,
			content.ContactChannel{Kind: pickOne(g, content.ContactKinds), Value: g.pickText(), Label: g.pickText()})
	}
	require.Empty(t, content.Validate(document).Errors)
	return content.Normalize(document)
}

func exportDocument(t testing.TB, document content.Document) []byte {
	t.Helper()
	data, err := programme.Export(document)
	require.NoError(t, err)
	return data
}

func assertRoundTrip(t *testing.T, document content.Document) {
	t.Helper()
	draft, err := programme.Import(table.File{Data: exportDocument(t, document)}, document)
	if err != nil {
		require.Empty(t, spreadsheettest.GetDetails(t, err))
	}
	require.NoError(t, err)
	require.Empty(t, content.Diff(document, draft.Document))
}

func TestExportThenImportChangesNothing(t *testing.T) {
	for seed := range uint64(propertySeedCount) {
		t.Run("seed "+strconv.FormatUint(seed, 10), func(t *testing.T) {
			assertRoundTrip(t, documentGenerator{rand.New(rand.NewPCG(seed, 2))}.generateDocument(t))
		})
	}
}

func TestTextLongerThanACellSurvivesExportThenImport(t *testing.T) {
	document := contenttest.NewDocument()
	document.Sessions[0].Description = strings.Repeat("Long 💉 _x0041_ text.", 3000)
	document.Speakers[0].FullName = strings.Repeat("a", 40_000)
	document.Halls[0].Name = strings.Repeat("b", 40_000)
	assertRoundTrip(t, document)
}

func TestExportRebuildsTheSessionsOnAnEmptyServer(t *testing.T) {
	document := content.Normalize(contenttest.NewDocument())

	draft, err := programme.Import(table.File{Data: exportDocument(t, document)}, content.Document{})

	require.NoError(t, err)
	assert.Equal(t, document.Sessions, draft.Document.Sessions)
}

func TestExportShowsNamesDatesAndTimes(t *testing.T) {
	rows := spreadsheettest.ReadRows(t, exportDocument(t, contenttest.NewDocument()), "Sessions")
	assert.Equal(t, []string{
		"fillers", "2026-12-04", "10:00", "11:00", "Hall B", "B1", "Filler complications", "Panel", "Lucía Díaz; Ahmed Mansour",
	}, rows[2])
}

func TestExportWritesFormulaTextAsText(t *testing.T) {
	document := contenttest.NewDocument()
	document.Event.Name = "=1+1"
	data := exportDocument(t, document)

	formula, err := spreadsheettest.OpenWorkbook(t, data).GetCellFormula("Event", "A2")

	require.NoError(t, err)
	assert.Empty(t, formula)
	assert.Equal(t, "=1+1", spreadsheettest.ReadRows(t, data, "Event")[1][0])
}

func TestTemplateHasOnlyAHeaderOnEachSheet(t *testing.T) {
	data := exportDocument(t, content.Document{})

	require.Equal(t, programme.ListSheetNames(), spreadsheettest.OpenWorkbook(t, data).GetSheetList())
	for _, name := range programme.ListSheetNames() {
		assert.Len(t, spreadsheettest.ReadRows(t, data, name), 1, name)
	}
}

func TestTemplateImportsOnceFilledIn(t *testing.T) {
	file := spreadsheettest.OpenWorkbook(t, exportDocument(t, content.Document{}))
	require.NoError(t, file.SetSheetRow("Event", "A2", &eventSheet.Rows[1]))
	require.NoError(t, file.SetSheetRow("Venue", "A2", &venueSheet.Rows[1]))
	require.NoError(t, file.SetSheetRow("Sessions", "B2", &[]any{"Day 1", "9:00", "10:00", "Nile Hall", "", "Lips"}))
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)

	draft, err := programme.Import(table.File{Data: buffer.Bytes()}, content.Document{})

	require.NoError(t, err)
	assert.Equal(t, "nile-hall", draft.Document.Sessions[0].HallID)
}

func TestUnfilledTemplateIsRefused(t *testing.T) {
	_, err := programme.Import(table.File{Data: exportDocument(t, content.Document{})}, contenttest.NewDocument())
	assertErrorLocations(t, err, "Event:2:Name", "Venue:2:Name")
}
