package console

import (
	"reflect"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
)

func TestEveryComparedFieldHasALabel(t *testing.T) {
	for key, record := range content.MapRecords(contenttest.NewDocument()) {
		for field := range reflect.TypeOf(record).Fields() {
			jsonName, _, _ := strings.Cut(field.Tag.Get("json"), ",")
			if jsonName != "id" && field.Tag.Get("input") != "derived" {
				assert.NotEmpty(t, fieldLabels[jsonName], "%s.%s", key.Entity, jsonName)
			}
		}
	}
}
