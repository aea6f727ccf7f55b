package content_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
)

func diffEdit(edit func(*document)) []content.Change {
	return content.Diff(contenttest.NewDocument(), newEditedDocument(edit))
}

func TestDiffNamesTheChangedFields(t *testing.T) {
	actual := diffEdit(func(d *document) {
		d.Sessions[0].EndsAt = contenttest.GetEventTime(1, 9, 30)
		d.Sessions[0].SpeakerIDs = []string{"mansour"}
	})

	assert.Equal(t, []content.Change{{
		Entity: content.EntitySession, ID: "anatomy", Label: "Midface anatomy",
		ChangeType: content.ChangeTypeChanged, ChangedFields: []string{"endsAt", "speakerIds"},
	}}, actual)
}

func TestDiffIgnoresDerivedFieldsAndOffsets(t *testing.T) {
	assert.Empty(t, diffEdit(func(d *document) {
		d.Event.ContentVersion = 9
		d.Sessions[0].Day = 2
		d.Sessions[0].StartsAt = d.Sessions[0].StartsAt.UTC()
		d.Speakers[0].SessionIDs = []string{"lunch"}
	}))
}

func TestDiffReportsReorderedHotels(t *testing.T) {
	actual := diffEdit(func(d *document) { slices.Reverse(d.Hotels) })

	assert.Len(t, actual, 2)
	for _, change := range actual {
		assert.Equal(t, []string{content.PositionField}, change.ChangedFields)
	}
}

func TestDiffReportsOnlyTheInsertedContactChannel(t *testing.T) {
	actual := diffEdit(func(d *document) {
		added := content.ContactChannel{Kind: content.ContactKindPhone, Value: "+20255550101", Label: "Hotel desk"}
		d.ContactChannels = slices.Insert(d.ContactChannels, 1, added)
	})

	assert.Equal(t, []content.Change{{
		Entity: content.EntityContactChannel, ID: "phone-2", Label: "Hotel desk",
		ChangeType: content.ChangeTypeAdded, ChangedFields: []string{},
	}}, actual)
}
