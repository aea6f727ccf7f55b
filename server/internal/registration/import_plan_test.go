package registration

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"congressagenda/internal/testsupport"
)

func TestNoSequenceOfImportsGivesBadgeCodeToTwoPeople(t *testing.T) {
	service := &Service{}
	testsupport.CheckProperty(t, func(t *rapid.T) {
		var storedRows []*row
		for range 4 {
			var list List
			for index, id := range rapid.SliceOfN(rapid.IntRange(1, 6), 1, 6).Draw(t, "ids") {
				list.Records = append(list.Records, Record{Row: index + 2, RegistrationID: fmt.Sprint(id), Fields: drawFields(t)})
			}

			plan := service.planImport(list, storedRows)

			storedRows = nil
			personKeysByCode := map[string]string{}
			for _, entry := range plan.entries {
				if final := entry.getFinalRow(); final != nil {
					if personKey, exists := personKeysByCode[final.BadgeCode]; exists {
						require.Equal(t, personKey, final.PersonKey, "badge code %s", final.BadgeCode)
					}
					personKeysByCode[final.BadgeCode] = final.PersonKey
					storedRows = append(storedRows, final)
				}
			}
		}
	})
}
