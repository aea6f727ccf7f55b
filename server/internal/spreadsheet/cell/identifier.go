package cell

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
)

// maxExactNumber is the first integer with more than the 15 digits that Excel keeps.
const maxExactNumber = 1e15

var (
	scientificNotationPattern = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)
	// zeroFractionPattern captures the integer of "1001.0", which is how some exporters write a numeric ID.
	zeroFractionPattern = regexp.MustCompile(`^(\d+)\.0$`)
)

// ParseIdentifier returns an ID or a code as text. It refuses one whose digits Excel has rounded.
func ParseIdentifier(value Value) (string, error) {
	isRounded := scientificNotationPattern.MatchString(value.Text)
	if number, err := strconv.ParseFloat(value.Text, 64); value.IsNumber() && err == nil {
		if isRounded = math.Abs(number) >= maxExactNumber; !isRounded {
			return strconv.FormatFloat(number, 'f', -1, 64), nil
		}
	}
	if isRounded {
		//nolint:staticcheck // ST1005: the message starts with a product name.
		return "", fmt.Errorf("Excel turned this long number into %s and lost its last digits. "+
			"Format the column as Text, enter the numbers again and save the file as .xlsx", Quote(value.Text))
	}
	return zeroFractionPattern.ReplaceAllString(value.Text, "$1"), nil
}
