package checkin_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/checkin"
	"congressagenda/internal/content"
	"congressagenda/internal/registration"
)

func TestDeletingOneOfSeveralRegistrationsKeepsAttendance(t *testing.T) {
	f := newFixture(t)
	f.putRegistration("R-2", "Mona", "MASTERCLASS", registration.StatusConfirmed, content.ProductKindMasterclass)
	f.putRegistration("R-3", "Mona", "CONGRESS", registration.StatusConfirmed, content.ProductKindCongress)
	first := f.recordScan(checkin.Scan{BadgeCode: "CONGRESS"})
	f.clock.Advance(time.Hour)

	require.NoError(t, f.registrations.Delete(t.Context(), "R-2"))

	second := f.recordScan(checkin.Scan{BadgeCode: "CONGRESS"})
	assert.Equal(t, checkin.ResultAlreadyCheckedIn, second.Result)
	assert.Equal(t, first.CheckedInAt, second.CheckedInAt)
}

func TestDeletingDuplicateRegistrationKeepsEarlierOfTwoAdmissions(t *testing.T) {
	f := newFixture(t)
	f.putRegistration("R-2", "Nadya", "DUPLICATE", registration.StatusConfirmed, content.ProductKindCongress)
	f.recordScan(checkin.Scan{BadgeCode: "DUPLICATE"})
	f.clock.Advance(time.Hour)
	f.recordScan(checkin.Scan{BadgeCode: "NADIA"})
	f.putRegistration("R-2", "Nadia", "DUPLICATE", registration.StatusConfirmed, content.ProductKindCongress)

	require.NoError(t, f.registrations.Delete(t.Context(), "R-2"))

	assert.Equal(t, []string{"1 08:42+02:00"}, f.listAttendance())
}

func TestDeletingLastRegistrationOfPersonErasesTheirScans(t *testing.T) {
	f := newFixture(t)
	f.putRegistration("R-2", "Nadia", "COURSE", registration.StatusConfirmed, content.ProductKindCadavericCourse)
	f.putRegistration("R-3", "Mona", "MONA", registration.StatusConfirmed, content.ProductKindCongress)
	f.recordScan(checkin.Scan{BadgeCode: "NADIA"})

	require.NoError(t, f.registrations.Delete(t.Context(), "R-1"))
	require.NoError(t, f.registrations.Delete(t.Context(), "R-2"))

	scans, err := f.service.ListRecentScans(t.Context(), 10)
	require.NoError(t, err)
	assert.Empty(t, scans)
}
