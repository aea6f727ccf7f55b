package content

import (
	"bytes"
	"encoding/json"
	"math"
	"reflect"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"congressagenda/internal/apperror"
)

// maxListLength exceeds the number of records that fit in MaxDocumentSize.
const maxListLength = 50_000

var byteOrderMark = []byte("\uFEFF")

// Decode parses a JSON document. Unlike json.Unmarshal it reports every mistyped value with its path: the
// error is then ErrInvalid and includes the validation errors of the other values.
func Decode(encoded []byte) (Document, error) {
	var root map[string]any
	err := json.Unmarshal(bytes.TrimPrefix(encoded, byteOrderMark), &root)
	if err != nil || root == nil || !utf8.Valid(encoded) {
		return Document{}, ErrMalformed.WithCause(err)
	}

	var document Document
	var d decoder
	d.decodeObject(root, reflect.ValueOf(&document).Elem(), "")
	if d.isTooLarge {
		return Document{}, ErrTooLarge
	}
	if d.IsEmpty() {
		return document, nil
	}

	typeErrors := d.Details()
	for _, detail := range findErrors(Normalize(document)) {
		isReported := slices.ContainsFunc(typeErrors, func(typeError apperror.Detail) bool {
			return detail.Path == typeError.Path || strings.HasPrefix(detail.Path, typeError.Path+".")
		})
		if !isReported {
			d.Add(detail)
		}
	}
	return Document{}, ErrInvalid.WithDetails(d.Details()...)
}

// decoder copies generic JSON values into a Document. It treats null as absent and ignores unknown fields.
type decoder struct {
	apperror.Collector
	isTooLarge bool
}

func (d *decoder) decodeObject(object map[string]any, target reflect.Value, path string) {
	for _, field := range getInputFields(target.Type()) {
		fieldPath, fieldTarget := formatFieldPath(path, field.jsonName), target.Field(field.index)
		if value := object[field.jsonName]; value != nil {
			d.decodeValue(value, fieldTarget, fieldPath)
		} else if field.isRequired {
			d.Addf(fieldPath, "The field %s is missing.", field.jsonName)
		}
	}
}

func (d *decoder) decodeValue(value any, target reflect.Value, path string) {
	switch {
	case target.Type() == timeType:
		text, _ := value.(string)
		instant, err := time.Parse(time.RFC3339, text)
		d.checkType(err == nil, path, "a date and time with an offset, such as 2026-12-04T09:00:00+02:00")
		target.Set(reflect.ValueOf(instant))
	case target.Kind() == reflect.Struct:
		if object, ok := value.(map[string]any); d.checkType(ok, path, "an object") {
			d.decodeObject(object, target, path)
		}
	case target.Kind() == reflect.Slice:
		if list, ok := value.([]any); d.checkType(ok, path, "a list") {
			d.decodeList(list, target, path)
		}
	case target.Kind() == reflect.String:
		if text, ok := value.(string); d.checkType(ok, path, "text") {
			target.SetString(text)
		}
	case target.CanFloat():
		if number, ok := value.(float64); d.checkType(ok, path, "a number") {
			target.SetFloat(number)
		}
	case target.CanInt():
		number, ok := value.(float64)
		if d.checkType(ok && number == math.Trunc(number) && math.Abs(number) <= math.MaxInt32, path, "a whole number") {
			target.SetInt(int64(number))
		}
	}
}

func (d *decoder) decodeList(list []any, target reflect.Value, path string) {
	if len(list) > maxListLength {
		d.isTooLarge = true
		return
	}
	target.Set(reflect.MakeSlice(target.Type(), len(list), len(list)))
	for index, value := range list {
		d.decodeValue(value, target.Index(index), formatIndexPath(path, index))
	}
}

func (d *decoder) checkType(isValid bool, path, expectedType string) bool {
	if !isValid {
		d.Addf(path, "The value must be %s.", expectedType)
	}
	return isValid
}
