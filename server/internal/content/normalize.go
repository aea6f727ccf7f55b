package content

import (
	"cmp"
	"reflect"
	"slices"
	"time"

	"congressagenda/internal/normalize"
)

const liveDemoAlias SessionType = "live demo"

// Normalize returns a copy of document in canonical form: trimmed text, defaults filled in, and session
// times in whole seconds in the event's time zone. Every record keeps its index.
func Normalize(document Document) Document {
	result := document.Clone()
	visitStrings(reflect.ValueOf(&result).Elem(), "", func(_ string, text reflect.Value) {
		text.SetString(normalize.Trim(text.String()))
	})
	result.Event.VenueID = cmp.Or(result.Event.VenueID, result.Venue.ID)
	result.Venue.MapsQuery = cmp.Or(result.Venue.MapsQuery, result.Venue.Name)

	location, err := result.Event.LoadLocation()
	if err != nil {
		location = time.UTC // Validate reports the time zone.
	}
	for index := range result.Sessions {
		session := &result.Sessions[index]
		session.StartsAt = session.StartsAt.Truncate(time.Second).In(location)
		session.EndsAt = session.EndsAt.Truncate(time.Second).In(location)
		session.SpeakerIDs = removeDuplicates(session.SpeakerIDs)
		if session.Type == liveDemoAlias {
			session.Type = SessionTypeLiveDemo
		}
	}
	for index, channel := range result.ContactChannels {
		if channel.Kind == ContactKindEmail {
			result.ContactChannels[index].Value = normalize.Email(channel.Value)
		}
	}
	return result
}

func removeDuplicates(ids []string) []string {
	isSeen := make(map[string]bool, len(ids))
	return slices.DeleteFunc(ids, func(id string) bool {
		isDuplicate := isSeen[id]
		isSeen[id] = true
		return isDuplicate
	})
}
