package faulttest

import (
	"fmt"
	"net/http"

	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/registration/registrationtest"
)

var (
	contentRequest   = request{method: http.MethodGet, path: "/content"}
	healthRequest    = request{method: http.MethodGet, path: "/health"}
	readinessRequest = request{method: http.MethodGet, path: "/health/ready"}
)

func newAdminGetRequest(path string) request {
	return request{method: http.MethodGet, path: path, bearer: adminKey}
}

func newPublishRequest(eventName string) request {
	document := contenttest.NewDocument()
	document.Event.Name = eventName
	return request{http.MethodPut, "/admin/content", adminKey, document}
}

func newPutRegistrationRequest(attendeeIndex int) request {
	fields := registrationtest.NewFields("Fictional Attendee", formatEmail(attendeeIndex))
	return request{http.MethodPut, "/admin/registrations/" + formatRegistrationID(attendeeIndex), adminKey, fields}
}

// newImportRequest returns the import of confirmed attendees named fullName, with the indexes 0 to attendeeCount-1.
func newImportRequest(attendeeCount int, fullName string) request {
	csv := upload("Registration ID,Full name,Email,Status,Badge code\n")
	for index := range attendeeCount {
		csv = fmt.Appendf(csv, "%s,%s,%s,confirmed,%s\n", formatRegistrationID(index), fullName, formatEmail(index), formatBadgeCode(index))
	}
	return request{http.MethodPost, "/admin/registrations/import", adminKey, csv}
}

func newCodeRequest(email string) request {
	return request{method: http.MethodPost, path: "/auth/request-code", body: map[string]string{"email": email}}
}

func newVerifyRequest(email, code string) request {
	return request{method: http.MethodPost, path: "/auth/verify", body: map[string]string{"email": email, "code": code}}
}

func newGetRegistrationRequest(token string) request {
	return request{method: http.MethodGet, path: "/registration", bearer: token}
}

// newScanRequest returns a scan at 08:42 on Day 1 of the published content.
func newScanRequest(attendeeIndex int, scanID string) request {
	return request{http.MethodPost, "/check-ins", checkInKey, map[string]any{
		"badgeCode": formatBadgeCode(attendeeIndex), "scanId": scanID, "scannedAt": contenttest.GetEventTime(1, 8, 42),
	}}
}

func formatEmail(attendeeIndex int) string {
	return fmt.Sprintf("attendee%d@example.com", attendeeIndex)
}

func formatBadgeCode(attendeeIndex int) string {
	return fmt.Sprintf("BADGE-%d", attendeeIndex)
}

func formatRegistrationID(attendeeIndex int) string {
	return fmt.Sprintf("R-%d", attendeeIndex)
}
