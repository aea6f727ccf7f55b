package contentedit

import (
	"strings"
	"time"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
)

const (
	clockLayout = "15:04"
	// maxOvernightDuration separates a session that runs past midnight from one with a mistyped end.
	maxOvernightDuration = 8 * time.Hour
)

// lineBreakReplacer prepares text for a single-line input, which would delete a line break and so join two words.
var lineBreakReplacer = strings.NewReplacer("\r\n", " ", "\r", " ", "\n", " ")

// Schedule is the wall-clock time of a session in the event's time zone.
type Schedule struct {
	// Date has the layout time.DateOnly. Start and End have the layout 15:04.
	Date, Start, End string
}

// SessionFields holds the editable values of a session.
type SessionFields struct {
	Schedule
	Title      string
	HallID     string
	Room       string
	SpeakerIDs []string
}

// GetSessionFields returns the values of a published session, whose times have the offset of the event's time zone.
func GetSessionFields(session content.Session) SessionFields {
	return SessionFields{
		Schedule: Schedule{
			Date:  session.StartsAt.Format(time.DateOnly),
			Start: session.StartsAt.Format(clockLayout),
			End:   session.EndsAt.Format(clockLayout),
		},
		Title: lineBreakReplacer.Replace(session.Title), Room: lineBreakReplacer.Replace(session.Room),
		HallID: session.HallID, SpeakerIDs: session.SpeakerIDs,
	}
}

// applyTo skips an unedited title, room or schedule, because SessionFields cannot express a line break, seconds or an
// end several days later.
func (f SessionFields) applyTo(session *content.Session, event content.Event) (err error) {
	original := GetSessionFields(*session)
	session.HallID, session.SpeakerIDs = f.HallID, f.SpeakerIDs
	if f.Title != original.Title {
		session.Title = f.Title
	}
	if f.Room != original.Room {
		session.Room = f.Room
	}
	if f.Schedule != original.Schedule {
		session.StartsAt, session.EndsAt, err = f.parseTimes(event)
	}
	return err
}

func (s Schedule) parseTimes(event content.Event) (startsAt, endsAt time.Time, err error) {
	location, err := event.LoadLocation()
	if err != nil {
		return time.Time{}, time.Time{}, err
	}
	var details apperror.Collector
	parseClock := func(path, clock string) time.Time {
		instant, err := time.ParseInLocation(time.DateOnly+" "+clockLayout, s.Date+" "+clock, location)
		if err != nil {
			details.Addf(path, "Enter a time such as 09:30.")
		}
		return instant
	}
	startsAt, endsAt = parseClock("startsAt", s.Start), parseClock("endsAt", s.End)
	if nextDayEnd := endsAt.AddDate(0, 0, 1); endsAt.Before(startsAt) && nextDayEnd.Sub(startsAt) <= maxOvernightDuration {
		endsAt = nextDayEnd
	}
	return startsAt, endsAt, details.Err(content.ErrInvalid.Code, content.ErrInvalid.Message)
}
