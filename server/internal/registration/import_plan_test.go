package registration

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"congressagenda/internal/testsupport"
)

func TestNoImportAssignsBadgeCodeOfAnotherPerson(t *testing.T) {
	service := &Service{}
	testsupport.CheckProperty(t, func(t *rapid.T) {
		var storedRows []*registrationRow
		for range 4 {
			var list List
			for index, id := range rapid.SliceOfN(rapid.IntRange(1, 6), 1, 6).Draw(t, "ids") {
				list.Records = append(list.Records, Record{Row: index + 2, RegistrationID: fmt.Sprint(id), Fields: drawFields(t)})
			}

			plan := service.planImport(list, storedRows)

			storedRows = nil
			var rowsWithNewCode []*registrationRow
			for _, entry := range plan.entries {
				if final := entry.getFinalRow(); final != nil {
					storedRows = append(storedRows, final)
					if entry.stored == nil || entry.stored.BadgeCode != final.BadgeCode {
						rowsWithNewCode = append(rowsWithNewCode, final)
					}
				}
			}
			for _, assigned := range rowsWithNewCode {
				for _, other := range storedRows {
					if other.BadgeCode == assigned.BadgeCode {
						require.Equal(t, other.PersonKey, assigned.PersonKey, "badge code %s", assigned.BadgeCode)
					}
				}
			}
		}
	})
}
