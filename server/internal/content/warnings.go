package content

import (
	"fmt"
	"regexp"
	"time"

	"congressagenda/internal/apperror"
	"congressagenda/internal/normalize"
)

const maxUsualSessionDuration = 6 * time.Hour

var phoneNumberPattern = regexp.MustCompile(`^\+?[ ().-]*(\d[ ().-]*){3,}$`)

func findWarnings(document Document) []apperror.Detail {
	var warnings apperror.Collector
	addOverlapWarnings(&warnings, document)
	for index, session := range document.Sessions {
		if !session.StartsAt.IsZero() && session.EndsAt.Sub(session.StartsAt) > maxUsualSessionDuration {
			warnings.Addf(formatIndexPath("sessions", index)+".endsAt",
				"%s lasts more than six hours. Check its start and end.", describeSession(session))
		}
	}
	for index, channel := range document.ContactChannels {
		path := formatIndexPath("contactChannels", index) + ".value"
		if channel.Kind == ContactKindEmail && !normalize.IsValidEmail(channel.Value) {
			warnings.Addf(path, "%s does not look like an email address.", quoteText(channel.Value))
		}
		if channel.Kind != ContactKindEmail && !phoneNumberPattern.MatchString(channel.Value) {
			warnings.Addf(path, "%s does not look like a phone number.", quoteText(channel.Value))
		}
	}
	return warnings.Details()
}

// resource is what only one session can use at a time: a room of a hall, or a speaker.
type resource struct {
	hallID, roomKey, speakerID string
}

// schedule holds, for each resource, the index of the latest-ending session among those visited.
type schedule struct {
	sessions                []Session
	latestIndexesByResource map[resource]int
}

// reserveResource assigns used to the session at index and returns the index of an earlier session that overlaps it.
// Sessions must be visited in order of their start.
func (s schedule) reserveResource(used resource, index int) (earlierIndex int, isOverlapping bool) {
	earlierIndex, hasEarlier := s.latestIndexesByResource[used]
	session, earlier := s.sessions[index], s.sessions[earlierIndex]
	if !hasEarlier || session.EndsAt.After(earlier.EndsAt) {
		s.latestIndexesByResource[used] = index
	}
	return earlierIndex, hasEarlier && session.StartsAt.Before(earlier.EndsAt)
}

func addOverlapWarnings(warnings *apperror.Collector, document Document) {
	hallNamesByID := make(map[string]string, len(document.Halls))
	for _, hall := range document.Halls {
		hallNamesByID[hall.ID] = hall.Name
	}
	speakerNamesByID := make(map[string]string, len(document.Speakers))
	for _, speaker := range document.Speakers {
		speakerNamesByID[speaker.ID] = speaker.FullName
	}
	addWarning := func(index, earlierIndex int, jsonName, subject string) {
		warnings.Add(apperror.Detail{
			Path:        formatFieldPath(formatIndexPath("sessions", index), jsonName),
			RelatedPath: formatFieldPath(formatIndexPath("sessions", earlierIndex), jsonName),
			Message: fmt.Sprintf("%s two sessions at the same time: %s and %s.", subject,
				describeSession(document.Sessions[earlierIndex]), describeSession(document.Sessions[index])),
		})
	}

	reservations := schedule{sessions: document.Sessions, latestIndexesByResource: map[resource]int{}}
	for _, index := range sortIndexesByStart(document.Sessions) {
		session := document.Sessions[index]
		room := resource{hallID: session.HallID, roomKey: normalize.SearchKey(session.Room)}
		if earlierIndex, isOverlapping := reservations.reserveResource(room, index); isOverlapping {
			addWarning(index, earlierIndex, "startsAt", hallNamesByID[session.HallID]+" has")
		}
		for _, speakerID := range session.SpeakerIDs {
			if earlierIndex, isOverlapping := reservations.reserveResource(resource{speakerID: speakerID}, index); isOverlapping {
				addWarning(index, earlierIndex, "speakerIds", speakerNamesByID[speakerID]+" is in")
			}
		}
	}
}

func describeSession(session Session) string {
	return fmt.Sprintf("%s (%s–%s)", quoteText(session.Title), session.StartsAt.Format("2 Jan 15:04"), session.EndsAt.Format("15:04"))
}
