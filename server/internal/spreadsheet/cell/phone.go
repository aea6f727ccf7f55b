package cell

import (
	"regexp"
	"strings"
)

// minInternationalDigitCount separates a number whose "+" Excel dropped from a national one whose "0" it dropped.
const minInternationalDigitCount = 11

var (
	phonePunctuationReplacer = strings.NewReplacer("(0)", "", " ", "", "-", "", ".", "", "(", "", ")", "", "'", "")
	phoneDigitsPattern       = regexp.MustCompile(`^\+?\d+$`)
)

// ParsePhoneNumber returns the digits of a phone number, after a "+" if it has a country code. Text that is not a
// phone number is returned as it is.
func ParsePhoneNumber(value Value) (string, error) {
	text, err := ParseIdentifier(value)
	if err != nil {
		return "", err
	}
	number := phonePunctuationReplacer.Replace(normalizeNumerals(text))
	switch {
	case !phoneDigitsPattern.MatchString(number):
		return text, nil
	case strings.HasPrefix(number, "00") && len(number) > len("00"):
		return "+" + number[len("00"):], nil
	case number[0] != '+' && number[0] != '0' && len(number) >= minInternationalDigitCount:
		return "+" + number, nil
	}
	return number, nil
}
