package content

import (
	"math"
	"reflect"
	"time"

	"congressagenda/internal/apperror"
	"congressagenda/internal/normalize"
)

// The supported years. Outside them a timestamp may have no RFC 3339 form in the event's time zone.
const (
	minYear = 2000
	maxYear = 2999
)

const sessionTimeLayout = "2 Jan 2006 15:04"

// ValidationResult holds the first apperror.MaxDetailCount errors and warnings of a document.
// Each Path has the form event.name, venue.lat, sessions[3].endsAt or sessions[3].speakerIds[0].
type ValidationResult struct {
	Errors   []apperror.Detail
	Warnings []apperror.Detail
}

// Validate checks the normalized form of document. Errors prevent a publish; warnings do not.
func Validate(document Document) ValidationResult {
	normalized := Normalize(document)
	return ValidationResult{Errors: findErrors(normalized), Warnings: findWarnings(normalized)}
}

func findErrors(document Document) []apperror.Detail {
	v := &validator{}
	hasValidDays := v.checkEvent(document.Event, document.Venue)
	hallPathsByID := v.checkHalls(document.Halls)
	speakerPathsByID := v.checkSpeakers(document.Speakers)

	sessionPathsByID := map[string]string{}
	for index, session := range document.Sessions {
		path := formatIndexPath("sessions", index)
		v.checkID(path, session.ID, sessionPathsByID)
		v.checkRequired(path+".title", "title", session.Title)
		checkEnum(v, path+".type", "type", session.Type, SessionTypes)
		v.checkSessionTimes(path, session)
		if hasValidDays {
			v.checkSessionDay(path, session, document.Event)
		}
		v.checkSessionReferences(path, session, hallPathsByID, speakerPathsByID)
	}

	v.checkProducts(document.Products)
	v.checkVenue(document.Venue)
	v.checkHotels(document.Hotels)
	v.checkAttractions(document.Attractions)
	v.checkContactChannels(document.ContactChannels)
	visitStrings(reflect.ValueOf(document), "", func(path string, text reflect.Value) {
		if normalize.HasControlCharacter(text.String()) {
			v.Addf(path, "The text contains an invisible control character. Delete the text and type it again.")
		}
	})
	return v.Details()
}

// checkEvent reports whether the event's dates and time zone are valid.
func (v *validator) checkEvent(event Event, venue Venue) bool {
	v.checkRequired("event.id", "ID", event.ID)
	v.checkRequired("event.name", "event name", event.Name)
	if venue.ID != "" && event.VenueID != venue.ID {
		v.Addf("event.venueId", "There is no venue with the ID %s.", quoteText(event.VenueID))
	}

	startDate, hasStartDate := v.checkDate("event.startDate", "start date", event.StartDate)
	endDate, hasEndDate := v.checkDate("event.endDate", "end date", event.EndDate)
	hasValidDates := hasStartDate && hasEndDate
	if hasValidDates && !startDate.AddDate(0, 0, 1).Equal(endDate) {
		v.Addf("event.endDate", "The event lasts two days, so the end date must be the day after %s.", event.StartDate)
		hasValidDates = false
	}

	_, err := event.LoadLocation()
	if err != nil {
		v.Addf("event.timeZone", "%s is not a known time zone. Use a name such as Africa/Cairo.", quoteText(event.TimeZone))
	}
	return hasValidDates && err == nil
}

func (v *validator) checkDate(path, label, text string) (date time.Time, isValid bool) {
	if !v.checkRequired(path, label, text) {
		return time.Time{}, false
	}
	date, err := time.Parse(time.DateOnly, text)
	if err != nil || date.Year() < minYear || date.Year() > maxYear {
		v.Addf(path, "The %s %s is not a date such as 2026-12-04.", label, quoteText(text))
		return time.Time{}, false
	}
	return date, true
}

func (v *validator) checkHalls(halls []Hall) (pathsByID map[string]string) {
	pathsByID = map[string]string{}
	for index, hall := range halls {
		path := formatIndexPath("halls", index)
		v.checkID(path, hall.ID, pathsByID)
		v.checkRequired(path+".name", "hall name", hall.Name)
	}
	return pathsByID
}

func (v *validator) checkSpeakers(speakers []Speaker) (pathsByID map[string]string) {
	pathsByID = map[string]string{}
	for index, speaker := range speakers {
		path := formatIndexPath("speakers", index)
		v.checkID(path, speaker.ID, pathsByID)
		v.checkRequired(path+".fullName", "speaker's name", speaker.FullName)
		v.checkRequired(path+".country", "country", speaker.Country)
		checkEnum(v, path+".scope", "scope", speaker.Scope, SpeakerScopes)
		v.checkImageURL(path+".photoUrl", speaker.PhotoURL)
	}
	return pathsByID
}

