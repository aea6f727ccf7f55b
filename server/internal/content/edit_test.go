package content_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
)

// editDuringPublish renames the event, while a publish that renames the venue intervenes in the first attempt.
func (f fixture) editDuringPublish(options content.PublishOptions) error {
	concurrent := contenttest.NewDocument()
	concurrent.Venue.Name = "New venue"
	_, err := f.PublishEdit(f.t.Context(), options, func(latest *document) error {
		f.mustPublish(concurrent)
		latest.Event.Name = "New event"
		return nil
	})
	return err
}

func TestEditIsReappliedAfterConcurrentPublish(t *testing.T) {
	f := newFixture(t)
	f.mustPublish(contenttest.NewDocument())

	require.NoError(t, f.editDuringPublish(content.PublishOptions{}))

	actual := f.getServedDocument()
	assert.Equal(t, "New venue", actual.Venue.Name)
	assert.Equal(t, "New event", actual.Event.Name)
}

func TestEditWithBaseVersionConflictsWithConcurrentPublish(t *testing.T) {
	f := newFixture(t)
	version := f.mustPublish(contenttest.NewDocument())

	assert.ErrorIs(t, f.editDuringPublish(content.PublishOptions{BaseVersion: &version}), content.ErrVersionConflict)
}
