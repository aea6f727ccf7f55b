package console

import (
	"fmt"
	"reflect"
	"strings"

	"congressagenda/internal/content"
)

var entityCaptions = map[content.Entity]string{
	content.EntityEvent: "Event", content.EntityHall: "Hall", content.EntitySpeaker: "Speaker",
	content.EntityProduct: "Product", content.EntityVenue: "Venue", content.EntityHotel: "Hotel",
	content.EntityAttraction: "Attraction", content.EntityContactChannel: "Contact",
}

// fieldLabels maps the JSON name of each field that content.Diff can report to its name in the workbook.
var fieldLabels = map[string]string{
	"name": "Name", "fullName": "Name", "title": "Title", "description": "Description", "kind": "Kind",
	"startDate": "Start date", "endDate": "End date", "timeZone": "Time zone", "venueId": "Venue",
	"startsAt": "Time", "endsAt": "Time", "hallId": "Hall", "room": "Room", "type": "Type", "speakerIds": "Speakers",
	"credentials": "Credentials", "affiliation": "Affiliation", "country": "Country", "scope": "Scope", "bio": "Biography",
	"photoUrl": "Photo", "imageUrl": "Image", "dateText": "Date", "registrationUrl": "Registration URL",
	"lat": "Latitude", "lng": "Longitude", "mapsQuery": "Maps query", "distanceKm": "Distance km", "bookingUrl": "Booking URL",
	"value": "Value", "label": "Label", "order": "Order", content.PositionField: "Order",
}

// summaryFields names the field that summarizes an added or removed record.
var summaryFields = map[content.Entity]string{
	content.EntitySpeaker: "country", content.EntityProduct: "dateText", content.EntityContactChannel: "value",
}

// describer formats the records of one document, with names in place of IDs.
type describer struct {
	event        content.Event
	recordsByKey map[content.RecordKey]any
}

func newDescriber(document content.Document) describer {
	return describer{event: document.Event, recordsByKey: content.MapRecords(document)}
}

// describeFields returns the display text of each field of a record, by JSON name.
func (d describer) describeFields(key content.RecordKey) map[string]string {
	record := d.recordsByKey[key]
	texts := map[string]string{}
	for field, value := range reflect.ValueOf(record).Fields() {
		jsonName, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		texts[jsonName] = fmt.Sprint(value.Interface())
	}
	if session, isSession := record.(content.Session); isSession {
		texts["startsAt"], texts["endsAt"] = d.describeTime(session), d.describeTime(session)
		texts["hallId"] = d.getHallName(session)
		texts["speakerIds"] = d.joinSpeakerNames(session)
		texts["type"] = strings.ReplaceAll(string(session.Type), "_", " ")
	}
	return texts
}

func (d describer) summarizeRecord(key content.RecordKey) string {
	if session, isSession := d.recordsByKey[key].(content.Session); isSession {
		return d.summarizeSession(session)
	}
	if key.Entity == content.EntityEvent {
		return fmt.Sprintf("%s to %s, %s", d.event.StartDate, d.event.EndDate, d.event.TimeZone)
	}
	if jsonName, hasSummary := summaryFields[key.Entity]; hasSummary {
		return d.describeFields(key)[jsonName]
	}
	return "In the app"
}

// summarizeSession returns "Day 2, 15:00–15:20, Main Hall".
func (d describer) summarizeSession(session content.Session) string {
	return d.describeTime(session) + ", " + d.getHallName(session)
}

func (d describer) describeTime(session content.Session) string {
	return fmt.Sprintf("Day %d, %s–%s", d.event.GetDay(session.StartsAt), formatClock(session.StartsAt), formatClock(session.EndsAt))
}

func (d describer) getHallName(session content.Session) string {
	hall, _ := d.recordsByKey[content.RecordKey{Entity: content.EntityHall, ID: session.HallID}].(content.Hall)
	return hall.Name
}

func (d describer) joinSpeakerNames(session content.Session) string {
	names := make([]string, len(session.SpeakerIDs))
	for index, speakerID := range session.SpeakerIDs {
		speaker, _ := d.recordsByKey[content.RecordKey{Entity: content.EntitySpeaker, ID: speakerID}].(content.Speaker)
		names[index] = speaker.FullName
	}
	return strings.Join(names, ", ")
}
