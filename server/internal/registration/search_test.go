package registration_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
)

func newSearchService(t *testing.T) *registration.Service {
	t.Helper()
	service := newService(t)
	registrationtest.Put(t, service, "R-1", newNadiaFields())
	registrationtest.Put(t, service, "R-2", registrationtest.NewFields("Lucía Díaz", "lucia_diaz@example.org"))
	registrationtest.Put(t, service, "R-3", registrationtest.NewFields("أحمد منصور", ""))
	registrationtest.Put(t, service, "R-4", registrationtest.NewFields("Nadia Hassan", "nadia@example.com"))
	return service
}

func listIDs(registrations []registration.Registration) []string {
	var ids []string
	for _, stored := range registrations {
		ids = append(ids, stored.RegistrationID)
	}
	return ids
}

func TestSearchMatchesNameEmailAndID(t *testing.T) {
	service := newSearchService(t)
	expectedIDsByQuery := map[string][]string{
		"":            {"R-2", "R-1", "R-4", "R-3"},
		"DIAZ lucia":  {"R-2"},
		"Prof. Lucía": {"R-2"},
		"احمد":        {"R-3"},
		"example.org": {"R-2"},
		"r-4":         {"R-4"},
		"_":           {"R-2"},
		"%":           nil,
		`\`:           nil,
		"' OR ''='":   nil,
		"nadia\x00":   nil,
		"\xff":        nil,
	}
	for query, expectedIDs := range expectedIDsByQuery {
		result, err := service.Search(t.Context(), query, 0, 10)

		require.NoError(t, err, "query %q", query)
		assert.Equal(t, expectedIDs, listIDs(result.Registrations), "query %q", query)
	}
}

func TestSearchReturnsOnePageAndTotalCount(t *testing.T) {
	result, err := newSearchService(t).Search(t.Context(), "", 1, 2)

	require.NoError(t, err)
	assert.Equal(t, []string{"R-1", "R-4"}, listIDs(result.Registrations))
	assert.Equal(t, 4, result.TotalCount)
}

func TestSearchPeopleReturnsWholePersonForOneMatchingRegistration(t *testing.T) {
	people, err := newSearchService(t).SearchPeople(t.Context(), "R-4", 10)

	require.NoError(t, err)
	require.Len(t, people, 1)
	assert.Equal(t, "R-1", people[0].RegistrationID)
}

func TestListPeopleSortsByNameWithoutHonorific(t *testing.T) {
	people, err := newSearchService(t).ListPeople(t.Context())

	require.NoError(t, err)
	var names []string
	for _, person := range people {
		names = append(names, person.FullName)
	}
	assert.Equal(t, []string{"Lucía Díaz", "Dr Nadia Hassan", "أحمد منصور"}, names)
}
