package table

import (
	"archive/zip"
	"bytes"
	"errors"
	"strings"

	"github.com/xuri/excelize/v2"

	"congressagenda/internal/spreadsheet/cell"
)

const (
	maxInflatedBytes = 100 << 20
	// maxDecodedPartBytes limits each XML part other than a worksheet, because excelize decodes those whole.
	maxDecodedPartBytes = 24 << 20
)

var (
	zipSignature = []byte("PK\x03\x04")
	// compoundFileSignature starts an .xls file and a password-protected .xlsx file.
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1")
)

// workbook is an open .xlsx file.
type workbook struct {
	file *excelize.File
	// sheetParts maps a worksheet's name to its XML part.
	sheetParts map[string]*zip.File
	numberKind cell.Kind
	budget     memoryBudget
}

// withWorkbook opens data, calls read, and closes it. It converts a panic of excelize on a malformed file to an error.
func withWorkbook(data []byte, read func(*workbook) error) (err error) {
	defer func() {
		if recover() != nil {
			err = newDamagedError()
		}
	}()

	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return newDamagedError()
	}
	if isOversize(archive) {
		return ErrTooLarge
	}
	sheetParts, err := findSheetParts(archive)
	if err != nil {
		return newDamagedError()
	}
	// Equal limits keep every part in memory, so no attendee data reaches a temporary file.
	file, err := excelize.OpenReader(bytes.NewReader(data),
		excelize.Options{UnzipSizeLimit: maxInflatedBytes, UnzipXMLSizeLimit: maxInflatedBytes})
	if err != nil {
		return newDamagedError()
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	properties, err := file.GetWorkbookProps()
	if err != nil {
		return newDamagedError()
	}
	book := &workbook{file: file, sheetParts: sheetParts, numberKind: cell.Number}
	if properties.Date1904 != nil && *properties.Date1904 {
		book.numberKind = cell.Number1904
	}
	return read(book)
}

// isOversize checks the declared sizes, which archive/zip enforces while it inflates.
func isOversize(archive *zip.Reader) bool {
	var totalBytes uint64
	for _, part := range archive.File {
		isDecodedWhole := strings.HasSuffix(part.Name, ".xml") && !strings.Contains(part.Name, "worksheets")
		if part.UncompressedSize64 > maxInflatedBytes-totalBytes ||
			(isDecodedWhole && part.UncompressedSize64 > maxDecodedPartBytes) {
			return true
		}
		totalBytes += part.UncompressedSize64
	}
	return false
}

// listSheetNames returns the names of the worksheets in tab order, without chart sheets.
func (book *workbook) listSheetNames() []string {
	var names []string
	for _, name := range book.file.GetSheetList() {
		if book.sheetParts[name] != nil {
			names = append(names, name)
		}
	}
	return names
}

func (book *workbook) readSheet(name string) (*rawSheet, error) {
	layout, err := scanSheetLayout(book.sheetParts[name], book.numberKind)
	if err != nil {
		return nil, newDamagedError()
	}
	rows, err := book.readRows(name, layout, maxRawRowCount)
	return &rawSheet{name: name, rows: rows, merges: layout.merges}, err
}

// readRows returns the first maxCount non-blank rows of a sheet, up to layout.lastRowNumber.
func (book *workbook) readRows(name string, layout sheetLayout, maxCount int) ([]rawRow, error) {
	iterator, err := book.file.Rows(name)
	if err != nil {
		return nil, newDamagedError()
	}
	var rows []rawRow
	for number := 1; number <= layout.lastRowNumber && len(rows) < maxCount && iterator.Next(); number++ {
		texts, err := iterator.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return nil, newDamagedError()
		}
		if err := book.budget.countTexts(texts); err != nil {
			return nil, err
		}
		if row, hasValues := newRawRow(number, texts, layout.kindsByRow[number]); hasValues {
			rows = append(rows, row)
		}
	}
	if iterator.Close() != nil {
		return nil, newDamagedError()
	}
	return rows, nil
}
