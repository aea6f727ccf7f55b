package registrationlist_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet/registrationlist"
	"congressagenda/internal/spreadsheet/spreadsheettest"
	"congressagenda/internal/spreadsheet/table"
)

const listHeader = "Registration ID|Full name|Email|Status|Products"

var publishedProducts = []content.Product{{Kind: content.ProductKindMasterclass, Title: "Lips, chin and jaw"}}

func parseCSV(lines ...string) (registration.List, error) {
	return registrationlist.Parse(table.File{Data: []byte("sep=|\n" + strings.Join(lines, "\n"))}, publishedProducts)
}

func parseValidCSV(t *testing.T, lines ...string) registration.List {
	t.Helper()
	list, err := parseCSV(lines...)
	require.NoError(t, err)
	return list
}

func TestHeaderSynonyms(t *testing.T) {
	list := parseValidCSV(t, "Order code|Attendee name|Attendee email|Ticket type|Status|Badge code",
		"A1|Mona Ragab| MONA@example.com|Congress|Paid|007")

	assert.Equal(t, []registration.Record{{Row: 2, RegistrationID: "A1", Fields: registration.Fields{
		FullName: "Mona Ragab", Email: "mona@example.com", Products: registration.Products{content.ProductKindCongress},
		Status: registration.StatusConfirmed, BadgeCode: "007",
	}}}, list.Records)
	assert.Equal(t, "Order code", list.ColumnNames[registration.FieldRegistrationID])
}

func TestNameColumns(t *testing.T) {
	for header, cells := range map[string]string{
		"First name|Last name": "Mona|Ragab",
		"Name|Surname":         "Mona|Ragab",
		"Full name|Last name":  "Mona Ragab|Ragab",
	} {
		list := parseValidCSV(t, "Registration ID|E-mail|Status|"+header, "A1||paid|"+cells)
		assert.Equal(t, "Mona Ragab", list.Records[0].FullName, header)
	}
}

func TestMissingColumnRefusesTheFile(t *testing.T) {
	_, err := parseCSV("Registration ID|First name|Email|Status")
	assert.Equal(t, []string{"Registrations:1:Full name"}, spreadsheettest.FormatLocations(spreadsheettest.GetDetails(t, err)))
}

func TestStatusWords(t *testing.T) {
	for expected, words := range map[registration.Status][]string{
		registration.StatusConfirmed:      {"Paid", "confirmed", "COMPLETED", "attending"},
		registration.StatusPendingPayment: {"pending", "Unpaid", "Pending payment", "pending_payment", "on-hold"},
		registration.StatusCancelled:      {"cancelled", "Canceled", "refunded", "expired", "Not  attending"},
		"Partly paid":                     {"Partly paid"},
	} {
		for _, word := range words {
			assert.Equal(t, expected, parseValidCSV(t, listHeader, "A1|Mona||"+word).Records[0].Status, word)
		}
	}
}

func TestProductsCellForms(t *testing.T) {
	for text, expected := range map[string]string{
		"Pre-congress cadaveric course":   "cadaveric_course",
		"Congress (early bird, 2 days)":   "congress",
		"Congress; Advanced master class": "congress,masterclass",
		"congress, cadaveric_course":      "congress,cadaveric_course",
		"Congress + Masterclass":          "congress,masterclass",
		"LIPS, CHIN AND JAW; Congress":    "masterclass,congress",
		"Congress, Gala dinner":           "congress,Gala dinner",
	} {
		list := parseValidCSV(t, listHeader, "A1|Mona||paid|"+text)
		assert.Equal(t, expected, list.Records[0].Products.String(), text)
		assert.Empty(t, list.Warnings, text)
	}
}

func TestUnknownPartOfABundleGetsOneWarning(t *testing.T) {
	list := parseValidCSV(t, listHeader, "A1|Mona||paid|Congress + Gala dinner", "A2|Tarek||paid|Congress + Gala dinner")

	assert.Equal(t, "congress", list.Records[1].Products.String())
	assert.Equal(t, []string{"Registrations:2:Products"}, spreadsheettest.FormatLocations(list.Warnings))
}

func TestRowsWithOneIDNameAndStatusMergeTheirProducts(t *testing.T) {
	list := parseValidCSV(t, listHeader,
		"A1|Dr Mona Ragab||paid|Congress", "A2|Tarek||paid|Congress", "A1|MONA RAGAB|mona@example.com|confirmed|Masterclass")

	require.Len(t, list.Records, 2)
	assert.Equal(t, "congress,masterclass", list.Records[0].Products.String())
	assert.Equal(t, "mona@example.com", list.Records[0].Email)
	assert.Equal(t, "congress", list.Records[1].Products.String())
}

