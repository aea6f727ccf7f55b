package console

import (
	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/content"
	"congressagenda/internal/registration"
)

var defaultRegistrationFields = registration.Fields{
	Category: registration.DefaultCategory,
	Products: registration.Products{content.ProductKindCongress},
	Status:   registration.StatusConfirmed,
}

type registrationForm struct {
	registration.Fields
	// RegistrationID is the ID that was typed for a new registration.
	RegistrationID string
	// Stored is nil for a new registration.
	Stored *registration.Registration
	// Original holds the values with which the form of a stored registration was first opened.
	Original registration.Fields
}

// ListProductOptions returns a checkbox for each product.
func (f registrationForm) ListProductOptions() []option {
	options := make([]option, len(content.ProductKinds))
	for index, kind := range content.ProductKinds {
		options[index] = newOption(kind, productLabels[kind], f.Products...)
	}
	return options
}

// ListStatusOptions returns a radio button for each status.
func (f registrationForm) ListStatusOptions() []option {
	options := make([]option, len(registration.Statuses))
	for index, status := range registration.Statuses {
		options[index] = newOption(status, statusTags[status].Label, f.Status)
	}
	return options
}

// readRegistrationFields reads the fields whose names start with prefix. The form has no badge code.
func readRegistrationFields(c *fiber.Ctx, prefix string) registration.Fields {
	return registration.Fields{
		FullName: c.FormValue(prefix + "fullName"),
		Email:    c.FormValue(prefix + "email"),
		Category: c.FormValue(prefix + "category"),
		Products: readFormValues[content.ProductKind](c, prefix+"products"),
		Status:   registration.Status(c.FormValue(prefix + "status")),
	}
}
