package checkin_test

import (
	"crypto/rand"
	"fmt"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/checkin"
	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
	"congressagenda/internal/testsupport"
)

type fixture struct {
	t             *testing.T
	clock         *testsupport.Clock
	registrations *registration.Service
	service       *checkin.Service
}

// newFixture returns a service at 08:42 on Day 1, with the confirmed registration R-1 whose badge code is NADIA.
func newFixture(t *testing.T) fixture {
	t.Helper()
	db := testsupport.NewDatabase(t)
	f := fixture{t: t, clock: testsupport.NewClock(contenttest.GetEventTime(1, 8, 42)), registrations: registrationtest.NewService(t, db)}
	f.service = checkin.NewService(db, f.registrations, f.clock.Now)
	f.putRegistration("R-1", "Nadia", "NADIA", registration.StatusConfirmed, content.ProductKindCongress)
	return f
}

func (f fixture) putRegistration(id, name, badgeCode string, status registration.Status, product content.ProductKind) {
	f.t.Helper()
	fields := registrationtest.NewFields(name, strings.ToLower(name)+"@example.com")
	fields.BadgeCode, fields.Status, fields.Products = badgeCode, status, registration.Products{product}
	registrationtest.Put(f.t, f.registrations, id, fields)
}

func (f fixture) recordScan(scan checkin.Scan) checkin.Answer {
	f.t.Helper()
	if scan.ScanID == "" {
		scan.ScanID = rand.Text()
	}
	answer, err := f.service.RecordScan(f.t.Context(), scan)
	assert.NoError(f.t, err)
	return answer
}

// listAttendance returns the attendance of the person with badge code NADIA as "day time" strings.
func (f fixture) listAttendance() []string {
	f.t.Helper()
	person, err := f.registrations.GetPersonByBadgeCode(f.t.Context(), "NADIA")
	require.NoError(f.t, err)
	var entries []string
	for _, attendance := range person.Attendance {
		entries = append(entries, fmt.Sprint(attendance.Day, " ", attendance.CheckedInAt.Format("15:04Z07:00")))
	}
	return entries
}

// recordConcurrently records the scans at once and counts their results.
func (f fixture) recordConcurrently(scans []checkin.Scan) map[checkin.Result]int {
	results := make([]checkin.Result, len(scans))
	var group sync.WaitGroup
	for index, scan := range scans {
		group.Go(func() { results[index] = f.recordScan(scan).Result })
	}
	group.Wait()
	countsByResult := map[checkin.Result]int{}
	for _, result := range results {
		countsByResult[result]++
	}
	return countsByResult
}

func TestFirstScanAdmits(t *testing.T) {
	f := newFixture(t)

	answer := f.recordScan(checkin.Scan{BadgeCode: "NADIA\r\n"})

	assert.Equal(t, checkin.ResultAdmitted, answer.Result)
	assert.Equal(t, "2026-12-04T08:42:00+02:00", answer.CheckedInAt.Format(time.RFC3339))
	assert.Equal(t, &checkin.Attendee{
		FullName: "Nadia", Category: "Physician", Products: registration.Products{content.ProductKindCongress},
	}, answer.Attendee)
	assert.Equal(t, []string{"1 08:42+02:00"}, f.listAttendance())
}

func TestArabicIndicDigitsMatchExactCodeBeforeASCIICode(t *testing.T) {
	f := newFixture(t)
	f.putRegistration("R-2", "Mona", "0042", registration.StatusConfirmed, content.ProductKindCongress)
	f.putRegistration("R-3", "Omar", "۰۰۴۲", registration.StatusConfirmed, content.ProductKindCongress)

	for code, expectedName := range map[string]string{"٠٠٤٢": "Mona", "۰۰۴۲": "Omar"} {
		answer := f.recordScan(checkin.Scan{BadgeCode: code})

		require.Equal(t, checkin.ResultAdmitted, answer.Result, code)
		assert.Equal(t, expectedName, answer.Attendee.FullName)
	}
}

func TestSecondScanReportsFirstTime(t *testing.T) {
	f := newFixture(t)
	first := f.recordScan(checkin.Scan{BadgeCode: "NADIA"})
	f.clock.Advance(time.Hour)

	second := f.recordScan(checkin.Scan{RegistrationID: "R-1"})

	assert.Equal(t, checkin.ResultAlreadyCheckedIn, second.Result)
	assert.Equal(t, first.CheckedInAt, second.CheckedInAt)
}

