package programme

import (
	"cmp"
	"slices"
	"time"

	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

const (
	defaultTimeZone = "Africa/Cairo"
	defaultEventID  = "event"
)

func (state *importer) readEvent(row *table.Row) {
	event := &state.document.Event
	event.ID = cmp.Or(event.ID, defaultEventID)
	event.Name = row.GetText(columnName)
	event.TimeZone = cmp.Or(row.GetText(columnTimeZone), defaultTimeZone)

	startDates, _ := table.ParseRequired(row, columnStartDate, cell.ParseDates)
	endDates, _ := table.ParseRequired(row, columnEndDate, cell.ParseDates)
	// Of the readings of 04/12/2026 and 05/12/2026, only one gives consecutive days.
	for _, startDate := range startDates {
		if endDate := startDate.AddDate(0, 0, 1); slices.ContainsFunc(endDates, endDate.Equal) {
			startDates, endDates = []time.Time{startDate}, []time.Time{endDate}
			break
		}
	}
	event.StartDate, event.EndDate = formatFirstDate(startDates), formatFirstDate(endDates)
}

func formatFirstDate(dates []time.Time) string {
	if len(dates) == 0 {
		return ""
	}
	return dates[0].Format(time.DateOnly)
}
