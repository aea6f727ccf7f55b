package table

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"path"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"congressagenda/internal/spreadsheet/cell"
)

// sheetLayout is what the row iterator of excelize does not report. Its GetMergeCells and GetCellType allocate every
// row and cell up to the last one used, and compare all pairs of merges, so the part is streamed here instead.
type sheetLayout struct {
	merges []mergedRange
	// kindsByRow has an entry for each row with a cell that is not text.
	kindsByRow map[int][]cell.Kind
	// lastRowNumber is the last row with a value.
	lastRowNumber int
}

// findSheetParts maps the name of each worksheet to its part.
func findSheetParts(archive *zip.Reader) (map[string]*zip.File, error) {
	partsByPath := make(map[string]*zip.File, len(archive.File))
	for _, part := range archive.File {
		partsByPath[strings.ReplaceAll(part.Name, `\`, "/")] = part
	}
	var book struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Type   string `xml:"Type,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	if err := errors.Join(
		decodePart(partsByPath["xl/workbook.xml"], &book),
		decodePart(partsByPath["xl/_rels/workbook.xml.rels"], &relationships),
	); err != nil {
		return nil, err
	}

	partsByID := map[string]*zip.File{}
	for _, item := range relationships.Items {
		partPath, isAbsolute := strings.CutPrefix(item.Target, "/")
		if !isAbsolute {
			partPath = path.Join("xl", partPath)
		}
		if !strings.HasSuffix(item.Type, "/worksheet") {
			continue
		}
		if partsByID[item.ID] = partsByPath[partPath]; partsByID[item.ID] == nil {
			return nil, fmt.Errorf("worksheet part %q is missing", partPath)
		}
	}
	sheetParts := map[string]*zip.File{}
	for _, sheet := range book.Sheets {
		sheetParts[sheet.Name] = partsByID[sheet.RelationshipID]
	}
	return sheetParts, nil
}

func decodePart(part *zip.File, target any) error {
	if part == nil {
		return errors.New("a required workbook part is missing")
	}
	reader, err := part.Open()
	if err != nil {
		return err
	}
	return errors.Join(xml.NewDecoder(reader).Decode(target), reader.Close())
}

// scanSheetLayout streams a worksheet part. It fails on malformed XML, where the row iterator would stop silently.
func scanSheetLayout(part *zip.File, numberKind cell.Kind) (sheetLayout, error) {
	scanner := layoutScanner{numberKind: numberKind, layout: sheetLayout{kindsByRow: map[int][]cell.Kind{}}}
	err := decodePart(part, &scanner)
	return scanner.layout, err
}

type layoutScanner struct {
	layout     sheetLayout
	numberKind cell.Kind
	// The position and type attribute of the current cell.
	rowNumber, columnNumber int
	cellType                string
}

// UnmarshalXML visits each element of the worksheet without retaining it.
func (scanner *layoutScanner) UnmarshalXML(decoder *xml.Decoder, _ xml.StartElement) error {
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if element, isStart := token.(xml.StartElement); isStart {
			err = scanner.visitElement(element)
		}
		if err != nil {
			return err
		}
	}
}

func (scanner *layoutScanner) visitElement(element xml.StartElement) (err error) {
	switch element.Name.Local {
	case "row":
		scanner.columnNumber = 0
		scanner.rowNumber++
		if reference := getAttribute(element, "r"); reference != "" {
			scanner.rowNumber, err = strconv.Atoi(reference)
		}
	case "c":
		scanner.cellType = getAttribute(element, "t")
		scanner.columnNumber++
		if reference := getAttribute(element, "r"); reference != "" {
			scanner.columnNumber, _, err = excelize.CellNameToCoordinates(reference)
		}
	case "v", "is":
		scanner.recordValue()
	case "mergeCell":
		err = scanner.recordMerge(getAttribute(element, "ref"))
	}
	return err
}

func (scanner *layoutScanner) recordValue() {
	scanner.layout.lastRowNumber = max(scanner.layout.lastRowNumber, scanner.rowNumber)

	kind := cell.Text
	switch scanner.cellType {
	case "", "n":
		kind = scanner.numberKind
	case "e":
		kind = cell.FormulaError
	}
	kindsByRow := scanner.layout.kindsByRow
	kinds := kindsByRow[scanner.rowNumber]
	gap := scanner.columnNumber - 1 - len(kinds)
	if kind != cell.Text && gap >= 0 && scanner.columnNumber <= maxColumnCount && len(kindsByRow) <= maxRawRowCount {
		kindsByRow[scanner.rowNumber] = append(append(kinds, make([]cell.Kind, gap)...), kind)
	}
}

func (scanner *layoutScanner) recordMerge(reference string) error {
	firstCell, lastCell, isRange := strings.Cut(reference, ":")
	if !isRange {
		return nil
	}
	firstColumn, firstRow, firstErr := excelize.CellNameToCoordinates(firstCell)
	lastColumn, lastRow, lastErr := excelize.CellNameToCoordinates(lastCell)
	scanner.layout.merges = append(scanner.layout.merges, mergedRange{firstRow, lastRow, firstColumn - 1, lastColumn - 1})
	return errors.Join(firstErr, lastErr)
}

func getAttribute(element xml.StartElement, name string) string {
	index := slices.IndexFunc(element.Attr, func(attribute xml.Attr) bool { return attribute.Name.Local == name })
	if index < 0 {
		return ""
	}
	return element.Attr[index].Value
}