func TestRefusedScansHaveNoCheckInTime(t *testing.T) {
	f := newFixture(t)
	f.putRegistration("R-2", "Mona", "MONA", registration.StatusPendingPayment, content.ProductKindCongress)
	f.putRegistration("R-3", "Omar", "OMAR", registration.StatusCancelled, content.ProductKindCongress)
	f.putRegistration("R-4", "Elif", "ELIF", registration.StatusConfirmed, content.ProductKindMasterclass)
	scenarios := []struct {
		scan     checkin.Scan
		expected checkin.Result
	}{
		{checkin.Scan{BadgeCode: "MONA"}, checkin.ResultPendingPayment},
		{checkin.Scan{BadgeCode: "OMAR"}, checkin.ResultCancelled},
		{checkin.Scan{BadgeCode: "ELIF"}, checkin.ResultNotRegisteredForCongress},
		{checkin.Scan{BadgeCode: "NADIA", ScannedAt: contenttest.GetEventTime(0, 23, 59)}, checkin.ResultNotEventDay},
		{checkin.Scan{BadgeCode: "NADIA", ScannedAt: contenttest.GetEventTime(3, 0, 0)}, checkin.ResultNotEventDay},
		{checkin.Scan{BadgeCode: "R-1"}, checkin.ResultUnknownBadge},
		{checkin.Scan{BadgeCode: "NAD\x00IA"}, checkin.ResultUnknownBadge},
		{checkin.Scan{RegistrationID: "R-9"}, checkin.ResultUnknownBadge},
	}
	for _, scenario := range scenarios {
		answer := f.recordScan(scenario.scan)

		assert.Equal(t, scenario.expected, answer.Result)
		assert.Zero(t, answer.CheckedInAt)
		assert.Equal(t, scenario.expected == checkin.ResultUnknownBadge, answer.Attendee == nil)
	}
	assert.Empty(t, f.listAttendance())
}

func TestScanBeforeFirstPublishIsNotOnEventDay(t *testing.T) {
	db := testsupport.NewDatabase(t)
	registrations := registration.NewService(db, content.NewService(db, time.Now), registrationtest.BadgeSecret)
	registrationtest.Put(t, registrations, "R-1", registrationtest.NewFields("Nadia", ""))

	answer, err := checkin.NewService(db, registrations, time.Now).RecordScan(t.Context(), checkin.Scan{RegistrationID: "R-1", ScanID: "1"})

	require.NoError(t, err)
	assert.Equal(t, checkin.ResultNotEventDay, answer.Result)
}

func TestDayChangesAtMidnightInEventTimeZone(t *testing.T) {
	f := newFixture(t)
	f.recordScan(checkin.Scan{BadgeCode: "NADIA", ScannedAt: contenttest.GetEventTime(1, 23, 59).UTC()})

	answer := f.recordScan(checkin.Scan{BadgeCode: "NADIA", ScannedAt: contenttest.GetEventTime(2, 0, 0).UTC()})

	assert.Equal(t, checkin.ResultAdmitted, answer.Result)
	assert.Equal(t, []string{"1 23:59+02:00", "2 00:00+02:00"}, f.listAttendance())
}

func TestLateUploadMovesAttendanceToEarliestScan(t *testing.T) {
	f := newFixture(t)
	f.recordScan(checkin.Scan{BadgeCode: "NADIA"})
	f.clock.Advance(72 * time.Hour)

	answer := f.recordScan(checkin.Scan{BadgeCode: "NADIA", ScannedAt: contenttest.GetEventTime(1, 8, 15)})

	assert.Equal(t, checkin.ResultAlreadyCheckedIn, answer.Result)
	assert.Equal(t, []string{"1 08:15+02:00"}, f.listAttendance())
}

func TestRepeatedScanIDReturnsFirstAnswer(t *testing.T) {
	f := newFixture(t)
	f.clock.Advance(123456789 * time.Nanosecond)
	admitted := f.recordScan(checkin.Scan{BadgeCode: "NADIA", ScanID: "known"})
	unknown := f.recordScan(checkin.Scan{BadgeCode: "MONA", ScanID: "unknown"})
	f.putRegistration("R-1", "Renamed", "NADIA", registration.StatusCancelled, content.ProductKindCongress)
	f.putRegistration("R-2", "Mona", "MONA", registration.StatusConfirmed, content.ProductKindCongress)

	assert.Equal(t, admitted, f.recordScan(checkin.Scan{BadgeCode: "NADIA", ScanID: "known"}))
	assert.Equal(t, unknown, f.recordScan(checkin.Scan{BadgeCode: "MONA", ScanID: "unknown"}))
}

