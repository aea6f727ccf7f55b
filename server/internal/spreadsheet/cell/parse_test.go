package cell_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/spreadsheet/cell"
)

var firstEventDay = time.Date(2026, time.December, 4, 0, 0, 0, 0, time.UTC)

func newText(text string) cell.Value { return cell.Value{Text: text} }

func newNumber(text string) cell.Value { return cell.Value{Text: text, Kind: cell.Number} }

func parseEventDate(value cell.Value) (time.Time, error) {
	return cell.ParseEventDate(value, firstEventDay)
}

func assertParses[T any](t *testing.T, parse func(cell.Value) (T, error), expected T, values ...cell.Value) {
	t.Helper()
	for _, value := range values {
		actual, err := parse(value)
		if assert.NoError(t, err, "%+v", value) {
			assert.Equal(t, expected, actual, "%+v", value)
		}
	}
}

func assertRejects[T any](t *testing.T, parse func(cell.Value) (T, error), values ...cell.Value) {
	t.Helper()
	for _, value := range values {
		_, err := parse(value)
		assert.ErrorContains(t, err, value.Text, "%+v", value)
	}
}

func newTexts(texts ...string) []cell.Value {
	values := make([]cell.Value, len(texts))
	for index, text := range texts {
		values[index] = newText(text)
	}
	return values
}

func TestParseEventDateAcceptsTypedForms(t *testing.T) {
	assertParses(t, parseEventDate, firstEventDay, newTexts(
		"2026-12-04", "2026/12/4", "20261204", "4 Dec 2026", "04-DEC-26", "Friday, 4th of December 2026", "December 4, 2026",
		"04/12/2026", "12/04/2026", "4.12.26", "4 Dec", "04/12", "٠٤/١٢/٢٠٢٦", "٤ ديسمبر ٢٠٢٦", "2026-12-04 00:00:00",
		"2026-12-04T00:00:00Z", "Day 1", "DAY1", "day one", "1", "Day 1 – Fri 4 Dec 2026", "46360",
	)...)
	assertParses(t, parseEventDate, firstEventDay.AddDate(0, 0, 1), newTexts("Day 2", "05/12/2026", "12/5/2026")...)
}

func TestParseEventDateReadsBothDateSystems(t *testing.T) {
	assertParses(t, parseEventDate, firstEventDay,
		newNumber("46360"), newNumber("46360.75"), cell.Value{Text: "44898", Kind: cell.Number1904})
}

func TestParseEventDateReturnsADateOutsideTheEventUnchanged(t *testing.T) {
	assertParses(t, parseEventDate, firstEventDay.AddDate(0, 0, 2), newText("06/12/2026"))
}

func TestParseEventDateRejectsOtherText(t *testing.T) {
	assertRejects(t, parseEventDate, newTexts("Day 3", "Day 12", "soon", "31/02/2026", "Day 1 - 5 Dec 2026", "6 Dec", "4-5 Dec 2026")...)
}

func TestParseTimeAcceptsTypedForms(t *testing.T) {
	assertParses(t, cell.ParseTime, 9*time.Hour,
		newTexts("9:00", "09.00", "9:00 AM", "9 a.m.", "09:00:00", "0900", "9h00", "٩:٠٠", "9:00\u202fAM", "2026-12-04 09:00", "0.375")...)
	assertParses(t, cell.ParseTime, 14*time.Hour+30*time.Minute, newTexts("14:30", "2:30 PM", "2.30pm", "14,30", "٢:٣٠ م")...)
	assertParses(t, cell.ParseTime, 30*time.Minute, newTexts("12:30 AM", "0.30", "00:30")...)
	assertParses(t, cell.ParseTime, 12*time.Hour, newText("12 PM"))
	assertParses(t, cell.ParseTime, 24*time.Hour, newText("24:00"), newNumber("1"))
}

func TestParseTimeReadsATypedDecimalAsHoursAndMinutes(t *testing.T) {
	assertParses(t, cell.ParseTime, 9*time.Hour+30*time.Minute, newNumber("9.3000000000000007"), newNumber("930"))
	assertParses(t, cell.ParseTime, 9*time.Hour, newNumber("9"))
}

func TestParseTimeReadsEveryMinuteAsExcelStoresIt(t *testing.T) {
	for minuteCount := range 24 * 60 {
		fraction := float64(minuteCount) / (24 * 60)
		assertParses(t, cell.ParseTime, time.Duration(minuteCount)*time.Minute,
			newNumber(strconv.FormatFloat(fraction, 'E', 16, 64)), newNumber(strconv.FormatFloat(46360+fraction, 'f', -1, 64)))
	}
}

func TestParseTimeRejectsOtherText(t *testing.T) {
	assertRejects(t, cell.ParseTime, newTexts("25:00", "9:60", "13:00 AM", "9:00-10:00", "morning", "-1", "9.5")...)
	assertRejects(t, cell.ParseTime, newNumber("9.75"), newNumber("9.375"))
}

func TestParseDistance(t *testing.T) {
	assertParses(t, cell.ParseDistance, 2.5, newTexts("2.5", "2,5", "2.5 km", "٢٫٥", "2.5E0")...)
	assertRejects(t, cell.ParseDistance, newTexts("NaN", "Inf", "1e999", "0x10", "500 m", "1,200.5")...)
}

func TestParseCoordinate(t *testing.T) {
	assertParses(t, cell.ParseCoordinate, 30.0074, newTexts("30.0074", "30,0074", "30.0074° N")...)
	assertParses(t, cell.ParseCoordinate, -30.5, newTexts("-30.5", "−30,5", "30.5 W")...)
	assertRejects(t, cell.ParseCoordinate, newTexts("30.0074, 31.2483", "30°00'26\"", "-30 S", "N")...)
}

func TestParsePhoneNumber(t *testing.T) {
	assertParses(t, cell.ParsePhoneNumber, "+201005550100", append(
		newTexts("+20 100 555 0100", "0020 100-555-0100", "'+20 (0) 100 555 0100", "+٢٠١٠٠٥٥٥٠١٠٠"), newNumber("201005550100"))...)
	assertParses(t, cell.ParsePhoneNumber, "01005550100", newText("0100 555 0100"))
	assertParses(t, cell.ParsePhoneNumber, "ask at the desk", newText("ask at the desk"))
}

func TestParseIdentifierKeepsExactValues(t *testing.T) {
	assertParses(t, cell.ParseIdentifier, "00123", newText("00123"))
	assertParses(t, cell.ParseIdentifier, "12E45", newText("12E45"))
	assertParses(t, cell.ParseIdentifier, "123456789012345678901234", newText("123456789012345678901234"))
	assertParses(t, cell.ParseIdentifier, "120000000000", newNumber("1.2E+11"), newNumber("120000000000.0"))
}

func TestParseIdentifierDropsAZeroFraction(t *testing.T) {
	assertParses(t, cell.ParseIdentifier, "1001", newText("1001.0"))
	assertParses(t, cell.ParseIdentifier, "1001.10", newText("1001.10"))
}

func TestParseIdentifierRejectsRoundedNumbers(t *testing.T) {
	assertRejects(t, cell.ParseIdentifier, newText("1.2E+15"), newText("1,23457E+11"), newNumber("1234567890123450"))
}

func TestFormatDateTextFormatsOnlyDateCells(t *testing.T) {
	require.Equal(t, "3 December 2026", cell.FormatDateText(newNumber("46359")))
	require.Equal(t, "46359", cell.FormatDateText(newText("46359")))
}
