package console

import (
	"embed"
	"fmt"
	"html/template"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/apperror"
	"congressagenda/internal/auth"
	"congressagenda/internal/consolestore"
	"congressagenda/internal/httpapi"
)

// The entries of the main navigation.
const (
	sectionProgramme     = "programme"
	sectionRegistrations = "registrations"
	sectionCheckIn       = "check-in"
)

//go:embed templates
var templateFiles embed.FS

var errorPage = parsePage("error", "")

// page is one file of templates/pages with the layout and the partials.
type page struct {
	templates *template.Template
	section   string
}

func parsePage(name, section string) page {
	templates := template.New(name).Funcs(templateFunctions)
	return page{section: section, templates: template.Must(templates.ParseFS(templateFiles,
		"templates/layout.html", "templates/partials/*.html", "templates/pages/"+name+".html"))}
}

func (p page) executeTemplate(templateName string, data any) (string, error) {
	var output strings.Builder
	if err := p.templates.ExecuteTemplate(&output, templateName, data); err != nil {
		return "", fmt.Errorf("execute template %s of page %s: %w", templateName, p.templates.Name(), err)
	}
	return output.String(), nil
}

// view is the data of the layout.
type view struct {
	// Data is the page's own data.
	Data    any
	Section string
	// StaffEmail and CSRFToken are empty if nobody is signed in.
	StaffEmail  string
	CSRFToken   string
	IsOrganiser bool
	Flash       *consolestore.Flash
	// Error is the reason why the request was refused, or nil.
	Error *apperror.Error
}

// GetFieldError returns the message of the first error detail whose Path is fieldName, or "".
func (v view) GetFieldError(fieldName string) string {
	if v.Error == nil {
		return ""
	}
	index := slices.IndexFunc(v.Error.Details, func(detail apperror.Detail) bool { return detail.Path == fieldName })
	if index < 0 {
		return ""
	}
	return v.Error.Details[index].Message
}

func (h *console) render(c *fiber.Ctx, target page, data any) error {
	current := getSignIn(c)
	if current.flash != nil {
		if err := h.store.SetFlash(c.UserContext(), current.token, nil); err != nil {
			return err
		}
	}
	return sendPage(c, target, view{Data: data, Flash: current.flash})
}

// renderWithError returns err to httpapi, which logs it and sets the status. The response is target with the error.
func renderWithError(c *fiber.Ctx, target page, data any, err error) error {
	setErrorPage(c, target, data)
	return err
}

// enableErrorPage leaves a script's request with the API's JSON errors.
func enableErrorPage(c *fiber.Ctx) error {
	if !c.XHR() {
		setErrorPage(c, errorPage, nil)
	}
	return c.Next()
}

func setErrorPage(c *fiber.Ctx, target page, data any) {
	httpapi.SetErrorRenderer(c, func(publicError *apperror.Error) error {
		return sendPage(c, target, view{Data: data, Error: publicError})
	})
}

func sendPage(c *fiber.Ctx, target page, data view) error {
	data.Section = target.section
	if current := getSignIn(c); current.token != "" {
		data.StaffEmail, data.CSRFToken = current.Email, deriveCSRFToken(current.token)
		data.IsOrganiser = current.Role == auth.RoleOrganiser
	}
	html, err := target.executeTemplate("layout", data)
	if err != nil {
		return err
	}
	return c.Type("html", "utf-8").SendString(html)
}

func redirect(c *fiber.Ctx, location string) error {
	return c.Redirect(location, fiber.StatusSeeOther)
}

// redirectWithFlash reports a completed action on the page at location.
func (h *console) redirectWithFlash(c *fiber.Ctx, location, message string, warnings ...string) error {
	flash := &consolestore.Flash{Message: message, Warnings: warnings}
	if err := h.store.SetFlash(c.UserContext(), getSignIn(c).token, flash); err != nil {
		return err
	}
	return redirect(c, location)
}
