package faulttest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
	"congressagenda/internal/testsupport"
)

// clientCount is the number of concurrent clients of a test under load.
const clientCount = 8

var client = &http.Client{Timeout: time.Minute, Transport: &http.Transport{MaxIdleConnsPerHost: clientCount}}

type request struct {
	method, path, bearer string
	// body is sent as JSON, unless it is nil.
	body any
}

type response struct {
	status int
	body   string
}

// trySend returns the error of a request that got no complete response. It may be called from any goroutine.
func (s *server) trySend(r request) (response, error) {
	var encoded []byte
	if r.body != nil {
		var err error
		if encoded, err = json.Marshal(r.body); err != nil {
			return response{}, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(s.t.Context(), r.method, s.baseURL+r.path, bytes.NewReader(encoded))
	if err != nil {
		return response{}, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	if r.bearer != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+r.bearer)
	}
	httpResponse, err := client.Do(httpRequest)
	if err != nil {
		return response{}, err
	}
	defer func() { _ = httpResponse.Body.Close() }()
	body, err := io.ReadAll(httpResponse.Body)
	return response{status: httpResponse.StatusCode, body: string(body)}, err
}

// requireResponse sends r, requires expectedStatus and returns the body.
func (s *server) requireResponse(r request, expectedStatus int) string {
	s.t.Helper()
	actual, err := s.trySend(r)
	require.NoError(s.t, err)
	require.Equal(s.t, expectedStatus, actual.status, "%s %s: %s", r.method, r.path, actual.body)
	return actual.body
}

func (s *server) publishContent() {
	s.t.Helper()
	s.requireResponse(request{http.MethodPut, "/admin/content", adminKey, contenttest.NewDocument()}, http.StatusOK)
}

// verifyCode returns the attendee token.
func (s *server) verifyCode(email, code string) string {
	s.t.Helper()
	var body struct{ Token string }
	require.NoError(s.t, json.Unmarshal([]byte(s.requireResponse(newVerifyRequest(email, code), http.StatusOK)), &body))
	return body.Token
}

func newCodeRequest(email string) request {
	return request{method: http.MethodPost, path: "/auth/request-code", body: map[string]string{"email": email}}
}

func newVerifyRequest(email, code string) request {
	return request{method: http.MethodPost, path: "/auth/verify", body: map[string]string{"email": email, "code": code}}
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

// insertAttendees stores confirmed attendees with the indexes 0 to attendeeCount-1.
func (d *deployment) insertAttendees(attendeeCount int) {
	d.t.Helper()
	var list registration.List
	for index := range attendeeCount {
		fields := registrationtest.NewFields("Fictional Attendee", formatEmail(index))
		fields.BadgeCode = formatBadgeCode(index)
		list.Records = append(list.Records, registration.Record{RegistrationID: fmt.Sprint("R-", index), Fields: fields})
	}
	db := testsupport.OpenDatabase(d.t, d.settings["DATABASE_URL"])
	service := registration.NewService(db, content.NewService(db, time.Now), badgeSecret)
	_, err := service.Import(d.t.Context(), list, registration.ImportOptions{})
	require.NoError(d.t, err)
}
