package registration_test

import (
	"fmt"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
	"congressagenda/internal/testsupport"
)

func newService(t *testing.T) *registration.Service {
	t.Helper()
	return registrationtest.NewService(t, testsupport.NewDatabase(t))
}

func newNadiaFields() registration.Fields {
	return registrationtest.NewFields("Dr Nadia Hassan", "nadia@example.com")
}

func getDetails(t *testing.T, err error) []apperror.Detail {
	t.Helper()
	publicError, ok := apperror.As(err)
	require.True(t, ok, "expected an *apperror.Error, actual: %v", err)
	return publicError.Details
}

func TestPutStoresNormalizedFields(t *testing.T) {
	fields := registration.Fields{
		FullName: " Dr  Nadia\nHassan ", Email: " Nadia@Example.COM ", Status: registration.StatusConfirmed, BadgeCode: " B-1 ",
		Products: registration.Products{content.ProductKindMasterclass, content.ProductKindCongress, content.ProductKindCongress},
	}

	actual := registrationtest.Put(t, newService(t), " R-1 ", fields)

	assert.Equal(t, registration.Registration{
		RegistrationID: "R-1",
		Fields: registration.Fields{
			FullName: "Dr Nadia Hassan", Email: "nadia@example.com", Category: "Attendee", BadgeCode: "B-1",
			Products: registration.Products{content.ProductKindCongress, content.ProductKindMasterclass},
			Status:   registration.StatusConfirmed,
		},
		Attendance: []registration.Attendance{},
	}, actual)
}

func TestPutReportsEveryInvalidField(t *testing.T) {
	_, err := newService(t).Put(t.Context(), "R\x00", registration.Fields{
		Email: "nadia", Category: strings.Repeat("x", 101), Products: registration.Products{"dinner"}, Status: "paid", BadgeCode: "\xff",
	})

	require.ErrorIs(t, err, registration.ErrInvalid)
	var paths []string
	for _, detail := range getDetails(t, err) {
		paths = append(paths, detail.Path)
	}
	assert.Equal(t, []string{"registrationId", "fullName", "email", "category", "products", "status", "badgeCode"}, paths)
}

func TestDerivedBadgeCodeSurvivesDatabaseRebuild(t *testing.T) {
	original := registrationtest.Put(t, newService(t), "R-1", newNadiaFields())
	rebuilt := registrationtest.Put(t, newService(t), "R-1", newNadiaFields())

	assert.Regexp(t, `^\d{24}$`, original.BadgeCode)
	assert.Equal(t, original.BadgeCode, rebuilt.BadgeCode)
}

func TestPutChangesBadgeCodeOnlyWhenOneIsSupplied(t *testing.T) {
	service := newService(t)
	fields := newNadiaFields()
	fields.BadgeCode = "FIRST"
	registrationtest.Put(t, service, "R-1", fields)

	assert.Equal(t, "FIRST", registrationtest.Put(t, service, "R-1", newNadiaFields()).BadgeCode)
	fields.BadgeCode = "SECOND"
	assert.Equal(t, "SECOND", registrationtest.Put(t, service, "R-1", fields).BadgeCode)
}

func TestOnePersonMayShareBadgeCodeBetweenRegistrations(t *testing.T) {
	service := newService(t)
	fields := newNadiaFields()
	fields.BadgeCode = "SHARED"
	registrationtest.Put(t, service, "R-1", fields)

	assert.Equal(t, "SHARED", registrationtest.Put(t, service, "R-2", fields).BadgeCode)
}

func TestConcurrentPutsGiveBadgeCodeToOnePerson(t *testing.T) {
	service := newService(t)
	var successCount atomic.Int32
	var group sync.WaitGroup
	for index := range 8 {
		group.Go(func() {
			fields := registrationtest.NewFields("Omar Said", fmt.Sprintf("omar%d@example.com", index))
			fields.BadgeCode = "SHARED"
			if _, err := service.Put(t.Context(), fmt.Sprint(index), fields); err == nil {
				successCount.Add(1)
			} else {
				assert.ErrorIs(t, err, registration.ErrBadgeCodeConflict)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestCorrectionSurvivesStalePut(t *testing.T) {
	service := newService(t)
	stale := registrationtest.NewFields("Dr Nadia Hassan", "nadai@example.com")
	stale.Status = registration.StatusPendingPayment
	registrationtest.Put(t, service, "R-1", stale)
	corrected, err := service.Correct(t.Context(), "R-1", stale, newNadiaFields())
	require.NoError(t, err)

	actual := registrationtest.Put(t, service, "R-1", stale)

	assert.Equal(t, corrected, actual)
	assert.Equal(t, registration.StatusConfirmed, actual.Status)
}

func TestPutWithNewValueReplacesOnlyThatCorrection(t *testing.T) {
	service := newService(t)
	source := registrationtest.NewFields("Dr Nadia Hassan", "nadai@example.com")
	source.Status = registration.StatusPendingPayment
	registrationtest.Put(t, service, "R-1", source)
	_, err := service.Correct(t.Context(), "R-1", source, newNadiaFields())
	require.NoError(t, err)

	source.Status = registration.StatusCancelled
	actual := registrationtest.Put(t, service, "R-1", source)

	assert.Equal(t, registration.StatusCancelled, actual.Status)
	assert.Equal(t, "nadia@example.com", actual.Email)
}

func TestCorrectKeepsConcurrentUpdateOfUneditedField(t *testing.T) {
	service := newService(t)
	original := newNadiaFields()
	original.Status = registration.StatusPendingPayment
	registrationtest.Put(t, service, "R-1", original)
	edited := original
	edited.Email = "n.hassan@example.com"
	expected := registrationtest.Put(t, service, "R-1", newNadiaFields())
	expected.Email = edited.Email

	actual, err := service.Correct(t.Context(), "R-1", original, edited)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestCorrectRefusesUnknownRegistration(t *testing.T) {
	_, err := newService(t).Correct(t.Context(), "R-1", newNadiaFields(), newNadiaFields())

	assert.ErrorIs(t, err, registration.ErrNotFound)
}

func TestAddGeneratesBlankRegistrationID(t *testing.T) {
	added, err := newService(t).Add(t.Context(), " ", newNadiaFields())

	require.NoError(t, err)
	assert.Regexp(t, `^DESK-\w{8}$`, added.RegistrationID)
}

func TestAddRefusesExistingRegistrationID(t *testing.T) {
	service := newService(t)
	registrationtest.Put(t, service, "R-1", newNadiaFields())

	_, err := service.Add(t.Context(), "R-1", registrationtest.NewFields("Omar Said", ""))

	assert.ErrorIs(t, err, registration.ErrAlreadyExists)
}

func TestDeleteRemovesRegistration(t *testing.T) {
	service := newService(t)
	registrationtest.Put(t, service, "R-1", newNadiaFields())

	require.NoError(t, service.Delete(t.Context(), "R-1"))

	_, err := service.Get(t.Context(), "R-1")
	assert.ErrorIs(t, err, registration.ErrNotFound)
	assert.ErrorIs(t, service.Delete(t.Context(), "R-1"), registration.ErrNotFound)
}

func TestPutWithoutEmailIsRefused(t *testing.T) {
	_, err := newService(t).Put(t.Context(), "R-1", registrationtest.NewFields("Omar Said", " "))

	assert.Equal(t, []apperror.Detail{{Path: "email", Message: "The email is missing."}}, getDetails(t, err))
}
