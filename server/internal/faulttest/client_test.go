package faulttest

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"time"

	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
	"congressagenda/internal/testsupport"
)

// clientCount is the number of concurrent clients of a test under load.
const clientCount = 8

var client = &http.Client{Timeout: 90 * time.Second, Transport: &http.Transport{MaxIdleConnsPerHost: clientCount}}

type request struct {
	method, path, bearer string
	// body is nil, an upload, an io.Reader that is sent as it is, or a value that is sent as JSON.
	body any
}

// upload is the content of the multipart field "file".
type upload []byte

type response struct {
	status int
	body   string
}

// trySend returns the error of a request that got no complete response. It may be called from any goroutine.
func (s *server) trySend(r request) (response, error) {
	body, contentType, err := encodeBody(r.body)
	if err != nil {
		return response{}, err
	}
	httpRequest, err := http.NewRequestWithContext(s.t.Context(), r.method, s.baseURL+r.path, body)
	if err != nil {
		return response{}, err
	}
	httpRequest.Header.Set("Content-Type", contentType)
	if r.bearer != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+r.bearer)
	}
	httpResponse, err := client.Do(httpRequest)
	if err != nil {
		return response{}, err
	}
	defer func() { _ = httpResponse.Body.Close() }()
	responseBody, err := io.ReadAll(httpResponse.Body)
	return response{status: httpResponse.StatusCode, body: string(responseBody)}, err
}

func encodeBody(body any) (reader io.Reader, contentType string, err error) {
	const jsonType = "application/json"
	var encoded bytes.Buffer
	switch value := body.(type) {
	case nil:
		return nil, jsonType, nil
	case io.Reader:
		return value, jsonType, nil
	case upload:
		form := multipart.NewWriter(&encoded)
		file, err := form.CreateFormFile("file", "upload")
		if err != nil {
			return nil, "", err
		}
		_, err = file.Write(value)
		return &encoded, form.FormDataContentType(), errors.Join(err, form.Close())
	default:
		return &encoded, jsonType, json.NewEncoder(&encoded).Encode(value)
	}
}

// sendAsync sends r in a goroutine. The channel receives the response, whose status is 0 if there was none.
func (s *server) sendAsync(r request) <-chan response {
	responses := make(chan response, 1)
	go func() {
		actual, _ := s.trySend(r)
		responses <- actual
	}()
	return responses
}

// retryUntilAvailable repeats r while it gets 503, then requires expectedStatus and returns the body.
func (s *server) retryUntilAvailable(r request, expectedStatus int) string {
	s.t.Helper()
	var actual response
	testsupport.WaitUntil(s.t, r.path+" is available", func() bool {
		actual = <-s.sendAsync(r)
		return actual.status != http.StatusServiceUnavailable
	})
	require.Equal(s.t, expectedStatus, actual.status, "%s %s: %s", r.method, r.path, actual.body)
	return actual.body
}

// requireResponse sends r, requires expectedStatus and returns the body.
func (s *server) requireResponse(r request, expectedStatus int) string {
	s.t.Helper()
	actual, err := s.trySend(r)
	require.NoError(s.t, err)
	require.Equal(s.t, expectedStatus, actual.status, "%s %s: %s", r.method, r.path, actual.body)
	return actual.body
}

// requireJSON sends r, requires status 200 and decodes the body.
func requireJSON[T any](s *server, r request) T {
	s.t.Helper()
	var value T
	require.NoError(s.t, json.Unmarshal([]byte(s.requireResponse(r, http.StatusOK)), &value))
	return value
}

// publishContent publishes the test document with eventName, and returns its version.
func (s *server) publishContent(eventName string) int64 {
	s.t.Helper()
	return requireJSON[content.PublishReport](s, newPublishRequest(eventName)).ContentVersion
}

// importAttendees stores confirmed attendees with the indexes 0 to attendeeCount-1.
func (s *server) importAttendees(attendeeCount int) {
	s.t.Helper()
	s.requireResponse(newImportRequest(attendeeCount, "Fictional Attendee"), http.StatusOK)
}

func (s *server) getServedEvent() content.Event {
	s.t.Helper()
	return requireJSON[content.Document](s, contentRequest).Event
}

func (s *server) countVersions() int {
	s.t.Helper()
	return strings.Count(s.requireResponse(newAdminGetRequest("/admin/content/versions"), http.StatusOK), `"contentVersion"`)
}

// countRegistrations returns the number of registrations that a search for query finds.
func (s *server) countRegistrations(query string) int {
	s.t.Helper()
	return requireJSON[struct{ TotalCount int }](s, newAdminGetRequest("/admin/registrations?query="+query)).TotalCount
}

// verifyCode returns the attendee token.
func (s *server) verifyCode(email, code string) string {
	s.t.Helper()
	return requireJSON[struct{ Token string }](s, newVerifyRequest(email, code)).Token
}
