package content

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's time zone database.
)

// Event is the congress edition. StartDate and EndDate have the layout time.DateOnly.
type Event struct {
	ID             string `json:"id"`
	Name           string `json:"name"`
	StartDate      string `json:"startDate"`
	EndDate        string `json:"endDate"`
	TimeZone       string `json:"timeZone"`
	VenueID        string `json:"venueId"`
	ContentVersion int64  `json:"contentVersion" input:"derived"`
}

// timeZoneNamePattern matches the syntax of an IANA name. time.LoadLocation also accepts any path in the host's
// zoneinfo directory, such as posix/Africa/Cairo, which phones reject.
var timeZoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// locationsByName caches time.LoadLocation, which reads and parses a file on each call.
var locationsByName sync.Map

// LoadLocation returns the event's time zone. It never fails for a published event.
func (e Event) LoadLocation() (*time.Location, error) {
	if cached, ok := locationsByName.Load(e.TimeZone); ok {
		return cached.(*time.Location), nil
	}
	// Local is the host's zone and Factory is a placeholder.
	if !timeZoneNamePattern.MatchString(e.TimeZone) || e.TimeZone == "Local" || e.TimeZone == "Factory" {
		return nil, fmt.Errorf("unknown time zone %q", e.TimeZone)
	}
	location, err := time.LoadLocation(e.TimeZone)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(e.TimeZone, location)
	return location, nil
}

// GetDay returns the event day (1 or 2) that contains instant in the event's time zone, or 0 if there is none.
func (e Event) GetDay(instant time.Time) int {
	location, err := e.LoadLocation()
	if err != nil {
		return 0
	}
	switch instant.In(location).Format(time.DateOnly) {
	case e.StartDate:
		return 1
	case e.EndDate:
		return 2
	default:
		return 0
	}
}
