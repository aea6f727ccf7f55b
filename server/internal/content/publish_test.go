package content_test

import (
	"fmt"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/testsupport"
)

var initialTime = time.Date(2026, time.November, 1, 12, 0, 0, 0, time.UTC)

type fixture struct {
	*content.Service
	t     *testing.T
	db    *gorm.DB
	clock *testsupport.Clock
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	db, clock := testsupport.NewDatabase(t), testsupport.NewClock(initialTime)
	return fixture{Service: content.NewService(db, clock.Now), t: t, db: db, clock: clock}
}

// newInstance returns a second service on the same database.
func (f fixture) newInstance() fixture {
	f.Service = content.NewService(f.db, f.clock.Now)
	return f
}

func (f fixture) mustPublish(published document) int64 {
	f.t.Helper()
	report, err := f.Publish(f.t.Context(), published, content.PublishOptions{PublishedBy: "mona@example.com"})
	require.NoError(f.t, err)
	return report.ContentVersion
}

func (f fixture) getServedDocument() document {
	f.t.Helper()
	snapshot, err := f.GetSnapshot()
	require.NoError(f.t, err)
	return snapshot.Document
}

func newRetitledDocument(title string) document {
	return newEditedDocument(func(d *document) { d.Sessions[0].Title = title })
}

func TestPublishDerivesDaysAndSpeakerSessions(t *testing.T) {
	f := newFixture(t)

	f.mustPublish(newEditedDocument(func(d *document) { slices.Reverse(d.Sessions) }))

	served := f.getServedDocument()
	assert.Equal(t, []int{2, 1, 1}, []int{served.Sessions[0].Day, served.Sessions[1].Day, served.Sessions[2].Day})
	assert.Equal(t, []string{"anatomy", "fillers"}, served.Speakers[0].SessionIDs)
}

func TestPublishUsesTheEventTimeZoneForTheOffsetAndTheDay(t *testing.T) {
	for name, scenario := range map[string]struct {
		startDate, endDate, input, expected string
		expectedDay                         int
	}{
		"ends after midnight":   {"2026-12-04", "2026-12-05", "2026-12-04T21:30:00Z", "2026-12-04T23:30:00+02:00", 1},
		"starts after midnight": {"2026-12-04", "2026-12-05", "2026-12-04T22:30:00Z", "2026-12-05T00:30:00+02:00", 2},
		"summer time":           {"2027-07-01", "2027-07-02", "2027-07-01T06:00:00Z", "2027-07-01T09:00:00+03:00", 1},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			startsAt, err := time.Parse(time.RFC3339, scenario.input)
			require.NoError(t, err)

			f.mustPublish(newEditedDocument(func(d *document) {
				d.Event.StartDate, d.Event.EndDate = scenario.startDate, scenario.endDate
				d.Sessions = d.Sessions[:1]
				d.Sessions[0].StartsAt, d.Sessions[0].EndsAt = startsAt, startsAt.Add(time.Hour)
			}))

			session := f.getServedDocument().Sessions[0]
			assert.Equal(t, scenario.expected, session.StartsAt.Format(time.RFC3339))
			assert.Equal(t, scenario.expectedDay, session.Day)
		})
	}
}

func TestPublishAdvancesUpdatedAtOnlyForChangedSessions(t *testing.T) {
	f := newFixture(t)
	f.mustPublish(contenttest.NewDocument())
	f.clock.Advance(time.Hour)

	f.mustPublish(newRetitledDocument("New title"))

	sessions := f.getServedDocument().Sessions
	assert.Equal(t, initialTime.Add(time.Hour), sessions[0].UpdatedAt)
	assert.Equal(t, initialTime, sessions[1].UpdatedAt)
}

func TestIdenticalContentKeepsTheVersion(t *testing.T) {
	f := newFixture(t)
	expected := f.mustPublish(contenttest.NewDocument())
	f.clock.Advance(time.Hour)

	assert.Equal(t, expected, f.mustPublish(f.getServedDocument()))
}

