package table

import (
	"fmt"
	"slices"

	"congressagenda/internal/spreadsheet/cell"
)

// Row is one record of a table. Its methods take the Name of a column of the schema.
type Row struct {
	// Number is 1-based, as Excel shows it.
	Number int

	table          *Table
	values         []cell.Value
	invalidColumns []string
}

// GetValue returns a cell, which is blank if the column is absent.
func (row *Row) GetValue(column string) cell.Value {
	return row.values[row.table.schema.findColumn(column)]
}

// GetText returns the text of a cell.
func (row *Row) GetText(column string) string {
	return row.GetValue(column).Text
}

// Locate returns the location of a cell, or of the row if column is "".
func (row *Row) Locate(column string) Location {
	if column != "" {
		column = row.table.GetHeader(column)
	}
	return Location{Sheet: row.table.Name, Row: row.Number, Column: column}
}

// AddError reports an error in a cell, unless that cell already has one.
func (row *Row) AddError(column, message string) {
	if !row.HasError(column) {
		row.invalidColumns = append(row.invalidColumns, column)
		row.table.report.AddError(row.Locate(column), message)
	}
}

// AddWarning reports a warning about a cell.
func (row *Row) AddWarning(column, message string) {
	row.table.report.AddWarning(row.Locate(column), message)
}

// HasError reports whether a cell has an error.
func (row *Row) HasError(column string) bool {
	return slices.Contains(row.invalidColumns, column)
}

// IsValid reports whether no cell has an error.
func (row *Row) IsValid() bool {
	return len(row.invalidColumns) == 0
}

// ParseRequired parses a cell and reports whether it succeeded. A blank cell or a failure adds an error to row.
func ParseRequired[T any](row *Row, column string, parse func(cell.Value) (T, error)) (result T, isValid bool) {
	value := row.GetValue(column)
	if value.Text == "" {
		row.AddError(column, fmt.Sprintf("The %s cell is empty. Fill it in.", row.table.GetHeader(column)))
		return result, false
	}
	parsed, err := parse(value)
	if err != nil {
		row.AddError(column, err.Error()+".")
		return result, false
	}
	return parsed, true
}

// ParseOptional is ParseRequired for a cell that may be blank, for which it returns the zero value.
func ParseOptional[T any](row *Row, column string, parse func(cell.Value) (T, error)) (result T) {
	if row.GetText(column) != "" {
		result, _ = ParseRequired(row, column, parse)
	}
	return result
}

func (row *Row) reportFormulaErrors() {
	for index, value := range row.values {
		if value.Kind == cell.FormulaError {
			row.AddError(row.table.schema.Columns[index].Name,
				fmt.Sprintf("The formula in this cell gives %s. Correct it or type the value.", cell.Quote(value.Text)))
		}
	}
}
