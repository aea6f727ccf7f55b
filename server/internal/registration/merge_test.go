package registration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"congressagenda/internal/testsupport"
)

// drawFields draws from few values, so that sequences often repeat one.
func drawFields(t *rapid.T) Fields {
	return Fields{
		FullName:  rapid.SampledFrom([]string{"Nadia", "Omar", "Mona"}).Draw(t, "fullName"),
		Email:     rapid.SampledFrom([]string{"", "a@example.com", "b@example.com"}).Draw(t, "email"),
		Category:  rapid.SampledFrom([]string{"Physician", "Nurse"}).Draw(t, "category"),
		Products:  drawProducts(t),
		Status:    rapid.SampledFrom(Statuses).Draw(t, "status"),
		BadgeCode: rapid.SampledFrom([]string{"A", "B", "C", "D"}).Draw(t, "badgeCode"),
	}
}

func listValues(fields Fields) []string {
	return []string{fields.FullName, fields.Email, fields.Category, fields.Products.String(), string(fields.Status), fields.BadgeCode}
}

func TestEachFieldHasValueOfLatestCorrectionOrSourceChange(t *testing.T) {
	service := &Service{}
	testsupport.CheckProperty(t, func(t *rapid.T) {
		stored := service.applyRecord(nil, Record{RegistrationID: "R-1", Fields: drawFields(t)})
		expected, lastSourceValues := listValues(stored.Fields), listValues(stored.Fields)

		t.Repeat(map[string]func(*rapid.T){
			"correct": func(t *rapid.T) {
				fields := drawFields(t)
				stored, expected = applyCorrection(stored, fields), listValues(fields)
			},
			"import": func(t *rapid.T) {
				fields := drawFields(t)
				stored = service.applyRecord(stored, Record{RegistrationID: "R-1", Fields: fields})
				for index, value := range listValues(fields) {
					if value != lastSourceValues[index] {
						expected[index], lastSourceValues[index] = value, value
					}
				}
			},
			"": func(t *rapid.T) { require.Equal(t, expected, listValues(stored.Fields)) },
		})
	})
}

func TestListWithoutOptionalColumnsDoesNotMakeStaleListCurrent(t *testing.T) {
	service := &Service{}
	testsupport.CheckProperty(t, func(t *rapid.T) {
		stale := Record{RegistrationID: "R-1", Fields: drawFields(t)}
		partial := stale
		partial.Category, partial.Products, partial.BadgeCode = "", nil, ""
		corrected := applyCorrection(service.applyRecord(nil, stale), drawFields(t))

		actual := service.applyRecord(service.applyRecord(corrected, partial), stale)

		assert.Equal(t, corrected, actual)
	})
}
