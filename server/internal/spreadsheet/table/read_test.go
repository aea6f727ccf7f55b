package table_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/spreadsheettest"
	"congressagenda/internal/spreadsheet/table"
)

const firstSheetPart = "xl/worksheets/sheet1.xml"

var talksSchema = &table.Schema{Name: "Talks", Columns: []table.Column{
	{Name: "Hall", IsRequired: true},
	{Name: "Title", Synonyms: []string{"Topic"}, IsRequired: true},
	{Name: "E-mail"},
}}

// readTalks returns each row as "number|hall|title|email".
func readTalks(data []byte) ([]string, *table.Report, error) {
	var report table.Report
	sheet, err := table.ReadList(table.File{Data: data}, talksSchema, &report)
	if err != nil {
		return nil, &report, err
	}
	var rows []string
	for _, row := range sheet.Rows {
		rows = append(rows, strings.Join(
			[]string{strconv.Itoa(row.Number), row.GetText("Hall"), row.GetText("Title"), row.GetText("E-mail")}, "|"))
	}
	return rows, &report, report.Err()
}

func assertRows(t *testing.T, data []byte, expected ...string) *table.Report {
	t.Helper()
	actual, report, err := readTalks(data)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	return report
}

func assertErrorLocations(t *testing.T, data []byte, expected ...string) {
	t.Helper()
	_, _, err := readTalks(data)
	assert.Equal(t, expected, spreadsheettest.FormatLocations(spreadsheettest.GetDetails(t, err)))
}

func newTalksWorkbook(t *testing.T, lines ...string) []byte {
	return spreadsheettest.NewWorkbook(t, spreadsheettest.NewSheet("Talks", lines...))
}

func TestCSVDialectsGiveTheSameRows(t *testing.T) {
	encodeUTF16 := func(order unicode.Endianness) string {
		text, err := unicode.UTF16(order, unicode.UseBOM).NewEncoder().String("Hall\tTitle\r\nالنيل\tLips, chin\r\n")
		require.NoError(t, err)
		return text
	}
	for name, text := range map[string]string{
		"commas":               "Hall,Title\nالنيل,\"Lips, chin\"\n",
		"spaces after commas":  "Hall, Title\nالنيل, \"Lips, chin\"",
		"semicolons and CRLF":  "Hall;Title\r\nالنيل;Lips, chin\r\n",
		"tabs and CR":          "Hall\tTitle\rالنيل\tLips, chin\r",
		"sep line":             "sep=|\r\nHall|Title\r\nالنيل|Lips, chin\r\n",
		"UTF-8 BOM":            "\ufeff\"Hall\";\"Title\"\nالنيل;Lips, chin\n;\n",
		"UTF-16 little-endian": encodeUTF16(unicode.LittleEndian),
		"UTF-16 big-endian":    encodeUTF16(unicode.BigEndian),
		"header variants":      "Notes; TOPIC* ;\u00a0hall\nx;Lips, chin\u00a0;\u200fالنيل\n",
	} {
		t.Run(name, func(t *testing.T) { assertRows(t, []byte(text), "2|النيل|Lips, chin|") })
	}
}

func TestCSVRowNumbersAreThoseThatExcelShows(t *testing.T) {
	assertRows(t, []byte("Programme; final, v3\n\nHall,Title\nA,\"One\r\nTwo\"\n\nB,Three\n"), "4|A|One\nTwo|", "6|B|Three|")
}

func TestCSVWithAnUnclosedQuoteIsRefusedAtItsRow(t *testing.T) {
	assertErrorLocations(t, []byte("Hall,Title\nA,\"One\nTwo\"\nB,\"Three\nC,Four\n"), "Talks:3:")
}

func TestCSVRowWithAnUnquotedSeparatorIsAnError(t *testing.T) {
	assertErrorLocations(t, []byte("Hall,Title\nA,Lips, chin\n"), "Talks:2:")
}

func TestTitleBlankAndRepeatedHeaderRowsAreSkipped(t *testing.T) {
	data := newTalksWorkbook(t, "Title", "", "|Hall|Title|Email|Notes", "|A|One", "", "||||check", "|Hall|Title|Email", "|B|Two")
	assertRows(t, data, "4|A|One|", "8|B|Two|")
}

func TestMissingAndDuplicateColumnsAreReportedAtTheHeader(t *testing.T) {
	assertErrorLocations(t, newTalksWorkbook(t, "Programme", "Title|title", "One|Two"), "Talks:2:Hall", "Talks:2:Title")
}

func TestErrorNamesTheSynonymThatTheFileUses(t *testing.T) {
	var report table.Report
	sheet, err := table.ReadList(table.File{Data: []byte("Hall,Topic\nA,\n")}, talksSchema, &report)
	require.NoError(t, err)

	table.ParseRequired(sheet.Rows[0], "Title", cell.ParseIdentifier)

	assert.Equal(t, []string{"Talks:2:Topic"}, spreadsheettest.FormatLocations(report.Errors))
}