func (v *validator) checkSessionTimes(path string, session Session) {
	if session.StartsAt.IsZero() {
		v.Addf(path+".startsAt", "The start time is missing.")
	}
	switch {
	case session.EndsAt.IsZero():
		v.Addf(path+".endsAt", "The end time is missing.")
	case !session.EndsAt.After(session.StartsAt):
		v.Addf(path+".endsAt", "The session must end after it starts (%s).", session.StartsAt.Format(sessionTimeLayout))
	case session.EndsAt.Year() > maxYear:
		v.Addf(path+".endsAt", "The session ends in the year %d.", session.EndsAt.Year())
	}
}

func (v *validator) checkSessionDay(path string, session Session, event Event) {
	if !session.StartsAt.IsZero() && event.GetDay(session.StartsAt) == 0 {
		v.Addf(path+".startsAt", "The session starts on %s, but the event's days are %s and %s.",
			session.StartsAt.Format(time.DateOnly), event.StartDate, event.EndDate)
	}
}

func (v *validator) checkSessionReferences(path string, session Session, hallPathsByID, speakerPathsByID map[string]string) {
	if v.checkRequired(path+".hallId", "hall", session.HallID) && hallPathsByID[session.HallID] == "" {
		v.Addf(path+".hallId", "The hall %s of %s is not in the list of halls.", quoteText(session.HallID), quoteText(session.Title))
	}
	for index, speakerID := range session.SpeakerIDs {
		if speakerPathsByID[speakerID] == "" {
			v.Addf(formatIndexPath(path+".speakerIds", index),
				"The speaker %s of %s is not in the list of speakers.", quoteText(speakerID), quoteText(session.Title))
		}
	}
}

func (v *validator) checkProducts(products []Product) {
	pathsByID := map[string]string{}
	for index, product := range products {
		path := formatIndexPath("products", index)
		v.checkID(path, product.ID, pathsByID)
		checkEnum(v, path+".kind", "kind", product.Kind, ProductKinds)
		v.checkRequired(path+".title", "title", product.Title)
		v.checkRequired(path+".dateText", "date", product.DateText)
		v.checkRequired(path+".description", "description", product.Description)
		v.checkRequired(path+".registrationUrl", "registration URL", product.RegistrationURL)
		v.checkLink(path+".registrationUrl", product.RegistrationURL)
	}
}

func (v *validator) checkVenue(venue Venue) {
	v.checkRequired("venue.id", "ID", venue.ID)
	v.checkRequired("venue.name", "venue name", venue.Name)
	v.checkRequired("venue.description", "description", venue.Description)
	v.checkCoordinates("venue", venue.Lat, venue.Lng)
}

func (v *validator) checkHotels(hotels []Hotel) {
	pathsByID := map[string]string{}
	for index, hotel := range hotels {
		path := formatIndexPath("hotels", index)
		v.checkID(path, hotel.ID, pathsByID)
		v.checkRequired(path+".name", "hotel name", hotel.Name)
		v.checkRequired(path+".description", "description", hotel.Description)
		if hotel.DistanceKm < 0 || math.IsNaN(hotel.DistanceKm) || math.IsInf(hotel.DistanceKm, 0) {
			v.Addf(path+".distanceKm", "The distance must be zero or more kilometres, not %v.", hotel.DistanceKm)
		}
		v.checkCoordinates(path, hotel.Lat, hotel.Lng)
		v.checkLink(path+".bookingUrl", hotel.BookingURL)
	}
}

func (v *validator) checkAttractions(attractions []Attraction) {
	pathsByID := map[string]string{}
	for index, attraction := range attractions {
		path := formatIndexPath("attractions", index)
		v.checkID(path, attraction.ID, pathsByID)
		v.checkRequired(path+".name", "name", attraction.Name)
		v.checkRequired(path+".description", "description", attraction.Description)
		v.checkImageURL(path+".imageUrl", attraction.ImageURL)
	}
}

func (v *validator) checkContactChannels(channels []ContactChannel) {
	for index, channel := range channels {
		path := formatIndexPath("contactChannels", index)
		checkEnum(v, path+".kind", "kind", channel.Kind, ContactKinds)
		v.checkRequired(path+".value", "number or address", channel.Value)
		v.checkRequired(path+".label", "label", channel.Label)
	}
}
