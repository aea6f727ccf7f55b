package programme

import (
	"cmp"
	"fmt"
	"slices"

	"congressagenda/internal/content"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

var breakKeywords = []string{"coffeebreak", "coffee", "lunch", "lunchbreak", "teabreak", "prayerbreak", "break"}

func getSessionID(session *content.Session) *string { return &session.ID }

// sessionReader reads the rows of the Sessions sheet.
type sessionReader struct {
	calendar        calendar
	hasCalendar     bool
	halls, speakers *directory
	readID          func(*table.Row) string
}

func (state *importer) readSessions(rows []*table.Row) {
	if len(state.sourceRows[hallsSchema]) == 0 {
		state.addHallsFromSessions(rows)
	}
	reader := sessionReader{
		halls:    newHallDirectory(state.document.Halls),
		speakers: newSpeakerDirectory(state.document.Speakers),
		readID:   newIDReader(state.published.Sessions, getSessionID),
	}
	reader.calendar, reader.hasCalendar = newCalendar(state.document.Event)
	publishedSessions := indexByID(state.published.Sessions, getSessionID)

	sessions := make([]content.Session, 0, len(rows))
	sourceRows := make([]*table.Row, 0, len(rows))
	for _, row := range rows {
		session := reader.readSession(row)
		hallIDs := reader.readHallIDs(row, state.document.Halls)
		if len(sessions)+len(hallIDs) > table.MaxRowCount {
			row.AddError(columnHall, "With one session in each hall, the programme has more than 50,000 sessions.")
			break
		}
		// The ID of an "All halls" row stays in the hall where it is published.
		idOwnerIndex := max(0, slices.Index(hallIDs, publishedSessions[session.ID].HallID))
		for index, hallID := range hallIDs {
			hallSession := session
			hallSession.HallID = hallID
			if index != idOwnerIndex {
				hallSession.ID = ""
			}
			sessions, sourceRows = append(sessions, hallSession), append(sourceRows, row)
		}
	}
	state.document.Sessions, state.sourceRows[sessionsSchema] = sessions, sourceRows
	assignSessionIDs(state.document, state.published)
}

// readSession reads every field but the hall.
func (reader sessionReader) readSession(row *table.Row) content.Session {
	session := content.Session{
		ID:          reader.readID(row),
		Room:        row.GetText(columnRoom),
		Title:       row.GetText(columnTitle),
		Type:        readSessionType(row),
		Description: row.GetText(columnDescription),
	}
	if reader.hasCalendar {
		session.StartsAt, session.EndsAt = reader.calendar.readTimes(row)
	}
	isListed := map[string]bool{}
	for _, reference := range reader.speakers.splitSpeakers(row.GetText(columnSpeakers)) {
		if id := reader.speakers.resolveID(row, columnSpeakers, reference, speakersSchema); id != "" && !isListed[id] {
			isListed[id] = true
			session.SpeakerIDs = append(session.SpeakerIDs, id)
		}
	}
	return session
}

// readHallIDs returns at least one ID. It is "" for a blank or invalid cell.
func (reader sessionReader) readHallIDs(row *table.Row, halls []content.Hall) []string {
	reference := row.GetText(columnHall)
	switch {
	case reference == "":
		return []string{""}
	case !reader.halls.isAllHalls(reference):
		return []string{reader.halls.resolveID(row, columnHall, reference, hallsSchema)}
	case len(halls) == 0:
		row.AddError(columnHall, "There are no halls yet. Name a hall here, or list the halls on the Halls sheet.")
		return []string{""}
	}
	ids := make([]string, len(halls))
	for index, hall := range halls {
		ids[index] = hall.ID
	}
	return ids
}

func readSessionType(row *table.Row) content.SessionType {
	text := row.GetText(columnType)
	if sessionType := findEnum(text, content.SessionTypes); slices.Contains(content.SessionTypes, sessionType) {
		return sessionType
	}
	// With no type, a title such as "Coffee break" decides.
	if slices.Contains(breakKeywords, cell.ToKeyword(cmp.Or(text, row.GetText(columnTitle)))) {
		return content.SessionTypeBreak
	}
	if text != "" {
		row.AddWarning(columnType, fmt.Sprintf(
			"%s is shown as a lecture. The types are Lecture, Panel, Live demo, Workshop and Break.", cell.Quote(text)))
	}
	return content.SessionTypeLecture
}
