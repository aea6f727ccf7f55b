package programme_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
)

const newID = "new"

func listSessionIDs(document content.Document) []string {
	ids := make([]string, len(document.Sessions))
	for index, session := range document.Sessions {
		ids[index] = session.ID
	}
	return ids
}

func TestSessionMatchingRules(t *testing.T) {
	published := importSessionsCSV(t, contenttest.NewDocument(),
		"Day 1|09:00|09:30|Hall A|Lips|Lucía Díaz||lips",
		"Day 1|09:30|09:40|Hall A|Discussion|||first",
		"Day 1|10:30|10:40|Hall A|Discussion|||second",
		"Day 1|11:00|11:20|Hall B|Case|Lucía Díaz||case-diaz",
		"Day 1|11:20|11:40|Hall B|Case|Ahmed Mansour||case-mansour",
		"Day 2|09:00|10:00|Hall B|Hands-on|||room-1|Room 1",
		"Day 2|09:00|10:00|Hall B|Hands-on|||room-2|Room 2",
	)
	isPublished := map[string]bool{}
	for _, id := range listSessionIDs(published) {
		isPublished[id] = true
	}

	for name, scenario := range map[string]struct{ lines, expectedIDs []string }{
		"same slot in another spelling": {[]string{"4 Dec|10.30|11:00|hall a| DISCUSSION"}, []string{"second"}},
		"same slot in two rooms": {
			[]string{"Day 2|09:00|10:00|Hall B|Hands-on||||Room 2"}, []string{"room-2"},
		},
		"delayed repeats in time order": {
			[]string{"Day 1|10:45|10:55|Hall A|Discussion", "Day 1|09:45|09:55|Hall A|Discussion"}, []string{"second", "first"},
		},
		"delayed repeat after a deleted one": {
			[]string{"Day 1|11:05|11:25|Hall B|Case|Ahmed Mansour"}, []string{"case-mansour"},
		},
		"unique title on another day":   {[]string{"Day 2|15:00|15:30|Hall B|Lips"}, []string{"lips"}},
		"repeated title on another day": {[]string{"Day 2|15:00|15:30|Hall B|Discussion"}, []string{newID}},
		"corrected title":               {[]string{"Day 1|09:00|09:30|Hall A|Lip filler|Ahmed Mansour; Lucía Díaz"}, []string{"lips"}},
		"another talk in the same slot": {[]string{"Day 1|09:00|09:30|Hall A|Chin|Ahmed Mansour"}, []string{newID}},
		"explicit ID before any rule": {
			[]string{"Day 1|09:00|09:30|Hall A|Lips", "Day 2|12:00|12:30|Hall B|Renamed|||lips"}, []string{newID, "lips"},
		},
		"explicit ID on an All halls row": {
			[]string{"Day 1|11:00|11:20|All halls|Plenary|||case-diaz"}, []string{newID, "case-diaz"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			actualIDs := listSessionIDs(importSessionsCSV(t, published, scenario.lines...))
			for index, id := range actualIDs {
				if !isPublished[id] {
					actualIDs[index] = newID
				}
			}
			assert.Equal(t, scenario.expectedIDs, actualIDs)
		})
	}
}

func TestDeletedRowComesBackWithItsID(t *testing.T) {
	lines := []string{"Day 1|09:00|09:30|Hall A|Lips", "Day 1|10:00|10:30|Hall A|حقن الشفاه"}
	original := importSessionsCSV(t, contenttest.NewDocument(), lines...)
	emptied := importSessionsCSV(t, original)

	assert.Equal(t, listSessionIDs(original), listSessionIDs(importSessionsCSV(t, emptied, lines...)))
}

func TestNewRowInTheFormerSlotOfAMovedSessionGetsAnotherID(t *testing.T) {
	const originalLine, movedLine = "Day 1|09:00|09:30|Hall A|Lips", "Day 2|09:00|09:30|Hall A|Lips"
	original := importSessionsCSV(t, contenttest.NewDocument(), originalLine)
	moved := importSessionsCSV(t, original, movedLine)

	originalID := original.Sessions[0].ID
	assert.Equal(t, []string{originalID + "-2", originalID}, listSessionIDs(importSessionsCSV(t, moved, originalLine, movedLine)))
}
