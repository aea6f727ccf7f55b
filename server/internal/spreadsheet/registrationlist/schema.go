package registrationlist

import (
	"slices"

	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet/table"
)

const sheetName = "Registrations"

// The column headers.
const (
	columnID        = registration.ColumnRegistrationID
	columnFullName  = registration.ColumnFullName
	columnFirstName = "First name"
	columnLastName  = "Last name"
	columnEmail     = registration.ColumnEmail
	columnCategory  = registration.ColumnCategory
	columnProducts  = registration.ColumnProducts
	columnStatus    = registration.ColumnStatus
	columnBadgeCode = registration.ColumnBadgeCode

	columnAttendeeEmail = "Attendee email"
	columnPaymentStatus = "Payment status"
)

// recordColumns are in every export, in this order.
var recordColumns = []table.Column{
	{
		Name: columnID, IsRequired: true, Width: 18,
		Synonyms: []string{"Order code", "Registration number", "Registration no", "Reg ID", "Order ID", "Order number", "ID"},
	},
	{
		Name: columnFullName, IsRequired: true, Width: 32,
		Synonyms:    []string{"Attendee name", "Participant name", "Name"},
		Substitutes: []string{columnFirstName, columnLastName},
	},
	{
		Name: columnEmail, IsRequired: true, Width: 36,
		Synonyms:    []string{"Email address"},
		Substitutes: []string{columnAttendeeEmail},
	},
	{Name: columnCategory, Width: 18, Synonyms: []string{"Attendee category", "Attendee type"}},
	{
		Name: columnProducts, Width: 40, Synonyms: []string{"Product", "Ticket type", "Ticket name", "Ticket"},
		Hint: "Congress, Cadaveric course or Masterclass, with semicolons between them.",
	},
	{
		Name: columnStatus, IsRequired: true, Width: 18,
		Synonyms:    []string{"Order status", "Registration status", "Attendee status"},
		Substitutes: []string{columnPaymentStatus},
		Choices:     []string{"Confirmed", "Pending payment", "Cancelled"},
	},
}

var badgeCodeColumn = table.Column{Name: columnBadgeCode, Width: 30}

var importSchema = newSchema(
	badgeCodeColumn,
	table.Column{Name: columnAttendeeEmail},
	table.Column{Name: columnPaymentStatus},
	table.Column{Name: columnFirstName, Synonyms: []string{"Attendee first name", "Given name", "Forename"}},
	table.Column{Name: columnLastName, Synonyms: []string{"Attendee last name", "Family name", "Surname"}},
)

func newSchema(extraColumns ...table.Column) *table.Schema {
	return &table.Schema{
		Name: sheetName, Synonyms: []string{"Registration", "Attendees"},
		Columns: slices.Concat(recordColumns, extraColumns),
	}
}
