package table

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"congressagenda/internal/spreadsheet/cell"
)

var separatorLinePattern = regexp.MustCompile(`^(?i)"?sep=([,;\t|])"?[,;\t]*\n`)

// formulaErrorTexts are what Excel writes to a CSV file for a formula that failed.
var formulaErrorTexts = []string{"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"}

// readCSV reads data with the separator that its sep= line declares, or the one under which it has the best header.
func readCSV(data []byte, schema *Schema) (*rawSheet, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), data)
	if err != nil || !utf8.Valid(decoded) || bytes.IndexByte(decoded, 0) >= 0 {
		return nil, newUnreadableError(Location{}, "This file is not Unicode text or an .xlsx workbook, so names could be garbled. "+
			"In Excel choose Save As, then “Excel Workbook (.xlsx)” or “CSV UTF-8”.")
	}
	text := cell.NormalizeLineBreaks(string(decoded))

	separator := ','
	if match := separatorLinePattern.FindStringSubmatch(text); match != nil {
		separator, text = rune(match[1][0]), text[len(match[0]):]
	} else {
		bestMatchCount := 0
		for _, candidate := range ",;\t" {
			// A syntax error under a wrong separator only ends the sample.
			rows, _ := parseCSV(text, candidate, schema.Name, headerSearchRowCount)
			if matchCount := findHeader(rows, schema).matchCount; matchCount > bestMatchCount {
				separator, bestMatchCount = candidate, matchCount
			}
		}
	}

	rows, err := parseCSV(text, separator, schema.Name, maxRawRowCount)
	return &rawSheet{name: schema.Name, rows: rows, isCSV: true}, err
}

// parseCSV returns the first maxCount non-blank records, numbered as Excel shows them. With an error it returns the
// records before that error.
func parseCSV(text string, separator rune, sheetName string, maxCount int) ([]rawRow, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	reader.TrimLeadingSpace = separator != '\t'

	var rows []rawRow
	var budget memoryBudget
	continuationLineCount := 0
	for len(rows) < maxCount {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			return rows, newUnreadableError(Location{Sheet: sheetName, Row: parseError.StartLine - continuationLineCount},
				"A quotation mark (\") in this row is unclosed or misplaced. Correct it, or save the file as .xlsx.")
		}
		if err != nil {
			return rows, err
		}

		line, _ := reader.FieldPos(0)
		rowNumber := line - continuationLineCount
		for _, field := range record {
			continuationLineCount += strings.Count(field, "\n")
		}
		if row, hasValues := newRawRow(rowNumber, record, classifyFields(record)); hasValues {
			if err := budget.countTexts(record); err != nil {
				return rows, err
			}
			rows = append(rows, row)
		}
	}
	return rows, nil
}

func classifyFields(record []string) []cell.Kind {
	kinds := make([]cell.Kind, len(record))
	for index, field := range record {
		if slices.Contains(formulaErrorTexts, field) {
			kinds[index] = cell.FormulaError
		}
	}
	return kinds
}