func TestRepeatedIDWithAnotherEmailGetsAWarning(t *testing.T) {
	list := parseValidCSV(t, listHeader, "A1|Mona|mona@example.com|paid|Congress", "A1|Mona|clinic@example.com|paid|Masterclass")

	assert.Equal(t, "mona@example.com", list.Records[0].Email)
	assert.Equal(t, []string{"Registrations:3:Email"}, spreadsheettest.FormatLocations(list.Warnings))
}

func TestRepeatedIDWithAnotherNameOrStatusIsAnError(t *testing.T) {
	list := parseValidCSV(t, listHeader, "A1|Mona||paid|Congress", "A1|Tarek||paid|Congress", "A1|Mona||refunded|Masterclass")

	assert.Equal(t, []string{"Registrations:3:Registration ID", "Registrations:4:Registration ID"},
		spreadsheettest.FormatLocations(list.RowErrors))
}

func TestIDInScientificNotationIsAnError(t *testing.T) {
	list := parseValidCSV(t, listHeader, "1.2E+15|Mona||paid|Congress")

	assert.Empty(t, list.Records)
	require.Len(t, list.RowErrors, 1)
	assert.Contains(t, list.RowErrors[0].Message, "Format the column as Text")
}

func TestSurnameThatIsASubstringOfTheFirstNameIsKept(t *testing.T) {
	for cells, expected := range map[string]string{"Khalid|Ali": "Khalid Ali", "Dalia Ali|Ali": "Dalia Ali", "Dalia|": "Dalia"} {
		list := parseValidCSV(t, "ID|Email|Status|Name|Surname", "A1||paid|"+cells)
		assert.Equal(t, expected, list.Records[0].FullName, cells)
	}
}

func TestFullNameColumnIsNotExtendedByTheLastName(t *testing.T) {
	list := parseValidCSV(t, "ID|Email|Status|Full name|Last name", "A1||paid|Mona El Sayed|Elsayed")
	assert.Equal(t, "Mona El Sayed", list.Records[0].FullName)
}

func TestAttendeeEmailTakesPrecedenceUnlessBlank(t *testing.T) {
	list := parseValidCSV(t, "ID|Name|Status|E-mail|Attendee email",
		"A1|Mona|paid|clinic@example.com|mona@example.com", "A2|Tarek|paid|tarek@example.com|")

	assert.Equal(t, "mona@example.com", list.Records[0].Email)
	assert.Equal(t, "tarek@example.com", list.Records[1].Email)
}

func TestPaymentStatusSubstitutesForStatus(t *testing.T) {
	list := parseValidCSV(t, "ID|Name|Email|Payment status", "A1|Mona||Paid")

	assert.Equal(t, registration.StatusConfirmed, list.Records[0].Status)
	assert.Equal(t, "Payment status", list.ColumnNames[registration.FieldStatus])
	assert.Empty(t, list.Warnings)
}

func TestConflictingStatusColumnsGiveTheWorseStatusAndAWarning(t *testing.T) {
	for cells, expected := range map[string]registration.Status{
		"Confirmed|Unpaid": registration.StatusPendingPayment,
		"Cancelled|Paid":   registration.StatusCancelled,
	} {
		list := parseValidCSV(t, "ID|Name|Email|Order status|Payment status", "A1|Mona||"+cells)
		assert.Equal(t, expected, list.Records[0].Status, cells)
		assert.Equal(t, []string{"Registrations:2:Payment status"}, spreadsheettest.FormatLocations(list.Warnings), cells)
	}
}

func TestPreCongressAndPostCongressAreNotTheCongress(t *testing.T) {
	for text, expected := range map[string]string{
		"Masterclass / post-congress":        "masterclass",
		"Cadaveric course, pre-congress day": "cadaveric_course,pre-congress day",
		"Pre-congress course":                "Pre-congress course",
		"Congress with pre-congress welcome": "congress",
		"pre_congress_course":                "pre_congress_course",
		"Pre-congress masterclass":           "masterclass",
	} {
		assert.Equal(t, expected, parseValidCSV(t, listHeader, "A1|Mona||paid|"+text).Records[0].Products.String(), text)
	}
}

func TestProductWordsAreTriedInOrder(t *testing.T) {
	for text, expected := range map[string]string{
		"Congress cadaveric masterclass": "cadaveric_course",
		"Congress masterclass":           "masterclass",
	} {
		assert.Equal(t, expected, parseValidCSV(t, listHeader, "A1|Mona||paid|"+text).Records[0].Products.String(), text)
	}
}

func TestPublishedTitleWithPreCongressIsRecognised(t *testing.T) {
	products := []content.Product{{Kind: content.ProductKindCadavericCourse, Title: "Pre-congress course"}}

	list, err := registrationlist.Parse(table.File{Data: []byte("ID,Name,Email,Status,Products\nA1,Mona,,paid,Pre-congress course")}, products)

	require.NoError(t, err)
	assert.Equal(t, "cadaveric_course", list.Records[0].Products.String())
}
