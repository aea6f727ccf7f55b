package programme

import (
	"strings"

	"congressagenda/internal/content"
	"congressagenda/internal/spreadsheet/table"
)

// Export returns a valid document as a workbook that Import reads back unchanged. The zero Document gives the empty
// template.
func Export(document content.Document) ([]byte, error) {
	var eventRecords, venueRecords [][]any
	eventCalendar, isPublished := newCalendar(document.Event)
	if isPublished {
		event, venue, firstDay := document.Event, document.Venue, eventCalendar.firstDay
		eventRecords = [][]any{{event.Name, firstDay, firstDay.AddDate(0, 0, 1), event.TimeZone}}
		venueRecords = [][]any{{venue.Name, venue.Description, venue.Lat, venue.Lng, venue.MapsQuery}}
	}

	return table.WriteWorkbook([]table.Sheet{
		{Schema: eventSchema, Records: eventRecords},
		table.NewSheet(hallsSchema, sortHalls(document.Halls), func(hall content.Hall) []any {
			return []any{formatID(hall.ID), hall.Name}
		}),
		newSessionsSheet(document, eventCalendar),
		table.NewSheet(speakersSchema, document.Speakers, func(speaker content.Speaker) []any {
			return []any{
				formatID(speaker.ID), speaker.FullName, speaker.Title, speaker.Credentials, speaker.Affiliation, speaker.Country,
				speakersSchema.FindChoice(columnScope, string(speaker.Scope)), speaker.Bio, speaker.PhotoURL,
			}
		}),
		table.NewSheet(productsSchema, document.Products, func(product content.Product) []any {
			return []any{
				productsSchema.FindChoice(columnKind, string(product.Kind)), product.Title, product.DateText,
				product.Description, product.RegistrationURL,
			}
		}),
		{Schema: venueSchema, Records: venueRecords},
		table.NewSheet(hotelsSchema, document.Hotels, func(hotel content.Hotel) []any {
			return []any{formatID(hotel.ID), hotel.Name, hotel.Description, hotel.DistanceKm, hotel.Lat, hotel.Lng, hotel.BookingURL}
		}),
		table.NewSheet(attractionsSchema, document.Attractions, func(attraction content.Attraction) []any {
			return []any{formatID(attraction.ID), attraction.Name, attraction.Description, attraction.ImageURL}
		}),
		table.NewSheet(contactsSchema, document.ContactChannels, func(channel content.ContactChannel) []any {
			return []any{contactsSchema.FindChoice(columnKind, string(channel.Kind)), channel.Value, channel.Label}
		}),
	})
}

func newSessionsSheet(document content.Document, eventCalendar calendar) table.Sheet {
	halls, speakers := newHallDirectory(document.Halls), newSpeakerDirectory(document.Speakers)
	return table.NewSheet(sessionsSchema, document.Sessions, func(session content.Session) []any {
		date, start, end := eventCalendar.formatTimes(session)
		speakerReferences := make([]string, len(session.SpeakerIDs))
		for index, speakerID := range session.SpeakerIDs {
			speakerReferences[index] = speakers.formatReference(speakerID)
		}
		return []any{
			formatID(session.ID), date, start, end, halls.formatReference(session.HallID), session.Room, session.Title,
			sessionsSchema.FindChoice(columnType, string(session.Type)), strings.Join(speakerReferences, "; "), session.Description,
		}
	})
}
