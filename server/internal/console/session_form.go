package console

import (
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/content"
	"congressagenda/internal/contentedit"
	"congressagenda/internal/normalize"
)

type sessionForm struct {
	contentedit.SessionFields
	// Published is the session in BaseVersion.
	Published        sessionRow
	PublishedSummary string
	BaseVersion      int64
	HasConflict      bool
	DayOptions       []option
	HallOptions      []option
	SpeakerOptions   []option
}

func newSessionForm(document content.Document, session content.Session, fields contentedit.SessionFields) sessionForm {
	names := newDescriber(document)
	form := sessionForm{
		SessionFields:    fields,
		Published:        sessionRow{Session: session, SpeakerNames: names.joinSpeakerNames(session)},
		PublishedSummary: names.summarizeSession(session),
		BaseVersion:      document.Event.ContentVersion,
		DayOptions: []option{
			newOption(document.Event.StartDate, "Day 1", fields.Date), newOption(document.Event.EndDate, "Day 2", fields.Date),
		},
		SpeakerOptions: listSpeakerOptions(document.Speakers, fields.SpeakerIDs),
	}
	for _, hall := range document.Halls {
		form.HallOptions = append(form.HallOptions, newOption(hall.ID, hall.Name, fields.HallID))
	}
	return form
}

// listSpeakerOptions lists the selected speakers first and in their order, which the browser preserves when it submits
// the form. The others follow by name.
func listSpeakerOptions(speakers []content.Speaker, selectedIDs []string) []option {
	var selected, others []option
	for _, speaker := range speakers {
		if speakerOption := newOption(speaker.ID, speaker.FullName, selectedIDs...); speakerOption.IsSelected {
			selected = append(selected, speakerOption)
		} else {
			others = append(others, speakerOption)
		}
	}
	slices.SortFunc(selected, func(a, b option) int {
		return slices.Index(selectedIDs, a.Value) - slices.Index(selectedIDs, b.Value)
	})
	slices.SortStableFunc(others, func(a, b option) int { return compareNames(a.Label, b.Label) })
	return append(selected, others...)
}

func compareNames(a, b string) int {
	return strings.Compare(normalize.PersonNameKey(a), normalize.PersonNameKey(b))
}

func readSessionEdit(c *fiber.Ctx) (contentedit.SessionEdit, error) {
	baseVersion, err := parseVersion(c.FormValue("baseVersion"))
	return contentedit.SessionEdit{SessionID: c.Query("id"), BaseVersion: baseVersion, PublishedBy: getSignIn(c).Email}, err
}

func readSessionFields(c *fiber.Ctx) contentedit.SessionFields {
	return contentedit.SessionFields{
		Schedule: contentedit.Schedule{Date: c.FormValue("date"), Start: c.FormValue("startsAt"), End: c.FormValue("endsAt")},
		Title:    c.FormValue("title"), HallID: c.FormValue("hallId"), Room: c.FormValue("room"),
		SpeakerIDs: readFormValues[string](c, "speakerIds"),
	}
}

func mergeSessionFields(base content.Session, submitted contentedit.SessionFields, latest content.Session) contentedit.SessionFields {
	original, current := contentedit.GetSessionFields(base), contentedit.GetSessionFields(latest)
	return contentedit.SessionFields{
		Schedule:   mergeField(original.Schedule, submitted.Schedule, current.Schedule),
		Title:      mergeField(original.Title, submitted.Title, current.Title),
		HallID:     mergeField(original.HallID, submitted.HallID, current.HallID),
		Room:       mergeField(original.Room, submitted.Room, current.Room),
		SpeakerIDs: mergeField(original.SpeakerIDs, submitted.SpeakerIDs, current.SpeakerIDs),
	}
}
