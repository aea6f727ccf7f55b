package programme

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
	"time"

	"congressagenda/internal/content"
	"congressagenda/internal/normalize"
)

// sessionKeys holds the normalized fields by which a session is matched.
type sessionKeys struct {
	session *content.Session
	// day is the event day and start the wall-clock time, so both survive a change of the event's dates or zone.
	title, day, start, hall, room string
	speakers                      string
}

// assignSessionIDs gives each imported session without an ID the ID of the published session that it matches.
// A star on a phone is keyed by that ID.
func assignSessionIDs(imported, published content.Document) {
	sessions := newMatcher(listSessionKeys(imported), listSessionKeys(published),
		func(keys *sessionKeys) *string { return &keys.session.ID })

	// Rule 1: title, day, start and hall. Room and speakers separate the parallel sessions that share all four.
	sessions.matchInOrder(func(k sessionKeys) string { return joinKey(k.getSlotKey(), k.title, k.room, k.speakers) })
	sessions.matchUnique(func(k sessionKeys) []string { return k.listSpeakerKeys(k.getSlotKey(), k.title) })
	sessions.matchInOrder(func(k sessionKeys) string { return joinKey(k.getSlotKey(), k.title, k.room) })
	sessions.matchInOrder(func(k sessionKeys) string { return joinKey(k.getSlotKey(), k.title) })

	// Rule 2: title, day and hall, in time order, unless the set of speakers identifies the session.
	sessions.matchUnique(func(k sessionKeys) []string {
		if k.speakers == "" {
			return nil
		}
		return []string{joinKey(k.title, k.day, k.hall, k.speakers)}
	})
	sessions.matchInOrder(func(k sessionKeys) string { return joinKey(k.title, k.day, k.hall) })

	// Rule 3: a title that is unique among the unmatched.
	sessions.matchUnique(func(k sessionKeys) []string { return []string{k.title} })

	// Rule 4: day, start and hall with a speaker in common, which is a corrected title.
	sessions.matchUnique(func(k sessionKeys) []string { return k.listSpeakerKeys(k.getSlotKey(), k.room) })
	sessions.matchUnique(func(k sessionKeys) []string { return k.listSpeakerKeys(k.getSlotKey(), "") })

	sessions.assignNewIDs(func(k sessionKeys) string {
		return strings.TrimPrefix(makeSlug(k.title)+"-"+hashKey(joinKey(k.title, k.getSlotKey())), "-")
	})
}

// listSessionKeys returns the keys of the document's sessions in time order. The order does not depend on row order.
func listSessionKeys(document content.Document) []sessionKeys {
	location, err := document.Event.LoadLocation()
	if err != nil {
		location = time.UTC // Validation refuses the document.
	}
	keys := make([]sessionKeys, len(document.Sessions))
	for index := range document.Sessions {
		session := &document.Sessions[index]
		keys[index] = sessionKeys{
			session:  session,
			title:    normalize.SearchKey(session.Title),
			day:      strconv.Itoa(document.Event.GetDay(session.StartsAt)),
			start:    session.StartsAt.In(location).Format(time.TimeOnly),
			hall:     session.HallID,
			room:     normalize.SearchKey(session.Room),
			speakers: joinKey(slices.Sorted(slices.Values(session.SpeakerIDs))...),
		}
	}
	slices.SortStableFunc(keys, func(a, b sessionKeys) int {
		return cmp.Or(a.session.StartsAt.Compare(b.session.StartsAt), cmp.Compare(a.room, b.room), cmp.Compare(a.speakers, b.speakers))
	})
	return keys
}

func (k sessionKeys) getSlotKey() string {
	return joinKey(k.day, k.start, k.hall)
}

// listSpeakerKeys returns one key for each speaker, prefixed by slotKey and qualifier.
func (k sessionKeys) listSpeakerKeys(slotKey, qualifier string) []string {
	keys := make([]string, len(k.session.SpeakerIDs))
	for index, speakerID := range k.session.SpeakerIDs {
		keys[index] = joinKey(slotKey, qualifier, speakerID)
	}
	return keys
}
