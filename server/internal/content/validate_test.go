package content_test

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
)

type document = content.Document

func newEditedDocument(edit func(*document)) document {
	result := contenttest.NewDocument()
	edit(&result)
	return result
}

func listPaths(details []apperror.Detail) []string {
	var paths []string
	for _, detail := range details {
		paths = append(paths, detail.Path)
	}
	return paths
}

type validationScenario struct {
	name         string
	expectedPath string
	edit         func(*document)
}

func TestValidDocumentHasNoErrorsOrWarnings(t *testing.T) {
	result := content.Validate(contenttest.NewDocument())

	assert.Empty(t, result.Errors)
	assert.Empty(t, result.Warnings)
}

func TestValidateReportsEachErrorAtItsPath(t *testing.T) {
	for _, scenario := range []validationScenario{
		{"one-day event", "event.endDate", func(d *document) { d.Event.EndDate = "2026-12-04" }},
		{"three-day event", "event.endDate", func(d *document) { d.Event.EndDate = "2026-12-06" }},
		{"malformed date", "event.startDate", func(d *document) { d.Event.StartDate = "04/12/2026" }},
		{"unknown time zone", "event.timeZone", func(d *document) { d.Event.TimeZone = "Egypt/Giza" }},
		{"host time zone", "event.timeZone", func(d *document) { d.Event.TimeZone = "Local" }},
		{"unknown venue", "event.venueId", func(d *document) { d.Event.VenueID = "other" }},
		{"blank name", "halls[1].name", func(d *document) { d.Halls[1].Name = " \n" }},
		{"duplicate ID", "sessions[2].id", func(d *document) { d.Sessions[2].ID = "anatomy" }},
		{"unknown hall", "sessions[0].hallId", func(d *document) { d.Sessions[0].HallID = "hall-z" }},
		{"unknown speaker", "sessions[1].speakerIds[1]", func(d *document) { d.Sessions[1].SpeakerIDs[1] = "nobody" }},
		{"unknown type", "sessions[0].type", func(d *document) { d.Sessions[0].Type = "keynote" }},
		{"missing start", "sessions[0].startsAt", func(d *document) { d.Sessions[0].StartsAt = time.Time{} }},
		{"zero duration", "sessions[0].endsAt", func(d *document) { d.Sessions[0].EndsAt = d.Sessions[0].StartsAt }},
		{"start before day 1", "sessions[0].startsAt", func(d *document) {
			d.Sessions[0].StartsAt = contenttest.GetEventTime(0, 23, 59)
		}},
		{"control character", "speakers[0].bio", func(d *document) { d.Speakers[0].Bio = "a\x00b" }},
		{"unknown scope", "speakers[1].scope", func(d *document) { d.Speakers[1].Scope = "local" }},
		{"http photo", "speakers[0].photoUrl", func(d *document) { d.Speakers[0].PhotoURL = "http://example.com/a.jpg" }},
		{"path outside files", "attractions[0].imageUrl", func(d *document) { d.Attractions[0].ImageURL = "/files/../a" }},
		{"URL without host", "products[0].registrationUrl", func(d *document) { d.Products[0].RegistrationURL = "https://" }},
		{"other scheme", "hotels[0].bookingUrl", func(d *document) { d.Hotels[0].BookingURL = "tel:123" }},
		{"latitude", "venue.lat", func(d *document) { d.Venue.Lat = 90.5 }},
		{"NaN longitude", "hotels[1].lng", func(d *document) { d.Hotels[1].Lng = math.NaN() }},
		{"negative distance", "hotels[0].distanceKm", func(d *document) { d.Hotels[0].DistanceKm = -1 }},
		{"unknown contact kind", "contactChannels[0].kind", func(d *document) { d.ContactChannels[0].Kind = "fax" }},
	} {
		t.Run(scenario.name, func(t *testing.T) {
			result := content.Validate(newEditedDocument(scenario.edit))

			assert.Equal(t, []string{scenario.expectedPath}, listPaths(result.Errors))
		})
	}
}

func TestValidateReportsEachWarningAtItsPath(t *testing.T) {
	for _, scenario := range []validationScenario{
		{"speaker in two sessions", "sessions[1].speakerIds", func(d *document) {
			d.Sessions[0].EndsAt = contenttest.GetEventTime(1, 10, 1)
		}},
		{"over six hours", "sessions[2].endsAt", func(d *document) { d.Sessions[2].EndsAt = contenttest.GetEventTime(2, 19, 1) }},
		{"phone number", "contactChannels[0].value", func(d *document) { d.ContactChannels[0].Value = "ask at the desk" }},
		{"email", "contactChannels[1].value", func(d *document) { d.ContactChannels[1].Value = "team@example" }},
	} {
		t.Run(scenario.name, func(t *testing.T) {
			result := content.Validate(newEditedDocument(scenario.edit))

			assert.Empty(t, result.Errors)
			assert.Equal(t, []string{scenario.expectedPath}, listPaths(result.Warnings))
		})
	}
}

func TestRoomOverlapWarningNamesBothSessions(t *testing.T) {
	result := content.Validate(newEditedDocument(func(d *document) {
		d.Sessions[2].StartsAt, d.Sessions[2].EndsAt = contenttest.GetEventTime(1, 9, 30), contenttest.GetEventTime(1, 9, 45)
	}))

	require.Len(t, result.Warnings, 1)
	assert.Equal(t, apperror.Detail{
		Path:        "sessions[2].startsAt",
		RelatedPath: "sessions[0].startsAt",
		Message:     `Hall A has two sessions at the same time: "Midface anatomy" (4 Dec 09:00–10:00) and "Lunch" (4 Dec 09:30–09:45).`,
	}, result.Warnings[0])
}
