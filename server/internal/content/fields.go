package content

import (
	"fmt"
	"reflect"
	"strings"
	"sync"
	"time"
)

var timeType = reflect.TypeFor[time.Time]()

// inputField describes a struct field that the publisher supplies, that is, one that is not derived.
type inputField struct {
	index      int
	jsonName   string
	isRequired bool
}

var inputFieldsByType sync.Map

func getInputFields(structType reflect.Type) []inputField {
	if cached, ok := inputFieldsByType.Load(structType); ok {
		return cached.([]inputField)
	}
	var fields []inputField
	for field := range structType.Fields() {
		if input := field.Tag.Get("input"); input != "derived" {
			jsonName, _, _ := strings.Cut(field.Tag.Get("json"), ",")
			fields = append(fields, inputField{index: field.Index[0], jsonName: jsonName, isRequired: input == "required"})
		}
	}
	inputFieldsByType.Store(structType, fields)
	return fields
}

// visitStrings calls visit with the path and the value of each input string that value contains.
func visitStrings(value reflect.Value, path string, visit func(path string, text reflect.Value)) {
	switch {
	case value.Kind() == reflect.String:
		visit(path, value)
	case value.Kind() == reflect.Slice:
		for index := range value.Len() {
			visitStrings(value.Index(index), formatIndexPath(path, index), visit)
		}
	case value.Kind() == reflect.Struct && value.Type() != timeType:
		for _, field := range getInputFields(value.Type()) {
			visitStrings(value.Field(field.index), formatFieldPath(path, field.jsonName), visit)
		}
	}
}

func formatIndexPath(listPath string, index int) string {
	return fmt.Sprintf("%s[%d]", listPath, index)
}

func formatFieldPath(objectPath, jsonName string) string {
	if objectPath == "" {
		return jsonName
	}
	return objectPath + "." + jsonName
}