func TestConcurrentScansOfTwoBadgeCodesAdmitPersonOnce(t *testing.T) {
	f := newFixture(t)
	for index := range 20 {
		name := fmt.Sprint("Doctor", index)
		f.putRegistration(name+"-1", name, name+"-A", registration.StatusConfirmed, content.ProductKindMasterclass)
		f.putRegistration(name+"-2", name, name+"-B", registration.StatusConfirmed, content.ProductKindCongress)

		actual := f.recordConcurrently([]checkin.Scan{
			{BadgeCode: name + "-A"}, {BadgeCode: name + "-B"}, {BadgeCode: name + "-A"}, {RegistrationID: name + "-2"},
		})

		assert.Equal(t, map[checkin.Result]int{checkin.ResultAdmitted: 1, checkin.ResultAlreadyCheckedIn: 3}, actual)
	}
}

func TestConcurrentRepeatsOfScanIDShareOneAnswer(t *testing.T) {
	scan := checkin.Scan{BadgeCode: "NADIA", ScanID: "same"}

	actual := newFixture(t).recordConcurrently([]checkin.Scan{scan, scan, scan, scan})

	assert.Equal(t, map[checkin.Result]int{checkin.ResultAdmitted: 4}, actual)
}

func TestAttendanceStaysWithPersonWhenScannedRegistrationIsCancelled(t *testing.T) {
	f := newFixture(t)
	f.recordScan(checkin.Scan{BadgeCode: "NADIA"})
	f.putRegistration("R-1", "Nadia", "NADIA", registration.StatusCancelled, content.ProductKindCongress)
	f.putRegistration("R-2", "Nadia", "REBOOKED", registration.StatusConfirmed, content.ProductKindCongress)

	assert.Equal(t, checkin.ResultAlreadyCheckedIn, f.recordScan(checkin.Scan{BadgeCode: "REBOOKED"}).Result)
}

func TestEveryRegistrationOfPersonListsTheirAttendance(t *testing.T) {
	f := newFixture(t)
	f.putRegistration("R-2", "Nadia", "COURSE", registration.StatusConfirmed, content.ProductKindCadavericCourse)
	f.recordScan(checkin.Scan{BadgeCode: "NADIA"})

	registrations, err := f.registrations.ListRegistrations(t.Context())

	require.NoError(t, err)
	assert.Len(t, registrations[0].Attendance, 1)
	assert.Equal(t, registrations[0].Attendance, registrations[1].Attendance)
}

func TestInvalidScanIsRefused(t *testing.T) {
	f := newFixture(t)
	for _, scan := range []checkin.Scan{
		{ScanID: "1"},
		{ScanID: "1", BadgeCode: "NADIA", RegistrationID: "R-1"},
		{BadgeCode: "NADIA"},
		{BadgeCode: "NADIA", ScanID: "a\x00b"},
		{BadgeCode: "NADIA", ScanID: strings.Repeat("x", 201)},
	} {
		_, err := f.service.RecordScan(t.Context(), scan)

		assert.ErrorIs(t, err, checkin.ErrInvalid)
	}
}

func TestRecentScansAreNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.recordScan(checkin.Scan{BadgeCode: "NADIA"})
	second := f.recordScan(checkin.Scan{BadgeCode: "NADIA"})
	third := f.recordScan(checkin.Scan{BadgeCode: "UNKNOWN"})

	scans, err := f.service.ListRecentScans(t.Context(), 2)

	require.NoError(t, err)
	assert.Equal(t, []checkin.RecordedScan{
		{Answer: third, ScannedAt: second.CheckedInAt}, {Answer: second, ScannedAt: second.CheckedInAt},
	}, scans)
}

func TestArrivalsCountPeopleOfToday(t *testing.T) {
	f := newFixture(t)
	f.putRegistration("R-2", "Nadia", "SECOND", registration.StatusConfirmed, content.ProductKindCongress)
	f.putRegistration("R-3", "Mona", "MONA", registration.StatusConfirmed, content.ProductKindCongress)
	f.putRegistration("R-4", "Omar", "OMAR", registration.StatusPendingPayment, content.ProductKindCongress)
	f.putRegistration("R-5", "Elif", "ELIF", registration.StatusConfirmed, content.ProductKindMasterclass)
	f.recordScan(checkin.Scan{BadgeCode: "MONA"})
	f.clock.Advance(24 * time.Hour)
	for _, badgeCode := range []string{"NADIA", "SECOND", "OMAR"} {
		f.recordScan(checkin.Scan{BadgeCode: badgeCode})
	}

	arrivals, err := f.service.CountArrivals(t.Context())

	require.NoError(t, err)
	assert.Equal(t, checkin.Arrivals{Day: 2, ArrivedCount: 1, ExpectedCount: 2}, arrivals)
}
