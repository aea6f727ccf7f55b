package cell

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"time"
)

const day = 24 * time.Hour

// clockPattern captures the hour, minute, second and meridiem of 9:00, 09.00, 9h30, 0900, 9:00:00 and 9 PM.
var clockPattern = regexp.MustCompile(
	`^(\d{1,2})(?:[:.,h]? ?([0-5]\d)(?:[:.]([0-5]\d)(?:\.0+)?)?)? *(?:([ap])\.? ?m\.?|(ص|م)|h|hrs)?$`)

// localDateTimePattern captures the time of "2026-12-04 09:00", which has no UTC offset.
var localDateTimePattern = regexp.MustCompile(`^\d+[-/.]\d+[-/.]\d+[ t]+(\d.*)$`)

// ParseTime returns the wall-clock time of value as a duration since midnight, from 00:00 to 24:00.
func ParseTime(value Value) (time.Duration, error) {
	text := normalizeNumerals(value.Text)
	if match := localDateTimePattern.FindStringSubmatch(text); match != nil {
		text = match[1]
	}
	number, isDecimal := parseDecimal(text)
	isDecimal = isDecimal && number >= 0 && number <= maxDateSerial

	if isDecimal && value.IsNumber() {
		if isTimeSerial(number) {
			return convertTimeSerial(number), nil
		}
		// Excel stores a typed "9.30" as the number 9.3, and "0930" as 930.
		if number == math.Trunc(number) {
			text = strconv.Itoa(int(number))
		} else if hasTwoDecimals(number) {
			text = strconv.FormatFloat(number, 'f', 2, 64)
		}
	}
	if clock, isClock := parseClock(text); isClock {
		return clock, nil
	}
	if isDecimal && isTimeSerial(number) {
		return convertTimeSerial(number), nil
	}
	return 0, fmt.Errorf("%s is not a time. Write it like 09:00, 14:30 or 2:30 PM", Quote(value.Text))
}

// isTimeSerial reports whether number is a fraction of a day, alone, past midnight (24:30) or added to a date.
func isTimeSerial(number float64) bool {
	return number <= 1 || number >= minDateSerial || (number < 2 && !hasTwoDecimals(number))
}

func hasTwoDecimals(number float64) bool {
	return math.Abs(number*100-math.Round(number*100)) < 1e-6
}

func convertTimeSerial(serial float64) time.Duration {
	if serial == 1 {
		return day
	}
	_, fraction := math.Modf(serial)
	return time.Duration(fraction * float64(day)).Round(time.Second)
}

func parseClock(text string) (time.Duration, bool) {
	match := clockPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false
	}
	// An unmatched group is "", for which Atoi returns 0.
	hour, _ := strconv.Atoi(match[1])
	minute, _ := strconv.Atoi(match[2])
	second, _ := strconv.Atoi(match[3])

	switch meridiem := match[4] + match[5]; {
	case meridiem == "p" || meridiem == "م":
		if hour < 12 {
			hour += 12
		}
	case meridiem != "":
		if hour > 12 {
			return 0, false
		}
		hour %= 12
	}
	clock := time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute + time.Duration(second)*time.Second
	return clock, clock <= day
}
