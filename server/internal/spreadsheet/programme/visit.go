package programme

import (
	"cmp"
	"strings"

	"congressagenda/internal/content"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

const (
	defaultVenueID = "venue"
	// maxShortCodeLength is the length of a hotline number such as 19123, which has no international form.
	maxShortCodeLength = 5
)

func getHotelID(hotel *content.Hotel) *string { return &hotel.ID }

func getAttractionID(attraction *content.Attraction) *string { return &attraction.ID }

func (state *importer) readVenue(row *table.Row) {
	venue := content.Venue{
		ID:          cmp.Or(state.published.Venue.ID, defaultVenueID),
		Name:        row.GetText(columnName),
		Description: row.GetText(columnDescription),
		MapsQuery:   row.GetText(columnMapsQuery),
	}
	venue.Lat, venue.Lng = readCoordinates(row)
	state.document.Venue = venue
}

func (state *importer) readHotels(rows []*table.Row) {
	readID := newIDReader(state.published.Hotels, getHotelID)
	hotels := make([]content.Hotel, len(rows))
	for index, row := range rows {
		hotel := content.Hotel{
			ID:          readID(row),
			Name:        row.GetText(columnName),
			Description: row.GetText(columnDescription),
			BookingURL:  row.GetText(columnBookingURL),
		}
		hotel.DistanceKm, _ = table.ParseRequired(row, columnDistance, cell.ParseDistance)
		hotel.Lat, hotel.Lng = readCoordinates(row)
		hotels[index] = hotel
	}
	assignIDsByName(hotels, state.published.Hotels, getHotelID, func(hotel content.Hotel) string { return hotel.Name })
	state.document.Hotels = hotels
}

func (state *importer) readAttractions(rows []*table.Row) {
	readID := newIDReader(state.published.Attractions, getAttractionID)
	attractions := make([]content.Attraction, len(rows))
	for index, row := range rows {
		attractions[index] = content.Attraction{
			ID:          readID(row),
			Name:        row.GetText(columnName),
			Description: row.GetText(columnDescription),
			ImageURL:    row.GetText(columnImage),
		}
	}
	assignIDsByName(attractions, state.published.Attractions, getAttractionID,
		func(attraction content.Attraction) string { return attraction.Name })

	publishedAttractions := indexByID(state.published.Attractions, getAttractionID)
	for index, attraction := range attractions {
		attractions[index].ImageURL = cmp.Or(attraction.ImageURL, publishedAttractions[attraction.ID].ImageURL)
	}
	state.document.Attractions = attractions
}

func (state *importer) readContacts(rows []*table.Row) {
	// A number that was published with spaces keeps them when its export is imported.
	isPublished := map[string]bool{}
	for _, channel := range state.published.ContactChannels {
		isPublished[table.ToStoredText(channel.Value)] = true
	}
	channels := make([]content.ContactChannel, len(rows))
	for index, row := range rows {
		channel := content.ContactChannel{
			Kind:  findEnum(row.GetText(columnKind), content.ContactKinds),
			Value: row.GetText(columnValue),
			Label: row.GetText(columnLabel),
		}
		if channel.Kind != content.ContactKindEmail && !isPublished[channel.Value] {
			channel.Value = readPhoneNumber(row)
		}
		channels[index] = channel
	}
	state.document.ContactChannels = channels
}

func readPhoneNumber(row *table.Row) string {
	number := table.ParseOptional(row, columnValue, cell.ParsePhoneNumber)
	if len(number) > maxShortCodeLength && strings.Trim(number, "0123456789") == "" {
		row.AddWarning(columnValue, cell.Quote(number)+" has no country code, which WhatsApp and visitors' phones need. "+
			"Format the cell as Text and write it like +20 100 555 0100.")
	}
	return number
}

func readCoordinates(row *table.Row) (latitude, longitude float64) {
	latitude, _ = table.ParseRequired(row, columnLatitude, cell.ParseCoordinate)
	longitude, _ = table.ParseRequired(row, columnLongitude, cell.ParseCoordinate)
	return latitude, longitude
}
