package table

import (
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/xuri/excelize/v2"
)

const (
	headerFillColor = "5C0F23"
	headerFontColor = "FFFFFF"
	// optionalHeaderFillColor marks the columns that may stay blank.
	optionalHeaderFillColor = "EFE6E1"
)

// numberDigitCount is the precision of a number cell. A number with more digits is written as text.
const numberDigitCount = 15

const builtInTextFormatID = 49

var stylesByFormat = map[Format]excelize.Style{
	FormatText:     {NumFmt: builtInTextFormatID},
	FormatNumber:   {},
	FormatDate:     {CustomNumFmt: new("yyyy-mm-dd")},
	FormatTime:     {CustomNumFmt: new("hh:mm")},
	FormatDateTime: {CustomNumFmt: new("yyyy-mm-dd hh:mm")},
}

// Sheet is the content of one exported sheet.
type Sheet struct {
	Schema *Schema
	// Records hold a value for each column of Schema: nil, a string, a float64, a time.Time (its wall-clock time is
	// written) or a time.Duration since midnight. A string is always written as text, never as a formula.
	Records [][]any
}

// NewSheet returns a sheet with one record for each of items.
func NewSheet[T any](schema *Schema, items []T, formatRecord func(T) []any) Sheet {
	records := make([][]any, len(items))
	for index, item := range items {
		records[index] = formatRecord(item)
	}
	return Sheet{Schema: schema, Records: records}
}

// WriteWorkbook returns an .xlsx file with sheets in the given order.
func WriteWorkbook(sheets []Sheet) (data []byte, err error) {
	file := excelize.NewFile()
	defer func() { err = errors.Join(err, file.Close()) }()

	for index, sheet := range sheets {
		if index == 0 {
			err = file.SetSheetName(file.GetSheetName(0), sheet.Schema.Name)
		} else {
			_, err = file.NewSheet(sheet.Schema.Name)
		}
		if err == nil {
			err = writeSheet(file, sheet)
		}
		if err != nil {
			return nil, fmt.Errorf("write sheet %s: %w", sheet.Schema.Name, err)
		}
	}
	buffer, err := file.WriteToBuffer()
	if err != nil {
		return nil, fmt.Errorf("write workbook: %w", err)
	}
	return buffer.Bytes(), nil
}

func writeSheet(file *excelize.File, sheet Sheet) error {
	name := sheet.Schema.Name
	for index, column := range sheet.Schema.Columns {
		if err := writeColumn(file, name, index+1, column); err != nil {
			return err
		}
	}
	for recordIndex, record := range sheet.Records {
		for columnIndex, value := range record {
			reference, err := excelize.CoordinatesToCellName(columnIndex+1, recordIndex+2)
			if err == nil {
				err = writeCell(file, name, reference, value)
			}
			if err != nil {
				return err
			}
		}
	}
	return file.SetPanes(name, &excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"})
}

func writeCell(file *excelize.File, sheetName, reference string, value any) error {
	switch typed := value.(type) {
	case nil:
		return nil
	case string:
		if typed == "" {
			return nil
		}
		value = escapeText(ToStoredText(typed))
	case float64:
		if rounded, _ := strconv.ParseFloat(strconv.FormatFloat(typed, 'g', numberDigitCount, 64), 64); rounded != typed {
			value = strconv.FormatFloat(typed, 'f', -1, 64)
		}
	case time.Duration:
		// SetCellValue truncates the fraction, which would store 09:20 as 09:19:59.999.
		return file.SetCellDefault(sheetName, reference, strconv.FormatFloat(typed.Hours()/24, 'f', -1, 64))
	}
	return file.SetCellValue(sheetName, reference, value)
}

// writeColumn writes the header cell, width, format, drop-down list and input hint of one column.
func writeColumn(file *excelize.File, sheetName string, columnNumber int, column Column) error {
	letter, err := excelize.ColumnNumberToName(columnNumber)
	if err != nil {
		return err
	}
	style := stylesByFormat[column.Format]
	style.Alignment = &excelize.Alignment{Horizontal: "left", Vertical: "top", WrapText: true}
	bodyStyle, err := file.NewStyle(&style)
	if err != nil {
		return err
	}
	fillColor, fontColor := optionalHeaderFillColor, headerFillColor
	if column.IsRequired {
		fillColor, fontColor = headerFillColor, headerFontColor
	}
	headerStyle, err := file.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true, Color: fontColor},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{fillColor}},
	})
	if err != nil {
		return err
	}
	return errors.Join(
		file.SetColWidth(sheetName, letter, letter, column.Width),
		file.SetColStyle(sheetName, letter, bodyStyle),
		file.SetCellStr(sheetName, letter+"1", column.Name),
		file.SetCellStyle(sheetName, letter+"1", letter+"1", headerStyle),
		addInputHelp(file, sheetName, letter+"2:"+letter+strconv.Itoa(MaxRowCount+1), column),
	)
}

// addInputHelp offers column.Choices and shows column.Hint. Excel still accepts any value.
func addInputHelp(file *excelize.File, sheetName, cellRange string, column Column) error {
	if len(column.Choices) == 0 && column.Hint == "" {
		return nil
	}
	validation := excelize.NewDataValidation(true)
	validation.SetSqref(cellRange)
	if column.Hint != "" {
		validation.SetInput(column.Name, column.Hint)
	}
	if len(column.Choices) > 0 {
		if err := validation.SetDropList(column.Choices); err != nil {
			return err
		}
	}
	return file.AddDataValidation(sheetName, validation)
}
