package console

import (
	"fmt"
	"net/url"
	"time"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/registration"
)

const (
	registrationPageSize = 50
	// maxPageNumber keeps the offset from overflowing.
	maxPageNumber = 100_000
)

var (
	registrationsPage    = parsePage("registrations", sectionRegistrations)
	registrationFormPage = parsePage("registration_form", sectionRegistrations)
	doorListPage         = parsePage("door_list", sectionRegistrations)
)

type registrationList struct {
	registration.SearchResult
	Query                 string
	PageNumber, PageCount int
	// PreviousURL and NextURL are empty on the first and the last page.
	PreviousURL, NextURL string
}

type doorList struct {
	EventName string
	CreatedAt time.Time
	People    []registration.Person
}

func getRegistrationURL(action, registrationID string) string {
	return registrationsPath + "/" + action + "?id=" + url.QueryEscape(registrationID)
}

func (h *console) showRegistrations(c *fiber.Ctx) (err error) {
	list := registrationList{Query: c.Query("query"), PageNumber: min(max(c.QueryInt("page"), 1), maxPageNumber)}
	offset := (list.PageNumber - 1) * registrationPageSize
	if list.SearchResult, err = h.Registrations.Search(c.UserContext(), list.Query, offset, registrationPageSize); err != nil {
		return err
	}
	list.PageCount = (list.TotalCount + registrationPageSize - 1) / registrationPageSize
	getPageURL := func(pageNumber int) string {
		return fmt.Sprintf("%s?query=%s&page=%d", registrationsPath, url.QueryEscape(list.Query), pageNumber)
	}
	if list.PageNumber > max(list.PageCount, 1) {
		return redirect(c, getPageURL(list.PageCount))
	}
	if list.PageNumber > 1 {
		list.PreviousURL = getPageURL(list.PageNumber - 1)
	}
	if list.PageNumber < list.PageCount {
		list.NextURL = getPageURL(list.PageNumber + 1)
	}
	return h.render(c, registrationsPage, list)
}

func (h *console) showNewRegistrationForm(c *fiber.Ctx) error {
	return h.render(c, registrationFormPage, registrationForm{Fields: defaultRegistrationFields})
}

func (h *console) addRegistration(c *fiber.Ctx) error {
	form := registrationForm{RegistrationID: c.FormValue("registrationId"), Fields: readRegistrationFields(c, "")}
	added, err := h.Registrations.Add(c.UserContext(), form.RegistrationID, form.Fields)
	if err != nil {
		return renderWithError(c, registrationFormPage, form, err)
	}
	return h.redirectWithFlash(c, getRegistrationURL("edit", added.RegistrationID), added.FullName+" has been added.")
}

func (h *console) showRegistrationForm(c *fiber.Ctx) error {
	stored, err := h.Registrations.Get(c.UserContext(), c.Query("id"))
	if err != nil {
		return err
	}
	return h.render(c, registrationFormPage, registrationForm{Stored: &stored, Original: stored.Fields, Fields: stored.Fields})
}

// correctRegistration changes only the edited fields, so it keeps a payment that arrived while the form was open.
func (h *console) correctRegistration(c *fiber.Ctx) error {
	stored, err := h.Registrations.Get(c.UserContext(), c.Query("id"))
	if err != nil {
		return err
	}
	form := registrationForm{Stored: &stored, Original: readRegistrationFields(c, "original."), Fields: readRegistrationFields(c, "")}
	if _, err := h.Registrations.Correct(c.UserContext(), stored.RegistrationID, form.Original, form.Fields); err != nil {
		return renderWithError(c, registrationFormPage, form, err)
	}
	return h.redirectWithFlash(c, getRegistrationURL("edit", stored.RegistrationID), "Saved.")
}

func (h *console) resetSignInLimits(c *fiber.Ctx) error {
	stored, err := h.Registrations.Get(c.UserContext(), c.Query("id"))
	if err != nil {
		return err
	}
	if err := h.Auth.ResetLimits(c.UserContext(), stored.Email); err != nil {
		return err
	}
	return h.redirectWithFlash(c, getRegistrationURL("edit", stored.RegistrationID), stored.FullName+" can ask for a new code now.")
}

func (h *console) confirmRegistrationDeletion(c *fiber.Ctx) error {
	stored, err := h.Registrations.Get(c.UserContext(), c.Query("id"))
	if err != nil {
		return err
	}
	return h.render(c, confirmationPage, confirmation{
		Title: "Delete this registration?",
		Explanation: "This cannot be undone. If it is the person’s only registration, their check-in times go too. " +
			"Remove it from your list as well, or the next import adds it again. For a refund, set its status to Cancelled instead.",
		Items:       []string{stored.FullName + " (" + stored.RegistrationID + ")"},
		ActionURL:   getRegistrationURL("delete", stored.RegistrationID),
		ActionLabel: "Delete registration",
		CancelURL:   getRegistrationURL("edit", stored.RegistrationID),
	})
}

func (h *console) deleteRegistration(c *fiber.Ctx) error {
	if err := h.Registrations.Delete(c.UserContext(), c.Query("id")); err != nil {
		return err
	}
	return h.redirectWithFlash(c, registrationsPath, "The registration has been deleted.")
}

func (h *console) showDoorList(c *fiber.Ctx) error {
	people, err := h.Registrations.ListPeople(c.UserContext())
	if err != nil {
		return err
	}
	event, location := h.Registrations.GetEvent()
	return h.render(c, doorListPage, doorList{EventName: event.Name, CreatedAt: h.now().In(location), People: people})
}
