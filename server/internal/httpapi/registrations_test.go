package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
)

const nadiaEmail = "nadia@example.com"

type registrationPage struct {
	Registrations              []registration.Registration
	TotalCount, Page, PageSize int
}

// sendRegistration puts a confirmed congress registration of Nadia Hassan, with the fields of overrides replaced.
func (s *testServer) sendRegistration(registrationID string, overrides map[string]any) response {
	s.t.Helper()
	body := map[string]any{
		"fullName": "Dr Nadia Hassan", "email": nadiaEmail, "category": "Physician",
		"products": []string{"congress"}, "status": "confirmed",
	}
	maps.Copy(body, overrides)
	return s.sendAsAdmin(http.MethodPut, "/admin/registrations/"+url.PathEscape(registrationID), body)
}

func (s *testServer) putRegistration(registrationID string, overrides map[string]any) registration.Registration {
	s.t.Helper()
	return decodeBody[registration.Registration](s.sendRegistration(registrationID, overrides).requireStatus(http.StatusOK))
}

func (s *testServer) searchRegistrations(query string) registrationPage {
	s.t.Helper()
	return decodeBody[registrationPage](s.sendAsAdmin(http.MethodGet, "/admin/registrations?"+query, nil).requireStatus(http.StatusOK))
}

func TestPutRegistrationIsIdempotent(t *testing.T) {
	server := startServer(t)

	first, second := server.putRegistration("R-1", nil), server.putRegistration("R-1", nil)

	assert.Equal(t, first, second)
	assert.Equal(t, []registration.Registration{first}, server.searchRegistrations("").Registrations)
}

func TestRegistrationIDIsPercentDecoded(t *testing.T) {
	const registrationID = "#2026/17 + 5% أ"

	assert.Equal(t, registrationID, startServer(t).putRegistration(registrationID, nil).RegistrationID)
}

func TestInvalidRegistrationGetsEveryError(t *testing.T) {
	details := startServer(t).sendRegistration("R-1", map[string]any{"email": nil, "status": "paid"}).
		requireError(http.StatusUnprocessableEntity, "invalid_registration")

	require.Len(t, details, 2)
	assert.Equal(t, []string{"email", "status"}, []string{details[0].Path, details[1].Path})
}

func TestMistypedRegistrationFieldIsNamed(t *testing.T) {
	details := startServer(t).sendRegistration("R-1", map[string]any{"products": "congress"}).
		requireError(http.StatusUnprocessableEntity, "invalid_request")

	assert.Equal(t, "products", details[0].Path)
}

func TestEveryMistypedRegistrationFieldIsNamed(t *testing.T) {
	details := startServer(t).sendRegistration("R-1", map[string]any{"badgeCode": 42, "products": "congress", "status": true}).
		requireError(http.StatusUnprocessableEntity, "invalid_request")

	var paths []string
	for _, detail := range details {
		paths = append(paths, detail.Path)
	}
	assert.Equal(t, []string{"badgeCode", "products", "status"}, paths)
}

func TestBadgeCodeOfAnotherPersonIsConflict(t *testing.T) {
	server := startServer(t)
	server.putRegistration("R-1", map[string]any{"badgeCode": "TAKEN"})

	server.sendRegistration("R-2", map[string]any{"badgeCode": "TAKEN", "fullName": "Omar Said"}).
		requireError(http.StatusConflict, "badge_code_conflict")

	assert.Equal(t, 1, server.searchRegistrations("").TotalCount)
}

func TestRegistrationSearchIsPaged(t *testing.T) {
	server := startServer(t)
	server.putRegistration("R-0", nil)
	for index := range 51 {
		registrationtest.Put(t, server.Registrations, fmt.Sprint(index), registrationtest.NewFields("Omar Said", ""))
	}

	actual := server.searchRegistrations("query=omar&page=2")

	assert.Len(t, actual.Registrations, 1)
	assert.Equal(t, []int{51, 2, 50}, []int{actual.TotalCount, actual.Page, actual.PageSize})
	assert.Empty(t, server.searchRegistrations("query=omar&page=3").Registrations)
}

func TestMalformedPageIsRefused(t *testing.T) {
	server := startServer(t)
	for _, page := range []string{"0", "-1", "two", "9223372036854775807"} {
		server.sendAsAdmin(http.MethodGet, "/admin/registrations?page="+page, nil).
			requireError(http.StatusBadRequest, "malformed_request")
	}
}

func TestDeletedRegistrationIsNotFoundByItsOwner(t *testing.T) {
	server := startServer(t)
	server.putRegistration("R-1", nil)
	token := server.signIn(nadiaEmail)

	server.sendAsAdmin(http.MethodDelete, "/admin/registrations/R-1", nil).requireStatus(http.StatusNoContent)

	server.getRegistration(token).requireError(http.StatusNotFound, "registration_not_found")
	server.sendAsAdmin(http.MethodDelete, "/admin/registrations/R-1", nil).requireError(http.StatusNotFound, "registration_not_found")
}
