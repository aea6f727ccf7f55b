package content

import (
	"slices"
	"time"
)

// deriveFields sets the derived fields of a normalized, valid document. A session keeps the UpdatedAt that
// it has in previous unless one of its input fields differs.
func deriveFields(document *Document, previous Document, version int64, now time.Time) {
	document.Event.ContentVersion = version

	previousSessionsByID := make(map[string]Session, len(previous.Sessions))
	for _, session := range previous.Sessions {
		previousSessionsByID[session.ID] = session
	}
	for index := range document.Sessions {
		session := &document.Sessions[index]
		session.Day = document.Event.GetDay(session.StartsAt)
		session.UpdatedAt = now.UTC().Truncate(time.Second)
		if old, ok := previousSessionsByID[session.ID]; ok && len(listChangedFields(old, *session)) == 0 {
			session.UpdatedAt = old.UpdatedAt
		}
	}

	sessionIDsBySpeakerID := make(map[string][]string, len(document.Speakers))
	for _, index := range sortIndexesByStart(document.Sessions) {
		session := document.Sessions[index]
		for _, speakerID := range session.SpeakerIDs {
			sessionIDsBySpeakerID[speakerID] = append(sessionIDsBySpeakerID[speakerID], session.ID)
		}
	}
	for index, speaker := range document.Speakers {
		document.Speakers[index].SessionIDs = cloneList(sessionIDsBySpeakerID[speaker.ID])
	}
}

func sortIndexesByStart(sessions []Session) []int {
	indexes := make([]int, len(sessions))
	for index := range indexes {
		indexes[index] = index
	}
	slices.SortStableFunc(indexes, func(left, right int) int {
		return sessions[left].StartsAt.Compare(sessions[right].StartsAt)
	})
	return indexes
}
