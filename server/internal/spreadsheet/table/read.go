package table

import (
	"bytes"
	"fmt"
	"strings"

	"github.com/xuri/excelize/v2"

	"congressagenda/internal/spreadsheet/cell"
)

// File is an uploaded workbook or CSV file. Its content decides which, not its name.
type File struct {
	Data []byte
	// Sheet names the sheet that a CSV file stands for, where there is more than one schema.
	Sheet string
}

// ReadSheets returns a table for each of schemas that has a sheet of its name in file. It returns an error for an
// unreadable file, and adds the errors of headers and rows to report.
func ReadSheets(file File, schemas []*Schema, report *Report) (map[*Schema]*Table, error) {
	sheets := map[*Schema]*rawSheet{}
	schemaNames := strings.Join(ListSchemaNames(schemas), ", ")

	err := dispatchFormat(file, func(book *workbook) (err error) {
		for _, schema := range schemas {
			names := matchSheetNames(book.listSheetNames(), schema)
			if len(names) > 1 {
				return newUnreadableError(Location{Sheet: names[1]},
					fmt.Sprintf("There are two %s sheets. Rename or delete one.", schema.Name))
			}
			if len(names) == 0 {
				continue
			}
			if sheets[schema], err = book.readSheet(names[0]); err != nil {
				return err
			}
		}
		if len(sheets) == 0 {
			return newUnreadableError(Location{}, "No sheet has a name that the import knows. Rename each tab to one of: "+
				schemaNames+".")
		}
		return nil
	}, func() (err error) {
		for _, schema := range schemas {
			if len(matchSheetNames([]string{file.Sheet}, schema)) > 0 {
				sheets[schema], err = readCSV(file.Data, schema)
				return err
			}
		}
		return newUnreadableError(Location{}, "A CSV file is one sheet. Say which one it is: "+schemaNames+".")
	})
	if err != nil {
		return nil, err
	}

	tables := map[*Schema]*Table{}
	for _, schema := range schemas {
		if sheet := sheets[schema]; sheet != nil {
			tables[schema] = newTable(sheet, schema, report)
		}
	}
	return tables, nil
}

// ReadList returns the table of a file that holds one list, whatever its sheet is called. Errors are as in ReadSheets.
func ReadList(file File, schema *Schema, report *Report) (*Table, error) {
	var sheet *rawSheet
	err := dispatchFormat(file, func(book *workbook) error {
		name, err := book.findListSheet(schema, report)
		if err == nil {
			sheet, err = book.readSheet(name)
		}
		return err
	}, func() (err error) {
		sheet, err = readCSV(file.Data, schema)
		return err
	})
	if err != nil {
		return nil, err
	}
	return newTable(sheet, schema, report), nil
}

func dispatchFormat(file File, onWorkbook func(*workbook) error, onCSV func() error) error {
	switch {
	case len(file.Data) == 0:
		return newUnreadableError(Location{}, "This file is empty. Save it again and upload the saved file.")
	case bytes.HasPrefix(file.Data, compoundFileSignature):
		return newUnreadableError(Location{}, "This is an old .xls file or a workbook with a password. "+
			"In Excel choose Save As, then “Excel Workbook (.xlsx)”, with no password.")
	case bytes.HasPrefix(file.Data, zipSignature):
		return withWorkbook(file.Data, onWorkbook)
	}
	return onCSV()
}

// matchSheetNames returns those of sheetNames that name schema best.
func matchSheetNames(sheetNames []string, schema *Schema) []string {
	for _, acceptedName := range append([]string{schema.Name}, schema.Synonyms...) {
		var matches []string
		for _, name := range sheetNames {
			if cell.ToKeyword(name) == cell.ToKeyword(acceptedName) {
				matches = append(matches, name)
			}
		}
		if len(matches) > 0 {
			return matches
		}
	}
	return nil
}

// findListSheet returns the sheet with the fewest missing columns. A tie goes to a sheet with the name of schema,
// then to a visible sheet, then to the first. Other sheets with a complete header get a warning.
func (book *workbook) findListSheet(schema *Schema, report *Report) (string, error) {
	names := book.listSheetNames()
	if len(names) == 1 {
		return names[0], nil
	}
	var bestName string
	var bestPenalty int
	var completeNames []string
	for _, name := range names {
		rows, err := book.readRows(name, sheetLayout{lastRowNumber: excelize.TotalRows}, headerSearchRowCount)
		if err != nil {
			return "", err
		}
		missingCount := len(findHeader(rows, schema).listMissingColumns(schema))
		if missingCount == 0 {
			completeNames = append(completeNames, name)
		}
		penalty := 4 * missingCount
		if len(matchSheetNames([]string{name}, schema)) == 0 {
			penalty += 2
		}
		if isVisible, _ := book.file.GetSheetVisible(name); !isVisible {
			penalty++
		}
		if bestName == "" || penalty < bestPenalty {
			bestName, bestPenalty = name, penalty
		}
	}
	if bestName == "" {
		return "", newDamagedError()
	}
	for _, name := range completeNames {
		if name != bestName {
			report.AddWarning(Location{Sheet: name}, fmt.Sprintf(
				"This sheet was not imported, only “%s” was. To import it too, upload it as a file of its own.", bestName))
		}
	}
	return bestName, nil
}
