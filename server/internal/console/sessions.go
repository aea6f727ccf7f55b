package console

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"slices"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/content"
	"congressagenda/internal/contentedit"
)

var (
	sessionsPage    = parsePage("sessions", sectionProgramme)
	sessionFormPage = parsePage("session_form", sectionProgramme)
)

type sessionRow struct {
	content.Session
	HallName     string
	SpeakerNames string
}

type sessionDay struct {
	Number int
	Date   string
	Rows   []sessionRow
}

func (h *console) showSessions(c *fiber.Ctx) error {
	document, err := h.Content.LoadLatest(c.UserContext())
	if err != nil {
		return err
	}
	if len(document.Sessions) == 0 {
		return h.render(c, sessionsPage, nil)
	}
	names := newDescriber(document)
	days := []sessionDay{{Number: 1, Date: document.Event.StartDate}, {Number: 2, Date: document.Event.EndDate}}
	slices.SortStableFunc(document.Sessions, func(a, b content.Session) int { return a.StartsAt.Compare(b.StartsAt) })
	for _, session := range document.Sessions {
		day := &days[session.Day-1]
		day.Rows = append(day.Rows, sessionRow{session, names.getHallName(session), names.joinSpeakerNames(session)})
	}
	return h.render(c, sessionsPage, days)
}

func (h *console) showSessionForm(c *fiber.Ctx) error {
	document, session, err := h.loadLatestSession(c.UserContext(), c.Query("id"))
	if err != nil {
		return err
	}
	return h.render(c, sessionFormPage, newSessionForm(document, session, contentedit.GetSessionFields(session)))
}

func (h *console) updateSession(c *fiber.Ctx) error {
	edit, err := readSessionEdit(c)
	if err != nil {
		return err
	}
	fields := readSessionFields(c)
	report, err := h.editor.UpdateSession(c.UserContext(), edit, fields)
	if err != nil {
		return h.refuseSessionForm(c, edit, fields, err)
	}
	if len(report.Changes) == 0 {
		return h.redirectWithFlash(c, sessionsPath, "Nothing was changed, so nothing was published.")
	}
	message := fmt.Sprintf("Published. Attendees now see the change to “%s”.", report.Changes[0].Label)
	return h.redirectWithFlash(c, sessionsPath, message, listMessages(report.Warnings)...)
}

// refuseSessionForm shows the form again with the submitted values. After a conflict, the fields that the user did not
// edit take the latest values, so that submitting again keeps the other publish's changes to them.
func (h *console) refuseSessionForm(c *fiber.Ctx, edit contentedit.SessionEdit, fields contentedit.SessionFields, cause error) error {
	base, err := h.Content.GetVersion(c.UserContext(), edit.BaseVersion)
	if err != nil {
		return err
	}
	index, err := contentedit.FindSession(base, edit.SessionID)
	if err != nil {
		return err
	}
	if !errors.Is(cause, contentedit.ErrSessionChanged) {
		return renderWithError(c, sessionFormPage, newSessionForm(base, base.Sessions[index], fields), cause)
	}
	latest, session, err := h.loadLatestSession(c.UserContext(), edit.SessionID)
	if err != nil {
		return err
	}
	form := newSessionForm(latest, session, mergeSessionFields(base.Sessions[index], fields, session))
	form.HasConflict = true
	return renderWithError(c, sessionFormPage, form, cause)
}

func (h *console) confirmSessionRemoval(c *fiber.Ctx) error {
	document, session, err := h.loadLatestSession(c.UserContext(), c.Query("id"))
	if err != nil {
		return err
	}
	query := "?id=" + url.QueryEscape(session.ID)
	return h.render(c, confirmationPage, confirmation{
		Title:       "Remove this session?",
		Explanation: "It leaves the app at once, and attendees lose their star on it. Restoring a version from History brings both back.",
		Items:       []string{session.Title + " (" + newDescriber(document).summarizeSession(session) + ")"},
		ActionURL:   fmt.Sprintf("%s/remove%s&baseVersion=%d", sessionsPath, query, document.Event.ContentVersion),
		ActionLabel: "Remove session",
		CancelURL:   sessionsPath + "/edit" + query,
	})
}

func (h *console) removeSession(c *fiber.Ctx) error {
	edit, err := readSessionEdit(c)
	if err != nil {
		return err
	}
	if err := h.editor.RemoveSession(c.UserContext(), edit); err != nil {
		return err
	}
	return h.redirectWithFlash(c, sessionsPath, "Published. The session has been removed.")
}

func (h *console) loadLatestSession(ctx context.Context, sessionID string) (content.Document, content.Session, error) {
	document, err := h.Content.LoadLatest(ctx)
	if err != nil {
		return content.Document{}, content.Session{}, err
	}
	index, err := contentedit.FindSession(document, sessionID)
	if err != nil {
		return content.Document{}, content.Session{}, err
	}
	return document, document.Sessions[index], nil
}
