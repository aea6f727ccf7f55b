package httpapi

import (
	"maps"
	"slices"
	"strings"
	"unicode"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/apperror"
)

// The query parameters that control a publish or an import.
const (
	optionDryRun          = "dryRun"
	optionBaseVersion     = "baseVersion"
	optionSkipInvalidRows = "skipInvalidRows"
)

// rejectMisplacedOptions refuses an option that is misspelled or sent as a form field. The handler would ignore it
// and, in the case of dryRun, store the input.
func rejectMisplacedOptions(c *fiber.Ctx) error {
	var details apperror.Collector
	for key := range c.Context().QueryArgs().All() {
		name := string(key)
		if option, isOption := findOption(name); isOption && name != option {
			details.Addf(name, "This query parameter must be spelled %s.", option)
		}
	}
	for _, name := range listFormFieldNames(c) {
		if option, isOption := findOption(name); isOption {
			details.Addf(name, "%s must be a query parameter, not a form field.", option)
		}
	}
	if !details.IsEmpty() {
		return errMalformed.WithDetails(details.Details()...)
	}
	return c.Next()
}

// findOption returns the option that equals name when case and separators are ignored, and whether there is one.
func findOption(name string) (string, bool) {
	letters := strings.Join(strings.FieldsFunc(name, func(character rune) bool { return !unicode.IsLetter(character) }), "")
	for _, option := range []string{optionDryRun, optionBaseVersion, optionSkipInvalidRows} {
		if strings.EqualFold(letters, option) {
			return option, true
		}
	}
	return "", false
}

// listFormFieldNames returns the names of the text fields of a multipart or URL-encoded POST body. A PUT body is
// JSON, even with the form content type that curl sends by default.
func listFormFieldNames(c *fiber.Ctx) []string {
	if c.Method() != fiber.MethodPost {
		return nil
	}
	if form, err := c.MultipartForm(); err == nil {
		return slices.Sorted(maps.Keys(form.Value))
	}
	var names []string
	for key := range c.Context().PostArgs().All() {
		names = append(names, string(key))
	}
	return names
}
