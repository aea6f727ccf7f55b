package httpapi

import (
	"encoding/json"
	"errors"
	"maps"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/apperror"
)

var errInvalidBody = apperror.New(apperror.KindInvalid, "invalid_request", "The request has a value of the wrong type.")

// DecodeJSONBody decodes a JSON object. Unlike Ctx.BodyParser it accepts no other format and names each mistyped field.
func DecodeJSONBody[T any](c *fiber.Ctx) (T, error) {
	var value T
	// json.Unmarshal would silently replace the characters of a name in another encoding.
	if !utf8.Valid(c.Body()) {
		return value, errMalformed.WithDetails(apperror.Detail{Message: "The body must be encoded as UTF-8."})
	}
	err := json.Unmarshal(c.Body(), &value)
	if err == nil {
		return value, nil
	}
	if details := findTypeErrors[T](c.Body()); len(details) > 0 {
		return value, errInvalidBody.WithDetails(details...)
	}
	return value, errMalformed.WithDetails(apperror.Detail{Message: "The body must be a JSON object."})
}

// findTypeErrors decodes each field of body into a T by itself, because json.Unmarshal returns only the first error.
// It returns nil if body is not a JSON object.
func findTypeErrors[T any](body []byte) []apperror.Detail {
	var valuesByName map[string]json.RawMessage
	if json.Unmarshal(body, &valuesByName) != nil {
		return nil
	}
	var details apperror.Collector
	for _, name := range slices.Sorted(maps.Keys(valuesByName)) {
		field, err := json.Marshal(map[string]json.RawMessage{name: valuesByName[name]})
		if err == nil {
			err = json.Unmarshal(field, new(T))
		}
		if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
			details.Addf(typeError.Field, "%s has a value of the wrong JSON type.", typeError.Field)
		}
	}
	return details.Details()
}

// parseOptionalTimestamp returns the zero time for empty text.
func parseOptionalTimestamp(name, text string) (time.Time, error) {
	if text == "" {
		return time.Time{}, nil
	}
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return time.Time{}, errInvalidBody.WithDetails(apperror.Detail{
			Path: name, Message: name + " must be a date and time with an offset, such as 2026-12-04T08:42:00+02:00.",
		})
	}
	return instant, nil
}
