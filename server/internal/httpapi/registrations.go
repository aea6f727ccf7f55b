package httpapi

import (
	"net/url"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/registration"
)

const registrationPageSize = 50

type registrationPage struct {
	Registrations []registration.Registration `json:"registrations"`
	TotalCount    int                         `json:"totalCount"`
	Page          int                         `json:"page"`
	PageSize      int                         `json:"pageSize"`
}

func (a *api) getRegistration(c *fiber.Ctx) error {
	person, err := a.Registrations.GetPersonByEmail(c.UserContext(), c.Locals(attendeeEmailLocal).(string))
	if err != nil {
		return err
	}
	return c.JSON(person)
}

func (a *api) searchRegistrations(c *fiber.Ctx) error {
	pageNumber, err := strconv.ParseInt(c.Query("page", "1"), 10, 32)
	if err != nil || pageNumber < 1 {
		return newParameterError("page", "a positive integer")
	}
	page := int(pageNumber)
	result, err := a.Registrations.Search(c.UserContext(), c.Query("query"), (page-1)*registrationPageSize, registrationPageSize)
	if err != nil {
		return err
	}
	return c.JSON(registrationPage{
		Registrations: result.Registrations, TotalCount: result.TotalCount, Page: page, PageSize: registrationPageSize,
	})
}

func (a *api) putRegistration(c *fiber.Ctx) error {
	registrationID, err := parseRegistrationID(c)
	if err != nil {
		return err
	}
	fields, err := DecodeJSONBody[registration.Fields](c)
	if err != nil {
		return err
	}
	stored, err := a.Registrations.Put(c.UserContext(), registrationID, fields)
	if err != nil {
		return err
	}
	return c.JSON(stored)
}

func (a *api) deleteRegistration(c *fiber.Ctx) error {
	registrationID, err := parseRegistrationID(c)
	if err != nil {
		return err
	}
	if err := a.Registrations.Delete(c.UserContext(), registrationID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

// parseRegistrationID decodes the path parameter, because order numbers contain characters such as # and /.
func parseRegistrationID(c *fiber.Ctx) (string, error) {
	registrationID, err := url.PathUnescape(c.Params("registrationId"))
	if err != nil {
		return "", newParameterError("registrationId", "percent-encoded")
	}
	return registrationID, nil
}
