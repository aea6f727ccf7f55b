package console

import (
	"reflect"
	"slices"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/content"
)

var confirmationPage = parsePage("confirmation", "")

// option is one radio button, checkbox or entry of a select.
type option struct {
	Value      string
	Label      string
	IsSelected bool
}

// confirmation is the data of confirmationPage, which asks before a destructive POST to ActionURL.
type confirmation struct {
	Title       string
	Explanation string
	Items       []string
	ActionURL   string
	ActionLabel string
	CancelURL   string
}

func newOption[T ~string](value T, label string, selectedValues ...T) option {
	return option{Value: string(value), Label: label, IsSelected: slices.Contains(selectedValues, value)}
}

// readFormValues returns the values of a repeated field of a URL-encoded form.
func readFormValues[T ~string](c *fiber.Ctx, name string) []T {
	values := []T{}
	for _, value := range c.Context().PostArgs().PeekMulti(name) {
		values = append(values, T(value))
	}
	return values
}

func parseVersion(text string) (int64, error) {
	version, err := strconv.ParseInt(text, 10, 64)
	if err != nil {
		return 0, content.ErrVersionNotFound
	}
	return version, nil
}

// mergeField is a three-way merge of one form field: submitted if the user edited original, and otherwise current.
func mergeField[T any](original, submitted, current T) T {
	if reflect.DeepEqual(original, submitted) {
		return current
	}
	return submitted
}

func (h *console) newDiscardHandler(nextPath string) fiber.Handler {
	return func(c *fiber.Ctx) error {
		if err := h.store.DeletePreview(c.UserContext(), c.Params("previewId")); err != nil {
			return err
		}
		return h.redirectWithFlash(c, nextPath, "Discarded. Nothing was changed.")
	}
}
