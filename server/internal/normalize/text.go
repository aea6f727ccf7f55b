package normalize

import (
	"strings"
	"unicode"
)

// Trim removes leading and trailing white space and format characters, such as the direction marks that
// surround text pasted from an Arabic document.
func Trim(text string) string {
	return strings.TrimFunc(text, isPadding)
}

// Digits replaces Arabic-Indic and Extended Arabic-Indic digits with ASCII digits.
func Digits(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character >= '٠' && character <= '٩':
			return '0' + character - '٠'
		case character >= '۰' && character <= '۹':
			return '0' + character - '۰'
		default:
			return character
		}
	}, text)
}

// HasControlCharacter reports whether text contains a control character other than a tab or a line break.
func HasControlCharacter(text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool {
		return unicode.IsControl(character) && character != '\t' && character != '\n' && character != '\r'
	})
}

func isPadding(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}
