// Package spreadsheettest builds and reads spreadsheet files for tests.
package spreadsheettest

import (
	"archive/zip"
	"bytes"
	"io"
	"strconv"
	"strings"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// Sheet describes one sheet of a test workbook.
type Sheet struct {
	Name string
	Rows [][]any
	// Merges holds ranges such as "A2:A4".
	Merges []string
}

// NewSheet returns a sheet of text cells. Each line is a row, with "|" between its cells.
func NewSheet(name string, lines ...string) Sheet {
	sheet := Sheet{Name: name}
	for _, line := range lines {
		var row []any
		for text := range strings.SplitSeq(line, "|") {
			row = append(row, text)
		}
		sheet.Rows = append(sheet.Rows, row)
	}
	return sheet
}

// NewWorkbook returns an .xlsx file with sheets.
func NewWorkbook(t require.TestingT, sheets ...Sheet) []byte {
	file := excelize.NewFile()
	require.NoError(t, file.SetSheetName("Sheet1", sheets[0].Name))
	for _, sheet := range sheets {
		_, err := file.NewSheet(sheet.Name)
		require.NoError(t, err)
		for index, row := range sheet.Rows {
			require.NoError(t, file.SetSheetRow(sheet.Name, "A"+strconv.Itoa(index+1), &row))
		}
		for _, merge := range sheet.Merges {
			firstCell, lastCell, _ := strings.Cut(merge, ":")
			require.NoError(t, file.MergeCell(sheet.Name, firstCell, lastCell))
		}
	}
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

// OpenWorkbook opens an .xlsx file in memory.
func OpenWorkbook(t require.TestingT, data []byte) *excelize.File {
	file, err := excelize.OpenReader(bytes.NewReader(data))
	require.NoError(t, err)
	return file
}

// ReadRows returns the cells of a sheet as Excel displays them.
func ReadRows(t require.TestingT, data []byte, sheetName string) [][]string {
	rows, err := OpenWorkbook(t, data).GetRows(sheetName)
	require.NoError(t, err)
	return rows
}

// EditPart returns a copy of an .xlsx file in which edit has rewritten the XML of one part.
func EditPart(t require.TestingT, data []byte, partName string, edit func(xml string) string) []byte {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	require.NoError(t, err)
	var result bytes.Buffer
	writer := zip.NewWriter(&result)
	for _, part := range archive.File {
		if part.Name != partName {
			require.NoError(t, writer.Copy(part))
			continue
		}
		reader, err := part.Open()
		require.NoError(t, err)
		original, err := io.ReadAll(reader)
		require.NoError(t, err)
		partWriter, err := writer.Create(partName)
		require.NoError(t, err)
		_, err = io.WriteString(partWriter, edit(string(original)))
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return result.Bytes()
}
