// Package content validates, compares, publishes and serves the congress content.
package content

import (
	"slices"
	"time"
)

// Document is the complete published content, as GET /content returns it.
//
// The input tag marks the fields that Decode requires although their zero value is valid ("required"),
// and the fields that Publish computes, which Decode and Diff ignore ("derived").
type Document struct {
	Event           Event            `json:"event"`
	Halls           []Hall           `json:"halls" input:"required"`
	Sessions        []Session        `json:"sessions" input:"required"`
	Speakers        []Speaker        `json:"speakers" input:"required"`
	Products        []Product        `json:"products" input:"required"`
	Venue           Venue            `json:"venue"`
	Hotels          []Hotel          `json:"hotels" input:"required"`
	Attractions     []Attraction     `json:"attractions" input:"required"`
	ContactChannels []ContactChannel `json:"contactChannels" input:"required"`
}

// Hall is a track of the agenda.
type Hall struct {
	ID    string `json:"id"`
	Name  string `json:"name"`
	Order int    `json:"order"`
}

// SessionType is the format of a session.
type SessionType string

// The session types.
const (
	SessionTypeLecture  SessionType = "lecture"
	SessionTypePanel    SessionType = "panel"
	SessionTypeLiveDemo SessionType = "live_demo"
	SessionTypeWorkshop SessionType = "workshop"
	SessionTypeBreak    SessionType = "break"
)

// SessionTypes lists every SessionType.
var SessionTypes = []SessionType{
	SessionTypeLecture, SessionTypePanel, SessionTypeLiveDemo, SessionTypeWorkshop, SessionTypeBreak,
}

// Session is one item of the agenda.
type Session struct {
	ID          string      `json:"id"`
	Day         int         `json:"day" input:"derived"`
	StartsAt    time.Time   `json:"startsAt"`
	EndsAt      time.Time   `json:"endsAt"`
	HallID      string      `json:"hallId"`
	Room        string      `json:"room"`
	Title       string      `json:"title"`
	Type        SessionType `json:"type"`
	Description string      `json:"description,omitempty"`
	SpeakerIDs  []string    `json:"speakerIds"`
	UpdatedAt   time.Time   `json:"updatedAt" input:"derived"`
}

// SpeakerScope separates the host country's faculty from the visiting faculty.
type SpeakerScope string

// The speaker scopes.
const (
	SpeakerScopeInternational SpeakerScope = "international"
	SpeakerScopeNational      SpeakerScope = "national"
)

// SpeakerScopes lists every SpeakerScope.
var SpeakerScopes = []SpeakerScope{SpeakerScopeInternational, SpeakerScopeNational}

// Speaker is a member of the faculty.
type Speaker struct {
	ID          string       `json:"id"`
	FullName    string       `json:"fullName"`
	Title       string       `json:"title,omitempty"`
	Credentials string       `json:"credentials,omitempty"`
	Affiliation string       `json:"affiliation,omitempty"`
	Country     string       `json:"country"`
	Scope       SpeakerScope `json:"scope"`
	Bio         string       `json:"bio,omitempty"`
	PhotoURL    string       `json:"photoUrl,omitempty"`
	SessionIDs  []string     `json:"sessionIds" input:"derived"`
}

// ProductKind identifies what a registration buys.
type ProductKind string

// The product kinds.
const (
	ProductKindCongress        ProductKind = "congress"
	ProductKindCadavericCourse ProductKind = "cadaveric_course"
	ProductKindMasterclass     ProductKind = "masterclass"
)

// ProductKinds lists every ProductKind.
var ProductKinds = []ProductKind{ProductKindCongress, ProductKindCadavericCourse, ProductKindMasterclass}

// Product is an offer that is sold on the registration website.
type Product struct {
	ID              string      `json:"id"`
	Kind            ProductKind `json:"kind"`
	Title           string      `json:"title"`
	DateText        string      `json:"dateText"`
	Description     string      `json:"description"`
	RegistrationURL string      `json:"registrationUrl"`
}

// Venue is the location of the event.
type Venue struct {
	ID          string  `json:"id"`
	Name        string  `json:"name"`
	Description string  `json:"description"`
	Lat         float64 `json:"lat" input:"required"`
	Lng         float64 `json:"lng" input:"required"`
	MapsQuery   string  `json:"mapsQuery"`
}

// Hotel is a partner hotel.
type Hotel struct {
	ID          string  `json:"id"`
	Name        string  `json:"name"`
	Description string  `json:"description"`
	DistanceKm  float64 `json:"distanceKm" input:"required"`
	Lat         float64 `json:"lat" input:"required"`
	Lng         float64 `json:"lng" input:"required"`
	BookingURL  string  `json:"bookingUrl,omitempty"`
}

// Attraction is an entry of "Things to do".
type Attraction struct {
	ID          string `json:"id"`
	Name        string `json:"name"`
	Description string `json:"description"`
	ImageURL    string `json:"imageUrl,omitempty"`
}

// ContactKind is the medium of a ContactChannel.
type ContactKind string

// The contact kinds.
const (
	ContactKindWhatsApp ContactKind = "whatsapp"
	ContactKindPhone    ContactKind = "phone"
	ContactKindEmail    ContactKind = "email"
)

// ContactKinds lists every ContactKind.
var ContactKinds = []ContactKind{ContactKindWhatsApp, ContactKindPhone, ContactKindEmail}

// ContactChannel is a way to reach the organising team.
type ContactChannel struct {
	Kind  ContactKind `json:"kind"`
	Value string      `json:"value"`
	Label string      `json:"label"`
}

// Clone returns a deep copy of the document in which no slice is nil.
func (d Document) Clone() Document {
	d.Halls = cloneList(d.Halls)
	d.Sessions = cloneList(d.Sessions)
	d.Speakers = cloneList(d.Speakers)
	d.Products = cloneList(d.Products)
	d.Hotels = cloneList(d.Hotels)
	d.Attractions = cloneList(d.Attractions)
	d.ContactChannels = cloneList(d.ContactChannels)
	for index := range d.Sessions {
		d.Sessions[index].SpeakerIDs = cloneList(d.Sessions[index].SpeakerIDs)
	}
	for index := range d.Speakers {
		d.Speakers[index].SessionIDs = cloneList(d.Speakers[index].SessionIDs)
	}
	return d
}

func cloneList[T any](list []T) []T {
	if list == nil {
		return []T{}
	}
	return slices.Clone(list)
}
