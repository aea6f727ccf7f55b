package content_test

import (
	"encoding/json"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/testsupport"
)

// sessionGenerator draws valid sessions from few values, so that overlaps and equal records are frequent.
var sessionGenerator = rapid.Custom(func(t *rapid.T) content.Session {
	startsAt := contenttest.GetEventTime(rapid.IntRange(1, 2).Draw(t, "day"), 9, 30*rapid.IntRange(0, 6).Draw(t, "slot"))
	offset := time.FixedZone("", 3600*rapid.IntRange(-12, 12).Draw(t, "offsetHours"))
	return content.Session{
		ID:         fmt.Sprint("session-", rapid.IntRange(0, 15).Draw(t, "id")),
		StartsAt:   startsAt.In(offset),
		EndsAt:     startsAt.Add(30 * time.Minute * time.Duration(rapid.IntRange(1, 4).Draw(t, "slotCount"))),
		HallID:     rapid.SampledFrom([]string{"hall-a", "hall-b"}).Draw(t, "hallId"),
		Room:       rapid.SampledFrom([]string{"", "B1"}).Draw(t, "room"),
		Title:      rapid.SampledFrom([]string{"Discussion", "Toxin <5 U", "الفيلر"}).Draw(t, "title"),
		Type:       rapid.SampledFrom(content.SessionTypes).Draw(t, "type"),
		SpeakerIDs: rapid.SliceOfDistinct(rapid.SampledFrom([]string{"diaz", "mansour"}), rapid.ID).Draw(t, "speakerIds"),
	}
})

func drawDocument(t *rapid.T) document {
	return newEditedDocument(func(d *document) {
		d.Sessions = rapid.SliceOfNDistinct(sessionGenerator, 1, 12, func(s content.Session) string { return s.ID }).Draw(t, "sessions")
	})
}

func TestPropertyValidDocumentSurvivesAJSONRoundTrip(t *testing.T) {
	testsupport.CheckProperty(t, func(t *rapid.T) {
		original := drawDocument(t)
		encoded, err := json.Marshal(content.Normalize(original))
		require.NoError(t, err)

		decoded, err := content.Decode(encoded)

		require.NoError(t, err)
		require.Empty(t, content.Validate(decoded).Errors)
		require.Empty(t, content.Diff(original, decoded))
	})
}

func TestPropertyEveryBrokenSessionIsReported(t *testing.T) {
	testsupport.CheckProperty(t, func(t *rapid.T) {
		edited := drawDocument(t)
		var expected []string
		for index := range edited.Sessions {
			session := &edited.Sessions[index]
			field := rapid.SampledFrom([]string{"title", "hallId", "endsAt"}).Draw(t, "field")
			switch field {
			case "title":
				session.Title += "\x07"
			case "hallId":
				session.HallID = "unknown"
			case "endsAt":
				session.EndsAt = session.StartsAt.Add(-time.Duration(rapid.IntRange(0, 90).Draw(t, "minutes")) * time.Minute)
			}
			expected = append(expected, fmt.Sprintf("sessions[%d].%s", index, field))
		}

		require.ElementsMatch(t, expected, listPaths(content.Validate(edited).Errors))
	})
}

func TestPropertyOverlapWarningsMatchAPairwiseComparison(t *testing.T) {
	testsupport.CheckProperty(t, func(t *rapid.T) {
		generated := drawDocument(t)
		expected := map[string]bool{}
		for index, left := range generated.Sessions {
			for otherIndex, right := range generated.Sessions {
				if index == otherIndex || !left.StartsAt.Before(right.EndsAt) || !right.StartsAt.Before(left.EndsAt) {
					continue
				}
				if left.HallID == right.HallID && left.Room == right.Room {
					expected[fmt.Sprintf("sessions[%d].startsAt", index)] = true
				}
				if slices.ContainsFunc(left.SpeakerIDs, func(id string) bool { return slices.Contains(right.SpeakerIDs, id) }) {
					expected[fmt.Sprintf("sessions[%d].speakerIds", index)] = true
				}
			}
		}

		actual := map[string]bool{}
		for _, warning := range content.Validate(generated).Warnings {
			actual[warning.Path], actual[warning.RelatedPath] = true, true
		}

		require.Equal(t, expected, actual)
	})
}

func TestPropertyApplyingTheDiffGivesTheNextSessions(t *testing.T) {
	indexSessions := func(d document) map[string]content.Session {
		sessionsByID := map[string]content.Session{}
		for _, session := range d.Sessions {
			sessionsByID[session.ID] = session
		}
		return sessionsByID
	}
	testsupport.CheckProperty(t, func(t *rapid.T) {
		previous, next := content.Normalize(drawDocument(t)), content.Normalize(drawDocument(t))
		actual, expected := indexSessions(previous), indexSessions(next)

		for _, change := range content.Diff(previous, next) {
			old, isPresent := actual[change.ID]
			require.Equal(t, change.ChangeType != content.ChangeTypeAdded, isPresent)
			require.NotEqual(t, old, expected[change.ID])
			actual[change.ID] = expected[change.ID]
			if change.ChangeType == content.ChangeTypeRemoved {
				delete(actual, change.ID)
			}
		}

		require.Equal(t, expected, actual)
	})
}

func TestPropertyReorderingSessionsIsNoChange(t *testing.T) {
	testsupport.CheckProperty(t, func(t *rapid.T) {
		previous := drawDocument(t)
		next := previous.Clone()
		next.Sessions = rapid.Permutation(next.Sessions).Draw(t, "order")

		require.Empty(t, content.Diff(previous, next))
	})
}