func TestVersionRisesWhenTheClockGoesBack(t *testing.T) {
	f := newFixture(t)
	require.Equal(t, initialTime.Unix(), f.mustPublish(contenttest.NewDocument()))
	f.clock.Advance(-time.Hour)

	assert.Equal(t, initialTime.Unix()+1, f.newInstance().mustPublish(newRetitledDocument("New title")))
}

func TestVersionRisesAfterADatabaseRestore(t *testing.T) {
	f := newFixture(t)
	backupVersion := f.mustPublish(contenttest.NewDocument())
	lostVersion := f.mustPublish(newRetitledDocument("Lost"))
	require.NoError(t, f.db.Exec("DELETE FROM content_versions WHERE version = ?", lostVersion).Error)
	require.NoError(t, f.Refresh(t.Context()))
	require.Equal(t, backupVersion, f.getServedDocument().Event.ContentVersion)

	assert.Greater(t, f.mustPublish(newRetitledDocument("After the restore")), lostVersion)
}

func TestContentStaysReadableWhileARestoreHasEmptiedTheTable(t *testing.T) {
	f := newFixture(t)
	expected := f.mustPublish(contenttest.NewDocument())
	require.NoError(t, f.db.Exec("DELETE FROM content_versions").Error)

	require.NoError(t, f.Refresh(t.Context()))

	assert.Equal(t, expected, f.getServedDocument().Event.ContentVersion)
}

func TestOversizedDocumentIsRefused(t *testing.T) {
	f := newFixture(t)

	_, err := f.Publish(t.Context(), newRetitledDocument(strings.Repeat("a", content.MaxDocumentSize)), content.PublishOptions{})

	require.ErrorIs(t, err, content.ErrTooLarge)
	_, err = f.GetSnapshot()
	assert.ErrorIs(t, err, content.ErrNotPublished)
}

// publishConcurrently publishes distinct documents through two instances and returns the successful versions.
func publishConcurrently(f fixture, publisherCount int, options content.PublishOptions) (versions []int64, errs []error) {
	instances := []fixture{f, f.newInstance()}
	var mutex sync.Mutex
	var group sync.WaitGroup
	for index := range publisherCount {
		group.Go(func() {
			report, err := instances[index%2].Publish(f.t.Context(), newRetitledDocument(fmt.Sprint("Title ", index)), options)
			mutex.Lock()
			defer mutex.Unlock()
			if err != nil {
				errs = append(errs, err)
			} else {
				versions = append(versions, report.ContentVersion)
			}
		})
	}
	group.Wait()
	return versions, errs
}

func TestConcurrentPublishesGetDistinctVersions(t *testing.T) {
	f := newFixture(t)

	versions, errs := publishConcurrently(f, 12, content.PublishOptions{})

	require.Empty(t, errs)
	slices.Sort(versions)
	assert.Len(t, slices.Compact(versions), 12)
	require.NoError(t, f.Refresh(t.Context()))
	assert.Equal(t, versions[11], f.getServedDocument().Event.ContentVersion)
}

func TestOnlyOneConcurrentPublishFromOneBaseVersionSucceeds(t *testing.T) {
	versions, errs := publishConcurrently(newFixture(t), 6, content.PublishOptions{BaseVersion: new(int64(0))})

	assert.Len(t, versions, 1)
	for _, err := range errs {
		assert.ErrorIs(t, err, content.ErrVersionConflict)
	}
}

func TestHistoryRecordsWhoAndWhen(t *testing.T) {
	f := newFixture(t)
	version := f.mustPublish(contenttest.NewDocument())

	actual, err := f.ListVersions(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []content.VersionInfo{{Version: version, PublishedAt: initialTime, PublishedBy: "mona@example.com"}}, actual)
}

func TestRestoringTheLatestVersionCreatesANewOne(t *testing.T) {
	f := newFixture(t)
	version := f.mustPublish(contenttest.NewDocument())

	report, err := f.Restore(t.Context(), version, content.PublishOptions{})

	require.NoError(t, err)
	assert.Greater(t, report.ContentVersion, version)
	assert.Empty(t, report.Changes)
}
