package registration_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
)

var (
	sharedCodeFields        = newFieldsWithBadgeCode("Mona Ragab", "SHARED")
	renamedSharedCodeFields = newFieldsWithBadgeCode("Mona Khalil", "SHARED")
)

// newSharedCodeService returns a service in which have sharedCodeFields.
func newSharedCodeService(t *testing.T) *registration.Service {
	t.Helper()
	service := newService(t)
	importList(t, service, newList(sharedCodeFields, sharedCodeFields), registration.ImportOptions{})
	return service
}

func TestRegistrationsWithSharedBadgeCodeAreRenamedByRepeatablePuts(t *testing.T) {
	service := newSharedCodeService(t)

	for _, registrationID := range []string{"R-1", "R-1", "R-2"} {
		assert.Equal(t, renamedSharedCodeFields, registrationtest.Put(t, service, registrationID, renamedSharedCodeFields).Fields)
	}
}

func TestImportRenamesOneRegistrationWithSharedBadgeCode(t *testing.T) {
	report := importList(t, newSharedCodeService(t), newList(renamedSharedCodeFields), registration.ImportOptions{})

	assert.Equal(t, 1, report.UpdatedCount)
}

func TestSharedBadgeCodeResolvesToOldestRegistrationDuringRename(t *testing.T) {
	for _, renamedID := range []string{"R-1", "R-2"} {
		service := newSharedCodeService(t)
		registrationtest.Put(t, service, renamedID, renamedSharedCodeFields)

		person, err := service.GetPersonByBadgeCode(t.Context(), "SHARED")

		require.NoError(t, err)
		assert.Equal(t, "R-1", person.RegistrationID)
	}
}
