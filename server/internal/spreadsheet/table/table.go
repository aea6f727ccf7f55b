package table

import (
	"cmp"
	"fmt"
	"slices"

	"congressagenda/internal/spreadsheet/cell"
)

// Table holds the records of one sheet.
type Table struct {
	// Name is the name of the sheet as the file spells it.
	Name string
	// IsReadable is false, and Rows is empty, when the header has errors or the sheet exceeds MaxRowCount.
	IsReadable bool
	// HeaderRowNumber is 1-based, as Row.Number is.
	HeaderRowNumber int
	Rows            []*Row

	schema *Schema
	header header
	report *Report
}

// HasColumn reports whether the header has the named column.
func (table *Table) HasColumn(name string) bool {
	return table.header.cellIndexes[table.schema.findColumn(name)] != absentColumn
}

// GetHeader returns the header under which the organiser finds the named column.
func (table *Table) GetHeader(name string) string {
	return table.header.labels[table.schema.findColumn(name)]
}

func newTable(sheet *rawSheet, schema *Schema, report *Report) *Table {
	table := &Table{Name: sheet.name, schema: schema, header: findHeader(sheet.rows, schema), report: report}
	headerRow := rawRow{number: 1}
	if len(sheet.rows) > 0 {
		headerRow = sheet.rows[table.header.rowIndex]
	}
	if !table.header.validate(schema, sheet.name, headerRow.number, report) {
		return table
	}
	sheet.rows = sheet.rows[table.header.rowIndex+1:]
	if len(sheet.rows) > MaxRowCount {
		report.AddError(Location{Sheet: sheet.name, Row: sheet.rows[MaxRowCount].number},
			"This sheet has more than 50,000 rows. Delete the rows that are not needed, or split the file.")
		return table
	}
	table.IsReadable, table.HeaderRowNumber = true, headerRow.number

	rows := make([]*Row, len(sheet.rows))
	for index, raw := range sheet.rows {
		rows[index] = &Row{Number: raw.number, table: table, values: table.selectValues(raw)}
	}
	table.dropNonRecords(sheet, rows, table.selectValues(headerRow))
	table.fillMergedCells(sheet, rows)

	for index, row := range rows {
		if row == nil {
			continue
		}
		if sheet.isCSV && len(sheet.rows[index].values) > headerRow.cellCount {
			row.AddError("", "This row has more cells than the header. Put quotation marks around text that "+
				"contains a comma or semicolon, or save the file as .xlsx.")
		}
		row.reportFormulaErrors()
		table.Rows = append(table.Rows, row)
	}
	return table
}

// selectValues returns the cells of raw in the column order of the schema.
func (table *Table) selectValues(raw rawRow) []cell.Value {
	values := make([]cell.Value, len(table.header.cellIndexes))
	for columnIndex, cellIndex := range table.header.cellIndexes {
		values[columnIndex] = raw.getValue(cellIndex)
	}
	return values
}

// dropNonRecords sets to nil each row that is blank in the known columns, repeats the header, or is a heading.
func (table *Table) dropNonRecords(sheet *rawSheet, rows []*Row, headerValues []cell.Value) {
	// A record of a sheet with one or two columns can look like a heading or like the header.
	isWide := table.header.matchCount > 2
	for index, row := range rows {
		isBlank := !slices.ContainsFunc(row.values, func(value cell.Value) bool { return value.Text != "" })
		if isBlank || (isWide && slices.Equal(row.values, headerValues)) {
			rows[index] = nil
		}
	}
	for _, merge := range sheet.merges {
		index, isFound := sheet.findRow(merge.firstRow)
		if !isWide || !isFound || rows[index] == nil || merge.lastColumn <= merge.firstColumn {
			continue
		}
		if cellIndex, isSole := sheet.rows[index].findSoleValue(); isSole && cellIndex == merge.firstColumn {
			rows[index].AddWarning("", fmt.Sprintf("%s is merged across the row, so it was skipped as a heading.",
				cell.Quote(sheet.rows[index].values[cellIndex].Text)))
			rows[index] = nil
		}
	}
}

// fillMergedCells copies the value of each merged range down its first column. It visits each cell at most once,
// also when ranges overlap.
func (table *Table) fillMergedCells(sheet *rawSheet, rows []*Row) {
	slices.SortFunc(sheet.merges, func(a, b mergedRange) int { return cmp.Compare(a.firstRow, b.firstRow) })
	lastFilledRows := make([]int, len(table.header.cellIndexes))
	for _, merge := range sheet.merges {
		columnIndex := slices.Index(table.header.cellIndexes, merge.firstColumn)
		firstIndex, isFound := sheet.findRow(merge.firstRow)
		if columnIndex < 0 || !isFound || rows[firstIndex] == nil || merge.firstRow <= lastFilledRows[columnIndex] {
			continue
		}
		lastFilledRows[columnIndex] = max(merge.firstRow, merge.lastRow)
		for index := firstIndex + 1; index < len(rows) && sheet.rows[index].number <= merge.lastRow; index++ {
			if rows[index] != nil {
				rows[index].values[columnIndex] = rows[firstIndex].values[columnIndex]
			}
		}
	}
}
