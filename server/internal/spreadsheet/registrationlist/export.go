package registrationlist

import (
	"fmt"
	"strings"

	"congressagenda/internal/content"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet/table"
)

var eventDays = []int{1, 2}

var productLabels = map[content.ProductKind]string{
	content.ProductKindCongress:        "Congress",
	content.ProductKindCadavericCourse: "Cadaveric course",
	content.ProductKindMasterclass:     "Masterclass",
}

// Export returns a workbook of registrations with each day's check-in time in the event's time zone.
func Export(registrations []registration.Registration, includeBadgeCodes bool) ([]byte, error) {
	var extraColumns []table.Column
	for _, day := range eventDays {
		extraColumns = append(extraColumns,
			table.Column{Name: fmt.Sprintf("Day %d check-in", day), Width: 18, Format: table.FormatDateTime})
	}
	if includeBadgeCodes {
		extraColumns = append(extraColumns, badgeCodeColumn)
	}
	schema := newSchema(extraColumns...)

	sheet := table.NewSheet(schema, registrations, func(item registration.Registration) []any {
		record := []any{
			item.RegistrationID, item.FullName, item.Email, item.Category, formatProducts(item.Products),
			schema.FindChoice(columnStatus, string(item.Status)),
		}
		for _, day := range eventDays {
			var value any
			if checkedInAt, hasAttended := item.GetCheckInTime(day); hasAttended {
				value = checkedInAt
			}
			record = append(record, value)
		}
		if includeBadgeCodes {
			record = append(record, item.BadgeCode)
		}
		return record
	})
	return table.WriteWorkbook([]table.Sheet{sheet})
}

func formatProducts(products registration.Products) string {
	labels := make([]string, len(products))
	for index, kind := range products {
		labels[index] = productLabels[kind]
	}
	return strings.Join(labels, "; ")
}