func TestMergedCellFillsOnlyTheRowsOfItsRange(t *testing.T) {
	sheet := spreadsheettest.NewSheet("Talks", "Hall|Title", "A|One", "", "|Two", "|Three")
	sheet.Merges = []string{"A2:A4"}
	assertRows(t, spreadsheettest.NewWorkbook(t, sheet), "2|A|One|", "4|A|Two|", "5||Three|")
}

func TestHeadingMergedAcrossARowIsSkippedWithAWarning(t *testing.T) {
	sheet := spreadsheettest.NewSheet("Talks", "Hall|Title|Email", "Morning", "A|One")
	sheet.Merges = []string{"A2:C2"}
	report := assertRows(t, spreadsheettest.NewWorkbook(t, sheet), "3|A|One|")
	assert.Equal(t, []string{"Talks:2:"}, spreadsheettest.FormatLocations(report.Warnings))
}

func TestListIsFoundOnAnySheet(t *testing.T) {
	data := spreadsheettest.NewWorkbook(t,
		spreadsheettest.NewSheet("Read me", "Hall"),
		spreadsheettest.NewSheet("Export", "Hall|Title", "A|One"),
		spreadsheettest.NewSheet("Older export", "Hall|Title", "B|Two"))
	report := assertRows(t, data, "2|A|One|")
	assert.Equal(t, []string{"Older export:0:"}, spreadsheettest.FormatLocations(report.Warnings))
}

// appendSheetXML returns a workbook with one record in row 2, then rowsXML, then trailerXML after the sheet data.
func appendSheetXML(t *testing.T, rowsXML, trailerXML string) []byte {
	return spreadsheettest.EditPart(t, newTalksWorkbook(t, "Hall|Title", "A|One"), firstSheetPart, func(xml string) string {
		return strings.Replace(xml, "</sheetData>", rowsXML+"</sheetData>"+trailerXML, 1)
	})
}

func TestFormulaIsReadAsItsSavedValue(t *testing.T) {
	data := appendSheetXML(t, `<row r="3"><c r="B3" t="str"><f>1+1</f><v>Saved</v></c></row>`, "")
	assertRows(t, data, "2|A|One|", "3||Saved|")
}

func TestFormulaErrorIsReportedAtItsCell(t *testing.T) {
	data := appendSheetXML(t, `<row r="3"><c r="B3" t="e"><f>Z1</f><v>#REF!</v></c></row>`, "")
	assertErrorLocations(t, data, "Talks:3:Title")
	assertErrorLocations(t, []byte("Hall,Title\nA,#N/A\n"), "Talks:2:Title")
}

func TestUnreadableFileNamesTheCause(t *testing.T) {
	workbook := newTalksWorkbook(t, "Hall|Title", "A|One", "B|Two")
	truncateXML := func(xml string) string {
		head, _, _ := strings.Cut(xml, `<row r="3"`)
		return head
	}
	for name, scenario := range map[string]struct {
		data            []byte
		expectedMessage string
	}{
		"empty":           {nil, "empty"},
		"Windows-1252":    {[]byte("Hall,Title\nA,D\xedaz\n"), "CSV UTF-8"},
		"xls":             {[]byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00"), "old .xls"},
		"truncated zip":   {workbook[:len(workbook)/2], "damaged"},
		"truncated sheet": {spreadsheettest.EditPart(t, workbook, firstSheetPart, truncateXML), "damaged"},
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := readTalks(scenario.data)
			require.ErrorIs(t, err, table.ErrUnreadable)
			assert.ErrorContains(t, err, scenario.expectedMessage)
		})
	}
}

func FuzzReadList(f *testing.F) {
	f.Add([]byte("sep=;\r\nHall;Title\r\nA;\"One\nTwo\"\r\n"))
	f.Add([]byte("\xff\xfeH\x00a\x00l\x00l\x00"))
	f.Add(spreadsheettest.NewWorkbook(f, spreadsheettest.NewSheet("Talks", "Hall|Title", "A|One")))
	f.Fuzz(func(t *testing.T, data []byte) {
		if _, _, err := readTalks(data); err != nil {
			spreadsheettest.GetDetails(t, err)
		}
	})
}

func TestNumberCellIsReadAsTyped(t *testing.T) {
	data := spreadsheettest.NewWorkbook(t, spreadsheettest.Sheet{Name: "Talks", Rows: [][]any{{"Hall", "Title", "E-mail"}, {1.1, 101, "2.50"}}})
	data = spreadsheettest.EditPart(t, data, firstSheetPart,
		strings.NewReplacer("<v>1.1</v>", "<v>1.1000000000000001</v>", "<v>101</v>", "<v>101.0</v>").Replace)

	assertRows(t, data, "2|1.1|101|2.50")
}
