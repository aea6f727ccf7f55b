package cell

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

// DisplayDateLayout formats a date for organisers and attendees.
const DisplayDateLayout = "2 January 2006"

// Serial numbers in this range are dates from 1954 to about 3020.
const (
	minDateSerial = 20_000
	maxDateSerial = 410_000
)

var (
	timeSuffixPattern = regexp.MustCompile(`[ t]+(\d{1,2}:\d\d.*)$`)
	weekdayPattern    = regexp.MustCompile(`\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b|\bof\b`)
	ordinalPattern    = regexp.MustCompile(`(\d)(st|nd|rd|th)\b`)
	dateTokenPattern  = regexp.MustCompile(`\d+|\pL+`)
	dayNumberPattern  = regexp.MustCompile(`^(?:(?:day|اليوم) *0?([12])\b(.*)|([12]))$`)

	wordReplacer = strings.NewReplacer(
		"يناير", "jan", "فبراير", "feb", "مارس", "mar", "أبريل", "apr", "مايو", "may", "يونيو", "jun",
		"يوليو", "jul", "أغسطس", "aug", "سبتمبر", "sep", "أكتوبر", "oct", "نوفمبر", "nov", "ديسمبر", "dec",
		"september", "sep", "sept", "sep", "day one", "day 1", "day two", "day 2",
	)

	// dateLayouts apply to the tokens of a date joined by single spaces.
	dateLayouts = []string{
		"2006 1 2", "20060102", "2006 Jan 2", "2006 January 2",
		"2 1 2006", "1 2 2006", "2 1 06", "1 2 06",
		"2 Jan 2006", "2 January 2006", "Jan 2 2006", "January 2 2006", "2 Jan 06", "2 January 06",
	}
)

// ParseDates returns each date that value can mean, at midnight UTC: two for 04/12/2026, otherwise one.
func ParseDates(value Value) ([]time.Time, error) {
	text := normalizeNumerals(value.Text)
	if serial, isDecimal := parseDecimal(text); isDecimal && serial >= minDateSerial && serial <= maxDateSerial {
		if date, err := excelize.ExcelDateToTime(serial, value.Kind == Number1904); err == nil {
			return []time.Time{date.Truncate(24 * time.Hour)}, nil
		}
	}
	if dates := parseDateText(text); len(dates) > 0 {
		return dates, nil
	}
	return nil, fmt.Errorf("%s is not a date. Write it like 2026-12-04 or 4 Dec 2026", Quote(value.Text))
}

// ParseEventDate returns the date that value means in an event that starts on firstDay. It accepts "Day 1" and
// "Day 2" and a date without a year, and resolves day-month order by the event's dates. A date outside the event
// is returned as it is.
func ParseEventDate(value Value, firstDay time.Time) (time.Time, error) {
	eventDays := []time.Time{firstDay, firstDay.AddDate(0, 0, 1)}
	text := wordReplacer.Replace(normalizeNumerals(value.Text))

	if match := dayNumberPattern.FindStringSubmatch(text); match != nil {
		dayIndex := (match[1] + match[3])[0] - '1'
		if dates := parseDateText(match[2]); len(dates) > 0 && !slices.ContainsFunc(dates, eventDays[dayIndex].Equal) {
			return time.Time{}, fmt.Errorf("%s contradicts itself: Day %d is %s",
				Quote(value.Text), dayIndex+1, eventDays[dayIndex].Format(DisplayDateLayout))
		}
		return eventDays[dayIndex], nil
	}

	dates, err := ParseDates(value)
	for _, eventDay := range eventDays {
		candidates := dates
		if err != nil && !value.IsNumber() {
			candidates = parseDateText(fmt.Sprintf("%s %d", text, eventDay.Year()))
		}
		if slices.ContainsFunc(candidates, eventDay.Equal) {
			return eventDay, nil
		}
	}
	if err != nil {
		return time.Time{}, fmt.Errorf("%s is not a day of the event. Write Day 1, Day 2 or a date like %s",
			Quote(value.Text), firstDay.Format(time.DateOnly))
	}
	return dates[0], nil
}

// FormatDateText returns free text as it is, and a date cell as "3 December 2026".
func FormatDateText(value Value) string {
	if value.IsNumber() {
		if dates, err := ParseDates(value); err == nil {
			return dates[0].Format(DisplayDateLayout)
		}
	}
	return value.Text
}

func parseDateText(text string) []time.Time {
	text = timeSuffixPattern.ReplaceAllString(wordReplacer.Replace(text), "")
	text = ordinalPattern.ReplaceAllString(weekdayPattern.ReplaceAllString(text, ""), "$1")
	text = strings.Join(dateTokenPattern.FindAllString(text, -1), " ")

	var dates []time.Time
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, text); err == nil && !slices.ContainsFunc(dates, date.Equal) {
			dates = append(dates, date)
		}
	}
	return dates
}
