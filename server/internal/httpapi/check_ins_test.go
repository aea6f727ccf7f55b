package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/content/contenttest"
)

// startEventServer returns a server at 08:42 on Day 1, with the confirmed registration R-1 whose badge code is NADIA.
func startEventServer(t *testing.T) *testServer {
	t.Helper()
	server := startServer(t)
	server.sendAsAdmin(http.MethodPut, "/admin/content", contenttest.NewDocument()).requireStatus(http.StatusOK)
	server.putRegistration("R-1", map[string]any{"badgeCode": "NADIA"})
	server.clock.Set(contenttest.GetEventTime(1, 8, 42))
	return server
}

func (s *testServer) sendScan(body string) response {
	s.t.Helper()
	return s.send(request{method: http.MethodPost, path: "/check-ins", bearer: checkInKey, body: []byte(body)})
}

func TestAdmissionNamesAttendeeWithoutEmail(t *testing.T) {
	actual := startEventServer(t).sendScan(`{"badgeCode": "NADIA", "scanId": "1"}`).requireStatus(http.StatusOK)

	assert.JSONEq(t, `{
		"result": "admitted", "checkedInAt": "2026-12-04T08:42:00+02:00",
		"attendee": {"fullName": "Dr Nadia Hassan", "category": "Physician", "products": ["congress"]}
	}`, string(actual.body))
}

func TestEveryCheckInResultIsDocumented(t *testing.T) {
	server := startEventServer(t)
	server.putRegistration("R-2", map[string]any{"fullName": "Mona Ragab", "status": "pending_payment"})
	server.putRegistration("R-3", map[string]any{"fullName": "Omar Said", "status": "cancelled"})
	server.putRegistration("R-4", map[string]any{"fullName": "Elif Kaya", "products": []string{"masterclass"}})

	var actual []any
	for _, body := range []string{
		`{"scanId": "1", "badgeCode": "NADIA"}`,
		`{"scanId": "2", "registrationId": "R-1"}`,
		`{"scanId": "3", "registrationId": "R-2"}`,
		`{"scanId": "4", "registrationId": "R-3"}`,
		`{"scanId": "5", "registrationId": "R-4"}`,
		`{"scanId": "6", "badgeCode": "NADIA", "scannedAt": "2026-12-03T21:59:59Z"}`,
		`{"scanId": "7", "badgeCode": "https://example.com/menu"}`,
	} {
		actual = append(actual, decodeBody[map[string]any](server.sendScan(body).requireStatus(http.StatusOK))["result"])
	}

	assert.Equal(t, loadSpecification(t).Components.Schemas["CheckIn"].Value.Properties["result"].Value.Enum, actual)
}

func TestLateUploadAppearsAsAttendanceOnBadge(t *testing.T) {
	server := startEventServer(t)

	server.sendScan(`{"badgeCode": "NADIA", "scanId": "1", "scannedAt": "2026-12-04T06:15:00.250Z"}`).requireStatus(http.StatusOK)

	assert.Equal(t, []any{map[string]any{"day": 1.0, "checkedInAt": "2026-12-04T08:15:00+02:00"}},
		decodeBody[map[string]any](server.getRegistration(server.signIn(nadiaEmail)))["attendance"])
}

func TestInvalidScanNamesItsField(t *testing.T) {
	server := startEventServer(t)
	scenarios := []struct{ body, expectedCode, expectedPath string }{
		{`{"badgeCode": "NADIA"}`, "invalid_scan", "scanId"},
		{`{"scanId": "1"}`, "invalid_scan", "badgeCode"},
		{`{"badgeCode": 4829, "scanId": "1"}`, "invalid_request", "badgeCode"},
		{`{"badgeCode": "NADIA", "scanId": "1", "scannedAt": "2026-12-04T08:42:00"}`, "invalid_request", "scannedAt"},
	}
	for _, scenario := range scenarios {
		details := server.sendScan(scenario.body).requireError(http.StatusUnprocessableEntity, scenario.expectedCode)

		assert.Equal(t, scenario.expectedPath, details[0].Path)
	}
}

func TestCheckInKeyAndAdminKeyOpenOnlyTheirOwnRoutes(t *testing.T) {
	server := startServer(t)
	for _, refused := range []request{
		{method: http.MethodPost, path: "/check-ins"},
		{method: http.MethodPost, path: "/check-ins", bearer: adminKey},
		{method: http.MethodGet, path: "/admin/registrations", bearer: checkInKey},
	} {
		server.send(refused).requireError(http.StatusUnauthorized, "unauthorized")
	}
}
