// Package contenttest provides a valid content document for tests. Its people and organisations are fictional.
package contenttest

import (
	"time"

	"congressagenda/internal/content"
)

var cairoWinterZone = time.FixedZone("EET", 2*60*60)

// GetEventTime returns a Cairo wall-clock time on an event day of NewDocument (1 is 4 December 2026).
func GetEventTime(day, hour, minute int) time.Time {
	return time.Date(2026, time.December, 3+day, hour, minute, 0, 0, cairoWinterZone)
}

// NewDocument returns a small document that has no errors or warnings and no derived fields.
func NewDocument() content.Document {
	return content.Document{
		Event: content.Event{
			ID: "congress-2026", Name: "Example Aesthetics Congress", StartDate: "2026-12-04", EndDate: "2026-12-05",
			TimeZone: "Africa/Cairo", VenueID: "museum",
		},
		Halls: []content.Hall{{ID: "hall-a", Name: "Hall A", Order: 1}, {ID: "hall-b", Name: "Hall B", Order: 2}},
		Sessions: []content.Session{
			{
				ID: "anatomy", Title: "Midface anatomy", Type: content.SessionTypeLecture, HallID: "hall-a",
				StartsAt: GetEventTime(1, 9, 0), EndsAt: GetEventTime(1, 10, 0), SpeakerIDs: []string{"diaz"},
				Description: "Danger zones at a dose <5 U.",
			},
			{
				ID: "fillers", Title: "Filler complications", Type: content.SessionTypePanel, HallID: "hall-b", Room: "B1",
				StartsAt: GetEventTime(1, 10, 0), EndsAt: GetEventTime(1, 11, 0), SpeakerIDs: []string{"diaz", "mansour"},
			},
			{
				ID: "lunch", Title: "Lunch", Type: content.SessionTypeBreak, HallID: "hall-a",
				StartsAt: GetEventTime(2, 13, 0), EndsAt: GetEventTime(2, 14, 0), SpeakerIDs: []string{},
			},
		},
		Speakers: []content.Speaker{
			{ID: "diaz", FullName: "Lucía Díaz", Title: "Dermatologist", Country: "Spain", Scope: content.SpeakerScopeInternational},
			{ID: "mansour", FullName: "Ahmed Mansour", Country: "Egypt", Scope: content.SpeakerScopeNational},
		},
		Products: []content.Product{{
			ID: "congress", Kind: content.ProductKindCongress, Title: "Congress pass", DateText: "4–5 December 2026",
			Description: "Both days.", RegistrationURL: "https://registration.example.com/congress",
		}},
		Venue: content.Venue{
			ID: "museum", Name: "Example Museum", Description: "Beside the lake.", Lat: 30.008, Lng: 31.248,
			MapsQuery: "Example Museum, Cairo",
		},
		Hotels: []content.Hotel{
			{
				ID: "nile", Name: "Example Nile Hotel", Description: "On the river.", DistanceKm: 3.2, Lat: 30.03, Lng: 31.23,
				BookingURL: "https://hotel.example.com/book",
			},
			{ID: "garden", Name: "Example Garden Hotel", Description: "Quiet.", DistanceKm: 5, Lat: 30.04, Lng: 31.22},
		},
		Attractions: []content.Attraction{{ID: "bazaar", Name: "Bazaar", Description: "The old market."}},
		ContactChannels: []content.ContactChannel{
			{Kind: content.ContactKindPhone, Value: "+20255550100", Label: "Call the team"},
			{Kind: content.ContactKindEmail, Value: "team@example.com", Label: "Email the team"},
		},
	}
}
