package programme

import (
	"time"

	"congressagenda/internal/content"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

// minUsualStartClock is the earliest start without a warning. An earlier one is usually an afternoon time without PM.
const minUsualStartClock = 7 * time.Hour

// calendar converts between the Date, Start and End cells of a session and instants.
type calendar struct {
	// firstDay is the event's start date at midnight UTC.
	firstDay time.Time
	location *time.Location
}

// newCalendar reports whether event has a valid start date and time zone.
func newCalendar(event content.Event) (calendar, bool) {
	firstDay, dateErr := time.Parse(time.DateOnly, event.StartDate)
	location, locationErr := event.LoadLocation()
	return calendar{firstDay: firstDay, location: location}, dateErr == nil && locationErr == nil
}

// timeCell is a Start or End cell: a wall-clock time, or an RFC 3339 timestamp if instant is not zero.
type timeCell struct {
	clock   time.Duration
	instant time.Time
}

func parseTimeCell(value cell.Value) (timeCell, error) {
	if instant, err := time.Parse(time.RFC3339, value.Text); err == nil {
		return timeCell{instant: instant}, nil
	}
	clock, err := cell.ParseTime(value)
	return timeCell{clock: clock}, err
}

// readTimes returns the start and end of a session row, or zero times if a cell has an error.
func (c calendar) readTimes(row *table.Row) (startsAt, endsAt time.Time) {
	date, hasDate := table.ParseRequired(row, columnDate, func(value cell.Value) (time.Time, error) {
		return cell.ParseEventDate(value, c.firstDay)
	})
	start, hasStart := table.ParseRequired(row, columnStart, parseTimeCell)
	end, hasEnd := table.ParseRequired(row, columnEnd, parseTimeCell)
	if !hasDate || !hasStart || !hasEnd {
		return time.Time{}, time.Time{}
	}

	startsAt = c.resolveStart(date, start)
	startDate, startClock := c.splitInstant(startsAt)
	if !start.instant.IsZero() && !startDate.Equal(date) {
		row.AddError(columnStart, "This cell names another day than the Date cell. Write only the time, like 09:00.")
	}
	if startClock < minUsualStartClock {
		row.AddWarning(columnStart, "This session starts at "+startsAt.In(c.location).Format("3:04 PM on 2 January")+
			". For an afternoon time, write it like 14:30 or 2:30 PM.")
	}
	return startsAt, c.resolveEnd(date, end, startsAt)
}

func (c calendar) resolveStart(date time.Time, start timeCell) time.Time {
	if !start.instant.IsZero() {
		return start.instant
	}
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, int(start.clock.Seconds()), 0, c.location)
}

// resolveEnd puts a wall-clock end that is before startsAt on the next day.
func (c calendar) resolveEnd(date time.Time, end timeCell, startsAt time.Time) time.Time {
	endsAt := c.resolveStart(date, end)
	if endsAt.Before(startsAt) {
		return c.resolveStart(date.AddDate(0, 0, 1), end)
	}
	return endsAt
}

// formatTimes returns the Date, Start and End cells of session. A time that a wall-clock value cannot express, such
// as an end a day or more later or a time that a clock change repeats, is written as a timestamp.
func (c calendar) formatTimes(session content.Session) (date time.Time, start, end any) {
	date, startClock := c.splitInstant(session.StartsAt)
	_, endClock := c.splitInstant(session.EndsAt)
	start, end = startClock, endClock
	if !c.resolveStart(date, timeCell{clock: startClock}).Equal(session.StartsAt) {
		start = session.StartsAt.In(c.location).Format(time.RFC3339)
	}
	if !c.resolveEnd(date, timeCell{clock: endClock}, session.StartsAt).Equal(session.EndsAt) {
		end = session.EndsAt.In(c.location).Format(time.RFC3339)
	}
	return date, start, end
}

// splitInstant returns the local date of instant, at midnight UTC, and its wall-clock time.
func (c calendar) splitInstant(instant time.Time) (date time.Time, clock time.Duration) {
	_, offsetSeconds := instant.In(c.location).Zone()
	wallTime := instant.UTC().Add(time.Duration(offsetSeconds) * time.Second)
	date = wallTime.Truncate(24 * time.Hour)
	return date, wallTime.Sub(date)
}
