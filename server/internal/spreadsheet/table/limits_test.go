package table_test

import (
	"fmt"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/spreadsheet/spreadsheettest"
	"congressagenda/internal/spreadsheet/table"
)

const megabyte = 1 << 20

func measureAllocatedBytes(run func()) uint64 {
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	run()
	runtime.ReadMemStats(&after)
	return after.TotalAlloc - before.TotalAlloc
}

// repeatRowXML formats rowFormat, whose only argument is the row number, for rowCount rows from row 3.
func repeatRowXML(rowFormat string, rowCount int) string {
	var xml strings.Builder
	for index := range rowCount {
		fmt.Fprintf(&xml, rowFormat, index+3)
	}
	return xml.String()
}

func TestInflatedWorkbookIsRefusedWithoutInflatingIt(t *testing.T) {
	for partName, size := range map[string]int{firstSheetPart: 101 * megabyte, "xl/styles.xml": 25 * megabyte} {
		data := spreadsheettest.EditPart(t, newTalksWorkbook(t, "Hall|Title"), partName, func(string) string {
			return strings.Repeat(" ", size)
		})
		allocatedBytes := measureAllocatedBytes(func() {
			_, _, err := readTalks(data)
			require.ErrorIs(t, err, table.ErrTooLarge)
		})
		assert.Less(t, allocatedBytes, uint64(megabyte))
	}
}

func TestMillionEmptyRowsAreRead(t *testing.T) {
	assertRows(t, appendSheetXML(t, repeatRowXML(`<row r="%d"/>`, 1_000_000), ""), "2|A|One|")
}

func TestSheetWideMergeAllocatesNothingPerCell(t *testing.T) {
	data := appendSheetXML(t, `<row r="1048576"><c r="B1048576" t="str"><v>Last</v></c></row>`,
		`<mergeCells><mergeCell ref="A2:A1048576"/><mergeCell ref="C1:XFD1048576"/></mergeCells>`)
	allocatedBytes := measureAllocatedBytes(func() { assertRows(t, data, "2|A|One|", "1048576|A|Last|") })
	assert.Less(t, allocatedBytes, uint64(10*megabyte))
}

func TestValuesInTheLastColumnOfManyRowsAreRefused(t *testing.T) {
	_, _, err := readTalks(appendSheetXML(t, repeatRowXML(`<row r="%[1]d"><c r="XFD%[1]d"><v>1</v></c></row>`, 10_000), ""))
	require.ErrorIs(t, err, table.ErrTooLarge)
}

func TestRowLimit(t *testing.T) {
	text := "Hall,Title\n" + strings.Repeat("A,One\n", table.MaxRowCount)

	rows, _, err := readTalks([]byte(text))
	require.NoError(t, err)
	assert.Len(t, rows, table.MaxRowCount)

	assertErrorLocations(t, []byte(text+"A,One\n"), "Talks:50002:")
}
