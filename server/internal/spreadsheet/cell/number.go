package cell

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

var (
	decimalPattern    = regexp.MustCompile(`^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$`)
	coordinatePattern = regexp.MustCompile(`^(.*?) *°? *([nesw]?)$`)
)

// ParseDistance returns a distance in kilometres, with or without the unit.
func ParseDistance(value Value) (float64, error) {
	text := strings.TrimSpace(strings.TrimSuffix(normalizeNumerals(value.Text), "km"))
	if distance, isDecimal := parseDecimal(text); isDecimal {
		return distance, nil
	}
	return 0, fmt.Errorf("%s is not a distance. Write the kilometres as a number, like 2.5", Quote(value.Text))
}

// ParseCoordinate returns a latitude or longitude in decimal degrees, such as 30.0074 or 30,0074° N.
func ParseCoordinate(value Value) (float64, error) {
	match := coordinatePattern.FindStringSubmatch(normalizeNumerals(value.Text))
	degrees, isDecimal := parseDecimal(match[1])
	if !isDecimal || (degrees < 0 && match[2] != "") {
		return 0, fmt.Errorf("%s is not a coordinate. Write it in decimal degrees, like 30.0074", Quote(value.Text))
	}
	if match[2] == "s" || match[2] == "w" {
		return -degrees, nil
	}
	return degrees, nil
}

// FormatStoredNumber returns the shortest form of a stored decimal, which is the form that was typed. Excel stores
// 1.1 as "1.1000000000000001", and Google Sheets stores 101 as "101.0". Any other text is returned unchanged.
func FormatStoredNumber(text string) string {
	if !strings.Contains(text, ".") || strings.ContainsAny(text, "eE") {
		return text
	}
	number, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return text
	}
	return strconv.FormatFloat(number, 'f', -1, 64)
}

// parseDecimal parses a finite number with a decimal point or a decimal comma.
func parseDecimal(text string) (float64, bool) {
	if !decimalPattern.MatchString(text) {
		return 0, false
	}
	number, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	return number, err == nil
}
