package table

import (
	"cmp"
	"slices"

	"congressagenda/internal/spreadsheet/cell"
)

const (
	// MaxRowCount is the limit on the non-blank rows below the header of a sheet.
	MaxRowCount = 50_000
	// maxRawRowCount is enough rows to show that a sheet exceeds MaxRowCount, wherever its header is.
	maxRawRowCount = headerSearchRowCount + MaxRowCount + 1
	// maxColumnCount is the number of leading columns that are read.
	maxColumnCount = 256

	maxCellMemoryBytes = 128 << 20
	cellOverheadBytes  = 24
)

// rawSheet holds the non-blank rows of a sheet, before its header is known.
type rawSheet struct {
	name   string
	rows   []rawRow
	merges []mergedRange
	isCSV  bool
}

type rawRow struct {
	number int
	// values ends at the last non-blank cell.
	values []cell.Value
	// cellCount includes trailing blank cells.
	cellCount int
}

// mergedRange has one-based row numbers and zero-based column indexes, all inclusive.
type mergedRange struct {
	firstRow, lastRow       int
	firstColumn, lastColumn int
}

// newRawRow cleans texts and reports whether any is not blank. A cell past the end of kinds is text.
func newRawRow(number int, texts []string, kinds []cell.Kind) (rawRow, bool) {
	cellCount := len(texts)
	texts = texts[:min(cellCount, maxColumnCount)]
	for len(texts) > 0 && cell.CleanText(texts[len(texts)-1]) == "" {
		texts = texts[:len(texts)-1]
	}
	values := make([]cell.Value, len(texts))
	for index, text := range texts {
		values[index].Text = cell.CleanText(text)
		if index < len(kinds) {
			values[index].Kind = kinds[index]
		}
		if values[index].IsNumber() {
			values[index].Text = cell.FormatStoredNumber(values[index].Text)
		}
	}
	return rawRow{number, values, cellCount}, len(values) > 0
}

func (row rawRow) getValue(cellIndex int) cell.Value {
	if cellIndex == absentColumn || cellIndex >= len(row.values) {
		return cell.Value{}
	}
	return row.values[cellIndex]
}

// findSoleValue returns the row's only non-blank cell index, and false when it has several.
func (row rawRow) findSoleValue() (int, bool) {
	firstIndex := slices.IndexFunc(row.values, func(value cell.Value) bool { return value.Text != "" })
	return firstIndex, firstIndex == len(row.values)-1
}

// findRow returns the index of the first row whose number is at least number, and whether it is that row.
func (sheet *rawSheet) findRow(number int) (int, bool) {
	return slices.BinarySearchFunc(sheet.rows, number, func(row rawRow, number int) int {
		return cmp.Compare(row.number, number)
	})
}

// memoryBudget counts the bytes that the cells of a file occupy once read. A small file can expand far beyond its
// size through shared strings and distant columns.
type memoryBudget int

func (budget *memoryBudget) countTexts(texts []string) error {
	for _, text := range texts {
		*budget += memoryBudget(cellOverheadBytes + len(text))
	}
	if *budget > maxCellMemoryBytes {
		return ErrTooLarge
	}
	return nil
}
