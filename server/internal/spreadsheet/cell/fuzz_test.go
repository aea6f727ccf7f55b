package cell_test

import (
	"math"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"congressagenda/internal/spreadsheet/cell"
)

// fuzzParser checks that parse never panics, and that check holds for each value that it accepts.
func fuzzParser[T any](f *testing.F, parse func(cell.Value) (T, error), check func(*testing.T, T), seeds ...string) {
	for _, seed := range seeds {
		f.Add(seed, uint8(cell.Text))
		f.Add(seed, uint8(cell.Number))
	}
	f.Fuzz(func(t *testing.T, text string, kind uint8) {
		if parsed, err := parse(cell.Value{Text: text, Kind: cell.Kind(kind) % cell.FormulaError}); err == nil {
			check(t, parsed)
		}
	})
}

func FuzzParseEventDate(f *testing.F) {
	fuzzParser(f, parseEventDate, func(t *testing.T, date time.Time) {
		assertParses(t, parseEventDate, date, newText(date.Format(time.DateOnly)))
	}, "2026-12-04", "Fri 4th Dec", "04/12/26 09:00", "Day 2", "46360.5", "٠٤/١٢/٢٠٢٦", "1e5", "")
}

func FuzzParseTime(f *testing.F) {
	fuzzParser(f, cell.ParseTime, func(t *testing.T, clock time.Duration) {
		require.True(t, clock >= 0 && clock <= 24*time.Hour, "clock %s", clock)
		require.Zero(t, clock%time.Second)
	}, "9:00", "12.30 a.m.", "0.99999999", "46360.375", "٩:٠٠ م", "2026-12-04 24:00", "1e-400", "")
}

func FuzzParseDistance(f *testing.F) {
	fuzzParser(f, cell.ParseDistance, func(t *testing.T, distance float64) {
		require.False(t, math.IsNaN(distance) || math.IsInf(distance, 0))
	}, "2,5 km", "1e308", ".5", "NaN", "")
}

func FuzzParseCoordinate(f *testing.F) {
	fuzzParser(f, cell.ParseCoordinate, func(t *testing.T, degrees float64) {
		assertParses(t, cell.ParseCoordinate, degrees, newText(strconv.FormatFloat(degrees, 'g', -1, 64)))
	}, "30,0074° N", "−31.2", "1e2e", "3\n0", "")
}

func FuzzParsePhoneNumber(f *testing.F) {
	fuzzParser(f, cell.ParsePhoneNumber, func(t *testing.T, number string) {
		assertParses(t, cell.ParsePhoneNumber, number, newText(number))
	}, "+20 (0) 100 555 0100", "0020100", "00", "2.01E+11", "")
}

func FuzzParseIdentifier(f *testing.F) {
	fuzzParser(f, cell.ParseIdentifier, func(t *testing.T, identifier string) {
		assertParses(t, cell.ParseIdentifier, identifier, newText(identifier))
	}, "00123", "1.2E+15", "999999999999999", "NaN", "")
}
