package registrationlist_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet/registrationlist"
	"congressagenda/internal/spreadsheet/spreadsheettest"
	"congressagenda/internal/spreadsheet/table"
)

var exportedRegistration = registration.Registration{
	RegistrationID: "007",
	Fields: registration.Fields{
		FullName: "=Mona Ragab", Email: "mona@example.com", Category: "Physician", Status: registration.StatusPendingPayment,
		Products:  registration.Products{content.ProductKindCongress, content.ProductKindCadavericCourse},
		BadgeCode: "012345678901234567890123",
	},
	Attendance: []registration.Attendance{{Day: 2, CheckedInAt: contenttest.GetEventTime(2, 8, 42)}},
}

func TestExportHasLocalCheckInTimesAndNoBadgeCodes(t *testing.T) {
	data, err := registrationlist.Export([]registration.Registration{exportedRegistration}, false)

	require.NoError(t, err)
	assert.Equal(t, [][]string{
		{"Registration ID", "Full name", "Email", "Category", "Products", "Status", "Day 1 check-in", "Day 2 check-in"},
		{"007", "=Mona Ragab", "mona@example.com", "Physician", "Congress; Cadaveric course", "Pending payment", "", "2026-12-05 08:42"},
	}, spreadsheettest.ReadRows(t, data, "Registrations"))
}

func TestExportWithBadgeCodesParsesToTheSameFields(t *testing.T) {
	data, err := registrationlist.Export([]registration.Registration{exportedRegistration}, true)
	require.NoError(t, err)

	list, err := registrationlist.Parse(table.File{Data: data}, nil)

	require.NoError(t, err)
	assert.Equal(t, []registration.Record{{Row: 2, RegistrationID: "007", Fields: exportedRegistration.Fields}}, list.Records)
}
