// Package table reads a workbook or a CSV file into rows with named columns, and writes such rows as a workbook.
package table

import "congressagenda/internal/spreadsheet/cell"

// Format is the number format of a column in an exported workbook.
type Format int

// The number formats. FormatText also stops Excel from converting what is typed into the column.
const (
	FormatText Format = iota
	FormatNumber
	FormatDate
	FormatTime
	FormatDateTime
)

// Column describes one column of a sheet.
type Column struct {
	Name string
	// Synonyms are other accepted headers, in order of preference.
	Synonyms   []string
	IsRequired bool
	// Substitutes are columns that together satisfy IsRequired when this column is absent.
	Substitutes []string

	// The remaining fields apply to an exported workbook.
	Width   float64
	Format  Format
	Choices []string
	Hint    string
}

// Schema describes one sheet.
type Schema struct {
	Name     string
	Synonyms []string
	Columns  []Column
}

// findColumn returns the index of the column called name. An unknown name is a programming error.
func (schema *Schema) findColumn(name string) int {
	for index := range schema.Columns {
		if schema.Columns[index].Name == name {
			return index
		}
	}
	panic("table: schema " + schema.Name + " has no column " + name)
}

// ListSchemaNames returns the Name of each schema.
func ListSchemaNames(schemas []*Schema) []string {
	names := make([]string, len(schemas))
	for index, schema := range schemas {
		names[index] = schema.Name
	}
	return names
}

// FindChoice returns the entry of a column's Choices that spells value, such as "Live demo" for "live_demo", or
// value itself if there is none.
func (schema *Schema) FindChoice(column, value string) string {
	for _, choice := range schema.Columns[schema.findColumn(column)].Choices {
		if cell.ToKeyword(choice) == cell.ToKeyword(value) {
			return choice
		}
	}
	return value
}
