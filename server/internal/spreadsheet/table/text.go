package table

import (
	"regexp"
	"strings"
	"unicode/utf16"

	"github.com/xuri/excelize/v2"

	"congressagenda/internal/spreadsheet/cell"
)

var (
	// escapeSequencePattern matches the start of text such as _x0041_, which a workbook reader decodes to "A".
	escapeSequencePattern = regexp.MustCompile(`_(x[0-9a-fA-F]{4})`)
	// XML cannot hold these two code points.
	nonCharacterReplacer = strings.NewReplacer("\ufffe", "\ufffd", "\uffff", "\ufffd")
)

// escapeGrowth is the number of characters that escapeText adds for each match.
const escapeGrowth = len("x005F_")

// ToStoredText returns what reading gives after text is exported: LF line breaks, and no more than a cell holds.
func ToStoredText(text string) string {
	text = cell.CleanText(text)
	if strings.ContainsAny(text, "\ufffe\uffff") {
		text = nonCharacterReplacer.Replace(text)
	}
	if len(text) <= excelize.TotalCellChars/escapeGrowth {
		return text
	}
	remainingCount := excelize.TotalCellChars
	for offset, character := range text {
		remainingCount -= utf16.RuneLen(character)
		if strings.HasPrefix(text[offset:], "_x") {
			remainingCount -= escapeGrowth
		}
		if remainingCount < 0 {
			return cell.CleanText(text[:offset])
		}
	}
	return text
}

// escapeText protects literal escape sequences, which SetCellStr of excelize writes unescaped.
func escapeText(text string) string {
	if !strings.Contains(text, "_x") {
		return text
	}
	return escapeSequencePattern.ReplaceAllString(text, "_x005F_$1")
}
