package table

import (
	"fmt"
	"slices"

	"congressagenda/internal/spreadsheet/cell"
)

// headerSearchRowCount is the number of non-blank rows in which the header is searched.
const headerSearchRowCount = 30

const absentColumn = -1

// header maps the columns of a schema to the cells of one row.
type header struct {
	rowIndex int
	// cellIndexes holds, for each column of the schema, the index of its cell or absentColumn.
	cellIndexes []int
	// labels holds, for each column of the schema, its name or the synonym that the row uses.
	labels     []string
	matchCount int
	// duplicateColumns lists the columns that two cells name equally well.
	duplicateColumns []string
}

// findHeader returns the first of the leading rows that names the most columns of schema.
func findHeader(rows []rawRow, schema *Schema) header {
	best := matchHeader(nil, schema)
	for index, row := range rows[:min(len(rows), headerSearchRowCount)] {
		if candidate := matchHeader(row.values, schema); candidate.matchCount > best.matchCount {
			best = candidate
			best.rowIndex = index
		}
	}
	return best
}

func matchHeader(values []cell.Value, schema *Schema) header {
	keywords := make([]string, len(values))
	for index, value := range values {
		keywords[index] = cell.ToKeyword(value.Text)
	}

	var result header
	for _, column := range schema.Columns {
		cellIndex, label := absentColumn, column.Name
		for _, name := range append([]string{column.Name}, column.Synonyms...) {
			keyword := cell.ToKeyword(name)
			if cellIndex = slices.Index(keywords, keyword); cellIndex == absentColumn {
				continue
			}
			result.matchCount++
			if name != column.Name {
				label = values[cellIndex].Text
			}
			if slices.Contains(keywords[cellIndex+1:], keyword) {
				result.duplicateColumns = append(result.duplicateColumns, column.Name)
			}
			break
		}
		result.cellIndexes = append(result.cellIndexes, cellIndex)
		result.labels = append(result.labels, label)
	}
	return result
}

// listMissingColumns returns the required columns of schema that the header lacks.
func (header header) listMissingColumns(schema *Schema) []string {
	isAbsent := func(name string) bool { return header.cellIndexes[schema.findColumn(name)] == absentColumn }

	var names []string
	for _, column := range schema.Columns {
		hasSubstitutes := len(column.Substitutes) > 0 && !slices.ContainsFunc(column.Substitutes, isAbsent)
		if column.IsRequired && isAbsent(column.Name) && !hasSubstitutes {
			names = append(names, column.Name)
		}
	}
	return names
}

// validate reports missing and duplicate columns at rowNumber, and whether there were none.
func (header header) validate(schema *Schema, sheetName string, rowNumber int, report *Report) bool {
	missingColumns := header.listMissingColumns(schema)
	for _, name := range missingColumns {
		report.AddError(Location{sheetName, rowNumber, name},
			fmt.Sprintf("There is no “%s” column. Add it to the header row.", name))
	}
	for _, name := range header.duplicateColumns {
		report.AddError(Location{sheetName, rowNumber, name},
			fmt.Sprintf("There are two “%s” columns. Rename or delete one of them.", name))
	}
	return len(missingColumns)+len(header.duplicateColumns) == 0
}
