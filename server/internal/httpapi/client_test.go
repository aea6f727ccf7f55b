package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"congressagenda/internal/apperror"
)

// client sends only the Accept-Encoding that a test sets, and leaves no idle connection.
var client = &http.Client{
	Timeout:   waitTimeout,
	Transport: &http.Transport{DisableCompression: true, DisableKeepAlives: true},
}

type request struct {
	method, path string
	// bearer is the key or token of the Authorization header.
	bearer  string
	headers map[string]string
	// body is sent as it is if it is a []byte, and as JSON otherwise.
	body any
}

type response struct {
	t       *testing.T
	request *http.Request
	status  int
	header  http.Header
	// body is already decompressed.
	body []byte
}

// send performs a request and fails the test unless openapi.yaml describes the route and the response.
func (s *testServer) send(r request) response {
	s.t.Helper()
	result := s.sendUnvalidated(r)
	requireDocumentedResponse(s.t, result)
	return result
}

func (s *testServer) get(path string) response {
	s.t.Helper()
	return s.send(request{method: http.MethodGet, path: path})
}

func (s *testServer) sendAsAdmin(method, path string, body any) response {
	s.t.Helper()
	return s.send(request{method: method, path: path, bearer: adminKey, body: body})
}

// uploadAsAdmin posts data as the multipart field "file", with further text fields.
func (s *testServer) uploadAsAdmin(path, fileName string, data []byte, fields map[string]string) response {
	s.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(s.t, writer.WriteField(name, value))
	}
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(s.t, err)
	_, err = part.Write(data)
	require.NoError(s.t, err)
	require.NoError(s.t, writer.Close())
	return s.send(request{
		method: http.MethodPost, path: path, bearer: adminKey, body: body.Bytes(),
		headers: map[string]string{"Content-Type": writer.FormDataContentType()},
	})
}

// sendUnvalidated is for requests outside openapi.yaml: unknown routes and CORS preflights.
func (s *testServer) sendUnvalidated(r request) response {
	s.t.Helper()
	httpRequest := s.newHTTPRequest(r)
	httpResponse, err := client.Do(httpRequest)
	require.NoError(s.t, err)
	defer func() { require.NoError(s.t, httpResponse.Body.Close()) }()

	var reader io.Reader = httpResponse.Body
	if httpResponse.Header.Get("Content-Encoding") == "gzip" {
		reader, err = gzip.NewReader(reader)
		require.NoError(s.t, err)
	}
	body, err := io.ReadAll(reader)
	require.NoError(s.t, err)
	return response{t: s.t, request: httpRequest, status: httpResponse.StatusCode, header: httpResponse.Header, body: body}
}

func (s *testServer) newHTTPRequest(r request) *http.Request {
	s.t.Helper()
	body, isRaw := r.body.([]byte)
	if !isRaw && r.body != nil {
		var err error
		body, err = json.Marshal(r.body)
		require.NoError(s.t, err)
	}
	httpRequest, err := http.NewRequestWithContext(s.t.Context(), r.method, "http://"+s.address+r.path, bytes.NewReader(body))
	require.NoError(s.t, err)
	if r.body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	if r.bearer != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+r.bearer)
	}
	for name, value := range r.headers {
		httpRequest.Header.Set(name, value)
	}
	return httpRequest
}

func (r response) requireStatus(expected int) response {
	r.t.Helper()
	require.Equal(r.t, expected, r.status, "body: %s", r.body)
	return r
}

// requireError checks the status and the error code, and returns the details.
func (r response) requireError(expectedStatus int, expectedCode string) []apperror.Detail {
	r.t.Helper()
	actual := decodeBody[struct {
		Code    string
		Details []apperror.Detail
	}](r.requireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, actual.Code)
	return actual.Details
}

func decodeBody[T any](r response) T {
	r.t.Helper()
	var value T
	require.NoError(r.t, json.Unmarshal(r.body, &value), "body: %s", r.body)
	return value
}
