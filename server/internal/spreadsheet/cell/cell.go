// Package cell parses the value of one spreadsheet cell. Its error messages are shown to organisers.
package cell

import (
	"strings"
	"unicode"

	"congressagenda/internal/normalize"
)

// Kind is the storage type of a cell. A CSV file has no numbers.
type Kind uint8

// The storage types. A workbook stores dates and times as numbers, counted from the epoch of 1900 or of 1904.
const (
	Text Kind = iota
	Number
	Number1904
	FormulaError
)

// Value is the unformatted content of a cell.
type Value struct {
	Text string
	Kind Kind
}

// IsNumber reports whether the workbook stores the value as a number.
func (value Value) IsNumber() bool {
	return value.Kind == Number || value.Kind == Number1904
}

var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// NormalizeLineBreaks converts CRLF and CR to LF.
func NormalizeLineBreaks(text string) string {
	if !strings.Contains(text, "\r") {
		return text
	}
	return lineBreakReplacer.Replace(text)
}

// CleanText normalizes line breaks and trims white space and invisible format characters.
func CleanText(text string) string {
	return normalize.Trim(NormalizeLineBreaks(text))
}

// ToKeyword reduces a header, sheet name or enum value to its lower-case letters and digits.
func ToKeyword(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}

// SplitList splits text at any of separators and returns the parts that are not blank.
func SplitList(text, separators string) []string {
	var parts []string
	for part := range strings.FieldsFuncSeq(text, func(character rune) bool {
		return strings.ContainsRune(separators, character)
	}) {
		if part = CleanText(part); part != "" {
			parts = append(parts, part)
		}
	}
	return parts
}

// Quote puts text in quotation marks for a message, truncated to 60 characters.
func Quote(text string) string {
	const maxLength = 60
	characterCount := 0
	for offset := range text {
		if characterCount++; characterCount > maxLength {
			return "“" + text[:offset] + "…”"
		}
	}
	return "“" + text + "”"
}

// normalizeNumerals lower-cases text and converts Arabic-Indic digits, separators, dashes and spaces to ASCII.
func normalizeNumerals(text string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		switch {
		case character == '٫':
			return '.'
		case character == '،':
			return ','
		case character == '−' || unicode.Is(unicode.Pd, character):
			return '-'
		case unicode.IsSpace(character):
			return ' '
		case unicode.Is(unicode.Cf, character):
			return -1
		}
		return unicode.ToLower(character)
	}, normalize.Digits(text)))
}
